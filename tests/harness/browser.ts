import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../scripts/chromium.js';

/** The built `companion demo` on a scratch folder, and a browser profile that outlives its browser. */
export async function openDemo() {
  const folder = mkdtempSync(join(tmpdir(), 'companion-'));
  const data = join(folder, 'data');
  const server = spawn(
    process.execPath,
    ['dist/companion.js', 'demo', '--data', data, '--port', '0'],
    { stdio: ['ignore', 'pipe', 'ignore'] },
  );
  const url = await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => {
      const address = /http:\/\/[\d.]+:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    server.on('exit', () => reject(new Error('The server stopped')));
  });
  let browser;

  async function call(path, headers, body) {
    return (
      await fetch(`${url}/api${path}`, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      })
    ).json();
  }
  const { token, memberships } = await call(
    '/auth/login',
    {},
    {
      email: 'manager@demo.test',
      password: 'demo-password',
      deviceId: 'office',
      deviceName: 'Office',
    },
  );
  const headers = { Authorization: `Bearer ${token}`, 'X-Membership-Id': memberships[0].id };

  return {
    url,
    data,
    headers,
    asManager: (path, body) => call(path, headers, body),
    importProducts(products) {
      const file = join(folder, 'products.csv');
      const rows = products.map(
        ({ barcode, name }, n) =>
          `P${n},${barcode},"${name.replaceAll('"', '""')}",${10 + (n % 490)}.50,40`,
      );
      writeFileSync(file, ['sku,barcode,name,price,stock', ...rows].join('\n'));
      execFileSync(
        process.execPath,
        [
          'dist/companion.js',
          'import',
          'products',
          file,
          '--business',
          'Sunrise Mini-Market',
          '--data',
          data,
        ],
        { stdio: 'pipe' },
      );
    },
    /** Closes the browser, if it is open, and starts it again. */
    async launch(options = {}) {
      await browser?.close();
      browser = await chromium.launchPersistentContext(join(folder, 'profile'), {
        executablePath: findChromium(),
        viewport: { width: 390, height: 800 },
        ...options,
      });
      return browser.pages()[0];
    },
    async close() {
      await browser?.close();
      await new Promise((resolve) => server.once('exit', resolve).kill());
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

export async function signIn(page, password = 'demo-password') {
  await page.getByLabel('Email').fill('cashier@demo.test');
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

export async function startShift(page, url) {
  await page.goto(url);
  await signIn(page);
  await press(page, 'Sunrise Mini-Market, cashier');
  await page.getByRole('radio', { name: 'Till 1' }).click();
  await page.getByLabel('Opening float').fill('1,000.00');
  await press(page, 'Prepare shift');
  await page.getByLabel('Search products').waitFor({ timeout: 120_000 });
  await page.evaluate(() => navigator.serviceWorker.ready);
}

export async function scan(page, code) {
  await page.getByLabel('Search products').fill(code);
  await page.keyboard.press('Enter');
}
