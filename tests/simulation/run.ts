import { shiftsApi } from '@companion/core';

import { settleUnconfirmed, work } from './cashier';
import { chanceFrom } from './chance';
import { asOwner, FAULTS } from './faults';
import { Model } from './model';
import { Phone } from './phone';
import { openServer } from './server';
import { Timeline } from './timeline';

const STEPS = 70;

async function trade(world) {
  const { chance, timeline, model, phones, fault, begin } = world;
  // Each seed draws its own kinds of fault, so that rare ones are sometimes dense.
  const kinds = Object.keys(FAULTS).filter((name, index) => index === 0 || chance.happens(0.45));
  for (const phone of phones) {
    await phone.signIn(phone.people[0]);
    phone.flakiness = chance.pick([0, 0.02, 0.08, 0.15]);
  }
  for (let step = 0; step < STEPS; step++) {
    const phone = chance.pick(phones);
    if (step > 5 && chance.happens(0.35)) {
      const name = chance.pick(kinds);
      if ((await FAULTS[name](world, phone)) !== false) fault(name);
      model.check();
    }
    if (!phone.person && chance.happens(0.5)) await phone.signIn(chance.pick(phone.people));
    begin(phone.app ? work(world, phone) : phone.launch());
    await timeline.advance(chance.pick([10, 300, 700, 1500, 2500]), model.check);
  }
}

/** The faults stop, and each person in turn signs in and leaves the phone alone, answering only what it asks. */
async function heal(world) {
  const { timeline, model, phones, begin } = world;
  await timeline.advance(8000, model.check);
  for (const phone of phones) {
    Object.assign(phone, { connected: true, flakiness: 0, full: false, writesLeft: Infinity });
    if (!phone.app) begin(phone.launch());
  }
  await timeline.advance(30_000, model.check);
  for (const turn of [0, 1]) {
    for (const phone of phones) {
      phone.signOut();
      await phone.signIn(phone.people[turn]);
      for (const till of phone.person.map((member) => phone.app.tills.get(member)))
        if (till.ledger.unconfirmed) begin(settleUnconfirmed(world, phone, till));
    }
    await timeline.advance(15_000, model.check);
  }
  await model.checkSettled(
    phones.flatMap(({ app }) => [...app.tills.values()]),
    ({ id, tenantId }) => asOwner(world, tenantId, shiftsApi.report, { params: { id } }),
  );
}

/** One seed's day. The same seed gives the same `trace`, a digest of every reply and its time. */
export async function simulate(seed) {
  const [chance, timeline] = [chanceFrom(seed), new Timeline()];
  const server = await openServer({ chance, timeline });
  const model = new Model(server, timeline);
  const faults = {};
  const world = {
    chance,
    timeline,
    server,
    model,
    fault: (name) => (faults[name] = (faults[name] ?? 0) + 1),
    begin: (task) => void task.catch((error) => (model.broken = `The till threw: ${error.stack}`)),
  };
  const { cashier, manager, owner } = server.members;
  world.phones = [
    new Phone(world, 'first', [cashier, manager]),
    new Phone(world, 'second', [owner, cashier]),
    new Phone(world, 'third', [manager, owner]),
  ];

  let violation;
  try {
    await trade(world);
    await heal(world);
  } catch (error) {
    violation = error.message;
  }
  server.close();
  return { seed, sales: model.receipts.size, faults, violation, trace: model.trace.digest('hex') };
}
