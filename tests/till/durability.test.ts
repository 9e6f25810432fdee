import { createClient, salesApi, toRequest, catalogueApi } from '@companion/core';
import { Requests } from '@companion/till';
import { describe, expect, test } from 'vitest';

import { markRestored } from '../../apps/server/src/backup/aftermath';
import { add, HOUR, openShift, payExact, sell } from '../harness/open-shift';

const FORBIDDEN = {
  type: 'about:blank',
  title: 'No',
  status: 403,
  code: 'forbidden',
  detail: 'No',
};
const uploads = (link) => link.sent.filter(({ url }) => url === '/sales/sync-batch');

describe('an upload', () => {
  test.each([
    ['a 500', { status: 500, body: '' }, 5],
    ['a timeout', 'timeout', 5],
    ['a captive portal', { status: 200, body: '<h1>Sign in</h1>' }, 5],
    ['a reply that names another record', { status: 200, body: { results: [] } }, 5],
    ['a 403', { status: 403, body: FORBIDDEN }, 1],
  ])('that meets %s fails after its share of tries, and is kept', async (_, reply, tries) => {
    const { link, till, reconnect, onServer } = await openShift();
    const { id } = await sell(till, 'MILK');
    link.reply = reply;
    for (let attempt = 0; attempt < tries; attempt++) {
      expect(till.ledger.items.get(id).upload).toBe('pending');
      await till.sync.run();
    }
    expect(till.ledger.items.get(id)).toMatchObject({
      upload: 'failed',
      lastError: expect.any(String),
    });
    await reconnect();
    expect(await onServer()).toHaveLength(1);
  });

  test('that is rate limited counts no failure, and waits as long as it was asked', async () => {
    const { link, till, onServer } = await openShift();
    const { id } = await sell(till, 'MILK');
    link.reply = { status: 429, body: '', retryAfter: '3' };
    await till.sync.run();
    link.reply = undefined;
    await new Promise((resolve) => setTimeout(resolve, 2200));
    expect([till.ledger.items.get(id).attempts, uploads(link)]).toEqual([0, []]);
    await expect.poll(onServer, { timeout: 20_000 }).toHaveLength(1);
  });

  test('that is too large is halved, and one that breaks the server holds up no other', async () => {
    const { link, till, onServer } = await openShift();
    const sales = [];
    for (let count = 0; count < 40; count++) sales.push(await sell(till, 'MATCHES'));
    link.reply = ({ body: { sales: batch = [] } }) =>
      batch.length > 10
        ? { status: 413, body: '' }
        : batch.some(({ id }) => id === sales[3].id) && { status: 500, body: '' };
    await till.sync.run();
    expect([(await onServer()).length, [...till.ledger.unsynced.keys()]]).toEqual([
      39,
      [sales[3].id],
    ]);
  });

  test('that is too slow for the link shrinks, and neither holds up cash nor takes the till offline', async () => {
    const { link, till, onServer, report } = await openShift();
    for (let count = 0; count < 60; count++) await sell(till, 'MATCHES');
    await till.moveCash({ direction: 'out', amount: 500, reason: 'Airtime' });
    link.reply = ({ body }) => body.sales?.length > 10 && 'timeout';
    await till.sync.run();
    expect([till.sync.online, (await report()).cashOut]).toEqual([true, 500]);
    for (let round = 0; round < 8; round++) await till.sync.run();
    expect(await onServer()).toHaveLength(60);
  });

  test('of a departed cashier’s queue by a manager keeps the sales the cashier’s', async () => {
    const { till, world, reconnect, onServer } = await openShift();
    const { id } = await sell(till, 'MILK');
    await till.moveCash({ direction: 'out', amount: 500, reason: 'Airtime' });
    await world.site.db
      .deleteFrom('memberships')
      .where('id', '=', world.shop.cashier.membership.id)
      .execute();
    await reconnect();
    expect(till.ledger.items.get(id).upload).toBe('failed');
    await till.sync.uploadAs(createClient(world.wireOf(world.shop.warehouse)));
    expect(till.ledger.unsynced.size).toBe(2);
    await till.sync.uploadAs(createClient(world.wireOf(world.shop.manager)));
    expect([till.ledger.unsynced.size, await onServer()]).toMatchObject([
      0,
      [{ cashierName: 'Demo Cashier' }],
    ]);
  });
});

