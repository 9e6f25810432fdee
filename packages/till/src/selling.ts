import {
  changeFor,
  checkOfflineSale,
  refusalFor,
  fail,
  fromMilli,
  isDefinite,
  isUnreachable,
  LIMITS,
  lineTotal,
  ok,
  receiptNumber,
  salesApi,
  saleTotal,
  snapshotOf,
  toIso,
  toMilli,
  type Product,
  type Refusal,
  type Result,
  type SaleLine,
  type Tender,
} from '@companion/core';

import type { Parts } from './parts';
import type { SaleRecord } from './records';
import type { Sync } from './sync';

const FALLBACK_MS = 2000;

/** A receipt may be shown only for the record in a successful result. */
export type Checkout = Result<SaleRecord, Refusal>;

export class Selling {
  busy = false;

  constructor(
    private readonly parts: Parts,
    private readonly sync: Sync,
  ) {}

  /** Adds a quantity of a product to the cart. A line's `extra` holds its discount. */
  add(
    item: Product,
    qty = '1',
    extra: Pick<SaleLine, 'discount' | 'discountReason'> = {},
  ): Refusal | undefined {
    const { lines } = this.parts.cart;
    const index = extra.discount
      ? -1
      : lines.findIndex((line) => line.productId === item.id && !line.discount);
    if (index >= 0) return this.adjust(index, qty);
    return this.edit([...lines, { ...this.priced(item), qty, ...extra }], true);
  }

  /** Changes a line by a signed quantity. At zero it leaves the cart. */
  adjust(index: number, by: string): Refusal | undefined {
    const lines = this.parts.cart.lines.flatMap((line, place) => {
      if (place !== index) return line;
      const milli = toMilli(line.qty) + toMilli(by);
      return milli > 0 ? { ...line, qty: fromMilli(milli) } : [];
    });
    return this.edit(lines, toMilli(by) > 0);
  }

  pay(payments: Tender[]): Promise<Checkout> {
    return this.alone(async () => {
      const { ledger, cart, clock } = this.parts;
      const terms = ledger.shift?.terms;
      if (!terms) return fail({ code: 'no_shift' });
      if (ledger.unconfirmed) return fail({ code: 'sale_waiting' });
      if ([...ledger.damaged.values()].some((row) => row.shiftId === terms.id))
        return fail({ code: 'shift_incomplete' });
      const { id, lines } = cart;
      if (lines.length === 0) return fail({ code: 'empty_cart' });
      if (lines.some((line) => lineTotal(line) < 0)) return fail({ code: 'discount_too_large' });
      const total = saleTotal(lines);
      const change = changeFor(total, payments);
      if (!change.ok) return change;

      const sequence = ledger.lastSequence + 1;
      const createdAt = toIso(clock.read().highWater);
      const record: SaleRecord = {
        v: 1,
        kind: 'sale',
        id,
        sale: {
          id,
          shiftId: terms.id,
          sequence,
          lines,
          total,
          payments,
          change: change.value,
          createdOffline: false,
          createdAt,
        },
        receiptNumber: receiptNumber(terms.code, sequence),
        registerName: terms.registerName,
        cashierName: terms.cashierName,
        state: 'unconfirmed',
        upload: 'none',
        attempts: 0,
      };
      if (this.sync.online)
        return (await ledger.commit([record])) ? this.confirm(record) : fail({ code: 'storage' });
      const refusal = this.offlineRefusal(lines);
      return refusal ? fail(refusal) : this.completeLocally(record);
    });
  }

  /** Asks the server again about the sale that it never confirmed, or withdraws it. */
  settleUnconfirmed(choice: 'finish' | 'cancel'): Promise<Checkout> {
    return this.alone(async () => {
      const record = this.parts.ledger.unconfirmed;
      if (!record) return fail({ code: 'empty_cart' });
      return choice === 'finish'
        ? this.confirm(record)
        : this.withdraw(record, 'cancelled', { code: 'cancelled' });
    });
  }

