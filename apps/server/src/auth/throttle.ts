import { toIso } from '@companion/core';

import { Refused } from '../refusal';
import { digest, nowIso, transact, type Site } from '../site';

const FORGOTTEN_AFTER_MS = 3_600_000;
const LONGEST_WAIT_S = 300;

/** Staff share their shop's address, so an address gets more free tries than an account. */
const FREE_TRIES = { account: 5, address: 30 };

const keyOf = (kind: keyof typeof FREE_TRIES, name: string): string => digest(`${kind} ${name}`);

async function charge(site: Site, kind: keyof typeof FREE_TRIES, name: string): Promise<void> {
  const key = keyOf(kind, name);
  // Writing first locks the row, so simultaneous guesses are each counted.
  const { failures, lastAt } = await site.db
    .insertInto('signInAttempts')
    .values({ key, failures: 1, lastAt: nowIso(site) })
    .onConflict((clash) =>
      clash
        .column('key')
        .doUpdateSet((eb) => ({ failures: eb('signInAttempts.failures', '+', 1) })),
    )
    .returning(['failures', 'lastAt'])
    .executeTakeFirstOrThrow();
  const over = failures - FREE_TRIES[kind];
  const waitS = over > 0 ? Math.min(2 ** over, LONGEST_WAIT_S) : 0;
  const retryAfter = Math.ceil(waitS - (site.now() - Date.parse(lastAt)) / 1000);
  if (waitS > 0 && retryAfter > 0) {
    const message = `Too many attempts. Try again in ${retryAfter} s.`;
    throw new Refused(429, 'slow_down', message, { retryAfter });
  }
  await site.db
    .updateTable('signInAttempts')
    .set({ lastAt: nowIso(site) })
    .where('key', '=', key)
    .execute();
}

/** Counts an attempt as a failure before it is checked, and takes that back if it succeeds. */
export async function throttled(
  site: Site,
  who: { email: string; address: string },
  attempt: () => Promise<boolean>,
): Promise<boolean> {
  const forgotten = toIso(site.now() - FORGOTTEN_AFTER_MS);
  await site.db.deleteFrom('signInAttempts').where('lastAt', '<', forgotten).execute();
  await transact(site, async (inside) => {
    await charge(inside, 'account', who.email);
    await charge(inside, 'address', who.address);
  });
  if (!(await attempt())) return false;
  await transact(site, async ({ db }) => {
    await db.deleteFrom('signInAttempts').where('key', '=', keyOf('account', who.email)).execute();
    await db
      .updateTable('signInAttempts')
      .set((eb) => ({ failures: eb('failures', '-', 1) }))
      .where('key', '=', keyOf('address', who.address))
      .execute();
  });
  return true;
}
