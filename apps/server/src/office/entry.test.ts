import { authApi } from '@companion/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { issueSetupToken } from './first-owner';
import { resetPathFor } from '../auth/links';
import { hashPassword, storePassword } from '../auth/passwords';
import { createApp } from '../http/app';
import { openSite } from '../site';
import { scratchDatabase } from '../testing/database';
import { browse, openOffice } from '../testing/office';

const PASSWORD = 'a long password';

describe('first set-up', () => {
  const FORM = {
    'Your name': 'First Owner',
    Email: 'Owner@Shop.test',
    'New password': PASSWORD,
    'Business name': 'Nuts <b>& Bolts',
    Currency: 'UGX',
    'Time zone': 'Africa/Kampala',
  };

  async function newServer() {
    const { database, close, dump } = await scratchDatabase();
    onTestFinished(close);
    const clock = { now: Date.parse('2026-03-04T07:00:00Z') };
    const site = await openSite(database, { now: () => clock.now });
    const browser = browse(createApp(site));
    const token = await issueSetupToken(site);
    const page = await browser.open(`/office/setup/${token}`);
    const submit = (changes) => page.press('Create business', { ...FORM, ...changes });
    return { site, browser, clock, dump, token, page, submit };
  }

  test('the link makes a signed-in owner, a store and an offline till, and works once', async () => {
    const { site, browser, page, submit } = await newServer();
    expect((await browser.open('/office')).text).toContain('open the set-up link');
    const home = await submit();
    expect(home.title).toBe('Nuts <b>& Bolts');
    expect(home.text).toMatch(/Add your products[^.]*\. To do/);
    expect(await site.db.selectFrom('tenants').selectAll().execute()).toMatchObject([
      { currency: 'UGX', currencyDigits: 0, timeZone: 'Africa/Kampala', offlineSellingEnabled: 1 },
    ]);
    expect((await home.follow('Registers')).rows).toEqual([
      ['Till 1', 'Main store', 'Yes', '', ''],
    ]);
    expect((await browser.open(page.path)).status).toBe(404);
  });

  test('of two submissions at once, one wins', async () => {
    const { dump, submit } = await newServer();
    const replies = await Promise.all([submit(), submit({ Email: 'other@shop.test' })]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 404]);
    expect((await dump()).users).toHaveLength(1);
  });

  test('a mistake is shown beside its field, and what was typed is kept but for the password', async () => {
    const { submit } = await newServer();
    const again = await submit({ Currency: 'Choose', 'Your name': '"><script>' });
    const { elements } = again.document.forms[0];
    const described = elements.currency.getAttribute('aria-describedby');
    expect(again.status).toBe(422);
    expect(again.document.getElementById(described).textContent).toBe('Choose one from the list.');
    expect([elements.displayName.value, elements.timeZone.value, elements.password.value]).toEqual([
      '"><script>',
      'Africa/Kampala',
      '',
    ]);
    const mended = await again.press('Create business', {
      Currency: 'KES',
      'New password': PASSWORD,
    });
    expect(mended.status).toBe(200);
  });

  test('a link is stored hashed, and ends after a day or when a newer one is made', async () => {
    const { site, clock, dump, token, submit } = await newServer();
    expect(JSON.stringify(await dump())).not.toContain(token);
    clock.now += 24 * 3_600_000;
    expect((await submit()).status).toBe(404);
    await issueSetupToken(site);
    expect((await submit()).status).toBe(404);
    expect((await dump()).users).toEqual([]);
  });
});

describe('signing in', () => {
  async function withPassword() {
    const office = await openOffice();
    await storePassword(office.site, office.shop.manager.user.id, await hashPassword(PASSWORD));
    const browser = office.stranger();
    const signIn = (Password = PASSWORD) =>
      browser.submit('/office', 'Sign in', { Email: 'manager@shop1.test', Password });
    return { ...office, browser, signIn };
  }

  test('the session is listed in the app, which can revoke it', async () => {
    const { browser, signIn, call, shop } = await withPassword();
    expect((await signIn()).title).toBe('Sunrise Mini-Market');
    const { items } = await call(shop.manager, authApi.sessions);
    const { id } = items.find((session) => session.deviceName === 'Office website');
    await call(shop.manager, authApi.revokeSession, { params: { id } });
    expect((await browser.open('/office')).path).toBe('/office/sign-in');
  });

  test('signing out ends the session on the server', async () => {
    const { site, signIn, shop } = await withPassword();
    expect((await (await signIn()).press('Sign out')).path).toBe('/office/sign-in');
    const sessions = site.db.selectFrom('sessions').selectAll();
    expect(await sessions.where('userId', '=', shop.manager.user.id).execute()).toEqual([]);
  });

  test('wrong passwords are refused, then slowed', async () => {
    const { signIn } = await withPassword();
    for (let tries = 0; tries < 5; tries++)
      expect((await signIn('a wrong guess')).alert).toBe('The email or password is not right.');
    expect(await signIn()).toMatchObject({
      status: 429,
      alert: expect.stringContaining('Too many'),
    });
  });

  test('the cookie is hidden from scripts and other sites, and is secure behind HTTPS', async () => {
    const { browser } = await withPassword();
    const { body } = (await browser.open('/office')).prepare('Sign in', {
      Email: 'manager@shop1.test',
      Password: PASSWORD,
    });
    const headers = { Origin: 'https://localhost' };
    const { headers: sent } = await browser.request('/office/sign-in', {
      method: 'POST',
      body,
      headers,
    });
    expect(sent.get('Set-Cookie')).toMatch(/; Path=\/office; HttpOnly; Secure; SameSite=Lax$/);
    expect(sent.get('Cache-Control')).toBe('no-store');
  });

  test('the menu holds what the role may open, and an employee is pointed to the app', async () => {
    const { as, shop } = await openOffice();
    const menuOf = async (actor) => (await (await as(actor)).open()).menu.slice(1, -2);
    expect(await menuOf(shop.cashier)).toEqual([]);
    expect(await menuOf(shop.accountant)).toEqual(expect.arrayContaining(['Captures', 'Pay runs']));
    expect(await menuOf(shop.manager)).not.toContain('People');
    expect((await (await as(shop.staff.employee)).open('/office')).text).toContain(
      'are in the app',
    );
  });

  test("the operator's reset link sets a password once, and ends every session", async () => {
    const { site, dump, browser, signIn, stranger } = await withPassword();
    await signIn();
    const link = await resetPathFor(site, ' Manager@Shop1.test');
    expect(JSON.stringify(await dump())).not.toContain(link.split('/').at(-1));
    const page = await stranger().open(link);
    expect((await page.press('Set password', { 'New password': 'short' })).errors).toHaveLength(1);
    const reset = page.prepare('Set password', { 'New password': 'another password' });
    expect((await reset()).notice).toContain('Your password is set');
    expect((await reset()).status).toBe(404);

    expect((await browser.open('/office')).path).toBe('/office/sign-in');
    expect((await signIn()).status).toBe(422);
    expect((await signIn('another password')).status).toBe(200);
    await expect(resetPathFor(site, 'unknown@shop1.test')).rejects.toThrow('not found');
  });
});
