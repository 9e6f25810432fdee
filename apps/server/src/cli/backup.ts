import { reasonOf } from './failure';
import { demandDatabase, storageCommand, withSite, type StorageOptions } from './storage';
import { markRestored, TO_REDO } from '../backup/aftermath';
import { backUp } from '../backup/backup';
import { databaseFile } from '../backup/files';
import { restore } from '../backup/restore';

import type { Command } from 'commander';

const print = (...lines: string[]): void => void process.stdout.write(`${lines.join('\n')}\n`);

export const backupCommand = (): Command =>
  storageCommand('backup')
    .description('copy the embedded database and its stored files; the server can keep running')
    .argument('<file>', 'a new file')
    .action((file: string, options: StorageOptions) => {
      if (options.databaseUrl !== undefined)
        throw new Error('Back up PostgreSQL with pg_dump. Its dump holds the stored files too.');
      demandDatabase(options);
      try {
        backUp(databaseFile(options.data), file);
      } catch (cause) {
        throw new Error(`Could not back up to ${file}: ${reasonOf(cause)}`, { cause });
      }
      print(`Backed up to ${file}. It is not encrypted: keep it private, and on another machine.`);
    });

export const restoreCommand = (): Command =>
  storageCommand('restore')
    .description('replace the embedded database with a backup; stop the server first')
    .argument('<file>', 'a file made by "companion backup"')
    .action(async (file: string, options: StorageOptions) => {
      if (options.databaseUrl !== undefined) {
        throw new Error(
          'Restore PostgreSQL with pg_restore, then run "companion mark-restored" before serving.',
        );
      }
      const kept = await restore(file, options.data).catch((cause: unknown) => {
        throw new Error(`Could not restore ${file}: ${reasonOf(cause)}`, { cause });
      });
      print(`Restored ${file}.${kept ? ` What it replaced is kept in ${kept}.` : ''}`, ...TO_REDO);
    });

export const markRestoredCommand = (): Command =>
  storageCommand('mark-restored')
    .description('after pg_restore or a disk snapshot: end every sign-in, and tell the tills')
    .action((options: StorageOptions) => {
      demandDatabase(options);
      return withSite(options, async (site) => {
        await markRestored(site);
        print(...TO_REDO);
      });
    });
