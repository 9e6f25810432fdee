import { authApi, catalogueApi, shiftsApi } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { browse, openOffice } from '../testing/office';

const sheet = (...lines) => new File([lines.join('\n')], 'products.csv');

describe('the business', () => {
  test('its settings reach the app, and a module that is off leaves the menu', async () => {
    const { owner, shop, call } = await openOffice();
    const saved = await owner.submit('/business', 'Save', {
      'Time zone': 'Africa/Lagos',
      Saturday: true,
      'HR and payroll': false,
      'Allow offline selling': false,
      'Top of receipts': 'Market Road\nPIN 123',
    });
    expect(saved.menu).not.toContain('Employees');
    expect((await call(shop.manager, authApi.me)).memberships[0]).toMatchObject({
      modules: ['invoicing', 'pos', 'inventory', 'purchasing'],
      tenant: {
        timeZone: 'Africa/Lagos',
        workingDays: [1, 2, 3, 4, 5, 6],
        offlineSellingEnabled: false,
        receiptHeader: 'Market Road\nPIN 123',
      },
    });
    const week = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
    const idle = await saved.press('Save', Object.fromEntries(week.map((day) => [day, false])));
    expect(idle.errors).toEqual(['Choose at least one day.']);
  });

  test.each([
    ['/products/new', 'Save product', { Name: 'Tea', SKU: 'TEA', Price: '1.375' }],
    ['/requests/new', 'Send for approval', { 'What it is for': 'Flour', Amount: '1.375' }],
    ['/registers/new', 'Add register', { Name: 'Kiosk', 'Largest offline sale': '1.375' }],
  ])(
    "a second business's currency can change until %s holds an amount",
    async (path, button, values) => {
      const { app, owner, shop, credentialsOf } = await openOffice();
      const home = await owner.submit('/business/new', 'Create business', {
        'Business name': 'Second Shop',
        Currency: 'UGX',
      });
      expect((await owner.open('/office')).text).toMatch(/Sunrise Mini-Market.*Second Shop/);

      const second = browse(app, { ...(await credentialsOf(shop.owner)), base: home.path });
      const settings = await second.submit('/business', 'Save', { Currency: 'KWD' });
      expect((await second.submit(path, button, values)).text).toContain('KWD 1.375');
      expect((await settings.press('Save', { Currency: 'USD' })).status).toBe(422);
      expect((await second.open(path)).text).toContain('in KWD');
    },
  );

  test('locations are added and renamed', async () => {
    const { owner } = await openOffice();
    expect((await owner.submit('/locations', 'Add location')).errors).toEqual(['Enter a name.']);
    const list = await owner.submit('/locations', 'Add location', { Name: 'Kiosk' });
    const renamed = await (
      await list.follow('Kiosk')
    ).press('Save', { Name: 'Shed', Type: 'Warehouse' });
    expect(renamed.rows.at(-1)).toEqual(['Shed', 'Warehouse']);
  });
});

describe('registers', () => {
  test("a new register's limits and fixed allocations are what its shift gets", async () => {
    const { owner, shop, call } = await openOffice();
    const list = await owner.submit('/registers/new', 'Add register', {
      Name: 'Kiosk',
      'Largest offline sale': '1,500.50',
      'Sell only allocated stock offline': true,
    });
    const page = await list.follow('Kiosk');
    const allocate = async (SKU, Quantity) =>
      (await owner.open(page.path)).press('Set allocation', { SKU, Quantity });
    expect((await allocate('NONE', '1')).errors).toEqual(['No product has the SKU NONE.']);
    await allocate('GAS', '1');
    await allocate('MILK', '3');
    expect((await allocate('GAS', '')).rows.map((row) => row.slice(1))).toEqual([['MILK', '3']]);

    const body = { registerId: page.path.split('/').at(-1), openingFloat: 0 };
    expect(await call(shop.cashier, shiftsApi.prepare, { body })).toMatchObject({
      maxSaleAmount: 150_050,
      maxOfflineTotal: null,
      allocations: expect.arrayContaining([{ productId: shop.productId('MILK'), qty: '3' }]),
    });
    expect((await page.press('Save', { Location: 'Back warehouse' })).errors[0]).toContain(
      'Close this register',
    );
    const edited = await (
      await owner.open(page.path)
    ).press('Save', { 'Sell offline': false, 'Largest offline sale': '' });
    expect(edited.rows.at(-1).slice(2)).toEqual(['No', '', '']);
  });

  test('a form that is sent twice saves once, and is not saved again with other values', async () => {
    const { owner } = await openOffice();
    const page = await owner.open('/registers/new');
    const send = page.prepare('Add register', { Name: 'Kiosk' });
    const replies = await Promise.all([send(), send()]);
    expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
    expect((await page.press('Add register', { Name: 'Stall' })).alert).toContain('already saved');
    expect((await owner.open('/registers')).rows).toHaveLength(4);
  });
});

