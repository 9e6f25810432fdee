import {
  CAPTURE_TYPES,
  type Capture,
  type CaptureCheck,
  type CaptureUpload,
} from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { storeFile, trueType } from '../files/store';
import { conflict } from '../refusal';
import { digest, nowIso } from '../site';
import { getCapture } from './records';

const CHECKED_ON_ARRIVAL: CaptureCheck[] = [{ name: 'file', passed: true }];

/** Stores a file once, however often it is sent, and queues it for the scanner. */
export async function uploadCapture(
  actor: Actor,
  { id, note, type: claimed }: CaptureUpload,
  bytes: Uint8Array,
): Promise<Capture> {
  demand(actor, 'capture.create');
  const type = await trueType(bytes, claimed ? [claimed] : [...CAPTURE_TYPES]);
  const fingerprint = digest(JSON.stringify([actor.user.id, note, digest(bytes)]));

  return write(actor, async (inside) => {
    const { db, tenantId, user } = inside;
    const earlier = await db
      .selectFrom('captures')
      .select('fingerprint')
      .where((eb) => eb.and({ tenantId, id }))
      .executeTakeFirst();
    if (earlier?.fingerprint === fingerprint) return getCapture(inside, id);
    if (earlier)
      throw conflict('id_reused', 'This capture was already uploaded with another file or note.');

    const createdAt = nowIso(inside);
    await db
      .insertInto('captures')
      .values({
        id,
        tenantId,
        status: 'uploaded',
        note,
        type,
        size: bytes.length,
        fileId: await storeFile(inside, bytes),
        fingerprint,
        checks: JSON.stringify(CHECKED_ON_ARRIVAL),
        scanAfter: createdAt,
        scanClaims: 0,
        scanDelayed: 0,
        uploadedBy: user.id,
        uploadedByName: user.displayName,
        createdAt,
      })
      .execute();
    return getCapture(inside, id);
  });
}
