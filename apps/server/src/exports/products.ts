import { plainAmount, rateToPercent, type Product, type StockLevel } from '@companion/core';

import { code, csvExport, text, type Columns, type CsvExport } from './csv';
import { demand, may, type Actor } from '../auth/actor';
import { toProduct } from '../catalogue/products';
import { mapPage, pageOf } from '../db/paging';
import { named } from '../imports/named';
import { unambiguous } from '../imports/numbers';
import { stockOf } from '../stock/levels';
import { permittedLocations } from '../stock/locations';

type Stocked = Product & { stock?: StockLevel[] };

const stockAt =
  (locationId: string) =>
  ({ kind, stock }: Stocked): string => {
    const level = stock?.find((held) => held.locationId === locationId);
    return level && kind === 'single' ? unambiguous(level.onHand) : '';
  };

/** `stock` is of the location that an import fills, so the file imports back unchanged. */
async function stockColumns(actor: Actor, name?: string): Promise<Columns<Stocked>> {
  const locations = await permittedLocations(actor).orderBy('number').execute();
  const main =
    name === undefined
      ? locations.find(({ type }) => type === 'store')
      : named(locations, name, 'location');
  const each: Columns<Stocked> = locations.map(({ id, name }) => [`stock at ${name}`, stockAt(id)]);
  return main ? [['stock', stockAt(main.id)], ...each] : each;
}

/** Every product, with its stock at each permitted location if the actor may view stock. */
export async function exportProducts(
  actor: Actor,
  { location }: { location?: string } = {},
): Promise<CsvExport> {
  demand(actor, 'catalogue.manage');
  const withStock = may(actor, 'stock.view');
  const columns: Columns<Stocked> = [
    ['sku', ({ sku }) => code(sku)],
    ['name', ({ name }) => text(name)],
    ['price', ({ price }) => plainAmount(price, actor.membership.tenant)],
    ['barcode', ({ barcode }) => code(barcode)],
    ['tax_percent', ({ taxRate }) => unambiguous(rateToPercent(taxRate))],
    ['category', ({ category }) => category],
    ['tracking', ({ tracking }) => tracking],
    ['kind', ({ kind }) => kind],
    ['archived', ({ archived }) => (archived ? 'yes' : 'no')],
    ...(withStock ? await stockColumns(actor, location) : []),
  ];
  const products = actor.db
    .selectFrom('products')
    .selectAll()
    .where('tenantId', '=', actor.tenantId);
  return csvExport(actor, 'products', columns, async (query) => {
    const page = await pageOf(products, { by: 'sku' }, query);
    const ids = page.items.map(({ id }) => id);
    const stock = withStock ? await stockOf(actor, ids) : undefined;
    return mapPage(page, (row) => ({ ...toProduct(row), stock: stock?.get(row.id) }));
  });
}
