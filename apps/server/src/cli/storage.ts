import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';
import { destination, pino } from 'pino';

import { backUp } from '../backup/backup';
import { databaseFile, fileStamp, makeDataFolder } from '../backup/files';
import { schemaAge } from '../backup/version';
import { connectSqlite, openPostgres, openSqlite, type Database } from '../db/open';
import { openSite, type Site } from '../site';
import { reasonOf } from './failure';

export interface StorageOptions {
  data: string;
  databaseUrl?: string;
  backedUp?: boolean;
}

export const storageCommand = (name: string, folder = 'data'): Command =>
  new Command(name)
    .option('--data <dir>', 'folder of the embedded database', folder)
    .option('--database-url <url>', 'use this PostgreSQL database instead')
    .option('--backed-up', 'let this version upgrade the tables of a PostgreSQL database');

function openEmbedded(folder: string): Database {
  makeDataFolder(folder);
  const file = databaseFile(folder);
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return openSqlite(connectSqlite(file));
}

/** No migration runs without a backup. PostgreSQL's is for its administrator to make. */
function secureBeforeUpgrade({ data, databaseUrl, backedUp }: StorageOptions): void {
  if (!databaseUrl) {
    const file = join(data, `before-upgrade-${fileStamp()}.sqlite`);
    backUp(databaseFile(data), file);
    process.stderr.write(`Upgrading the database. It was first backed up to ${file}.\n`);
  } else if (!backedUp) {
    throw new Error(
      'This version must upgrade its tables. Back it up with pg_dump, then add --backed-up once.',
    );
  }
}

async function open(options: StorageOptions): Promise<Site> {
  const { data, databaseUrl } = options;
  let database: Database | undefined;
  try {
    database = databaseUrl ? openPostgres(databaseUrl) : openEmbedded(data);
    if ((await schemaAge(database)) === 'older') secureBeforeUpgrade(options);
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
