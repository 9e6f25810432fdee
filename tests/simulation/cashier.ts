import { saleTotal, shiftsApi, tendered } from '@companion/core';

import { SKUS } from './server';

/** Records what the screen said of a sale, if the app lived to say it. */
async function checkout({ model }, app, till, id, paying) {
  model.denied.delete(id);
  const outcome = await paying();
  if (!app.dead && !outcome.ok && !model.receipts.has(id) && till.ledger.unconfirmed?.id !== id)
    model.denied.add(id);
}

function fillCart({ chance }, { ringing, catalogue, cart }) {
  for (let count = chance.between(1, 3); count > 0; count--) {
    const sku = chance.pick(SKUS);
    const [product] = catalogue.byCode(sku);
    if (product)
      ringing.add(
        product,
        sku === 'TOMATO' ? `0.${chance.between(101, 999)}` : `${chance.between(1, 2)}`,
      );
  }
  if (chance.happens(0.1) && cart.lines[0])
    ringing.edit(0, { qty: cart.lines[0].qty, discount: 100, discountReason: 'Dented' });
}

async function sell(world, phone, till) {
  const { chance, model } = world;
  const { app } = phone;
  const { ringing, cart, selling } = till;
  selling.dismissReceipt();
  if (cart.parked.length > 0 && chance.happens(0.5)) ringing.resume(chance.pick(cart.parked).id);
  else fillCart(world, till);
  if (chance.happens(0.12)) return ringing.park();
  if (cart.tenders.length === 0 && chance.happens(0.25)) {
    const amount = chance.between(1, saleTotal(cart.lines) || 1);
    ringing.holdTenders([
      { method: 'mobile_money', amount, reference: `REF${chance.between(1, 40)}` },
    ]);
  }
  const due = Math.max(0, saleTotal(cart.lines) - tendered(cart.tenders, 'mobile_money'));
  const pay = () => selling.pay({ method: 'cash', amount: due + chance.pick([0, 0, 350]) });
  const { id } = cart;
  const doubleTap = chance.happens(0.1);
  if (app.dead) return undefined;
  await checkout(
    world,
    app,
    till,
    id,
    async () => (await Promise.all([pay(), doubleTap && pay()]))[0],
  );
  if (!app.dead && model.denied.has(id) && chance.happens(0.7)) ringing.clear();
  return undefined;
}

export const settleUnconfirmed = (world, phone, till) =>
  checkout(world, phone.app, till, till.ledger.unconfirmed.id, () =>
    till.selling.settleUnconfirmed(world.chance.pick(['finish', 'finish', 'cancel'])),
  );

async function prepare({ chance, server }, phone, till) {
  const { app, member } = phone;
  const { tills } = server.shops.find(({ tenantId }) => tenantId === member.tenantId);
  const live = server.rows("select id, registerId, deviceId from shifts where status != 'closed'");
  const free = tills.filter((id) => !live.some(({ registerId }) => registerId === id));
  const held = chance.pick(live.filter(({ registerId }) => tills.includes(registerId)));
  if (free.length > 0 || till.ledger.shift)
    await till.prepare({
      registerId: chance.pick(free) ?? tills[0],
      openingFloat: chance.between(0, 9000),
    });
  else
    await app.apis.get(member).attempt(shiftsApi.close, {
      params: { id: held.id },
      body: { force: true, reason: 'Stuck' },
    });
}

async function moveCash({ chance, model }, { app }, till) {
  const amount = chance.between(1, 5000);
  const outcome = await till.moveCash({
    direction: chance.pick(['in', 'out']),
    amount,
    reason: 'Change',
  });
  if (outcome.ok && !app.dead) model.cash.set(outcome.value.id, amount);
}

/** Closing by count promises that the server had every receipt of the shift. */
async function close({ model, server }, { app }, till) {
  const outcome = await till.close(0);
  if (!outcome.ok || app.dead) return;
  const [{ forcedBy }] = server.rows('select forcedBy from shifts where id = ?', outcome.value);
  const missing = ({ id, shiftId }) => shiftId === outcome.value && !model.onServer.has(id);
  if (!forcedBy && [...model.receipts.values()].some(missing))
    model.broken = 'A shift closed with a sale missing';
}

/** Whoever holds the phone does the next thing that their screen allows. */
export async function work(world, phone) {
  const { chance } = world;
  const { till, app } = phone;
  if (!till || app.busy.has(till)) return;
  const next = till.ledger.unconfirmed
    ? settleUnconfirmed
    : !till.ledger.usage.terms
      ? prepare
      : chance.happens(0.88)
        ? sell
        : chance.pick([moveCash, moveCash, close]);
  app.busy.add(till);
  await next(world, phone, till);
  app.busy.delete(till);
}
