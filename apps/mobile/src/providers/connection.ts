import { authApi, type Client, type Membership } from '@companion/core';
import { openTill, type Till } from '@companion/till';
import { AppState } from 'react-native';

import { createApi } from '@/services/api';
import { newId } from '@/services/ids';
import { watchNetwork } from '@/services/platform';
import { openTillStores } from '@/storage/till-stores';
import { openValues } from '@/storage/values';
import { signOut, useSession } from '@/stores/session';

/** Calls with whatever token is current, so a till outlives a sign-out and resumes after it. */
export function apiFor(membership?: Membership): Client {
  const home = useSession.getState().server;
  function current(): Client {
    const { server, token, account } = useSession.getState();
    const own = !membership || (server === home && account?.user.id === membership.userId);
    return createApi({
      server: membership ? home : server,
      token: own ? token : undefined,
      membershipId: membership?.id,
      onFailure({ kind }) {
        if (kind === 'unauthorized' && own && token && token === useSession.getState().token)
          signOut();
        if (kind === 'forbidden') void refreshAccount();
      },
    });
  }
  return {
    send: (request) => current().send(request),
    attempt: (route, input) => current().attempt(route, input),
    call: (route, input) => current().call(route, input),
  };
}

async function refreshAccount(): Promise<void> {
  const { token } = useSession.getState();
  const reply = await apiFor().attempt(authApi.me, {});
  if (reply.ok && token === useSession.getState().token)
    useSession.setState({ account: reply.value });
}

export const scopeOf = ({ userId, id }: Membership): string =>
  `${useSession.getState().server.replace(/\W+/g, '-')}.${userId}.${id}`;

const tills = new Map<string, Promise<Till>>();

/** One till for each membership, kept open so that its queue uploads from any workspace. */
export function tillOf(membership: Membership): Promise<Till> {
  const scope = scopeOf(membership);
  const known = tills.get(scope);
  if (known) return known;
  const opening = openTillStores(scope).then((stores) =>
    openTill({
      ...stores,
      mirror: openValues(`${scope}.unsynced`),
      carts: openValues(`${scope}.carts`),
      api: apiFor(membership),
      newId,
      random: Math.random,
      time: {
        wall: () => Date.now(),
        monotonic: () => performance.now(),
        after(ms, run) {
          const timer = setTimeout(run, ms);
          return () => clearTimeout(timer);
        },
      },
    }),
  );
  tills.set(scope, opening);
  opening.catch(() => tills.delete(scope));
  return opening;
}

function forEachTill(act: (till: Till) => unknown): void {
  for (const membership of useSession.getState().account?.memberships ?? []) {
    // A till that cannot open says why when its workspace is shown.
    if (membership.kind === 'business') tillOf(membership).then(act, () => undefined);
  }
}

/** Syncs now, and on every reconnection and return to the foreground, until the result is called. */
export function stayInTouch(): () => void {
  function catchUp(): void {
    void refreshAccount();
    forEachTill((till) => till.sync.run());
  }
  catchUp();
  const unwatch = watchNetwork(useSession.getState().server, (connected) =>
    connected ? catchUp() : forEachTill((till) => till.sync.setOnline(false)),
  );
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && catchUp(),
  );
  return () => {
    unwatch();
    foreground.remove();
  };
}
