import { NO_PERMISSION } from '../permissions';
import { fail, ok, type Result } from '../result';
import { problem, type Problem } from './fields';

import type { AnswerOf, Endpoint, InputOf } from './endpoint';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface WireRequest {
  method: Endpoint['method'];
  /** Under `/api`, with its query string. */
  url: string;
  body?: unknown;
  key?: string;
  /** The answer is a file, to be returned as bytes. */
  download?: boolean;
}

export type WireReply =
  { status: number; body: unknown; retryAfter?: string } | 'offline' | 'timeout';

/** Carries one request. It reports failures as replies and never throws. */
export type Wire = (request: WireRequest) => Promise<WireReply>;

export type Failure =
  | { kind: 'offline' | 'timeout' | 'unreadable' | 'unavailable' | 'server' }
  | { kind: 'unauthorized' | 'too_large' }
  | { kind: 'rate_limited'; waitMs: number }
  | { kind: 'forbidden' | 'refused'; problem: Problem };

const FAILURE_MESSAGES = {
  offline: "Can't reach the server. Check the connection and try again.",
  timeout: 'The server did not answer within 15 seconds. Try again.',
  unreadable:
    'Something other than your server answered. Check the address, or sign in to the Wi-Fi.',
  unavailable: 'The server is not available just now. Try again shortly.',
  server: 'The server had a problem. Try again.',
  unauthorized: 'You have been signed out. Sign in again.',
  too_large: 'This is too large for the server to accept.',
  forbidden: NO_PERMISSION,
};

export function describeFailure(failure: Failure): string {
  if (failure.kind === 'refused') return failure.problem.detail;
  if (failure.kind !== 'rate_limited') return FAILURE_MESSAGES[failure.kind];
  return `Too many attempts. Try again in ${Math.ceil(failure.waitMs / 1000)} s.`;
}

/** True when our API did not answer at all. */
export const isUnreachable = ({ kind }: Failure): boolean =>
  kind === 'offline' || kind === 'timeout' || kind === 'unreadable' || kind === 'unavailable';

/** True when the server looked at the request and changed nothing. */
export const isDefinite = ({ kind }: Failure): boolean =>
  kind === 'refused' || kind === 'forbidden' || kind === 'too_large';

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(describeFailure(failure));
  }
}

/** A proxy may limit size and rate, but only our own problem document can refuse or sign out. */
function failureOf(reply: WireReply): Failure {
  if (typeof reply === 'string') return { kind: reply };
  const { status, body, retryAfter } = reply;
  if (status < 300) return { kind: 'unreadable' };
  if (status === 413) return { kind: 'too_large' };
  if (status === 429) {
    return { kind: 'rate_limited', waitMs: Math.min(Number(retryAfter) || 30, 900) * 1000 };
  }
  if (status >= 500) return { kind: status === 500 ? 'server' : 'unavailable' };
  const ours = problem.safeParse(body);
  if (!ours.success) return { kind: 'unreadable' };
  if (ours.data.code === 'signed_out') return { kind: 'unauthorized' };
  return { kind: status === 403 ? 'forbidden' : 'refused', problem: ours.data };
}

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  key?: string;
}

export function toRequest<E extends Endpoint>(route: E, input: InputOf<E>): WireRequest {
  const { params = {}, query = {}, body, key }: AnyInput = input;
  const path = route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  const download = route.response === 'bytes';
  return { method: route.method, url: search ? `${path}?${search}` : path, body, key, download };
}

/** Checks a body, fresh or stored, against what the route answers. */
export function readAnswer<E extends Endpoint>(route: E, body: unknown): AnswerOf<E> | undefined;
export function readAnswer(route: Endpoint, body: unknown): unknown {
  if (route.response === 'bytes') return body instanceof Uint8Array ? body : undefined;
  return route.response.safeParse(body).data;
}

export interface Client {
  /** Sends a prepared request. The answer is checked only for being an object or a file. */
  send(request: WireRequest): Promise<Result<unknown, Failure>>;
  attempt<E extends Endpoint>(route: E, input: InputOf<E>): Promise<Result<AnswerOf<E>, Failure>>;
  /** Like `attempt`, but throws an `ApiError`. */
  call<E extends Endpoint>(route: E, input: InputOf<E>): Promise<AnswerOf<E>>;
}

export function createClient(wire: Wire, heard?: (failure?: Failure) => void): Client {
  async function exchange<Value>(
    request: WireRequest,
    read: (body: unknown) => Value | undefined,
  ): Promise<Result<Value, Failure>> {
    const reply = await wire(request);
    const answer = typeof reply === 'object' && reply.status < 300 ? read(reply.body) : undefined;
    const result = answer === undefined ? fail(failureOf(reply)) : ok(answer);
    heard?.(result.ok ? undefined : result.problem);
    return result;
  }

  const send: Client['send'] = (request) =>
    exchange(request, (body) => (typeof body === 'object' && body ? body : undefined));

  const attempt: Client['attempt'] = (route, input) =>
    exchange(toRequest(route, input), (body) => readAnswer(route, body));

  const call: Client['call'] = async (route, input) => {
    const reply = await attempt(route, input);
    if (!reply.ok) throw new ApiError(reply.problem);
    return reply.value;
  };

  return { send, attempt, call };
}
