import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '../harness/demo-test';
import { allTours, takeTour } from '../harness/tour';

const AMOUNT = /(KES|UGX)\s?-?\d[\d,.]*|\d[\d,]*\.\d\d(?![\d.%])|\d,\d{3}\b/g;

/** What is typed into a field is not masked, and is not in this either. */
const wordsOn = (page) =>
  page.evaluate(() => {
    const labelled = [...document.querySelectorAll('[aria-label]')];
    return [document.body.innerText, ...labelled.map((one) => one.ariaLabel)].join('\n');
  });

async function seriousViolations(page) {
  const found = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(100);
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
    ).analyze();
    found.push(...violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'));
  }
  return found.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const tour of await allTours()) {
  test(`${tour.name}: hidden amounts stay hidden, axe finds nothing serious, and no other host is called`, async ({
    demo,
  }) => {
    const { headers } = await demo.as(
      tour.login,
      tour.role === 'employee' || tour.login === 'employee' ? 'employee' : 'business',
    );
    const body = JSON.stringify({ hideAmounts: true, deviceLockEnabled: false });
    await fetch(`${demo.url}/api/me/preferences`, { method: 'PUT', headers, body });

    const page = await demo.launch();
    const strays = [];
    page.context().on('request', (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(demo.url))
        strays.push(request.url());
    });
    // The content policy stops most such calls before they become requests.
    page.on(
      'console',
      (line) => /Content.Security.Policy/.test(line.text()) && strays.push(line.text()),
    );
    page.on('pageerror', (error) => strays.push(error.message));

    async function visit(view) {
      expect.soft((await wordsOn(page)).match(AMOUNT), `amounts on ${view}`).toBeNull();
      expect.soft(await seriousViolations(page), `access on ${view}`).toEqual([]);
    }
    await takeTour(tour, { demo, page, visit });
    expect(strays).toEqual([]);
  });
}
