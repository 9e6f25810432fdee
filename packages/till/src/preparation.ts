import { refusalFor, isDefinite, shiftsApi, type Refusal } from '@companion/core';

import { stamp, type Parts } from './parts';

import type { ShiftRecord } from './records';

/** The shift's id is saved before it is asked for, so an interrupted preparation resumes. */
export async function prepare(
  parts: Parts,
  request: ShiftRecord['request'],
  progress?: (share: number) => void,
): Promise<Refusal | undefined> {
  const { ports, ledger, clock, catalogue, cart } = parts;
  if (ledger.shift?.terms) return undefined;
  const record: ShiftRecord = ledger.shift ?? {
    v: 1,
    kind: 'shift',
    id: ports.newId(),
    request,
    ended: false,
  };
  if (!(await ledger.commit([record]))) return { code: 'storage' };

  const setClock = clock.asking();
  const reply = await ports.api.attempt(shiftsApi.prepare, {
    body: { ...record.request, id: record.id },
  });
  if (!reply.ok) {
    if (isDefinite(reply.problem)) await ledger.commit([{ ...record, ended: true }]);
    return refusalFor(reply.problem);
  }
  const { serverTime, ...terms } = reply.value;
  setClock(serverTime);
  const problem = await catalogue.refresh(progress);
  if (problem) return problem;
  const ended = terms.status === 'closed';
  if (!(await ledger.commit([{ ...record, terms, ended }, clock.read()])))
    return { code: 'storage' };
  if (!ledger.unconfirmed) {
    // Had the journal been lost, the cart could still carry the id of a sale that was made.
    cart.renew(cart);
    // Parked, it takes today's prices when it is resumed.
    if (!cart.empty) cart.park('From the last shift', stamp(parts));
  }
  return ended ? { code: 'shift_closed' } : undefined;
}
