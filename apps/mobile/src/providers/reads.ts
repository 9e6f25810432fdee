import {
  ApiError,
  isDefinite,
  readAnswer,
  toRequest,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type Page,
} from '@companion/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';

import { useOnline } from '@/stores/connection';

import { useWorkspace, type Workspace } from './workspace';

import type { z } from 'zod';

export interface Read<Value> {
  /** Absent while loading, and after a refusal. */
  value?: Value;
  /** Why the last attempt failed. With a value, that value is an earlier one. */
  problem?: string;
  /** When an earlier value was fetched. */
  asOf?: number;
  refresh(): Promise<unknown>;
}

export interface Listing<Item> extends Read<Item[]> {
  /** Fetches the next page, if there is one. */
  more(): void;
}

export type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;

interface Input {
  query?: Record<string, unknown>;
}

/** Only first pages without a search are kept, and only of routes that allow it. */
const isKept = (route: Endpoint, { query }: Input): boolean =>
  !!route.cacheable && !query?.q && !query?.cursor;

/** Fetches, and keeps the answer for offline reading where the route allows. */
export async function fetchView<E extends Endpoint>(
  { api, views }: Pick<Workspace, 'api' | 'views'>,
  route: E,
  input: InputOf<E> & Input,
  signal?: AbortSignal,
): Promise<AnswerOf<E>> {
  const answer = await api.call(route, input);
  if (isKept(route, input) && !signal?.aborted)
    void views.save(toRequest(route, input).url, answer);
  return answer;
}

function useKept<E extends Endpoint>(route: E, input: InputOf<E> & Input) {
  const { views } = useWorkspace();
  const { url } = toRequest(route, input);
  return useQuery({
    queryKey: ['kept', url],
    enabled: isKept(route, input),
    gcTime: 0,
    async queryFn() {
      const saved = await views.read(url);
      const value = saved && readAnswer(route, saved.body);
      return saved && value ? { value, at: saved.savedAt } : null;
    },
  }).data;
}

interface Asked {
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

function useShown<Value>(
  { error, dataUpdatedAt, refetch }: Asked,
  fresh: Value | undefined,
  kept?: { value: Value; at: number } | null,
): Read<Value> {
  const online = useOnline();
  const problem = error?.message;
  if (error instanceof ApiError && isDefinite(error.failure)) return { problem, refresh: refetch };
  if (fresh !== undefined)
    return { value: fresh, problem, asOf: error ? dataUpdatedAt : undefined, refresh: refetch };
  const shown = error || !online ? kept : undefined;
  return { value: shown?.value, problem, asOf: shown?.at, refresh: refetch };
}

export function useRead<E extends Endpoint>(
  route: E,
  input: InputOf<E> & Input,
  { enabled = true, everyMs }: { enabled?: boolean; everyMs?: number } = {},
): Read<AnswerOf<E>> {
  const workspace = useWorkspace();
  const asked = useQuery({
    queryKey: ['read', toRequest(route, input).url],
    queryFn: ({ signal }) => fetchView(workspace, route, input, signal),
    enabled,
    refetchInterval: everyMs,
    // A file is let go as soon as it is out of sight.
    ...(route.response === 'bytes' && { gcTime: 0, staleTime: 'static' }),
  });
  return useShown(asked, asked.data, useKept(route, input));
}

/** Lets go of an answer that is known to be out of date. */
export const forgetRead = <E extends Endpoint>(
  queries: QueryClient,
  route: E,
  input: InputOf<E>,
): void => queries.removeQueries({ queryKey: ['read', toRequest(route, input).url] });

/** Any list that comes a page at a time. */
export function usePages<Item>(
  key: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  { kept, everyMs }: { kept?: { value: Item[]; at: number } | null; everyMs?: number } = {},
): Listing<Item> {
  const asked = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: everyMs,
  });
  const items = asked.data?.pages.flatMap((page) => page.items);
  return {
    ...useShown(asked, items, kept),
    more() {
      if (asked.hasNextPage && !asked.isFetching && !asked.error) void asked.fetchNextPage();
    },
  };
}

export function useList<E extends Endpoint>(
  route: E,
  input: InputOf<E>,
  options?: { everyMs?: number },
): Listing<ItemOf<E>>;
export function useList(
  route: Endpoint & { response: z.ZodType<Page<unknown>> },
  input: Input & { key?: string },
  options?: { everyMs?: number },
): Listing<unknown> {
  const workspace = useWorkspace();
  const kept = useKept(route, input);
  return usePages(
    ['list', toRequest(route, input).url],
    (cursor, signal) =>
      fetchView(workspace, route, { ...input, query: { ...input.query, cursor } }, signal),
    { ...options, kept: kept && { value: kept.value.items, at: kept.at } },
  );
}
