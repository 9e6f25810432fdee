import { addTo, stockUnits, toMilli, type OfflineUsage } from '@companion/core';

import {
  hasReceipt,
  isQueued,
  readStored,
  tillRecord,
  type ClockRecord,
  type SaleRecord,
  type ShiftRecord,
  type TillRecord,
} from './records';

import type { JournalRow, Ports } from './ports';

const isUnsynced = (record: SaleRecord): boolean =>
  isQueued(record) || record.state === 'unconfirmed';

function toRow(record: TillRecord): JournalRow {
  const body = JSON.stringify(record);
  if (record.kind !== 'sale') {
    return {
      id: record.id,
      shiftId: '',
      open: record.kind === 'shift' && record.ended ? 0 : 1,
      body,
    };
  }
  const open = isUnsynced(record) || record.state === 'rejected' ? 1 : 0;
  return { id: record.id, shiftId: record.sale.shiftId, open, body };
}

/** The journal as the till sees it. Memory changes only after a commit has succeeded. */
export class Ledger implements OfflineUsage {
  /** Unsettled sales, and every sale of the live shift. */
  readonly sales = new Map<string, SaleRecord>();
  readonly queued = new Set<string>();
  /** Unreadable records, left in the journal as they are. */
  readonly damaged = new Map<string, JournalRow>();
  shift?: ShiftRecord;
  clock?: ClockRecord;
  unconfirmed?: SaleRecord;
  offlineTotal = 0;
  lastSequence = 0;
  private allocations = new Map<string, number>();

  constructor(
    private readonly ports: Pick<Ports, 'journal' | 'mirror'>,
    private readonly changed: () => void,
  ) {}

  async load(): Promise<void> {
    const { journal, mirror } = this.ports;
    const open = this.read(await journal.open());
    for (const record of open) if (record.kind !== 'sale') this.apply(record);
    const rows = this.shift ? await journal.ofShift(this.shift.id) : [];
    const settled = this.read(rows.filter((row) => !row.open));
    for (const record of [...open, ...settled]) if (record.kind === 'sale') this.apply(record);

    const copied = new Set(mirror.getAllKeys());
    for (const record of this.sales.values())
      if (!copied.has(record.id) && isUnsynced(record)) this.copy(record);
    for (const id of copied) {
      const known = this.sales.get(id) ?? (await this.findSale(id));
      if (!known) await this.recover(id);
      else if (!isUnsynced(known)) mirror.remove(id);
    }
  }

  async findSale(id: string): Promise<SaleRecord | undefined> {
    const record = readStored(tillRecord, (await this.ports.journal.get(id))?.body);
    return record?.kind === 'sale' ? record : undefined;
  }

  allocationLeft(productId: string): number {
    return this.allocations.get(productId) ?? 0;
  }

  /** False, with nothing changed, when the device could not save. */
  async commit(records: TillRecord[]): Promise<boolean> {
    try {
      await this.ports.journal.commit(records.map(toRow));
    } catch {
      return false;
    }
    for (const record of records) {
      this.apply(record);
      if (record.kind === 'sale') this.copy(record);
    }
    this.changed();
    return true;
  }

  private read(rows: JournalRow[]): TillRecord[] {
    return rows.flatMap((row) => {
      const record = readStored(tillRecord, row.body);
      if (!record && row.id !== 'clock') this.damaged.set(row.id, row);
      return record ?? [];
    });
  }

  private async recover(id: string): Promise<void> {
    const record = readStored(tillRecord, this.ports.mirror.getString(id));
    if (!record) return;
    const damaged = this.damaged.get(id);
    const aside: JournalRow[] = damaged
      ? [{ ...damaged, id: `damaged:${id}`, shiftId: '', open: 0 }]
      : [];
    await this.ports.journal.commit([...aside, toRow(record)]);
    this.damaged.delete(id);
    this.apply(record);
  }

  private copy(record: SaleRecord): void {
    try {
      if (isUnsynced(record)) this.ports.mirror.set(record.id, JSON.stringify(record));
      else this.ports.mirror.remove(record.id);
    } catch {
      // The journal already holds the sale, and the next launch copies it again.
    }
  }

  private apply(record: TillRecord): void {
    if (record.kind === 'clock') this.clock = record;
    else if (record.kind === 'sale') this.applySale(record);
    else {
      this.shift = record.ended ? undefined : record;
      this.allocations = new Map(
        record.terms?.allocations.map(({ productId, qty }) => [productId, toMilli(qty)]),
      );
      this.offlineTotal = this.lastSequence = 0;
    }
  }

  /** Limits are derived from the shift's records: each sale spends once, when it gains its receipt. */
  private applySale(record: SaleRecord): void {
    const { id, sale } = record;
    const before = this.sales.get(id);
    this.sales.set(id, record);
    if (isQueued(record)) this.queued.add(id);
    else this.queued.delete(id);
    if (record.state === 'unconfirmed') this.unconfirmed = record;
    else if (this.unconfirmed?.id === id) this.unconfirmed = undefined;

    if (sale.shiftId !== this.shift?.id) return;
    this.lastSequence = Math.max(this.lastSequence, sale.sequence);
    if (!hasReceipt(record) || (before && hasReceipt(before))) return;
    if (sale.createdOffline) this.offlineTotal += sale.total;
    for (const [productId, milli] of stockUnits(sale.lines))
      addTo(this.allocations, productId, -milli);
  }
}
