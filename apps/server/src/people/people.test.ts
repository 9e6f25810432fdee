import {
  approvalsApi,
  documentsApi,
  employeesApi,
  notificationsApi,
  payslipsApi,
  profileApi,
  tasksApi,
} from '@companion/core';
import { expect, test } from 'vitest';

import { giveEmployeeAccess, removeEmployeeAccess } from './access';
import { actFor } from '../auth/memberships';
import { hireStaff } from '../demo/people';
import { decide, fileRecords, PDF } from '../testing/staff';
import { openWorld } from '../testing/world';

async function staffed(fill = hireStaff) {
  const world = await openWorld();
  const ids = await fill(world.shop);
  const items = async (actor, route, query) => (await world.call(actor, route, { query })).items;
  return { ...world, ...world.shop, employee: world.shop.staff.employee, ids, items };
}

test('a login without an employee record is told so, until it is given one', async () => {
  const { reply, call, owner, manager, employee } = await staffed(() => undefined);
  for (const route of [
    profileApi.get,
    payslipsApi.list,
    documentsApi.list,
    notificationsApi.unread,
  ])
    expect(await reply(employee, route)).toMatchObject({
      status: 409,
      body: { code: 'no_employee_record' },
    });

  const userId = employee.user.id;
  expect(() => giveEmployeeAccess(manager, { userId })).toThrow("You don't have permission");
  const access = await giveEmployeeAccess(owner, { userId });
  expect(await giveEmployeeAccess(owner, { userId })).toEqual(access);
  expect(await call(employee, profileApi.get)).toMatchObject({
    id: access.employeeId,
    name: 'Demo Employee',
  });
});

test('a record has one login, and keeps its payslips when that login is replaced', async () => {
  const { reply, site, items, owner, warehouse, employee, ids } = await staffed(fileRecords);
  const link = (actor, employeeId) =>
    giveEmployeeAccess(owner, { userId: actor.user.id, employeeId });
  await expect(link(warehouse, ids.employee)).rejects.toThrow('already has another login');
  await expect(link(employee, ids.driver)).rejects.toThrow('already belongs to Demo Employee');

  await removeEmployeeAccess(owner, employee.user.id);
  expect((await reply(employee, payslipsApi.list)).status).toBe(403);
  const successor = await actFor(site, (await link(warehouse, ids.employee)).membershipId);
  expect(await items(successor, payslipsApi.list)).toMatchObject([{ id: ids.payslip }]);
});

test('employees are searched and edited; payroll sees their names but not their details', async () => {
  const { call, reply, items, manager, accountant, ids } = await staffed();
  const params = { id: ids.driver };
  const edit = (more) =>
    reply(manager, employeesApi.edit, {
      params,
      body: { name: 'Démo Rider', position: 'Courier', ...more },
    });
  expect((await edit({ staffNumber: 'S-001' })).body.errors).toMatchObject([
    { path: 'staffNumber' },
  ]);
  await edit({ address: null });
  expect(await call(manager, employeesApi.get, { params })).toMatchObject({
    userId: null,
    staffNumber: 'S-004',
    address: null,
    balances: [{ type: 'annual', available: '18' }, { type: 'sick' }],
  });
  expect(await items(accountant, employeesApi.list, { q: 'demo cour' })).toMatchObject([params]);
  expect((await reply(accountant, employeesApi.list)).body.items[0]).not.toHaveProperty(
    'payAccount',
  );
  expect((await reply(accountant, employeesApi.get, { params })).status).toBe(403);
});

