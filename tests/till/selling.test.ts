import { invoicesApi, shiftsApi } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { add, HOUR, openShift, payExact, sell } from '../harness/open-shift';

const ONLINE_ONLY = { register: 2, offline: false };

describe('a sale goes from', () => {
  test('cart to completed_local offline, and on to synced', async () => {
    const { till, reconnect, onServer } = await openShift();
    const { id, state, sale } = await sell(till, 'MILK');
    expect([state, sale.createdOffline]).toEqual(['completed_local', true]);
    await reconnect();
    expect(till.ledger.items.get(id).state).toBe('synced');
    expect(await onServer()).toMatchObject([sale]);
  });

  test('cart to unconfirmed, with no receipt until the server accepts it', async () => {
    const { till, link, device } = await openShift({ offline: false });
    link.delay = 200;
    add(till, 'MILK');
    const paying = payExact(till);
    await expect
      .poll(() => device.rows.get(till.cart.id)?.body, { interval: 5 })
      .toContain('unconfirmed');
    expect(till.selling.receipt).toBeUndefined();
    expect((await paying).value).toMatchObject({
      state: 'synced',
      sale: { createdOffline: false },
    });
  });

  test('unconfirmed to refused, and the cart returns under a new id at the new price', async () => {
    const { till, changeProduct, onServer, report } = await openShift({ offline: false });
    add(till, 'MILK');
    const { id } = till.cart;
    await changeProduct('MILK', { price: 6500 });
    expect((await payExact(till)).problem.message).toContain('price');
    expect(till.cart.id).not.toBe(id);
    expect(till.cart.lines).toMatchObject([{ unitPrice: 6500 }]);
    expect((await payExact(till)).value.receiptNumber).toBe('R1-1-0002');
    await till.sync.run();
    expect(await onServer()).toHaveLength(1);
    expect((await report()).unusedNumbers).toEqual([
      { receiptNumber: 'R1-1-0001', cause: 'refused' },
    ]);
  });

  test('unconfirmed to completed_local after 2 s, and a late refusal is ignored', async () => {
    const { till, link, changeProduct, reconnect, onServer } = await openShift({ offline: false });
    add(till, 'MILK');
    await changeProduct('MILK', { price: 6500 });
    link.delay = 2300;
    expect((await payExact(till)).value).toMatchObject({
      state: 'completed_local',
      sale: { createdOffline: true },
    });
    await reconnect();
    expect(await onServer()).toMatchObject([{ total: 6000, flags: ['price_differs'] }]);
    expect(till.cart.lines).toEqual([]);
  });

  test('unconfirmed to nowhere across a restart, until Finish counts it once', async () => {
    const { till, link, device, onServer } = await openShift(ONLINE_ONLY);
    link.lose = 'timeout';
    add(till, 'MILK');
    expect((await payExact(till)).problem.code).toBe('sale_waiting');
    const relaunched = await device.launch();
    expect(add(relaunched, 'BREAD').code).toBe('sale_waiting');
    link.lose = undefined;
    expect((await relaunched.selling.settleUnconfirmed('finish')).value.state).toBe('synced');
    expect([(await onServer()).length, relaunched.cart.lines]).toEqual([1, []]);
  });

  test('unconfirmed never to completed_local with a stamp that the server would reject', async () => {
    const { till, link, device } = await openShift({ offline: false });
    device.skew = 13 * HOUR;
    link.reply = ({ url }) => url === '/sales/sync' && 'timeout';
    add(till, 'MILK');
    await payExact(till);
    await till.sync.run();
    expect(till.standing().blocked).toBeUndefined();
    expect((await till.selling.settleUnconfirmed('finish')).problem.code).toBe('sale_waiting');
  });

  test('unconfirmed to cancelled, which undoes it on the server and returns the cart', async () => {
    const { till, link, reconnect, onServer } = await openShift(ONLINE_ONLY);
    link.lose = 'offline';
    add(till, 'MILK');
    const { id } = till.cart;
    await payExact(till);
    expect(await onServer()).toHaveLength(1);
    await till.selling.settleUnconfirmed('cancel');
    await reconnect();
    expect([await onServer(), till.cart.lines.length, till.cart.id === id]).toEqual([[], 1, false]);
  });
});

