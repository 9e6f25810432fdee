import { expect } from '@playwright/test';

import { PASSWORD, TABLET } from '../harness/browser';
import { fakeCamera } from '../harness/camera';
import { test } from '../harness/demo-test';
import { follow, goTo, send, signInToOffice } from '../harness/office';
import { button, enter, openFromMore, openTab, press, scan, see, type } from '../harness/steps';
import { BACK, chooseLocation, CODES, SHOP, starting } from '../harness/stock-steps';

const quantity = (page, name) => page.getByLabel(`Quantity of ${name}`);
const documents = async (demo) => (await demo.asManager('/warehouse-docs')).items;

async function stockOf(demo, sku) {
  const [{ stock }] = (await demo.asManager(`/products?q=${sku}`)).items;
  return Object.fromEntries(stock.map((level) => [level.locationName, Number(level.onHand)]));
}

async function addLine(page, name, qty) {
  await type(page, 'Search products', name);
  await press(page, starting(name));
  await expect(quantity(page, name)).toBeFocused();
  await page.keyboard.type(qty);
}

/** Waits for what a device fetches by itself, without opening Stock or Warehouse. */
async function enterPrepared(page, demo) {
  const fetched = ['/api/locations', '/api/catalogue'].map((path) =>
    page.waitForResponse((response) => response.url().includes(path)),
  );
  await enter(page, demo.url, 'warehouse');
  await Promise.all(fetched);
  await openFromMore(page, 'Sync centre');
  await see(page, 'Last synced');
}

