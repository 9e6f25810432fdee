import { randomUUID } from 'node:crypto';

import { LIMITS, toIso, warehouseApi } from '@companion/core';
import { expect, test } from 'vitest';

import { SUNRISE } from '../demo/plans';
import { onHand, startShift } from '../testing/selling';
import { draftOf, limitTo, submit } from '../testing/warehouse';
import { openWorld } from '../testing/world';

const post = (world, { id }, { as = world.shop.manager, key } = {}) =>
  world.reply(as, warehouseApi.post, { params: { id }, body: {}, key });

async function posted(world, draft) {
  const { status, body } = await post(world, await submit(world, draft));
  expect(status, body.detail).toBe(200);
  return body;
}

const later = (world) => (world.clock.now += 600_000);

const numbers = async (world, as, query) =>
  (await world.call(as, warehouseApi.list, { query })).items.map((doc) => doc.number);

test('a document is stored once however often it is sent, and moves nothing yet', async () => {
  const world = await openWorld();
  const draft = draftOf(world, 'receiving', { MILK: '10.50' });
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => submit(world, draft)));
  expect(repeats).toEqual([first, first]);
  expect(first).toMatchObject({
    status: 'submitted',
    locationName: SUNRISE.store,
    submittedByName: 'Demo Storekeeper',
    lines: [{ name: 'Fresh milk 500 ml', sku: 'MILK', qty: '10.5', onHand: '200' }],
  });

  const body = { ...draft, note: 'Changed' };
  const changed = await world.reply(world.shop.warehouse, warehouseApi.submit, { body });
  expect(changed.body.code).toBe('id_reused');
  await post(world, first);
  expect((await submit(world, draft)).status).toBe('posted');
  expect(await numbers(world, world.shop.warehouse)).toEqual([1]);
});

test('a document posts once under simultaneous posts, and a retried key gets its answer', async () => {
  const world = await openWorld();
  const doc = await submit(world, draftOf(world, 'receiving', { MILK: 10 }));
  const keys = Array.from({ length: 8 }, () => randomUUID());
  const replies = await Promise.all(keys.map((key) => post(world, doc, { key })));
  expect(replies.filter(({ body }) => body.code === 'already_decided')).toHaveLength(7);
  const won = replies.findIndex(({ status }) => status === 200);
  expect(await post(world, doc, { key: keys[won] })).toEqual(replies[won]);
  expect(await onHand(world, 'MILK')).toBe('210');
});

test('posting and rejecting need stock.post, and a rejected document never moves stock', async () => {
  const world = await openWorld();
  const { warehouse, manager } = world.shop;
  const doc = await submit(world, draftOf(world, 'adjustment', { MILK: -5 }));
  const reject = (as, comment) =>
    world.reply(as, warehouseApi.reject, { params: { id: doc.id }, body: { comment } });
  expect((await post(world, doc, { as: warehouse })).status).toBe(403);
  expect((await reject(warehouse, 'Wrong')).status).toBe(403);
  expect((await reject(manager, ' ')).status).toBe(422);
  expect((await reject(manager, 'Found them')).body).toMatchObject({
    status: 'rejected',
    comment: 'Found them',
    decidedByName: 'Demo Manager',
  });
  expect((await post(world, doc)).body.code).toBe('already_decided');
  expect(await onHand(world, 'MILK')).toBe('200');
});

test('an adjustment moves stock both ways', async () => {
  const world = await openWorld();
  await posted(world, draftOf(world, 'adjustment', { MILK: -200, TOMATO: 0.125 }));
  expect([await onHand(world, 'MILK'), await onHand(world, 'TOMATO')]).toEqual(['0', '75.125']);
});

test('a transfer moves both sides together, or neither', async () => {
  const world = await openWorld();
  const both = async (sku) => [
    await onHand(world, sku),
    await onHand(world, sku, world.shop.warehouseId),
  ];
  const transfer = () => submit(world, draftOf(world, 'transfer_request', { MILK: 20, GAS: 8 }));
  const docs = [await transfer(), await transfer()];
  const replies = await Promise.all(docs.map((doc) => post(world, doc)));

  expect(replies.find(({ status }) => status !== 200).body).toMatchObject({
    code: 'not_enough_stock',
    detail: expect.stringContaining('Gas refill'),
    ids: [world.shop.productId('GAS')],
  });
  expect(await both('MILK')).toEqual(['180', '420']);
  expect(await both('GAS')).toEqual(['4', '32']);
  expect(await numbers(world, world.shop.manager, { status: 'submitted' })).toHaveLength(1);
});

test('later sales survive a count, line by line, and uncounted is not zero', async () => {
  const world = await openWorld();
  const till = await startShift(world);
  const count = draftOf(world, 'count', { MILK: 150, SALT: 0 });
  later(world);
  await till.sell({ MILK: 3, BREAD: 2 });
  later(world);
  count.lines.push(...draftOf(world, 'count', { BREAD: 100 }).lines);
  later(world);
  await till.sell({ MILK: 1, BREAD: 1 });

  const { lines } = await posted(world, count);
  expect(lines.map((line) => line.onHand)).toEqual(['146', '0', '99']);
  expect(await onHand(world, 'EGGS')).toBe('80');
});

