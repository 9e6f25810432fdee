import { expect, test, vi } from 'vitest';

import { authApi } from './auth';
import { createClient, isDefinite, toRequest } from './client';

const PORTAL = '<html>Sign in to the Wi-Fi</html>';
const problem = (status, code) => ({
  status,
  body: { type: 'about:blank', title: 'Problem', status, code, detail: 'Because.' },
});

test.each([
  ['no connection', 'offline', 'offline', false],
  ['no answer', 'timeout', 'timeout', false],
  ['a portal’s page with 200', { status: 200, body: PORTAL }, 'unreadable', false],
  ['a portal’s JSON with 200', { status: 200, body: { login: true } }, 'unreadable', false],
  ['a portal’s page with 401', { status: 401, body: PORTAL }, 'unreadable', false],
  ['a portal’s page with 403', { status: 403, body: PORTAL }, 'unreadable', false],
  ['a gateway’s 502', { status: 502, body: PORTAL }, 'unavailable', false],
  ['our 500', problem(500, 'server_error'), 'server', false],
  ['an ended session', problem(401, 'signed_out'), 'unauthorized', false],
  ['our 429', problem(429, 'slow_down'), 'rate_limited', false],
  ['a wrong password', problem(401, 'wrong_password'), 'refused', true],
  ['our 403', problem(403, 'forbidden'), 'forbidden', true],
  ['our 422', problem(422, 'invalid'), 'refused', true],
  ['a proxy’s 413', { status: 413, body: PORTAL }, 'too_large', true],
])('%s is classed, and reported once', async (_, reply, kind, definite) => {
  const onFailure = vi.fn();
  const result = await createClient(async () => reply, onFailure).attempt(authApi.health, {});
  expect(result.problem.kind).toBe(kind);
  expect(isDefinite(result.problem)).toBe(definite);
  expect(onFailure.mock.calls).toEqual([[result.problem]]);
});

test.each([PORTAL, undefined, null])(
  'a 200 with the body %s does not settle a prepared request',
  async (body) => {
    const client = createClient(async () => ({ status: 200, body }));
    expect(await client.send(toRequest(authApi.logout, {}))).toEqual({
      ok: false,
      problem: { kind: 'unreadable' },
    });
  },
);

test.each([
  ['4', 4000],
  [undefined, 30_000],
  ['86400', 900_000],
])('Retry-After of %s means waiting %i ms', async (retryAfter, waitMs) => {
  const client = createClient(async () => ({ status: 429, body: '', retryAfter }));
  expect((await client.attempt(authApi.health, {})).problem.waitMs).toBe(waitMs);
});
