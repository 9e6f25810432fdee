import { parseQuantity } from './decimal';
import { fail, ok, type Result } from './result';

export const WAREHOUSE_DOC_TYPES = [
  'receiving',
  'adjustment',
  'transfer_request',
  'count',
] as const;
export type WarehouseDocType = (typeof WAREHOUSE_DOC_TYPES)[number];

/** Why a combo cannot be a document's line. */
export const comboHoldsNoStock = (name: string): string =>
  `${name} is a combo. Add the products in it instead.`;

function quantityProblem(type: WarehouseDocType, qty: string): string | undefined {
  const [negative, zero] = [qty.startsWith('-'), !/[1-9]/.test(qty)];
  if (type === 'count') return negative ? 'A count cannot be negative.' : undefined;
  if (type === 'adjustment') return zero ? 'Enter a change, such as 2 or -2.' : undefined;
  return negative || zero ? 'Enter a quantity above zero.' : undefined;
}

/** Reads a line's typed quantity. Only an adjustment may be negative, and only a count zero. */
export function parseLineQuantity(type: WarehouseDocType, typed: string): Result<string> {
  const text = typed.trim();
  const size = parseQuantity(text.replace(/^[-−+]/, ''));
  if (!size.ok) return size;
  const qty = /^[-−]/.test(text) ? `-${size.value}` : size.value;
  const problem = quantityProblem(type, qty);
  return problem ? fail(problem) : ok(qty);
}

interface Draft {
  type: WarehouseDocType;
  locationId: string;
  toLocationId?: string | null;
  lines: { productId: string; qty: string; countedAt?: string | null }[];
}

function destinationProblem({ type, locationId, toLocationId }: Draft): string | undefined {
  if (type !== 'transfer_request')
    return toLocationId ? 'Only a transfer has a destination.' : undefined;
  if (!toLocationId) return 'Choose where the stock goes.';
  return toLocationId === locationId ? 'Choose two different locations.' : undefined;
}

/** What keeps a draft from being submitted, by field. */
export function draftProblems(draft: Draft): { path: (string | number)[]; message: string }[] {
  const problems: ReturnType<typeof draftProblems> = [];
  const report = (message: string | undefined, ...path: (string | number)[]): void => {
    if (message) problems.push({ path, message });
  };
  report(destinationProblem(draft), 'toLocationId');
  const listed = new Set<string>();
  for (const [index, { productId, qty, countedAt }] of draft.lines.entries()) {
    if (listed.has(productId)) report('This product is listed twice.', 'lines', index, 'productId');
    listed.add(productId);
    report(quantityProblem(draft.type, qty), 'lines', index, 'qty');
    if (draft.type === 'count' && !countedAt)
      report('Say when this was counted.', 'lines', index, 'countedAt');
  }
  return problems;
}
