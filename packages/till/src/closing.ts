import {
  refusalFor,
  fail,
  ok,
  plural,
  shiftsApi,
  type Refusal,
  type Result,
} from '@companion/core';

import { hasReceipt, isQueued, type SaleRecord } from './records';

import type { Parts } from './parts';
import type { Sync } from './sync';

const refused = (message: string): Result<never, Refusal> => fail({ code: 'other', message });

/** Uploads first, then names every record, so the server cannot close with one missing. Gives the shift's id. */
export async function closeShift(
  { ports, ledger }: Parts,
  sync: Sync,
  countedCash: number,
): Promise<Result<string, Refusal>> {
  const { shift } = ledger;
  if (!shift?.terms) return fail({ code: 'no_shift' });
  if (ledger.unconfirmed) return fail({ code: 'sale_waiting' });
  await sync.run();

  const records = [...ledger.sales.values()].filter(({ sale }) => sale.shiftId === shift.id);
  const waiting = records.filter(isQueued).length;
  if (waiting > 0)
    return refused(
      `${plural(waiting, 'item')} must upload before the shift can close. Reconnect and try again.`,
    );

  const idsOf = (receipted: boolean): string[] =>
    records.filter((record) => hasReceipt(record) === receipted).map(({ id }) => id);
  const body = { countedCash, saleIds: idsOf(true), cancellationIds: idsOf(false) };
  const reply = await ports.api.attempt(shiftsApi.close, { params: { id: shift.id }, body });
  if (reply.ok)
    return (await ledger.commit([{ ...shift, ended: true }]))
      ? ok(shift.id)
      : fail({ code: 'storage' });

  // A server restored from a backup has lost records that it once acknowledged; they go again.
  const missing = new Set(reply.problem.kind === 'refused' ? reply.problem.problem.ids : []);
  const again = records
    .filter(({ id }) => missing.has(id))
    .map((record): SaleRecord => ({
      ...record,
      sale: { ...record.sale, createdOffline: hasReceipt(record) },
      upload: 'pending',
    }));
  await ledger.commit(again);
  return fail(refusalFor(reply.problem));
}
