import { formatAmount, salesApi, shiftsApi } from '@companion/core';
import { expect, test } from 'vitest';

import { overrideAllocation } from '../../apps/server/src/business/overrides';
import { add, HOUR, openShift, payExact, sell } from '../harness/open-shift';

const priced = (price) => ({
  products: [{ sku: 'X', name: 'Thing', price, stock: 50 }],
  scarce: 'X',
});

const stockOf = async ({ site, shop }, sku) =>
  (
    await site.db
      .selectFrom('stockLevels')
      .select('milli')
      .where('productId', '=', shop.productId(sku))
      .where('locationId', '=', shop.storeId)
      .executeTakeFirst()
  ).milli / 1000;

/** Changes the shift's terms on the server only, so that it rejects what the till allows. */
const limitSales = ({ site }, maxSaleAmount) =>
  site.db.updateTable('shifts').set({ maxSaleAmount }).execute();

test('field case 1: a sale whose reply is lost is stored once, and deducted once', async () => {
  const { till, link, world, reconnect, onServer } = await openShift({ plan: priced(1200) });
  await sell(till, 'X');
  Object.assign(link, { reply: undefined, lose: 'timeout' });
  await till.sync.run();
  expect([till.ledger.unsynced.size, (await onServer()).length]).toEqual([1, 1]);
  await reconnect();
  expect([till.ledger.unsynced.size, (await onServer()).length, await stockOf(world, 'X')]).toEqual(
    [0, 1, 49],
  );
});

test('field case 2: reconnecting and Retry all at once upload three sales once', async () => {
  const { till, link, reconnect, onServer } = await openShift();
  for (const sku of ['MILK', 'TEA', 'SALT']) await sell(till, sku);
  await Promise.all([reconnect(), till.sync.run(), till.sync.run()]);
  expect(await onServer()).toHaveLength(3);
  expect(link.sent.filter(({ url }) => url === '/sales/sync-batch')).toHaveLength(1);
});

test('field case 3: killed as the receipt appears, the sale is pending after relaunch', async () => {
  const { till, device } = await openShift();
  let atReceipt;
  till.subscribe(() => {
    if (till.selling.receipt)
      atReceipt ??= structuredClone({ rows: device.rows, mirror: device.mirror });
  });
  const { id } = await sell(till, 'MILK');
  Object.assign(device, atReceipt);
  expect((await device.launch()).ledger.unsynced.get(id).upload).toBe('pending');
});

test('field case 4: parked online, paid offline, restarted: one sale and no parked copy', async () => {
  const { till, link, device } = await openShift({ offline: false });
  add(till, 'MILK');
  till.ringing.park();
  const beforeResuming = new Map(device.carts);
  link.reply = 'offline';
  await till.sync.run();
  till.ringing.resume(till.cart.parked[0].id);
  await payExact(till);
  // As after a power cut, which the cart's store does not survive.
  device.carts = beforeResuming;
  const { cart, ledger } = await device.launch();
  expect([cart.parked, cart.lines, ledger.unsynced.size]).toEqual([[], [], 1]);
});

test('field case 5: a rejected cash sale stays, with its reason, in expected cash, until it is reviewed', async () => {
  const { till, device, world, reconnect, report, asManager } = await openShift({
    plan: priced(3000),
  });
  const { id, sale } = await sell(till, 'X');
  await limitSales(world, 100);
  await reconnect();
  const relaunched = await device.launch();
  expect(relaunched.ledger.items.get(id)).toMatchObject({
    state: 'rejected',
    reason: { code: 'sale_limit' },
    sale,
  });
  expect((await report()).expectedCash).toBe(103_000);

  await asManager(salesApi.review, { params: { id }, body: { outcome: 'accepted', note: 'Fine' } });
  await relaunched.sync.run();
  expect(relaunched.ledger.items.get(id)).toMatchObject({
    state: 'synced',
    resolution: { note: 'Fine' },
  });
});

test('field case 6: two devices make six receipt numbers, unchanged by sync', async () => {
  const first = await openShift();
  const second = await openShift({ world: first.world, register: 1, deviceId: 'other' });
  const numbers = [];
  for (const { till } of [first, second, first, second, first, second])
    numbers.push((await sell(till, 'MILK')).receiptNumber);
  await Promise.all([first.reconnect(), second.reconnect()]);
  expect(new Set(numbers).size).toBe(6);
  expect((await first.onServer()).map((sale) => sale.receiptNumber).sort()).toEqual(numbers.sort());
});

test('field case 7: with B rejected, A and C sync', async () => {
  const { till, world, reconnect } = await openShift();
  const sales = [await sell(till, 'MILK'), await sell(till, 'OIL'), await sell(till, 'SALT')];
  await limitSales(world, 10_000);
  await reconnect();
  expect(sales.map(({ id }) => till.ledger.items.get(id).state)).toEqual([
    'synced',
    'rejected',
    'synced',
  ]);
});

