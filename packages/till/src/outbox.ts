import {
  describeFailure,
  isDefinite,
  isUnreachable,
  LIMITS,
  type Client,
  type Failure,
  type Verdict,
} from '@companion/core';

import { hasReceipt, isQueued, type SyncItem } from './records';
import { laneOf, upload, uploadDamaged } from './uploads';

import type { Parts } from './parts';

const FAILURES_ALLOWED = 5;
const LINES_AT_ONCE = 2000;
/** Enough halvings to single out a bad record, but not to flood a failing server. */
const SPLITS_ALLOWED = 14;

function afterFailure(item: SyncItem, lastError: string, final: boolean): SyncItem {
  const attempts = item.attempts + 1;
  const upload = final || attempts >= FAILURES_ALLOWED ? 'failed' : item.upload;
  return { ...item, attempts, lastError, upload };
}

export function afterVerdict(item: SyncItem, verdict?: Verdict): SyncItem {
  if (!verdict) return afterFailure(item, describeFailure({ kind: 'unreadable' }), false);
  const { status, reason, resolution } = verdict;
  const receipted = item.kind === 'sale' && hasReceipt(item);
  if (status === 'forbidden' || status === 'refused') {
    // An online sale, sent again to a restored server. As a completed one it is never turned away.
    if (receipted && !item.sale.createdOffline)
      return { ...item, sale: { ...item.sale, createdOffline: true } };
    return afterFailure(item, reason?.message ?? status, true);
  }
  const settled = { ...item, upload: 'done' as const, lastError: undefined };
  if (settled.kind === 'work') return { ...settled, values: undefined };
  return receipted || item.kind === 'cash'
    ? { ...settled, state: status, reason, resolution }
    : settled;
}

function batchesOf(items: SyncItem[]): SyncItem[][] {
  return (['sales', 'entries', 'work'] as const).flatMap((lane) => {
    const batches: SyncItem[][] = [];
    let lines = 0;
    for (const item of items.filter((candidate) => laneOf(candidate) === lane)) {
      const size = item.kind === 'sale' ? item.sale.lines.length : 1;
      const last = lane === 'work' ? undefined : batches.at(-1);
      const fits = !!last && last.length < LIMITS.batch && lines + size <= LINES_AT_ONCE;
      lines = fits ? lines + size : size;
      if (fits) last.push(item);
      else batches.push([item]);
    }
    return batches;
  });
}

/** None of these counts against an item, and nothing more can go until it passes. */
export const stopsUploads = ({ kind }: Failure): boolean =>
  kind === 'offline' || kind === 'unauthorized' || kind === 'rate_limited';

export interface Drain {
  api: Client;
  failedToo: boolean;
  /** Leaves out drafts and captures, which must go under their own author's name. */
  entriesOnly: boolean;
  progress(done: number, total: number): void;
}

/** Uploads what is queued. Only a reply that names a record settles it; nothing is ever dropped. */
export async function drain(
  { ledger, ports }: Parts,
  { api, failedToo, entriesOnly, progress }: Drain,
): Promise<Failure | undefined> {
  const due = [...ledger.unsynced.values()]
    .filter((item) => (failedToo ? isQueued(item) : item.upload === 'pending'))
    .filter(({ kind }) => !entriesOnly || kind !== 'work')
    .sort((a, b) => a.attempts - b.attempts);
  const batches = batchesOf(due);
  let splitsLeft = SPLITS_ALLOWED;
  let done = 0;

  /** A draft that was edited on its way keeps its newer self. */
  async function settle(batch: SyncItem[], outcome: (item: SyncItem) => SyncItem): Promise<void> {
    const unchanged = (item: SyncItem): boolean => ledger.items.get(item.id) === item;
    if (!(await ledger.commit(() => batch.filter(unchanged).map(outcome)))) return;
    for (const item of batch)
      if (item.kind === 'work' && item.attached && !ledger.unsynced.has(item.id))
        await ports.attachments.save([[item.id, null]]).catch(() => undefined);
    done += batch.length;
  }

  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    progress(done, due.length);
    const reply = await upload(api, ports.attachments, batch);
    if (reply.ok) {
      const verdicts = new Map(reply.value.results.map((verdict) => [verdict.id, verdict]));
      await settle(batch, (item) => afterVerdict(item, verdicts.get(item.id)));
      continue;
    }
    const failure = reply.problem;
    if (stopsUploads(failure)) return failure;
    const blamesContents = failure.kind === 'server' || failure.kind === 'too_large';
    if (blamesContents && batch.length > 1 && (failure.kind === 'too_large' || splitsLeft-- > 0)) {
      const half = Math.ceil(batch.length / 2);
      batches.unshift(batch.slice(0, half), batch.slice(half));
      continue;
    }
    await settle(batch, (item) =>
      afterFailure(item, describeFailure(failure), isDefinite(failure)),
    );
    if (isUnreachable(failure)) return failure;
  }

  for (const row of [...ledger.damaged.values()].filter(({ open }) => open)) {
    const reply = await uploadDamaged(api, row);
    if (!reply.ok) return reply.problem;
    if (reply.value.results[0]?.status === 'rejected') await ledger.markReported(row);
  }
  return undefined;
}
