import { saleLine, tender } from '@companion/core';
import { z } from 'zod';

import { readStored } from './records';

import type { Ports } from './ports';

const contents = z.object({
  v: z.literal(1),
  id: z.string(),
  lines: z.array(saleLine),
  /** Mobile money already noted towards a split payment. */
  tenders: z.array(tender),
});
const parkedCart = contents.extend({ label: z.string(), parkedAt: z.string() });
export type ParkedCart = z.infer<typeof parkedCart>;
export type Contents = Pick<ParkedCart, 'lines' | 'tenders'>;

const PARKED = 'parked.';

/** A cart carries its sale's id from the start, parked or not, so it cannot be sold twice. */
export class Cart {
  id: string;
  lines: Contents['lines'];
  tenders: Contents['tenders'];
  /** Oldest first. */
  parked: ParkedCart[];

  constructor(
    private readonly ports: Pick<Ports, 'carts' | 'newId'>,
    private readonly changed: () => void,
  ) {
    const { carts } = ports;
    const saved = readStored(contents, carts.getString('current'));
    this.id = saved?.id ?? ports.newId();
    this.lines = saved?.lines ?? [];
    this.tenders = saved?.tenders ?? [];
    this.parked = carts
      .getAllKeys()
      .filter((key) => key.startsWith(PARKED))
      .flatMap((key) => readStored(parkedCart, carts.getString(key)) ?? [])
      .sort((a, b) => a.parkedAt.localeCompare(b.parkedAt));
    // A crash while parking or resuming leaves the cart in both places.
    this.discard(this.id);
  }

  /** Mobile money that is noted belongs to a customer, even with no line beside it. */
  get empty(): boolean {
    return this.lines.length === 0 && this.tenders.length === 0;
  }

  set({ lines = this.lines, tenders = this.tenders }: Partial<Contents>, id = this.id): void {
    Object.assign(this, { id, lines, tenders });
    // If this fails selling goes on: only recovery of this cart after a crash is lost.
    this.save('current', { v: 1, id, lines, tenders });
    this.changed();
  }

  /** Starts the next sale, under a new id. */
  renew({ lines = [], tenders = [] }: Partial<Contents> = {}): void {
    this.set({ lines, tenders }, this.ports.newId());
  }

  /** False, with the cart still open, when the device could not save it. */
  park(label: string, parkedAt: string): boolean {
    const { id, lines, tenders } = this;
    const parked: ParkedCart = { v: 1, id, lines, tenders, label, parkedAt };
    if (!this.save(PARKED + id, parked)) return false;
    this.parked = [...this.parked, parked];
    this.renew();
    return true;
  }

  discard(id: string): void {
    if (!this.parked.some((cart) => cart.id === id)) return;
    this.ports.carts.remove(PARKED + id);
    this.parked = this.parked.filter((cart) => cart.id !== id);
    this.changed();
  }

  private save(key: string, cart: z.infer<typeof contents>): boolean {
    try {
      this.ports.carts.set(key, JSON.stringify(cart));
      return true;
    } catch {
      return false;
    }
  }
}
