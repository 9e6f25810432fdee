import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { DENIED_CAMERA, fakeCamera } from '../harness/camera';
import { test } from '../harness/demo-test';
import { button, enter, openFromMore, openTab, press, see, type } from '../harness/steps';
import { attach, CODES, PDF, starting } from '../harness/stock-steps';

const captures = async (demo) => (await demo.asManager('/captures')).items;
const check = (page, name) => page.getByText(name, { exact: true }).locator('../..');

async function openCaptures(demo, options) {
  const page = await demo.launch(options);
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    const copies = (globalThis.copies = new Map());
    URL.createObjectURL = (blob) => {
      const address = createObjectURL(blob);
      copies.set(address, 'held');
      return address;
    };
    URL.revokeObjectURL = (address) => revokeObjectURL(address) ?? copies.set(address, 'deleted');
  });
  await enter(page, demo.url, 'warehouse');
  await openFromMore(page, 'Captures');
  return page;
}

const copiesOn = (page) => page.evaluate(() => [...new Set(globalThis.copies.values())]);

async function storedImage(demo, { filePath }) {
  const stored = await fetch(`${demo.url}/api${filePath}`, { headers: demo.headers });
  return sharp(await stored.arrayBuffer());
}

test('a photo is shrunk, scanned, put in review and decided', async ({ demo }) => {
  const page = await openCaptures(demo, fakeCamera(demo.data, { codes: [CODES.bread] }));
  // Taken on its side, as phones do.
  const photo = sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#ddc' } });
  const bytes = await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await press(page, 'New', 'Send for review');
  await see(page, 'Take a photo or choose a file first.');
  await attach(page, 'Choose a photo', 'bill.jpg', 'image/jpeg', bytes);
  await see(page, 'bill.jpg');
  await press(page, 'Close');
  await see(page, 'Discard this file?');
  await press(page, 'Keep it');
  await type(page, 'Note', 'Milk & eggs');
  await press(page, 'Send for review');

  await see(page, 'It is waiting for a reviewer');
  await see(page, 'In review');
  await expect(page.getByRole('img', { name: 'The captured image' })).toBeAttached();
  await expect(check(page, 'Image re-encoding')).toContainText('Passed');
  await expect(check(page, 'Virus scan')).toContainText('Not run');
  expect(await copiesOn(page)).toEqual(['deleted']);
  const [sent] = await captures(demo);
  expect(sent).toMatchObject({ note: 'Milk & eggs', status: 'in_review' });
  const { width, height } = await (await storedImage(demo, sent)).metadata();
  expect([width, height]).toEqual([1732, 2309]);

  await demo.asManager(`/captures/${sent.id}/review`, {
    outcome: 'rejected',
    note: 'It is blank.',
  });
  await page.reload();
  await see(page, 'It is blank.');

  await press(page, 'Back', 'New', 'Use the camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expect(page.locator('video')).toBeVisible();
  await press(page, 'Take the photo');
  await see(page, /^Photo, \d+ kB/);
  await press(page, 'Send for review');
  await see(page, 'It is waiting for a reviewer');
  const [bars] = (await (await storedImage(demo, (await captures(demo))[0])).stats()).channels;
  expect(bars.max - bars.min).toBeGreaterThan(200);
});

test('a capture made offline uploads after a relaunch, and a discarded one never does', async ({
  demo,
}) => {
  const before = await captures(demo);
  let page = await openCaptures(demo);
  await page.context().setOffline(true);
  for (const name of ['kept.pdf', 'unwanted.pdf']) {
    await press(page, 'New');
    await attach(page, 'Choose a file', name, 'application/pdf', PDF);
    await see(page, name);
    await press(page, 'Send for review');
    await see(page, 'Uploading needs a connection.');
    await press(page, 'Back');
  }
  await press(page, starting('unwanted.pdf'), 'Discard', 'Discard capture');
  await expect(button(page, 'Sync centre, 1 unsynced')).toBeVisible();

  page = await demo.launch({ offline: true });
  await page.goto(demo.url);
  await press(page, 'Sync centre, 1 unsynced', starting('kept.pdf'));
  await see(page, /^Unsynced$/);
  await page.context().setOffline(false);
  await see(page, 'It is waiting for a reviewer');
  expect(await captures(demo)).toHaveLength(before.length + 1);
  const [saved] = await Promise.all([page.waitForEvent('download'), press(page, 'Share the file')]);
  expect(readFileSync(await saved.path())).toEqual(PDF);
});

test('a denied camera leaves the pickers, and bad files are refused with the reason', async ({
  demo,
}) => {
  const before = await captures(demo);
  const page = await openCaptures(demo, DENIED_CAMERA);
  await press(page, 'New', 'Use the camera');
  await see(page, 'The camera is not available. Choose a photo or a file instead.');
  await see(page, "Allow the camera in the browser's settings");

  const refused = [
    ['empty.pdf', 'application/pdf', Buffer.alloc(0), 'That file is empty.'],
    ['huge.pdf', 'application/pdf', Buffer.alloc(20 * 1024 * 1024 + 1), 'Send at most 20 MB.'],
    ['bill.jpg', 'image/jpeg', PDF, "That file's contents are not a readable image."],
    ['bill.txt', 'text/plain', PDF, 'Choose a PDF or an image.'],
  ];
  for (const [name, mimeType, bytes, reason] of refused) {
    await attach(page, 'Choose a file', name, mimeType, bytes);
    await see(page, reason);
  }
  await attach(page, 'Choose a file', 'notes.pdf', 'application/pdf', Buffer.from('Plain words'));
  await see(page, 'notes.pdf');
  await press(page, 'Send for review');
  await see(page, "That file's contents are not PDF.");
  await press(page, 'Discard', 'Discard capture');
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
  expect(await captures(demo)).toEqual(before);
  expect(await copiesOn(page)).toEqual(['deleted']);

  await openTab(page, 'Home');
  await press(page, 'Capture a bill');
  await attach(page, 'Choose a file', 'wrong.pdf', 'application/pdf', PDF);
  await see(page, 'wrong.pdf');
  await press(page, 'Close', 'Discard file');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // A failed upload keeps its file, and Retry sends it.
  await page.context().route('**/api/captures?id=*', (route) => route.fulfill({ status: 413 }));
  await press(page, 'New');
  await attach(page, 'Choose a file', 'bill.pdf', 'application/pdf', PDF);
  await see(page, 'bill.pdf');
  await press(page, 'Send for review');
  await see(page, 'This is too large for the server to accept.');
  await page.context().unrouteAll();
  await press(page, 'Retry');
  await see(page, 'It is waiting for a reviewer');
  expect(await captures(demo)).toHaveLength(before.length + 1);
});
