import { z } from 'zod';

import { LIMITS } from '../limits';
import { endpoint } from './endpoint';
import { amount, id, instant, pageOf, pageQuery, positiveAmount, requiredText } from './fields';
import { sequence, verdict, verdicts } from './sales';

const status = z.enum(['prepared', 'open', 'closing', 'closed']);

const shiftSummary = z.object({
  id,
  registerId: id,
  registerName: z.string(),
  locationId: id,
  /** Register and shift number: the first part of each receipt number. */
  code: z.string(),
  cashierId: id,
  cashierName: z.string(),
  status,
  preparedAt: instant,
  offlineExpiresAt: instant,
  openingFloat: amount,
  offlineAllowed: z.boolean(),
  discountsAllowed: z.boolean(),
  allocationsRequired: z.boolean(),
  maxSaleAmount: amount.nullable(),
  maxOfflineTotal: amount.nullable(),
  lastSyncAt: instant,
  /** As the device last reported it. */
  unsyncedCount: z.int(),
  closedAt: instant.nullable(),
  forced: z.object({ by: z.string(), reason: z.string() }).nullable(),
});
export type ShiftSummary = z.infer<typeof shiftSummary>;

export const shift = shiftSummary.extend({
  allocations: z.array(z.object({ productId: z.string(), qty: z.string() })),
});
export type Shift = z.infer<typeof shift>;

const register = z.object({
  id,
  tenantId: id,
  locationId: id,
  locationName: z.string(),
  name: z.string(),
  offlineEnabled: z.boolean(),
  allocationsRequired: z.boolean(),
  maxSaleAmount: amount.nullable(),
  maxOfflineTotal: amount.nullable(),
  liveShift: shiftSummary.nullable(),
});
export type Register = z.infer<typeof register>;

export const cashMovement = z.object({
  kind: z.literal('cash'),
  id,
  shiftId: id,
  direction: z.enum(['in', 'out']),
  amount: positiveAmount,
  reason: requiredText(200, 'Give a reason.'),
  createdAt: instant,
});
export type CashMovement = z.infer<typeof cashMovement>;

/** Withdraws a sale that showed no receipt. Its id is the sale's. */
const cancellation = z.object({
  kind: z.literal('cancellation'),
  id,
  shiftId: id,
  sequence,
  cause: z.enum(['cancelled', 'refused']),
  createdAt: instant,
});
export type Cancellation = z.infer<typeof cancellation>;

export const shiftEntry = z.discriminatedUnion('kind', [cashMovement, cancellation]);

const count = z.object({ count: z.int(), total: z.number() });

const shiftReport = z.object({
  shift: shiftSummary,
  /** Of accepted sales, before refunds and voids. */
  saleCount: z.int(),
  salesTotal: z.number(),
  taxTotal: z.number(),
  discountTotal: z.number(),
  /** Takings by tender include rejected sales: their money is in the drawer too. */
  cashTotal: z.number(),
  mobileMoneyTotal: z.number(),
  creditTotal: z.number(),
  rejected: count,
  lateArrivals: count,
  refunds: count,
  voids: count,
  returns: count,
  cashPaidBack: z.number(),
  mobileMoneyPaidBack: z.number(),
  cashIn: z.number(),
  cashOut: z.number(),
  expectedCash: z.number(),
  /** Differs from `expectedCash` when records arrived after the shift closed. */
  expectedAtClose: z.number().nullable(),
  countedCash: z.number().nullable(),
  variance: z.number().nullable(),
  cashMovements: z.array(cashMovement.extend({ late: z.boolean() })),
  references: z.array(
    z.object({ receiptNumber: z.string(), reference: z.string(), amount, repeated: z.boolean() }),
  ),
  unusedNumbers: z.array(z.object({ receiptNumber: z.string(), cause: cancellation.shape.cause })),
});
export type ShiftReport = z.infer<typeof shiftReport>;

const closing = z.union([
  z.object({ force: z.literal(true), reason: requiredText(300, 'Give a reason.') }),
  z.object({
    countedCash: amount,
    saleIds: z.array(id),
    cashMovementIds: z.array(id).default([]),
    cancellationIds: z.array(id).default([]),
  }),
]);
export type Closing = z.infer<typeof closing>;

export const shiftRequest = z.object({ id: id.optional(), registerId: id, openingFloat: amount });

const checkIn = z.object({
  shiftId: id.optional(),
  closing: z.boolean().default(false),
  unsyncedCount: z.int().min(0).max(1_000_000_000).default(0),
  /** Rejected sales whose outcome the device is waiting for. */
  awaiting: z.array(id).max(LIMITS.batch).default([]),
});
export type CheckIn = z.infer<typeof checkIn>;

export const shiftsApi = {
  registers: endpoint({
    method: 'get',
    path: '/registers',
    summary: 'Registers at permitted locations, each with its live shift',
    query: pageQuery,
    response: pageOf(register),
  }),
  prepare: endpoint({
    method: 'post',
    path: '/shifts',
    summary: 'Prepare a shift; repeating an id returns it again',
    body: shiftRequest,
    response: shift.extend({ serverTime: instant }),
  }),
  list: endpoint({
    method: 'get',
    path: '/shifts',
    summary: "Shifts, newest first: one's own, or everyone's for a manager",
    query: pageQuery,
    response: pageOf(shiftSummary),
    cacheable: true,
  }),
  report: endpoint({
    method: 'get',
    path: '/shifts/{id}/report',
    summary: 'Takings and expected cash',
    response: shiftReport,
  }),
  close: endpoint({
    method: 'post',
    path: '/shifts/{id}/close',
    summary: 'Close a shift once every record has arrived, or by force',
    body: closing,
    response: shiftSummary,
  }),
  syncEntries: endpoint({
    method: 'post',
    path: '/shift-entries/sync',
    summary: 'Store cash movements and cancellations once each, with a result for each, in order',
    body: z.object({ entries: z.array(z.union([shiftEntry, z.unknown()])).max(LIMITS.batch) }),
    response: verdicts,
  }),
  checkIn: endpoint({
    method: 'post',
    path: '/till/check-in',
    summary: 'Tell a till the time and what has changed',
    body: checkIn,
    response: z.object({
      serverTime: instant,
      /** Changes when the database is restored from a backup. */
      epoch: z.string(),
      /** Null for a membership that may not read the catalogue. */
      catalogueRevision: z.int().nullable(),
      shift: z.object({ status, offlineAllowed: z.boolean() }).nullable(),
      outcomes: z.array(verdict),
    }),
  }),
};
