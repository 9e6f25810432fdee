import { expect, test } from 'vitest';

import { PLANTED, withPlanted } from './planted';
import { simulate } from './run';

test('a seed replays exactly, and another seed differs', async () => {
  const first = await simulate(7);
  expect(first.sales).toBeGreaterThan(0);
  expect((await simulate(8)).trace).not.toBe(first.trace);
  expect(await simulate(7)).toEqual(first);
});

// A seed's course shifts when the engine changes, so each fault that these found also has a test in `tests/till`.
test.each([121, 379, 526, 1386])('seed %i, which once failed, passes', async (seed) => {
  expect((await simulate(seed)).violation).toBeUndefined();
});

test.each(Object.keys(PLANTED))('the simulation catches %s', async (name) => {
  const faulty = await withPlanted(name);
  let caught;
  for (let seed = 1; seed <= 200 && !caught?.violation; seed++) caught = await faulty(seed);
  expect(caught.violation).toBeDefined();
  expect((await simulate(caught.seed)).violation).toBeUndefined();
});
