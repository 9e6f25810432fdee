import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { capturesApi, LIMITS } from '@companion/core';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { CLAIM_MS, claimNext, RETRY_MS, scan, scanDue, startScanning } from './scanner';
import { pdfHolding, picture, upload } from '../testing/warehouse';
import { openWorld } from '../testing/world';

const ask = (world, route, { id }, as = world.shop.accountant) =>
  world.reply(as, route, { params: { id } });
const stateOf = async (world, capture) => (await ask(world, capturesApi.get, capture)).body;
const download = async (world, capture) => (await ask(world, capturesApi.file, capture)).body;
const review = (world, { id }, body, as = world.shop.accountant) =>
  world.reply(as, capturesApi.review, { params: { id }, body });
const filesIn = async (world) => (await world.dump()).files.length;

test('a capture passes through each status, and is not downloaded or reviewed early', async () => {
  const world = await openWorld();
  const capture = await upload(world, pdfHolding('bill'));
  async function expectHeld(status) {
    expect(await stateOf(world, capture)).toMatchObject({ status, filePath: null });
    expect((await download(world, capture)).code).toBe('not_scanned');
    expect((await review(world, capture, { outcome: 'accepted' })).body.code).toBe('not_scanned');
  }
  await expectHeld('uploaded');
  const claim = await claimNext(world.site);
  await expectHeld('scanning');
  await scan(world.site, claim);
  expect(await stateOf(world, capture)).toMatchObject({
    status: 'in_review',
    filePath: `/captures/${capture.id}/file`,
    checks: [{ name: 'file', passed: true }],
  });
  expect(Buffer.from(await download(world, capture))).toEqual(pdfHolding('bill'));

  const { captures: _, ...otherTables } = await world.dump();
  expect((await review(world, capture, { outcome: 'accepted' })).body.status).toBe('accepted');
  expect(await world.dump()).toMatchObject(otherTables);
});

