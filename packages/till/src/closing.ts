import {
  fail,
  ok,
  plural,
  refusalFor,
  shiftsApi,
  type Refusal,
  type Result,
} from '@companion/core';

import { sendAgain } from './history';
import { factsOf, hasReceipt, isUnsynced, type ShiftEntry } from './records';

import type { Parts } from './parts';
import type { Sync } from './sync';

function listFor(entry: ShiftEntry): 'saleIds' | 'cashMovementIds' | 'cancellationIds' {
  if (entry.kind === 'cash') return 'cashMovementIds';
  return hasReceipt(entry) ? 'saleIds' : 'cancellationIds';
}

/**
 * Uploads first, then names every record, so the server cannot close with one missing.
 * Gives the shift's id.
 */
export async function closeShift(
  { ports, ledger }: Parts,
  sync: Sync,
  countedCash: number,
): Promise<Result<string, Refusal>> {
  const { shift } = ledger;
  if (!shift?.terms) return fail({ code: 'no_shift' });
  if (ledger.unconfirmed) return fail({ code: 'sale_waiting' });
  sync.closing = true;
  await sync.run().finally(() => (sync.closing = false));

  const entries = [...ledger.items.values()]
    .filter((item) => item.kind !== 'work')
    .filter((entry) => factsOf(entry).shiftId === shift.id);
  const waiting = entries.filter(isUnsynced).length;
  if (waiting > 0) {
    const message = `${plural(waiting, 'item')} must upload before the shift can close. Reconnect and try again.`;
    return fail({ code: 'other', message });
  }

  const lists: Record<ReturnType<typeof listFor>, string[]> = {
    saleIds: [],
    cashMovementIds: [],
    cancellationIds: [],
  };
  for (const entry of entries) lists[listFor(entry)].push(entry.id);
  const reply = await ports.api.attempt(shiftsApi.close, {
    params: { id: shift.id },
    body: { countedCash, ...lists },
  });
  if (reply.ok) {
    // Should this fail, the next check-in learns of the closure.
    await ledger.commit([{ ...shift, ended: true }]);
    return ok(shift.id);
  }

  // What the server lacks goes again, even if it was once acknowledged.
  const missing = new Set(reply.problem.kind === 'refused' ? reply.problem.problem.ids : []);
  await ledger.commit(entries.filter(({ id }) => missing.has(id)).map(sendAgain));
  return fail(refusalFor(reply.problem));
}
