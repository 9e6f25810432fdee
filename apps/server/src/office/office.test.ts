import { expect, onTestFinished, test } from 'vitest';

import { issueSetupToken } from './first-owner';
import { accountOf } from '../auth/memberships';
import { checkPassword } from '../auth/passwords';
import { createApp } from '../http/app';
import { openSite } from '../site';
import { scratchDatabase } from '../testing/database';

const FORM = {
  displayName: 'Amina',
  email: 'Amina@Shop.test',
  password: 'a long password',
  businessName: 'Amina <b>& Sons',
  currency: 'UGX',
  timeZone: 'Africa/Kampala',
};

async function newServer() {
  const { database, close, dump } = await scratchDatabase();
  onTestFinished(close);
  const clock = { now: Date.parse('2026-03-04T07:00:00Z') };
  const site = await openSite(database, { now: () => clock.now });
  const app = createApp(site);
  const token = await issueSetupToken(site);
  const link = `/office/setup/${token}`;
  const submit = (changes = {}) =>
    app.request(link, { method: 'POST', body: new URLSearchParams({ ...FORM, ...changes }) });
  return { site, app, clock, dump, token, link, submit };
}

test('the link creates an owner who can sign in, with a store and an offline till', async () => {
  const { site, app, link, submit } = await newServer();
  const form = await app.request(link);
  expect([form.status, form.headers.get('Cache-Control')]).toEqual([200, 'no-store']);
  expect(await (await submit()).text()).toContain('Amina &lt;b&gt;&amp; Sons is ready');

  const user = await checkPassword(site, {
    email: 'amina@shop.test',
    password: FORM.password,
    address: 'test',
  });
  expect((await accountOf(site, user)).memberships).toMatchObject([
    {
      role: 'owner',
      tenant: {
        currency: 'UGX',
        currencyDigits: 0,
        timeZone: 'Africa/Kampala',
        offlineSellingEnabled: true,
      },
    },
  ]);
  expect(await site.db.selectFrom('registers').selectAll().execute()).toMatchObject([
    { offlineEnabled: 1 },
  ]);
  expect((await app.request(link)).status).toBe(404);
  expect(await (await app.request('/office')).text()).toContain('Open the app');
});

test('of two submissions at once, one wins', async () => {
  const { dump, submit } = await newServer();
  const replies = await Promise.all([submit(), submit({ email: 'other@shop.test' })]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 404]);
  expect((await dump()).users).toHaveLength(1);
});

test('a mistake is shown beside its field, and what was typed is kept but for the password', async () => {
  const { submit } = await newServer();
  const reply = await submit({ currency: 'ZZZ', displayName: '"><script>' });
  const body = await reply.text();
  expect(reply.status).toBe(422);
  expect(body).toContain('<p id="currency-note" class="error">Choose a currency.</p>');
  expect(body).toContain('value="&quot;&gt;&lt;script&gt;"');
  expect(body).toMatch(/value="Africa\/Kampala"\s+selected/);
  expect(body).not.toContain(FORM.password);
  expect((await submit()).status).toBe(201);
});

test('a link is stored hashed, and ends after a day', async () => {
  const { clock, dump, token, submit } = await newServer();
  expect(JSON.stringify(await dump())).not.toContain(token);
  clock.now += 24 * 3_600_000;
  expect((await submit()).status).toBe(404);
  expect((await dump()).users).toEqual([]);
});

test('a newer link ends the older one', async () => {
  const { site, submit } = await newServer();
  await issueSetupToken(site);
  expect((await submit()).status).toBe(404);
});
