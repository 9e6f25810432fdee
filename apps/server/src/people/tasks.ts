import { notify, withdrawNotices } from './notifications';
import { findEmployee, ownRecord } from './records';
import { demand, write, type Actor } from '../auth/actor';
import { mapPage, pageOf } from '../db/paging';
import { found } from '../refusal';
import { nowIso } from '../site';

import type { Page, Task, TaskDetails, TaskQuery } from '@companion/core';

const DONE_RANKS = '1';
const FAR_FUTURE_MS = 9_999_999_999_999;

/** One sortable text: open tasks by due date, undated ones after them, then the latest done. */
const rankOf = ({ dueDate, doneAt }: Pick<Task, 'dueDate' | 'doneAt'>): string =>
  doneAt ? `${DONE_RANKS}${FAR_FUTURE_MS - Date.parse(doneAt)}` : `0${dueDate ?? 'none'}`;

function tasksOf({ db, tenantId }: Actor, assigneeId?: string) {
  const tasks = db
    .selectFrom('tasks')
    .innerJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select([
      'tasks.id',
      'assigneeId',
      'name as assigneeName',
      'title',
      'dueDate',
      'status',
      'createdAt',
      'doneAt',
    ])
    .where('tasks.tenantId', '=', tenantId);
  return assigneeId ? tasks.where('assigneeId', '=', assigneeId) : tasks;
}

async function pageTasks(actor: Actor, query: TaskQuery, assigneeId?: string): Promise<Page<Task>> {
  let rows = tasksOf(actor, assigneeId).select('rank');
  if (query.status === 'done' && query.cursor) rows = rows.where('status', '=', 'done');
  else if (query.status) rows = rows.where('rank', query.status === 'done' ? '>' : '<', DONE_RANKS);
  const page = await pageOf(rows, { by: 'rank', table: 'tasks' }, query);
  return mapPage(page, ({ rank: _, ...task }) => task);
}

const findTask = async (actor: Actor, id: string, assigneeId?: string): Promise<Task> =>
  found(await tasksOf(actor, assigneeId).where('tasks.id', '=', id).executeTakeFirst(), 'task');

export const listOwnTasks = async (actor: Actor, query: TaskQuery): Promise<Page<Task>> =>
  pageTasks(actor, query, (await ownRecord(actor)).id);

export const getOwnTask = async (actor: Actor, id: string): Promise<Task> =>
  findTask(actor, id, (await ownRecord(actor)).id);

export function setTaskStatus(actor: Actor, id: string, status: Task['status']): Promise<Task> {
  return write(actor, async (inside) => {
    const before = await getOwnTask(inside, id);
    const doneAt = status === 'done' ? (before.doneAt ?? nowIso(inside)) : null;
    const task = { ...before, status, doneAt };
    await inside.db
      .updateTable('tasks')
      .set({ status, doneAt, rank: rankOf(task) })
      .where('id', '=', id)
      .execute();
    return task;
  });
}

export async function listTasks(
  actor: Actor,
  query: TaskQuery & { assigneeId?: string },
): Promise<Page<Task>> {
  demand(actor, 'hr.manage');
  if (query.assigneeId) await findEmployee(actor, query.assigneeId);
  return pageTasks(actor, query, query.assigneeId);
}

export function addTask(
  actor: Actor,
  { assigneeId, title, dueDate = null }: TaskDetails,
): Promise<Task> {
  demand(actor, 'hr.manage');
  return write(actor, async (inside) => {
    const { name } = await findEmployee(inside, assigneeId);
    const task = {
      id: inside.newId(),
      assigneeId,
      title,
      dueDate,
      status: 'open',
      createdAt: nowIso(inside),
      doneAt: null,
    } as const;
    await inside.db
      .insertInto('tasks')
      .values({ ...task, tenantId: inside.tenantId, rank: rankOf(task) })
      .execute();
    await notify(inside, [
      {
        employeeId: assigneeId,
        title: `New task: ${title}`,
        subjectType: 'task',
        subjectId: task.id,
      },
    ]);
    return { ...task, assigneeName: name };
  });
}

export function getTask(actor: Actor, id: string): Promise<Task> {
  demand(actor, 'hr.manage');
  return findTask(actor, id);
}

export function removeTask(actor: Actor, id: string): Promise<void> {
  demand(actor, 'hr.manage');
  return write(actor, async (inside) => {
    await findTask(inside, id);
    await inside.db.deleteFrom('tasks').where('id', '=', id).execute();
    await withdrawNotices(inside, id);
  });
}
