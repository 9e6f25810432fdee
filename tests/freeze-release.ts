// Keeps a server and a device of this version, caught mid-shift, for every later version to open.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { openDemo } from './harness/browser';
import { addLine } from './harness/invoice-steps';
import { saveRelease } from './harness/releases';
import { openFromMore, openTab, press, scan, see, startShift, type } from './harness/steps';
import { attach, BACK, chooseLocation, CODES, PDF } from './harness/stock-steps';
import { add, goOffline, inCart, noteMobileMoney, sellForCash } from './harness/till';

async function leaveWorkUnfinished(page) {
  await sellForCash(page, 'Bread');
  await goOffline(page);
  await sellForCash(page, 'Breakfast combo');
  await add(page, 'Bread');
  await press(page, 'Pay');
  await noteMobileMoney(page, 'UC5AB12CD3');
  await press(page, 'New sale');
  await add(page, 'Bar soap');
  await inCart(page, 'Park', 'Park');
  await add(page, 'Bread', 'Bread');

  await press(page, /^This shift/, 'Cash out');
  await type(page, 'Amount', '50');
  await type(page, 'Reason', 'Airtime');
  await press(page, 'Record cash out', 'Cash in');
  await type(page, 'Reason', 'Coins from the bank');
  await press(page, 'Close');

  await openTab(page, 'Home');
  await press(page, 'New invoice', /^Customer:/, 'Add a new customer');
  await type(page, "Customer's name", 'Lakeside Bakery');
  await addLine(page, 'Flour', '2', '50', '16');
  await press(page, 'Save draft');

  await openFromMore(page, 'Captures');
  await press(page, 'New');
  await attach(page, 'Choose a file', 'bill.pdf', 'application/pdf', PDF);
  await type(page, 'Note', 'Flour bill');
  await press(page, 'Send for review');

  await openFromMore(page, 'Warehouse');
  await press(page, 'New', 'Stock count');
  await chooseLocation(page, 'Location', BACK);
  await scan(page, CODES.sugar);
  await see(page, 'Saved on this device only.');
  await press(page, 'Sync centre, 6 unsynced');
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const demo = await openDemo();
try {
  const page = await demo.otherDevice();
  await startShift(page, demo.url, 'Till 2', 'manager');
  await leaveWorkUnfinished(page);
  await page.evaluate(() => localStorage.setItem('secret.token', 'expired'));
  const device = await page.context().storageState({ indexedDB: true });
  const copy = join(demo.data, 'copy.sqlite');
  new Sqlite(join(demo.data, 'companion.sqlite')).prepare('vacuum into ?').run(copy);
  saveRelease(version, { database: readFileSync(copy), device, url: demo.url });
} finally {
  await demo.close();
}