test('a profile change applies on approval, and not before or otherwise', async () => {
  const { call, reply, items, manager, employee } = await staffed();
  const ask = async (field, newValue) =>
    (await reply(employee, profileApi.requestChange, { body: { field, newValue } })).body;
  expect((await ask('position', 'Director')).status).toBe(422);
  expect((await ask('name', 'Demo Employee')).code).toBe('unchanged');
  const mistyped = await ask('name', 'Demo Asistant');
  expect((await ask('name', 'Demo Assistant')).code).toBe('change_pending');
  await call(employee, profileApi.cancelChange, { params: mistyped });
  await decide(manager, (await ask('payAccount', '0011 2233')).id, 'reject', 'Bring the card');
  const { id } = await ask('name', 'Demo Assistant');
  expect(await call(employee, profileApi.get)).toMatchObject({
    name: 'Demo Employee',
    payAccount: null,
  });
  expect((await call(manager, approvalsApi.get, { params: { id } })).change).toEqual({
    field: 'name',
    oldValue: 'Demo Employee',
    newValue: 'Demo Assistant',
  });

  await decide(manager, id, 'approve');
  expect((await call(employee, profileApi.get)).name).toBe('Demo Assistant');
  expect((await items(employee, profileApi.changes)).map(({ status }) => status)).toEqual([
    'approved',
    'rejected',
    'cancelled',
  ]);
  expect(await items(employee, notificationsApi.list)).toMatchObject([
    { subjectType: 'profile_change', subjectId: id },
    { title: 'Your change of pay account was rejected' },
  ]);
});

test('a document reaches its audience while it is shared, and leaves nothing when removed', async () => {
  const { call, reply, items, dump, manager, employee, staff, ids } = await staffed();
  const upload = async (query, body = PDF) =>
    (await reply(manager, documentsApi.upload, { query, body })).body;
  const titles = async (actor, route = documentsApi.list) =>
    (await items(actor, route)).map(({ title }) => title);
  expect((await upload({ title: 'Contract' })).errors).toMatchObject([{ path: 'audience' }]);
  expect(
    (await upload({ title: 'Page', audience: 'all' }, new TextEncoder().encode('<html>'))).code,
  ).toBe('wrong_type');

  const handbook = await upload({ title: 'Handbook', audience: 'all' });
  const contract = await upload({ title: 'Contract', audience: ids.employee, shared: 'false' });
  expect(await titles(employee, notificationsApi.list)).toEqual(['New document: Handbook']);
  await call(manager, documentsApi.share, { params: contract, body: { shared: true } });
  expect(await titles(employee)).toEqual(['Contract', 'Handbook']);
  expect(await titles(staff.cashier)).toEqual(['Handbook']);
  expect(await call(employee, documentsApi.file, { params: contract })).toEqual(PDF);

  await call(manager, documentsApi.share, { params: contract, body: { shared: false } });
  await call(manager, documentsApi.remove, { params: handbook });
  expect(await titles(employee)).toEqual([]);
  expect(await titles(manager, documentsApi.all)).toEqual(['Contract']);
  expect(await dump()).toMatchObject({ notifications: [], files: [expect.any(String)] });
});

test('tasks list by due date with done ones last, and their notifications can be read', async () => {
  const { call, items, manager, employee, ids } = await staffed();
  const add = (title, dueDate) =>
    call(manager, tasksApi.add, { body: { assigneeId: ids.employee, title, dueDate } });
  const titles = async (query) =>
    (await items(employee, tasksApi.list, query)).map(({ title }) => title);
  await add('Sometime');
  await add('Later', '2026-04-01');
  const soon = await add('Soon', '2026-03-05');
  const mark = (status) => call(employee, tasksApi.setStatus, { params: soon, body: { status } });

  expect((await mark('done')).doneAt).toBe('2026-03-04T07:00:00.000Z');
  expect(await titles()).toEqual(['Later', 'Sometime', 'Soon']);
  expect(await titles({ status: 'done' })).toEqual(['Soon']);
  await mark('open');
  expect(await titles({ status: 'open' })).toEqual(['Soon', 'Later', 'Sometime']);

  const [latest] = await items(employee, notificationsApi.list);
  expect(latest).toMatchObject({ subjectType: 'task', subjectId: soon.id, readAt: null });
  expect(await call(employee, notificationsApi.markRead, { params: latest })).toEqual({
    unread: 2,
  });
  expect(await call(employee, notificationsApi.markAllRead)).toEqual({ unread: 0 });
});
