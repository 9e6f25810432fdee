import { businessDay, can, type Membership, type Permission } from '@companion/core';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { belongingsOf, type Belongings, type Owner } from './belongings';

import type { Till, WorkRecord } from '@companion/till';

export interface Workspace extends Belongings {
  membership: Membership;
  till: Till;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No workspace is open.');
  return workspace;
}

/** True when any one of the permissions is held and its module is on. */
export const useCan = (...anyOf: Permission[]): boolean => can(useWorkspace().membership, ...anyOf);

/** `pick` must return a value that stays the same until the till changes. */
export function useTill<Value>(pick: (till: Till) => Value): Value {
  const { till } = useWorkspace();
  return useSyncExternalStore(till.subscribe, () => pick(till));
}

/** The business's day, by trusted time. */
export function useToday(): string {
  const { timeZone } = useWorkspace().membership.tenant;
  return useTill((till) => businessDay(till.now(), timeZone));
}

/** Works something out afresh from the till whenever `version` gives another value. */
export function useFromTill<Value>(
  version: (till: Till) => unknown,
  derive: (till: Till) => Value,
): Value {
  return derivedAt(useTill(version), useWorkspace().till, derive);
}

// The till changes in place, so the compiler is shown the version as an input.
const derivedAt = <Value,>(_version: unknown, till: Till, derive: (till: Till) => Value): Value =>
  derive(till);

/** The drafts or files of one type that exist only on this device. */
export const useWork = (type: string): WorkRecord[] =>
  useFromTill(
    ({ ledger }) => ledger.version,
    ({ work }) => work.list(type),
  );

/** Opens any membership's till. One that is open already is there from the first render. */
export function useTillOf(owner: Owner): { till?: Till; problem?: string; retry(): void } {
  const belongings = belongingsOf(owner);
  const [opened, setOpened] = useState<{ till?: Till; problem?: string }>({
    till: belongings.till,
  });
  useEffect(() => {
    if (opened.till || opened.problem) return;
    belongings.openTill().then(
      (till) => setOpened({ till }),
      (error: Error) => setOpened({ problem: error.message }),
    );
  }, [belongings, opened]);
  return { ...opened, retry: () => setOpened({}) };
}

const never = () => () => undefined;

/** Like `useTill`, for a till that may not be open yet. */
export const useAnyTill = <Value,>(
  till: Till | undefined,
  pick: (till: Till) => Value,
): Value | undefined => useSyncExternalStore(till?.subscribe ?? never, () => till && pick(till));
