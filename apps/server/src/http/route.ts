import type { Actor, Visitor } from '../auth/actor';
import type { Site } from '../site';
import type { AnswerOf, Endpoint, ParamsOf } from '@companion/core';
import type { z } from 'zod';

type CallerOf<E extends Endpoint> = E['access'] extends 'public'
  ? Site
  : E['access'] extends 'user'
    ? Visitor
    : Actor;

export interface RequestOf<E extends Endpoint> {
  params: ParamsOf<E>;
  query: E['query'] extends z.ZodType ? z.output<E['query']> : undefined;
  body: E['body'] extends z.ZodType ? z.output<E['body']> : Uint8Array;
  address: string;
}

type Handler<E extends Endpoint> = (
  caller: CallerOf<E>,
  request: RequestOf<E>,
) => Promise<AnswerOf<E>>;

export interface Route {
  endpoint: Endpoint;
  /** Called with the caller and the validated input that the endpoint describes. */
  handle(
    caller: Site,
    request: { params: object; query: unknown; body: unknown; address: string },
  ): Promise<unknown>;
}

export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route;
export function route(
  endpoint: Endpoint,
  handle: unknown,
): { endpoint: Endpoint; handle: unknown } {
  return { endpoint, handle };
}

export const DONE = (): { done: true } => ({ done: true });
