import { expect } from '@playwright/test';

import { press, scan, signIn, startShift } from '../harness/browser';
import { groceries } from '../harness/data';
import { test } from '../harness/demo-test';

async function salesOnServer(demo) {
  const { liveShift } = (await demo.asManager('/registers')).items[0];
  return (await demo.asManager(`/sales?shiftId=${liveShift.id}`)).items;
}

const stockOf = async (demo, q) =>
  Number((await demo.asManager(`/products?q=${q}`)).items[0].stock[0].onHand);

async function sellOfflineThenRestartAndSync(demo, fillCart) {
  let page = await demo.launch();
  await startShift(page, demo.url);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await fillCart(page);
  await press(page, 'Pay');
  await press(page, 'Exact');
  await expect(page.getByText('Change due')).toBeVisible();

  page = await demo.launch({ offline: true });
  await page.goto(demo.url);
  await press(page, 'Sync centre, 1 unsynced');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect(await salesOnServer(demo)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  return salesOnServer(demo);
}

test('acceptance 4: a sale survives a restart; acceptance 5: it syncs once on reconnecting', async ({
  demo,
}) => {
  const before = await stockOf(demo, 'bread+400');
  const sales = await sellOfflineThenRestartAndSync(demo, (page) => press(page, 'Add Bread 400 g'));
  expect(sales).toMatchObject([{ status: 'synced', total: 6500 }]);
  expect(await stockOf(demo, 'bread+400')).toBe(before - 1);
});

test('among 50,000 imported products, one is found by name and one by barcode offline', async ({
  demo,
}) => {
  const products = groceries(50_000);
  const [named, scanned] = [products[1], products[43_210]];
  demo.importProducts(products);
  const sales = await sellOfflineThenRestartAndSync(demo, async (page) => {
    await page
      .getByLabel('Search products')
      .fill(named.name.normalize('NFD').replace(/\p{M}/gu, ''));
    await press(page, `Add ${named.name}`);
    await scan(page, scanned.barcode);
  });
  expect(sales).toMatchObject([
    { status: 'synced', lines: [{ name: named.name }, { name: scanned.name }] },
  ]);
  expect(await stockOf(demo, scanned.barcode)).toBe(39);
});

test('a wrong password and a silent server are each explained, and a retry works', async ({
  demo,
}) => {
  const page = await demo.launch({ serviceWorkers: 'block' });
  await page.goto(demo.url);
  await signIn(page, 'not-the-password');
  await expect(page.getByText('The email or password is not right.')).toBeVisible();
  await page.route('**/api/auth/login', () => undefined, { times: 1 });
  await signIn(page);
  await expect(page.getByText('The server did not answer within 15 seconds.')).toBeVisible();
  await press(page, 'Sign in');
  await expect(page.getByText('Workspaces')).toBeVisible();
});

test('a failed device write shows no receipt and keeps the cart', async ({ demo }) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  await press(page, 'Add Bread 400 g');
  await press(page, 'Pay');
  await page.evaluate(() => {
    window.workingPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await press(page, 'Exact');
  await expect(page.getByText('This device could not save')).toBeVisible();
  expect(await salesOnServer(demo)).toEqual([]);
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.workingPut));
  await press(page, 'Exact');
  await expect(page.getByText('Change due')).toBeVisible();
  expect(await salesOnServer(demo)).toMatchObject([{ total: 6500 }]);
});

test('a form offers its draft after a reload, and Hide amounts masks the till', async ({
  demo,
}) => {
  const page = await demo.launch();
  await page.goto(demo.url);
  await signIn(page);
  await press(page, 'Sunrise Mini-Market, cashier');
  await page.getByRole('radio', { name: 'Till 1' }).click();
  await page.getByLabel('Opening float').fill('750');
  const drafts = () =>
    page.evaluate(
      () => Object.keys(localStorage).filter((key) => key.includes('prepare-shift')).length,
    );
  await expect.poll(drafts).toBe(1);
  await page.reload();
  await press(page, 'Restore');
  await expect(page.getByLabel('Opening float')).toHaveValue('750');
  await press(page, 'Prepare shift');
  await expect(page.getByText('KES 65.00')).toBeVisible();
  await expect.poll(drafts).toBe(0);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('tab', { name: 'POS' }).click();
  await expect(page.getByText('••••').first()).toBeVisible();
  await expect(page.getByText(/KES -?\d/)).toHaveCount(0);
});

test('the chosen sale stays open when a tablet turns, and the list filters by day', async ({
  demo,
}) => {
  const page = await demo.launch({ viewport: { width: 960, height: 580 } });
  await startShift(page, demo.url);
  for (const name of ['Add Bread 400 g', 'Pay', 'Exact', 'New sale', 'Sync centre, 0 unsynced'])
    await press(page, name);
  await page.getByText('Synced', { exact: true }).click();
  await page.getByLabel('Show one day').fill('2020-01-01');
  await expect(page.getByText('Nothing was sold that day.')).toBeVisible();
  await page.setViewportSize({ width: 580, height: 960 });
  await expect(page.getByText('1 × Bread 400 g')).toBeVisible();
  await expect(page.getByLabel('Show one day')).toBeHidden();
});
