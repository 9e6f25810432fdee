import { join } from 'node:path';

import { expect } from '@playwright/test';
import Sqlite from 'better-sqlite3';

import { groceries } from '../harness/data';
import { test } from '../harness/demo-test';
import {
  button,
  choose,
  openFromMore,
  prepareShift,
  press,
  scan,
  see,
  startShift,
  type,
} from '../harness/steps';
import { add, goOffline, salesOnServer, sellForCash } from '../harness/till';

const stockOf = async (demo, q) =>
  Number((await demo.asManager(`/products?q=${q}`)).items[0].stock[0].onHand);

test('acceptance 4: a sale survives a restart; acceptance 5: it syncs once on reconnecting', async ({
  demo,
}) => {
  const products = groceries(50_000);
  const [named, scanned] = [products[1], products[43_210]];
  demo.importProducts(products);
  let page = await demo.launch();
  await startShift(page, demo.url);
  await goOffline(page);
  await type(page, 'Search products', named.name.normalize('NFD').replace(/\p{M}/gu, ''));
  await page
    .getByRole('button', { name: `Add ${named.name},` })
    .first()
    .click();
  await scan(page, scanned.barcode);
  await press(page, 'Pay', 'Exact');
  await see(page, 'Change due');

  page = await demo.launch({ offline: true });
  await page.goto(demo.url);
  await press(page, 'Sync centre, 1 unsynced');
  await expect(button(page, /^Sale R1-.*Pending$/)).toBeVisible();
  expect(await salesOnServer(demo)).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /^Sale R1-.*Synced$/)).toBeVisible();
  expect(await salesOnServer(demo)).toMatchObject([
    { status: 'synced', lines: [{ name: named.name }, { name: scanned.name }] },
  ]);
  expect(await stockOf(demo, scanned.barcode)).toBe(39);
});

test('acceptance 7: 3 units of an allocation of 2 are refused; acceptance 6: the offline window ends', async ({
  demo,
}) => {
  const page = await demo.launch();
  await startShift(page, demo.url, 'Till 2');
  await goOffline(page);
  for (let unit = 0; unit < 3; unit++) await scan(page, 'GAS');
  await see(page, 'The offline allocation for Gas refill 6 kg has only 2 left.');
  await see(page, 'KES 2,700.00');

  await page.clock.setSystemTime(Date.now() + (12 * 60 + 1) * 60_000);
  await page.reload();
  await expect(button(page, /^This shift. Offline.*Reconnect to sell/)).toBeVisible();
  await press(page, 'Pay', 'Exact');
  await expect(page.getByRole('alert')).toContainText('12-hour offline window. Reconnect to sell.');
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
});

test('a failed device write shows no receipt, and an unanswered sale waits for Finish', async ({
  demo,
}) => {
  const page = await demo.launch({ serviceWorkers: 'block' });
  await startShift(page, demo.url, 'Till 3');
  await add(page, 'Bread');
  await press(page, 'Pay');
  await page.evaluate(() => {
    window.workingPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await press(page, 'Exact');
  await see(page, 'This device could not save');
  expect(await salesOnServer(demo, 2)).toEqual([]);
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.workingPut));

  await page.route('**/api/sales/sync', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, 'Exact');
  await see(page, 'The last sale was not confirmed');
  await page.reload();
  await press(page, 'Finish');
  await see(page, 'Change due');
  expect(await salesOnServer(demo, 2)).toMatchObject([{ total: 6500 }]);
});

test('a proxy that fails every upload is retried at a falling rate, and the till stays online', async ({
  demo,
}) => {
  const page = await demo.launch({ serviceWorkers: 'block' });
  await startShift(page, demo.url);
  await goOffline(page);
  await sellForCash(page, 'Bread');
  let uploads = 0;
  await page.route(
    '**/api/sales/sync-batch',
    (route) => ++uploads && route.fulfill({ status: 503 }),
  );
  await page.context().setOffline(false);
  await expect(button(page, /^This shift. Online/)).toBeVisible();
  await press(page, 'Sync centre, 1 unsynced');
  await see(page, 'The server is not available just now.');
  await page.waitForTimeout(5000);
  expect(uploads).toBeLessThan(6);
  while (uploads < 5) await press(page, 'Retry all');
  await expect(button(page, /^Sale R1-.*attempts.*Failed/)).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry all');
  await see(page, 'All synced');
});

test('a rejected sale shows its reason, then its review, as its shift goes from prepared to closed', async ({
  demo,
}) => {
  const status = async () => (await demo.asManager('/shifts')).items[0].status;
  const page = await demo.launch({ serviceWorkers: 'block' });
  await startShift(page, demo.url);
  expect(await status()).toBe('prepared');
  await goOffline(page);
  await sellForCash(page, 'Bread');
  // A till obeys its terms, so they are changed behind its back.
  new Sqlite(join(demo.data, 'companion.sqlite'))
    .exec('update shifts set maxSaleAmount = 1')
    .close();
  await page.context().setOffline(false);
  await press(page, /^Sync centre/);
  await expect(button(page, /Rejected$/)).toContainText('over the offline limit');
  expect(await status()).toBe('open');

  const [{ id }] = await salesOnServer(demo);
  await demo.asManager(`/sales/${id}/review`, { outcome: 'accepted', note: 'Limit was a slip' });
  await press(page, 'Retry all');
  await see(page, 'Reviewed by Demo Manager: Limit was a slip');

  const seen = [];
  await page.route('**/api/shifts/*/close', async (route) => {
    seen.push(await status());
    await route.continue();
  });
  await press(page, 'Back', /^This shift/, 'Close shift');
  await type(page, 'Cash counted', '1065');
  await press(page, 'Close shift');
  await see(page, 'Variance');
  expect([...seen, await status()]).toEqual(['closing', 'closed']);
});

test('field case 2: a second tab waits for the first, and three sales upload once', async ({
  demo,
}) => {
  const first = await demo.launch();
  await startShift(first, demo.url);
  await goOffline(first);
  for (let sale = 0; sale < 3; sale++) await sellForCash(first, 'Bread');
  await add(first, 'Bananas');
  await press(first, 'Sync centre, 3 unsynced');
  const second = await first.context().newPage();
  await second.goto(demo.url);
  await see(second, 'This workspace is open in another tab.');
  await Promise.all([
    first.context().setOffline(false),
    press(first, 'Retry all'),
    press(second, 'Try again'),
  ]);
  await see(first, 'All synced');
  await see(second, 'This workspace is open in another tab.');
  await first.close();
  await press(second, 'Try again');
  await see(second, 'Cart · 1 line');
  expect(await salesOnServer(demo)).toHaveLength(3);
});

test('with its databases lost, a device recovers its sale, and the shift can be forced closed', async ({
  demo,
}) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  await goOffline(page);
  await sellForCash(page, 'Bread');
  const storage = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await storage.send('Storage.clearDataForOrigin', { origin: demo.url, storageTypes: 'indexeddb' });
  await page.context().setOffline(false);
  await page.goto(demo.url);
  await expect.poll(() => salesOnServer(demo)).toMatchObject([{ total: 6500 }]);
  await choose(page, 'Till 1');
  await press(page, 'Force it closed');
  await type(page, 'Reason', 'Phone was reset');
  await press(page, 'Force it closed');
  await prepareShift(page);
  await openFromMore(page, 'Shifts');
  await press(page, /Forced closed/);
  await see(page, 'Forced closed by Demo Cashier: Phone was reset');
});