test('a capture is decided once, by a reviewer, and a rejection says why', async () => {
  const world = await openWorld();
  const capture = await upload(world, pdfHolding('bill'));
  await scanDue(world.site);
  const rejection = { outcome: 'rejected', note: 'Not ours' };
  expect((await review(world, capture, rejection, world.shop.warehouse)).status).toBe(403);
  expect((await review(world, capture, { outcome: 'rejected' })).status).toBe(422);
  const replies = await Promise.all([1, 2, 3].map(() => review(world, capture, rejection)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await stateOf(world, capture)).toMatchObject({
    status: 'rejected',
    decisionNote: 'Not ours',
    decidedByName: 'Demo Accountant',
  });
});

test('a retried upload stores one copy, also after the scan has replaced the file', async () => {
  const world = await openWorld();
  const input = {
    query: { id: randomUUID(), note: 'Fuel & oil, 50%' },
    body: await picture().png().toBuffer(),
  };
  const send = (changes, as = world.shop.warehouse) =>
    world.reply(as, capturesApi.upload, { ...input, ...changes });
  const replies = await Promise.all([send(), send(), send()]);
  expect(replies.map(({ body }) => body.note)).toEqual(Array(3).fill('Fuel & oil, 50%'));
  await scanDue(world.site);
  expect((await send()).body.status).toBe('in_review');
  expect((await send({ body: pdfHolding('other') })).body.code).toBe('id_reused');
  expect((await send({}, world.shop.manager)).body.code).toBe('id_reused');
  expect(await filesIn(world)).toBe(1);
});

test('a capture is seen only by its uploader and reviewers', async () => {
  const world = await openWorld();
  const { warehouse, manager, accountant } = world.shop;
  const own = await upload(world, pdfHolding('own'));
  await scanDue(world.site);
  world.clock.now += 1000;
  const other = await upload(world, pdfHolding('other'), manager);
  const listed = async (as, query) =>
    (await world.call(as, capturesApi.list, { query })).items.map(({ id }) => id);
  expect(await listed(warehouse)).toEqual([own.id]);
  expect(await listed(accountant)).toEqual([other.id, own.id]);
  expect(await listed(accountant, { status: 'in_review' })).toEqual([own.id]);
  await scanDue(world.site);
  for (const route of [capturesApi.get, capturesApi.file]) {
    expect((await ask(world, route, own, warehouse)).status).toBe(200);
    expect((await ask(world, route, other, warehouse)).status).toBe(404);
  }
});

test('oversized, empty and mislabelled files are refused with the reason', async () => {
  const world = await openWorld();
  const huge = Buffer.concat([pdfHolding('big'), Buffer.alloc(LIMITS.fileBytes)]);
  const cases = [
    [huge, undefined, 'Send at most 20 MB.'],
    [new Uint8Array(), undefined, 'That file is empty.'],
    [pdfHolding('bill'), 'image/jpeg', "That file's contents are not JPEG."],
    [Buffer.from('<svg><text>Bill</text></svg>'), undefined, 'contents are not PDF or JPEG'],
  ];
  for (const [body, type, reason] of cases) {
    const input = { query: { id: randomUUID(), type }, body };
    const reply = await world.reply(world.shop.warehouse, capturesApi.upload, input);
    expect(reply.body.detail).toContain(reason);
  }
  expect(await filesIn(world)).toBe(0);
});

test.each(['jpeg', 'png', 'webp'])(
  'a %s comes back upright, with only its pixels',
  async (format) => {
    const world = await openWorld();
    const photo = await picture(40, 20)
      .withExif({ IFD0: { Artist: 'private-name' } })
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect(photo.includes('private-name')).toBe(true);
    const capture = await upload(world, Buffer.concat([photo, Buffer.from('private-tail')]));
    await scanDue(world.site);

    const stored = Buffer.from(await download(world, capture));
    expect(stored.includes('private-')).toBe(false);
    expect(await sharp(stored).metadata()).toMatchObject({ format, width: 20, height: 40 });
    expect(await stateOf(world, capture)).toMatchObject({
      size: stored.length,
      checks: [{ name: 'file' }, { name: 'image', passed: true }],
    });
  },
);

test('a damaged image, and one of too many pixels, are rejected and deleted', async () => {
  const world = await openWorld();
  const whole = await picture(800, 800).jpeg().toBuffer();
  const cases = [
    [whole.subarray(0, whole.length / 2), 'damaged'],
    [await picture(8001, 8000).png().toBuffer(), 'over 64 megapixels'],
  ];
  for (const [bytes, reason] of cases) {
    const capture = await upload(world, bytes);
    await scanDue(world.site);
    expect(await stateOf(world, capture)).toMatchObject({
      status: 'rejected',
      decisionNote: expect.stringContaining(reason),
      checks: [{ passed: true }, { name: 'image', passed: false }],
    });
    expect((await download(world, capture)).code).toBe('file_removed');
  }
  expect(await filesIn(world)).toBe(0);
});

test('while the virus scanner is down a capture waits, and is tried again later', async () => {
  const empty = mkdtempSync(join(tmpdir(), 'no-clamd-'));
  onTestFinished(() => rmSync(empty, { recursive: true }));
  const world = await openWorld({ settings: { clamd: join(empty, 'socket') } });
  const capture = await upload(world, pdfHolding('bill'));
  await scanDue(world.site);
  expect(await stateOf(world, capture)).toMatchObject({ status: 'scanning', scanDelayed: true });
  expect((await download(world, capture)).code).toBe('not_scanned');
  expect(await claimNext(world.site)).toBeUndefined();
  world.clock.now += RETRY_MS;
  expect((await claimNext(world.site)).id).toBe(capture.id);
});

test('simultaneous scanners each take a different capture', async () => {
  const world = await openWorld();
  const ids = [];
  for (const name of ['a', 'b', 'c']) ids.push((await upload(world, pdfHolding(name))).id);
  const claims = await Promise.all([1, 2, 3, 4, 5, 6].map(() => claimNext(world.site)));
  expect(claims.flatMap((claim) => claim?.id ?? []).sort()).toEqual(ids.sort());
});

test('a stalled scan is taken over, and its late verdict changes nothing', async () => {
  const world = await openWorld();
  const capture = await upload(world, pdfHolding('bill'));
  const stalled = await claimNext(world.site);
  world.clock.now += CLAIM_MS;
  const takeover = await claimNext(world.site);
  await scan(world.site, stalled);
  expect((await stateOf(world, capture)).status).toBe('scanning');
  await scan(world.site, takeover);
  await review(world, capture, { outcome: 'accepted' });
  await scan(world.site, stalled);
  expect(await stateOf(world, capture)).toMatchObject({ status: 'accepted', scanDelayed: false });
  expect(await filesIn(world)).toBe(1);
});

test('the background scanner picks up what is uploaded while it runs', async () => {
  const world = await openWorld();
  const stop = startScanning(world.site);
  const capture = await upload(world, pdfHolding('bill'));
  await expect
    .poll(async () => (await stateOf(world, capture)).status, { timeout: 60_000 })
    .toBe('in_review');
  await stop();
});
