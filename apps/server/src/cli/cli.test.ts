import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { companion, refusal, scratchFolder, scratchStorage, start } from '../testing/command';

test('a new server is set up by its link, takes an import while it runs, and is no demo', async () => {
  const storage = await scratchStorage();
  const server = await start('serve', ...storage);
  const body = new URLSearchParams({
    displayName: 'Amina',
    email: 'amina@shop.test',
    password: 'a long password',
    _form: 'main',
    name: 'Corner Shop',
    currency: 'KES',
    timeZone: 'Africa/Nairobi',
  });
  const sent = { method: 'POST', body, headers: { 'Sec-Fetch-Site': 'same-origin' } };
  expect((await fetch(server.link, { ...sent, redirect: 'manual' })).status).toBe(303);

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

test('SIGTERM lets a request that is under way finish, and closes the database', async () => {
  const data = scratchFolder();
  const { address, stop } = await start('demo', '--data', data);
  const headers = { Expect: '100-continue' };
  const login = request(`${address}api/auth/login`, { method: 'POST', headers });
  await once(login, 'continue');
  const stopped = stop();
  await vi.waitFor(() => expect(fetch(`${address}api/health`)).rejects.toThrow(), 4000);
  const device = { deviceId: 'test', deviceName: 'Test' };
  login.end(JSON.stringify({ email: 'owner@demo.test', password: 'demo-password', ...device }));
  const [response] = await once(login, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
  expect(readdirSync(data)).toEqual(['companion.sqlite']);
});
