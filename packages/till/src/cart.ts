import { saleLine, type SaleLine } from '@companion/core';
import { z } from 'zod';

import { readStored } from './records';

import type { Ports } from './ports';

const storedCart = z.object({ v: z.literal(1), id: z.string(), lines: z.array(saleLine) });

/** The cart carries its sale's id from the start, so it cannot be sold twice. */
export class Cart {
  id: string;
  lines: SaleLine[];

  constructor(
    private readonly ports: Pick<Ports, 'carts' | 'newId'>,
    private readonly changed: () => void,
  ) {
    const saved = readStored(storedCart, ports.carts.getString('current'));
    this.id = saved?.id ?? ports.newId();
    this.lines = saved?.lines ?? [];
  }

  set(lines: SaleLine[]): void {
    this.lines = lines;
    try {
      this.ports.carts.set('current', JSON.stringify({ v: 1, id: this.id, lines }));
    } catch {
      // Selling goes on: only recovery of this cart after a crash is lost.
    }
    this.changed();
  }

  /** Starts the next sale, under a new id. */
  renew(lines: SaleLine[] = []): void {
    this.id = this.ports.newId();
    this.set(lines);
  }
}
