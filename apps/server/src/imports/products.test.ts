import { expect, test } from 'vitest';

import { importProducts, previewProducts } from './products';
import { openWorld } from '../testing/world';

async function openShop() {
  const { site, shop, dump } = await openWorld();
  const products = site.db.selectFrom('products').selectAll('products');
  return {
    shop,
    dump,
    products,
    load: (text, options, actor = shop.owner) => importProducts(actor, Buffer.from(text), options),
    stored: (sku) => products.where('sku', '=', sku).executeTakeFirst(),
    levels: (sku) =>
      products
        .innerJoin('stockLevels', 'productId', 'products.id')
        .select(['locationId', 'milli'])
        .where('sku', '=', sku)
        .execute(),
  };
}

test('opening stock goes to the first store or the named location, once', async () => {
  const { shop, load, levels, dump } = await openShop();
  const file = 'sku,name,price,stock,colour\nNEW,Tea,5,2.5000,green';
  expect(await load(file)).toMatchObject({ added: 1, stocked: 1, ignoredColumns: ['colour'] });
  const before = await dump();
  expect(await load(file)).toMatchObject({ added: 0, unchanged: 1, stocked: 0, alreadyStocked: 1 });
  expect(await dump()).toEqual(before);
  expect(await levels('NEW')).toMatchObject([{ locationId: shop.storeId, milli: 2500 }]);

  await load(file, { location: 'back warehouse' });
  expect(await levels('NEW')).toContainEqual(
    expect.objectContaining({ locationId: shop.warehouseId, milli: 2500 }),
  );
});

test('an update keeps the fields whose columns are absent', async () => {
  const { load, stored } = await openShop();
  await load('sku,name,price,barcode,Tax %,category,tracking\nNEW,Tea,5,007,16,Pharmacy,batch');
  expect(await load('sku,name,price\nNEW,Green tea,6')).toMatchObject({ updated: 1 });
  expect(await stored('NEW')).toMatchObject({
    name: 'Green tea',
    price: 600,
    barcode: '007',
    taxRate: '0.16',
    category: 'pharmacy',
    tracking: 'batch',
  });
});

test('a combo keeps its contents, and takes no stock', async () => {
  const { load, stored, products } = await openShop();
  const { sku, comboItems } = await products.where('comboItems', '!=', '[]').executeTakeFirst();
  await load(`sku,name,price\n${sku},Bundle,9`);
  expect(await stored(sku)).toMatchObject({ price: 900, comboItems });
  await expect(load(`sku,name,price,stock\n${sku},Bundle,9,4`)).rejects.toThrow('Row 2, stock "4"');
});

test('a dry run, a bad row, an unknown location and a cashier all save nothing', async () => {
  const { shop, load, dump } = await openShop();
  const file = 'sku,name,price,stock\nNEW,Tea,5,3';
  const before = await dump();
  expect(await load(file, { dryRun: true })).toMatchObject({ added: 1, stocked: 1 });
  await expect(load(`${file}\nBAD,Rice,free,1`)).rejects.toThrow('Row 3, price "free"');
  await expect(load(file, { location: 'Attic' })).rejects.toThrow('No location is named "Attic"');
  await expect(load(file, {}, shop.cashier)).rejects.toMatchObject({ status: 403 });
  expect(await dump()).toEqual(before);
});

test('a preview gives counts, the first rows and problems by row, and saves nothing', async () => {
  const { shop, dump } = await openShop();
  const before = await dump();
  const file = Buffer.from('sku,name,price,stock\nA,Tea,$5,3\nB,Salt,2,-1\nC,Rice,free,');
  expect(await previewProducts(shop.owner, file)).toMatchObject({
    added: 2,
    firstRows: [{ row: 2, sku: 'A', price: 500, stock: '3' }, { row: 3 }],
    problemCount: 2,
    problems: [
      { row: 3, column: 'stock', value: '-1' },
      { row: 4, column: 'price', value: 'free' },
    ],
    notes: ['Amounts marked $ are taken as KES, without conversion.'],
  });
  await expect(previewProducts(shop.cashier, file)).rejects.toMatchObject({ status: 403 });
  expect(await dump()).toEqual(before);
});

test('a failure after some rows are written leaves none of them', async () => {
  const { load, dump } = await openShop();
  const before = await dump();
  function progress(stage) {
    if (stage === 'saved') throw new Error('Interrupted');
  }
  await expect(load('sku,name,price\nA,Tea,5', { progress })).rejects.toThrow('Interrupted');
  expect(await dump()).toEqual(before);
});
