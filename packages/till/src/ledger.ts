import { takingTurns } from '@companion/core';

import {
  awaitsReview,
  isSyncItem,
  isUnsynced,
  type ClockRecord,
  type ContactRecord,
  type SaleRecord,
  type ShiftRecord,
  type SyncItem,
  type TillRecord,
} from './records';
import { bareRow, readRow, toRow } from './rows';
import { ShiftUsage } from './usage';

import type { JournalRow, Ports } from './ports';

/** These are rewritten at the next contact, so damage to them loses nothing. */
const REPLACEABLE = ['clock', 'contact'];

/** The journal as the till sees it. Memory changes only after a commit has succeeded. */
export class Ledger {
  /** Whatever is unsettled, every entry of the live shift, and what has settled since it began. */
  readonly items = new Map<string, SyncItem>();
  /** The items that exist only on this device. */
  readonly unsynced = new Map<string, SyncItem>();
  /** Unreadable records, left in the journal as they are. */
  readonly damaged = new Map<string, JournalRow>();
  /** Rises with every change to the items. */
  version = 0;
  shift?: ShiftRecord;
  usage = new ShiftUsage();
  /** The code of a shift that has just been closed from another device. */
  closedElsewhere?: string;
  clock?: ClockRecord;
  contact?: ContactRecord;
  private readonly inTurn = takingTurns();
  private readonly waiting = new Map<string, SaleRecord>();

  constructor(
    private readonly ports: Pick<Ports, 'journal' | 'mirror'>,
    private readonly changed: () => void,
  ) {}

  /** The sale that was sent online and has had no answer. */
  get unconfirmed(): SaleRecord | undefined {
    return this.waiting.values().next().value;
  }

  /** What exists only on this device, unreadable records included. */
  get unsyncedCount(): number {
    return this.unsynced.size + [...this.damaged.values()].filter(({ open }) => open).length;
  }

  async load(): Promise<void> {
    const { journal } = this.ports;
    const openRows = await journal.open();
    const open = this.read(openRows);
    for (const record of open) if (!isSyncItem(record)) this.apply(record);
    const rows = this.shift ? await journal.ofShift(this.shift.id) : [];
    const settled = this.read(rows.filter((row) => !row.open));
    for (const record of [...settled, ...open]) if (isSyncItem(record)) this.apply(record);
    await this.reconcileMirror(openRows);
  }

  async find(id: string): Promise<TillRecord | undefined> {
    return this.items.get(id) ?? readRow(await this.ports.journal.get(id));
  }

  /**
   * False, with nothing changed, when the device could not save. Commits take turns; records that
   * depend on the ledger are given as a function, which sees every earlier commit.
   */
  commit(given: TillRecord[] | (() => TillRecord[])): Promise<boolean> {
    return this.inTurn(async () => {
      const records = Array.isArray(given) ? given : given();
      const now = this.clock?.highWater ?? 0;
      if (!(await this.write(records.map((record) => toRow(record, now))))) return false;
      for (const record of records) {
        this.apply(record);
        if (isSyncItem(record)) this.copy(record);
      }
      this.changed();
      return true;
    });
  }

  /** Stops offering a damaged row for upload. The row itself is kept for good. */
  async markReported(row: JournalRow): Promise<void> {
    const reported: JournalRow = { ...row, open: 0, settledAt: 0 };
    if (await this.inTurn(() => this.write([reported]))) this.damaged.set(row.id, reported);
    this.changed();
  }

  /** A store may report an error for a commit that it made, so the rows are read back. */
  private async write(rows: JournalRow[]): Promise<boolean> {
    const { journal } = this.ports;
    try {
      await journal.commit(rows);
      return true;
    } catch {
      return Promise.all(rows.map(({ id }) => journal.get(id))).then(
        (found) => rows.every(({ body }, index) => body === found[index]?.body),
        () => false,
      );
    }
  }

  private read(rows: JournalRow[]): TillRecord[] {
    return rows.flatMap((row) => {
      const record = readRow(row);
      if (!record && !REPLACEABLE.includes(row.id)) this.damaged.set(row.id, row);
      return record ?? [];
    });
  }

  /** Where both stores can be read the journal wins. What only the mirror has is put back. */
  private async reconcileMirror(openRows: JournalRow[]): Promise<void> {
    const { mirror, journal } = this.ports;
    for (const id of mirror.getAllKeys()) {
      if (this.unsynced.has(id)) continue;
      const row = await journal.get(id);
      if (readRow(row)) mirror.remove(id);
      else await this.recover(id, row);
    }
    for (const { id, body } of openRows) {
      const item = this.unsynced.get(id);
      if (item && mirror.getString(id) !== body) this.copy(item);
    }
  }

  private async recover(id: string, damaged?: JournalRow): Promise<void> {
    const body = this.ports.mirror.getString(id) ?? '';
    const record = readRow({ id, body });
    if (!record) {
      const row = damaged ?? bareRow(id, body, 1);
      if (await this.write([row])) this.ports.mirror.remove(id);
      this.damaged.set(id, row);
      return;
    }
    // If this fails the mirror still holds the record, and it uploads from memory.
    const aside = damaged ? [bareRow(`damaged:${id}`, damaged.body, 0)] : [];
    await this.write([...aside, toRow(record, 0)]);
    this.damaged.delete(id);
    this.apply(record);
  }

  private copy(item: SyncItem): void {
    const { mirror } = this.ports;
    try {
      if (isUnsynced(item)) mirror.set(item.id, JSON.stringify(item));
      else mirror.remove(item.id);
    } catch {
      // The journal already holds the record, and the next launch copies it again.
    }
  }

  private apply(record: TillRecord): void {
    if (isSyncItem(record)) this.applyItem(record);
    else if (record.kind === 'clock') this.clock = record;
    else if (record.kind === 'contact') this.contact = record;
    else if (record.kind === 'shift') this.applyShift(record);
  }

  private applyShift(record: ShiftRecord): void {
    if (record.ended && record.id !== this.shift?.id) return;
    this.shift = record.ended ? undefined : record;
    this.closedElsewhere = record.endedElsewhere ? record.terms?.code : undefined;
    if (this.shift?.terms?.id === this.usage.terms?.id) return;
    this.usage = new ShiftUsage(this.shift?.terms);
    if (!this.shift) return;
    for (const item of this.items.values())
      if (!isUnsynced(item) && !awaitsReview(item)) this.items.delete(item.id);
  }

  private applyItem(item: SyncItem): void {
    this.version++;
    this.items.set(item.id, item);
    if (isUnsynced(item)) this.unsynced.set(item.id, item);
    else this.unsynced.delete(item.id);
    if (item.kind !== 'sale') return;
    if (item.state === 'unconfirmed') this.waiting.set(item.id, item);
    else this.waiting.delete(item.id);
    this.usage.note(item);
  }
}
