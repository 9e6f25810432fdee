import { z } from 'zod';

import { endpoint } from './endpoint';
import { day, done, id, instant, pageOf, pageQuery, requiredText } from './fields';

const staffDocument = z.object({
  id,
  /** Null is for all staff. */
  employeeId: id.nullable(),
  employeeName: z.string().nullable(),
  title: z.string(),
  /** Until it is shared, only the office sees it. */
  shared: z.boolean(),
  /** In bytes. */
  size: z.int(),
  createdAt: instant,
});
export type StaffDocument = z.infer<typeof staffDocument>;

/** An employee's id, or `all`. It has no default, so a contract never goes to all staff by omission. */
const audience = z.union([z.literal('all'), id], 'Choose an employee, or all staff.');

export const documentDetails = z.object({
  title: requiredText(200, 'Enter a title.'),
  audience,
  shared: z.enum(['true', 'false']).default('true'),
});
export type DocumentDetails = z.infer<typeof documentDetails>;

export const documentsApi = {
  list: endpoint({
    method: 'get',
    path: '/documents',
    summary: 'Documents shared with the employee or with all staff, newest first',
    query: pageQuery,
    response: pageOf(staffDocument),
  }),
  get: endpoint({
    method: 'get',
    path: '/documents/{id}',
    summary: 'One of those documents',
    response: staffDocument,
  }),
  file: endpoint({
    method: 'get',
    path: '/documents/{id}/file',
    summary: "That document's PDF",
    response: 'bytes',
  }),
  all: endpoint({
    method: 'get',
    path: '/hr/documents',
    summary: "Everyone's documents, shared or not",
    query: pageQuery.extend({ audience: audience.optional() }),
    response: pageOf(staffDocument),
  }),
  anyFile: endpoint({
    method: 'get',
    path: '/hr/documents/{id}/file',
    summary: "Any document's PDF",
    response: 'bytes',
  }),
  upload: endpoint({
    method: 'post',
    path: '/hr/documents',
    summary: 'Upload a PDF for one employee or for all staff',
    query: documentDetails,
    body: 'bytes',
    response: staffDocument,
    idempotent: true,
  }),
  share: endpoint({
    method: 'put',
    path: '/hr/documents/{id}/sharing',
    summary: 'Share a document, or stop sharing it',
    body: z.object({ shared: z.boolean() }),
    response: staffDocument,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/hr/documents/{id}',
    summary: 'Delete a document and its file',
    response: done,
  }),
};

const taskStatus = z.enum(['open', 'done']);

const task = z.object({
  id,
  assigneeId: id,
  assigneeName: z.string(),
  title: z.string(),
  dueDate: day.nullable(),
  status: taskStatus,
  createdAt: instant,
  doneAt: instant.nullable(),
});
export type Task = z.infer<typeof task>;

export const taskDetails = z.object({
  assigneeId: id,
  title: requiredText(200, 'Say what is to be done.'),
  dueDate: day.nullish(),
});
export type TaskDetails = z.infer<typeof taskDetails>;

const taskQuery = pageQuery.extend({ status: taskStatus.optional() });
export type TaskQuery = z.infer<typeof taskQuery>;

export const tasksApi = {
  list: endpoint({
    method: 'get',
    path: '/tasks',
    summary: "The employee's own tasks: open ones by due date, then the latest done",
    query: taskQuery,
    response: pageOf(task),
  }),
  get: endpoint({
    method: 'get',
    path: '/tasks/{id}',
    summary: 'One of those tasks',
    response: task,
  }),
  setStatus: endpoint({
    method: 'put',
    path: '/tasks/{id}/status',
    summary: 'Mark that task done, or open again',
    body: z.object({ status: taskStatus }),
    response: task,
  }),
  all: endpoint({
    method: 'get',
    path: '/hr/tasks',
    summary: "Everyone's tasks, or one employee's",
    query: taskQuery.extend({ assigneeId: id.optional() }),
    response: pageOf(task),
  }),
  add: endpoint({
    method: 'post',
    path: '/hr/tasks',
    summary: 'Give an employee a task',
    body: taskDetails,
    response: task,
    idempotent: true,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/hr/tasks/{id}',
    summary: 'Delete a task',
    response: done,
  }),
};

const notification = z.object({
  id,
  title: z.string(),
  /** What it opens. A reply from Payroll opens its payslip. */
  subjectType: z.enum(['leave', 'profile_change', 'payslip', 'document', 'task']),
  subjectId: id,
  createdAt: instant,
  readAt: instant.nullable(),
});
export type StaffNotification = z.infer<typeof notification>;

const unread = z.object({ unread: z.int() });

export const notificationsApi = {
  list: endpoint({
    method: 'get',
    path: '/notifications',
    summary: "The employee's own notifications, newest first",
    query: pageQuery,
    response: pageOf(notification),
  }),
  unread: endpoint({
    method: 'get',
    path: '/notifications/unread',
    summary: 'How many are unread',
    response: unread,
  }),
  markRead: endpoint({
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark one read',
    response: unread,
  }),
  markAllRead: endpoint({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark them all read',
    response: unread,
  }),
};
