import { saleSearchText } from '@companion/core';

import {
  awaitsReview,
  factsOf,
  hasReceipt,
  isSyncItem,
  isUnsynced,
  readStored,
  tillRecord,
  type TillRecord,
} from './records';

import type { JournalRow } from './ports';

const END_OF_TIME = 9e15;

/** A row that is found only by its id, and is never pruned. */
export const bareRow = (id: string, body: string, open: 0 | 1): JournalRow => ({
  id,
  shiftId: '',
  open,
  place: '',
  search: '',
  settledAt: 0,
  body,
});

function isOpen(record: TillRecord): boolean {
  if (isSyncItem(record)) return isUnsynced(record) || awaitsReview(record);
  return record.kind === 'shift' ? !record.ended : record.kind !== 'reference';
}

export function toRow(record: TillRecord, now: number): JournalRow {
  const open = isOpen(record);
  const row = bareRow(record.id, JSON.stringify(record), open ? 1 : 0);
  if (!open) row.settledAt = now;
  if (record.kind !== 'sale' && record.kind !== 'cash') return row;

  const { shiftId, createdAt } = factsOf(record);
  const sequence = record.kind === 'sale' ? record.sale.sequence : 0;
  const receipted = record.kind === 'sale' && hasReceipt(record);
  return {
    ...row,
    shiftId,
    place: `${END_OF_TIME - Date.parse(createdAt)} ${END_OF_TIME - sequence} ${record.id}`,
    search: receipted ? saleSearchText(record.receiptNumber, record.sale) : '',
  };
}

/** Nothing, when the row is damaged. */
export function readRow(row?: Pick<JournalRow, 'id' | 'body'>): TillRecord | undefined {
  const record = readStored(tillRecord, row?.body);
  return record?.id === row?.id ? record : undefined;
}
