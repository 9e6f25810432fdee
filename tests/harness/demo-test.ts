import { test as base } from '@playwright/test';

import { openDemo } from './browser';

export const test = base.extend({
  async demo({ browserName: _ }, use) {
    const demo = await openDemo();
    await use(demo);
    await demo.close();
  },
});
