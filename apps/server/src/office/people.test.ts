import { authApi, profileApi } from '@companion/core';
import { expect, test } from 'vitest';

import { accountOf } from '../auth/memberships';
import { checkPassword, hashPassword, storePassword } from '../auth/passwords';
import { addEmployee } from '../people/employees';
import { openOffice } from '../testing/office';

const PASSWORD = 'a long password';

async function staffed() {
  const office = await openOffice();
  const { site, owner, stranger } = office;
  return {
    ...office,
    invite: (values, by = owner) =>
      by.submit('/people/invite', 'Make invitation link', {
        Name: 'New Cashier',
        Email: 'new@shop.test',
        ...values,
      }),
    join: (link, label = 'New password', password = PASSWORD) =>
      stranger().submit(link, 'Join', { [label]: password }),
    pageOf: (actor, by = owner) => by.open(`/people/${actor.user.id}`),
    workspaces: async (email = 'new@shop.test') =>
      (
        await accountOf(
          site,
          await checkPassword(site, { email, password: PASSWORD, address: 'test' }),
        )
      ).memberships,
  };
}

test('an invited person sets their own password and gets what was offered', async () => {
  const { shop, owner, dump, invite, join, workspaces } = await staffed();
  const { link, rows } = await invite({
    'Refund sales': true,
    'Back warehouse': true,
    'Employee access': 'Yes, with a new',
  });
  expect(rows.at(-1)).toEqual(['New Cashier', 'new@shop.test', 'Cashier and employee', 'Invited']);
  expect(JSON.stringify(await dump())).not.toContain(link.split('/').at(-1));
  expect((await owner.open('/people')).link).toBeUndefined();

  const joining = await owner.open(link);
  expect((await join(link)).notice).toContain('You have joined Sunrise Mini-Market');
  expect(await workspaces()).toMatchObject([
    {
      role: 'cashier',
      permissions: ['pos.sell', 'stock.view', 'pos.refund'],
      locationIds: [shop.warehouseId],
    },
    { kind: 'employee' },
  ]);
  expect((await joining.press('Join', { 'New password': 'a second try' })).status).toBe(404);
});

test('an invitation can open an employee record that exists', async () => {
  const { shop, call, invite, join, workspaces } = await staffed();
  const { id } = await addEmployee(shop.owner, { name: 'Night Guard', position: 'Guard' });
  await join((await invite({ Role: 'None', 'Employee access': 'Yes, as Night Guard' })).link);
  const [membership, ...others] = await workspaces();
  expect(others).toEqual([]);
  expect(await call({ user: { id: membership.userId }, membership }, profileApi.get)).toMatchObject(
    { id },
  );
});

test('an invitation needs some access, and is not for someone who is here already', async () => {
  const { invite } = await staffed();
  expect((await invite({ Role: 'None' })).errors).toEqual([
    'Choose a role, or give employee access.',
  ]);
  expect((await invite({ Email: 'cashier@shop1.test' })).errors[0]).toContain('already has access');
});

test('an invitation ends when it is replaced, a week old or withdrawn', async () => {
  const { clock, owner, stranger, invite } = await staffed();
  const statusOf = async ({ link }) => (await stranger().open(link)).status;
  const act = async (button) =>
    (await (await owner.open('/people')).follow('New Cashier')).press(button);
  const first = await invite();
  const second = await act('Make a new link');
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  clock.now += 7 * 24 * 3_600_000;
  expect(await statusOf(second)).toBe(404);
  const third = await act('Make a new link');
  await act('Withdraw invitation');
  expect(await statusOf(third)).toBe(404);
});

test("an invitation cannot set the password of another business's login", async () => {
  const { site, addShop, invite, join, workspaces } = await staffed();
  const { owner: neighbour } = await addShop();
  const { email } = neighbour.user;
  await storePassword(site, neighbour.user.id, await hashPassword(PASSWORD));
  const { link } = await invite({ Email: email });

  expect((await join(link, 'Password', 'chosen by the inviter')).alert).toContain('is not right');
  expect(await workspaces(email)).toHaveLength(2);
  await join(link, 'Password');
  expect(await workspaces(email)).toHaveLength(3);
});

