import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { productsCsv } from './data';
import { findChromium } from '../../scripts/chromium.js';

export const PASSWORD = 'demo-password';
export const PHONE = { viewport: { width: 390, height: 800 } };
export const TABLET = { viewport: { width: 1080, height: 760 } };

/** The built `companion demo` on a scratch folder, and a browser profile that outlives its browser. */
export async function openDemo({ database } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'companion-'));
  const data = join(folder, 'data');
  if (database) {
    mkdirSync(data);
    writeFileSync(join(data, 'companion.sqlite'), database);
  }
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
  /** Calls the API as a demo login, in its first workspace of that kind. */
  async function as(name, kind = 'business') {
    const login = { email: `${name}@demo.test`, password: PASSWORD };
    const device = { deviceId: 'office', deviceName: 'Office' };
    const { token, memberships } = await call('/auth/login', {}, { ...login, ...device });
    const { id } = memberships.find((membership) => membership.kind === kind);
    const headers = { Authorization: `Bearer ${token}`, 'X-Membership-Id': id };
    return Object.assign((path, body) => call(path, headers, body), { headers });
  }
  const asManager = await as('manager');
  const others = [];

  return {
    url,
    data,
    headers: asManager.headers,
    as,
    asManager,
    importProducts(products) {
      const file = join(folder, 'products.csv');
      writeFileSync(file, productsCsv(products));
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
        ...PHONE,
        ...options,
      });
      return browser.pages()[0];
    },
    /** Another browser, with storage of its own. */
    async otherDevice(options = {}) {
      others.push(await chromium.launch({ executablePath: findChromium() }));
      return others.at(-1).newPage({ ...PHONE, ...options });
    },
    async close() {
      await Promise.all([browser, ...others].map((open) => open?.close()));
      await new Promise((resolve) => server.once('exit', resolve).kill());
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
