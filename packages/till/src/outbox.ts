import {
  describeFailure,
  isUnreachable,
  LIMITS,
  salesApi,
  shiftsApi,
  type Failure,
  type Verdict,
  type Client,
} from '@companion/core';

import { hasReceipt, type SaleRecord } from './records';

import type { Ledger } from './ledger';

const FAILURES_ALLOWED = 5;
const LINES_AT_ONCE = 2000;

function afterFailure(record: SaleRecord, lastError: string, final: boolean): SaleRecord {
  const attempts = record.attempts + 1;
  return {
    ...record,
    attempts,
    lastError,
    upload: final || attempts >= FAILURES_ALLOWED ? 'failed' : record.upload,
  };
}

function afterVerdict(record: SaleRecord, verdict?: Verdict): SaleRecord {
  if (!verdict) return afterFailure(record, describeFailure({ kind: 'unreadable' }), false);
  const { status, reason } = verdict;
  if (status === 'forbidden' || status === 'refused')
    return afterFailure(record, reason?.message ?? status, true);
  return {
    ...record,
    upload: 'done',
    lastError: undefined,
    ...(hasReceipt(record) && { state: status, reason }),
  };
}

function send(api: Client, batch: SaleRecord[]) {
  if (batch.every(hasReceipt))
    return api.attempt(salesApi.syncBatch, { body: { sales: batch.map(({ sale }) => sale) } });
  const entries = batch.map(({ id, state, sale: { shiftId, sequence, createdAt } }) => ({
    kind: 'cancellation',
    id,
    shiftId,
    sequence,
    cause: state,
    createdAt,
  }));
  return api.attempt(shiftsApi.syncEntries, { body: { entries } });
}

function batchesOf(records: SaleRecord[]): SaleRecord[][] {
  const batches: SaleRecord[][] = [];
  let lines = 0;
  for (const record of records) {
    const last = batches.at(-1);
    lines += record.sale.lines.length;
    if (last && last.length < LIMITS.batch && lines <= LINES_AT_ONCE) last.push(record);
    else {
      batches.push([record]);
      lines = record.sale.lines.length;
    }
  }
  return batches;
}

/** Uploads what is queued. Only a reply that names a record settles it; nothing is ever dropped. */
export async function drain(
  api: Client,
  ledger: Ledger,
  failedToo: boolean,
): Promise<Failure | undefined> {
  const due = [...ledger.queued]
    .flatMap((id) => ledger.sales.get(id) ?? [])
    .filter((record) => failedToo || record.upload === 'pending')
    .sort((a, b) => a.attempts - b.attempts);
  const batches = [
    ...batchesOf(due.filter(hasReceipt)),
    ...batchesOf(due.filter((record) => !hasReceipt(record))),
  ];
  // Enough halvings to single out a bad record, but not to flood a failing server.
  let splitsLeft = 14;

  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const reply = await send(api, batch);
    if (reply.ok) {
      const verdicts = new Map(reply.value.results.map((verdict) => [verdict.id, verdict]));
      await ledger.commit(batch.map((record) => afterVerdict(record, verdicts.get(record.id))));
      continue;
    }
    const failure = reply.problem;
    const { kind } = failure;
    if (kind === 'offline' || kind === 'unauthorized' || kind === 'rate_limited') return failure;
    if ((kind === 'server' || kind === 'too_large') && batch.length > 1 && splitsLeft-- > 0) {
      const half = Math.ceil(batch.length / 2);
      batches.unshift(batch.slice(0, half), batch.slice(half));
      continue;
    }
    await ledger.commit(
      batch.map((record) => afterFailure(record, describeFailure(failure), kind === 'forbidden')),
    );
    if (isUnreachable(failure)) return failure;
  }
  return undefined;
}
