import {
  changeFor,
  checkOfflineWindow,
  fail,
  isDefinite,
  isUnreachable,
  ok,
  receiptNumber,
  referenceKey,
  referenceKeys,
  refusalFor,
  salesApi,
  saleTotal,
  type Customer,
  type Refusal,
  type Result,
  type RungSale,
  type Tender,
} from '@companion/core';

import { offlineRefusal } from './offline';
import { stamp, type Parts } from './parts';
import { reprice, type PriceChange } from './pricing';

import type { SaleRecord, TillRecord } from './records';
import type { Sync } from './sync';

const FALLBACK_MS = 2000;

/** A receipt may be shown only for the record in a successful result. */
export type Checkout = Result<SaleRecord, Refusal & { changes?: PriceChange[] }>;

/** A receipt on screen. `recovered` is one that the app was killed before, or just after, showing. */
export interface Shown {
  record: SaleRecord;
  printed?: boolean;
  recovered?: boolean;
}

const referenceId = (key: string): string => `reference:${key}`;

/** Takes the cart through payment to a receipt, committing each step before the next. */
export class Selling {
  /** The sale just made, until the cashier moves on. */
  receipt?: Shown;

  constructor(
    private readonly parts: Parts,
    private readonly sync: Sync,
  ) {}

  dismissReceipt(): void {
    this.receipt = undefined;
    this.parts.changed();
  }

  notePrinted(): void {
    this.receipt &&= { ...this.receipt, printed: true };
    this.parts.changed();
  }

  /** Where this device has already recorded a mobile-money reference, in words. */
  async earlierUseOf(reference: string): Promise<string | undefined> {
    const { cart, ledger } = this.parts;
    const key = referenceKey(reference);
    const holder = [cart, ...cart.parked].find(({ tenders }) =>
      referenceKeys(tenders).includes(key),
    );
    if (holder) return holder === cart ? 'this sale' : 'a parked cart';
    const record = await ledger.find(referenceId(key));
    return record?.kind === 'reference' ? `receipt ${record.receiptNumber}` : undefined;
  }

  /** `last` joins the tenders that the cart already holds. A credit sale names its customer. */
  pay(last?: Tender, customer?: Pick<Customer, 'id' | 'name'>): Promise<Checkout> {
    return this.parts.turn.take(async () => {
      const { cart, ledger } = this.parts;
      const tenders = cart.tenders.concat(last ?? []);
      const rung = this.ring(tenders, customer);
      if (!rung.ok) return rung;
      const record = rung.value;
      // Mobile money has been received whatever becomes of the sale, so its evidence stays.
      if (last?.method === 'mobile_money') cart.set({ tenders });
      if (!this.sync.online) {
        const refusal = this.whyNotOffline(record.sale);
        return refusal ? fail(refusal) : this.completeLocally(record);
      }
      return (await ledger.commit([record])) ? this.confirm(record) : fail({ code: 'storage' });
    });
  }

  /** Asks the server again about the sale that it never confirmed, or withdraws it. */
  settleUnconfirmed(choice: 'finish' | 'cancel'): Promise<Checkout> {
    return this.parts.turn.take(async () => {
      const record = this.parts.ledger.unconfirmed;
      if (!record) return fail({ code: 'empty_cart' });
      return choice === 'finish'
        ? this.confirm(record)
        : this.withdraw(record, 'cancelled', { code: 'cancelled' });
    });
  }

  private ring(payments: Tender[], customer?: Pick<Customer, 'id' | 'name'>): Checkout {
    const { ledger, cart } = this.parts;
    const { terms, lastSequence } = ledger.usage;
    if (!terms) return fail({ code: 'no_shift' });
    if (ledger.unconfirmed) return fail({ code: 'sale_waiting' });
    if ([...ledger.damaged.values()].some((row) => row.shiftId === terms.id))
      return fail({ code: 'shift_incomplete' });
    const { id, lines } = cart;
    if (lines.length === 0) return fail({ code: 'empty_cart' });
    const total = saleTotal(lines);
    const change = changeFor(total, payments);
    if (!change.ok) return change;

    const sequence = lastSequence + 1;
    const sale: RungSale = {
      id,
      shiftId: terms.id,
      sequence,
      lines,
      total,
      payments,
      change: change.value,
      createdOffline: false,
      createdAt: stamp(this.parts),
      ...(customer && { customerId: customer.id }),
    };
    return ok({
      v: 1,
      kind: 'sale',
      id,
      sale,
      receiptNumber: receiptNumber(terms.code, sequence),
      registerName: terms.registerName,
      cashierName: terms.cashierName,
      customerName: customer?.name,
      state: 'unconfirmed',
      upload: 'none',
      attempts: 0,
    });
  }

  private whyNotOffline({ shiftId, payments, lines, createdAt }: RungSale): Refusal | undefined {
    const { terms } = this.parts.ledger.usage;
    if (shiftId !== terms?.id) return { code: 'shift_closed' };
    if (payments.some(({ method }) => method === 'credit')) return { code: 'credit_offline' };
    // The server judges by the sale's own stamp, which an unconfirmed sale got some time ago.
    return offlineRefusal(this.parts, lines) ?? checkOfflineWindow(terms, Date.parse(createdAt));
  }

  private async confirm(record: SaleRecord): Promise<Checkout> {
    const { api, time } = this.parts.ports;
    const request = api.attempt(salesApi.sync, { body: record.sale });
    const early = await new Promise<Awaited<typeof request> | undefined>((resolve) => {
      const cancel = time.after(FALLBACK_MS, () => resolve(undefined));
      void request.then(resolve).finally(cancel);
    });
    if (!early && !this.whyNotOffline(record.sale)) return this.completeLocally(record);

    const reply = early ?? (await request);
    if (reply.ok && reply.value.id === record.id)
      return this.issue({ ...record, state: 'synced', upload: 'done' });
    if (!reply.ok && isDefinite(reply.problem)) {
      const closed = 'problem' in reply.problem && reply.problem.problem.code === 'shift_closed';
      const { ledger } = this.parts;
      if (closed && ledger.shift?.id === record.sale.shiftId)
        await ledger.commit([{ ...ledger.shift, ended: true, endedElsewhere: true }]);
      return this.withdraw(record, 'refused', refusalFor(reply.problem));
    }
    if (!reply.ok && isUnreachable(reply.problem)) this.sync.lostContact();
    return this.whyNotOffline(record.sale)
      ? fail({ code: 'sale_waiting' })
      : this.completeLocally(record);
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
    const references = referenceKeys(record.sale.payments).map((key): TillRecord => ({
      v: 1,
      kind: 'reference',
      id: referenceId(key),
      receiptNumber: record.receiptNumber,
    }));
    if (!(await ledger.commit([record, ...references, clock.read()])))
      return fail({ code: 'storage' });
    this.receipt = { record };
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
    const { lines, payments } = record.sale;
    cart.renew({ lines, tenders: payments.filter(({ method }) => method === 'mobile_money') });
    void this.sync.run(false);
    if (state === 'cancelled' || (await catalogue.refresh())) return fail(why);
    const today = reprice(catalogue, lines);
    cart.set({ lines: today.lines });
    return fail({ ...why, changes: today.changes });
  }
}
