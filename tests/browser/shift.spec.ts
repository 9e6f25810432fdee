import { expect } from '@playwright/test';

import { press, signIn, startShift } from '../harness/browser';
import { test } from '../harness/demo-test';

test('a split sale made offline uploads before closing, and the report adds up', async ({
  demo,
}) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  await page.context().setOffline(true);
  for (const name of ['Add Breakfast combo', 'Pay']) await press(page, name);
  await page.getByRole('radio', { name: 'Mobile money' }).click();
  await press(page, 'Record mobile money');
  await expect(page.getByText('Mobile money needs its reference.')).toBeVisible();
  await page
    .getByLabel('Reference')
    .fill('UC5AB12CD3 Confirmed. Ksh100.00 paid to DUKA TEST. on 5/3/26 at 1:06 PM.');
  await press(page, 'Record mobile money');
  await press(page, 'Exact');
  await expect(page.getByText('UC5AB12CD3 (recorded, not verified)')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Close shift' })).toBeDisabled();
  await page.context().setOffline(false);
  await page.getByLabel('Cash counted').fill('1065');
  await press(page, 'Close shift');
  // A float of 1,000.00, and 170.00 less 100.00 of mobile money.
  await expect(page.getByText('Expected cash').locator('..')).toContainText('KES 1,070.00');
  await expect(page.getByText('Difference').locator('..')).toContainText('KES -5.00');
});

test("a register held by someone else's shift cannot be taken by a cashier", async ({ demo }) => {
  const registerId = (await demo.asManager('/registers')).items[0].id;
  await demo.asManager('/shifts', { registerId, openingFloat: 0 });
  const page = await demo.launch();
  await page.goto(demo.url);
  await signIn(page);
  await press(page, 'Sunrise Mini-Market, cashier');
  await page.getByRole('radio', { name: 'Till 1' }).click();
  await expect(page.getByText('They or a manager must close it first.')).toBeVisible();
});

test('a cashier whose device lost its records can force their shift closed', async ({ demo }) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  const storage = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await storage.send('Storage.clearDataForOrigin', { origin: demo.url, storageTypes: 'indexeddb' });
  await page.goto(demo.url);
  await page.getByRole('radio', { name: 'Till 1' }).click();
  await page.getByLabel('Why must it be forced closed?').fill('Phone was reset');
  await press(page, 'Force it closed');
  await expect(page.getByRole('button', { name: 'Prepare shift' })).toBeVisible();
});
