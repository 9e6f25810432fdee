import {
  fromMilli,
  LIMITS,
  lineTotal,
  saleTotal,
  toMilli,
  type Product,
  type Refusal,
  type SaleLine,
  type Tender,
} from '@companion/core';

import { offlineRefusal } from './offline';
import { stamp, type Parts } from './parts';
import { priced, reprice, type PriceChange } from './pricing';

import type { Sync } from './sync';

export type LineEdit = Pick<SaleLine, 'qty' | 'discount' | 'discountReason'>;

/** Changes to the cart. Each either happens whole or returns the rule that stopped it. */
export class Ringing {
  constructor(
    private readonly parts: Parts,
    private readonly sync: Sync,
  ) {}

  add(item: Product, qty = '1'): Refusal | undefined {
    const { cart, catalogue } = this.parts;
    const index = cart.lines.findIndex(
      (line) => line.productId === item.id && line.unitPrice === item.price && !line.discount,
    );
    if (index >= 0) return this.adjust(index, qty);
    const line = { ...priced(catalogue, item), qty };
    return this.replace([...cart.lines, line], line, true);
  }

  /** Changes a line by a signed quantity. At zero it leaves the cart. */
  adjust(index: number, by: string): Refusal | undefined {
    const line = this.parts.cart.lines[index];
    if (!line) return undefined;
    return this.edit(index, {
      ...line,
      qty: fromMilli(Math.max(0, toMilli(line.qty) + toMilli(by))),
    });
  }

  edit(index: number, { qty, discount, discountReason }: LineEdit): Refusal | undefined {
    const { lines, tenders } = this.parts.cart;
    const before = lines[index];
    if (!before) return undefined;
    if (toMilli(qty) === 0) {
      // The next customer would be credited with it.
      if (lines.length === 1 && tenders.length > 0) return { code: 'tenders_held' };
      return this.replace(lines.filter((line) => line !== before));
    }
    if (discount && !discountReason) return { code: 'discount_reason' };

    const { discount: _amount, discountReason: _reason, ...plain } = before;
    const after = { ...plain, qty, ...(discount ? { discount, discountReason } : {}) };
    const grows = toMilli(qty) > toMilli(before.qty) || (discount ?? 0) > (before.discount ?? 0);
    return this.replace(
      lines.map((line) => (line === before ? after : line)),
      after,
      grows,
    );
  }

  clear(): Refusal | undefined {
    const locked = this.locked();
    if (!locked) this.parts.cart.renew();
    return locked;
  }

  /** Holds the mobile money of a split payment until the rest is paid. */
  holdTenders(tenders: Tender[]): Refusal | undefined {
    if (tenders.length >= LIMITS.tenders) return { code: 'too_many_tenders' };
    const locked = this.locked();
    if (!locked) this.parts.cart.set({ tenders });
    return locked;
  }

  park(label = ''): Refusal | undefined {
    const { cart } = this.parts;
    if (cart.empty) return { code: 'empty_cart' };
    return this.locked() ?? (cart.park(label, stamp(this.parts)) ? undefined : { code: 'storage' });
  }

  /**
   * An open cart is parked in its place. One that breaks an offline rule still opens, with that
   * refusal, so that the cashier can mend it; Pay checks again.
   */
  resume(id: string): { changes: PriceChange[]; refusal?: Refusal } {
    const { cart, catalogue } = this.parts;
    const parked = cart.parked.find((candidate) => candidate.id === id);
    const stopped = cart.empty ? this.locked() : this.park();
    if (!parked || stopped) return { changes: [], refusal: stopped };

    const { lines, changes } = reprice(catalogue, parked.lines);
    cart.set({ lines, tenders: parked.tenders }, id);
    cart.discard(id);
    return { changes, refusal: this.sync.online ? undefined : offlineRefusal(this.parts, lines) };
  }

  private locked(): Refusal | undefined {
    const { turn, ledger } = this.parts;
    return turn.taken || ledger.unconfirmed ? { code: 'sale_waiting' } : undefined;
  }

  private replace(lines: SaleLine[], changed?: SaleLine, grows = false): Refusal | undefined {
    const refusal = this.locked() ?? (changed && this.check(lines, changed, grows));
    if (!refusal) this.parts.cart.set({ lines });
    return refusal;
  }

  private check(lines: SaleLine[], changed: SaleLine, grows: boolean): Refusal | undefined {
    if (lines.length > LIMITS.lines) return { code: 'too_many_lines' };
    if (lineTotal(changed) < 0) return { code: 'discount_too_large' };
    if (Number(changed.qty) > LIMITS.quantity || saleTotal(lines) > LIMITS.amount)
      return { code: 'too_large' };
    return grows && !this.sync.online ? offlineRefusal(this.parts, lines) : undefined;
  }
}
