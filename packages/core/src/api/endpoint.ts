import type { z } from 'zod';

/** One route of the API. The server mounts it, the app calls it, and OpenAPI describes it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Under `/api`. Each `{name}` is an id. */
  path: string;
  summary: string;
  /** Unless set, the call needs a token and a membership. */
  access?: 'public' | 'user';
  query?: z.ZodType<Record<string, string | number | undefined>>;
  /** `bytes` is a file sent, or received, as the whole body. */
  body?: z.ZodType | 'bytes';
  response: z.ZodType | 'bytes';
  /** The server replays its first answer to a repeated `Idempotency-Key`. */
  idempotent?: true;
  /** The app may keep the answer on disk to show offline. Never set for personal or pay data. */
  cacheable?: true;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type PathNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PathNames<Rest>
  : never;

export type ParamsOf<E extends Endpoint> = Record<PathNames<E['path']>, string>;

export type AnswerOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : Uint8Array;

export type InputOf<E extends Endpoint> = ([PathNames<E['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<E> }) &
  (E['query'] extends z.ZodType ? { query?: z.input<E['query']> } : unknown) &
  (E['body'] extends z.ZodType
    ? { body: z.input<E['body']> }
    : E['body'] extends 'bytes'
      ? { body: Uint8Array }
      : unknown) & { key?: string };
