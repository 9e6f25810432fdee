import { approvalsApi, leaveApi, notificationsApi } from '@companion/core';
import { expect, test } from 'vitest';

import { setBalance } from './balances';
import { hireStaff } from '../demo/people';
import { decide, march } from '../testing/staff';
import { openWorld } from '../testing/world';

async function withThreeDays() {
  const world = await openWorld();
  const ids = await hireStaff(world.shop);
  const { employee } = world.shop.staff;
  return {
    ...world,
    ids,
    employee,
    manager: world.shop.manager,
    ask: (body, key) => world.reply(employee, leaveApi.request, { body, key }),
    annual: async () => (await world.call(employee, leaveApi.balances)).items[0],
    requests: async () => (await world.call(employee, leaveApi.requests)).items,
  };
}

test('acceptance 10: five days are refused when three are available, and no request is made', async () => {
  const { ask, annual, requests, call, manager } = await withThreeDays();
  expect(await ask(march(9, 13))).toMatchObject({
    status: 422,
    body: { code: 'over_balance', detail: 'This takes 5 days, and you have 3 days available.' },
  });
  expect(await requests()).toEqual([]);
  expect(await annual()).toMatchObject({ type: 'annual', available: '3' });
  expect(await call(manager, approvalsApi.count)).toEqual({ pending: 0 });
});

test('reversed dates, an overlap and a weekend each get their own message', async () => {
  const { ask, requests } = await withThreeDays();
  await ask(march(9, 10));
  const refusals = [
    await ask(march(12, 11)),
    await ask(march(10, 11, 'sick')),
    await ask(march(14, 15)),
    await ask(march(16, 16, 'study')),
  ];
  expect(refusals.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '422 dates_reversed',
    '422 leave_overlaps',
    '422 no_working_day',
    '422 over_balance',
  ]);
  expect(new Set(refusals.map(({ body }) => body.detail)).size).toBe(4);
  expect(await requests()).toHaveLength(1);
});

test('simultaneous requests cannot overdraw a balance, and a retried one is made once', async () => {
  const { ask, annual, requests } = await withThreeDays();
  const replies = await Promise.all([2, 9, 16, 23].map((monday) => ask(march(monday, monday + 1))));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  const [first, again] = await Promise.all([ask(march(30), 'key'), ask(march(30), 'key')]);
  expect(again).toEqual(first);
  expect(await requests()).toHaveLength(2);
  expect(await annual()).toMatchObject({ balance: '3', reserved: '3', available: '0' });
});

test('cancelling and rejecting give back the days and the dates; approving takes them', async () => {
  const { ask, annual, requests, call, reply, employee, manager } = await withThreeDays();
  const overWeekend = async () => (await ask(march(13, 16))).body;

  const cancelled = await overWeekend();
  expect(cancelled).toMatchObject({ status: 'pending', days: '2' });
  await call(employee, leaveApi.cancel, { params: cancelled });
  await expect(decide(manager, cancelled.id, 'approve')).rejects.toThrow('already cancelled');
  await decide(manager, (await overWeekend()).id, 'reject', 'Stocktaking');
  expect(await annual()).toMatchObject({ balance: '3', available: '3' });

  const approved = await overWeekend();
  await decide(manager, approved.id, 'approve');
  expect(await annual()).toMatchObject({ balance: '1', reserved: '0', available: '1' });
  expect((await reply(employee, leaveApi.cancel, { params: approved })).status).toBe(409);
  expect((await ask(march(16))).body.code).toBe('leave_overlaps');
  expect(await requests()).toMatchObject([
    { status: 'approved', decidedByName: 'Demo Manager' },
    { status: 'rejected', comment: 'Stocktaking' },
    { status: 'cancelled', decidedByName: null },
  ]);
  expect((await call(employee, notificationsApi.list)).items).toMatchObject([
    {
      subjectType: 'leave',
      subjectId: approved.id,
      title: 'Your annual leave for 13 Mar 2026 to 16 Mar 2026 was approved',
    },
    { title: expect.stringContaining('rejected') },
  ]);
});

test('approval checks the balance again, and a refusal leaves the request pending', async () => {
  const { ask, annual, requests, ids, manager } = await withThreeDays();
  const { id } = (await ask(march(9, 11))).body;
  await setBalance(manager, ids.employee, { type: 'annual', balance: '2.5' });
  await expect(decide(manager, id, 'approve')).rejects.toMatchObject({ code: 'over_balance' });
  expect(await requests()).toMatchObject([{ status: 'pending' }]);
  expect(await annual()).toMatchObject({ balance: '2.5', available: '0' });
});

test("days follow the business's working week", async () => {
  const { ask, site } = await withThreeDays();
  await site.db.updateTable('tenants').set({ workingDays: '[0,1,2,3,4]' }).execute();
  expect((await ask(march(13, 15))).body.days).toBe('1');
});
