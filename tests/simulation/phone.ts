import { createClient } from '@companion/core';
import { openTill } from '@companion/till';

import { carry } from './network';
import { emptyStores, portsOver } from '../harness/device';

const NEVER = new Promise(() => undefined);

/** A phone that several people use. Its stores outlive the app, which may be killed at any write. */
export class Phone {
  connected = true;
  flakiness = 0;
  full = false;
  skew = 0;
  writesLeft = Infinity;
  /** Each of the two stores holds all unsynced work, so either may be lost. */
  sound = true;
  stores = new Map();

  constructor(world, name, people) {
    Object.assign(this, { world, name, people });
    for (const member of people.flat()) this.stores.set(member, emptyStores());
  }

  async signIn(person) {
    this.token = await this.world.server.signIn(person[0].userId, this.name);
    this.person = person;
    this.member = person[0];
    this.catchUp();
  }

  signOut() {
    this.person = this.token = undefined;
    for (const till of this.app?.tills.values() ?? []) till.sync.pause();
  }

  catchUp() {
    for (const member of this.person ?? []) void this.app?.tills.get(member)?.sync.run();
  }

  /** The open workspace's till, if someone can use it now. */
  get till() {
    return this.person && this.app?.ready ? this.app.tills.get(this.member) : undefined;
  }

  kill() {
    if (this.app) this.app.dead = true;
    this.app = undefined;
    this.writesLeft = Infinity;
  }

  async launch() {
    const app = (this.app = { tills: new Map(), busy: new Set(), writeFailed: false });
    const disk = this.diskFor(app);
    for (const [member, stores] of this.stores) {
      const till = await openTill({ ...portsOver(stores, disk), ...this.portsFor(app, member) });
      if (app.dead) return;
      app.tills.set(member, till);
      this.world.model.watch(this, app, member, till);
    }
    app.ready = true;
    this.sound = !app.writeFailed;
    this.lastLaunch = structuredClone(
      [...this.stores.values()].map(({ mirror, carts }) => ({ mirror, carts })),
    );
    this.catchUp();
  }

  /** The quick stores do not sync to disk, so they fall back to an earlier state. */
  cutPower() {
    this.kill();
    this.sound = false;
    [...this.stores.values()].forEach((stores, n) =>
      Object.assign(stores, structuredClone(this.lastLaunch?.[n])),
    );
  }

  diskFor(app) {
    const { chance, timeline, fault } = this.world;
    let queue = Promise.resolve();
    const inTurn = (work) => {
      const result = queue
        .then(() => timeline.sleep(chance.between(0, 12)))
        .then(() => (app.dead ? NEVER : work()));
      queue = result.catch(() => undefined);
      return result;
    };
    const writeNow = (change, { grows } = { grows: true }) => {
      if (app.dead) return;
      const dying = this.writesLeft-- <= 0 && fault('app killed at a write');
      if (dying) this.kill();
      if (dying && chance.happens(0.5)) return;
      if (this.full && grows) {
        this.sound = false;
        app.writeFailed = true;
        throw new Error('The disk is full');
      }
      change();
    };
    return {
      writeNow,
      read: inTurn,
      write: (change) =>
        inTurn(() => {
          writeNow(change);
          if (app.dead) return NEVER;
          if (chance.happens(this.flakiness / 8) && fault('error after a commit'))
            throw new Error('I/O error');
          return undefined;
        }),
    };
  }

  portsFor(app, member) {
    const { world } = this;
    const { chance, timeline } = world;
    const wire = async (request) => {
      const { token } = this;
      if (app.dead) return NEVER;
      if (!this.person?.includes(member)) return 'offline';
      const reply = await carry(world, this, { token, membershipId: member.membershipId }, request);
      if (app.dead) return NEVER;
      if (reply.body?.code === 'signed_out' && token === this.token) this.signOut();
      return reply;
    };
    const api = createClient(wire);
    (app.apis ??= new Map()).set(member, api);
    return {
      api,
      newId: chance.id,
      random: chance.random,
      keepsCatalogue: () => false,
      time: {
        wall: () => timeline.now + this.skew,
        monotonic: () => timeline.now,
        after: (ms, run) => timeline.after(ms, () => void (app.dead || run())),
      },
    };
  }
}
