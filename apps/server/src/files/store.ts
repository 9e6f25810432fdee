import { sizeRefusal } from '@companion/core';
import { fileTypeFromBuffer } from 'file-type';

import { found, invalid, Refused } from '../refusal';
import { nowIso, type Site } from '../site';

type Owner = Site & { tenantId: string };

const NAMES = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
};
export type FileType = keyof typeof NAMES;

/** The type that the contents show, whatever the file's name says. */
export async function trueType(bytes: Uint8Array, allowed: FileType[]): Promise<FileType> {
  const size = sizeRefusal(bytes.length);
  if (size?.code === 'too_large') throw new Refused(413, size.code, size.message);
  if (size) throw invalid('file', size.message, size.code);
  const seen = (await fileTypeFromBuffer(bytes))?.mime;
  const type = allowed.find((candidate) => candidate === seen);
  if (type) return type;
  const wanted = allowed.map((candidate) => NAMES[candidate]).join(' or ');
  throw invalid('file', `That file's contents are not ${wanted}.`, 'wrong_type');
}

/**
 * Files live in the database, so a backup holds them and every server process reaches them.
 * The service whose record owns a file decides who may read it.
 */
export async function storeFile(actor: Owner, bytes: Uint8Array): Promise<string> {
  const id = actor.newId();
  await actor.db
    .insertInto('files')
    .values({ id, tenantId: actor.tenantId, createdAt: nowIso(actor), bytes: Buffer.from(bytes) })
    .execute();
  return id;
}

export async function readFile({ db, tenantId }: Owner, id: string): Promise<Uint8Array> {
  const row = await db
    .selectFrom('files')
    .select('bytes')
    .where('tenantId', '=', tenantId)
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'file').bytes;
}

export async function deleteFile({ db, tenantId }: Owner, id: string): Promise<void> {
  await db.deleteFrom('files').where('tenantId', '=', tenantId).where('id', '=', id).execute();
}
