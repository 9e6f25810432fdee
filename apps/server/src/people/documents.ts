import { notify, withdrawNotices } from './notifications';
import { employeesOf, findEmployee, ownRecord } from './records';
import { demand, write, type Actor } from '../auth/actor';
import { mapPage, pageOf } from '../db/paging';
import { pageAcross } from '../db/paging-across';
import { flag, type Row } from '../db/tables';
import { deleteFile, readFile, storeFile, trueType } from '../files/store';
import { found } from '../refusal';
import { nowIso } from '../site';

import type { DocumentDetails, Page, PageQuery, StaffDocument } from '@companion/core';

const ALL_STAFF = 'all';
const NEWEST_FIRST = { by: 'createdAt', descending: true, table: 'staffDocuments' } as const;

type DocumentRow = Row<'staffDocuments'> & { employeeName: string | null };

const documentsOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('staffDocuments')
    .leftJoin('employees', 'employees.id', 'staffDocuments.audience')
    .selectAll('staffDocuments')
    .select('employees.name as employeeName')
    .where('staffDocuments.tenantId', '=', tenantId);

const toDocument = (row: DocumentRow): StaffDocument => ({
  id: row.id,
  employeeId: row.audience === ALL_STAFF ? null : row.audience,
  employeeName: row.employeeName,
  title: row.title,
  shared: row.shared === 1,
  size: row.size,
  createdAt: row.createdAt,
});

const sharedDocuments = (actor: Actor) => documentsOf(actor).where('shared', '=', 1);
const ownAudiences = async (actor: Actor): Promise<string[]> => [
  (await ownRecord(actor)).id,
  ALL_STAFF,
];

export async function listOwnDocuments(
  actor: Actor,
  query: PageQuery,
): Promise<Page<StaffDocument>> {
  const parts = (await ownAudiences(actor)).map((audience) =>
    sharedDocuments(actor).where('audience', '=', audience),
  );
  return mapPage(await pageAcross(parts, NEWEST_FIRST, query), toDocument);
}

async function ownRow(actor: Actor, id: string): Promise<DocumentRow> {
  const row = await sharedDocuments(actor)
    .where('audience', 'in', await ownAudiences(actor))
    .where('staffDocuments.id', '=', id)
    .executeTakeFirst();
  return found(row, 'document');
}

export const getOwnDocument = async (actor: Actor, id: string): Promise<StaffDocument> =>
  toDocument(await ownRow(actor, id));

export const ownDocumentFile = async (actor: Actor, id: string): Promise<Uint8Array> =>
  readFile(actor, (await ownRow(actor, id)).fileId);

async function managedRow(actor: Actor, id: string): Promise<DocumentRow> {
  demand(actor, 'hr.manage');
  const row = await documentsOf(actor).where('staffDocuments.id', '=', id).executeTakeFirst();
  return found(row, 'document');
}

export const getDocument = async (actor: Actor, id: string): Promise<StaffDocument> =>
  toDocument(await managedRow(actor, id));

export const documentFile = async (actor: Actor, id: string): Promise<Uint8Array> =>
  readFile(actor, (await managedRow(actor, id)).fileId);

export async function listDocuments(
  actor: Actor,
  { audience, ...query }: PageQuery & { audience?: string },
): Promise<Page<StaffDocument>> {
  demand(actor, 'hr.manage');
  if (audience && audience !== ALL_STAFF) await findEmployee(actor, audience);
  const rows = audience ? documentsOf(actor).where('audience', '=', audience) : documentsOf(actor);
  return mapPage(await pageOf(rows, NEWEST_FIRST, query), toDocument);
}

async function announce(actor: Actor, { id, audience, title }: DocumentRow): Promise<void> {
  const readers =
    audience === ALL_STAFF ? await employeesOf(actor).select('id').execute() : [{ id: audience }];
  await notify(
    actor,
    readers.map((reader) => ({
      employeeId: reader.id,
      title: `New document: ${title}`,
      subjectType: 'document',
      subjectId: id,
    })),
  );
}

export function shareDocument(actor: Actor, id: string, shared: boolean): Promise<StaffDocument> {
  return write(actor, async (inside) => {
    const row = await managedRow(inside, id);
    if (row.shared !== flag(shared)) {
      await inside.db
        .updateTable('staffDocuments')
        .set({ shared: flag(shared) })
        .where('id', '=', id)
        .execute();
      await (shared ? announce(inside, row) : withdrawNotices(inside, id));
    }
    return { ...toDocument(row), shared };
  });
}

export async function uploadDocument(
  actor: Actor,
  { title, audience, shared }: DocumentDetails,
  bytes: Uint8Array,
): Promise<StaffDocument> {
  demand(actor, 'hr.manage');
  await trueType(bytes, ['application/pdf']);
  return write(actor, async (inside) => {
    if (audience !== ALL_STAFF) await findEmployee(inside, audience);
    const id = inside.newId();
    const fileId = await storeFile(inside, bytes);
    await inside.db
      .insertInto('staffDocuments')
      .values({
        id,
        tenantId: inside.tenantId,
        audience,
        title,
        fileId,
        size: bytes.length,
        shared: 0,
        createdAt: nowIso(inside),
      })
      .execute();
    return shareDocument(inside, id, shared === 'true');
  });
}

export function removeDocument(actor: Actor, id: string): Promise<void> {
  return write(actor, async (inside) => {
    const { fileId } = await managedRow(inside, id);
    await inside.db.deleteFrom('staffDocuments').where('id', '=', id).execute();
    await deleteFile(inside, fileId);
    await withdrawNotices(inside, id);
  });
}
