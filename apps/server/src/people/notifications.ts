import { ownRecord } from './records';
import { insertRows } from '../db/bulk';
import { pageOf } from '../db/paging';
import { found } from '../refusal';
import { nowIso } from '../site';

import type { Actor } from '../auth/actor';
import type { Page, PageQuery, StaffNotification } from '@companion/core';

type Notice = Pick<StaffNotification, 'title' | 'subjectType' | 'subjectId'> & {
  employeeId: string;
};

/** A title never holds an amount, because the app may be hiding amounts. */
export function notify(actor: Actor, notices: Notice[]): Promise<void> {
  const createdAt = nowIso(actor);
  const rows = notices.map((notice) => ({ ...notice, id: actor.newId(), createdAt, readAt: null }));
  return insertRows(actor, 'notifications', rows);
}

/** For a subject that its employees can no longer open. */
export async function withdrawNotices({ db }: Actor, subjectId: string): Promise<void> {
  await db.deleteFrom('notifications').where('subjectId', '=', subjectId).execute();
}

const notificationsOf = ({ db }: Actor, employeeId: string) =>
  db.selectFrom('notifications').where('employeeId', '=', employeeId);

export async function listNotifications(
  actor: Actor,
  query: PageQuery,
): Promise<Page<StaffNotification>> {
  const own = notificationsOf(actor, (await ownRecord(actor)).id);
  const rows = own.select(['id', 'title', 'subjectType', 'subjectId', 'createdAt', 'readAt']);
  return pageOf(rows, { by: 'createdAt', descending: true }, query);
}

export async function countUnread(actor: Actor): Promise<{ unread: number }> {
  return notificationsOf(actor, (await ownRecord(actor)).id)
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks one notification read, or all of them. */
export async function markRead(actor: Actor, id?: string): Promise<{ unread: number }> {
  const employee = await ownRecord(actor);
  let update = actor.db
    .updateTable('notifications')
    .set({ readAt: nowIso(actor) })
    .where('employeeId', '=', employee.id)
    .where('readAt', 'is', null);
  if (id) {
    const own = notificationsOf(actor, employee.id).select('id').where('id', '=', id);
    update = update.where('id', '=', found(await own.executeTakeFirst(), 'notification').id);
  }
  await update.execute();
  return countUnread(actor);
}
