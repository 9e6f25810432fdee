import { button, openFromMore, openTab, press, scan, see, type } from '../harness/steps';
import { BACK, backToList, chooseLocation, CODES, starting } from '../harness/stock-steps';

const manager = { login: 'manager', role: 'manager' };

export const tours = [
  {
    name: 'stock',
    ...manager,
    async walk(page, stop) {
      await openTab(page, 'Stock');
      await see(page, 'on hand');
      await stop('list');
      await press(page, starting('Location: '));
      await button(page, `${BACK} Warehouse`).waitFor();
      await stop('locations');
      await press(page, 'Close', 'Scan a barcode');
      await see(page, 'The camera is not available');
      await stop('scanner');
      await press(page, 'Close', starting('Bar soap'));
      await page.getByText(BACK, { exact: true }).last().waitFor();
      await stop('product');
    },
  },
  {
    name: 'warehouse',
    ...manager,
    async walk(page, stop) {
      await openFromMore(page, 'Warehouse');
      await see(page, 'Transfer request #');
      await stop('list');
      await press(page, starting('Transfer request #'));
      await see(page, 'Submitted by');
      await stop('document');
      await press(page, 'Reject');
      await stop('reject');
      await press(page, 'Close');
      await backToList(page);
      await press(page, 'New');
      await stop('new');
      await press(page, 'Stock count');
      await chooseLocation(page, 'Location', BACK);
      await type(page, 'Search products', 'kg');
      await see(page, 'Bananas');
      await stop('adding');
      await press(page, starting('Bananas'));
      await page.getByLabel('Quantity of Bananas').fill('12.5');
      await scan(page, CODES.sugar);
      await see(page, 'Saved on this device only.');
      await stop('draft');
      await press(page, 'Discard', 'Discard draft');
    },
  },
  {
    name: 'captures',
    ...manager,
    async walk(page, stop) {
      await openFromMore(page, 'Captures');
      await see(page, 'Drinks delivery');
      await stop('list');
      await press(page, 'New');
      await stop('new');
      await press(page, 'Use the camera');
      await see(page, 'The camera is not available');
      await stop('camera-denied');
      await press(page, 'Close', starting('Drinks delivery'));
      await page
        .getByRole('img', { name: 'The captured image' })
        .first()
        .waitFor({ state: 'attached' });
      await stop('capture');
    },
  },
];
