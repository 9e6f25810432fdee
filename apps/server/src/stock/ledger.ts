import { chunks } from '@companion/core';

import { insertRows, selectIn } from '../db/bulk';
import { prepared } from '../db/prepared';

import type { Row } from '../db/tables';
import type { Site } from '../site';

/** Both functions run inside `write`, whose caller has checked the permission and the ids. */
type Owner = Site & { tenantId: string };
type Level = Row<'stockLevels'>;

export type Movement = Omit<Row<'stockMovements'>, 'tenantId'>;

const COUNTS_AT_ONCE = 100;

const keyOf = (place: Pick<Level, 'locationId' | 'productId'>): string =>
  place.locationId + place.productId;

const storedLevels = prepared((db, ...productIds: string[]) =>
  db.selectFrom('stockLevels').selectAll().where('productId', 'in', productIds),
);

/** Appends entries to the ledger, and saves the levels as `apply` leaves them. */
async function post(
  owner: Owner,
  entries: readonly Movement[],
  apply: (levelOf: (entry: Movement) => Level) => void,
): Promise<void> {
  const { tenantId } = owner;
  const stored = await selectIn(
    entries.map((entry) => entry.productId),
    (ids) => storedLevels(owner, ...ids),
  );
  const known = new Map(stored.map((level) => [keyOf(level), level]));
  const touched = new Map<string, Level>();
  apply((entry) => {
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

type Count = Omit<Movement, 'kind'>;

/** What has moved at each count's place since it was made. */
async function movedSince({ db }: Owner, counts: readonly Count[]): Promise<Map<string, number>> {
  const moved = new Map<string, number>();
  for (const some of chunks(counts, COUNTS_AT_ONCE)) {
    const sums = await db
      .selectFrom('stockMovements')
      .select((eb) => ['productId', 'locationId', eb.fn.sum<number>('milli').as('milli')])
      .where((eb) =>
        eb.or(
          some.map(({ productId, locationId, at }) =>
            eb.and({ productId, locationId }).and('at', '>', at),
          ),
        ),
      )
      .where('kind', '!=', 'count')
      .groupBy(['productId', 'locationId'])
      .execute();
    for (const sum of sums) moved.set(keyOf(sum), sum.milli);
  }
  return moved;
}

/** Each count's `milli` is the quantity that was found at its `at`. A place is counted once a call. */
export async function countStock(owner: Owner, counts: readonly Count[]): Promise<void> {
  const entries = counts.map((count) => ({ ...count, kind: 'count' }));
  const moved = await movedSince(owner, counts);
  await post(owner, entries, (levelOf) => {
    for (const count of entries) {
      const level = levelOf(count);
      if (level.countedAt !== null && count.at < level.countedAt) continue;
      level.milli = count.milli + (moved.get(keyOf(count)) ?? 0);
      level.countedAt = count.at;
    }
  });
}