test("an owner's reset link works for their own staff, and lasts a day", async () => {
  const { shop, clock, reply, stranger, pageOf, workspaces } = await staffed();
  const newLink = async () => (await (await pageOf(shop.cashier)).press('Make reset link')).link;
  const stale = await newLink();
  clock.now += 24 * 3_600_000;
  expect((await stranger().open(stale)).status).toBe(404);

  expect((await reply(shop.cashier, authApi.me)).status).toBe(200);
  await stranger().submit(await newLink(), 'Set password', { 'New password': PASSWORD });
  expect((await reply(shop.cashier, authApi.me)).status).toBe(401);
  expect(await workspaces('cashier@shop1.test')).toHaveLength(2);
});

test('a login that another business uses cannot be reset, even by a link made before it joined', async () => {
  const { shop, addShop, stranger, pageOf } = await staffed();
  const { link } = await (await pageOf(shop.cashier)).press('Make reset link');
  const opened = await stranger().open(link);
  await (await addShop()).join(shop.cashier.user.id, 'manager');

  expect((await opened.press('Set password', { 'New password': PASSWORD })).status).toBe(404);
  expect(await (await pageOf(shop.cashier)).press('Make reset link')).toMatchObject({
    status: 409,
    link: undefined,
  });
});

test('a changed role applies at once, under the same membership', async () => {
  const { shop, call, pageOf } = await staffed();
  await (
    await pageOf(shop.cashier)
  ).press('Save', { Role: 'Warehouse', 'Refund sales': false, 'Employee access': 'No' });
  expect((await call(shop.cashier, authApi.me)).memberships).toMatchObject([
    {
      id: shop.cashier.membership.id,
      role: 'warehouse',
      permissions: expect.not.arrayContaining(['pos.refund']),
    },
  ]);
});

test('someone who is allowed to record payments can open the invoices', async () => {
  const { shop, as, pageOf } = await staffed();
  const cashier = await as(shop.cashier);
  expect((await cashier.open('/invoices')).status).toBe(403);
  await (await pageOf(shop.cashier)).press('Save', { 'Record and reverse payments': true });
  expect(await cashier.open('/invoices')).toMatchObject({ status: 200, title: 'Invoice payments' });
});

test("an owner's own permissions cannot be given as extras", async () => {
  const { shop, pageOf } = await staffed();
  const save = (await pageOf(shop.manager)).prepare('Save');
  save.body.append('grants', 'business.setup');
  expect((await save()).status).toBe(422);
});

test('removal needs confirming, and ends both workspaces', async () => {
  const { shop, call, pageOf } = await staffed();
  const page = await pageOf(shop.cashier);
  expect((await page.press('Remove')).errors).toEqual(['Tick this to go ahead.']);
  expect((await page.press('Remove', { 'I am sure': true })).notice).toBe(
    'Demo Cashier was removed.',
  );
  expect((await call(shop.cashier, authApi.me)).memberships).toEqual([]);
});

test('the last owner stays, even when two step down at once', async () => {
  const { site, shop, as, pageOf } = await staffed();
  const own = await pageOf(shop.owner);
  expect((await own.press('Remove', { 'I am sure': true })).alert).toContain('needs an owner');
  await (await pageOf(shop.manager)).press('Save', { Role: 'Owner' });
  const pages = [own, await pageOf(shop.manager, await as(shop.manager))];
  await Promise.all(pages.map((page) => page.press('Save', { Role: 'Manager' })));
  expect(
    await site.db.selectFrom('memberships').select('id').where('role', '=', 'owner').execute(),
  ).toHaveLength(1);
});

test('the links that an owner made end when they stop being one', async () => {
  const { shop, as, stranger, invite, pageOf } = await staffed();
  await (await pageOf(shop.manager)).press('Save', { Role: 'Owner' });
  const partner = await as(shop.manager);
  const made = [
    await invite({ Role: 'Owner' }, partner),
    await (await pageOf(shop.owner, partner)).press('Make reset link'),
  ];
  await (await pageOf(shop.manager)).press('Save', { Role: 'Cashier' });
  for (const { link } of made) expect((await stranger().open(link)).status).toBe(404);
});
