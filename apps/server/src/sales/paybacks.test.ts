import { randomUUID } from 'node:crypto';

import { salesApi, shiftsApi } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { onHand, startShift } from '../testing/selling';
import { openWorld } from '../testing/world';

async function openTill() {
  const world = await openWorld();
  const till = await startShift(world);
  const { cashier, manager } = world.shop;
  const drawer = { shiftId: till.shift.id, method: 'cash' };
  return {
    ...till,
    world,
    refund: ({ id }, qty, { key, ...changes } = {}) =>
      world.reply(cashier, salesApi.refund, {
        params: { id },
        key,
        body: { ...drawer, lines: [{ index: 0, qty }], reason: 'Sour', restock: true, ...changes },
      }),
    voidSale: ({ id }, as = manager) =>
      world.reply(as, salesApi.void, { params: { id }, body: { reason: 'Rung twice' } }),
    review: ({ id }, outcome) =>
      world.reply(manager, salesApi.review, {
        params: { id },
        body: { ...drawer, outcome, note: 'Checked' },
      }),
    close: () =>
      world.call(cashier, shiftsApi.close, {
        params: { id: till.shift.id },
        body: { countedCash: 0, saleIds: [] },
      }),
  };
}

describe('a refund', () => {
  test('pays back the discounted price in parts, restocks by choice, and stops at the whole', async () => {
    const { world, sell, refund, sales } = await openTill();
    const sold = await sell({ MILK: { qty: '3', discount: 1000 } });
    await refund(sold, '1');
    world.clock.now += 1000;
    await refund(sold, '2', { restock: false });
    expect(await refund(sold, '0.001')).toMatchObject({
      status: 422,
      body: { code: 'over_refund' },
    });
    expect((await sales())[0].paybacks.map(({ cash }) => cash)).toEqual([5667, 11_333]);
    expect(await onHand(world, 'MILK')).toBe('198');
  });

  test('retried with its key is paid once, and the key serves no other request', async () => {
    const { sell, refund, report } = await openTill();
    const sold = await sell({ MILK: 3 });
    const [first, again] = await Promise.all([1, 2].map(() => refund(sold, '1', { key: 'k' })));
    expect(again).toEqual(first);
    expect((await refund(sold, '2', { key: 'k' })).body.code).toBe('key_reused');
    expect((await report()).refunds).toEqual({ count: 1, total: 6000 });
  });

  test('of the last unit from two places at once is paid once', async () => {
    const { sell, refund } = await openTill();
    const sold = await sell({ MILK: 1 });
    const replies = await Promise.all([refund(sold, '1'), refund(sold, '1')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('by mobile money needs a reference and leaves the drawer alone', async () => {
    const { sell, refund, report } = await openTill();
    const sold = await sell({ MILK: 1 });
    expect((await refund(sold, '1', { method: 'mobile_money' })).status).toBe(422);
    await refund(sold, '1', { method: 'mobile_money', reference: 'UC5AB12CD3' });
    expect(await report()).toMatchObject({ mobileMoneyPaidBack: 6000, expectedCash: 106_000 });
  });

  test('of a closed shift’s sale comes out of the live shift’s drawer', async () => {
    const { world, sell, refund, voidSale, close, report } = await openTill();
    const sold = await sell({ MILK: 1 });
    await close();
    expect((await voidSale(sold)).body.code).toBe('shift_closed');
    expect((await refund(sold, '1')).body.code).toBe('shift_closed');
    const next = await startShift(world);
    await refund(sold, '1', { shiftId: next.shift.id });
    expect([(await report()).expectedCash, (await next.report()).expectedCash]).toEqual([
      106_000, 94_000,
    ]);
  });
});

describe('a void', () => {
  test('needs its permission, and reverses each tender and the stock once', async () => {
    const { world, sell, refund, voidSale, report } = await openTill();
    const payments = [
      { method: 'mobile_money', amount: 5000, reference: 'UC5AB12CD3' },
      { method: 'cash', amount: 10_000 },
    ];
    const sold = await sell({ MILK: 2 }, { payments, change: 3000 });
    expect((await voidSale(sold, world.shop.cashier)).status).toBe(403);
    await voidSale(sold);
    expect((await voidSale(sold)).body.code).toBe('already_reversed');
    expect((await refund(sold, '1')).body.code).toBe('over_refund');
    expect(await report()).toMatchObject({
      cashPaidBack: 7000,
      mobileMoneyPaidBack: 5000,
      expectedCash: 100_000,
    });
    expect(await onHand(world, 'MILK')).toBe('200');
  });

  test('is refused once part of the sale was refunded', async () => {
    const { sell, refund, voidSale } = await openTill();
    const sold = await sell({ MILK: 2 });
    await refund(sold, '1');
    expect((await voidSale(sold)).body.code).toBe('already_reversed');
  });
});

describe('a rejected sale', () => {
  test('that is accepted moves its stock once, and the device learns of it', async () => {
    const { world, sell, refund, review, report } = await openTill();
    const rejected = await sell({ PHONE: 1 });
    expect((await refund(rejected, '1')).body.code).toBe('not_synced');
    await review(rejected, 'accepted');
    expect((await review(rejected, 'accepted')).body.code).toBe('already_reviewed');
    expect(await onHand(world, 'PHONE')).toBe('5');
    expect(await report()).toMatchObject({ saleCount: 1, expectedCash: 289_900 });
    const { outcomes } = await world.call(world.shop.cashier, shiftsApi.checkIn, {
      body: { awaiting: [rejected.id] },
    });
    expect(outcomes).toMatchObject([{ status: 'synced', resolution: { outcome: 'accepted' } }]);
  });

  test('counts in expected cash until its money is returned', async () => {
    const { world, sell, review, report } = await openTill();
    const rejected = await sell({ PHONE: 1 });
    expect((await report()).expectedCash).toBe(289_900);
    expect((await review(rejected, 'noted')).status).toBe(422);
    await review(rejected, 'returned');
    expect(await report()).toMatchObject({ saleCount: 0, expectedCash: 100_000 });
    expect(await onHand(world, 'PHONE')).toBe('6');
  });

  test('with an unknown product can be accepted and voided, moving only known stock', async () => {
    const { world, sell, review, voidSale } = await openTill();
    const productId = randomUUID();
    const rejected = await sell({ MILK: 1, SALT: { productId } });
    await review(rejected, 'accepted');
    expect((await voidSale(rejected)).status).toBe(200);
    expect(await onHand(world, 'MILK')).toBe('200');
    expect((await world.dump()).stockLevels.join()).not.toContain(productId);
  });

  test('that was underpaid, then accepted, never pays back more than was taken', async () => {
    const { sell, review, refund, voidSale } = await openTill();
    const rejected = await sell({ MILK: 2 }, { payments: [{ method: 'cash', amount: 6000 }] });
    await review(rejected, 'accepted');
    expect((await voidSale(rejected)).body.code).toBe('bad_totals');
    expect((await refund(rejected, '2')).body.code).toBe('over_refund');
    expect((await refund(rejected, '1')).status).toBe(200);
  });
});