test('field case 8: when the connection returns, sales sync untouched at their receipts’ totals', async () => {
  const { till, link, onServer, changeProduct } = await openShift();
  const { sale } = await sell(till, 'MILK', '3');
  await changeProduct('MILK', { price: 1 });
  link.reply = undefined;
  await expect.poll(onServer, { timeout: 20_000 }).toMatchObject([{ total: sale.total }]);
});

test('field case 9: closing with two sales pending is refused with the count, or uploads them first', async () => {
  const { till, link, report } = await openShift();
  await sell(till, 'MILK');
  await sell(till, 'SALT');
  expect((await till.close(0)).problem.message).toMatch(/^2 items must upload/);
  link.reply = undefined;
  expect((await till.close(109_500)).ok).toBe(true);
  expect(await report()).toMatchObject({ saleCount: 2, variance: 0, shift: { status: 'closed' } });
});

test('field case 10: a sale that arrives after a forced close joins its own shift, flagged', async () => {
  const { till, shiftId, world, reconnect, onServer, report, asManager } = await openShift({
    plan: priced(2000),
  });
  await sell(till, 'X');
  await asManager(shiftsApi.close, {
    params: { id: shiftId },
    body: { force: true, reason: 'Lost' },
  });
  const next = await asManager(shiftsApi.prepare, {
    body: { registerId: world.shop.tills[0], openingFloat: 0 },
  });
  await reconnect();
  expect(await onServer()).toMatchObject([{ shiftId, total: 2000, flags: ['late_arrival'] }]);
  expect(await report(next.id)).toMatchObject({ saleCount: 0, expectedCash: 0 });
  expect([add(till, 'X'), (await payExact(till)).problem]).toEqual([
    undefined,
    { code: 'no_shift' },
  ]);
});

test('field case 11: a sale at the old price syncs at it, and the next cart has the new one', async () => {
  const { till, changeProduct, reconnect, onServer } = await openShift({ plan: priced(800) });
  await changeProduct('X', { price: 900 });
  await sell(till, 'X');
  await reconnect();
  expect(await onServer()).toMatchObject([{ total: 800, status: 'synced' }]);
  await expect.poll(() => till.catalogue.byCode('X')[0].price).toBe(900);
  expect((await sell(till, 'X')).sale.total).toBe(900);
});

test('field case 12: of 3 allocated, a combo takes 2, and after a restart only 1 sells', async () => {
  const { till, world, link, device } = await openShift({ offline: false });
  const { owner, tills, productId } = world.shop;
  await overrideAllocation(owner, { registerId: tills[1], productId: productId('MILK'), qty: '3' });
  await till.close(0);
  await till.prepare({ registerId: tills[1], openingFloat: 0 });
  link.reply = 'offline';
  await till.sync.run();
  await sell(till, 'BREAKFAST');
  const relaunched = await device.launch();
  expect(add(relaunched, 'MILK', '2')).toMatchObject({ code: 'allocation', left: '1' });
  await sell(relaunched, 'MILK');
});

test('field case 13: a 401 deletes nothing and counts no failure; each sale then syncs once', async () => {
  const { till, world, signIn, reconnect, onServer } = await openShift();
  for (const sku of ['MILK', 'TEA', 'SALT']) await sell(till, sku);
  await world.site.db.deleteFrom('sessions').execute();
  await reconnect();
  expect([...till.ledger.unsynced.values()].map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
  await signIn();
  await reconnect();
  expect([till.ledger.unsynced.size, (await onServer()).length]).toEqual([0, 3]);
});

test('field case 14: eleven hours in, a clock set back six blocks offline selling until reconnection', async () => {
  const { till, device, world, link, reconnect } = await openShift();
  device.skew = 11 * HOUR;
  await till.sync.run();
  device.skew = 5 * HOUR;
  expect(add(till, 'MILK').code).toBe('clock_set_back');
  const relaunched = await device.launch();
  expect(add(relaunched, 'MILK').code).toBe('clock_set_back');
  world.clock.now += 11 * HOUR;
  await reconnect(relaunched);
  link.reply = 'offline';
  await relaunched.sync.run();
  expect(
    Date.parse((await sell(relaunched, 'MILK')).sale.createdAt) - world.clock.now,
  ).toBeLessThan(60_000);
});

test('field case 16: 2 × KWD 1.375 with 3.000 tendered', async () => {
  const { till, world, reconnect, onServer } = await openShift({
    plan: { ...priced(1375), currency: 'KWD' },
  });
  add(till, 'X', '2');
  const { sale } = (await till.selling.pay({ method: 'cash', amount: 3000 })).value;
  expect(formatAmount(sale.change, world.shop.cashier.membership.tenant)).toBe('KWD 0.250');
  await reconnect();
  expect(await onServer()).toMatchObject([{ total: 2750, status: 'synced' }]);
});
