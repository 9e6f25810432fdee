import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { Command } from 'commander';
import { destination, pino } from 'pino';

import { connectSqlite, openPostgres, openSqlite } from '../db/open';
import { DEMO_DOMAIN, DEMO_LOGINS, DEMO_PASSWORD, fillDemo } from '../demo';
import { createApp } from '../http/app';
import { openSite } from '../site';

interface Options {
  data: string;
  databaseUrl?: string;
  port: string;
  host: string;
}

async function run(options: Options, demo: boolean): Promise<void> {
  mkdirSync(options.data, { recursive: true });
  const database = options.databaseUrl
    ? openPostgres(options.databaseUrl)
    : openSqlite(connectSqlite(join(options.data, 'companion.sqlite')));
  const site = await openSite(database, { log: pino(destination(2)) });
  if (demo && !(await site.db.selectFrom('users').select('id').executeTakeFirst()))
    await fillDemo(site);
  const app = createApp(site, process.env.COMPANION_WEB_ROOT);
  serve({ fetch: app.fetch, port: Number(options.port), hostname: options.host }, ({ port }) => {
    process.stdout.write(`Business Companion is at http://${options.host}:${port}/\n`);
    if (demo)
      process.stdout.write(
        `${DEMO_LOGINS.map((name) => `${name}@${DEMO_DOMAIN}`).join(', ')}: ${DEMO_PASSWORD}\n`,
      );
  });
}

const program = new Command('companion');
for (const name of ['serve', 'demo']) {
  program
    .command(name)
    .option('--data <dir>', 'data folder', name === 'demo' ? '.demo-data' : 'data')
    .option('--database-url <url>')
    .option('--port <port>', 'port', '3000')
    .option('--host <host>', 'address', '127.0.0.1')
    .action((options: Options) => run(options, name === 'demo'));
}
await program.parseAsync();
