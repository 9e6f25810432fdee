import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { salesApi, shiftsApi } from '@companion/core';
import Sqlite from 'better-sqlite3';
import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { liveReset } from '../auth/links';
import { databaseFile } from '../backup/files';
import { MIGRATIONS } from '../db/migrate';
import { createBuilder } from '../db/migrations/builder';
import { connectSqlite, openPostgres, openSqlite } from '../db/open';
import { openSite } from '../site';
import { companion, refusal, scratchFolder, scratchStorage, start } from '../testing/command';
import { remoteManager } from '../testing/remote';

const run = (...args) => companion(...args).ended;
const checkIn = (api) => api.attempt(shiftsApi.checkIn, { body: { unsyncedCount: 0 } });
const SIGNED_OUT = { ok: false, problem: { kind: 'unauthorized' } };

function valueIn(file, query) {
  const connection = new Sqlite(file, { fileMustExist: true });
  const value = connection.prepare(query).pluck().get();
  connection.close();
  return value;
}

test('a backup made while serving is restored, and what it lacks can be uploaded again', async () => {
  const [data, backup] = [scratchFolder(), join(scratchFolder(), 'shop.backup')];
  let server = await start('demo', '--data', data);
  const { api, openShift, signIn } = await remoteManager(() => server.address);
  const shift = await openShift();
  const stock = await shift.onHand();
  const sales = [shift.sale(), shift.sale(), shift.sale()];
  await api.call(salesApi.sync, { body: sales[0] });
  const { epoch } = (await checkIn(api)).value;

  expect(await run('backup', backup, '--data', data)).toMatchObject({ code: 0 });
  expect(statSync(backup).mode & 0o777).toBe(0o600);
  await api.call(salesApi.syncBatch, { body: { sales } });
  expect(await run('backup', backup, '--data', data)).toEqual(refusal('exists already'));
  expect(await run('restore', backup, '--data', data)).toEqual(refusal('Stop the server'));

  await server.stop('SIGKILL');
  const original = readFileSync(backup);
  const { stdout } = await run('restore', backup, '--data', data);
  expect(stdout).toContain('Sign in on every till');
  expect(readFileSync(backup).equals(original)).toBe(true);
  const kept = databaseFile(/kept in (.+)\.\n/.exec(stdout)[1]);
  expect(valueIn(kept, `select count(*) from sales where shiftId = '${sales[0].shiftId}'`)).toBe(3);

  server = await start('demo', '--data', data);
  expect(await checkIn(api)).toEqual(SIGNED_OUT);
  await signIn();
  expect((await checkIn(api)).value.epoch).not.toBe(epoch);
  expect(await shift.storedIds()).toEqual([sales[0].id]);
  await api.call(salesApi.syncBatch, { body: { sales } });
  expect(await shift.onHand()).toBe(stock - 3);
});

function connect([option, place]) {
  const database =
    option === '--data' ? openSqlite(connectSqlite(databaseFile(place))) : openPostgres(place);
  onTestFinished(() => database.db.destroy());
  return database;
}

/** A database as the first version of the program left it. */
async function oldDatabase(storage) {
  const { db, engine } = connect(storage);
  const [[name, build]] = Object.entries(MIGRATIONS);
  const migrations = { [name]: { up: (connection) => build(createBuilder(connection, engine)) } };
  const { error } = await new Migrator({
    db,
    migrationTableSchema: /search_path%3D(\w+)/.exec(storage[1])?.[1],
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  expect(error).toBeUndefined();
  return { db, engine };
}

test('a bad backup changes nothing, and an old one replaces even a ruined database', async () => {
  const [data, files] = [scratchFolder(), scratchFolder()];
  await oldDatabase(['--data', files]);
  await run('backup', join(files, 'good'), '--data', files);
  const good = readFileSync(join(files, 'good'));
  const ruined = Buffer.alloc(8192, 'ruined');
  writeFileSync(databaseFile(data), ruined);

  for (const [contents, words] of [
    ['', 'not a backup'],
    ['sku,name,price\n'.repeat(100), 'not a database'],
    [good.subarray(0, good.length / 2), 'malformed|damaged'],
    [Buffer.from(good).fill(7, good.length - 8192), 'malformed|damaged'],
  ]) {
    writeFileSync(join(files, 'bad'), contents);
    expect(await run('restore', join(files, 'bad'), '--data', data)).toEqual(refusal(`(${words})`));
    expect(readdirSync(data)).toEqual(['companion.sqlite']);
    expect(readFileSync(databaseFile(data)).equals(ruined)).toBe(true);
  }
  expect(await run('restore', join(files, 'good'), '--data', data)).toMatchObject({ code: 0 });
  expect((await start('serve', '--data', data)).link).toContain('/office/setup/');
});

test('no upgrade runs without a backup, and a newer database is refused', async () => {
  const storage = await scratchStorage();
  const { db, engine } = await oldDatabase(storage);
  const serve = ['serve', '--port', '0', ...storage];
  if (engine === 'postgres') {
    expect(await run(...serve)).toEqual(refusal('pg_dump'));
    await (await start('serve', '--backed-up', ...storage)).stop();
  } else {
    const { stderr } = await (await start('serve', ...storage)).stop();
    const backup = /backed up to (.+)\.\n/.exec(stderr)[1];
    expect(valueIn(backup, 'select count(*) from kysely_migration')).toBe(1);
  }
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00Z')`.execute(db);
  expect(await run(...serve)).toEqual(refusal('newer version'));
});

test('a reset link is printed, and marking a restore ends sign-ins and links', async () => {
  const storage = await scratchStorage();
  const { address } = await start('demo', ...storage);
  const { api } = await remoteManager(() => address);
  const reset = (email) => run('reset-password', email, '--url', address, ...storage);
  expect(await reset('stranger@demo.test')).toEqual(refusal('not found'));
  const [link] = /http\S+/.exec((await reset('Owner@demo.test')).stdout);
  const site = await openSite(connect(storage));
  const token = link.replace(`${address}office/reset/`, '');
  expect(await liveReset(site, token)).toMatchObject({ email: 'owner@demo.test' });

  expect(await run('mark-restored', ...storage)).toMatchObject({ code: 0 });
  expect(await checkIn(api)).toEqual(SIGNED_OUT);
  await expect(liveReset(site, token)).rejects.toMatchObject({ code: 'dead_link' });
});

test('PostgreSQL is pointed to its own tools', async () => {
  const file = join(scratchFolder(), 'shop.backup');
  const storage = ['--database-url', 'postgres://unused'];
  expect(await run('backup', file, ...storage)).toEqual(refusal('pg_dump'));
  expect(await run('restore', file, ...storage)).toEqual(refusal('mark-restored'));
  expect(existsSync(file)).toBe(false);
});
