import { fold } from '@companion/core';

import { invalid } from '../refusal';

/** The one record with this name. Case and accents matter only where they tell two apart. */
export function named<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
  what: string,
): Item {
  const exact = items.filter((item) => item.name === name);
  const [match, rival] =
    exact.length > 0 ? exact : items.filter((item) => fold(item.name) === fold(name));
  if (rival) throw invalid(what, `More than one ${what} is named "${name}".`);
  if (match) return match;
  const choices = items.map((item) => `"${item.name}"`).join(', ');
  throw invalid(
    what,
    `No ${what} is named "${name}". ${choices ? `Choose from ${choices}.` : 'None is set up yet.'}`,
  );
}
