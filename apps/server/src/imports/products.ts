import { fromMilli, type Product } from '@companion/core';

import { openingLocation, postOpeningStock, stockedSkus } from './opening-stock';
import { cellProblem, refuseIfAny } from './problems';
import { readProductRows, type ProductRow } from './product-rows';
import { demand, write, type Actor } from '../auth/actor';
import { toProduct } from '../catalogue/products';
import { saveProducts, type ProductChange } from '../catalogue/store';
import { selectIn } from '../db/bulk';

export interface ImportOptions {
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
}

const IMPORTED_FIELDS = ['name', 'price', 'barcode', 'taxRate', 'category', 'tracking'] as const;

async function storedBySku(
  { db, tenantId }: Actor,
  rows: ProductRow[],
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

/** Adds or updates products by SKU from a CSV file: all of its rows, or none. */
export async function importProducts(
  actor: Actor,
  bytes: Uint8Array,
  { location, dryRun = false }: ImportOptions = {},
): Promise<ImportSummary> {
  demand(actor, 'catalogue.manage');
  // The file is read before the lock is taken, so that tills wait only for the writes.
  const { rows, ignoredColumns } = readProductRows(bytes, actor.membership.tenant);
  const withStock = rows.filter((row) => row.stockMilli > 0);

  return write(actor, async (inside) => {
    const stored = await storedBySku(inside, rows);
    refuseIfAny(
      withStock
        .filter((row) => stored.get(row.sku)?.kind === 'combo')
        .map((row) =>
          cellProblem(
            row.number,
            'stock',
            fromMilli(row.stockMilli),
            'A combo has no stock of its own. Leave it empty.',
          ),
        ),
    );
    const locationId =
      withStock.length > 0 || location !== undefined
        ? await openingLocation(inside, location)
        : undefined;
    const stocked = locationId ? await stockedSkus(inside, locationId) : undefined;
    const opening = withStock.filter((row) => !stocked?.has(row.sku));

    // Unchanged products keep their revision, so tills do not download them again.
    const changes = rows
      .map((row) => merge(row, stored.get(row.sku)))
      .filter((next) =>
        IMPORTED_FIELDS.some((name) => next[name] !== stored.get(next.sku)?.[name]),
      );
    if (!dryRun) {
      await saveProducts(inside, changes);
      if (locationId) await postOpeningStock(inside, locationId, opening);
    }
    const added = rows.length - stored.size;
    return {
      added,
      updated: changes.length - added,
      unchanged: rows.length - changes.length,
      stocked: opening.length,
      alreadyStocked: withStock.length - opening.length,
      ignoredColumns,
    };
  });
}