  private priced(item: Product): Omit<SaleLine, 'qty'> {
    return {
      productId: item.id,
      unitPrice: item.price,
      ...snapshotOf(item, (id) => this.parts.catalogue.byCode(id)[0]),
    };
  }

  private edit(lines: SaleLine[], grows: boolean): Refusal | undefined {
    if (this.busy || this.parts.ledger.unconfirmed) return { code: 'sale_waiting' };
    if (lines.length > LIMITS.lines) return { code: 'too_many_lines' };
    const refusal = grows && !this.sync.online ? this.offlineRefusal(lines) : undefined;
    if (!refusal) this.parts.cart.set(lines);
    return refusal;
  }

  private offlineRefusal(lines: SaleLine[]): Refusal | undefined {
    const { ledger, clock } = this.parts;
    if (!ledger.shift?.terms) return { code: 'no_shift' };
    const { setBack, highWater } = clock.read();
    return setBack
      ? { code: 'clock_set_back' }
      : checkOfflineSale(ledger.shift.terms, ledger, lines, highWater);
  }

  /** Runs one piece of work at a time, with the cart locked. */
  async alone<Value>(work: () => Promise<Result<Value, Refusal>>): Promise<Result<Value, Refusal>> {
    if (this.busy) return fail({ code: 'sale_waiting' });
    this.busy = true;
    this.parts.changed();
    try {
      return await work();
    } finally {
      this.busy = false;
      this.parts.changed();
    }
  }

  private async confirm(record: SaleRecord): Promise<Checkout> {
    const { ports, ledger } = this.parts;
    const request = ports.api.attempt(salesApi.sync, { body: record.sale });
    const early = await new Promise<Awaited<typeof request> | undefined>((resolve) => {
      const cancel = ports.time.after(FALLBACK_MS, () => resolve(undefined));
      void request.then(resolve).finally(cancel);
    });
    const mayFallBack = (): boolean =>
      record.sale.shiftId === ledger.shift?.id && !this.offlineRefusal(record.sale.lines);
    if (!early && mayFallBack()) return this.completeLocally(record);

    const reply = early ?? (await request);
    if (reply.ok && reply.value.id === record.id)
      return this.issue({ ...record, state: 'synced', upload: 'done' });
    if (!reply.ok && isDefinite(reply.problem))
      return this.withdraw(record, 'refused', refusalFor(reply.problem));
    if (!reply.ok && isUnreachable(reply.problem)) this.sync.setOnline(false);
    return mayFallBack() ? this.completeLocally(record) : fail({ code: 'sale_waiting' });
  }

  private completeLocally(record: SaleRecord): Promise<Checkout> {
    return this.issue({
      ...record,
      sale: { ...record.sale, createdOffline: true },
      state: 'completed_local',
      upload: 'pending',
    });
  }

  private async issue(record: SaleRecord): Promise<Checkout> {
    const { ledger, clock, cart } = this.parts;
    if (!(await ledger.commit([record, clock.read()]))) return fail({ code: 'storage' });
    cart.renew();
    if (record.upload === 'pending' && this.sync.online) void this.sync.run(false);
    return ok(record);
  }

  /** A cancellation is queued even after a refusal: an earlier copy may still reach the server. */
  private async withdraw(
    record: SaleRecord,
    state: 'refused' | 'cancelled',
    why: Refusal,
  ): Promise<Checkout> {
    const { ledger, cart, catalogue } = this.parts;
    if (!(await ledger.commit([{ ...record, state, upload: 'pending' }])))
      return fail({ code: 'storage' });
    if (state === 'refused') await catalogue.refresh();
    cart.renew(
      record.sale.lines.map((line) => {
        const [today] = catalogue.byCode(line.productId);
        return today ? { ...line, ...this.priced(today) } : line;
      }),
    );
    void this.sync.run(false);
    return fail(why);
  }
}
