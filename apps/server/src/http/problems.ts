import { STATUS_CODES } from 'node:http';

import { HTTPException } from 'hono/http-exception';

import { Refused } from '../refusal';

import type { Site } from '../site';
import type { Problem } from '@companion/core';

/** Logs a fault without its values: a database error's own fields can quote a row. */
export function logFault(site: Site, error: unknown): void {
  site.log.error({ stack: error instanceof Error ? error.stack : String(error) }, 'fault');
}

export function problemResponse(site: Site, error: Error): Response {
  const known = error instanceof Refused || error instanceof HTTPException;
  if (!known) logFault(site, error);
  const status = known ? error.status : 500;
  const { retryAfter, ...extra } = error instanceof Refused ? error.extra : {};
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code: error instanceof Refused ? error.code : 'server_error',
    detail: known ? error.message : 'The server had a problem. Try again.',
    ...extra,
  };
  const headers = new Headers({
    'Content-Type': 'application/problem+json',
    'Cache-Control': 'no-store',
  });
  if (retryAfter) headers.set('Retry-After', String(retryAfter));
  return new Response(JSON.stringify(problem), { status, headers });
}
