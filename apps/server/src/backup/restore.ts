import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { markRestored } from './aftermath';
import { checkIntegrity } from './backup';
import { databaseFile, fileStamp, makeDataFolder, moveIntoPlace } from './files';
import { schemaAge } from './version';
import { connectSqlite, openSqlite } from '../db/open';
import { openSite } from '../site';

const SIDE_FILES = ['-wal', '-shm'];

/** Every open connection holds a shared lock, which the system frees however its process ends. */
function demandUnused(file: string): void {
  if (!existsSync(file)) return;
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.pragma('locking_mode = EXCLUSIVE');
    connection.exec('begin exclusive; commit');
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError)) throw cause;
    if (cause.code.startsWith('SQLITE_BUSY'))
      throw new Error('The database is in use. Stop the server, then restore.', { cause });
    // Damage is the usual reason for a restore, and no obstacle to one.
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test(cause.code)) throw cause;
  } finally {
    connection.close();
  }
}

/** Checks a copy of the backup and makes it ready to serve, so that a bad one changes nothing. */
async function stage(backup: string, staged: string): Promise<void> {
  copyFileSync(backup, staged);
  chmodSync(staged, 0o600);
  const connection = connectSqlite(staged);
  try {
    checkIntegrity(connection);
    const database = openSqlite(connection);
    if ((await schemaAge(database)) === 'empty')
      throw new Error('It is not a backup of Business Companion.');
    await markRestored(await openSite(database));
  } finally {
    connection.close();
  }
}

function keep(folder: string): string {
  const kept = join(folder, `replaced-${fileStamp()}`);
  mkdirSync(kept, { mode: 0o700 });
  for (const suffix of ['', ...SIDE_FILES]) {
    const [from, to] = [databaseFile(folder) + suffix, databaseFile(kept) + suffix];
    if (!existsSync(from)) continue;
    copyFileSync(from, `${to}.partial`);
    moveIntoPlace(`${to}.partial`, to);
  }
  return kept;
}

/** Replaces the folder's database in one rename. Returns the data folder that keeps the old one. */
export async function restore(backup: string, folder: string): Promise<string | undefined> {
  if (!statSync(backup, { throwIfNoEntry: false })?.isFile())
    throw new Error('There is no such file.');
  if (statSync(`${backup}-wal`, { throwIfNoEntry: false })?.size)
    throw new Error(
      'Its latest records are in a -wal file. Copy it with "companion backup" first.',
    );
  const file = databaseFile(folder);
  demandUnused(file);
  makeDataFolder(folder);
  const scratch = mkdtempSync(join(folder, 'restoring-'));
  try {
    await stage(backup, databaseFile(scratch));
    const kept = existsSync(file) ? keep(folder) : undefined;
    // Checking a large backup takes long enough for a service manager to start the server again.
    demandUnused(file);
    for (const suffix of SIDE_FILES) rmSync(file + suffix, { force: true });
    moveIntoPlace(databaseFile(scratch), file);
    return kept;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
