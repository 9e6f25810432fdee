import { expect, test } from '@playwright/test';

import { openDemo } from '../harness/browser';
import { RELEASES } from '../harness/releases';
import { button, openTab, pickWorkspace, press, see, signIn, type } from '../harness/steps';
import { starting } from '../harness/stock-steps';

async function findWorkOffline(page) {
  await press(page, 'Sync centre, 6 unsynced', starting('Stock count'));
  await expect(page.getByLabel('Quantity of Sugar')).toHaveValue('1');
  await openTab(page, 'POS');
  await expect(button(page, /^Add Bread.*2 in the cart/)).toBeVisible();
  await expect(button(page, 'Parked carts, 1')).toBeVisible();
  await press(page, /^This shift/, 'Cash in', 'Restore');
  await expect(page.getByLabel('Reason')).toHaveValue('Coins from the bank');
  await press(page, 'Close', 'Sale history');
  await expect(page.getByRole('button', { name: /^R2-/ })).toHaveCount(3);
}

async function uploadAndClose(page, { asManager }) {
  const { liveShift } = (await asManager('/registers')).items[1];
  await signIn(page, 'manager');
  await pickWorkspace(page, 'manager');
  await expect(button(page, 'Sync centre, 1 unsynced')).toBeVisible();
  expect((await asManager('/invoices?q=Lakeside')).items).toMatchObject([{ total: 11_600 }]);
  expect((await asManager('/captures')).items[0].note).toBe('Flour bill');

  await openTab(page, 'POS');
  await press(page, /^This shift/, 'Close shift');
  await type(page, 'Cash counted', '0');
  await press(page, 'Close shift');
  await see(page, 'Variance');
  // Bread twice at 65 and a combo at 170, one loaf by mobile money, with 1,000 in and 50 out.
  expect(await asManager(`/shifts/${liveShift.id}/report`)).toMatchObject({
    saleCount: 3,
    salesTotal: 30_000,
    mobileMoneyTotal: 6500,
    expectedCash: 118_500,
  });
}

for (const { version, database, deviceAt } of RELEASES) {
  test(`a server and a device left mid-shift by version ${version} open whole`, async () => {
    const demo = await openDemo({ database });
    try {
      const page = await demo.otherDevice({ storageState: deviceAt(demo.url) });
      await page.route('**/api/**', (route) => route.abort());
      await page.goto(demo.url);
      await findWorkOffline(page);
      await page.unrouteAll();
      await page.reload();
      await uploadAndClose(page, demo);
    } finally {
      await demo.close();
    }
  });
}
