import { randomUUID } from 'node:crypto';

import { salesApi, shiftsApi, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { saveProducts } from '../catalogue/store';
import { SUNRISE } from '../demo/plans';
import { onHand, startShift } from '../testing/selling';
import { openWorld } from '../testing/world';

const ONLINE = { createdOffline: false };
const HOUR = 3_600_000;

async function openTill(options) {
  const world = await openWorld();
  const till = await startShift(world, options);
  const { cashier, manager } = world.shop;
  return {
    ...till,
    world,
    reply: (body) => world.reply(cashier, salesApi.sync, { body }),
    batch: async (sales) =>
      (await world.call(cashier, salesApi.syncBatch, { body: { sales } })).results,
    strays: async () => (await world.call(manager, salesApi.strays)).items,
    cancel: ({ id, shiftId, sequence, createdAt }) =>
      world.call(cashier, shiftsApi.syncEntries, {
        body: {
          entries: [{ kind: 'cancellation', id, shiftId, sequence, createdAt, cause: 'cancelled' }],
        },
      }),
  };
}

describe('a sale is stored once', () => {
  test('when it is sent several times at once, again later, and twice in a batch', async () => {
    const { world, sale, sync, batch, sales } = await openTill();
    const [first, second] = [sale({ MILK: 2 }), sale({ BREAKFAST: 1 })];
    const verdicts = [
      ...(await Promise.all([1, 2, 3, 4].map(() => sync(first)))),
      await sync(first),
    ];
    expect(verdicts).toEqual(Array(5).fill({ id: first.id, status: 'synced', flags: [] }));
    await batch([second, first, second]);
    expect(await sales()).toHaveLength(2);
    expect([await onHand(world, 'MILK'), await onHand(world, 'BREAD')]).toEqual(['196', '119']);
  });

  test('when a slow online sale comes again as an offline one', async () => {
    const { world, sale, sync } = await openTill();
    const slow = sale({ MILK: 1 }, ONLINE);
    await sync(slow);
    expect((await sync({ ...slow, createdOffline: true })).status).toBe('synced');
    expect(await onHand(world, 'MILK')).toBe('199');
  });

  test('when its id comes back with other contents, which are kept for review', async () => {
    const { sale, sell, reply, sales, strays } = await openTill();
    const { id } = await sell({ MILK: 1 });
    const other = sale({ MILK: 5 }, { id });
    expect(await reply(other)).toMatchObject({ status: 409, body: { code: 'id_reused' } });
    await reply(other);
    expect(await sales()).toMatchObject([{ id, total: 6000 }]);
    expect((await strays()).map(({ contents }) => JSON.parse(contents))).toEqual([other]);
  });
});

describe('an offline sale is rejected', () => {
  test.each([
    ['offline_disabled', 2, { MILK: 1 }, {}],
    ['offline_window', 0, { MILK: 1 }, { createdAt: '2026-03-04T19:00:00Z' }],
    ['sale_limit', 1, { MILK: 84 }, {}],
    ['allocation', 1, { MILK: 1, GAS: 3 }, {}],
    ['blocked_item', 0, { MILK: 1, SNACK: 1 }, {}],
    ['unknown_product', 0, { MILK: 1, SALT: { productId: randomUUID() } }, {}],
    ['bad_totals', 0, { MILK: 1 }, { total: 5999 }],
    ['bad_totals', 0, { MILK: 1 }, { change: 1 }],
    [
      'bad_totals',
      0,
      { MILK: { qty: '999999999', unitPrice: 10 ** 12 } },
      { total: 1, payments: [] },
    ],
  ])('as %s, is kept, and moves no stock', async (code, till, items, changes) => {
    const { world, sale, sync, sales } = await openTill({ till });
    const sent = sale(items, changes);
    const verdict = await sync(sent);
    expect(verdict).toMatchObject({ status: 'rejected', reason: { code } });
    expect(await sync(sent)).toEqual(verdict);
    expect(await sales()).toMatchObject([{ id: sent.id, status: 'rejected' }]);
    expect(await onHand(world, 'MILK')).toBe('200');
  });

  test('only once the offline total is passed, whatever was sold online', async () => {
    const { sell } = await openTill({ till: 1 });
    const atLimit = { MILK: { unitPrice: 500_000 } };
    await sell({ GAS: 3 }, ONLINE);
    for (let n = 0; n < 4; n++) expect((await sell(atLimit)).status).toBe('synced');
    expect((await sell({ MILK: { unitPrice: 1 } })).reason.code).toBe('offline_total');
  });

  test('once earlier offline sales have used the allocation, but not for online ones', async () => {
    const { sell, sale, batch } = await openTill({ till: 1 });
    await sell({ GAS: 3 }, ONLINE);
    await sell({ GAS: 1 });
    expect(await batch([sale({ GAS: 1 }), sale({ GAS: 1 })])).toMatchObject([
      { status: 'synced' },
      { status: 'rejected', reason: { code: 'allocation' } },
    ]);
  });

  test('by the time of the sale, so Friday’s sale syncs on Monday', async () => {
    const { world, sale, sync } = await openTill();
    const friday = sale({ MILK: 1 }, { createdAt: toIso(world.clock.now + 11 * HOUR) });
    world.clock.now += 72 * HOUR;
    expect(await sync(friday)).toMatchObject({ status: 'synced', flags: [] });
  });
});

describe('an offline sale is accepted and flagged', () => {
  test.each([
    ['price_differs', { MILK: { unitPrice: 5000 } }],
    ['stock_negative', { GAS: 13 }],
  ])('as %s', async (flag, items) => {
    const { sell } = await openTill();
    expect(await sell(items)).toMatchObject({ status: 'synced', flags: [flag] });
  });

  test('as product_archived', async () => {
    const { world, sell } = await openTill();
    const milk = SUNRISE.products.find(({ sku }) => sku === 'MILK');
    await saveProducts(world.shop.owner, [
      { ...milk, tracking: 'none', category: 'general', comboItems: [], archived: true },
    ]);
    expect(await sell({ MILK: 1 })).toMatchObject({
      status: 'synced',
      flags: ['product_archived'],
    });
  });

  test('as duplicate_reference, whatever the case and spacing', async () => {
    const { sell } = await openTill();
    const pay = (reference) =>
      sell({ MILK: 1 }, { payments: [{ method: 'mobile_money', amount: 6000, reference }] });
    expect((await pay('UC5AB12CD3')).flags).toEqual([]);
    expect(await pay('uc5ab 12cd3')).toMatchObject({
      status: 'synced',
      flags: ['duplicate_reference'],
    });
  });
});

describe('a batch', () => {
  test('gives each sale its own result, in order, and keeps those that fit nowhere', async () => {
    const { world, sale, batch, strays } = await openTill();
    const results = await batch([
      sale({ MILK: 1 }),
      sale({ MILK: 1 }, { lines: 'none' }),
      sale({ MILK: 1 }, { shiftId: randomUUID() }),
      null,
      sale({ MILK: { unitPrice: 1 } }, ONLINE),
      sale({ MILK: 1 }),
    ]);
    expect(results.map(({ status, reason }) => [status, reason?.code])).toEqual([
      ['synced', undefined],
      ['rejected', 'malformed'],
      ['rejected', 'unknown_shift'],
      ['refused', 'malformed'],
      ['refused', 'price_changed'],
      ['synced', undefined],
    ]);
    expect(await strays()).toHaveLength(2);
    expect(await onHand(world, 'MILK')).toBe('198');
  });

  test('is not blocked by a record nested too deeply to keep', async () => {
    const { world, sale } = await openTill();
    const nested = '['.repeat(200_000) + ']'.repeat(200_000);
    const sales = [`{"createdOffline":true,"lines":${nested}}`, JSON.stringify(sale({ MILK: 1 }))];
    const { body } = await world.reply(world.shop.cashier, salesApi.syncBatch, {
      body: Buffer.from(`{"sales":[${sales}]}`),
    });
    expect(body.results).toMatchObject([{ reason: { code: 'malformed' } }, { status: 'synced' }]);
  });

  test('is not blocked by a combo that takes more stock than can be counted', async () => {
    const { world, sale, batch } = await openTill();
    const qty = '999999999';
    const part = {
      productId: world.shop.productId('MILK'),
      qty,
      category: 'general',
      tracking: 'none',
    };
    const huge = sale({ BREAKFAST: { qty, unitPrice: 0, comboItems: [part] } });
    expect(await batch([huge, sale({ MILK: 1 })])).toMatchObject([
      { status: 'rejected', reason: { code: 'bad_totals' } },
      { status: 'synced' },
    ]);
    const accepting = await world.reply(world.shop.manager, salesApi.review, {
      params: { id: huge.id },
      body: { outcome: 'accepted', note: 'Seen' },
    });
    expect(accepting.status).toBe(422);
    expect(await onHand(world, 'MILK')).toBe('199');
  });

  test('of more than 100 sales is refused whole', async () => {
    const { sale, batch, sales } = await openTill();
    await expect(batch(Array.from({ length: 101 }, () => sale({ MILK: 1 })))).rejects.toThrow(
      'at most 100',
    );
    expect(await sales()).toEqual([]);
  });
});

test.each([
  ['price_changed', { MILK: { unitPrice: 5000 } }, {}],
  ['bad_totals', { MILK: 1 }, { change: 1 }],
  ['malformed', { MILK: 1 }, { payments: [{ method: 'cheque', amount: 6000 }] }],
])(
  'an online sale refused as %s gets 422 and leaves nothing behind',
  async (code, items, changes) => {
    const { world, sale, reply } = await openTill();
    const before = await world.dump();
    expect(await reply(sale(items, { ...ONLINE, ...changes }))).toMatchObject({
      status: 422,
      body: { code },
    });
    expect(await world.dump()).toEqual(before);
  },
);

test.each(['before', 'after'])(
  'a cancellation that arrives %s its sale undoes it, once',
  async (order) => {
    const { world, sale, sync, reply, cancel, report, sales } = await openTill();
    const unconfirmed = sale({ MILK: 2 }, ONLINE);
    if (order === 'after') await sync(unconfirmed);
    await cancel(unconfirmed);
    await cancel(unconfirmed);
    expect(await reply(unconfirmed)).toMatchObject({ status: 422, body: { code: 'cancelled' } });
    expect(await sales()).toEqual([]);
    expect(await onHand(world, 'MILK')).toBe('200');
    expect(await report()).toMatchObject({
      expectedCash: 100_000,
      unusedNumbers: [{ receiptNumber: 'R1-1-0001', cause: 'cancelled' }],
    });
  },
);

test('a cancellation cannot undo a sale whose receipt was given offline', async () => {
  const { sale, sync, cancel, report } = await openTill();
  const receipted = sale({ MILK: 2 });
  await sync(receipted);
  await cancel(receipted);
  expect(await report()).toMatchObject({ saleCount: 1, expectedCash: 112_000, unusedNumbers: [] });
});

test('paging gives each sale once, newest first, though times repeat and new sales arrive', async () => {
  const { world, sale, sell, batch } = await openTill();
  const sent = [0, 0, 0, 0, 1, 1, 2].map((minute) =>
    sale({ MILK: 1 }, { createdAt: toIso(world.clock.now + minute * 60_000) }),
  );
  await batch(sent);
  world.clock.now += HOUR;
  const seen = [];
  let cursor;
  do {
    const page = await world.call(world.shop.cashier, salesApi.list, {
      query: { limit: 2, cursor },
    });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await sell({ MILK: 1 });
  } while (cursor);
  expect(seen.map(({ id }) => id).sort()).toEqual(sent.map(({ id }) => id).sort());
  expect(seen.map(({ createdAt }) => createdAt)).toEqual(
    sent.map(({ createdAt }) => createdAt).reverse(),
  );
});
