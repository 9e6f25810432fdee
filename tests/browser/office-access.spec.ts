import { expect } from '@playwright/test';

import { OPEN_PAGES, PAGES } from '../../apps/server/src/office/pages';
import { test as withDemo } from '../harness/demo-test';
import {
  acceptInvitation,
  CASHIER,
  csv,
  expectUsable,
  follow,
  goTo,
  invite,
  OWNER,
  PRODUCTS,
  send,
  setUp,
  signInToOffice,
  test,
} from '../harness/office';

const LOOKS = {
  'a narrow phone, light': { viewport: { width: 320, height: 640 }, colorScheme: 'light' },
  'a tablet, dark': { viewport: { width: 1024, height: 768 }, colorScheme: 'dark' },
};
const DOWNLOAD = /\/(file|pdf|download)$/;

const patternOf = (address) =>
  new URL(address).pathname
    .replace(/^\/office(\/b\/[^/]+)?/, '')
    .replace(/[\da-f-]{36}/, ':id')
    .replace(/[\w-]{43}/, ':token');

for (const [name, look] of Object.entries(LOOKS)) {
  withDemo(`every page of a business is usable on ${name}`, async ({ demo }) => {
    withDemo.slow();
    const page = await demo.launch(look);
    await signInToOffice(page, demo.url, { email: 'owner@demo.test', password: 'demo-password' });
    await follow(page, 'Sunrise Mini-Market');
    const base = page.url();

    // Links do not lead to an invitation or a preview until there is one.
    await invite(page);
    await expectUsable(page);
    await page.goto(`${base}/products/import`);
    await send(page, 'Preview', { Sheet: csv(PRODUCTS) });
    const waiting = [base, page.url()];
    await goTo(page, 'Pay runs');
    await follow(page, 'Start a pay run');
    await send(page, 'Start pay run', {
      Period: 'Next month',
      'Start with': { option: { index: 1 } },
    });
    await follow(page, 'Import');
    await send(page, 'Preview', { Sheet: csv('Employee,Earning: Basic pay\nNobody,1') });
    waiting.push(page.url());

    const seen = new Set();
    for (const address of waiting) {
      const pattern = patternOf(address);
      if (seen.has(pattern) || DOWNLOAD.test(pattern)) continue;
      seen.add(pattern);
      expect((await page.goto(address)).status(), pattern).toBe(200);
      await expectUsable(page);
      const links = await page.locator('main a').evaluateAll((all) => all.map((it) => it.href));
      waiting.push(...links.filter((href) => href.startsWith(base)));
    }
    const drawn = PAGES.map(({ path }) => path).filter((path) => !DOWNLOAD.test(path));
    expect([...seen].sort()).toEqual(drawn.sort());
  });

  test(`the pages around signing in are usable on ${name}`, async ({ server }) => {
    const page = await server.newDevice(look);
    const seen = new Set(['/']);
    async function check(address) {
      if (address) await page.goto(new URL(address, server.url).href);
      seen.add(patternOf(page.url()));
      await expectUsable(page);
    }
    await check(server.setupLink);
    await send(page, 'Create business');
    await check();
    await setUp(page, server);
    await expectUsable(page);

    const link = await invite(page, CASHIER);
    await check(link);
    await acceptInvitation(page, link);
    await check();
    await check(link);
    await check('/office/businesses');
    await page.goto(`${server.url}/office`);
    await goTo(page, 'People');
    await follow(page, OWNER.name);
    await send(page, 'Make reset link');
    await check(await page.getByRole('status').locator('code').innerText());
    await check('/office/sign-in');
    expect([...seen].sort()).toEqual(OPEN_PAGES.map(({ path }) => path).sort());
  });
}
