import { expect } from '@playwright/test';

import { PASSWORD } from '../harness/browser';
import { DENIED_CAMERA, fakeCamera, watchAddresses } from '../harness/camera';
import { test } from '../harness/demo-test';
import { follow, goTo, send, signInToOffice } from '../harness/office';
import { button, enter, openTab, prepareShift, press, see, type } from '../harness/steps';
import { BACK, chooseLocation, CODES, SHOP, starting } from '../harness/stock-steps';

const results = (page) => page.getByRole('button').filter({ hasText: 'on hand' });

test('stock is found by text, keyboard scanner and location, and offline', async ({ demo }) => {
  // These are held only at the shop.
  demo.importProducts([{ barcode: '4000000000013', name: 'Sugar cubes' }]);
  const page = await demo.launch(DENIED_CAMERA);
  await enter(page, demo.url, 'warehouse');
  await openTab(page, 'Stock');

  await type(page, 'Search products', 'sugar');
  await expect(results(page)).toHaveText([/^Sugar 1 kg/, /^Sugar cubes/]);
  const [{ stock }] = (await demo.asManager('/products?q=sugar')).items;
  expect(stock.map(({ locationName }) => locationName).sort()).toEqual([BACK, SHOP]);
  for (const { locationName, onHand } of stock)
    await expect(results(page).first()).toContainText(`${locationName}${onHand} on hand`);

  await chooseLocation(page, 'Location', BACK);
  await expect(results(page)).toHaveText([/^Sugar 1 kg/]);
  await expect(results(page)).not.toContainText(SHOP);
  await chooseLocation(page, 'Location', 'All locations');

  await type(page, 'Search products', '');
  await page.keyboard.type(`${CODES.bread}\n`);
  await expect(results(page)).toHaveText([/^Bread/]);
  await page.keyboard.type(`${CODES.milk}\n`);
  await expect(results(page)).toHaveText([/^Fresh milk/]);
  await results(page).click();
  await see(page, CODES.milk);
  await see(page, BACK);
  await press(page, 'Back', 'Scan a barcode');
  await see(page, 'The camera is not available. Type the code instead.');
  await press(page, 'Close');

  await page.context().setOffline(true);
  await type(page, 'Search products', 'rice');
  await see(page, "These come from this device's catalogue");
  await expect(button(page, starting('Pishori rice'))).toBeVisible();
  await press(page, 'Warehouse');
  await expect(button(page, 'New')).toBeVisible();
});

test('the camera reads a barcode with a decoder from our own server', async ({ demo }) => {
  const page = await demo.launch(
    fakeCamera(demo.data, { codes: [CODES.sugar], seconds: 2 }, { seconds: 3 }),
  );
  const addresses = await watchAddresses(page);
  await enter(page, demo.url, 'cashier');
  await openTab(page, 'Stock');
  await expect(results(page).nth(1)).toBeVisible();
  await expect(button(page, 'Warehouse')).toHaveCount(0);

  await press(page, 'Scan a barcode');
  await expect(results(page)).toHaveText([/^Sugar 1 kg/]);
  await expect(page.getByLabel('Search products')).toHaveValue(CODES.sugar);
  await expect(page.locator('video')).toHaveCount(0);

  // The till keeps the camera open, and counts a code again each time that it comes back.
  await prepareShift(page);
  await press(page, 'Scan a barcode');
  await expect(page.getByRole('dialog')).toContainText('175.00');
  await expect(page.getByRole('dialog')).toContainText('350.00');

  expect(addresses).toContain(`${demo.url}/zxing_reader.wasm`);
  const hosts = addresses.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).origin);
  expect([...new Set(hosts)]).toEqual([demo.url]);
});

test('the camera reads a barcode offline on the very first visit', async ({ demo }) => {
  const page = await demo.launch(fakeCamera(demo.data, { codes: [CODES.sugar] }));
  await enter(page, demo.url, 'cashier');
  await prepareShift(page);
  await page.context().setOffline(true);
  await press(page, 'Scan a barcode');
  await expect(page.getByRole('dialog')).toContainText('175.00');
});

test('the last of many locations is reached by scrolling', async ({ demo }) => {
  const office = await demo.otherDevice();
  await signInToOffice(office, demo.url, { email: 'owner@demo.test', password: PASSWORD });
  await follow(office, 'Sunrise Mini-Market');
  await goTo(office, 'Locations');
  for (let n = 1; n <= 12; n++) await send(office, 'Add location', { Name: `Kiosk ${n}` });

  const page = await demo.launch();
  await enter(page, demo.url, 'warehouse');
  await openTab(page, 'Stock');
  await press(page, starting('Location: '));
  await button(page, 'Kiosk 1 Store').hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, 'Kiosk 12 Store')).toBeInViewport();
});
