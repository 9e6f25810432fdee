import { describeFailure, formatMoment, plural } from '@companion/core';
import { hasReceipt, type SyncItem, type Till } from '@companion/till';
import { formatDistanceStrict } from 'date-fns';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice, statusOf } from '@/components/feedback/Notice';
import { Progress } from '@/components/feedback/Progress';
import { SetAsideNotice } from '@/components/feedback/SetAsideNotice';
import { ItemCard } from '@/components/layout/ItemCard';
import { List, whole } from '@/components/layout/List';
import { Segments } from '@/components/Segments';
import { Hint } from '@/components/Text';
import { open } from '@/navigation/open';
import { useFromTill, useTill, useWorkspace } from '@/providers/workspace';

import { describe, stateOf, TONES } from './describe';
import { OthersWork } from './OthersWork';

const FILTERS = {
  all: Object.keys(TONES),
  pending: ['unconfirmed', 'pending', 'draft'],
  failed: ['failed', 'rejected'],
  synced: ['returned', 'synced'],
};

/** A draft that its user submitted or discarded was never uploaded as such, and is left out. */
function listed({ ledger }: Till, states: string[]): SyncItem[] {
  const newest = [...ledger.items.values()]
    .filter((item) => item.kind !== 'work' || item.upload !== 'done' || item.request)
    .map((item) => ({ item, state: stateOf(item), at: describe(item).createdAt }))
    .sort((a, b) => (a.at < b.at ? 1 : -1));
  return states.flatMap((state) =>
    newest.filter((one) => one.state === state).map(({ item }) => item),
  );
}

function show(item: SyncItem): (() => void) | undefined {
  if (item.kind === 'work') return () => router.navigate(item.screen);
  if (item.kind === 'cash') return undefined;
  if (item.state === 'unconfirmed') return () => open('pos');
  return hasReceipt(item) ? () => open('history', { id: item.id }) : undefined;
}

function Item({ item }: { item: SyncItem }) {
  const { till } = useWorkspace();
  const { title, amount, createdAt } = describe(item);
  const state = stateOf(item);
  const now = till.now();
  const age =
    now - Date.parse(createdAt) < 60_000
      ? 'Just now'
      : `${formatDistanceStrict(createdAt, now)} ago`;
  const tries = item.upload !== 'done' && item.attempts > 0;
  const { reason, resolution } = item.kind === 'work' ? {} : item;
  return (
    <ItemCard
      title={title}
      subtitle={`${age}${tries ? ` · ${plural(item.attempts, 'attempt')}` : ''}`}
      amount={amount}
      status={statusOf(state, TONES)}
      onPress={show(item)}
    >
      <Notice>{item.lastError}</Notice>
      <Notice>{state === 'rejected' && `${reason?.message} A manager will review it.`}</Notice>
      {state === 'draft' && <Hint>It stays on this device until you submit it.</Hint>}
      {resolution && <Hint>{`Reviewed by ${resolution.by}: ${resolution.note}`}</Hint>}
    </ItemCard>
  );
}

function Summary() {
  const { timeZone } = useWorkspace().membership.tenant;
  const unsynced = useTill(({ ledger }) => ledger.unsynced.size);
  const damaged = useTill(({ ledger }) => ledger.damaged.size);
  const syncedAt = useTill(({ ledger }) => ledger.contact?.syncedAt);
  const failure = useTill(({ sync }) => sync.failure);
  const progress = useTill(({ sync }) => sync.progress);
  return (
    <>
      <Hint>{syncedAt ? `Last synced ${formatMoment(syncedAt, timeZone)}` : 'Not synced yet'}</Hint>
      {progress && progress.total > 1 && (
        <Progress
          label={`Uploaded ${progress.done} of ${progress.total}`}
          share={progress.done / progress.total}
        />
      )}
      <Notice tone="quiet">{failure && describeFailure(failure)}</Notice>
      <Notice tone="waiting">
        {unsynced > 0 &&
          `${plural(unsynced, 'item')} on this device only. Losing the device or removing the app before upload destroys unsynced work.`}
      </Notice>
      <Notice>
        {damaged > 0 &&
          `${plural(damaged, 'record')} on this device could not be read. Nothing is deleted: what is left of an unsynced one goes to a manager for review.`}
      </Notice>
      <SetAsideNotice />
      <OthersWork />
    </>
  );
}

export function SyncScreen() {
  const { sync } = useWorkspace().till;
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const [retrying, setRetrying] = useState(false);
  const items = useFromTill(
    ({ ledger }) => ledger.version,
    (till) => listed(till, FILTERS[filter]),
  );
  function retry(): void {
    setRetrying(true);
    void sync.run().finally(() => setRetrying(false));
  }
  return (
    <List
      title="Sync centre"
      aside={<Button compact icon="refresh" label="Retry all" busy={retrying} onPress={retry} />}
      listing={whole(items, () => sync.run())}
      item={(item) => <Item item={item} />}
      empty={{
        icon: 'cloud-done-outline',
        message:
          filter === 'all'
            ? 'Nothing to sync – sales and drafts appear here.'
            : `Nothing is ${filter}.`,
      }}
    >
      <Summary />
      <Segments
        label="Show"
        options={['all', 'pending', 'failed', 'synced']}
        chosen={filter}
        choose={setFilter}
      />
    </List>
  );
}
