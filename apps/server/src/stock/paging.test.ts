import { catalogueApi, salesApi, warehouseApi } from '@companion/core';
import { expect, test } from 'vitest';

import { importProducts } from '../imports/products';
import { startShift } from '../testing/selling';
import { draftOf, limitTo, submit } from '../testing/warehouse';
import { openWorld } from '../testing/world';

test('a member held to two locations pages through both, in one order', async () => {
  const world = await openWorld();
  const { warehouse, storeId, warehouseId } = world.shop;
  for (const locationId of [storeId, storeId, storeId, warehouseId, storeId, warehouseId])
    await submit(world, draftOf(world, 'receiving', { MILK: 1 }, { locationId }));

  async function pages() {
    const numbers = [];
    let cursor;
    do {
      const page = await world.call(warehouse, warehouseApi.list, { query: { limit: 2, cursor } });
      numbers.push(page.items.map((doc) => doc.number).join(' '));
      cursor = page.nextCursor;
    } while (cursor);
    return numbers;
  }
  await limitTo(world, warehouse, storeId, warehouseId, storeId);
  expect(await pages()).toEqual(['6 5', '4 3', '2 1']);
  await limitTo(world, warehouse, storeId);
  expect(await pages()).toEqual(['5 3', '2 1']);
});

test('the sales of a shift are not listed for a manager of another location', async () => {
  const world = await openWorld();
  const { manager, storeId, warehouseId } = world.shop;
  const till = await startShift(world);
  await till.sell({ MILK: 1 });
  const query = { shiftId: till.shift.id };
  await limitTo(world, manager, storeId);
  expect((await world.call(manager, salesApi.list, { query })).items).toHaveLength(1);
  await limitTo(world, manager, warehouseId);
  expect((await world.call(manager, salesApi.list, { query })).items).toEqual([]);
});

test('a location that holds thousands of products lists only those in stock', async () => {
  const world = await openWorld();
  const { owner, storeId } = world.shop;
  const rows = Array.from(
    { length: 2100 },
    (_, n) => `P${n},Bolt ${1000 + n},1,${n === 1 ? 0 : 5}`,
  );
  await importProducts(owner, Buffer.from(['sku,name,price,stock', ...rows].join('\n')));
  const query = { locationId: storeId, q: 'bolt', limit: 2 };
  const { items } = await world.call(owner, catalogueApi.products, { query });
  expect(items.map((product) => product.sku)).toEqual(['P0', 'P2']);
});