describe('offline, the till refuses', () => {
  test.each(['SAMOSA', 'PARACETAMOL', 'PHONE', 'FORMULA', 'SNACK'])(
    '%s, a blocked item',
    async (sku) => {
      expect(add((await openShift()).till, sku).code).toBe('blocked_item');
    },
  );

  test('a sale over the limit, and then one over the total, but not exactly either', async () => {
    const { till } = await openShift({
      register: 1,
      plan: { limits: { maxSaleAmount: 12_000, maxOfflineTotal: 18_000 } },
    });
    expect(add(till, 'MILK', '2.001').code).toBe('sale_limit');
    await sell(till, 'MILK', '2');
    expect(add(till, 'MILK', '1.001')).toEqual({ code: 'offline_total', left: 6000 });
    await sell(till, 'MILK');
    expect(till.standing()).toMatchObject({ amountLeft: 0, runningOut: true });
  });

  test('a combo whose blocked component has been archived', async () => {
    const { till, link, changeProduct } = await openShift({ offline: false });
    await changeProduct('SAMOSA', { archived: true });
    await till.catalogue.refresh();
    link.reply = 'offline';
    await till.sync.run();
    expect([
      add(till, 'SNACK').code,
      till.catalogue.byCode('SAMOSA'),
      till.catalogue.search('', 99).length,
    ]).toEqual(['blocked_item', [], 24]);
  });

  test('everything, once an online sale has been refused for a closed shift', async () => {
    const { till, link, shiftId, asManager } = await openShift({ offline: false });
    await asManager(shiftsApi.close, {
      params: { id: shiftId },
      body: { force: true, reason: 'Lost' },
    });
    link.reply = ({ url }) => url !== '/sales/sync' && 'offline';
    add(till, 'MILK');
    await payExact(till);
    expect([(await payExact(till)).problem.code, till.ledger.closedElsewhere]).toEqual([
      'no_shift',
      'R1-1',
    ]);
  });

  test('at Pay what was added while online', async () => {
    const { till, link } = await openShift({ offline: false });
    add(till, 'SAMOSA');
    link.reply = 'offline';
    await till.sync.run();
    expect((await payExact(till)).problem.code).toBe('blocked_item');
  });

  test('on an online-only register, and once a register is switched off', async () => {
    expect(add((await openShift({ register: 2 })).till, 'MILK').code).toBe('offline_disabled');
    const { till, world, link, device } = await openShift({ offline: false });
    await world.site.db.updateTable('registers').set({ offlineEnabled: 0 }).execute();
    await till.sync.run();
    link.reply = 'offline';
    expect(add(await device.launch(), 'MILK').code).toBe('offline_disabled');
  });

  test('after 12 hours, having warned for two, while online selling goes on', async () => {
    const { till, device, world, reconnect } = await openShift();
    device.skew = 9.9 * HOUR;
    expect(till.standing().runningOut).toBe(false);
    device.skew = 10.1 * HOUR;
    expect(till.standing().runningOut).toBe(true);
    device.skew = 12 * HOUR + 60_000;
    expect(add(till, 'MILK').code).toBe('offline_window');
    world.clock.now += device.skew;
    await reconnect();
    expect((await sell(till, 'MILK')).state).toBe('synced');
  });

  test('a credit sale, which online issues an invoice', async () => {
    const { till, world, reconnect, asManager } = await openShift();
    await world.site.db
      .updateTable('memberships')
      .set({ grants: '["pos.credit"]' })
      .where('id', '=', world.shop.cashier.membership.id)
      .execute();
    add(till, 'SUGAR');
    const onCredit = () =>
      till.selling.pay(
        { method: 'credit', amount: 17_500 },
        { id: world.shop.customerIds[0], name: 'School' },
      );
    expect((await onCredit()).problem.code).toBe('credit_offline');
    await reconnect();
    expect((await onCredit()).ok).toBe(true);
    expect((await asManager(invoicesApi.list, {})).items).toMatchObject([{ total: 17_500 }]);
  });
});

