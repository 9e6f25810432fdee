import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { TABLET } from '../harness/browser';
import { test } from '../harness/demo-test';
import {
  button,
  choose,
  enter,
  openFromMore,
  openTab,
  press,
  scan,
  see,
  startShift,
  type,
} from '../harness/steps';
import { add, salesOnServer } from '../harness/till';

const BREAD = '2000000000015';
const scanner = (page, ...codes) => page.keyboard.type(codes.map((code) => `${code}\n`).join(''));

test('field case 18: a scanner adds twice, and cannot touch Pay; field case 17: Pay follows the cart', async ({
  demo,
}) => {
  demo.importProducts([
    { barcode: '96385074', name: 'Sweets', price: '7.45' },
    { barcode: '96385074', name: 'Gum' },
  ]);
  const page = await demo.launch(TABLET);
  await startShift(page, demo.url);
  await scanner(page, BREAD, BREAD);
  await expect(button(page, /^Add Bread.*2 in the cart/)).toBeVisible();

  await press(page, 'Pay');
  await button(page, 'Exact').focus();
  await scanner(page, BREAD);
  await see(page, 'That scan was not added.');
  const tender = page.getByLabel('Cash tendered');
  await tender.focus();
  await scanner(page, BREAD);
  await expect(tender).toHaveValue('');
  await choose(page, 'Mobile money');
  await page.getByLabel('Reference').focus();
  await page.keyboard.type(`${BREAD}\n`, { delay: 150 });
  await expect(page.getByLabel('Reference')).toHaveValue('');
  expect(await salesOnServer(demo)).toEqual([]);
  await choose(page, 'Cash');
  await press(page, 'Exact');
  await see(page, '2 × 65.00');

  // A scan on the receipt starts the next sale. Two products share this code.
  await scanner(page, '96385074');
  await press(page, /^Sweets/, 'One more Sweets', 'Pay');
  await see(page, 'KES 14.90');
  await press(page, 'One fewer Sweets', '1', '0', 'Take cash');
  await see(page, 'Change due');
  await see(page, 'KES 2.55');
  await scanner(page, '123456');
  await see(page, 'No product has the code 123456.');
});

test('a sale can be made by keyboard alone', async ({ demo }) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  async function tabTo(name) {
    for (let presses = 0; presses < 60; presses++) {
      if ((await page.evaluate(() => document.activeElement.ariaLabel)) === name) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${name}`);
  }
  await tabTo('Search products');
  await page.keyboard.type('milk\n');
  for (const name of ['Pay', 'Exact', 'New sale']) {
    await button(page, name).waitFor();
    await tabTo(name);
    await page.keyboard.press('Enter');
  }
  await see(page, 'The cart is empty');
  expect(await salesOnServer(demo)).toMatchObject([{ total: 6000 }]);
});

test('a manager prints at the paper’s width, shares, sells on credit, voids and reviews', async ({
  demo,
}) => {
  const page = await demo.launch();
  await startShift(page, demo.url, 'Till 1', 'manager');
  await openFromMore(page, 'Printers');
  await choose(page, '80 mm, 48 wide');
  await press(page, 'Save');
  await openTab(page, 'POS');
  await add(page, 'Bread');
  await press(page, 'Pay', 'Exact', 'Print');
  const printed = () => page.locator('iframe').getAttribute('srcdoc');
  expect(await printed()).toMatch(/size: 80mm.*Bread 400 g/s);
  expect(await printed()).not.toContain('COPY');
  await see(page, 'COPY');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Share', 'Share as text'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/COPY[^]*Total KES +65.00/);

  await press(page, 'New sale');
  await scan(page, 'RICE');
  await press(page, 'Pay');
  await choose(page, 'Credit');
  await page.context().setOffline(true);
  await see(page, 'A credit sale needs a connection.');
  await page.context().setOffline(false);
  await press(page, /^Customer/, /^Corner Café/, 'Sell on credit');
  await see(page, 'Customer: Corner Café');
  expect((await salesOnServer(demo))[0].invoice).toMatchObject({ balance: 22_000 });

  await openFromMore(page, 'Sale history');
  await press(page, /^R1-\d+-0001/, 'Void');
  await type(page, 'Reason', 'Rung twice');
  await press(page, 'Void the sale');
  await see(page, 'Void: Rung twice');

  await openFromMore(page, 'Sales to review');
  await press(page, /Rejected/, 'Record money returned');
  await type(page, 'Note', 'Customer came back');
  await press(page, 'Record money returned');
  await see(page, /Money returned by Demo Manager.*Customer came back/);
  await press(page, 'Back', /Flagged/);
  await see(page, 'Its shift is closed. Refund it instead.');
  await press(page, 'Mark as reviewed');
  await type(page, 'Note', 'Old label');
  await press(page, 'Mark as reviewed', 'Back');
  await see(page, 'Nothing to review.');
});

test('a form offers its draft after a reload, and a screen that crashes leads back to the cart', async ({
  demo,
}) => {
  const page = await demo.launch();
  await enter(page, demo.url, 'cashier');
  await choose(page, 'Till 1');
  await type(page, 'Opening float', '750');
  const drafts = () =>
    page.evaluate(
      () => Object.keys(localStorage).filter((key) => key.includes('prepare-shift')).length,
    );
  await expect.poll(drafts).toBe(1);
  await page.reload();
  await press(page, 'Restore');
  await expect(page.getByLabel('Opening float')).toHaveValue('750');
  await press(page, 'Prepare shift');
  await add(page, 'Bread');
  await expect.poll(drafts).toBe(0);

  await page.evaluate(() => {
    window.workingPad = String.prototype.padStart;
    Reflect.set(String.prototype, 'padStart', undefined);
  });
  await press(page, 'Pay');
  await see(page, 'Something went wrong.');
  await page.evaluate(() => Reflect.set(String.prototype, 'padStart', window.workingPad));
  await press(page, 'Try again');
  await see(page, 'Cart · 1 line');
});

test('a small phone shows the whole keypad and the change without scrolling', async ({ demo }) => {
  const page = await demo.launch({ viewport: { width: 320, height: 640 } });
  await startShift(page, demo.url);
  await add(page, 'Bread');
  await press(page, 'Pay');
  for (const key of ['1', '0', 'Delete'])
    await expect(button(page, key)).toBeInViewport({ ratio: 1 });
  await press(page, '1', '0', '0');
  await expect(page.getByText('Change KES 35.00')).toBeInViewport({ ratio: 1 });
});
