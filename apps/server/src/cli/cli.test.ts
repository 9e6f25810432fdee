import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { POSTGRES_URL, scratchSchema } from '../testing/database';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'companion-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function scratchStorage() {
  if (!POSTGRES_URL) return ['--data', scratchFolder()];
  const { url, drop } = await scratchSchema();
  onTestFinished(drop);
  return ['--database-url', url];
}

function companion(...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args]);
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

async function start(...args) {
  const { printed, stop } = companion(...args, '--port', '0');
  const { stdout, stderr } = await printed;
  expect(stdout, stderr).toMatch(/^Business Companion is at http:\/\/127\.0\.0\.1:\d+\/\n/);
  const [address, link] = stdout.match(/http:\S+/g);
  return { stdout, address, link, stop };
}

const refusal = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

test('a new server is set up by its link, takes an import while it runs, and is no demo', async () => {
  const storage = await scratchStorage();
  const server = await start('serve', ...storage);
  const body = new URLSearchParams({
    displayName: 'Amina',
    email: 'amina@shop.test',
    password: 'a long password',
    businessName: 'Corner Shop',
    currency: 'KES',
    timeZone: 'Africa/Nairobi',
  });
  expect((await fetch(server.link, { method: 'POST', body })).status).toBe(201);

  const file = join(scratchFolder(), 'products.csv');
  writeFileSync(file, 'sku,name,price,stock\nA,Tea,5,3\n');
  const load = (business) =>
    companion('import', 'products', file, '--business', business, ...storage).ended;
  const [loaded, unknown, demo] = await Promise.all([
    load('corner shop'),
    load('Other'),
    companion('demo', '--port', '0', ...storage).ended,
  ]);
  expect(loaded).toMatchObject({ code: 0, stdout: expect.stringContaining('1 added') });
  expect(unknown).toEqual(refusal('Choose from "Corner Shop"'));
  expect(demo).toEqual(refusal('holds real data'));

  const { code, stderr } = await server.stop();
  expect(code).toBe(0);
  expect(stderr).not.toContain(server.link.split('/').at(-1));
  expect((await start('serve', ...storage)).link).toBeUndefined();
});

test('the demo reuses its data, which a real server refuses', async () => {
  const storage = await scratchStorage();
  expect((await (await start('demo', ...storage)).stop('SIGINT')).code).toBe(0);
  expect((await start('demo', ...storage)).stdout).toContain('cashier@demo.test');
  expect(await companion('serve', '--port', '0', ...storage).ended).toEqual(refusal('demo data'));
});

test('the data folder is private, and a port in use is refused without ending the link', async () => {
  const data = join(scratchFolder(), 'data');
  const { address, link } = await start('serve', '--data', data);
  expect(statSync(data).mode & 0o777).toBe(0o700);
  const second = companion('serve', '--data', data, '--port', new URL(address).port);
  expect(await second.ended).toEqual(refusal('is in use'));
  expect((await fetch(link)).status).toBe(200);
});

test('an import into a mistyped folder creates nothing', async () => {
  const data = join(scratchFolder(), 'typo');
  const { ended } = companion(
    'import',
    'products',
    'any.csv',
    '--business',
    'Shop',
    '--data',
    data,
  );
  expect(await ended).toEqual(refusal('no database'));
  expect(existsSync(data)).toBe(false);
});
