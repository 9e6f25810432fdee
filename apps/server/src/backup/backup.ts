import { existsSync, rmSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { moveIntoPlace } from './files';

/** Reads one moment of the database, without holding up writers, into a new private file. */
function copyDatabase(source: string, target: string): void {
  const connection = new Sqlite(source, { fileMustExist: true, timeout: 60_000 });
  try {
    writeFileSync(target, '', { mode: 0o600 });
    connection.prepare('vacuum into ?').run(target);
  } finally {
    connection.close();
  }
}

/** Throws unless every page, index and constraint of the database is sound. */
export function checkIntegrity(connection: Sqlite.Database): void {
  const verdict = connection.pragma('integrity_check(1)', { simple: true });
  if (verdict !== 'ok') throw new Error('It is damaged.', { cause: verdict });
}

/** The target appears only once it is whole and checked. Stored files are in the database. */
export function backUp(source: string, target: string): void {
  if (existsSync(target)) throw new Error('That file exists already. Choose another name.');
  const partial = `${target}.${process.pid}.partial`;
  try {
    copyDatabase(source, partial);
    const copy = new Sqlite(partial, { readonly: true });
    try {
      checkIntegrity(copy);
    } finally {
      copy.close();
    }
    moveIntoPlace(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}
