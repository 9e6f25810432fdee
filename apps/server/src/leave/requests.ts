import {
  checkLeave,
  formatDay,
  formatDays,
  fromMilli,
  sentenceCase,
  toMilli,
  type ApprovalDetail,
  type DayRange,
  type LeaveDetails,
  type LeaveRequest,
  type Page,
  type PageQuery,
} from '@companion/core';

import { balanceOf } from './balances';
import { closeRequest, openRequest, OUTCOME } from '../approvals/requests';
import { write, type Actor } from '../auth/actor';
import { mapPage, pageOf } from '../db/paging';
import { notify } from '../people/notifications';
import { ownRecord } from '../people/records';
import { conflict, found, invalid } from '../refusal';

const requestsOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('leaveRequests')
    .innerJoin('approvals', 'approvals.id', 'leaveRequests.id')
    .selectAll('leaveRequests')
    .select([...OUTCOME, 'note as reason'])
    .where('tenantId', '=', tenantId);

const requestWithId = (actor: Actor, id: string) =>
  requestsOf(actor).where('leaveRequests.id', '=', id);

const toRequest = ({
  milli,
  ...request
}: Omit<LeaveRequest, 'days'> & { milli: number }): LeaveRequest => ({
  ...request,
  days: fromMilli(milli),
});

const datesOf = ({ start, end }: DayRange): string =>
  start === end ? formatDay(start) : `${formatDay(start)} to ${formatDay(end)}`;

export async function listOwnLeave(actor: Actor, query: PageQuery): Promise<Page<LeaveRequest>> {
  const own = requestsOf(actor).where('employeeId', '=', (await ownRecord(actor)).id);
  const order = { by: 'start', descending: true, table: 'leaveRequests' } as const;
  return mapPage(await pageOf(own, order, query), toRequest);
}

export async function getOwnLeave(actor: Actor, id: string): Promise<LeaveRequest> {
  const own = requestWithId(actor, id).where('employeeId', '=', (await ownRecord(actor)).id);
  return toRequest(found(await own.executeTakeFirst(), 'request'));
}

export function requestLeave(
  actor: Actor,
  { type, start, end, reason }: LeaveDetails,
): Promise<LeaveRequest> {
  return write(actor, async (inside) => {
    const { id: employeeId, name } = await ownRecord(inside);
    const { available } = await balanceOf(inside, { employeeId, type });
    const booked = await requestsOf(inside)
      .where('employeeId', '=', employeeId)
      .where('end', '>=', start)
      .where('status', 'in', ['pending', 'approved'])
      .execute();
    const { workingDays } = inside.membership.tenant;
    const days = checkLeave({ start, end }, { workingDays, available, booked });
    if (!days.ok) throw invalid(days.problem.field, days.problem.message, days.problem.code);

    const { id } = await openRequest(inside, {
      type: 'leave',
      summary: `${sentenceCase(type)} leave, ${datesOf({ start, end })} (${formatDays(days.value)})`,
      note: reason,
      requestedByName: name,
    });
    await inside.db
      .insertInto('leaveRequests')
      .values({ id, employeeId, type, start, end, milli: toMilli(days.value) })
      .execute();
    return getOwnLeave(inside, id);
  });
}

export function cancelLeave(actor: Actor, id: string): Promise<LeaveRequest> {
  return write(actor, async (inside) => {
    await closeRequest(inside, await getOwnLeave(inside, id), 'cancelled');
    return getOwnLeave(inside, id);
  });
}

export async function leaveToDecide(actor: Actor, id: string): Promise<ApprovalDetail['leave']> {
  const request = await requestWithId(actor, id).executeTakeFirstOrThrow();
  const { type, start, end, days } = toRequest(request);
  return { type, start, end, days, balance: (await balanceOf(actor, request)).balance };
}

/** Approval takes the days, and checks the balance again: the office may have lowered it. */
export async function settleLeave(
  actor: Actor,
  id: string,
  status: 'approved' | 'rejected',
): Promise<void> {
  const request = await requestWithId(actor, id).executeTakeFirstOrThrow();
  const { employeeId, type, milli } = request;
  if (status === 'approved') {
    const { numUpdatedRows } = await actor.db
      .updateTable('leaveBalances')
      .set((eb) => ({ milli: eb('milli', '-', milli) }))
      .where((eb) => eb.and({ employeeId, type }))
      .where('milli', '>=', milli)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows)
      throw conflict(
        'over_balance',
        'The balance no longer covers this leave. Raise the balance, or reject the request.',
      );
  }
  const title = `Your ${type} leave for ${datesOf(request)} was ${status}`;
  await notify(actor, [{ employeeId, title, subjectType: 'leave', subjectId: id }]);
}
