import { fail, ok, type CashMovement, type Refusal, type Result } from '@companion/core';

import { stamp, type Parts } from './parts';

import type { CashRecord } from './records';
import type { Sync } from './sync';

export type CashEntry = Pick<CashMovement, 'direction' | 'amount' | 'reason'>;

/** Cash paid in or out is committed on the device, and uploads like a sale. */
export async function moveCash(
  parts: Parts,
  sync: Sync,
  entry: CashEntry,
): Promise<Result<CashRecord, Refusal>> {
  const { ledger, ports, clock } = parts;
  const { terms } = ledger.usage;
  if (!terms) return fail({ code: 'no_shift' });
  const id = ports.newId();
  const record: CashRecord = {
    v: 1,
    kind: 'cash',
    id,
    movement: { kind: 'cash', id, shiftId: terms.id, ...entry, createdAt: stamp(parts) },
    state: 'completed_local',
    upload: 'pending',
    attempts: 0,
  };
  if (!(await ledger.commit([record, clock.read()]))) return fail({ code: 'storage' });
  if (sync.online) void sync.run(false);
  return ok(record);
}