describe('the cart', () => {
  test('is sold once by a double tap, and does not come back paid after a crash', async () => {
    const { device, till } = await openShift();
    add(till, 'MILK');
    const unpaid = device.carts.get('current');
    expect((await Promise.all([payExact(till), payExact(till)])).map(({ ok }) => ok)).toEqual([
      true,
      false,
    ]);
    device.carts.set('current', unpaid);
    const relaunched = await device.launch();
    expect([relaunched.cart.lines, relaunched.ledger.unsynced.size]).toEqual([[], 1]);
    expect(relaunched.selling.receipt).toMatchObject({
      recovered: true,
      record: { receiptNumber: 'R1-1-0001' },
    });
  });

  test('keeps its lines and its mobile money through a crash', async () => {
    const { device, till } = await openShift();
    add(till, 'TOMATO', '0.755');
    till.ringing.holdTenders([{ method: 'mobile_money', amount: 5000, reference: 'ab 12' }]);
    const relaunched = await device.launch();
    const { value } = await relaunched.selling.pay({ method: 'cash', amount: 5000 });
    expect(value.sale).toMatchObject({ total: 9060, change: 940 });
    expect(await (await device.launch()).selling.earlierUseOf('AB12')).toBe('receipt R1-1-0001');
  });

  test('never passes mobile money to the next customer, nor loses it to a refusal', async () => {
    const { till, link } = await openShift({ offline: false });
    add(till, 'SAMOSA');
    link.reply = 'offline';
    await till.sync.run();
    const tender = { method: 'mobile_money', amount: 4000, reference: 'AB12' };
    expect((await till.selling.pay(tender)).problem.code).toBe('blocked_item');
    expect(till.ringing.adjust(0, '-1').code).toBe('tenders_held');
    till.ringing.park();
    expect([till.cart.tenders, till.cart.parked[0].tenders]).toEqual([[], [tender]]);
    expect(await till.selling.earlierUseOf('ab 12')).toBe('a parked cart');
    expect(till.ringing.holdTenders(Array(20).fill(tender)).code).toBe('too_many_tenders');
  });

  test('that is left at closing is parked for the next shift', async () => {
    const { till, world } = await openShift({ offline: false });
    add(till, 'MILK');
    await till.close(0);
    await till.prepare({ registerId: world.shop.tills[0], openingFloat: 0 });
    expect([till.cart.empty, till.cart.parked]).toMatchObject([true, [{ lines: [{ qty: '1' }] }]]);
  });

  test('takes a discount only with a reason, and never above the line', async () => {
    const { till } = await openShift();
    add(till, 'MILK', '2');
    expect(till.ringing.edit(0, { qty: '2', discount: 7000 }).code).toBe('discount_reason');
    expect(
      till.ringing.edit(0, { qty: '2', discount: 7000, discountReason: 'Dented' }),
    ).toBeUndefined();
    expect(till.ringing.adjust(0, '-1').code).toBe('discount_too_large');
  });

  test('when resumed takes today’s prices, says what changed, and is checked again', async () => {
    const { till, link, changeProduct } = await openShift({ offline: false });
    for (const sku of ['MILK', 'TEA', 'SAMOSA']) add(till, sku);
    till.ringing.park('Blue coat');
    add(till, 'BREAD');
    await changeProduct('MILK', { price: 6500 });
    await changeProduct('TEA', { archived: true });
    await till.catalogue.refresh();
    link.reply = 'offline';
    await till.sync.run();
    expect(till.ringing.resume(till.cart.parked[0].id)).toEqual({
      changes: [
        { name: 'Fresh milk 500 ml', from: 6000, to: 6500 },
        { name: 'Tea leaves 250 g', from: 14_500 },
      ],
      refusal: { code: 'blocked_item', name: 'Hot samosa' },
    });
    expect(till.cart.parked).toMatchObject([{ lines: [{ name: 'Bread 400 g' }] }]);
  });
});

test('a reply that waited while the device slept does not turn the clock back', async () => {
  const { till, link, device } = await openShift({ offline: false });
  link.reply = () => void (device.skew = 13 * HOUR);
  await till.sync.run();
  expect(till.standing().blocked).toEqual({ code: 'offline_window' });
});

test('history finds this device’s receipts offline, newest first, a page at a time', async () => {
  const { till } = await openShift();
  await sell(till, 'COFFEE');
  for (let count = 0; count < 35; count++) await sell(till, 'MATCHES');
  const first = await till.history('');
  const second = await till.history('', first.nextCursor);
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 6, null]);
  expect(second.items.at(-1).receiptNumber).toBe('R1-1-0001');
  expect((await till.history('cafe')).items).toMatchObject([{ receiptNumber: 'R1-1-0001' }]);
});

test('the banner is told when an allocation runs low, and a count still joins a shift just forced closed', async () => {
  const { till, link, shiftId, asManager, report } = await openShift({ register: 1 });
  await sell(till, 'GAS');
  expect(till.standing().lowAllocations).toBe(0);
  await sell(till, 'GAS');
  expect(till.standing().lowAllocations).toBe(1);
  await asManager(shiftsApi.close, {
    params: { id: shiftId },
    body: { force: true, reason: 'Late' },
  });
  link.reply = undefined;
  await till.close(370_000);
  expect(await report()).toMatchObject({ countedCash: 370_000, variance: 0 });
});

test('an interrupted preparation resumes the same shift', async () => {
  const { till, link, device, world, asManager } = await openShift({ offline: false });
  await till.close(0);
  link.lose = 'timeout';
  const request = { registerId: world.shop.tills[0], openingFloat: 0 };
  expect(await till.prepare(request)).toBeDefined();
  link.lose = undefined;
  const relaunched = await device.launch();
  expect(add(relaunched, 'MILK').code).toBe('no_shift');
  expect(await relaunched.prepare(request)).toBeUndefined();
  expect((await asManager(shiftsApi.list, {})).items).toHaveLength(2);
});
