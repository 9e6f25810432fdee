import { catalogueApi } from '@companion/core';
import { expect, test } from 'vitest';

import { limitTo } from '../testing/warehouse';
import { openWorld } from '../testing/world';

const products = [
  { sku: 'CRM', name: 'Crème brûlée 100%', barcode: '036000291452', stock: 7 },
  { sku: 'GUM', name: 'Gum', barcode: '04252614', stock: 4 },
  { sku: 'PEN', name: 'Pen', barcode: 'SHELF-12', stock: 0 },
  { sku: 'TREAT', name: 'Treat box', contains: { CRM: '2', GUM: '1' } },
].map((product) => ({ ...product, price: 100 }));

const openShop = () => openWorld({ plan: { products, scarce: 'CRM' } });
const search = async (world, query) =>
  (await world.call(world.shop.warehouse, catalogueApi.products, { query })).items;
const skus = async (world, query) => (await search(world, query)).map((product) => product.sku);

test('products are found by text, and by any form of their barcode', async () => {
  const world = await openShop();
  const queries = {
    'BRULEE creme': ['CRM'],
    '%': ['CRM'],
    'shelf-12': ['PEN'],
    '0036000291452': ['CRM'],
    ']E00036000291452': ['CRM'],
    '(01)00036000291452(17)271231': ['CRM'],
    'https://id.gs1.org/01/00036000291452/10/AB1': ['CRM'],
    '04252614': ['GUM'],
    '042100005264': ['GUM'],
    '0036000291453': [],
  };
  for (const [q, found] of Object.entries(queries))
    expect(await skus(world, { q }), q).toEqual(found);
});

test('a combo has as many whole ones as its components make', async () => {
  const [combo] = await search(await openShop(), { q: 'treat' });
  expect(combo.stock.map((level) => level.onHand)).toEqual(['3', '7']);
});

test('stock is shown and filtered only at permitted locations', async () => {
  const world = await openShop();
  const { warehouse, storeId, warehouseId, productId } = world.shop;
  await limitTo(world, warehouse, warehouseId);
  const only = [{ locationName: 'Back warehouse', onHand: '8' }];
  expect((await search(world, { q: 'gum' }))[0].stock).toMatchObject(only);
  const params = { id: productId('GUM') };
  expect((await world.call(warehouse, catalogueApi.stock, { params })).items).toMatchObject(only);

  expect(await skus(world, { locationId: warehouseId })).toEqual(['CRM', 'GUM']);
  const query = { locationId: storeId };
  expect((await world.reply(warehouse, catalogueApi.products, { query })).status).toBe(403);
});
