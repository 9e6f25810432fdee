import { reason, rungSale, shift, shiftRequest } from '@companion/core';
import { z } from 'zod';

const v = z.literal(1);

const saleRecord = z.object({
  v,
  kind: z.literal('sale'),
  id: z.string(),
  sale: rungSale,
  receiptNumber: z.string(),
  registerName: z.string(),
  cashierName: z.string(),
  state: z.enum(['unconfirmed', 'completed_local', 'synced', 'rejected', 'refused', 'cancelled']),
  reason: reason.optional(),
  /** A completed sale uploads itself; a refused or cancelled one uploads its cancellation. */
  upload: z.enum(['none', 'pending', 'failed', 'done']),
  attempts: z.int(),
  lastError: z.string().optional(),
});
export type SaleRecord = z.infer<typeof saleRecord>;

const shiftRecord = z.object({
  v,
  kind: z.literal('shift'),
  id: z.string(),
  request: shiftRequest,
  /** Absent until preparation has stored the terms and the whole catalogue. */
  terms: shift.optional(),
  ended: z.boolean(),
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

export const tillRecord = z.discriminatedUnion('kind', [saleRecord, shiftRecord, clockRecord]);
export type TillRecord = z.infer<typeof tillRecord>;

export const isQueued = ({ upload }: SaleRecord): boolean =>
  upload === 'pending' || upload === 'failed';

export const hasReceipt = ({ state }: SaleRecord): boolean =>
  state === 'completed_local' || state === 'synced' || state === 'rejected';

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
