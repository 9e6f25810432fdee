import {
  documentsApi,
  employeesApi,
  notificationsApi,
  profileApi,
  tasksApi,
} from '@companion/core';

import { PDF, sample } from '../testing/staff';

const clerk = () => ({ body: { name: 'Demo Clerk', position: 'Clerk' } });

export const samples = [
  sample(profileApi.get, 'employee'),
  sample(profileApi.changes, 'employee'),
  sample(profileApi.requestChange, 'employee', null, () => ({
    body: { field: 'phone', newValue: '0700 111222' },
  })),
  sample(profileApi.cancelChange, 'employee', 'change'),
  sample(employeesApi.list, 'accountant'),
  sample(employeesApi.get, 'manager', 'employee'),
  sample(employeesApi.add, 'manager', null, clerk),
  sample(employeesApi.edit, 'manager', 'employee', clerk),
  sample(documentsApi.list, 'employee'),
  sample(documentsApi.get, 'employee', 'contract'),
  sample(documentsApi.file, 'employee', 'contract'),
  sample(documentsApi.all, 'manager', null, (ids) => ({ query: { audience: ids.employee } })),
  sample(documentsApi.anyFile, 'manager', 'unshared'),
  sample(documentsApi.upload, 'manager', null, (ids) => ({
    query: { title: 'Letter', audience: ids.employee },
    body: PDF,
  })),
  sample(documentsApi.share, 'manager', 'unshared', () => ({ body: { shared: true } })),
  sample(documentsApi.remove, 'manager', 'contract'),
  sample(tasksApi.list, 'employee'),
  sample(tasksApi.get, 'employee', 'task'),
  sample(tasksApi.setStatus, 'employee', 'task', () => ({ body: { status: 'done' } })),
  sample(tasksApi.all, 'manager', null, (ids) => ({ query: { assigneeId: ids.employee } })),
  sample(tasksApi.add, 'manager', null, (ids) => ({
    body: { assigneeId: ids.driver, title: 'Refuel' },
  })),
  sample(tasksApi.remove, 'manager', 'task'),
  sample(notificationsApi.list, 'employee'),
  sample(notificationsApi.unread, 'employee'),
  sample(notificationsApi.markRead, 'employee', 'notification'),
  sample(notificationsApi.markAllRead, 'employee'),
];