describe('the catalogue', () => {
  const TEA = { Name: 'Mint <i>tea', SKU: 'MINT', Barcode: '0012', Price: '120.50', Tax: '16' };

  test('a product is added, edited and archived, and tills learn of each change', async () => {
    const { owner, shop, call } = await openOffice();
    const latest = async () =>
      (await call(shop.cashier, catalogueApi.changes, { query: { after: 0 } })).items.at(-1);
    await owner.submit('/products/new', 'Save product', TEA);
    const added = await latest();
    expect(added).toMatchObject({ barcode: '0012', price: 12_050, taxRate: '0.16' });
    expect((await owner.open('/products?q=mint')).rows).toEqual([
      ['Mint <i>tea', '', 'MINT', 'KES 120.50'],
    ]);

    const path = `/products/${added.id}`;
    await owner.submit(path, 'Save product', { SKU: 'MINT-2', Price: '99' });
    await owner.submit(path, 'Archive');
    expect(await latest()).toEqual({ ...added, sku: 'MINT-2', price: 9900, archived: true });
    expect((await (await owner.open('/products')).follow('Archived')).rows).toHaveLength(1);
    await owner.submit(path, 'Restore');
    expect((await latest()).archived).toBe(false);
  });

  test('a taken SKU and a price that reads two ways are refused', async () => {
    const { owner } = await openOffice();
    const errorsOf = async (changes) =>
      (await owner.submit('/products/new', 'Save product', { ...TEA, ...changes })).errors;
    expect(await errorsOf({ SKU: 'MILK' })).toEqual([expect.stringContaining('has this SKU')]);
    expect(await errorsOf({ Price: '1,250' })).toEqual([expect.stringContaining('two ways')]);
  });

  test('a combo holds single products, which cannot be archived from under it', async () => {
    const { owner, shop, call } = await openOffice();
    const combo = (SKU, Quantity) =>
      owner.submit('/products/new-combo', 'Save combo', {
        Name: 'Camp kit',
        Price: '50',
        SKU,
        Quantity,
      });
    expect((await combo(['CAMP'], [])).errors).toEqual(['Add at least one component.']);
    expect((await combo(['CAMP', 'GAS'], ['0'])).errors).toEqual(['Enter a quantity above zero.']);
    expect((await combo(['CAMP', 'GAS', 'GAS'], ['1', '1'])).errors).toEqual([
      'List each product once.',
    ]);
    await combo(['CAMP', 'GAS', '', 'MILK'], ['1', '', '2.5']);
    expect(
      (await call(shop.cashier, catalogueApi.products, { query: { q: 'camp kit' } })).items[0]
        .comboItems,
    ).toEqual([
      { productId: shop.productId('GAS'), qty: '1' },
      { productId: shop.productId('MILK'), qty: '2.5' },
    ]);
    expect((await combo(['BIG', 'CAMP'], ['1'])).errors).toEqual(['Camp kit is itself a combo.']);
    expect((await owner.submit(`/products/${shop.productId('GAS')}`, 'Archive')).alert).toContain(
      'Camp kit contains this',
    );
  });

  test('an import saves nothing until its preview is accepted, and the list pages through it', async () => {
    const { owner } = await openOffice();
    const rows = Array.from({ length: 60 }, (_, n) => `Z${n};Zip ${100 + n};12,50;4`);
    const preview = await owner.submit('/products/import', 'Preview', {
      Sheet: sheet('SKU;Name;Price;Stock', ...rows),
    });
    expect(preview.text).toContain('New products 60');
    expect(preview.rows[0]).toEqual(['Zip 100', 'Z0', '', 'KES 12.50', '0%', '4']);
    expect((await owner.open('/products?q=zip')).rows).toEqual([]);

    const accept = preview.prepare('Import products');
    const notices = [(await accept()).notice, (await accept()).notice];
    expect(notices).toEqual(Array(2).fill('60 products added, 0 updated.'));
    const first = await owner.open('/products?q=zip');
    expect([first.rows.length, (await first.follow('Next page')).rows.length]).toEqual([50, 10]);
  });

  test('a sheet with problems lists them by row, and one that is too large is refused', async () => {
    const { owner } = await openOffice();
    const preview = (Sheet) => owner.submit('/products/import', 'Preview', Sheet && { Sheet });
    const faulty = await preview(sheet('sku,name,price', 'A,Apple,1', 'B,Bean,free'));
    expect(faulty.rows.map((row) => row.slice(1))).toEqual([['3', 'price', 'free']]);
    expect(faulty.text).not.toContain('Import products');
    expect((await preview()).errors).toEqual(['Choose a file.']);
    expect((await preview(sheet('just some words'))).status).toBe(422);
    expect((await preview(new File([new Uint8Array(21 * 1024 * 1024)], 'big.csv'))).status).toBe(
      413,
    );
  });

  test("a customer is added, edited and archived out of the app's list", async () => {
    const { owner, shop, call } = await openOffice();
    const listed = async () =>
      (await call(shop.manager, catalogueApi.customers, { query: { q: 'zebra' } })).items;
    expect(
      (await owner.submit('/customers/new', 'Save customer', { Email: 'no' })).errors,
    ).toHaveLength(2);
    const { path } = await (
      await owner.submit('/customers/new', 'Save customer', { Name: 'Yak Lodge' })
    ).follow('Yak');
    await owner.submit(path, 'Save customer', { Name: 'Zebra Lodge', Email: 'desk@lodge.test' });
    expect(await listed()).toMatchObject([{ name: 'Zebra Lodge', email: 'desk@lodge.test' }]);
    await owner.submit(path, 'Archive');
    expect(await listed()).toEqual([]);
    await owner.submit(path, 'Restore');
    expect(await listed()).toHaveLength(1);
  });
});
