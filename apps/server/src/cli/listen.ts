import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';

import { getRequestListener } from '@hono/node-server';
import { InvalidArgumentError, type Command } from 'commander';

import { reasonOf } from './failure';
import { storageCommand, type StorageOptions } from './storage';
import { checkClamd } from '../captures/clamd';
import { startScanning } from '../captures/scanner';
import { createApp } from '../http/app';

import type { Site } from '../site';

export interface ServerOptions extends StorageOptions {
  port: number;
  host: string;
  clamd?: string;
}

/** How long requests that are under way get to finish after a signal. */
const GRACE_MS = 5000;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a whole number from 0 to 65535.');
}

/** Node takes an empty host to mean every interface. */
function parseHost(text: string): string {
  if (text.trim()) return text.trim();
  throw new InvalidArgumentError('Give an address, such as 127.0.0.1.');
}

export const serverCommand = (name: string, folder?: string): Command =>
  storageCommand(name, folder)
    .option('--port <port>', 'port to listen on; 0 picks a free one', parsePort, 3000)
    .option('--host <host>', 'address to listen on', parseHost, '127.0.0.1')
    .option(
      '--clamd <address>',
      "scan captures with ClamAV's daemon: a socket's path or host:port",
      checkClamd,
    );

function webRoot(): string | undefined {
  const packaged = fileURLToPath(new URL('web', import.meta.url));
  return process.env.COMPANION_WEB_ROOT || (existsSync(packaged) ? packaged : undefined);
}

/** Returns the origin at which the server now listens. */
async function bind(server: Server, { host, port }: ServerOptions): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const taken = cause instanceof Error && 'code' in cause && cause.code === 'EADDRINUSE';
    throw new Error(
      taken
        ? `Port ${port} is in use. Choose another with --port.`
        : `Could not listen on ${host}, port ${port}: ${reasonOf(cause)}`,
      { cause },
    );
  }
  const address = server.address();
  const bound = address && typeof address === 'object' ? address.port : port;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${bound}`;
}

async function drain(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  // `close` spares connections that are busy, and would let them carry new requests until cut off.
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 100);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves until SIGTERM or SIGINT. `greet` gives the lines to print under the address. */
export async function listen(
  site: Site,
  options: ServerOptions,
  greet: (origin: string) => Promise<string[]> | string[],
): Promise<void> {
  const server = createServer(getRequestListener(createApp(site, webRoot()).fetch));
  const origin = await bind(server, options);
  // The handlers stay on: under npm, Ctrl+C arrives twice.
  const stopped = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const stopScanning = startScanning({
    ...site,
    settings: { ...site.settings, clamd: options.clamd },
  });
  try {
    const lines = [`Business Companion is at ${origin}/`, ...(await greet(origin))];
    process.stdout.write(`${lines.join('\n')}\n`);
    await stopped;
  } finally {
    await Promise.all([drain(server), stopScanning()]);
  }
}
