import type { Client } from '@companion/core';

export interface JournalRow {
  id: string;
  shiftId: string;
  /** 1 while the till must load the record at launch. */
  open: 0 | 1;
  /** Sorts the shifts' entries newest first. Empty for other rows. */
  place: string;
  /** Folded text to find a sale by. */
  search: string;
  /** When the server acknowledged the record. A row with 0 is never pruned. */
  settledAt: number;
  body: string;
}

/** The truth about this device's sales. A commit is atomic, and on disk before it resolves. */
export interface Journal {
  commit(rows: JournalRow[]): Promise<void>;
  get(id: string): Promise<JournalRow | undefined>;
  open(): Promise<JournalRow[]>;
  ofShift(shiftId: string): Promise<JournalRow[]>;
  /** Rows whose `place` is above the one given, in that order. */
  after(place: string, limit: number): Promise<JournalRow[]>;
  /** Removes rows whose `settledAt` is above 0 and below the time given. */
  prune(before: number): Promise<void>;
}

/** Keyed values. A save is atomic, and a null removes its key. */
export interface Shelf<Value> {
  get(key: string): Promise<Value | undefined>;
  keys(): Promise<string[]>;
  save(changes: [key: string, value: Value | null][]): Promise<void>;
}

/** Quick storage that does not sync to disk. */
export interface KeyValues {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export interface Time {
  wall(): number;
  monotonic(): number;
  /** Returns a function that cancels. */
  after(ms: number, run: () => void): () => void;
}

export interface Ports {
  journal: Journal;
  pages: Shelf<string>;
  /** Files that wait to be uploaded. */
  attachments: Shelf<Uint8Array>;
  /** A one-way copy of unsynced records, from which a lost journal is recovered. */
  mirror: KeyValues;
  carts: KeyValues;
  api: Client;
  time: Time;
  /** True for a member who needs the catalogue on the device even without a shift. */
  keepsCatalogue(): boolean;
  newId(): string;
  random(): number;
}
