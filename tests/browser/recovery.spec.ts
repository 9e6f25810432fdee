import { expect } from '@playwright/test';

import { press, startShift } from '../harness/browser';
import { test } from '../harness/demo-test';

test('a second tab waits for the first to close, then has its cart', async ({ demo }) => {
  const first = await demo.launch();
  await startShift(first, demo.url);
  await press(first, 'Add Bread 400 g');
  const second = await first.context().newPage();
  await second.goto(demo.url);
  await expect(second.getByText('This till is open in another tab.')).toBeVisible();
  await first.close();
  await press(second, 'Try again');
  await expect(second.getByText('1 line', { exact: true })).toBeVisible();
});

test('a screen that crashes offers a way back to the same cart', async ({ demo }) => {
  const page = await demo.launch();
  await startShift(page, demo.url);
  await press(page, 'Add Bread 400 g');
  await page.evaluate(() => {
    window.workingPad = String.prototype.padStart;
    Reflect.set(String.prototype, 'padStart', undefined);
  });
  await press(page, 'Pay');
  await expect(page.getByText('Something went wrong.')).toBeVisible();
  await page.evaluate(() => Reflect.set(String.prototype, 'padStart', window.workingPad));
  await press(page, 'Try again');
  await expect(page.getByText('1 line', { exact: true })).toBeVisible();
});