describe('on the device', () => {
  test('a full disk gives no receipt, and the cart stays', async () => {
    const { till, device } = await openShift();
    add(till, 'MILK');
    device.full = true;
    expect([(await payExact(till)).problem, till.selling.receipt]).toEqual([
      { code: 'storage' },
      undefined,
    ]);
    expect(till.ringing.park()).toEqual({ code: 'storage' });
    device.full = false;
    expect((await payExact(till)).value.receiptNumber).toBe('R1-1-0001');
  });

  test('a commit that is stored but reports an error gives its receipt, whatever is written next', async () => {
    const { till, device } = await openShift();
    device.afterWrite = async () => {
      device.afterWrite = undefined;
      void till.sync.run();
      await new Promise((resolve) => setTimeout(resolve, 20));
      throw new Error('I/O error');
    };
    const numbers = [await sell(till, 'MILK'), await sell(till, 'MILK')].map(
      (one) => one.receiptNumber,
    );
    expect(numbers).toEqual(['R1-1-0001', 'R1-1-0002']);
  });

  test.each([
    ['the journal is lost', ({ rows }) => rows.clear()],
    [
      'its journal record is damaged',
      ({ rows }, id) => rows.set(id, { ...rows.get(id), body: '{"v":' }),
    ],
    ['the mirror is lost', ({ mirror }) => mirror.clear()],
  ])('a sale survives when %s, and has two copies again', async (_, harm) => {
    const { till, device, reconnect, onServer } = await openShift();
    const { id } = await sell(till, 'MILK');
    harm(device, id);
    const relaunched = await device.launch();
    expect(JSON.parse(device.mirror.get(id))).toEqual(JSON.parse(device.rows.get(id).body));
    await reconnect(relaunched);
    expect(await onServer()).toMatchObject([{ id }]);
  });

  test('a record damaged in both stores stops the shift’s selling, and goes to a manager as it is', async () => {
    const { till, device, reconnect, asManager } = await openShift();
    const { id } = await sell(till, 'MILK');
    const torn = device.rows.get(id).body.slice(0, 300);
    device.rows.set(id, { ...device.rows.get(id), body: torn });
    device.mirror.set(id, '{');
    const relaunched = await device.launch();
    add(relaunched, 'MILK');
    expect((await payExact(relaunched)).problem.code).toBe('shift_incomplete');
    await reconnect(relaunched);
    const [stray] = (await asManager(salesApi.strays, {})).items;
    expect([JSON.parse(stray.contents).damagedOnDevice, device.rows.get(id).body]).toEqual([
      torn,
      torn,
    ]);
    expect((await relaunched.close(0)).ok).toBe(true);
  });

  test('pruning takes only sales acknowledged 30 days ago, and none of the live shift', async () => {
    const { till, link, device, world, signIn, reconnect } = await openShift({ offline: false });
    const old = await sell(till, 'MILK');
    await till.close(0);
    world.clock.now += HOUR;
    await till.prepare({ registerId: world.shop.tills[0], openingFloat: 0 });
    const live = await sell(till, 'MILK');
    link.reply = 'offline';
    const unsent = await sell(till, 'MILK');
    const kept = () => [old, live, unsent].map(({ id }) => device.rows.has(id));

    // The device's own clock counts for nothing here.
    device.skew = 400 * 24 * HOUR;
    link.reply = ({ url }) => url === '/sales/sync-batch' && 'offline';
    await till.sync.run();
    expect(kept()).toEqual([true, true, true]);
    world.clock.now += 31 * 24 * HOUR;
    await signIn();
    await till.sync.run();
    expect(kept()).toEqual([false, true, true]);
    await reconnect();
  });
});

test('a restored server is sent what it had acknowledged, even an online sale that it would now refuse', async () => {
  const { till, world, signIn, changeProduct, onServer, report } = await openShift({
    offline: false,
  });
  const sales = [await sell(till, 'MILK'), await sell(till, 'TEA')];
  await till.moveCash({ direction: 'in', amount: 700, reason: 'Coins' });
  await till.sync.run();
  for (const table of ['sales', 'cashMovements']) await world.site.db.deleteFrom(table).execute();
  await changeProduct('TEA', { price: 1 });
  await markRestored(world.site);
  await signIn();
  await till.sync.run();
  await till.sync.run();
  const [tea, milk] = [sales[1], sales[0]].map(({ id, sale }) => ({
    id,
    total: sale.total,
    status: 'synced',
  }));
  expect((await onServer()).sort((a, b) => b.total - a.total)).toMatchObject([tea, milk]);
  expect((await report()).expectedCash).toBe(100_000 + 6000 + 14_500 + 700);
});

describe('other work', () => {
  const draft = (id, name) => ({
    id,
    type: 'note',
    title: name,
    screen: '/',
    request: { method: 'post', url: '/notes', body: { name } },
  });

  test('edited while it uploads is sent again, and work with no request never is', async () => {
    const { till, link } = await openShift();
    const names = [];
    link.reply = ({ url, body }) => {
      if (url !== '/notes') return false;
      if (names.push(body.name) === 1) void till.work.keep(draft('a', 'second'));
      return { status: 200, body: { id: 'a' } };
    };
    await till.work.keep({ ...draft('b', 'count'), request: undefined });
    await till.work.keep(draft('a', 'first'));
    await expect.poll(() => [...till.ledger.unsynced.keys()]).toEqual(['b']);
    expect(names).toEqual(['first', 'second']);
  });

  test('a write with no answer is sent again as it was, under its key, and happens once', async () => {
    const { world } = await openShift();
    const values = new Map();
    const store = {
      getString: (key) => values.get(key),
      set: (key, text) => values.set(key, text),
      remove: (key) => values.delete(key),
    };
    const wire = world.wireOf(world.shop.manager);
    const adding = (name) => toRequest(catalogueApi.addCustomer, { body: { name } });
    const deaf = new Requests(
      store,
      createClient((request) => wire(request).then(() => 'timeout')),
      () => 'key-1',
    );
    expect((await deaf.send('form', adding('Quarry'))).ok).toBe(false);
    const reopened = new Requests(store, createClient(wire), () => 'key-2');
    expect((await reopened.send('form', adding('Quarry again'))).value.name).toBe('Quarry');
    const { items } = await world.call(world.shop.manager, catalogueApi.customers, {
      query: { q: 'quarry' },
    });
    expect([items.length, values.size]).toEqual([1, 0]);
  });
});
