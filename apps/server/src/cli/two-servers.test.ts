import { salesApi } from '@companion/core';
import { expect, test } from 'vitest';

import { scratchStorage, start } from '../testing/command';
import { remoteManager } from '../testing/remote';

// On one PostgreSQL database when TEST_DATABASE_URL is set, and otherwise on one SQLite file.
test('two server processes, sent the same sales at once, store one copy', async () => {
  const storage = await scratchStorage();
  const servers = [await start('demo', ...storage), await start('demo', ...storage)];
  const manager = await remoteManager(() => servers[0].address);
  const clients = servers.map(({ address }) => manager.clientAt(() => address));
  const shift = await manager.openShift();
  const stock = await shift.onHand();

  const sent = [];
  for (let round = 0; round < 25; round++) {
    const sales = Array.from({ length: 6 }, shift.sale);
    sent.push(...sales.map(({ id }) => id));
    const answers = await Promise.all(
      clients.flatMap((api, n) => [
        api
          .call(salesApi.syncBatch, {
            body: { sales: n ? sales.slice(3).reverse() : sales.slice(3) },
          })
          .then(({ results }) => results),
        ...sales.map((body) => api.call(salesApi.sync, { body })),
      ]),
    );
    expect(answers.flat().map(({ status }) => status)).toEqual(Array(18).fill('synced'));
  }

  expect(await shift.storedIds()).toEqual(sent.sort());
  expect(await shift.onHand()).toBe(stock - sent.length);
  expect(await shift.report()).toMatchObject({ expectedCash: sent.length * shift.price });
});
