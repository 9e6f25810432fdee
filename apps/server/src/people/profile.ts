import {
  PROFILE_FIELDS,
  type ApprovalDetail,
  type Page,
  type PageQuery,
  type ProfileChange,
  type ProfileChangeDetails,
} from '@companion/core';

import { notify } from './notifications';
import { findEmployee, ownRecord, saveEmployee } from './records';
import { closeRequest, openRequest, OUTCOME } from '../approvals/requests';
import { write, type Actor } from '../auth/actor';
import { pageOf } from '../db/paging';
import { found, invalid } from '../refusal';

const changesOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('profileChanges')
    .innerJoin('approvals', 'approvals.id', 'profileChanges.id')
    .selectAll('profileChanges')
    .select(OUTCOME)
    .where('tenantId', '=', tenantId);

const changeWithId = (actor: Actor, id: string) =>
  changesOf(actor).where('profileChanges.id', '=', id);

const nameOf = ({ field }: Pick<ProfileChange, 'field'>): string =>
  PROFILE_FIELDS[field].label.toLowerCase();

async function ownChange(actor: Actor, id: string): Promise<ProfileChange> {
  const own = changeWithId(actor, id).where('employeeId', '=', (await ownRecord(actor)).id);
  return found(await own.executeTakeFirst(), 'request');
}

/** Ids are made in time order, so they page these newest first. */
export async function listOwnChanges(actor: Actor, query: PageQuery): Promise<Page<ProfileChange>> {
  const own = changesOf(actor).where('employeeId', '=', (await ownRecord(actor)).id);
  return pageOf(own, { by: 'id', descending: true, table: 'profileChanges' }, query);
}

export function requestChange(
  actor: Actor,
  { field, newValue }: ProfileChangeDetails,
): Promise<ProfileChange> {
  return write(actor, async (inside) => {
    const employee = await ownRecord(inside);
    const [employeeId, oldValue] = [employee.id, employee[field]];
    if (newValue === oldValue)
      throw invalid('newValue', 'Your profile already says this.', 'unchanged');
    const waiting = await changesOf(inside)
      .where((eb) => eb.and({ employeeId, field, status: 'pending' }))
      .executeTakeFirst();
    if (waiting) {
      const message = `A change of ${nameOf(waiting)} is already waiting. Cancel it to ask for another.`;
      throw invalid('field', message, 'change_pending');
    }
    const { id } = await openRequest(inside, {
      type: 'profile_change',
      summary: `Change of ${nameOf({ field })}`,
      requestedByName: employee.name,
    });
    await inside.db
      .insertInto('profileChanges')
      .values({ id, employeeId, field, oldValue, newValue })
      .execute();
    return ownChange(inside, id);
  });
}

export function cancelChange(actor: Actor, id: string): Promise<ProfileChange> {
  return write(actor, async (inside) => {
    await closeRequest(inside, await ownChange(inside, id), 'cancelled');
    return ownChange(inside, id);
  });
}

export async function changeToDecide(actor: Actor, id: string): Promise<ApprovalDetail['change']> {
  const { field, oldValue, newValue } = await changeWithId(actor, id).executeTakeFirstOrThrow();
  return { field, oldValue, newValue };
}

export async function settleChange(
  actor: Actor,
  id: string,
  status: 'approved' | 'rejected',
): Promise<void> {
  const change = await changeWithId(actor, id).executeTakeFirstOrThrow();
  const { employeeId, field, newValue } = change;
  if (status === 'approved')
    await saveEmployee(actor, { ...(await findEmployee(actor, employeeId)), [field]: newValue });
  const title = `Your change of ${nameOf(change)} was ${status}`;
  await notify(actor, [{ employeeId, title, subjectType: 'profile_change', subjectId: id }]);
}
