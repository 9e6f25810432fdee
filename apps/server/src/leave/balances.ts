import {
  fromMilli,
  LEAVE_TYPES,
  sumOf,
  toMilli,
  type BalanceDetails,
  type LeaveBalance,
  type LeaveType,
} from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { insertRows } from '../db/bulk';
import { findEmployee, ownRecord } from '../people/records';

/** The caller has checked that this employee is the business's. */
export async function balancesOf({ db }: Actor, employeeId: string): Promise<LeaveBalance[]> {
  const balances = await db
    .selectFrom('leaveBalances')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .execute();
  const pending = await db
    .selectFrom('leaveRequests')
    .innerJoin('approvals', 'approvals.id', 'leaveRequests.id')
    .select(['leaveRequests.type', 'milli'])
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'pending')
    .execute();
  return balances
    .sort((one, other) => LEAVE_TYPES.indexOf(one.type) - LEAVE_TYPES.indexOf(other.type))
    .map(({ type, milli }) => {
      const reserved = sumOf(pending, (request) => (request.type === type ? request.milli : 0));
      return {
        employeeId,
        type,
        balance: fromMilli(milli),
        reserved: fromMilli(reserved),
        // The office may have lowered the balance beneath what is reserved.
        available: fromMilli(Math.max(milli - reserved, 0)),
      };
    });
}

/** A type that was never given has no days. */
export async function balanceOf(
  actor: Actor,
  { employeeId, type }: { employeeId: string; type: LeaveType },
): Promise<Pick<LeaveBalance, 'balance' | 'available'>> {
  const balances = await balancesOf(actor, employeeId);
  return balances.find((balance) => balance.type === type) ?? { balance: '0', available: '0' };
}

export const ownBalances = async (actor: Actor): Promise<LeaveBalance[]> =>
  balancesOf(actor, (await ownRecord(actor)).id);

export function setBalance(
  actor: Actor,
  employeeId: string,
  { type, balance }: BalanceDetails,
): Promise<LeaveBalance[]> {
  demand(actor, 'hr.manage');
  return write(actor, async (inside) => {
    await findEmployee(inside, employeeId);
    await insertRows(inside, 'leaveBalances', [{ employeeId, type, milli: toMilli(balance) }], {
      on: ['employeeId', 'type'],
      update: ['milli'],
    });
    return balancesOf(inside, employeeId);
  });
}
