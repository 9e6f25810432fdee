import { formatDay, taskDetails } from '@companion/core';

import { roster } from '../../business/roster';
import { addTask, getTask, listTasks, removeTask } from '../../people/tasks';
import { optional } from '../kit/field';
import { confirmed, form } from '../kit/form';
import { choice, day, named, text } from '../kit/inputs';
import { facts, pill } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, statusFilter } from '../kit/table';

export const taskPages: Page[] = pagesFor(
  ['hr.manage'],
  [
    {
      path: '/tasks',
      nav: { section: 'Staff', label: 'Tasks', about: 'What each employee is asked to do' },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, ['open', 'done']);
        return {
          title: 'Tasks',
          actions: [{ label: 'Add task', href: `${here}/new` }],
          parts: [
            filter,
            pagedTable(query, await listTasks(actor, { ...listQuery(query), status }), {
              columns: {
                Task: (it) => it.title,
                For: (it) => it.assigneeName,
                Due: (it) => it.dueDate && formatDay(it.dueDate),
              },
              open: ({ id }) => `${here}/${id}`,
              empty: status === 'open' ? 'No open tasks – add one.' : 'Nothing is done yet.',
            }),
          ],
        };
      },
    },
    {
      path: '/tasks/new',
      view: async ({ actor, up }) => ({
        title: 'Add a task',
        parts: [
          form({
            fields: {
              title: text('What is to be done', taskDetails.shape.title),
              assigneeId: choice('Employee', named(await roster(actor))),
              dueDate: optional(day('Due date')),
            },
            button: 'Add task',
            async save(task) {
              await addTask(actor, task);
              return { to: up, notice: 'The task was added.' };
            },
          }),
        ],
      }),
    },
    {
      path: '/tasks/:id',
      async view({ actor, up, id }) {
        const task = await getTask(actor, id);
        return {
          title: task.title,
          parts: [
            facts({
              For: task.assigneeName,
              Due: task.dueDate && formatDay(task.dueDate),
              Status: pill(task.status),
            }),
            confirmed({
              name: 'delete',
              title: 'Delete this task',
              button: 'Delete',
              async save() {
                await removeTask(actor, id);
                return { to: up, notice: 'The task was deleted.' };
              },
            }),
          ],
        };
      },
    },
  ],
);
