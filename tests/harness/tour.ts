import { readdirSync } from 'node:fs';

import { enter } from './steps';

const folder = new URL('../tours/', import.meta.url);

/** Each file in `tests/tours` walks through its feature's views, and stops at each. */
export async function allTours() {
  const files = await Promise.all(
    readdirSync(folder).map((name) => import(new URL(name, folder).href)),
  );
  return files.flatMap(({ tours }) => tours);
}

export async function takeTour(tour, { demo, page, visit }) {
  page.setDefaultTimeout(30_000);
  await enter(page, demo.url, tour.login, tour.role);
  async function stop(name) {
    await page.waitForTimeout(250);
    await page.getByLabel('Loading', { exact: true }).first().waitFor({ state: 'hidden' });
    await visit(name);
  }
  await tour.walk(page, stop, demo);
}