test('acceptance 9: a count made offline stays a draft until it is submitted online', async ({
  demo,
}) => {
  const before = await documents(demo);
  await enterPrepared(await demo.launch(), demo);
  const camera = fakeCamera(demo.data, { codes: [CODES.bread, CODES.milk] });
  let page = await demo.launch({ ...camera, offline: true });
  await page.goto(demo.url);
  await openFromMore(page, 'Warehouse');
  await press(page, 'New', 'Stock count');
  await chooseLocation(page, 'Location', BACK);

  // The device's clock is an hour slow, and the count is dated by trusted time all the same.
  const started = Date.now();
  await page.clock.setSystemTime(started - 3_600_000);
  await addLine(page, 'Sugar 1 kg', '0');
  // Two codes that stay in view count once each.
  await press(page, 'Scan a barcode');
  await expect(quantity(page, 'Fresh milk')).toHaveValue('1');
  await page.waitForTimeout(2500);
  await press(page, 'Done');
  await scan(page, CODES.bread);
  await expect(quantity(page, 'Bread')).toHaveValue('2');
  await expect(quantity(page, 'Fresh milk')).toHaveValue('1');

  await expect(button(page, 'Submit')).toBeDisabled();
  await see(page, 'Saved on this device only. Submitting needs a connection.');

  page = await demo.launch({ offline: true });
  await page.goto(demo.url);
  await press(page, 'Sync centre, 1 unsynced', starting('Stock count, 3 lines'));
  await expect(quantity(page, 'Bread')).toHaveValue('2');
  await expect(button(page, 'Submit')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
  await press(page, 'Sync centre, 1 unsynced', 'Retry all');
  await expect(button(page, 'Retry all')).toBeEnabled();
  expect(await documents(demo)).toEqual(before);

  await press(page, starting('Stock count, 3 lines'), 'Submit');
  await see(page, `Stock count #${before.length + 1}`);
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
  await expect(button(page, 'Post')).toHaveCount(0);
  const [{ id }] = await documents(demo);
  const { lines } = await demo.asManager(`/warehouse-docs/${id}`);
  expect(lines.map(({ sku, qty }) => `${sku} ${qty}`)).toEqual(['SUGAR 0', 'MILK 1', 'BREAD 2']);
  for (const { countedAt } of lines)
    expect(Date.parse(countedAt)).toBeGreaterThan(started - 60_000);
});

test('each type of document is submitted, then posted or rejected, and moves stock once', async ({
  demo,
}) => {
  const skus = ['SUGAR', 'SALT', 'RICE', 'GAS', 'EGGS'];
  const stock = () => Promise.all(skus.map((sku) => stockOf(demo, sku)));
  const [sugar, salt, rice, gas, eggs] = await stock();
  const first = (await documents(demo)).length + 1;
  const page = await demo.launch();
  await enterPrepared(page, demo);
  await openTab(page, 'Stock');
  await press(page, 'Warehouse');

  await press(page, 'New', 'Receiving', 'Submit');
  await see(page, 'Choose a location.');
  await chooseLocation(page, 'Location', BACK);
  await see(page, 'Add at least one line.');
  await scan(page, '999000');
  await see(page, 'No product has the code 999000.');
  await scan(page, 'BREAKFAST');
  await see(page, 'Breakfast combo is a combo.');
  await page.keyboard.type(`${CODES.sugar}\n${CODES.sugar}\n`);
  await expect(quantity(page, 'Sugar')).toHaveValue('2');
  await addLine(page, 'Matches', '');
  await press(page, 'Submit');
  await see(page, 'Correct the quantity on 1 line.');
  await expect(quantity(page, 'Sugar')).toHaveCount(0);
  await press(page, 'Remove Matches', 'Show all lines', `Details: ${BACK}`);
  await type(page, 'Note', 'Morning van');

  // The server stores it, and its answer is lost.
  const lose = (route) => route.fetch().then(() => route.abort());
  await page
    .context()
    .route('**/api/warehouse-docs', (route) =>
      route.request().method() === 'POST' ? lose(route) : route.fallback(),
    );
  await press(page, 'Submit');
  await see(page, "the server's answer did not arrive");
  await page.context().unrouteAll({ behavior: 'wait' });
  await page.reload();
  await press(page, 'Check again');
  await see(page, `Receiving #${first}`);
  await see(page, 'Morning van');

  const drafts = [
    ['Adjustment', 'Table salt', '-3'],
    ['Transfer request', 'Pishori rice', '2.5'],
    ['Stock count', 'Gas refill', '7'],
    ['Receiving', 'Eggs', '900'],
  ];
  for (const [index, [kind, product, qty]] of drafts.entries()) {
    await press(page, 'Back', 'New', kind);
    const transfer = kind === 'Transfer request';
    await chooseLocation(page, transfer ? 'From' : 'Location', BACK);
    if (transfer) await chooseLocation(page, 'To', SHOP);
    await addLine(page, product, qty);
    await press(page, 'Submit');
    await see(page, `${kind} #${first + 1 + index}`);
  }
  await press(page, 'Back', 'New', 'Adjustment');
  await addLine(page, 'Matches', '1');
  await press(page, 'Discard', 'Discard draft');
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
  expect(await documents(demo)).toHaveLength(first + 4);
  expect(await stock()).toEqual([sugar, salt, rice, gas, eggs]);

  const manager = await demo.otherDevice(TABLET);
  await enter(manager, demo.url, 'manager');
  await openFromMore(manager, 'Warehouse');
  const row = (number) => button(manager, new RegExp(`^[\\w ]+ #${number}\\D`));
  await row(first + 4).click();
  await press(manager, 'Reject', 'Reject');
  await see(manager, 'Say why it is rejected.');
  await type(manager, 'Reason', 'Nine, not 900');
  await press(manager, 'Reject');
  await expect(row(first + 4)).toContainText('Rejected');
  for (let number = first; number < first + 4; number++) {
    await row(number).click();
    await press(manager, 'Post', 'Post');
    await expect(row(number)).toContainText('Posted');
    await expect(button(manager, 'Post')).toHaveCount(0);
  }
  expect(await stock()).toEqual([
    { ...sugar, [BACK]: sugar[BACK] + 2 },
    { ...salt, [BACK]: salt[BACK] - 3 },
    { [SHOP]: rice[SHOP] + 2.5, [BACK]: rice[BACK] - 2.5 },
    { ...gas, [BACK]: 7 },
    eggs,
  ]);
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
});

test('a keeper who is limited to one location is not asked for it', async ({ demo }) => {
  const page = await demo.launch();
  await signInToOffice(page, demo.url, { email: 'owner@demo.test', password: PASSWORD });
  await follow(page, 'Sunrise Mini-Market');
  await goTo(page, 'People');
  await follow(page, 'Demo Storekeeper');
  await page.getByText('Limit to locations').click();
  await send(page, 'Save', { [BACK]: true });

  await enterPrepared(page, demo);
  await openFromMore(page, 'Warehouse');
  await press(page, 'New', 'Receiving');
  await addLine(page, 'Matches', '4');
  await press(page, 'Submit');
  await see(page, 'Submitted by');
  expect((await documents(demo))[0]).toMatchObject({ type: 'receiving', locationName: BACK });
});

test('a draft takes 1,000 lines, draws few of them, and refuses one more', async ({ demo }) => {
  demo.importProducts(Array.from({ length: 1001 }, (_, n) => ({ barcode: '', name: `Part ${n}` })));
  const page = await demo.launch();
  await enterPrepared(page, demo);
  await openFromMore(page, 'Warehouse');
  await press(page, 'New', 'Receiving');
  await chooseLocation(page, 'Location', BACK);
  await type(page, 'Search products', 'Part 1000');
  await see(page, 'P1000');

  await page.getByLabel('Search products').evaluate((field) => {
    const { set } = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value');
    for (let n = 0; n <= 1000; n++) {
      set.call(field, `P${n}`);
      field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    }
  });
  await see(page, 'A document holds at most 1000 lines.');
  await quantity(page, 'Part 999').fill('12');
  expect(await quantity(page, 'Part').count()).toBeLessThan(40);
  await press(page, 'Submit');
  await see(page, 'Submitted by');
  const [{ id }] = await documents(demo);
  const { lines } = await demo.asManager(`/warehouse-docs/${id}`);
  expect(lines.map(({ qty }) => qty)).toEqual([...Array(999).fill('1'), '12']);
});
