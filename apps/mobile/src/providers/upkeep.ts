import { can, catalogueApi } from '@companion/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchNetwork } from '@/services/platform';
import { clearSharedFiles } from '@/services/sharing';
import { setOnline, useOnline } from '@/stores/connection';
import { useSession, useSignedIn } from '@/stores/session';

import { refreshAccount } from './api';
import { belongingsOf } from './belongings';
import { fetchView } from './reads';

import type { Till } from '@companion/till';
import type { QueryClient } from '@tanstack/react-query';

const REFRESH_MS = 60_000;
const OFFLINE_REFRESH_MS = 10_000;

function forEachTill(act: (till: Till) => unknown): void {
  const { server, account } = useSession.getState();
  for (const membership of account?.memberships ?? []) {
    // A till that cannot open says why when its workspace is shown.
    if (membership.kind === 'business')
      belongingsOf({ server, membership })
        .openTill()
        .then(act)
        .catch(() => undefined);
  }
}

const syncTills = (): void => forEachTill((till) => till.sync.run());

export const LOCATIONS_PAGE = { query: { limit: 200 } };

/** Whoever may draft a warehouse document needs the locations before going offline. */
function keepLocations(): void {
  const { server, account } = useSession.getState();
  for (const membership of account?.memberships.filter((one) => can(one, 'stock.draft')) ?? [])
    fetchView(belongingsOf({ server, membership }), catalogueApi.locations, LOCATIONS_PAGE).catch(
      () => undefined,
    );
}

/** Syncs now, and on every reconnection and return to the foreground, until the result is called. */
function stayInTouch(): () => void {
  function catchUp(): void {
    void refreshAccount().then(keepLocations);
    syncTills();
  }
  catchUp();
  const unwatch = watchNetwork((connected) => {
    if (connected) return catchUp();
    setOnline(false);
    forEachTill((till) => till.sync.setOnline(false));
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
  });
  const unsubscribe = useOnline.subscribe((online) => {
    if (online) forEachTill((till) => till.sync.online || till.sync.run());
  });
  return () => {
    unwatch();
    foreground.remove();
    unsubscribe();
  };
}

/** Clears what was fetched for memberships that are not the signed-in user's any more. */
function clearDeparted(currentIds: string): void {
  for (const resident of Object.values(useSession.getState().residents))
    if (!currentIds.includes(resident.membership.id)) belongingsOf(resident).clear();
  clearSharedFiles();
}

/** Refetches what is on screen after a reconnection, a return to the foreground, or an upload. */
export function keepViewsFresh(queries: QueryClient, { ledger, subscribe }: Till): () => void {
  const refetch = (): void => void queries.invalidateQueries();
  let unsynced = ledger.unsynced.size;
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && refetch(),
  );
  const stops = [
    useOnline.subscribe((online) => online && refetch()),
    () => foreground.remove(),
    subscribe(() => {
      if (ledger.unsynced.size < unsynced) refetch();
      unsynced = ledger.unsynced.size;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The app's background work, for as long as someone is signed in. */
export function useUpkeep(): void {
  const signedIn = useSignedIn();
  const online = useOnline();
  const ids = useSession(({ account }) => account?.memberships.map(({ id }) => id).join() ?? '');
  const currentIds = signedIn ? ids : '';

  useEffect(() => {
    clearDeparted(currentIds);
    return signedIn ? stayInTouch() : undefined;
  }, [signedIn, currentIds]);

  useEffect(() => {
    if (!signedIn) return undefined;
    const timer = setInterval(refreshAccount, online ? REFRESH_MS : OFFLINE_REFRESH_MS);
    return () => clearInterval(timer);
  }, [signedIn, online]);
}
