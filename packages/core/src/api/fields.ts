import { z } from 'zod';

import { LIMITS } from '../limits';

export const id = z.guid('Expected an id.').toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date('Enter a date.');
export const amount = z.int().min(0).max(LIMITS.amount);
export const positiveAmount = z.int().min(1, 'Enter an amount above zero.').max(LIMITS.amount);

const QUANTITY = 'Expected a decimal string with at most three decimals.';
export const quantity = z.string().regex(/^\d{1,9}(\.\d{1,3})?$/, QUANTITY);
export const signedQuantity = z.string().regex(/^-?\d{1,9}(\.\d{1,3})?$/, QUANTITY);
export const positiveQuantity = quantity.regex(/[1-9]/, 'Enter a quantity above zero.');
export const taxRate = z
  .string()
  .regex(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, 'Expected a rate from "0" to "1".');

/** PostgreSQL cannot store a NUL, so neither database is given one. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .regex(/^[^\u0000]*$/, 'Remove the control characters.');

export const requiredText = (max: number, message = 'This is required.'): z.ZodString =>
  text(max).min(1, message);

export const email = text(254).toLowerCase().pipe(z.email('Enter an email address.'));

export const lineList = <Line extends z.ZodType>(line: Line): z.ZodArray<Line> =>
  z
    .array(line)
    .min(1, 'Add at least one line.')
    .max(LIMITS.lines, `Use at most ${LIMITS.lines} lines.`);

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).optional(),
});
export const searchQuery = pageQuery.extend({ q: text(100).optional() });
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const done = z.object({ done: z.literal(true) });

/** An RFC 9457 problem. `errors` names the fields at fault, and `ids` the records. */
export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  ids: z.array(z.string()).optional(),
});
export type Problem = z.infer<typeof problem>;
