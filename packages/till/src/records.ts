import { cashMovement, reason, resolution, rungSale, shift, shiftRequest } from '@companion/core';
import { z } from 'zod';

const v = z.literal(1);

const queueing = {
  v,
  id: z.string(),
  upload: z.enum(['none', 'pending', 'failed', 'done']),
  attempts: z.int(),
  lastError: z.string().optional(),
};

const judged = { reason: reason.optional(), resolution: resolution.optional() };

/** A completed sale uploads itself; a refused or cancelled one uploads its cancellation. */
const saleRecord = z.object({
  ...queueing,
  ...judged,
  kind: z.literal('sale'),
  sale: rungSale,
  receiptNumber: z.string(),
  registerName: z.string(),
  cashierName: z.string(),
  customerName: z.string().optional(),
  state: z.enum(['unconfirmed', 'completed_local', 'synced', 'rejected', 'refused', 'cancelled']),
});
export type SaleRecord = z.infer<typeof saleRecord>;

const cashRecord = z.object({
  ...queueing,
  ...judged,
  kind: z.literal('cash'),
  movement: cashMovement,
  state: z.enum(['completed_local', 'synced', 'rejected']),
});
export type CashRecord = z.infer<typeof cashRecord>;

export const savedRequest = z.object({
  method: z.enum(['get', 'post', 'put', 'delete']),
  url: z.string(),
  body: z.unknown().optional(),
  key: z.string().optional(),
});

/** Work outside selling that exists only on this device: a draft, or a file to send. */
const workRecord = z.object({
  ...queueing,
  kind: z.literal('work'),
  /** Names the feature, which alone reads `values`. */
  type: z.string(),
  title: z.string(),
  /** The address of the screen that shows it. */
  screen: z.string(),
  amount: z.number().optional(),
  values: z.unknown().optional(),
  /** Absent for work that waits for its user. With an attachment, that is the body. */
  request: savedRequest.optional(),
  attached: z.boolean(),
  createdAt: z.string(),
});
export type WorkRecord = z.infer<typeof workRecord>;

const shiftRecord = z.object({
  v,
  kind: z.literal('shift'),
  id: z.string(),
  request: shiftRequest,
  /** Absent until preparation has stored the terms and the whole catalogue. */
  terms: shift.optional(),
  /** The business or the register has switched offline selling off since. */
  offlineStopped: z.boolean().optional(),
  ended: z.boolean(),
  /** It was not this device that closed it. */
  endedElsewhere: z.boolean().optional(),
});
export type ShiftRecord = z.infer<typeof shiftRecord>;

const clockRecord = z.object({
  v,
  kind: z.literal('clock'),
  id: z.literal('clock'),
  /** The server's time less the device's, at last contact. */
  offset: z.number(),
  highWater: z.number(),
  setBack: z.boolean(),
});
export type ClockRecord = z.infer<typeof clockRecord>;

const contactRecord = z.object({
  v,
  kind: z.literal('contact'),
  id: z.literal('contact'),
  /** The server's epoch when it last held all that this device had sent. */
  epoch: z.string(),
  syncedAt: z.number().optional(),
});
export type ContactRecord = z.infer<typeof contactRecord>;

/** Remembers which receipt a mobile-money reference was first recorded on. */
const referenceRecord = z.object({
  v,
  kind: z.literal('reference'),
  id: z.string(),
  receiptNumber: z.string(),
});

export const tillRecord = z.discriminatedUnion('kind', [
  saleRecord,
  cashRecord,
  workRecord,
  shiftRecord,
  clockRecord,
  contactRecord,
  referenceRecord,
]);
export type TillRecord = z.infer<typeof tillRecord>;

/** What happened to a shift's drawer. */
export type ShiftEntry = SaleRecord | CashRecord;
/** Whatever the sync centre lists. */
export type SyncItem = ShiftEntry | WorkRecord;

export const isSyncItem = (record: TillRecord): record is SyncItem => 'upload' in record;

export const isQueued = ({ upload }: SyncItem): boolean =>
  upload === 'pending' || upload === 'failed';

export const isUnsynced = ({ upload }: SyncItem): boolean => upload !== 'done';

export const hasReceipt = ({ state }: SaleRecord): boolean =>
  state === 'completed_local' || state === 'synced' || state === 'rejected';

export const awaitsReview = (item: SyncItem): boolean =>
  item.kind !== 'work' && item.state === 'rejected' && !item.resolution;

/** The part of an entry that the server is sent. */
export const factsOf = (entry: ShiftEntry): { shiftId: string; createdAt: string } =>
  entry.kind === 'sale' ? entry.sale : entry.movement;

export function readStored<Schema extends z.ZodType>(
  schema: Schema,
  text = '',
): z.output<Schema> | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
