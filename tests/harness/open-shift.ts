import { createClient, saleTotal, salesApi, shiftsApi, tendered } from '@companion/core';
import { expect } from 'vitest';

import { createDevice } from './device';
import { openSession } from '../../apps/server/src/auth/sessions';
import { toProduct } from '../../apps/server/src/catalogue/products';
import { saveProducts } from '../../apps/server/src/catalogue/store';
import { openWorld } from '../../apps/server/src/testing/world';

export const HOUR = 3_600_000;

/**
 * The cashier's till on a prepared shift, against the real server. Set `link.reply` to answer in
 * the server's place, `link.lose` to answer after it has acted, and `link.delay` to hold replies.
 */
export async function openShift({
  register = 0,
  offline = true,
  plan,
  world,
  deviceId = 'phone',
} = {}) {
  world ??= await openWorld({ plan });
  const { shop } = world;
  world.clock.now = Date.now();
  const link = { sent: [] };
  const signIn = async () =>
    (link.token = await openSession(world.site, shop.cashier.user.id, {
      deviceId,
      deviceName: deviceId,
    }));
  await signIn();

  const api = createClient(async (request) => {
    link.sent.push(request);
    const instead = typeof link.reply === 'function' ? link.reply(request) : link.reply;
    if (instead) return instead;
    const { lose, delay } = link;
    const reply = await world.wireWith({
      token: link.token,
      membershipId: shop.cashier.membership.id,
    })(request);
    if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
    return lose ?? reply;
  });
  const device = createDevice(api);
  const till = await device.launch();
  expect(
    await till.prepare({ registerId: shop.tills[register], openingFloat: 100_000 }),
  ).toBeUndefined();
  await till.sync.run();
  const shiftId = till.ledger.shift.id;
  if (offline) {
    link.reply = 'offline';
    await till.sync.run();
  }

  const asManager = (route, input) => world.call(shop.manager, route, input);
  return {
    world,
    link,
    device,
    till,
    shiftId,
    signIn,
    asManager,
    onServer: async () => (await asManager(salesApi.list, { query: { limit: 200 } })).items,
    report: (id = shiftId) => asManager(shiftsApi.report, { params: { id } }),
    async reconnect(running = till) {
      Object.assign(link, { reply: undefined, lose: undefined, delay: undefined });
      await running.sync.run();
    },
    async changeProduct(sku, changes) {
      const row = await world.site.db
        .selectFrom('products')
        .selectAll()
        .where('id', '=', shop.productId(sku))
        .executeTakeFirst();
      await saveProducts(shop.owner, [{ ...toProduct(row), ...changes }]);
    },
  };
}

export const add = (till, sku, qty) => till.ringing.add(till.catalogue.byCode(sku)[0], qty);

export const payExact = ({ selling, cart }) =>
  selling.pay({
    method: 'cash',
    amount: saleTotal(cart.lines) - tendered(cart.tenders, 'mobile_money'),
  });

export async function sell(till, sku, qty) {
  expect(add(till, sku, qty)).toBeUndefined();
  const outcome = await payExact(till);
  expect(outcome.problem).toBeUndefined();
  return outcome.value;
}
