import { z } from 'zod';

import { LIMITS } from '../limits';
import { category, comboItem, tracking } from './catalogue';
import { endpoint } from './endpoint';
import {
  amount,
  day,
  id,
  instant,
  lineList,
  pageOf,
  positiveQuantity,
  requiredText,
  searchQuery,
  taxRate,
  text,
} from './fields';

const component = comboItem.extend({ category, tracking });

/** What a line remembers of its product. A sale is judged by this copy, never by the catalogue. */
const snapshot = z.object({
  name: text(300),
  taxRate,
  category,
  tracking,
  comboItems: z.array(component).max(50),
});
export type Snapshot = z.infer<typeof snapshot>;

const pricedLine = z.object({
  productId: id,
  qty: positiveQuantity,
  unitPrice: amount,
  discount: amount.optional(),
  discountReason: text(200).optional(),
});
export type PricedLine = z.infer<typeof pricedLine>;

export const saleLine = pricedLine.extend(snapshot.shape);
export type SaleLine = z.infer<typeof saleLine>;

/** A cash amount is what was handed over, before change. */
export const tender = z.object({
  method: z.enum(['cash', 'mobile_money', 'credit']),
  amount,
  reference: text(64).optional(),
});
export type Tender = z.infer<typeof tender>;

export const sequence = z.int().min(0).max(1_000_000_000);

export const saleUpload = z.object({
  id,
  shiftId: id,
  sequence,
  lines: lineList(pricedLine.extend(snapshot.partial().shape)),
  total: amount,
  payments: z.array(tender).max(LIMITS.tenders),
  change: amount,
  createdOffline: z.boolean(),
  createdAt: instant,
  /** Who owes a credit sale. */
  customerId: id.optional(),
});
export type SaleUpload = z.infer<typeof saleUpload>;

export const rungSale = saleUpload.extend({ lines: z.array(saleLine) });
export type RungSale = z.infer<typeof rungSale>;

export const reason = z.object({ code: z.string(), message: z.string() });
export type Reason = z.infer<typeof reason>;

export const resolution = z.object({
  outcome: z.enum(['accepted', 'returned', 'noted']),
  note: z.string(),
  by: z.string(),
  at: instant,
});
export type Resolution = z.infer<typeof resolution>;

/** `refused` and `forbidden` occur only in a batch, where a single sale would get a 4xx. */
export const verdict = z.object({
  id: z.string(),
  status: z.enum(['synced', 'rejected', 'refused', 'forbidden']),
  reason: reason.optional(),
  flags: z.array(z.string()),
  resolution: resolution.optional(),
});
export type Verdict = z.infer<typeof verdict>;

export const verdicts = z.object({ results: z.array(verdict) });

const refundLine = z.object({ index: z.int().min(0), qty: positiveQuantity });

/** Money paid back: a refund, a void, or the return of a rejected sale's money. */
export const payback = z.object({
  id,
  kind: z.enum(['refund', 'void', 'return']),
  saleId: id,
  shiftId: id,
  lines: z.array(refundLine.extend({ amount })),
  amount,
  cash: amount,
  mobileMoney: amount,
  reference: z.string().nullable(),
  reason: z.string(),
  restocked: z.boolean(),
  by: z.string(),
  createdAt: instant,
});
export type Payback = z.infer<typeof payback>;

const sale = rungSale.extend({
  receiptNumber: z.string(),
  cashierName: z.string(),
  /** What a credit sale issued. */
  invoice: z
    .object({ id, number: z.string(), customerName: z.string(), balance: amount })
    .optional(),
  status: z.enum(['synced', 'rejected', 'cancelled']),
  reason: reason.optional(),
  flags: z.array(z.string()),
  resolution: resolution.optional(),
  paybacks: z.array(payback),
});
export type Sale = z.infer<typeof sale>;

const why = requiredText(300, 'Give a reason.');
const paidBackBy = {
  /** The live shift whose drawer pays. */
  shiftId: id,
  method: z.enum(['cash', 'mobile_money']),
  reference: text(64).optional(),
};

export const refundRequest = z.object({
  ...paidBackBy,
  lines: lineList(refundLine),
  reason: why,
  restock: z.boolean(),
});
export type RefundRequest = z.infer<typeof refundRequest>;

const note = requiredText(300, 'Add a note.');
export const review = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.enum(['accepted', 'noted']), note }),
  z.object({ outcome: z.literal('returned'), note, ...paidBackBy }),
]);
export type Review = z.infer<typeof review>;

const strayRecord = z.object({
  id,
  recordId: z.string(),
  reason,
  contents: z.string(),
  sentBy: z.string(),
  receivedAt: instant,
  resolution: resolution.optional(),
});
export type StrayRecord = z.infer<typeof strayRecord>;

const takings = z.object({
  day,
  /** `business` is every permitted location, and `own` the caller's shifts. */
  scope: z.enum(['business', 'own']),
  saleCount: z.int(),
  salesTotal: z.number(),
  paidBack: z.number(),
  /** Accepted sales less refunds and voids. It can be negative. */
  total: z.number(),
});
export type Takings = z.infer<typeof takings>;

const reviewQuery = searchQuery.extend({ review: z.enum(['waiting', 'done']).optional() });

export const salesApi = {
  sync: endpoint({
    method: 'post',
    path: '/sales/sync',
    summary: 'Store a sale once, however often it is sent',
    // A malformed sale must reach the service, which keeps it for review.
    body: z.union([saleUpload, z.unknown()]),
    response: verdict,
  }),
  syncBatch: endpoint({
    method: 'post',
    path: '/sales/sync-batch',
    summary: 'Store several sales, with a result for each, in order',
    body: z.object({
      sales: z.array(z.unknown()).max(LIMITS.batch, `Send at most ${LIMITS.batch} sales at once.`),
    }),
    response: verdicts,
  }),
  list: endpoint({
    method: 'get',
    path: '/sales',
    summary: 'Sales, newest first, rejected ones included',
    query: reviewQuery.extend({ shiftId: id.optional() }),
    response: pageOf(sale),
  }),
  get: endpoint({ method: 'get', path: '/sales/{id}', summary: 'One sale', response: sale }),
  refund: endpoint({
    method: 'post',
    path: '/sales/{id}/refunds',
    summary: 'Refund lines of a synced sale',
    body: refundRequest,
    response: sale,
    idempotent: true,
  }),
  void: endpoint({
    method: 'post',
    path: '/sales/{id}/void',
    summary: 'Reverse a whole sale of a shift that is still open',
    body: z.object({ reason: why }),
    response: sale,
    idempotent: true,
  }),
  review: endpoint({
    method: 'post',
    path: '/sales/{id}/review',
    summary: 'Resolve a rejected or flagged sale',
    body: review,
    response: sale,
    idempotent: true,
  }),
  takings: endpoint({
    method: 'get',
    path: '/takings',
    summary: "Accepted sales less what was paid back, for the business's day",
    response: takings,
    cacheable: true,
  }),
  strays: endpoint({
    method: 'get',
    path: '/stray-records',
    summary: 'Completed records that could not be placed, kept as sent',
    query: reviewQuery,
    response: pageOf(strayRecord),
  }),
  reviewStray: endpoint({
    method: 'post',
    path: '/stray-records/{id}/review',
    summary: 'Note what was done about a stray record',
    body: z.object({ note }),
    response: strayRecord,
    idempotent: true,
  }),
};
