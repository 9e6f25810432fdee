import { authApi, toRequest } from '@companion/core';
import { expect, test } from 'vitest';

import { hashPassword, storePassword } from './passwords';
import { openWorld } from '../testing/world';

const PASSWORD = 'right-password';
const DAY = 86_400_000;

async function openDoor() {
  const world = await openWorld();
  const { user } = world.shop.cashier;
  await storePassword(world.site, user.id, await hashPassword(PASSWORD));
  const send = (token, route, input = {}) => world.wireWith({ token })(toRequest(route, input));
  const login = (password = PASSWORD, email = user.email) =>
    send(undefined, authApi.login, {
      body: { email, password, deviceId: 'a', deviceName: 'Phone' },
    });
  return {
    ...world,
    send,
    login,
    newToken: async () => (await login()).body.token,
    statusOf: async (token) => (await send(token, authApi.me)).status,
  };
}

test('signing in ignores the email’s case and returns each workspace', async () => {
  const { login } = await openDoor();
  const { body } = await login(PASSWORD, ' Cashier@Shop1.test ');
  expect(body.memberships.map(({ kind }) => kind)).toEqual(['business', 'employee']);
  expect(body.memberships[0].tenant).toMatchObject({
    name: 'Sunrise Mini-Market',
    currency: 'KES',
  });
});

test('a wrong password and an unknown account get the same answers, slowing included', async () => {
  const { login } = await openDoor();
  const statuses = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    const wrong = await login('wrong');
    expect(await login('wrong', 'stranger@shop1.test')).toEqual(wrong);
    statuses.push(wrong.status);
  }
  expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
});

test('after five failures even the right password waits, and longer after each further one', async () => {
  const { login, clock } = await openDoor();
  for (let attempt = 0; attempt < 5; attempt++) await login('wrong');
  expect(await login()).toMatchObject({
    status: 429,
    retryAfter: '2',
    body: { code: 'slow_down' },
  });
  clock.now += 2000;
  expect((await login('wrong')).status).toBe(401);
  expect((await login()).retryAfter).toBe('4');
  clock.now += 4000;
  expect((await login()).status).toBe(200);
  expect((await login('wrong')).status).toBe(401);
});

test('one address is slowed after thirty failures over different accounts', async () => {
  const { login } = await openDoor();
  for (let n = 0; n < 30; n++) expect((await login('wrong', `n${n}@shop1.test`)).status).toBe(401);
  expect((await login()).status).toBe(429);
});

test('a session ends after thirty idle days, and use keeps it alive', async () => {
  const { newToken, statusOf, clock } = await openDoor();
  const [used, idle] = [await newToken(), await newToken()];
  clock.now += 30 * DAY;
  expect(await statusOf(used)).toBe(200);
  clock.now += 1;
  expect([await statusOf(used), await statusOf(idle)]).toEqual([200, 401]);
});

test('changing the password needs the current one, and ends every other session', async () => {
  const { newToken, statusOf, send, login } = await openDoor();
  const [here, elsewhere] = [await newToken(), await newToken()];
  const change = (currentPassword) =>
    send(here, authApi.changePassword, {
      body: { currentPassword, newPassword: 'another-password' },
    });

  expect((await change('wrong')).status).toBe(422);
  expect(await statusOf(elsewhere)).toBe(200);
  await change(PASSWORD);
  expect([await statusOf(here), await statusOf(elsewhere)]).toEqual([200, 401]);
  expect([(await login()).status, (await login('another-password')).status]).toEqual([401, 200]);
});

test('the database holds neither the token nor the password', async () => {
  const { newToken, dump } = await openDoor();
  const token = await newToken();
  const tables = await dump();
  expect(tables.sessions).toHaveLength(1);
  expect(JSON.stringify(tables)).not.toContain(token);
  expect(JSON.stringify(tables)).not.toContain(PASSWORD);
});
