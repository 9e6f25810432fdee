import { toRequest } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { ROUTES } from './routes';
import { openSession, recognise, revokeSession } from '../auth/sessions';
import { createUser } from '../business/accounts';
import { openWorld } from '../testing/world';

/*
 * Each `*.samples.ts` exports `samples`: for each route, `[endpoint, make, options]`.
 * `make(world, shop)` sets up what a valid call needs and returns `{ as, params, query, body }`.
 * `options.declined(answer)` recognises a refusal that comes inside a 200.
 */
const SAMPLES = Object.values(import.meta.glob('../**/*.samples.ts', { eager: true })).flatMap(
  (file) => file.samples,
);

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const idsIn = (value) => JSON.stringify(value).match(ID) ?? [];
const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** The request once for each stored id in it, with that id swapped for the other business's. */
function withForeignIds(own, theirs, stored) {
  const foreign = idsIn(theirs);
  const { body, ...rest } = own;
  const bytes = ArrayBuffer.isView(body);
  return [...new Set(idsIn(own))]
    .filter((id) => stored.has(id))
    .map((id) => {
      const text = JSON.stringify(bytes ? rest : own).replaceAll(
        id,
        foreign[idsIn(own).indexOf(id)],
      );
      return { ...JSON.parse(text), ...(bytes && { body }) };
    });
}

async function powerless(world, shop) {
  const userId = await createUser(world.site, {
    email: 'idle@shop.test',
    displayName: 'Idle',
    passwordHash: null,
  });
  return shop.join(userId, 'no-role');
}

test('the only routes open to strangers are the health check and sign-in', () => {
  const open = ROUTES.filter(({ endpoint }) => endpoint.access === 'public');
  expect(open.map(({ endpoint }) => nameOf(endpoint))).toEqual(['GET /health', 'POST /auth/login']);
});

test('the route table holds every API route that the server mounts', async () => {
  const { app } = await openWorld();
  const mounted = app.routes.filter(
    ({ method, path }) => method !== 'ALL' && path.startsWith('/api'),
  );
  const listed = ROUTES.map(({ endpoint }) =>
    nameOf(endpoint)
      .replace(' ', ' /api')
      .replace(/\{(\w+)\}/g, ':$1'),
  );
  expect(mounted.map(nameOf)).toEqual([...listed, 'GET /api/openapi.json']);
});

describe('every other route refuses, and changes nothing for, whoever should not reach it', () => {
  const guarded = ROUTES.map(({ endpoint }) => endpoint).filter(
    ({ access }) => access !== 'public',
  );

  test.each(guarded.map((endpoint) => [nameOf(endpoint), endpoint]))('%s', async (_, endpoint) => {
    const [, make, { declined } = {}] = SAMPLES.find(([sampled]) => sampled === endpoint) ?? [];
    expect(make, 'Add this route to a *.samples.ts file').toBeDefined();

    const world = await openWorld();
    const { as: actor, ...input } = await make(world, world.shop);
    const own = await world.credentialsOf(actor);
    const ownIds = new Set(idsIn(await world.dump()));
    const { as: outsider, ...theirInput } = await make(world, await world.addShop());
    const theirs = await world.credentialsOf(outsider);

    const revoked = await openSession(world.site, actor.user.id, {
      deviceId: 'gone',
      deviceName: 'Gone',
    });
    const visitor = await recognise(world.site, revoked);
    await revokeSession(visitor, visitor.session.id);
    const otherKind =
      actor.membership.kind === 'business' ? world.shop.staff.owner : world.shop.owner;
    const lacking = [otherKind, await powerless(world, world.shop)];
    const unpermitted = await Promise.all(lacking.map(world.credentialsOf));

    const before = await world.dump();
    const request = toRequest(endpoint, input);
    async function expectRefused(credentials, sent, statuses) {
      const { status, body } = await world.wireWith(credentials)(sent);
      if (!(status === 200 && declined?.(body)))
        expect(statuses, JSON.stringify(body)).toContain(status);
      // A completed record of an unknown shift is kept, in the sender's own business, for review.
      expect({ ...(await world.dump()), strayRecords: [] }).toEqual({
        ...before,
        strayRecords: [],
      });
    }

    await expectRefused({ ...own, token: undefined }, request, [401]);
    await expectRefused({ ...own, token: revoked }, request, [401]);
    if (!endpoint.access) {
      await expectRefused({ ...theirs, membershipId: own.membershipId }, request, [403]);
      for (const credentials of unpermitted) await expectRefused(credentials, request, [403]);
    }
    if (idsIn(request).some((id) => ownIds.has(id)))
      await expectRefused(theirs, request, [404, 422]);
    for (const mixed of withForeignIds(request, toRequest(endpoint, theirInput), ownIds)) {
      await expectRefused(own, mixed, [404, 422]);
    }

    const allowed = await world.wireWith(own)(request);
    expect(allowed.status, JSON.stringify(allowed.body)).toBe(200);
    expect(declined?.(allowed.body) ?? false).toBe(false);
    const foreignIds = new Set(idsIn(before).filter((id) => !ownIds.has(id)));
    expect(endpoint.access ? [] : idsIn(allowed.body).filter((id) => foreignIds.has(id))).toEqual(
      [],
    );
  });
});
