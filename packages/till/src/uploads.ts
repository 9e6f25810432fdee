import {
  fail,
  ok,
  salesApi,
  shiftsApi,
  type Client,
  type Failure,
  type Result,
  type Verdict,
} from '@companion/core';
import { z } from 'zod';

import { hasReceipt, type ShiftEntry, type SyncItem, type WorkRecord } from './records';

import type { JournalRow, Ports } from './ports';

export type Upload = Promise<Result<{ results: Verdict[] }, Failure>>;

/** Items of one lane may travel together. */
export type Lane = 'sales' | 'entries' | 'work';

export function laneOf(item: SyncItem): Lane {
  if (item.kind === 'work') return 'work';
  return item.kind === 'sale' && hasReceipt(item) ? 'sales' : 'entries';
}

function asEntry(item: ShiftEntry): unknown {
  if (item.kind === 'cash') return item.movement;
  const { id, shiftId, sequence, createdAt } = item.sale;
  return { kind: 'cancellation', id, shiftId, sequence, cause: item.state, createdAt };
}

const named = z.object({ id: z.string() });

async function uploadWork(api: Client, files: Ports['attachments'], work: WorkRecord): Upload {
  const body = work.attached ? await files.get(work.id) : work.request?.body;
  if (!work.request || (work.attached && !body)) {
    const reason = { code: 'file_lost', message: 'Its file is no longer on this device.' };
    return ok({ results: [{ id: work.id, status: 'refused', reason, flags: [] }] });
  }
  const reply = await api.send({ ...work.request, body });
  if (!reply.ok) return reply;
  const id = named.safeParse(reply.value).data?.id;
  return id ? ok({ results: [{ id, status: 'synced', flags: [] }] }) : fail({ kind: 'unreadable' });
}

/** Sends items that share a lane. */
export function upload(api: Client, files: Ports['attachments'], batch: SyncItem[]): Upload {
  const [first] = batch;
  if (first?.kind === 'work') return uploadWork(api, files, first);
  if (first && laneOf(first) === 'sales') {
    const sales = batch.flatMap((item) => (item.kind === 'sale' ? item.sale : []));
    return api.attempt(salesApi.syncBatch, { body: { sales } });
  }
  const entries = batch.filter((item) => item.kind !== 'work').map(asEntry);
  return api.attempt(shiftsApi.syncEntries, { body: { entries } });
}

/** The server keeps a completed record that it cannot read, for a manager to look at. */
export const uploadDamaged = (api: Client, { id, shiftId, body }: JournalRow): Upload =>
  api.attempt(salesApi.syncBatch, {
    body: { sales: [{ id, shiftId, createdOffline: true, damagedOnDevice: body }] },
  });
