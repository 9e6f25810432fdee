import { chmodSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';
import { destination, pino } from 'pino';

import { connectSqlite, openPostgres, openSqlite, type Database } from '../db/open';
import { openSite, type Site } from '../site';
import { reasonOf } from './failure';

export interface StorageOptions {
  data: string;
  databaseUrl?: string;
}

export const storageCommand = (name: string, folder = 'data'): Command =>
  new Command(name)
    .option('--data <dir>', 'folder of the embedded database', folder)
    .option('--database-url <url>', 'use this PostgreSQL database instead');

const databaseFile = (folder: string): string => join(folder, 'companion.sqlite');

function openEmbedded(folder: string): Database {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // A folder that already holds other things is not ours to close.
  if (readdirSync(folder).length === 0) chmodSync(folder, 0o700);
  const file = databaseFile(folder);
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return openSqlite(connectSqlite(file));
}

async function open({ data, databaseUrl }: StorageOptions): Promise<Site> {
  let database: Database | undefined;
  try {
    database = databaseUrl ? openPostgres(databaseUrl) : openEmbedded(data);
    return await openSite(database, { log: pino(destination({ fd: 2, sync: true })) });
  } catch (cause) {
    await database?.db.destroy();
    const place = databaseUrl ? 'the PostgreSQL database' : `the database in ${data}`;
    throw new Error(`Could not open ${place}: ${reasonOf(cause)}`, { cause });
  }
}

/** Opens the database, creating and migrating it as needed, and closes it after the work. */
export async function withSite(
  options: StorageOptions,
  work: (site: Site) => Promise<void>,
): Promise<void> {
  if (options.databaseUrl !== undefined && !/^postgres(ql)?:\/\//.test(options.databaseUrl)) {
    throw new Error('--database-url must start with postgres://.');
  }
  const site = await open(options);
  try {
    await work(site);
  } finally {
    await site.db.destroy();
  }
}

/** Keeps a mistyped `--data` from leaving a new, empty database behind. */
export function demandDatabase({ data, databaseUrl }: StorageOptions): void {
  if (databaseUrl === undefined && !existsSync(databaseFile(data))) {
    throw new Error(
      `There is no database in ${data}. Check --data, or run "companion serve" first.`,
    );
  }
}
