import {
  CATALOGUE_READERS,
  gtinsOf,
  type AnswerOf,
  type catalogueApi,
  type PageQuery,
  type Product,
} from '@companion/core';
import { sql, type RawBuilder } from 'kysely';

import { demand, may, type Actor } from '../auth/actor';
import { byId, selectIn } from '../db/bulk';
import { mapPage, matching, pageOf } from '../db/paging';
import { prepared } from '../db/prepared';
import { epochOf } from '../site';
import { stockOf } from '../stock/levels';
import { usableLocation } from '../stock/locations';

import type { Row } from '../db/tables';

const CHANGES_AT_ONCE = 2000;
const FEW_HELD = 2000;

const COLUMNS = [
  'id',
  'sku',
  'barcode',
  'name',
  'price',
  'taxRate',
  'comboItems',
  'tracking',
  'category',
  'archived',
] as const;

export function toProduct(row: Pick<Row<'products'>, (typeof COLUMNS)[number]>): Product {
  const { id, sku, barcode, name, price, taxRate, tracking, category } = row;
  const comboItems: Product['comboItems'] = JSON.parse(row.comboItems);
  const kind = comboItems.length > 0 ? 'combo' : 'single';
  return {
    id,
    sku,
    barcode,
    name,
    price,
    taxRate,
    kind,
    comboItems,
    tracking,
    category,
    archived: row.archived === 1,
  };
}

const productsWithIds = prepared((db, ...ids: string[]) =>
  db.selectFrom('products').select(COLUMNS).select('tenantId').where('id', 'in', ids),
);

/** The business's products among these ids, with the components of any combos. */
export async function loadProducts(
  actor: Actor,
  ids: Iterable<string>,
): Promise<Map<string, Product>> {
  const load = async (wanted: Iterable<string>): Promise<Product[]> => {
    // Filtering by business here keeps SQLite on the primary key instead of a business-wide index.
    const rows = await selectIn(wanted, (some) => productsWithIds(actor, ...some));
    return rows.filter((row) => row.tenantId === actor.tenantId).map(toProduct);
  };
  const products = await load(ids);
  const parts = await load(
    products.flatMap(({ comboItems }) => comboItems.map((item) => item.productId)),
  );
  return byId([...products, ...parts]);
}

const ofBusiness = ({ tenantId }: Actor): RawBuilder<boolean> => sql`"tenantId" = ${tenantId}`;

/** A query condition: the product is in stock at this location, and so is the business's. */
async function heldAt(actor: Actor, locationId: string): Promise<RawBuilder<boolean>> {
  demand(actor, 'stock.view');
  await usableLocation(actor, locationId);
  const held = actor.db
    .selectFrom('stockLevels')
    .select('productId')
    .where('locationId', '=', locationId)
    .where('milli', '!=', 0);
  // A few are quicker to sort than to find in the catalogue's order.
  return (await held.limit(1).offset(FEW_HELD).executeTakeFirst())
    ? sql`${ofBusiness(actor)} and exists ${held.where('productId', '=', sql.ref<string>('products.id'))}`
    : sql`id in ${held}`;
}

export async function searchProducts(
  actor: Actor,
  query: PageQuery & { q?: string; locationId?: string },
): Promise<AnswerOf<typeof catalogueApi.products>> {
  demand(actor, ...CATALOGUE_READERS);
  const { q = '', locationId } = query;
  const products = actor.db
    .selectFrom('products')
    .selectAll()
    .where(locationId ? await heldAt(actor, locationId) : ofBusiness(actor))
    .where('archived', '=', 0)
    .where((eb) => eb.or([q, ...gtinsOf(q)].map((text) => matching('search', text))));
  const page = await pageOf(products, { by: 'search' }, query);
  const stock = may(actor, 'stock.view')
    ? await stockOf(
        actor,
        page.items.map((row) => row.id),
      )
    : undefined;
  return mapPage(page, (row) => ({
    ...toProduct(row),
    tenantId: row.tenantId,
    stock: stock?.get(row.id) ?? [],
  }));
}

export async function catalogueRevision({ db, tenantId }: Actor): Promise<number> {
  const tenant = db.selectFrom('tenants').select('catalogueRevision').where('id', '=', tenantId);
  return (await tenant.executeTakeFirstOrThrow()).catalogueRevision;
}

/** Every change takes the next revision under the business's write lock, so none is skipped. */
export async function catalogueChanges(
  actor: Actor,
  after: number,
): Promise<AnswerOf<typeof catalogueApi.changes>> {
  demand(actor, ...CATALOGUE_READERS);
  const latest = await catalogueRevision(actor);
  const rows = await actor.db
    .selectFrom('products')
    .select(COLUMNS)
    .select('revision')
    .where('tenantId', '=', actor.tenantId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(CHANGES_AT_ONCE)
    .execute();
  const revision = rows.at(-1)?.revision ?? latest;
  return {
    items: rows.map(toProduct),
    revision,
    remaining: Math.max(0, latest - revision),
    epoch: await epochOf(actor),
  };
}
