import {
  businessDay,
  formatTime,
  plainAmount,
  sumOf,
  toIso,
  type Sale,
  type Tender,
} from '@companion/core';

import {
  checkedPeriod,
  code,
  csvExport,
  text,
  type Columns,
  type CsvExport,
  type Period,
} from './csv';
import { demand, type Actor } from '../auth/actor';
import { byId } from '../db/bulk';
import { found } from '../refusal';
import { salesOf, toSales, type SaleRow } from '../sales/rows';
import { pageAtPermittedLocations, permittedLocations } from '../stock/locations';

/** No time zone is further than this from UTC. */
const ZONE_MS = 15 * 3_600_000;
const DAY_MS = 24 * 3_600_000;

const referencesOf = (items: readonly { reference?: string | null }[]): string =>
  code(items.flatMap(({ reference }) => reference || []).join(' / '));

/** One row for each receipt of the permitted locations, oldest first, rejected sales included. */
export async function exportSales(actor: Actor, period: Period = {}): Promise<CsvExport> {
  demand(actor, 'pos.manage');
  const { from, to } = checkedPeriod(period);
  const { tenant } = actor.membership;
  const money = (minor: number): string => plainAmount(minor, tenant);
  const dayOf = ({ createdAt }: SaleRow): string => businessDay(createdAt, tenant.timeZone);
  const tender = ({ method, amount, reference }: Tender): string =>
    [method, money(amount), reference].filter(Boolean).join(' ');
  const locations = byId(await permittedLocations(actor).execute());

  const columns: Columns<{ row: SaleRow; sale: Sale }> = [
    ['receipt', ({ sale }) => sale.receiptNumber],
    ['date', ({ row }) => dayOf(row)],
    ['time', ({ sale }) => formatTime(sale.createdAt, tenant.timeZone)],
    ['location', ({ row }) => text(locations.get(row.locationId)?.name)],
    ['cashier', ({ sale }) => text(sale.cashierName)],
    ['status', ({ sale }) => sale.status],
    ['currency', () => tenant.currency],
    ['total', ({ row }) => money(row.total)],
    ['tax', ({ row }) => money(row.tax)],
    ['discount', ({ row }) => money(row.discount)],
    ['cash', ({ row }) => money(row.cash)],
    ['mobile_money', ({ row }) => money(row.mobileMoney)],
    ['credit', ({ row }) => money(row.credit)],
    ['references', ({ sale }) => referencesOf(sale.payments)],
    ['tenders', ({ sale }) => sale.payments.map(tender).join(' / ')],
    ['change', ({ row }) => money(row.change)],
    ['paid_back', ({ sale }) => money(sumOf(sale.paybacks, ({ amount }) => amount))],
    ['paid_back_references', ({ sale }) => referencesOf(sale.paybacks)],
    ['invoice', ({ sale }) => sale.invoice?.number ?? ''],
    ['offline', ({ sale }) => (sale.createdOffline ? 'yes' : 'no')],
    ['flags', ({ row }) => row.flags],
    ['rejection', ({ sale }) => text(sale.reason?.message)],
    ['id', ({ sale }) => sale.id],
  ];

  let sales = salesOf(actor).selectAll().where('status', '!=', 'cancelled');
  if (to) sales = sales.where('createdAt', '<', toIso(Date.parse(to) + DAY_MS + ZONE_MS));
  // Past the first page, the cursor is the lower bound.
  const first = from ? sales.where('createdAt', '>=', toIso(Date.parse(from) - ZONE_MS)) : sales;
  return csvExport(actor, 'sales', columns, async (query) => {
    const page = await pageAtPermittedLocations(
      actor,
      query.cursor ? sales : first,
      { by: 'createdAt' },
      query,
    );
    const rows = page.items.filter(
      (row) => (!from || dayOf(row) >= from) && (!to || dayOf(row) <= to),
    );
    const full = byId(await toSales(actor, rows));
    return { ...page, items: rows.map((row) => ({ row, sale: found(full.get(row.id), 'sale') })) };
  });
}
