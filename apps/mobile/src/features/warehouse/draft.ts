import {
  comboHoldsNoStock,
  fail,
  fromMilli,
  LIMITS,
  ok,
  parseLineQuantity,
  parseQuantity,
  toIso,
  toMilli,
  WAREHOUSE_DOC_TYPES,
  warehouseDraft,
  type Product,
  type Result,
  type WarehouseDraft,
} from '@companion/core';
import { z } from 'zod';

const place = z.object({ id: z.string(), name: z.string() }).optional();

/** `id` is the product's. `typed` is the quantity as it was typed, valid or not. */
const line = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  typed: z.string(),
  changedAt: z.string(),
});
export type Line = z.infer<typeof line>;

export const storedDraft = z.object({
  id: z.string(),
  type: z.enum(WAREHOUSE_DOC_TYPES),
  from: place,
  to: place,
  note: z.string(),
  lines: z.array(line),
});
export type Draft = z.infer<typeof storedDraft>;

export const withoutLine = (draft: Draft, id: string): Draft => ({
  ...draft,
  lines: draft.lines.filter((other) => other.id !== id),
});

/** A count is dated by when its figure was last changed, so `now` must be trusted time. */
export const withQuantity = (draft: Draft, id: string, typed: string, now: number): Draft => ({
  ...draft,
  lines: draft.lines.map((one) => (one.id === id ? { ...one, typed, changedAt: toIso(now) } : one)),
});

/** Makes the product the latest line. A new one has no quantity: uncounted is not zero. */
export function withProduct(draft: Draft, product: Product, now: number): Result<Draft> {
  const { id, name, sku, kind } = product;
  if (kind === 'combo') return fail(comboHoldsNoStock(name));
  const { lines } = withoutLine(draft, id);
  if (lines.length >= LIMITS.lines)
    return fail(`A document holds at most ${LIMITS.lines} lines. Start another for the rest.`);
  const listed = draft.lines.find((one) => one.id === id);
  const latest = listed ?? { id, name, sku, typed: '', changedAt: toIso(now) };
  return ok({ ...draft, lines: [...lines, latest] });
}

/** A scan adds one, except to an adjustment, which might go either way. */
export function withScan(draft: Draft, product: Product, now: number): Result<Draft> {
  const added = withProduct(draft, product, now);
  if (!added.ok || draft.type === 'adjustment') return added;
  const before = parseQuantity(added.value.lines.at(-1)?.typed.trim() || '0');
  if (!before.ok) return fail(`Correct the quantity of ${product.name} first.`);
  return ok(withQuantity(added.value, product.id, fromMilli(toMilli(before.value) + 1000), now));
}

export interface Faults {
  /** Messages, by the submitted document's field. */
  fields: Record<string, string | undefined>;
  lineIds: Set<string>;
}

export function toSubmission(draft: Draft): Result<WarehouseDraft, Faults> {
  const { id, type, note, from, to } = draft;
  const lines = draft.lines.map(({ id: productId, typed, changedAt }) => {
    const qty = parseLineQuantity(type, typed);
    const countedAt = type === 'count' ? changedAt : undefined;
    return { productId, qty: qty.ok ? qty.value : '', countedAt };
  });
  const where = { locationId: from?.id ?? '', toLocationId: to?.id };
  const read = warehouseDraft.safeParse({ id, type, note, lines, ...where });
  if (read.success) return ok(read.data);
  const ofFields = read.error.issues.filter(({ path }) => path.length === 1);
  return fail({
    fields: Object.fromEntries(ofFields.map(({ path, message }) => [path[0], message])),
    lineIds: new Set(lines.filter(({ qty }) => !qty).map(({ productId }) => productId)),
  });
}
