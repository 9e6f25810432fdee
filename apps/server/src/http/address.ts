import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/** The caller's address. `X-Forwarded-For` is believed only from a proxy on this machine. */
export function addressOf(c: Context): string {
  const bindings: Partial<HttpBindings> | undefined = c.env;
  const peer = bindings?.incoming?.socket.remoteAddress ?? 'local';
  const proxied = /^(::ffff:)?127\.|^::1$/.test(peer) && c.req.header('X-Forwarded-For');
  return proxied ? (proxied.split(',').at(-1) ?? peer).trim() : peer;
}
