import { chunks, fromMilli, type Product } from '@companion/core';

import { openingLocation, postOpeningStock, stockedSkus } from './opening-stock';
import { readProductRows, type ProductRow } from './product-rows';
import { PREVIEW_ROWS, type Reading, type ReadOptions } from './reading';
import { ROWS_A_STEP } from './sheet';
import { demand, write, type Actor } from '../auth/actor';
import { toProduct } from '../catalogue/products';
import { saveProducts, type ProductChange } from '../catalogue/store';
import { selectIn } from '../db/bulk';

import type { Findings } from './problems';

export interface ImportOptions extends ReadOptions {
  /** The name of the location that holds the opening stock. */
  location?: string;
  dryRun?: boolean;
}

export interface ImportSummary {
  added: number;
  updated: number;
  unchanged: number;
  stocked: number;
  alreadyStocked: number;
  ignoredColumns: string[];
  notes: string[];
}

export interface ProductPreview extends ImportSummary, Findings {
  /** The first rows, as they would be saved. `stock` is the opening stock that would be set. */
  firstRows: (ProductChange & { row: number; stock: string | null })[];
}

const IMPORTED_FIELDS = ['name', 'price', 'barcode', 'taxRate', 'category', 'tracking'] as const;

async function storedBySku(
  { db, tenantId }: Actor,
  rows: readonly ProductRow[],
): Promise<Map<string, Product>> {
  const stored = await selectIn(
    rows.map((row) => row.sku),
    (skus) =>
      db
        .selectFrom('products')
        .selectAll()
        .where('tenantId', '=', tenantId)
        .where('sku', 'in', skus),
  );
  return new Map(stored.map((row) => [row.sku, toProduct(row)]));
}

const merge = (row: ProductRow, stored?: Product): ProductChange => ({
  sku: row.sku,
  name: row.name,
  price: row.price,
  barcode: row.barcode === undefined ? (stored?.barcode ?? null) : row.barcode,
  taxRate: row.taxRate ?? stored?.taxRate ?? '0',
  category: row.category ?? stored?.category ?? 'general',
  tracking: row.tracking ?? stored?.tracking ?? 'none',
  comboItems: stored?.comboItems ?? [],
  archived: stored?.archived,
});

/** What the rows would change. Problems that only the stored products reveal join the file's. */
async function plan(actor: Actor, reading: Reading<ProductRow>, location?: string) {
  const { rows, problems, ignoredColumns, notes } = reading;
  const stored = await storedBySku(actor, rows);
  const withStock = rows.filter((row) => row.stockMilli !== 0);
  const locationId =
    withStock.length > 0 || location !== undefined
      ? await openingLocation(actor, location)
      : undefined;
  const stocked = locationId ? await stockedSkus(actor, locationId) : undefined;
  const opening = withStock.filter((row) => !stocked?.has(row.sku));
  for (const { number, sku, stockMilli } of opening) {
    const cell = { row: number, column: 'stock', value: fromMilli(stockMilli) };
    if (stored.get(sku)?.kind === 'combo')
      problems.add({ ...cell, cause: 'A combo has no stock of its own. Leave it empty.' });
    else if (stockMilli < 0) problems.add({ ...cell, cause: 'Opening stock cannot be negative.' });
  }

  // Unchanged products keep their revision, so tills do not download them again.
  const changes = rows
    .map((row) => merge(row, stored.get(row.sku)))
    .filter((next) => IMPORTED_FIELDS.some((name) => next[name] !== stored.get(next.sku)?.[name]));
  const added = rows.length - stored.size;
  const summary: ImportSummary = {
    added,
    updated: changes.length - added,
    unchanged: rows.length - changes.length,
    stocked: opening.length,
    alreadyStocked: withStock.length - opening.length,
    ignoredColumns,
    notes,
  };
  return { stored, changes, opening, locationId, summary };
}

/** What `importProducts` would do with a file. It throws only for one that cannot be read at all. */
export async function previewProducts(
  actor: Actor,
  bytes: Uint8Array,
  options: ImportOptions = {},
): Promise<ProductPreview> {
  demand(actor, 'catalogue.manage');
  const reading = await readProductRows(bytes, actor.membership.tenant, options);
  const { stored, opening, summary } = await plan(actor, reading, options.location);
  const firstRows = reading.rows.slice(0, PREVIEW_ROWS).map((row) => ({
    ...merge(row, stored.get(row.sku)),
    row: row.number,
    stock: opening.includes(row) ? fromMilli(row.stockMilli) : null,
  }));
  return { ...summary, ...reading.problems.findings(), firstRows };
}

/** Adds or updates products by SKU from a CSV or xlsx file: all of its rows, or none. */
export async function importProducts(
  actor: Actor,
  bytes: Uint8Array,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  demand(actor, 'catalogue.manage');
  // The file is read before the lock is taken, so that tills wait only for the writes.
  const reading = await readProductRows(bytes, actor.membership.tenant, options);
  return write(actor, async (inside) => {
    const { changes, opening, locationId, summary } = await plan(inside, reading, options.location);
    reading.problems.refuseIfAny();
    if (options.dryRun) return summary;
    let saved = 0;
    for (const some of chunks(changes, ROWS_A_STEP)) {
      await saveProducts(inside, some);
      options.progress?.('saved', (saved += some.length), changes.length);
    }
    if (locationId) await postOpeningStock(inside, locationId, opening);
    return summary;
  });
}
