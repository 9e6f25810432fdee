import {
  authApi,
  createClient,
  describeFailure,
  isUnreachable,
  type Client,
  type Membership,
} from '@companion/core';

import { createApi } from '@/services/api';
import { setOnline } from '@/stores/connection';
import { setUnsent, usePreferences, type UserPreferences } from '@/stores/preferences';
import { setAccount, signOut, useSession, useToken } from '@/stores/session';

/**
 * Calls with whatever token is current, so a till outlives a sign-out and resumes after it.
 * While someone else is signed in, a membership's client sends nothing at all.
 */
export function apiFor(owner?: { server: string; membership: Membership }): Client {
  function current(): Client {
    const { server, account } = useSession.getState();
    const token = useToken.getState();
    const own = !owner || (owner.server === server && owner.membership.userId === account?.user.id);
    if (!own || !token) return SIGNED_OUT;
    return createApi({
      server,
      token,
      membershipId: owner?.membership.id,
      heard(failure) {
        if (token !== useToken.getState()) return;
        const silent = !!failure && isUnreachable(failure);
        // A large request may go unanswered on a link that works, so a small one decides.
        if (silent && failure.kind !== 'offline' && owner) void refreshAccount();
        else setOnline(!silent);
        if (failure?.kind === 'unauthorized') signOut(describeFailure(failure));
        if (failure?.kind === 'forbidden' && owner) void refreshAccount();
      },
    });
  }
  return {
    send: (request) => current().send(request),
    attempt: (route, input) => current().attempt(route, input),
    call: (route, input) => current().call(route, input),
  };
}

const SIGNED_OUT = createClient(async () => 'offline');

const userApi = apiFor();

async function exchangeAccount(): Promise<void> {
  const token = useToken.getState();
  const userId = useSession.getState().account?.user.id ?? '';
  const choices = usePreferences.getState().unsent[userId];
  const sent = choices && (await userApi.attempt(authApi.savePreferences, { body: choices })).ok;
  const reply = await userApi.attempt(authApi.me, {});
  if (!reply.ok || token !== useToken.getState()) return;
  setAccount(reply.value);
  if (sent && choices === usePreferences.getState().unsent[userId]) setUnsent(userId, undefined);
}

let exchanging: Promise<void> = Promise.resolve();
let next: Promise<void> | undefined;

/** Sends unsent preferences and fetches the memberships. One at a time, so an old reply never wins. */
export function refreshAccount(): Promise<void> {
  return (next ??= exchanging =
    exchanging.then(() => {
      next = undefined;
      return exchangeAccount();
    }));
}

export function setUserPreference(name: keyof UserPreferences, on: boolean): void {
  const user = useSession.getState().account?.user;
  if (!user) return;
  const { deviceLockEnabled, hideAmounts } = usePreferences.getState().unsent[user.id] ?? user;
  setUnsent(user.id, { deviceLockEnabled, hideAmounts, [name]: on });
  void refreshAccount();
}

export function leave(): void {
  void userApi.attempt(authApi.logout, {});
  signOut();
}
