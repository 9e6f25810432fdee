import { Cart } from './cart';
import { Catalogue } from './catalogue';
import { TrustedClock } from './clock';
import { closeShift } from './closing';
import { moveCash, type CashEntry } from './drawer';
import { searchHistory } from './history';
import { Ledger } from './ledger';
import { offlineRefusal, standingOf, type Standing } from './offline';
import { Turn, type Parts } from './parts';
import { prepare } from './preparation';
import { priced } from './pricing';
import { hasReceipt, type CashRecord, type SaleRecord, type ShiftRecord } from './records';
import { Ringing } from './ringing';
import { Selling } from './selling';
import { Sync } from './sync';
import { Work } from './work';

import type { Ports } from './ports';
import type { Page, Product, Refusal, Result } from '@companion/core';

export type { ParkedCart } from './cart';
export type { Standing } from './offline';
export type * from './ports';
export type { PriceChange } from './pricing';
export { awaitsReview, factsOf, hasReceipt, readStored } from './records';
export type { SaleRecord, SyncItem, WorkRecord } from './records';
export { Requests } from './requests';
export type { Checkout, Shown } from './selling';
export type { NewWork } from './work';

export interface Till extends Pick<Parts, 'ledger' | 'catalogue' | 'cart' | 'turn'> {
  ringing: Ringing;
  selling: Selling;
  sync: Sync;
  work: Work;
  prepare(
    request: ShiftRecord['request'],
    progress?: (share: number) => void,
  ): Promise<Refusal | undefined>;
  moveCash(entry: CashEntry): Promise<Result<CashRecord, Refusal>>;
  close(countedCash: number): Promise<Result<string, Refusal>>;
  history(query: string, cursor?: string): Promise<Page<SaleRecord>>;
  standing(): Standing;
  /** Why not even the least of a product could be sold offline now. */
  offlineRefusalOf(item: Product): Refusal | undefined;
  /** Trusted time. */
  now(): number;
  subscribe(listener: () => void): () => void;
}

/** A crash between a sale's commit and the cart's must not bring back a paid cart. Gives that sale. */
async function mendCart({ ports, ledger, cart }: Parts): Promise<SaleRecord | undefined> {
  const sold = await ledger.find(cart.id);
  if (sold?.kind === 'sale' && sold.state !== 'unconfirmed')
    cart.renew(hasReceipt(sold) ? {} : cart);
  else if (ledger.damaged.has(cart.id)) cart.renew();
  for (const { id } of cart.parked) if (await ports.journal.get(id)) cart.discard(id);
  return sold?.kind === 'sale' && hasReceipt(sold) ? sold : undefined;
}

/** Opens one membership's till from the device alone. Call `sync.run()` to reach the server. */
export async function openTill(ports: Ports): Promise<Till> {
  const listeners = new Set<() => void>();
  const changed = (): void => listeners.forEach((listener) => listener());
  const ledger = new Ledger(ports, changed);
  const catalogue = new Catalogue(ports);
  await Promise.all([ledger.load(), catalogue.load()]);

  const cart = new Cart(ports, changed);
  const clock = new TrustedClock(ports.time, ledger.clock);
  const turn = new Turn(changed);
  const parts: Parts = { ports, ledger, catalogue, cart, clock, turn, changed };
  const sync = new Sync(parts);
  const selling = new Selling(parts, sync);
  const record = await mendCart(parts);
  if (record) selling.receipt = { record, recovered: true };
  return {
    ledger,
    catalogue,
    cart,
    turn,
    sync,
    ringing: new Ringing(parts, sync),
    selling,
    work: new Work(parts, sync),
    async prepare(request, progress) {
      const refusal = await prepare(parts, request, progress);
      if (!refusal) sync.setOnline(true);
      return refusal;
    },
    moveCash: (entry) => turn.take(() => moveCash(parts, sync, entry)),
    close: (countedCash) => turn.take(() => closeShift(parts, sync, countedCash)),
    history: (query, cursor) => searchHistory(ports.journal, query, cursor),
    standing: () => standingOf(parts),
    offlineRefusalOf: (item) =>
      offlineRefusal(parts, [{ ...priced(catalogue, item), qty: '0.001' }]),
    now: () => clock.read().highWater,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
