import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished } from 'vitest';

import { POSTGRES_URL, scratchSchema } from './database';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'companion-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function scratchStorage() {
  if (!POSTGRES_URL) return ['--data', scratchFolder()];
  const { url, drop } = await scratchSchema();
  onTestFinished(drop);
  return ['--database-url', url];
}

/** Runs the command from source. It is stopped when the calling test ends. */
export const companion = (...args) => runNode('--import', 'tsx', MAIN, ...args);

export function runNode(...args) {
  const child = spawn(process.execPath, args);
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop());
  return {
    ended,
    stop,
    printed: Promise.race([once(child.stdout, 'data'), ended]).then(() => output),
  };
}

export const start = (...args) => listening(companion(...args, '--port', '0'));

export async function listening({ printed, stop }) {
  const { stdout, stderr } = await printed;
  expect(stdout, stderr).toMatch(/^Business Companion is at http:\/\/127\.0\.0\.1:\d+\/\n/);
  const [address, link] = stdout.match(/http:\S+/g);
  return { stdout, address, link, stop };
}

export const refusal = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});
