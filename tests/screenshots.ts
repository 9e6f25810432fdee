// Every view, on phone and tablet, light and dark. Name tours, or `small` for a 320-wide phone, to take fewer.
import { mkdirSync } from 'node:fs';

import { openDemo, PHONE, TABLET } from './harness/browser';
import { allTours, takeTour } from './harness/tour';

const asked = process.argv.slice(2);
const SIZES = { phone: PHONE, tablet: TABLET, small: { viewport: { width: 320, height: 640 } } };
const named = (names, otherwise) => {
  const chosen = names.filter((name) => asked.includes(name));
  return chosen.length > 0 ? chosen : otherwise;
};
const tours = await allTours();
const names = tours.map(({ name }) => name);

for (const size of named(Object.keys(SIZES), ['phone', 'tablet'])) {
  for (const tour of tours.filter(({ name }) => named(names, names).includes(name))) {
    const demo = await openDemo();
    const page = await demo.launch(SIZES[size]);
    let count = 0;
    async function visit(view) {
      const name = `${tour.name}-${String(++count).padStart(2, '0')}-${view}.png`;
      for (const colorScheme of ['dark', 'light']) {
        mkdirSync(`screenshots/${size}-${colorScheme}`, { recursive: true });
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(150);
        await page.screenshot({ path: `screenshots/${size}-${colorScheme}/${name}` });
      }
    }
    await takeTour(tour, { demo, page, visit }).finally(demo.close);
    console.log(`${size}: ${tour.name}, ${count} views`);
  }
}
