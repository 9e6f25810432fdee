import {
  documentsApi,
  leaveApi,
  notificationsApi,
  payslipsApi,
  profileApi,
  tasksApi,
} from '@companion/core';
import { expect, test } from 'vitest';

import { ROUTES } from '../http/routes';
import { fileRecords } from '../testing/staff';
import { openWorld } from '../testing/world';

/** Valid for every employee's route that takes an id and a body. */
const body = { message: 'Why?', status: 'done' };
const MEMBER_ROUTES = ROUTES.map(({ endpoint }) => endpoint).filter(({ access }) => !access);
const BY_ID = MEMBER_ROUTES.filter(({ path }) => path.includes('{id}'));

/** The routes that answer, of all that take an id. */
async function openedBy({ reply }, actor, id) {
  const opened = [];
  for (const route of BY_ID) {
    const { status } = await reply(actor, route, { params: { id }, body: route.body && body });
    expect(status, route.path).toBeLessThan(500);
    if (status === 200) opened.push(route);
  }
  return opened;
}

test("no route opens a colleague's record to an employee, or lists it", async () => {
  const world = await openWorld();
  const { cashier, ...ids } = await fileRecords(world.shop);
  const colleague = world.shop.staff.cashier;
  const files = await world.site.db.selectFrom('files').select('id').execute();
  const secrets = [...Object.values(ids), ...files.map(({ id }) => id)];
  expect((await world.call(colleague, profileApi.get)).id).toBe(cashier);
  const before = await world.dump();

  for (const id of secrets) expect(await openedBy(world, colleague, id)).toEqual([]);
  for (const route of MEMBER_ROUTES.filter(
    (each) => each.method === 'get' && !BY_ID.includes(each),
  )) {
    const query = { employeeId: ids.employee, assigneeId: ids.employee, audience: ids.employee };
    const text = JSON.stringify((await world.reply(colleague, route, { query })).body);
    expect(
      secrets.filter((id) => text.includes(id)),
      route.path,
    ).toEqual([]);
  }
  await world.call(colleague, notificationsApi.markAllRead);
  expect(await world.dump()).toEqual(before);
});

test('an employee opens their own records, but not a draft payslip or an unshared document', async () => {
  const world = await openWorld();
  const ids = await fileRecords(world.shop);
  const { employee } = world.shop.staff;
  const opened = (record) => openedBy(world, employee, ids[record]);
  const listed = async (route) => (await world.call(employee, route)).items.map(({ id }) => id);

  expect(await opened('payslip')).toEqual([payslipsApi.get, payslipsApi.pdf, payslipsApi.ask]);
  expect(await opened('contract')).toEqual([documentsApi.get, documentsApi.file]);
  expect(await opened('leave')).toEqual([leaveApi.get, leaveApi.cancel]);
  expect(await opened('task')).toEqual([tasksApi.get, tasksApi.setStatus]);
  for (const record of ['draftPayslip', 'draftRun', 'approvedRun', 'unshared', 'bill'])
    expect(await opened(record), record).toEqual([]);
  expect(await listed(payslipsApi.list)).toEqual([ids.payslip]);
  expect(await listed(documentsApi.list)).toEqual([ids.contract]);
});
