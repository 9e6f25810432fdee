import { createHash } from 'node:crypto';

import { toIso } from '@companion/core';
import { pino, type Logger } from 'pino';
import { v7 } from 'uuid';

import { migrate } from './db/migrate';

import type { Database } from './db/open';

export interface Settings {
  /** ClamAV's daemon: a socket's path, or `host:port`. */
  clamd?: string;
}

/** What every service is handed. Tests pass their own clock and ids. */
export interface Site extends Database {
  now(): number;
  newId(): string;
  log: Logger;
  settings: Settings;
}

export async function openSite(database: Database, options: Partial<Site> = {}): Promise<Site> {
  const site: Site = {
    ...database,
    now: () => Date.now(),
    newId: () => v7(),
    log: pino({ enabled: false }),
    settings: {},
    ...options,
  };
  await migrate(database);
  await site.db
    .insertInto('site')
    .values({ id: 1, epoch: site.newId() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return site;
}

export const nowIso = (site: Site): string => toIso(site.now());

/** Tills upload their records again, and reload the catalogue, when this changes. */
export async function epochOf(site: Site): Promise<string> {
  return (await site.db.selectFrom('site').select('epoch').executeTakeFirstOrThrow()).epoch;
}

/** Runs work in a transaction, joining one that is already open. Use only the site it is given. */
export function transact<S extends Site, Value>(
  site: S,
  work: (site: S) => Promise<Value>,
): Promise<Value> {
  return site.db.isTransaction
    ? work(site)
    : site.db.transaction().execute((db) => work({ ...site, db }));
}

export const digest = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('base64url');
