import { loadProducts, toProduct } from './products';
import { saveProducts } from './store';
import { demand, write, type Actor } from '../auth/actor';
import { mapPage, matching, pageOf } from '../db/paging';
import { flag } from '../db/tables';
import { conflict, found, invalid } from '../refusal';

import type { Page, PageQuery, Product, ProductDetails } from '@companion/core';

function productsOf(actor: Actor) {
  demand(actor, 'catalogue.manage');
  return actor.db.selectFrom('products').selectAll().where('tenantId', '=', actor.tenantId);
}

export async function listProducts(
  actor: Actor,
  query: PageQuery & { q?: string; archived: boolean },
): Promise<Page<Product>> {
  const products = productsOf(actor)
    .where('archived', '=', flag(query.archived))
    .where(matching('search', query.q));
  return mapPage(await pageOf(products, { by: 'search' }, query), toProduct);
}

export const findProduct = async (actor: Actor, id: string): Promise<Product> =>
  toProduct(found(await productsOf(actor).where('id', '=', id).executeTakeFirst(), 'product'));

/** Finds the products with these SKUs. One that nothing has is refused as a mistake in `path`. */
export async function idsBySku(
  actor: Actor,
  skus: string[],
  path: string,
): Promise<(sku: string) => string> {
  const rows = await productsOf(actor)
    .where('sku', 'in', ['', ...skus])
    .execute();
  const ids = new Map(rows.map(({ sku, id }) => [sku, id]));
  return (sku) => {
    const id = ids.get(sku);
    if (!id) throw invalid(path, `No product has the SKU ${sku}.`);
    return id;
  };
}

async function checkComponents(actor: Actor, items: ProductDetails['comboItems']): Promise<void> {
  const ids = items.map((item) => item.productId);
  if (new Set(ids).size < ids.length) throw invalid('comboItems', 'List each product once.');
  const products = await loadProducts(actor, ids);
  for (const id of ids) {
    const { name, kind, archived } = found(products.get(id), 'product');
    if (kind === 'combo') throw invalid('comboItems', `${name} is itself a combo.`);
    if (archived) throw invalid('comboItems', `${name} is archived. Restore it first.`);
  }
}

async function checkSkuFree(actor: Actor, sku: string): Promise<void> {
  const holder = await productsOf(actor).where('sku', '=', sku).executeTakeFirst();
  if (holder)
    throw invalid('sku', `${holder.name}${holder.archived ? ' (archived)' : ''} has this SKU.`);
}

export function addProduct(actor: Actor, details: ProductDetails): Promise<void> {
  return write(actor, async (inside) => {
    await checkSkuFree(inside, details.sku);
    await checkComponents(inside, details.comboItems);
    await saveProducts(inside, [details]);
  });
}

export function editProduct(actor: Actor, id: string, details: ProductDetails): Promise<void> {
  return write(actor, async (inside) => {
    const { sku, kind, archived } = await findProduct(inside, id);
    // A single has stock and may be inside a combo, so neither kind can become the other.
    if ((kind === 'combo') !== details.comboItems.length > 0)
      throw invalid('comboItems', 'A combo needs components, and a single product has none.');
    await checkComponents(inside, details.comboItems);
    if (details.sku !== sku) {
      await checkSkuFree(inside, details.sku);
      await inside.db
        .updateTable('products')
        .set({ sku: details.sku })
        .where('id', '=', id)
        .execute();
    }
    await saveProducts(inside, [{ ...details, archived }]);
  });
}

/** An archived product leaves the tills, and stays in past sales and stock records. */
export function archiveProduct(actor: Actor, id: string, archived: boolean): Promise<void> {
  return write(actor, async (inside) => {
    const product = await findProduct(inside, id);
    if (archived) {
      const combo = await productsOf(inside)
        .where('archived', '=', 0)
        .where('comboItems', 'like', `%${id}%`)
        .executeTakeFirst();
      if (combo)
        throw conflict('in_combo', `${combo.name} contains this. Change or archive it first.`);
    } else {
      await checkComponents(inside, product.comboItems);
    }
    await saveProducts(inside, [{ ...product, archived }]);
  });
}
