import {
  NO_PERMISSION,
  ruleBroken,
  type Page,
  type PageQuery,
  type Resolution,
  type StrayRecord,
  type Verdict,
} from '@companion/core';
import { z } from 'zod';

import { demand, write, type Actor } from '../auth/actor';
import { selectIn } from '../db/bulk';
import { mapPage, pageOf } from '../db/paging';
import { conflict, found, Refused } from '../refusal';
import { digest, nowIso } from '../site';

import type { Row } from '../db/tables';

const STATUSES = { malformed: 422, unknown_shift: 404, id_reused: 409 } as const;

/** Why a record cannot be placed. */
export function declined(code: keyof typeof STATUSES, cause?: Refused): Refused {
  const message = `${ruleBroken({ code })} ${cause?.message ?? ''}`.trim();
  return new Refused(STATUSES[code], code, message, cause?.extra);
}

export const forbiddenVerdict = (id: string): Verdict => ({
  id,
  status: 'forbidden',
  reason: { code: 'forbidden', message: NO_PERMISSION },
  flags: [],
});

const identified = z.object({ id: z.string().regex(/^[\w:-]{1,100}$/) });

export const idOf = (sent: unknown): string => identified.safeParse(sent).data?.id ?? '';

export const refusedVerdict = (sent: unknown, { code, message }: Refused): Verdict => ({
  id: idOf(sent),
  status: 'refused',
  reason: { code, message },
  flags: [],
});

/** JSON can be read at a depth at which it cannot be written again. */
function textOf(sent: unknown): string | undefined {
  try {
    return JSON.stringify(sent);
  } catch {
    return undefined;
  }
}

/** Money may have changed hands for it, so a record that fits nowhere is kept as it was sent. */
export async function keepStray(actor: Actor, sent: unknown, why: Refused): Promise<Verdict> {
  const contents = textOf(sent);
  const verdict = refusedVerdict(sent, why);
  if (contents === undefined) return verdict;
  await actor.db
    .insertInto('strayRecords')
    .values({
      id: actor.newId(),
      tenantId: actor.tenantId,
      fingerprint: digest(contents),
      recordId: verdict.id,
      reason: JSON.stringify(verdict.reason),
      contents,
      sentBy: actor.user.displayName,
      receivedAt: nowIso(actor),
      review: 'waiting',
      resolution: null,
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return { ...verdict, status: 'rejected', flags: ['kept_for_review'] };
}

export function resolutionBy(actor: Actor, outcome: Resolution['outcome'], note: string) {
  const resolution: Resolution = { outcome, note, by: actor.user.displayName, at: nowIso(actor) };
  return { review: 'done' as const, resolution: JSON.stringify(resolution) };
}

export const alreadyReviewed = (): Refused =>
  conflict('already_reviewed', 'This is not waiting for review.');

const toStray = (row: Row<'strayRecords'>): StrayRecord => ({
  id: row.id,
  recordId: row.recordId,
  reason: JSON.parse(row.reason),
  contents: row.contents,
  sentBy: row.sentBy,
  receivedAt: row.receivedAt,
  resolution: row.resolution ? JSON.parse(row.resolution) : undefined,
});

const straysOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('strayRecords').selectAll().where('tenantId', '=', tenantId);

/** What a manager decided about records that a till is still waiting to hear of. */
export async function strayOutcomes(actor: Actor, recordIds: string[]): Promise<Verdict[]> {
  const rows = await selectIn(recordIds, (ids) =>
    straysOf(actor).where('review', '=', 'done').where('recordId', 'in', ids),
  );
  return rows.map(toStray).map(({ recordId, reason, resolution }) => ({
    id: recordId,
    status: 'rejected',
    reason,
    resolution,
    flags: ['kept_for_review'],
  }));
}

export async function listStrays(
  actor: Actor,
  query: PageQuery & { review?: 'waiting' | 'done' },
): Promise<Page<StrayRecord>> {
  demand(actor, 'pos.manage');
  const strays = straysOf(actor).where('review', '=', query.review ?? 'waiting');
  return mapPage(await pageOf(strays, { by: 'receivedAt', descending: true }, query), toStray);
}

export function reviewStray(actor: Actor, id: string, note: string): Promise<StrayRecord> {
  demand(actor, 'pos.manage');
  return write(actor, async (inside) => {
    const row = found(await straysOf(inside).where('id', '=', id).executeTakeFirst(), 'record');
    if (row.review === 'done') throw alreadyReviewed();
    const changes = resolutionBy(inside, 'noted', note);
    await inside.db.updateTable('strayRecords').set(changes).where('id', '=', id).execute();
    return toStray({ ...row, ...changes });
  });
}
