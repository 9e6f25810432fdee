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
import { laneOf, upload, uploadDamaged, type Lane } from './uploads';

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

/** Takes the next batch off the front of one lane's queue. */
function takeBatch(queue: SyncItem[], most: number): SyncItem[] {
  let lines = 0;
  const over = queue.findIndex((item, index) => {
    lines += item.kind === 'sale' ? item.sale.lines.length : 1;
    return index > 0 && (index >= most || lines > LINES_AT_ONCE || item.kind === 'work');
  });
  return queue.splice(0, over < 0 ? queue.length : over);
}

/** None of these counts against an item, and nothing more can go until it passes. */
export const stopsUploads = ({ kind }: Failure): boolean =>
  kind === 'offline' || kind === 'unauthorized' || kind === 'rate_limited';

export interface Drain {
  api: Client;
  failedToo: boolean;
  lanes: Lane[];
  /** The most items in a batch. It shrinks when a batch gets no answer, and grows back. */
  pace: { batch: number };
  /** The server has just answered, so a silence is about what was sent, and other lanes may go on. */
  reached: boolean;
  progress(done: number, total: number): void;
}

/** A draft that was edited on its way keeps its newer self. */
async function settle(
  { ledger, ports }: Parts,
  batch: SyncItem[],
  outcome: (item: SyncItem) => SyncItem,
): Promise<void> {
  const unchanged = (item: SyncItem): boolean => ledger.items.get(item.id) === item;
  await ledger.commit(() => batch.filter(unchanged).map(outcome));
  for (const item of batch)
    if (item.kind === 'work' && item.attached && !ledger.unsynced.has(item.id))
      await ports.attachments.save([[item.id, null]]).catch(() => undefined);
}

async function drainLane(
  parts: Parts,
  { api, pace }: Drain,
  queue: SyncItem[],
  sent: (count: number) => void,
): Promise<Failure | undefined> {
  const halves: SyncItem[][] = [];
  let splitsLeft = SPLITS_ALLOWED;
  while (halves.length + queue.length > 0) {
    const batch = halves.shift() ?? takeBatch(queue, pace.batch);
    const reply = await upload(api, parts.ports.attachments, batch);
    if (reply.ok) {
      const verdicts = new Map(reply.value.results.map((verdict) => [verdict.id, verdict]));
      await settle(parts, batch, (item) => afterVerdict(item, verdicts.get(item.id)));
      pace.batch = Math.min(LIMITS.batch, pace.batch * 2);
      sent(batch.length);
      continue;
    }
    const failure = reply.problem;
    if (stopsUploads(failure)) return failure;
    const splits = failure.kind === 'too_large' || (failure.kind === 'server' && splitsLeft-- > 0);
    if (splits && batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      halves.unshift(batch.slice(0, half), batch.slice(half));
      continue;
    }
    await settle(parts, batch, (item) =>
      afterFailure(item, describeFailure(failure), isDefinite(failure)),
    );
    if (!isUnreachable(failure)) continue;
    pace.batch = Math.ceil(batch.length / 4);
    return failure;
  }
  return undefined;
}

async function reportDamaged({ ledger }: Parts, api: Client): Promise<Failure | undefined> {
  for (const row of [...ledger.damaged.values()].filter(({ open }) => open)) {
    const reply = await uploadDamaged(api, row);
    if (!reply.ok) return reply.problem;
    if (reply.value.results[0]?.status === 'rejected') await ledger.markReported(row);
  }
  return undefined;
}

/** Uploads what is queued. Only a reply that names a record settles it; nothing is ever dropped. */
export async function drain(parts: Parts, plan: Drain): Promise<Failure | undefined> {
  const due = [...parts.ledger.unsynced.values()]
    .filter((item) => (plan.failedToo ? isQueued(item) : item.upload === 'pending'))
    .filter((item) => plan.lanes.includes(laneOf(item)))
    .sort((a, b) => a.attempts - b.attempts);
  let done = 0;
  let failure: Failure | undefined;
  if (due.length > 0) plan.progress(0, due.length);
  for (const lane of plan.lanes) {
    const queue = due.filter((item) => laneOf(item) === lane);
    failure =
      (await drainLane(parts, plan, queue, (count) =>
        plan.progress((done += count), due.length),
      )) ?? failure;
    if (failure && (stopsUploads(failure) || !plan.reached)) return failure;
  }
  return (await reportDamaged(parts, plan.api)) ?? failure;
}
