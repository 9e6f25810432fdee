import { plural, type Closing, type ShiftSummary } from '@companion/core';

import { write, type Actor } from '../auth/actor';
import { selectIn } from '../db/bulk';
import { Refused } from '../refusal';
import { nowIso } from '../site';
import { ownShift, shiftUpdate, toShiftSummary } from './access';
import { reportOn } from './report';

type Listed = Extract<Closing, { saleIds: string[] }>;

/** A record that could only be kept for review has arrived too. */
async function missingRecords(
  { db, tenantId }: Actor,
  shiftId: string,
  listed: Listed,
): Promise<string[]> {
  const absent = async (
    table: 'sales' | 'cashMovements' | 'cancellations',
    ids: string[],
  ): Promise<string[]> => {
    const rows = await db
      .selectFrom(table)
      .select('id')
      .where('tenantId', '=', tenantId)
      .where('shiftId', '=', shiftId)
      .execute();
    const present = new Set(rows.map((row) => row.id));
    return ids.filter((id) => !present.has(id));
  };
  const missing = new Set([
    ...(await absent('sales', listed.saleIds)),
    ...(await absent('cashMovements', listed.cashMovementIds)),
    ...(await absent('cancellations', listed.cancellationIds)),
  ]);
  const strays = await selectIn(missing, (ids) =>
    db
      .selectFrom('strayRecords')
      .select('recordId')
      .where('tenantId', '=', tenantId)
      .where('recordId', 'in', ids),
  );
  for (const { recordId } of strays) missing.delete(recordId);
  return [...missing];
}

/** Closing a closed shift returns it unchanged, so a lost reply is safe to retry. */
export function closeShift(actor: Actor, id: string, closing: Closing): Promise<ShiftSummary> {
  return write(actor, async (inside) => {
    const shift = await ownShift(inside, id);
    if (shift.status === 'closed') {
      // A shift that was forced closed while its cashier was counting still takes that count.
      if (!('force' in closing) && shift.countedCash === null)
        await shiftUpdate(inside, id, { countedCash: closing.countedCash }).execute();
      return toShiftSummary(shift);
    }

    const ids = 'force' in closing ? [] : await missingRecords(inside, id, closing);
    if (ids.length > 0) {
      const message = `${plural(ids.length, 'record')} of this shift must reach the server before it closes.`;
      throw new Refused(409, 'sales_missing', message, { ids });
    }
    const changes = {
      status: 'closed' as const,
      closedAt: nowIso(inside),
      expectedAtClose: (await reportOn(inside, shift)).expectedCash,
      ...('force' in closing
        ? { forcedBy: inside.user.displayName, forcedReason: closing.reason }
        : { countedCash: closing.countedCash, unsyncedCount: 0 }),
    };
    await shiftUpdate(inside, id, changes).execute();
    return toShiftSummary({ ...shift, ...changes });
  });
}
