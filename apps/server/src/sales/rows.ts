import { stockUnits, type Payback, type Sale, type SaleLine, type Verdict } from '@companion/core';

import { loadProducts } from '../catalogue/products';
import { selectIn } from '../db/bulk';
import { invoicesOfSales } from '../invoices/credit-sales';
import { moveStock, type Movement } from '../stock/ledger';

import type { Actor, Scope } from '../auth/actor';
import type { Row } from '../db/tables';

export type SaleRow = Row<'sales'>;

export const salesOf = ({ db, tenantId }: Scope) =>
  db.selectFrom('sales').where('tenantId', '=', tenantId);

export type Judged = Pick<SaleRow, 'id' | 'status' | 'reason' | 'flags' | 'resolution'>;

const findings = (row: Judged): Omit<Verdict, 'id' | 'status'> => ({
  reason: row.reason ? JSON.parse(row.reason) : undefined,
  flags: row.flags ? row.flags.split(' ') : [],
  resolution: row.resolution ? JSON.parse(row.resolution) : undefined,
});

export const toVerdict = (row: Judged): Verdict => ({
  id: row.id,
  status: row.status === 'cancelled' ? 'refused' : row.status,
  ...findings(row),
});

export async function toSales(actor: Actor, rows: SaleRow[]): Promise<Sale[]> {
  const stored = await selectIn(
    rows.map((row) => row.id),
    (ids) =>
      actor.db
        .selectFrom('paybacks')
        .selectAll()
        .where('tenantId', '=', actor.tenantId)
        .where('saleId', 'in', ids),
  );
  const paybacks = stored
    .map((row): Payback => ({
      ...row,
      lines: JSON.parse(row.lines),
      restocked: row.restocked === 1,
    }))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const invoices = await invoicesOfSales(
    actor,
    rows.flatMap((row) => (row.customerId ? [row.id] : [])),
  );
  return rows.map((row) => ({
    id: row.id,
    shiftId: row.shiftId,
    sequence: row.sequence,
    receiptNumber: row.receiptNumber,
    cashierName: row.cashierName,
    lines: JSON.parse(row.lines),
    payments: JSON.parse(row.payments),
    customerId: row.customerId ?? undefined,
    invoice: invoices.get(row.id),
    total: row.total,
    change: row.change,
    createdOffline: row.createdOffline === 1,
    createdAt: row.createdAt,
    status: row.status,
    ...findings(row),
    paybacks: paybacks.filter((payback) => payback.saleId === row.id),
  }));
}

/** Stock leaves as of the sale, though never later than the server heard of it. */
export const stockTime = (row: SaleRow): string =>
  row.createdAt < row.receivedAt ? row.createdAt : row.receivedAt;

export function saleMovements(row: SaleRow, lines: readonly SaleLine[]): Movement[] {
  const { locationId, id: sourceId } = row;
  const at = stockTime(row);
  return [...stockUnits(lines)].map(([productId, milli]) => ({
    locationId,
    productId,
    milli: -milli,
    kind: 'sale',
    sourceId,
    at,
  }));
}

/** A sale that a manager accepted may name products that are not this business's. */
export async function moveKnownStock(actor: Actor, movements: Movement[]): Promise<void> {
  const known = await loadProducts(
    actor,
    movements.map(({ productId }) => productId),
  );
  await moveStock(
    actor,
    movements.filter(({ productId }) => known.has(productId)),
  );
}

export async function updateSale(
  actor: Actor,
  id: string,
  changes: Partial<SaleRow>,
): Promise<void> {
  await actor.db
    .updateTable('sales')
    .set(changes)
    .where('tenantId', '=', actor.tenantId)
    .where('id', '=', id)
    .execute();
}
