import {
  shiftEntry,
  toIso,
  type Cancellation,
  type CashMovement,
  type Verdict,
} from '@companion/core';

import { write, type Actor } from '../auth/actor';
import { flag } from '../db/tables';
import { malformed } from '../refusal';
import { answersFor, demandBusiness, loadShifts, type ShiftRow } from './access';
import { withdrawSale } from '../sales/paybacks';
import { declined, forbiddenVerdict, keepStray } from '../sales/strays';

/** Returns the stored movement, or nothing when its id is already held by a different one. */
async function storeCash(
  actor: Actor,
  shift: ShiftRow,
  entry: CashMovement,
): Promise<{ late: number } | undefined> {
  const { db, tenantId } = actor;
  const { id, shiftId, direction, amount, reason } = entry;
  const row = {
    id,
    tenantId,
    shiftId,
    direction,
    amount,
    reason,
    createdAt: toIso(entry.createdAt),
  };
  await db
    .insertInto('cashMovements')
    .values({ ...row, late: flag(shift.status === 'closed') })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return db
    .selectFrom('cashMovements')
    .select('late')
    .where((eb) => eb.and(row))
    .executeTakeFirst();
}

async function storeCancellation(actor: Actor, entry: Cancellation): Promise<void> {
  const { id, shiftId, sequence, cause } = entry;
  await actor.db
    .insertInto('cancellations')
    .values({
      id,
      tenantId: actor.tenantId,
      shiftId,
      sequence,
      cause,
      createdAt: toIso(entry.createdAt),
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
  await withdrawSale(actor, entry);
}

async function storeEntry(actor: Actor, sent: unknown): Promise<Verdict> {
  const parsed = shiftEntry.safeParse(sent);
  if (!parsed.success)
    return keepStray(actor, sent, declined('malformed', malformed(parsed.error)));
  const entry = parsed.data;
  const shift = (await loadShifts(actor, [entry.shiftId])).get(entry.shiftId);
  if (!shift && entry.kind === 'cash') return keepStray(actor, sent, declined('unknown_shift'));
  if (shift && !answersFor(actor, shift)) return forbiddenVerdict(entry.id);

  let late = shift?.status === 'closed';
  if (shift && entry.kind === 'cancellation') await storeCancellation(actor, entry);
  if (shift && entry.kind === 'cash') {
    const stored = await storeCash(actor, shift, entry);
    if (!stored) return keepStray(actor, sent, declined('id_reused'));
    late = stored.late === 1;
  }
  return { id: entry.id, status: 'synced', flags: late ? ['late_arrival'] : [] };
}

export function storeEntries(actor: Actor, entries: unknown[]): Promise<Verdict[]> {
  demandBusiness(actor);
  return write(actor, async (inside) => {
    const results: Verdict[] = [];
    for (const sent of entries) results.push(await storeEntry(inside, sent));
    return results;
  });
}
