import { LIMITS } from '@companion/core';
import { expect, test } from 'vitest';

import { readProductRows } from './product-rows';
import { importProducts } from './products';
import { openWorld } from '../testing/world';

const read = (text) => readProductRows(Buffer.from(text), { currency: 'KES', currencyDigits: 2 });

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

test.each([
  ['commas', 'sku,name,price,barcode\nA,"Thé, vert",1250.5,0012\n'],
  [
    'a BOM, a title and semicolons',
    '\ufeffPrices, March\r\n\r\nSKU;Name;Price;Barcode\r\n;;;\r\nA;Thé, vert;1.250,50;0012',
  ],
  ['tabs', 'Barcode\t PRICE \tname\tsku\n0012\t1,250.50\tThé, vert\tA\n\n'],
])('reads a file with %s', (_, text) => {
  expect(read(text).rows).toMatchObject([
    { sku: 'A', name: 'Thé, vert', price: 125050, barcode: '0012' },
  ]);
});

test.each([
  [
    'Title\n\nsku,name,price,barcode\n\nA,Tea,5,4.00638E+12',
    'Row 5, barcode "4.00638E+12": A spreadsheet',
  ],
  ['sku,name,price\nA,Tea,1.250', 'Row 2, price "1.250": 1.250 could be read two ways'],
  ['sku,name,price\nA,Tea,1,250', 'Row 2, extra value "250"'],
  ['sku,name,price\nA,Tea,5\nA,Rice,6', 'Row 3, sku "A": Row 2 has the same SKU.'],
  [
    'sku,name,price,tracking\nA,Tea,5,lot',
    'Row 2, tracking "lot": Use one of: none, serial, batch.',
  ],
  ['sku,name,price\nA,Tea,5\nB,"Rice,6\nC,Salt,7', 'after row 2 has a misplaced quotation mark'],
  ['sku,name,cost\nA,Tea,5', 'Missing: price.'],
  ['sku,name,price,Price\nA,Tea,5,6', 'names the column price twice'],
  ['sku;name;price;stock\nA;Tea;5;1.200', 'Write 1200, or 1.2000 for the decimal.'],
  ['sku,name,price\n', 'no rows'],
])('refuses %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('refuses a file that is too large, too long or not UTF-8', () => {
  expect(() => read(Buffer.alloc(LIMITS.fileBytes + 1))).toThrow('over 20 MB');
  expect(() => read(`sku,name,price\n${'A,Tea,5\n'.repeat(LIMITS.importRows + 1)}`)).toThrow(
    'over 200,000 rows',
  );
  expect(() => read(Buffer.from('sku,name,price\nA,Thé,5', 'latin1'))).toThrow('not UTF-8');
});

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
