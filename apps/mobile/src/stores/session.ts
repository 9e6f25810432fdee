import { account, membership, type Account, type Membership } from '@companion/core';
import { z } from 'zod';
import { create } from 'zustand';

import { newId } from '@/services/ids';
import { DEFAULT_SERVER } from '@/services/platform';
import { readSecret, saveSecret } from '@/storage/secrets';

import { savedStore } from './device';

const resident = z.object({ server: z.string(), displayName: z.string(), membership });
/** A membership that has had stores on this device, whoever is signed in now. */
export type Resident = z.infer<typeof resident>;

export const useSession = savedStore(
  'session',
  z.object({
    v: z.literal(1),
    deviceId: z.string(),
    server: z.string(),
    account: account.nullable(),
    membershipId: z.string().nullable(),
    /** By scope. */
    residents: z.record(z.string(), resident),
    /** Why the user was sent to sign-in or to the picker. */
    notice: z.string().optional(),
  }),
  () => ({
    v: 1 as const,
    deviceId: newId(),
    server: DEFAULT_SERVER,
    account: null,
    membershipId: null,
    residents: {},
  }),
);

export const useToken = create<string>(() => readSecret('token'));
useToken.subscribe((token) => saveSecret('token', token));

export function useSignedIn(): boolean {
  const known = useSession((session) => !!session.account);
  return !!useToken() && known;
}

/** Every store on the device is keyed by server, user and membership. */
export const scopeOf = (server: string, { userId, id }: Membership): string =>
  `${server.replace(/\W+/g, '-')}.${userId}.${id}`;

export function setAccount(current: Account): void {
  const { server, residents, membershipId, account: before } = useSession.getState();
  if (JSON.stringify(current) === JSON.stringify(before)) return;
  const { displayName } = current.user;
  const own = current.memberships.map((one) => [
    scopeOf(server, one),
    { server, displayName, membership: one },
  ]);
  const lost = membershipId && !current.memberships.some(({ id }) => id === membershipId);
  useSession.setState({
    account: current,
    residents: { ...residents, ...Object.fromEntries(own) },
    ...(lost && { membershipId: null, notice: 'You no longer have access to that workspace.' }),
  });
}

export function signIn(server: string, { token, ...signedIn }: Account & { token: string }): void {
  useSession.setState({ server, account: null, membershipId: null, notice: undefined });
  setAccount(signedIn);
  useToken.setState(token, true);
}

/** Unsynced work stays on the device, and uploads when its user returns. */
export function signOut(notice?: string): void {
  useSession.setState({ account: null, membershipId: null, notice });
  useToken.setState('', true);
}

export const chooseWorkspace = (membershipId: string): void =>
  useSession.setState({ membershipId, notice: undefined });

export const useChosenMembership = (): Membership | undefined =>
  useSession((session) =>
    session.account?.memberships.find(({ id }) => id === session.membershipId),
  );
