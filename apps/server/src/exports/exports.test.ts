import { salesApi } from '@companion/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { exportInvoices } from './invoices';
import { exportProducts } from './products';
import { csvResponse } from './response';
import { exportSales } from './sales';
import { importProducts } from '../imports/products';
import { invoicing } from '../testing/invoicing';
import { startShift } from '../testing/selling';
import { openWorld } from '../testing/world';

const bytesOf = async (made) => Buffer.from(await csvResponse(await made).arrayBuffer());
const rowsOf = async (made) => parse(await bytesOf(made), { bom: true, columns: true });
const limitedTo = (actor, ...locationIds) => ({
  ...actor,
  membership: { ...actor.membership, locationIds },
});

test('products keep their codes and run no formula, and import back unchanged', async () => {
  const world = await openWorld();
  const { owner } = world.shop;
  const filler = Array.from({ length: 1200 }, (_, n) => `F${n},Filler,1,,,`);
  const file = [
    'sku,name,price,barcode,tax_percent,stock',
    '007,"=HYPERLINK(""x"")",1250.5,0012345678905,7.1250,1.1250',
    `-B,"''@Thé; vert",2,,,`,
    ...filler,
  ];
  await importProducts(owner, Buffer.from(file.join('\n')));
  await (await startShift(world)).sell({ MILK: 5000 });

  let othersServed = false;
  setImmediate(() => (othersServed = true));
  const bytes = await bytesOf(exportProducts(owner));
  expect(othersServed).toBe(true);
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
  const rows = await rowsOf(exportProducts(owner));
  expect(rows.find(({ sku }) => sku === '\t007')).toMatchObject({
    name: `'=HYPERLINK("x")`,
    price: '1250.50',
    barcode: '\t0012345678905',
    stock: '1.1250',
    'stock at Back warehouse': '0',
  });
  expect(rows.find(({ sku }) => sku === "'-B").name).toBe("''@Thé; vert");
  expect(Number(rows.find(({ sku }) => sku === 'MILK').stock)).toBeLessThan(0);

  const before = await world.dump();
  expect(rows).toHaveLength(before.products.length);
  expect(await importProducts(owner, bytes)).toMatchObject({ unchanged: rows.length, stocked: 0 });
  expect(await world.dump()).toEqual(before);
});

test("sales show their tenders and references, by the business's day", async () => {
  const world = await openWorld();
  const { owner } = world.shop;
  world.clock.now = Date.parse('2026-03-04T20:30:00Z');
  const till = await startShift(world);
  await till.sell({ MILK: 1 });
  world.clock.now += 3_600_000;
  const payments = [
    { method: 'mobile_money', amount: 400, reference: '=1+1' },
    { method: 'cash', amount: 1000 },
  ];
  const { id } = await till.sell({ MILK: { qty: '2', unitPrice: 500 } }, { payments, change: 400 });
  const refund = { lines: [{ index: 0, qty: '1' }], reason: 'Sour', restock: false };
  await world.call(world.shop.cashier, salesApi.refund, {
    params: { id },
    body: { ...refund, shiftId: till.shift.id, method: 'cash' },
  });

  expect(await rowsOf(exportSales(owner, { from: '2026-03-05', to: '2026-03-05' }))).toMatchObject([
    {
      receipt: expect.stringMatching(/^R1-1-0*2$/),
      date: '2026-03-05',
      time: '00:30',
      total: '10.00',
      cash: '6.00',
      mobile_money: '4.00',
      references: "'=1+1",
      tenders: 'mobile_money 4.00 =1+1 / cash 10.00',
      paid_back: '5.00',
    },
  ]);
  expect(await rowsOf(exportSales(owner, { to: '2026-03-04' }))).toMatchObject([{ time: '23:30' }]);
  await expect(exportSales(owner, { from: '2026-03-05', to: '2026-03-04' })).rejects.toThrow(
    'before the first',
  );
});

test('invoices show what is paid and owed', async () => {
  const world = await openWorld();
  const books = invoicing(world, world.shop);
  const { number, total, issueDate } = (await books.pay(await books.issued(), 100)).body;
  const { accountant } = world.shop;
  expect(
    await rowsOf(exportInvoices(accountant, { from: issueDate, to: issueDate })),
  ).toMatchObject([
    { number, status: 'partially_paid', paid: '1.00', balance: ((total - 100) / 100).toFixed(2) },
  ]);
  expect(await rowsOf(exportInvoices(accountant, { from: '2027-01-01' }))).toEqual([]);
});

test('an export holds only what its reader may see', async () => {
  const world = await openWorld();
  const { shop } = world;
  await (await startShift(world)).sell({ MILK: 1 });
  await invoicing(world, shop).issued();
  for (const made of [exportProducts, exportSales, exportInvoices])
    await expect(made(shop.cashier)).rejects.toMatchObject({ status: 403 });

  const other = (await world.addShop({ name: 'Other' })).owner;
  await importProducts(shop.owner, Buffer.from('sku,name,price\nOURS,Tea,5'));
  expect((await rowsOf(exportProducts(other))).map(({ sku }) => sku)).not.toContain('OURS');
  expect(await rowsOf(exportSales(other))).toEqual([]);
  expect(await rowsOf(exportInvoices(other))).toEqual([]);

  const limited = limitedTo(shop.manager, shop.warehouseId);
  expect(await rowsOf(exportSales(limited))).toEqual([]);
  const [product] = await rowsOf(exportProducts(limited));
  expect(Object.keys(product).filter((name) => name.startsWith('stock'))).toEqual([
    'stock at Back warehouse',
  ]);
});
