import {
  chmodSync,
  closeSync,
  fsyncSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
} from 'node:fs';
import { join } from 'node:path';

export const databaseFile = (folder: string): string => join(folder, 'companion.sqlite');

export function makeDataFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // A folder that already holds other things is not ours to close.
  if (readdirSync(folder).length === 0) chmodSync(folder, 0o700);
}

/** `2026-03-04T07-00-00-000Z`, which any file system accepts in a name. */
export const fileStamp = (): string => new Date().toISOString().replace(/[:.]/g, '-');

/** Flushes first, so that after a power cut the name never leads to half a file. */
export function moveIntoPlace(from: string, to: string): void {
  const handle = openSync(from, 'r+');
  try {
    fsyncSync(handle);
  } finally {
    closeSync(handle);
  }
  renameSync(from, to);
}
