import { field, LIMITS, type Endpoint } from '@companion/core';
import { bodyLimit } from 'hono/body-limit';

import { actAs } from '../auth/memberships';
import { recognise } from '../auth/sessions';
import { fileResponse } from '../files/response';
import { found, invalid, Refused, validated } from '../refusal';
import { digest, type Site } from '../site';
import { addressOf } from './address';
import { once } from './idempotency';

import type { Route } from './route';
import type { Actor, Visitor } from '../auth/actor';
import type { Context, Hono } from 'hono';

function sizeLimit(maxSize: number): ReturnType<typeof bodyLimit> {
  return bodyLimit({
    maxSize,
    onError() {
      throw new Refused(413, 'too_large', `Send at most ${maxSize / 1024 / 1024} MB.`);
    },
  });
}

const [jsonLimit, fileLimit] = [sizeLimit(LIMITS.jsonBytes), sizeLimit(LIMITS.fileBytes)];

async function identify(
  site: Site,
  { access }: Endpoint,
  c: Context,
): Promise<Site | Visitor | Actor> {
  if (access === 'public') return site;
  const token = /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
  const visitor = await recognise(site, token);
  return access === 'user' ? visitor : actAs(visitor, c.req.header('X-Membership-Id') ?? '');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('', 'The body is not valid JSON.');
  }
}

async function readBody(
  { body }: Endpoint,
  c: Context,
): Promise<{ raw: string | Uint8Array; body?: unknown }> {
  if (!body) return { raw: '' };
  // The limiter builds a whole Request, which costs more than a sale. Node enforces a stated length.
  const small = Number(c.req.header('Content-Length')) <= LIMITS.jsonBytes;
  if (!small) await (body === 'bytes' ? fileLimit : jsonLimit)(c, async () => undefined);
  if (body === 'bytes') {
    const raw = new Uint8Array(await c.req.arrayBuffer());
    return { raw, body: raw };
  }
  const raw = await c.req.text();
  return { raw, body: validated(body, parseJson(raw)) };
}

export function mount(app: Pick<Hono, 'on'>, site: Site, { endpoint, handle }: Route): void {
  const path = `/api${endpoint.path.replace(/\{(\w+)\}/g, ':$1')}`;
  app.on(endpoint.method, path, async (c) => {
    // The caller is known before the body is read, so a stranger cannot make the server buffer one.
    const caller = await identify(site, endpoint, c);
    const params = Object.fromEntries(
      Object.entries(c.req.param()).map(([name, id]) => [
        name,
        found(field.id.safeParse(id).data, 'record'),
      ]),
    );
    const query = endpoint.query && validated(endpoint.query, c.req.query());
    const { raw, body } = await readBody(endpoint, c);
    const run = (as: Site): Promise<unknown> =>
      handle(as, { params, query, body, address: addressOf(c) });

    const key = endpoint.idempotent && c.req.header('Idempotency-Key');
    if (key && key.length > 200)
      throw invalid('', 'Use at most 200 characters in Idempotency-Key.');
    const answer =
      key && 'membership' in caller
        ? await once(
            caller,
            { key, fingerprint: digest(JSON.stringify([path, params, query, digest(raw)])) },
            run,
          )
        : await run(caller);

    if (answer instanceof Uint8Array) return fileResponse(answer);
    return new Response(JSON.stringify(answer), {
      headers: {
        'Content-Type': 'application/json',
        'Cache-Control': 'no-store',
        'X-Content-Type-Options': 'nosniff',
      },
    });
  });
}
