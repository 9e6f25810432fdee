import { connect, type NetConnectOpts } from 'node:net';

/** Just over the two minutes that clamd allows one scan by default. */
const TIMEOUT_MS = 150_000;

/** Reads a socket's path, or `host:port`. */
function clamdAddress(text: string): NetConnectOpts {
  if (text.includes('/')) return { path: text };
  const [, host, port] = /^\[?(.+?)\]?:(\d+)$/.exec(text) ?? [];
  if (host && Number(port) >= 1 && Number(port) <= 65_535) return { host, port: Number(port) };
  throw new Error("Give ClamAV's address as a socket's path, or as host:port.");
}

/** Refuses a mistyped address at start-up, before any capture waits on it. */
export function checkClamd(text: string): string {
  clamdAddress(text);
  return text;
}

/** clamd's INSTREAM command: one chunk behind its length, then a length of zero. */
async function ask(address: string, bytes: Uint8Array, signal?: AbortSignal): Promise<string> {
  const socket = connect({ ...clamdAddress(address), timeout: TIMEOUT_MS });
  const giveUp = (): void => void socket.destroy(new Error('ClamAV did not answer.'));
  socket.on('timeout', giveUp);
  signal?.addEventListener('abort', giveUp);
  try {
    const length = Buffer.alloc(4);
    length.writeUInt32BE(bytes.length);
    for (const part of ['zINSTREAM\0', length, bytes, Buffer.alloc(4)]) socket.write(part);
    let reply = '';
    for await (const text of socket.setEncoding('utf8')) {
      reply += text;
      if (reply.includes('\0')) return reply.slice(0, reply.indexOf('\0'));
    }
    throw new Error('ClamAV closed the connection without a verdict.');
  } finally {
    signal?.removeEventListener('abort', giveUp);
    socket.destroy();
  }
}

/** The name of what ClamAV found, or undefined for a clean file. Without a verdict, it throws. */
export async function findThreat(
  address: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const reply = await ask(address, bytes, signal);
  if (reply === 'stream: OK') return undefined;
  const threat = /^stream: (.+) FOUND$/.exec(reply)?.[1];
  if (threat) return threat;
  throw new Error(`ClamAV gave no verdict: ${reply}`);
}
