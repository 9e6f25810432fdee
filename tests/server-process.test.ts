import { setTimeout } from 'node:timers/promises';

import { salesApi } from '@companion/core';
import { expect, test, vi } from 'vitest';

import { crashingServer } from './harness/server-process';
import { remoteManager } from '../apps/server/src/testing/remote';

const KILLS = 50;
const BATCH_SIZES = [1, 1, 1, 1, 5, 20];

test('a server killed 50 times under load loses and doubles no acknowledged sale', async () => {
  const server = await crashingServer();
  const { api, openShift } = await remoteManager(server.address);
  const shift = await openShift();
  const stock = await shift.onHand();
  const acknowledged = [];
  let [selling, cut] = [true, 0];

  // A sale is never sent again once acknowledged, so a retry cannot hide its loss.
  async function sell(size) {
    while (selling) {
      const sales = Array.from({ length: size }, shift.sale);
      const verdicts = await server.persist(
        async () =>
          size === 1
            ? [await api.call(salesApi.sync, { body: sales[0] })]
            : (await api.call(salesApi.syncBatch, { body: { sales } })).results,
        () => cut++,
      );
      expect(verdicts).toMatchObject(sales.map(({ id }) => ({ id, status: 'synced' })));
      acknowledged.push(...sales.map(({ id }) => id));
    }
  }

  async function kill() {
    for (let round = 0; round < KILLS; round++) {
      const before = acknowledged.length;
      await vi.waitUntil(() => acknowledged.length > before, { interval: 1, timeout: 30_000 });
      await setTimeout((round * 37) % 100);
      await server.crash();
    }
    selling = false;
  }
  await Promise.all([kill(), ...BATCH_SIZES.map(sell)]);

  expect(cut).toBeGreaterThanOrEqual(KILLS);
  expect(await shift.storedIds()).toEqual(acknowledged.sort());
  expect(await shift.onHand()).toBe(stock - acknowledged.length);
  expect(await shift.report()).toMatchObject({
    saleCount: acknowledged.length,
    expectedCash: acknowledged.length * shift.price,
  });
}, 300_000);
