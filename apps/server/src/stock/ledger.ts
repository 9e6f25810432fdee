import { insertRows, selectIn } from '../db/bulk';

import type { Row } from '../db/tables';
import type { Site } from '../site';

/** Both functions run inside `write`, whose caller has checked the permission and the ids. */
type Owner = Site & { tenantId: string };
type Level = Row<'stockLevels'>;

export type Movement = Omit<Row<'stockMovements'>, 'tenantId'>;

const keyOf = (place: Pick<Level, 'locationId' | 'productId'>): string =>
  place.locationId + place.productId;

/** Appends entries to the ledger, and saves the levels as `apply` leaves them. */
async function post(
  owner: Owner,
  entries: readonly Movement[],
  apply: (levelOf: (entry: Movement) => Level) => Promise<void> | void,
): Promise<void> {
  const { db, tenantId } = owner;
  const stored = await selectIn(
    entries.map((entry) => entry.productId),
    (ids) => db.selectFrom('stockLevels').selectAll().where('productId', 'in', ids),
  );
  const known = new Map(stored.map((level) => [keyOf(level), level]));
  const touched = new Map<string, Level>();
  await apply((entry) => {
    const { locationId, productId } = entry;
    const key = keyOf(entry);
    const level = touched.get(key) ??
      known.get(key) ?? { tenantId, locationId, productId, milli: 0, countedAt: null };
    touched.set(key, level);
    return level;
  });
  await insertRows(
    owner,
    'stockMovements',
    entries.map((entry) => ({ tenantId, ...entry })),
  );
  await insertRows(owner, 'stockLevels', [...touched.values()], {
    on: ['productId', 'locationId'],
    update: ['milli', 'countedAt'],
  });
}

/**
 * Stock is the latest count plus the movements dated after it, so a movement that a count
 * has already seen is recorded but changes nothing. Returns the sources that went below zero.
 */
export async function moveStock(
  owner: Owner,
  movements: readonly Movement[],
): Promise<Set<string>> {
  const overdrawn = new Set<string>();
  await post(owner, movements, (levelOf) => {
    for (const movement of movements) {
      const level = levelOf(movement);
      if (level.countedAt !== null && movement.at <= level.countedAt) continue;
      level.milli += movement.milli;
      if (movement.milli < 0 && level.milli < 0) overdrawn.add(movement.sourceId);
    }
  });
  return overdrawn;
}

/** Each count's `milli` is the quantity that was found at its `at`. */
export async function countStock(
  owner: Owner,
  counts: readonly Omit<Movement, 'kind'>[],
): Promise<void> {
  const entries = counts.map((count) => ({ ...count, kind: 'count' }));
  await post(owner, entries, async (levelOf) => {
    for (const count of entries) {
      const level = levelOf(count);
      if (level.countedAt !== null && count.at < level.countedAt) continue;
      const { since } = await owner.db
        .selectFrom('stockMovements')
        .select((eb) => eb.fn.sum<number | null>('milli').as('since'))
        .where('productId', '=', count.productId)
        .where('locationId', '=', count.locationId)
        .where('at', '>', count.at)
        .where('kind', '!=', 'count')
        .executeTakeFirstOrThrow();
      level.milli = count.milli + (since ?? 0);
      level.countedAt = count.at;
    }
  });
}
