import { randomUUID } from 'node:crypto';

import { salesApi, shiftsApi, toIso } from '@companion/core';

import { startShift } from '../testing/selling';

/** Builds a request on a shift that has one accepted sale and one rejected one. */
const onShift = (build) => async (world, shop) => {
  const till = await startShift(world, { shop });
  const sold = await till.sell({ MILK: 2 });
  const rejected = await till.sell({ PHONE: 1 });
  return {
    as: shop.cashier,
    ...(await build({ world, shop, till, id: till.shift.id, sold, rejected })),
  };
};

const online = (till) => till.sale({ MILK: 1 }, { createdOffline: false });
const noneSynced = {
  declined: ({ results }) => results.every(({ status }) => status !== 'synced'),
};

async function stray({ world, shop }) {
  await world.reply(shop.cashier, salesApi.sync, { body: { createdOffline: true } });
  return (await world.call(shop.manager, salesApi.strays)).items[0];
}

export const samples = [
  [shiftsApi.registers, onShift(() => ({}))],
  [shiftsApi.list, onShift(() => ({}))],
  [
    shiftsApi.prepare,
    async (_, shop) => ({ as: shop.cashier, body: { registerId: shop.tills[1], openingFloat: 0 } }),
  ],
  [shiftsApi.report, onShift(({ id }) => ({ params: { id } }))],
  [
    shiftsApi.close,
    onShift(({ id }) => ({ params: { id }, body: { force: true, reason: 'Lost phone' } })),
  ],
  [
    shiftsApi.syncEntries,
    onShift(({ id, world }) => ({
      body: {
        entries: [
          {
            kind: 'cash',
            id: randomUUID(),
            shiftId: id,
            direction: 'out',
            amount: 500,
            reason: 'Rider',
            createdAt: toIso(world.clock.now),
          },
        ],
      },
    })),
    noneSynced,
  ],
  [
    shiftsApi.checkIn,
    onShift(({ id }) => ({ body: { shiftId: id, unsyncedCount: 3 } })),
    { declined: ({ shift }) => shift === null },
  ],
  [salesApi.sync, onShift(({ till }) => ({ body: online(till) }))],
  [salesApi.syncBatch, onShift(({ till }) => ({ body: { sales: [online(till)] } })), noneSynced],
  [salesApi.list, onShift(({ id }) => ({ query: { shiftId: id } }))],
  [salesApi.get, onShift(({ sold }) => ({ params: { id: sold.id } }))],
  [
    salesApi.refund,
    onShift(({ sold, id }) => ({
      params: { id: sold.id },
      body: {
        shiftId: id,
        method: 'cash',
        lines: [{ index: 0, qty: '1' }],
        reason: 'Sour',
        restock: false,
      },
    })),
  ],
  [
    salesApi.void,
    onShift(({ sold, shop }) => ({
      as: shop.manager,
      params: { id: sold.id },
      body: { reason: 'Rung twice' },
    })),
  ],
  [
    salesApi.review,
    onShift(({ rejected, shop, id }) => ({
      as: shop.manager,
      params: { id: rejected.id },
      body: { outcome: 'returned', note: 'Given back', shiftId: id, method: 'cash' },
    })),
  ],
  [salesApi.strays, onShift(async (scene) => (await stray(scene)) && { as: scene.shop.manager })],
  [
    salesApi.reviewStray,
    onShift(async (scene) => ({
      as: scene.shop.manager,
      params: { id: (await stray(scene)).id },
      body: { note: 'Seen' },
    })),
  ],
];
