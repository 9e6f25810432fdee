import {
  documentsApi,
  employeesApi,
  notificationsApi,
  profileApi,
  tasksApi,
} from '@companion/core';

import {
  documentFile,
  getOwnDocument,
  listDocuments,
  listOwnDocuments,
  ownDocumentFile,
  removeDocument,
  shareDocument,
  uploadDocument,
} from './documents';
import { addEmployee, editEmployee, getEmployee, listEmployees } from './employees';
import { countUnread, listNotifications, markRead } from './notifications';
import { cancelChange, listOwnChanges, requestChange } from './profile';
import { ownRecord } from './records';
import { addTask, getOwnTask, listOwnTasks, listTasks, removeTask, setTaskStatus } from './tasks';
import { DONE, route } from '../http/route';

export const peopleRoutes = [
  route(profileApi.get, ownRecord),
  route(profileApi.changes, (actor, { query }) => listOwnChanges(actor, query)),
  route(profileApi.requestChange, (actor, { body }) => requestChange(actor, body)),
  route(profileApi.cancelChange, (actor, { params }) => cancelChange(actor, params.id)),

  route(employeesApi.list, (actor, { query }) => listEmployees(actor, query)),
  route(employeesApi.get, (actor, { params }) => getEmployee(actor, params.id)),
  route(employeesApi.add, (actor, { body }) => addEmployee(actor, body)),
  route(employeesApi.edit, (actor, { params, body }) => editEmployee(actor, params.id, body)),

  route(documentsApi.list, (actor, { query }) => listOwnDocuments(actor, query)),
  route(documentsApi.get, (actor, { params }) => getOwnDocument(actor, params.id)),
  route(documentsApi.file, (actor, { params }) => ownDocumentFile(actor, params.id)),
  route(documentsApi.all, (actor, { query }) => listDocuments(actor, query)),
  route(documentsApi.anyFile, (actor, { params }) => documentFile(actor, params.id)),
  route(documentsApi.upload, (actor, { query, body }) => uploadDocument(actor, query, body)),
  route(documentsApi.share, (actor, { params, body }) =>
    shareDocument(actor, params.id, body.shared),
  ),
  route(documentsApi.remove, (actor, { params }) => removeDocument(actor, params.id).then(DONE)),

  route(tasksApi.list, (actor, { query }) => listOwnTasks(actor, query)),
  route(tasksApi.get, (actor, { params }) => getOwnTask(actor, params.id)),
  route(tasksApi.setStatus, (actor, { params, body }) =>
    setTaskStatus(actor, params.id, body.status),
  ),
  route(tasksApi.all, (actor, { query }) => listTasks(actor, query)),
  route(tasksApi.add, (actor, { body }) => addTask(actor, body)),
  route(tasksApi.remove, (actor, { params }) => removeTask(actor, params.id).then(DONE)),

  route(notificationsApi.list, (actor, { query }) => listNotifications(actor, query)),
  route(notificationsApi.unread, countUnread),
  route(notificationsApi.markRead, (actor, { params }) => markRead(actor, params.id)),
  route(notificationsApi.markAllRead, (actor) => markRead(actor)),
];
