import { fail, toIso, type Refusal, type Result } from '@companion/core';

import type { Cart } from './cart';
import type { Catalogue } from './catalogue';
import type { TrustedClock } from './clock';
import type { Ledger } from './ledger';
import type { Ports } from './ports';

/** Lets one piece of work at a time touch the drawer, with the cart locked. */
export class Turn {
  taken = false;

  constructor(private readonly changed: () => void) {}

  async take<Value>(work: () => Promise<Result<Value, Refusal>>): Promise<Result<Value, Refusal>> {
    if (this.taken) return fail({ code: 'sale_waiting' });
    this.taken = true;
    this.changed();
    try {
      return await work();
    } finally {
      this.taken = false;
      this.changed();
    }
  }
}

export interface Parts {
  ports: Ports;
  ledger: Ledger;
  clock: TrustedClock;
  catalogue: Catalogue;
  cart: Cart;
  turn: Turn;
  changed(): void;
}

export const stamp = ({ clock }: Parts): string => toIso(clock.read().highWater);
