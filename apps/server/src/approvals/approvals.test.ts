import { approvalsApi, leaveApi } from '@companion/core';
import { expect, test } from 'vitest';

import { actFor } from '../auth/memberships';
import { createUser } from '../business/accounts';
import { setBalance } from '../leave/balances';
import { giveEmployeeAccess } from '../people/access';
import { fileRecords, march } from '../testing/staff';
import { openWorld } from '../testing/world';

async function withRequests() {
  const world = await openWorld();
  const send = (actor, id, decision = 'approve', comment = undefined) =>
    world.reply(actor, approvalsApi.decide, { params: { id }, body: { decision, comment } });
  return { ...world, send, ids: await fileRecords(world.shop) };
}

test('the list, the count and the detail show only the types that the caller may decide', async () => {
  const { shop, site, call, reply, send, ids } = await withRequests();
  const userId = await createUser(site, {
    email: 'buyer@shop.test',
    displayName: 'Buyer',
    passwordHash: null,
  });
  const buyer = await shop.join(userId, 'cashier', ['approve.supplier_bill']);
  const types = async (actor, query) =>
    (await call(actor, approvalsApi.list, { query })).items.map(({ type }) => type);

  expect(await types(shop.manager)).toEqual(['supplier_bill', 'profile_change', 'leave']);
  expect(await types(shop.manager, { module: 'hr' })).toEqual(['profile_change', 'leave']);
  expect(await types(shop.manager, { type: 'leave' })).toEqual(['leave']);
  expect(await types(buyer)).toEqual(['supplier_bill']);
  expect(await types(buyer, { type: 'leave' })).toEqual([]);
  expect(await call(buyer, approvalsApi.count)).toEqual({ pending: 1 });
  expect((await reply(buyer, approvalsApi.get, { params: { id: ids.leave } })).status).toBe(403);
  expect((await send(buyer, ids.leave)).status).toBe(403);

  expect((await send(buyer, ids.bill, 'reject', 'Billed twice')).body).toMatchObject({
    status: 'rejected',
    comment: 'Billed twice',
    decidedBy: userId,
    summary: 'Flour',
    amount: 450_000,
  });
  expect(await types(shop.manager, { status: 'rejected' })).toEqual(['supplier_bill']);
  expect(await call(shop.manager, approvalsApi.count)).toEqual({ pending: 2 });
});

test.each([1, 2, 3, 7])(
  'pages of %i run through every type in order, each request once',
  async (limit) => {
    const { shop, clock, call, ids } = await withRequests();
    const made = [ids.leave, ids.change, ids.bill];
    for (const n of [1, 2, 3, 4, 5, 6, 7, 8]) {
      clock.now += (n % 2) * 1000;
      const body = { type: n % 3 ? 'procurement' : 'supplier_bill', summary: 'Stock', amount: n };
      made.push((await call(shop.accountant, approvalsApi.enter, { body })).id);
    }
    const seen = [];
    let cursor;
    do {
      const page = await call(shop.manager, approvalsApi.list, { query: { limit, cursor } });
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual(made.reverse());
  },
);

test('simultaneous decisions decide once, and take the days once', async () => {
  const { shop, call, send, ids } = await withRequests();
  const replies = await Promise.all([send(shop.manager, ids.leave), send(shop.owner, ids.leave)]);
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'already_decided',
    'approved',
  ]);
  const detail = await call(shop.manager, approvalsApi.get, { params: { id: ids.leave } });
  expect(detail).toMatchObject({ note: 'Rest', amount: null, leave: { days: '1', balance: '2' } });
});

test('only an owner decides their own request, from whichever workspace it was made', async () => {
  const { shop, site, call, send } = await withRequests();
  const access = await giveEmployeeAccess(shop.owner, { userId: shop.manager.user.id });
  await setBalance(shop.owner, access.employeeId, { type: 'annual', balance: '5' });
  const leaveOf = (actor) => call(actor, leaveApi.request, { body: march(9) });
  const own = [
    await leaveOf(await actFor(site, access.membershipId)),
    await call(shop.manager, approvalsApi.enter, {
      body: { type: 'procurement', summary: 'Desk' },
    }),
  ];
  for (const { id } of own) {
    expect((await call(shop.manager, approvalsApi.get, { params: { id } })).blocked).toMatch(
      /your own/,
    );
    expect(await send(shop.manager, id)).toMatchObject({
      status: 403,
      body: { code: 'own_request' },
    });
    expect((await send(shop.owner, id)).body.status).toBe('approved');
  }
  expect((await send(shop.owner, (await leaveOf(shop.staff.owner)).id)).body.status).toBe(
    'approved',
  );
});

test('a bill needs its amount, and whoever enters bills sees no staff request', async () => {
  const { shop, call, reply, ids } = await withRequests();
  const refused = await reply(shop.accountant, approvalsApi.enter, {
    body: { type: 'supplier_bill', summary: 'Rent' },
  });
  expect(refused.body.errors).toMatchObject([{ path: 'amount' }]);
  expect((await call(shop.accountant, approvalsApi.purchaseRequests)).items).toMatchObject([
    { id: ids.bill },
  ]);
});
