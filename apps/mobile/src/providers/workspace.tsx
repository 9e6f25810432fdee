import { createContext, use, useSyncExternalStore } from 'react';

import { useSession } from '@/stores/session';

import type { Membership } from '@companion/core';
import type { Till } from '@companion/till';

export const WorkspaceContext = createContext<{ membership: Membership; till: Till } | null>(null);

export const useChosenMembership = (): Membership | undefined =>
  useSession(({ account, membershipId }) =>
    account?.memberships.find(({ id }) => id === membershipId),
  );

export function useWorkspace(): { membership: Membership; till: Till } {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No workspace is open.');
  return workspace;
}

/** `pick` must return a value that stays the same until the till changes. */
export function useTill<Value>(pick: (till: Till) => Value): Value {
  const { till } = useWorkspace();
  return useSyncExternalStore(till.subscribe, () => pick(till));
}
