// Runs the `companion` command against a real ClamAV daemon of its own, which knows one harmless
// marker. Needs `clamd` on PATH or in /usr/sbin. It takes about 40 s, as it waits for a real retry.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { authApi, capturesApi, createClient, LIMITS } from '@companion/core';

import { findThreat } from '../apps/server/src/captures/clamd';
import { pdfHolding, picture } from '../apps/server/src/testing/warehouse';
import { wireTo } from '../apps/server/src/testing/wire';

const MARKER = 'harmless-marker-for-the-scan-test';
const folder = mkdtempSync(join(tmpdir(), 'scan-'));
const socket = join(folder, 'clamd.socket');
const running = [];

function run(command, args) {
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn(command, args, { env });
  const program = { output: '', ended: false };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (program.output += text));
  child.on('error', (error) => (program.output += error.message));
  const closed = new Promise((resolve) => child.on('close', resolve));
  void closed.then(() => (program.ended = true));
  program.stop = () => (child.kill(), closed);
  running.push(program);
  return program;
}

async function until(what, look) {
  for (let tries = 0; tries < 1200; tries++) {
    const seen = await look();
    if (seen) return seen;
    await sleep(100);
  }
  assert.fail(`Gave up waiting for ${what}.`);
}

const started = (program, look) =>
  until('a program to start', () => (program.ended ? assert.fail(program.output) : look()));

async function startClamd() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const [signatures, config] = [join(folder, 'signatures'), join(folder, 'clamd.conf')];
  mkdirSync(signatures);
  const hex = Buffer.from(MARKER).toString('hex');
  writeFileSync(join(signatures, 'marker.ndb'), `Test.Marker:0:*:${hex}\n`);
  const settings = {
    Foreground: 'yes',
    DatabaseDirectory: signatures,
    TemporaryDirectory: folder,
    LocalSocket: socket,
    TCPAddr: '127.0.0.1',
    TCPSocket: port,
    StreamMaxLength: '25M',
  };
  const lines = Object.entries(settings).map((setting) => `${setting.join(' ')}\n`);
  writeFileSync(config, lines.join(''));
  // It binds the port before the socket, and exits if the port has been taken.
  await started(run('clamd', ['--config-file', config]), () => existsSync(socket));
  return `127.0.0.1:${port}`;
}

async function startServer() {
  const options = ['--data', join(folder, 'data'), '--port', '0', '--clamd', socket];
  const main = ['--import', 'tsx', 'apps/server/src/cli/main.ts'];
  const server = run(process.execPath, [...main, 'demo', ...options]);
  const origin = await started(server, () => /http:\/\/[\d.:]+/.exec(server.output)?.[0]);

  const credentials = {};
  const send = (path, request) => fetch(origin + path, request);
  const api = createClient(wireTo(send, () => credentials));
  const body = {
    email: 'accountant@demo.test',
    password: 'demo-password',
    deviceId: randomUUID(),
    deviceName: 'Scan test',
  };
  const { token, memberships } = await api.call(authApi.login, { body });
  Object.assign(credentials, { token, membershipId: memberships[0].id });

  return {
    stop: server.stop,
    upload: (bytes) => api.call(capturesApi.upload, { query: { id: randomUUID() }, body: bytes }),
    download: ({ id }) => api.call(capturesApi.file, { params: { id } }),
    once: ({ id }, reached = ({ status }) => !['uploaded', 'scanning'].includes(status)) =>
      until('a scan', async () => {
        const capture = await api.call(capturesApi.get, { params: { id } });
        return reached(capture) && capture;
      }),
  };
}

const outcome = ({ status, checks }) =>
  `${status}: ${checks.map(({ name, passed }) => `${name} ${passed ? 'passed' : 'failed'}`).join(', ')}`;

try {
  const photo = await picture().jpeg().toBuffer();
  const first = await startServer();
  const early = await first.upload(photo);
  const waiting = await first.once(early, ({ scanDelayed }) => scanDelayed);
  assert.equal(outcome(waiting), 'scanning: file passed');
  await assert.rejects(first.download(early), /not passed its security checks/);
  assert.equal(await first.stop(), 0);

  const overTcp = await startClamd();
  const [server, twin] = [await startServer(), await startServer()];

  const largest = Buffer.alloc(LIMITS.fileBytes, ' ').fill(pdfHolding('clean'), 0, 20);
  const clean = await twin.once(await server.upload(largest));
  assert.equal(outcome(clean), 'in_review: file passed, antivirus passed');
  assert.ok(largest.equals(await twin.download(clean)));

  // Re-encoding would drop the photo's marker, so finding it shows that the original was scanned.
  const marked = [photo, largest.subarray(0, -100)].map((bytes) =>
    Buffer.concat([bytes, Buffer.from(MARKER)]),
  );
  for (const bytes of [pdfHolding(MARKER), ...marked]) {
    const infected = await server.once(await twin.upload(bytes));
    assert.equal(outcome(infected), 'rejected: file passed, antivirus failed');
    assert.match(infected.decisionNote, /Test\.Marker/);
    await assert.rejects(server.download(infected), /was deleted/);
  }

  assert.match(await findThreat(overTcp, pdfHolding(MARKER)), /Test\.Marker/);
  await assert.rejects(findThreat(socket, Buffer.alloc(30 * 1024 * 1024)));

  const resumed = await server.once(early);
  assert.equal(outcome(resumed), 'in_review: file passed, antivirus passed, image passed');
  console.log(
    'ClamAV passed the clean files, stopped the marked ones, and caught up after an outage.',
  );
} finally {
  await Promise.all(running.map((program) => program.stop()));
  rmSync(folder, { recursive: true });
}
