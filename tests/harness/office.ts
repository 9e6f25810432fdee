import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, chromium, expect } from '@playwright/test';

import { findChromium } from '../../scripts/chromium.js';

export const BUSINESS = 'Corner Shop';
export const OWNER = { name: 'Shop Owner', email: 'owner@shop.test', password: 'owner password' };
export const CASHIER = {
  name: 'Shop Cashier',
  email: 'cashier@shop.test',
  password: 'cashier password',
};
export const PRODUCTS =
  'sku,name,price,barcode,stock\nTEA,Black tea,120.00,0012345678905,40\nSOAP,Bar soap,85.50,,25\n';

/** The built `companion serve` on an empty folder. Started again, it keeps its address. */
async function openEmptyServer() {
  const folder = mkdtempSync(join(tmpdir(), 'companion-'));
  const browser = await chromium.launch({ executablePath: findChromium() });
  let child;
  const server = {
    folder,
    data: join(folder, 'data'),
    /** Resolves once the server has printed `ready`, and returns that text. */
    start(ready = /http:\/\/[\d.]+:\d+/) {
      const port = server.url ? new URL(server.url).port : '0';
      const command = ['dist/companion.js', 'serve', '--data', server.data, '--port', port];
      child = spawn(process.execPath, command, { stdio: ['ignore', 'pipe', 'ignore'] });
      return new Promise((resolve, reject) => {
        let printed = '';
        child.stdout.on('data', (text) => {
          const match = ready.exec((printed += text));
          if (match) resolve(match[0]);
        });
        child.on('exit', () => reject(new Error('The server stopped')));
      });
    },
    async stop() {
      if (child.exitCode === null && child.kill()) await once(child, 'exit');
    },
    /** A page in a browser that shares nothing with the others. */
    newDevice: async (options) =>
      (await browser.newContext({ viewport: { width: 390, height: 800 }, ...options })).newPage(),
    async close() {
      await browser.close();
      await server.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  server.setupLink = await server.start(/http:\S+\/office\/setup\/\S+(?=\s)/);
  server.url = new URL(server.setupLink).origin;
  return server;
}

export const test = base.extend({
  async server({ browserName: _ }, use) {
    const server = await openEmptyServer();
    await use(server);
    await server.close();
  },
});

export const follow = (page, name) =>
  page.getByRole('main').getByRole('link', { name }).first().click();

/** Opens an entry of the menu, which on a phone is folded away. */
export async function goTo(page, name) {
  const menu = page.getByText('Menu', { exact: true });
  if (await menu.isVisible()) await menu.click();
  await page
    .getByRole('navigation', { name: 'Office' })
    .getByRole('link', { name, exact: true })
    .click();
  await page.waitForLoadState();
}

/** Fills fields by their labels and presses the button. `{ option }` picks from a list. */
export async function send(page, button, values = {}) {
  const pressed = page.getByRole('button', { name: button, exact: true });
  for (const [label, value] of Object.entries(values)) {
    const control = page
      .locator('form', { has: pressed })
      .getByLabel(label)
      .and(page.locator('input, select, textarea'))
      .first();
    if (value.option) await control.selectOption(value.option);
    else if (value.buffer) await control.setInputFiles(value);
    else await (typeof value === 'boolean' ? control.setChecked(value) : control.fill(value));
  }
  await Promise.all([page.waitForEvent('load'), pressed.click()]);
}

export const csv = (text) => ({
  name: 'sheet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export const expectNotice = (page, text) => expect(page.getByRole('status')).toContainText(text);

export async function setUp(page, server) {
  await page.goto(server.setupLink);
  await send(page, 'Create business', {
    'Your name': OWNER.name,
    Email: OWNER.email,
    'New password': OWNER.password,
    'Business name': BUSINESS,
    Currency: { option: 'KES' },
    'Time zone': { option: 'Africa/Nairobi' },
  });
  await expect(page.getByRole('heading', { name: BUSINESS })).toBeVisible();
}

export async function signInToOffice(page, url, { email, password } = OWNER) {
  await page.goto(`${url}/office/sign-in`);
  await send(page, 'Sign in', { Email: email, Password: password });
}

export async function importProducts(page, text = PRODUCTS) {
  await goTo(page, 'Products');
  await follow(page, 'Import');
  await send(page, 'Preview', { Sheet: csv(text) });
  await send(page, 'Import products');
  await expectNotice(page, 'added');
}

export async function addRegister(page, name, values = {}) {
  await goTo(page, 'Registers');
  await follow(page, 'Add register');
  await send(page, 'Add register', { Name: name, ...values });
  await expectNotice(page, `${name} was added.`);
}

/** Returns the invitation's link. */
export async function invite(page, { name, email } = CASHIER, values = {}) {
  await goTo(page, 'People');
  await follow(page, 'Invite someone');
  await send(page, 'Make invitation link', { Name: name, Email: email, ...values });
  return page.getByRole('status').locator('code').innerText();
}

export async function acceptInvitation(page, link, { password } = CASHIER) {
  await page.goto(link);
  await send(page, 'Join', { 'New password': password });
  await expectNotice(page, 'You have joined');
}

/** Signs in as the app does. Returns the membership, and a function that calls the API with it. */
export async function apiAs(url, { email, password }, kind = 'business') {
  const headers = {};
  async function call(path, body) {
    const method = body ? 'POST' : 'GET';
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    expect(response.status, path).toBe(200);
    return response.json();
  }
  const account = await call('/auth/login', {
    email,
    password,
    deviceId: 'test',
    deviceName: 'Test',
  });
  const membership = account.memberships.find((candidate) => candidate.kind === kind);
  Object.assign(headers, {
    Authorization: `Bearer ${account.token}`,
    'X-Membership-Id': membership.id,
  });
  return { membership, call };
}

/** No serious or critical finding by axe, and nothing wider than the screen. */
export async function expectUsable(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const overflow = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft({ grave, overflow }, page.url()).toEqual({ grave: [], overflow: 0 });
}
