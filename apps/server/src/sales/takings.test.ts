import { salesApi } from '@companion/core';
import { expect, test } from 'vitest';

import { takingsToday } from './takings';
import { startShift } from '../testing/selling';
import { openWorld } from '../testing/world';

test("field case 15: a sale at 00:30 on 1 March in Nairobi is in that day's takings", async () => {
  const world = await openWorld();
  world.clock.now = Date.parse('2026-02-28T23:59:00+03:00');
  const { sell } = await startShift(world);
  await sell({ BREAD: 1 });
  world.clock.now = Date.parse('2026-03-01T00:30:00+03:00');
  await sell({ MILK: 1 });
  expect(await world.call(world.shop.cashier, salesApi.takings)).toMatchObject({
    day: '2026-03-01',
    saleCount: 1,
    total: 6000,
  });
});

test("takings are accepted sales less refunds: a cashier's own, or a manager's locations", async () => {
  const world = await openWorld();
  const { cashier, manager, warehouseId } = world.shop;
  const { sell, shift } = await startShift(world);
  const drawer = { shiftId: shift.id, method: 'cash' };
  await world.call(cashier, salesApi.refund, {
    params: { id: (await sell({ MILK: 3 })).id },
    body: { ...drawer, lines: [{ index: 0, qty: '1' }], reason: 'Sour', restock: false },
  });
  await world.call(manager, salesApi.review, {
    params: { id: (await sell({ PHONE: 1 })).id },
    body: { ...drawer, outcome: 'returned', note: 'Given back' },
  });
  const other = await startShift(world, { till: 2, cashier: manager });
  await other.sell({ BREAD: 1 }, { createdOffline: false });

  expect(await world.call(cashier, salesApi.takings)).toMatchObject({
    scope: 'own',
    salesTotal: 18_000,
    paidBack: 6000,
    total: 12_000,
  });
  expect(await world.call(manager, salesApi.takings)).toMatchObject({
    scope: 'business',
    total: 18_500,
  });
  const membership = { ...manager.membership, locationIds: [warehouseId] };
  expect(await takingsToday({ ...manager, membership })).toMatchObject({
    salesTotal: 0,
    paidBack: 0,
  });
});
