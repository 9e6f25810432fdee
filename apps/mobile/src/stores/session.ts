import { account, type Account } from '@companion/core';
import { readStored } from '@companion/till';
import { z } from 'zod';
import { create } from 'zustand';

import { newId } from '@/services/ids';
import { DEFAULT_SERVER } from '@/services/platform';
import { readSecret, saveSecret } from '@/storage/secrets';
import { openValues } from '@/storage/values';

const saved = z.object({
  v: z.literal(1),
  deviceId: z.string(),
  server: z.string(),
  account: account.nullable(),
  membershipId: z.string().nullable(),
  /** By user id. */
  hideAmounts: z.record(z.string(), z.boolean()),
});

const values = openValues('device');

export const useSession = create<z.infer<typeof saved> & { token: string }>(() => ({
  ...(readStored(saved, values.getString('session')) ?? {
    v: 1,
    deviceId: newId(),
    server: DEFAULT_SERVER,
    account: null,
    membershipId: null,
    hideAmounts: {},
  }),
  token: readSecret('token'),
}));

useSession.subscribe(({ token, ...rest }, before) => {
  if (token !== before.token) saveSecret('token', token);
  values.set('session', JSON.stringify(rest));
});

export function signIn(server: string, { token, ...signedIn }: Account & { token: string }): void {
  useSession.setState({ server, token, account: signedIn, membershipId: null });
}

/** Unsynced sales stay on the device, and upload when their user returns. */
export const signOut = (): void =>
  useSession.setState({ token: '', account: null, membershipId: null });

export const useAmountsHidden = (): boolean =>
  useSession(
    ({ account: mine, hideAmounts }) =>
      !!mine && (hideAmounts[mine.user.id] ?? mine.user.hideAmounts),
  );

export const setAmountsHidden = (userId: string, hidden: boolean): void =>
  useSession.setState(({ hideAmounts }) => ({ hideAmounts: { ...hideAmounts, [userId]: hidden } }));