test('a late upload deducts only what the count has not seen', async () => {
  const world = await openWorld();
  const till = await startShift(world);
  const before = till.sale({ MILK: 5 });
  later(world);
  const count = draftOf(world, 'count', { MILK: 195 });
  later(world);
  const after = till.sale({ MILK: 2 });
  later(world);
  await posted(world, count);
  for (const sale of [before, after]) expect((await till.sync(sale)).status).toBe('synced');
  expect(await onHand(world, 'MILK')).toBe('193');
});

test.each(['older', 'newer'])('a second count never deducts twice (%s first)', async (first) => {
  const world = await openWorld();
  const till = await startShift(world);
  const counts = [];
  for (const found of [190, 185]) {
    later(world);
    counts.push(draftOf(world, 'count', { MILK: found }));
    later(world);
    await till.sell({ MILK: 4 });
  }
  for (const count of first === 'older' ? counts : counts.reverse()) await posted(world, count);
  expect(await onHand(world, 'MILK')).toBe('181');
});

test('a write-off that a count has seen is not deducted again when it is posted', async () => {
  const world = await openWorld();
  const spoiled = await submit(world, draftOf(world, 'adjustment', { MILK: -6 }));
  later(world);
  await posted(world, draftOf(world, 'count', { MILK: 194 }));
  later(world);
  expect((await post(world, spoiled)).body.lines[0].onHand).toBe('194');
});

test('a count from a clock that runs a little fast does not swallow the next sale', async () => {
  const world = await openWorld();
  const till = await startShift(world);
  const count = draftOf(world, 'count', { MILK: 100 });
  count.lines[0].countedAt = toIso(world.clock.now + 120_000);
  await posted(world, count);
  world.clock.now += 1000;
  await till.sell({ MILK: 1 });
  expect(await onHand(world, 'MILK')).toBe('99');
});

test('a bad document is refused at the field at fault, and nothing is stored', async () => {
  const world = await openWorld();
  const withLine = (type, changes) => {
    const draft = draftOf(world, type, { MILK: 1 });
    return { ...draft, lines: [{ ...draft.lines[0], ...changes }] };
  };
  const cases = [
    [withLine('receiving', { qty: '-1' }), 'lines.0.qty'],
    [withLine('receiving', { productId: randomUUID() }), 'lines.0.productId'],
    [withLine('count', { countedAt: undefined }), 'lines.0.countedAt'],
    [withLine('count', { countedAt: toIso(world.clock.now + 3_600_000) }), 'lines.0.countedAt'],
    [draftOf(world, 'receiving', { MILK: 1, BREAKFAST: 1 }), 'lines.1.productId'],
    [draftOf(world, 'count', {}), 'lines'],
  ];
  for (const [body, path] of cases) {
    const reply = await world.reply(world.shop.warehouse, warehouseApi.submit, { body });
    expect([reply.status, reply.body.errors[0].path]).toEqual([422, path]);
  }
  expect(await numbers(world, world.shop.manager)).toEqual([]);
});

test('permitted locations hold for every route, at both ends of a transfer', async () => {
  const world = await openWorld();
  const { manager, storeId, warehouseId } = world.shop;
  await submit(world, draftOf(world, 'receiving', { MILK: 1 }));
  const outside = [
    draftOf(world, 'receiving', { MILK: 1 }, { locationId: warehouseId }),
    draftOf(world, 'transfer_request', { MILK: 1 }),
    draftOf(
      world,
      'transfer_request',
      { MILK: 1 },
      { locationId: warehouseId, toLocationId: storeId },
    ),
  ];
  await limitTo(world, manager, storeId);
  for (const draft of outside) {
    expect((await world.reply(manager, warehouseApi.submit, { body: draft })).status).toBe(403);
    const { id } = await submit(world, draft);
    for (const route of [warehouseApi.post, warehouseApi.reject]) {
      const input = { params: { id }, body: { comment: 'No' } };
      expect((await world.reply(manager, route, input)).status).toBe(403);
    }
    expect((await world.reply(manager, warehouseApi.get, { params: { id } })).status).toBe(403);
  }
  expect(await numbers(world, manager)).toEqual([1]);
});

test('the list pages newest first, and filters by status', async () => {
  const world = await openWorld();
  const { warehouse } = world.shop;
  for (const send of [posted, submit, posted])
    await send(world, draftOf(world, 'receiving', { MILK: 1 }));
  const page = await world.call(warehouse, warehouseApi.list, { query: { limit: 2 } });
  expect(page.items.map((doc) => doc.number)).toEqual([3, 2]);
  expect(await numbers(world, warehouse, { cursor: page.nextCursor })).toEqual([1]);
  expect(await numbers(world, warehouse, { status: 'posted' })).toEqual([3, 1]);
});

test('a count of the most lines allowed keeps what moved after it', async () => {
  const skus = Array.from({ length: LIMITS.lines }, (_, index) => `P${index}`);
  const products = skus.map((sku) => ({ sku, name: sku, price: 100, stock: 9 }));
  const world = await openWorld({ plan: { products, scarce: 'P0' } });
  const each = (qty) => Object.fromEntries(skus.map((sku) => [sku, qty]));
  const count = draftOf(world, 'count', each(5));
  later(world);
  await posted(world, draftOf(world, 'receiving', each(2)));
  const { lines } = await posted(world, count);
  expect(lines.map((line) => line.onHand)).toEqual(skus.map(() => '7'));
});
