import { demand, may, type Actor } from '../auth/actor';
import { mapPage, pageOf } from '../db/paging';
import { readFile } from '../files/store';
import { conflict, found } from '../refusal';

import type { Row } from '../db/tables';
import type { Capture, Page, PageQuery } from '@companion/core';

export type CaptureRow = Row<'captures'>;

/** The stored file, once its scan has passed it. */
const clearedFile = ({ scanAfter, fileId }: CaptureRow): string | null =>
  scanAfter === null ? fileId : null;

function toCapture(row: CaptureRow): Capture {
  const { fileId, fingerprint, scanAfter, scanClaims, uploadedBy, decidedBy, ...shown } = row;
  return {
    ...shown,
    filePath: clearedFile(row) && `/captures/${row.id}/file`,
    checks: JSON.parse(row.checks),
    scanDelayed: row.scanDelayed === 1,
  };
}

/** A capture is seen only by its uploader and by reviewers. To anyone else it does not exist. */
function visibleCaptures(actor: Actor) {
  demand(actor, 'capture.create', 'capture.review');
  const all = actor.db.selectFrom('captures').selectAll().where('tenantId', '=', actor.tenantId);
  return may(actor, 'capture.review') ? all : all.where('uploadedBy', '=', actor.user.id);
}

async function visibleCapture(actor: Actor, id: string): Promise<CaptureRow> {
  return found(await visibleCaptures(actor).where('id', '=', id).executeTakeFirst(), 'capture');
}

export async function listCaptures(
  actor: Actor,
  query: PageQuery & { status?: Capture['status'] },
): Promise<Page<Capture>> {
  let captures = visibleCaptures(actor);
  if (query.status) captures = captures.where('status', '=', query.status);
  return mapPage(await pageOf(captures, { by: 'createdAt', descending: true }, query), toCapture);
}

export const getCapture = async (actor: Actor, id: string): Promise<Capture> =>
  toCapture(await visibleCapture(actor, id));

export async function captureFile(actor: Actor, id: string): Promise<Uint8Array> {
  const row = await visibleCapture(actor, id);
  const fileId = clearedFile(row);
  if (fileId) return readFile(actor, fileId);
  throw row.fileId
    ? conflict('not_scanned', 'This file has not passed its security checks yet.')
    : conflict('file_removed', 'This file failed its security checks and was deleted.');
}
