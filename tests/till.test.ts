import { salesApi, saleTotal } from '@companion/core';
import { expect, test } from 'vitest';

import { createDevice } from './harness/device';
import { openStandIn } from './harness/stand-in';

const HOUR = 3_600_000;

async function openShift({ register = 0, offline = true } = {}) {
  const { api, link, shop } = await openStandIn();
  const device = createDevice(api);
  const till = await device.launch();
  expect(await till.prepare({ registerId: shop.tills[register], openingFloat: 0 })).toBeUndefined();
  if (offline) link.fault = 'offline';
  await till.sync.run();
  const onServer = async () => (await api.call(salesApi.list, {})).items;
  return { link, device, till, onServer };
}

const add = (till, sku, qty) => till.selling.add(till.catalogue.byCode(sku)[0], qty);
const pay = (till) => till.selling.pay([{ method: 'cash', amount: saleTotal(till.cart.lines) }]);
const sell = (till, sku, qty) => add(till, sku, qty) ?? pay(till);

test('a sale whose reply is lost is stored once', async () => {
  const { link, till, onServer } = await openShift();
  await sell(till, 'MILK');
  link.fault = 'lost-reply';
  await till.sync.run();
  expect(till.ledger.queued.size).toBe(1);
  link.fault = undefined;
  await Promise.all([till.sync.run(), till.sync.run()]);
  expect(till.ledger.queued.size).toBe(0);
  expect(await onServer()).toMatchObject([{ total: 6000, receiptNumber: 'R1-1-0001' }]);
});

test('a double tap sells once, and a crash does not bring back the paid cart', async () => {
  const { device, till } = await openShift();
  add(till, 'MILK');
  const unpaid = device.carts.get('current');
  expect((await Promise.all([pay(till), pay(till)])).map(({ ok }) => ok)).toEqual([true, false]);
  device.carts.set('current', unpaid);
  const relaunched = await device.launch();
  expect([relaunched.cart.lines, relaunched.ledger.queued.size]).toEqual([[], 1]);
});

test('a split, discounted combo reaches the server as it was rung', async () => {
  const { link, till, onServer } = await openShift();
  till.selling.add(till.catalogue.byCode('BREAKFAST')[0], '1', {
    discount: 1000,
    discountReason: 'Regular',
  });
  const { value } = await till.selling.pay([
    { method: 'mobile_money', amount: 10_000, reference: 'UC5AB12CD3' },
    { method: 'cash', amount: 10_000 },
  ]);
  expect(value.sale).toMatchObject({ total: 16_000, change: 4000 });
  link.fault = undefined;
  await till.sync.run();
  expect(await onServer()).toMatchObject([{ ...value.sale, status: 'synced' }]);
});

test.each(['lost', 'damaged'])(
  'a sale is recovered when its journal record is %s',
  async (harm) => {
    const { link, device, till, onServer } = await openShift();
    const { id } = (await sell(till, 'MILK')).value;
    if (harm === 'lost') device.rows.clear();
    else device.rows.get(id).body = '{"v":';
    link.fault = undefined;
    await (await device.launch()).sync.run();
    expect(await onServer()).toMatchObject([{ id }]);
  },
);

test.each([
  ['fail', 5],
  ['portal', 5],
  ['refuse', 1],
])('with the fault "%s" an item fails after %i, and is kept', async (fault, tries) => {
  const { link, till, onServer } = await openShift();
  const { id } = (await sell(till, 'MILK')).value;
  link.fault = fault;
  for (let attempt = 0; attempt < tries; attempt++) {
    expect(till.ledger.sales.get(id).upload).toBe('pending');
    await till.sync.run();
  }
  expect(till.ledger.sales.get(id).upload).toBe('failed');
  link.fault = undefined;
  await till.sync.run();
  expect(await onServer()).toHaveLength(1);
});

test('a slow online sale completes on the device after 2 s, and is stored once', async () => {
  const { link, till, onServer } = await openShift({ offline: false });
  link.delay = 2500;
  expect((await sell(till, 'MILK')).value.state).toBe('completed_local');
  link.delay = 0;
  await till.sync.run();
  expect(await onServer()).toHaveLength(1);
});

test('cancelling an unconfirmed sale undoes it on the server and returns the cart', async () => {
  const { link, till, onServer } = await openShift({ register: 2, offline: false });
  link.fault = 'lost-reply';
  expect((await sell(till, 'MILK')).problem.code).toBe('sale_waiting');
  link.fault = undefined;
  expect(await onServer()).toHaveLength(1);
  await till.selling.settleUnconfirmed('cancel');
  await till.sync.run();
  expect([await onServer(), till.cart.lines.length]).toEqual([[], 1]);
});

test('what is left of an allocation survives a restart', async () => {
  const { device, till } = await openShift({ register: 1 });
  await sell(till, 'GAS');
  const relaunched = await device.launch();
  expect(add(relaunched, 'GAS', '2')).toMatchObject({ code: 'allocation', left: '1' });
  expect(add(relaunched, 'GAS')).toBeUndefined();
});

test('offline selling ends after 12 hours, or when the clock is set back', async () => {
  const { device, till } = await openShift();
  device.skew = 11 * HOUR;
  expect((await sell(till, 'MILK')).ok).toBe(true);
  device.skew = 12 * HOUR + 60_000;
  expect(add(await device.launch(), 'MILK').code).toBe('offline_window');
  device.skew = 5 * HOUR;
  expect(add(await device.launch(), 'MILK').code).toBe('clock_set_back');
});
