import { plural } from '@companion/core';
import { useState, useSyncExternalStore, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { leave } from '@/providers/api';
import { belongingsOf } from '@/providers/belongings';
import { useSession } from '@/stores/session';

import type { Till } from '@companion/till';

const countIn = (tills: Till[]): number =>
  tills.reduce((sum, { ledger }) => sum + ledger.unsyncedCount, 0);

interface Props {
  tills: Till[];
  proceed: () => void;
  cancel: () => void;
}

function UnsyncedWarning({ tills, proceed, cancel }: Props) {
  const count = useSyncExternalStore(
    (listener) => {
      const stops = tills.map((till) => till.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    () => countIn(tills),
  );
  const [state, setState] = useState<'asking' | 'syncing' | 'stuck'>('asking');

  async function syncNow(): Promise<void> {
    setState('syncing');
    await Promise.all(tills.map((till) => till.sync.run()));
    setState('stuck');
  }
  if (count === 0) {
    return (
      <Dialog title="Everything is synced" onCancel={cancel}>
        <Button label="Continue" onPress={proceed} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={plural(count, 'unsynced item')}
      message="This work exists only on this device. Going on deletes nothing, but it will be lost if the device is lost or the app is removed before it uploads."
      onCancel={cancel}
    >
      <Notice>
        {state === 'stuck' && 'Not everything could be uploaded. The sync centre says why.'}
      </Notice>
      <Button label="Sync now" busy={state === 'syncing'} onPress={syncNow} />
      <Button look="outlined" label="Continue" onPress={proceed} />
    </Dialog>
  );
}

/** Leaving a workspace, or signing out, asks first while there is unsynced work. */
export function useLeaving(): {
  warning: ReactNode;
  leaveWorkspace(then: () => void): void;
  signOut(): void;
} {
  const { server, account, residents, membershipId } = useSession();
  const [asking, setAsking] = useState<Omit<Props, 'cancel'>>();

  /** A membership that has ended may have left work too. */
  async function ask(proceed: () => void, onlyId?: string | null): Promise<void> {
    const opened = await Promise.allSettled(
      Object.values(residents)
        .filter((one) => one.server === server && one.membership.userId === account?.user.id)
        .filter(({ membership }) => onlyId === undefined || membership.id === onlyId)
        .map((resident) => belongingsOf(resident).openTill()),
    );
    const tills = opened.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    if (countIn(tills) > 0) setAsking({ tills, proceed });
    else proceed();
  }
  return {
    warning: asking && <UnsyncedWarning {...asking} cancel={() => setAsking(undefined)} />,
    leaveWorkspace: (then) => ask(then, membershipId),
    signOut: () => ask(leave),
  };
}
