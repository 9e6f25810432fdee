import { NO_PERMISSION, type Problem } from '@companion/core';

import type { z } from 'zod';

type Status = 401 | 403 | 404 | 409 | 413 | 422 | 429;

/** A request that a service declines. Throwing it rolls back the transaction that it is in. */
export class Refused extends Error {
  constructor(
    readonly status: Status,
    readonly code: string,
    message: string,
    readonly extra: Pick<Problem, 'errors' | 'ids'> & { retryAfter?: number } = {},
  ) {
    super(message);
  }
}

export const forbidden = (): Refused => new Refused(403, 'forbidden', NO_PERMISSION);

export const conflict = (code: string, message: string): Refused => new Refused(409, code, message);

export const invalid = (path: string, message: string, code = 'invalid'): Refused =>
  new Refused(422, code, message, { errors: [{ path, message }] });

/** Another business's record is reported exactly as one that does not exist. */
export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Refused(404, 'not_found', `That ${what} was not found.`);
  return value;
}

export function malformed(error: z.ZodError): Refused {
  const errors = error.issues
    .slice(0, 20)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const detail = errors
    .slice(0, 3)
    .map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return new Refused(422, 'invalid', detail.join('; '), { errors });
}

export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw malformed(parsed.error);
  return parsed.data;
}
