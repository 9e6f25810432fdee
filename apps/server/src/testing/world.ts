import { createClient, toRequest } from '@companion/core';
import { onTestFinished } from 'vitest';

import { openSession } from '../auth/sessions';
import { openStaffedShop } from '../demo/cast';
import { SUNRISE } from '../demo/plans';
import { createApp } from '../http/app';
import { openSite } from '../site';
import { scratchDatabase } from './database';
import { wireTo } from './wire';

/**
 * The real server on a scratch database, with a stopped clock and one staffed shop that has
 * not traded yet. It is closed when the calling test ends.
 */
export async function openWorld({ plan = {}, settings = {} } = {}) {
  const { database, close, dump } = await scratchDatabase();
  onTestFinished(close);
  const clock = { now: Date.parse('2026-03-04T07:00:00Z') };
  const site = await openSite(database, { now: () => clock.now, settings });
  const app = createApp(site);
  const tokens = new Map();
  let shops = 0;

  async function credentialsOf(actor) {
    const { id } = actor.user;
    if (!tokens.has(id))
      tokens.set(id, openSession(site, id, { deviceId: `device-${id}`, deviceName: 'Test' }));
    return { token: await tokens.get(id), membershipId: actor.membership.id };
  }

  const wireWith = (credentials) => wireTo(app.request, () => credentials);
  const wireOf = (actor) => async (request) => wireWith(await credentialsOf(actor))(request);
  const addShop = (changes = {}) =>
    openStaffedShop(
      site,
      { ...SUNRISE, ...changes },
      { domain: `shop${++shops}.test`, passwordHash: null },
    );

  return {
    site,
    app,
    clock,
    dump,
    addShop,
    shop: await addShop(plan),
    credentialsOf,
    wireWith,
    wireOf,
    /** Calls a route over HTTP, checks the answer against its schema, and throws on a refusal. */
    call: (actor, route, input = {}) => createClient(wireOf(actor)).call(route, input),
    /** Calls a route and returns `{ status, body }`, whatever they are. */
    reply: (actor, route, input = {}) => wireOf(actor)(toRequest(route, input)),
  };
}
