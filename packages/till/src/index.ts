import { Cart } from './cart';
import { Catalogue } from './catalogue';
import { TrustedClock } from './clock';
import { closeShift } from './closing';
import { Ledger } from './ledger';
import { prepare } from './preparation';
import { hasReceipt, type ShiftRecord } from './records';
import { Selling } from './selling';
import { Sync } from './sync';

import type { Parts } from './parts';
import type { Ports } from './ports';
import type { Refusal, Result } from '@companion/core';

export type * from './ports';
export { hasReceipt, readStored, type SaleRecord } from './records';
export type { Checkout } from './selling';

export interface Till extends Pick<Parts, 'ledger' | 'catalogue' | 'cart'> {
  selling: Selling;
  sync: Sync;
  prepare(
    request: ShiftRecord['request'],
    progress?: (share: number) => void,
  ): Promise<Refusal | undefined>;
  close(countedCash: number): Promise<Result<string, Refusal>>;
  subscribe(listener: () => void): () => void;
}

/** Opens one membership's till from the device alone. Call `sync.run()` to reach the server. */
export async function openTill(ports: Ports): Promise<Till> {
  const listeners = new Set<() => void>();
  const changed = (): void => listeners.forEach((listener) => listener());
  const ledger = new Ledger(ports, changed);
  const catalogue = new Catalogue(ports);
  await Promise.all([ledger.load(), catalogue.load()]);

  // A crash between a sale's commit and the cart's must not bring back a paid cart.
  const cart = new Cart(ports, changed);
  const sold = await ledger.findSale(cart.id);
  if (sold && sold.state !== 'unconfirmed') cart.renew(hasReceipt(sold) ? [] : cart.lines);

  const clock = new TrustedClock(ports.time, ledger.clock);
  const parts: Parts = { ports, ledger, catalogue, cart, clock, changed };
  const sync = new Sync(parts);
  const selling = new Selling(parts, sync);
  return {
    ledger,
    catalogue,
    cart,
    sync,
    selling,
    close: (countedCash) => selling.alone(() => closeShift(parts, sync, countedCash)),
    async prepare(request, progress) {
      const refusal = await prepare(parts, request, progress);
      if (!refusal) sync.setOnline(true);
      return refusal;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
