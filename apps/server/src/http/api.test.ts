import { authApi, catalogueApi, createClient, LIMITS, salesApi, shiftsApi } from '@companion/core';
import { expect, onTestFinished, test } from 'vitest';

import { createApp } from './app';
import { ROUTES } from './routes';
import { DEMO_LOGINS, DEMO_PASSWORD, fillDemo } from '../demo';
import { openSite } from '../site';
import { scratchDatabase } from '../testing/database';
import { wireTo } from '../testing/wire';
import { openWorld } from '../testing/world';

test('the OpenAPI document lists every route, without a token', async () => {
  const { app } = await openWorld();
  const { paths } = await (await app.request('/api/openapi.json')).json();
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  );
  expect(listed).toContain('post /sales/sync');
  expect(listed.sort()).toEqual(
    ROUTES.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`).sort(),
  );
});

test('pages carry a strict content policy, and answers are neither cached nor sniffed', async () => {
  const { app } = await openWorld();
  const page = Object.fromEntries((await app.request('/office/sign-in')).headers);
  expect(page).toMatchObject({ 'x-frame-options': 'DENY', 'x-content-type-options': 'nosniff' });
  expect(page['strict-transport-security']).toContain('max-age');
  expect(page['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "object-src 'none'",
    ]),
  );
  const answer = Object.fromEntries((await app.request('/api/health')).headers);
  expect(answer).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['broken JSON', '{"email":', 422, 'invalid'],
  ['an empty body', '', 422, 'invalid'],
  ['null', 'null', 422, 'invalid'],
  ['a body over the limit', ' '.repeat(LIMITS.jsonBytes + 1), 413, 'too_large'],
])('%s gets a problem document', async (_, body, status, code) => {
  const { app } = await openWorld();
  const response = await app.request('/api/auth/login', { method: 'POST', body });
  expect(response.status).toBe(status);
  expect(response.headers.get('Content-Type')).toBe('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code });
});

test('a 422 names each field at fault', async () => {
  const { reply, shop } = await openWorld();
  const { status, body } = await reply(shop.cashier, shiftsApi.prepare, {
    body: { registerId: 'till', openingFloat: 1.5 },
  });
  expect(status).toBe(422);
  expect(body.errors.map(({ path }) => path)).toEqual(['registerId', 'openingFloat']);
});

test.each([{ cursor: 'made-up' }, { limit: 201 }, { limit: 0 }, { q: 'a\u0000' }])(
  'a list refuses the query %o',
  async (query) => {
    const { reply, shop } = await openWorld();
    expect((await reply(shop.cashier, catalogueApi.products, { query })).status).toBe(422);
  },
);

test.each([
  ['cafe', ['COFFEE']],
  ['MATCHES', ['MATCHES']],
  ['2000000000022', ['MILK']],
  ['%', []],
])('searching products for %s finds %j', async (q, skus) => {
  const { call, shop } = await openWorld();
  const { items } = await call(shop.cashier, catalogueApi.products, { query: { q } });
  expect(items.map(({ sku }) => sku)).toEqual(skus);
});

test('the demo has its logins, past sales, three free tills and an allocation of 2 on Till 2', async () => {
  const { database, close } = await scratchDatabase();
  onTestFinished(close);
  const site = await openSite(database, { settings: {} });
  await fillDemo(site);
  const credentials = {};
  const { call } = createClient(wireTo(createApp(site).request, () => credentials));

  const accounts = {};
  for (const name of DEMO_LOGINS) {
    accounts[name] = await call(authApi.login, {
      body: { email: `${name}@demo.test`, password: DEMO_PASSWORD, deviceId: 'a', deviceName: 'A' },
    });
  }
  expect(accounts.owner.memberships).toHaveLength(3);
  expect(accounts.nobody.memberships).toEqual([]);

  credentials.token = accounts.cashier.token;
  credentials.membershipId = accounts.cashier.memberships[0].id;
  expect((await call(salesApi.list, {})).items).not.toEqual([]);
  const { items: tills } = await call(shiftsApi.registers, {});
  expect(tills).toMatchObject(
    ['Till 1', 'Till 2', 'Till 3'].map((name) => ({ name, liveShift: null })),
  );
  const [gas] = (await call(catalogueApi.products, { query: { q: 'GAS' } })).items;
  const shift = await call(shiftsApi.prepare, {
    body: { registerId: tills[1].id, openingFloat: 0 },
  });
  expect(shift.allocations).toContainEqual({ productId: gas.id, qty: '2' });
});
