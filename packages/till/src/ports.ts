import type { Client } from '@companion/core';

export interface JournalRow {
  id: string;
  shiftId: string;
  /** 1 while the till must load the record at launch. */
  open: 0 | 1;
  body: string;
}

/** The truth about this device's sales. A commit is atomic, and on disk before it resolves. */
export interface Journal {
  commit(rows: JournalRow[]): Promise<void>;
  get(id: string): Promise<JournalRow | undefined>;
  open(): Promise<JournalRow[]>;
  ofShift(shiftId: string): Promise<JournalRow[]>;
}

/** Holds the catalogue's pages. A save is atomic, and a null removes its key. */
export interface PageStore {
  load(): Promise<[key: string, text: string][]>;
  save(changes: [key: string, text: string | null][]): Promise<void>;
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
  pages: PageStore;
  /** A one-way copy of unsynced sales, from which a lost journal is recovered. */
  mirror: KeyValues;
  carts: KeyValues;
  api: Client;
  time: Time;
  newId(): string;
  random(): number;
}
