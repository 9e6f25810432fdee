import { fold, gtinsOf, type ProductDetails } from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { insertRows } from '../db/bulk';
import { flag } from '../db/tables';

export type ProductChange = ProductDetails & { archived?: boolean };

/** Adds or replaces products by SKU. The caller has checked that combos name this business's singles. */
export function saveProducts(actor: Actor, products: readonly ProductChange[]): Promise<void> {
  demand(actor, 'catalogue.manage');
  return write(actor, async (inside) => {
    const { tenantId } = inside;
    const { catalogueRevision } = await inside.db
      .updateTable('tenants')
      .set((eb) => ({ catalogueRevision: eb('catalogueRevision', '+', products.length) }))
      .where('id', '=', tenantId)
      .returning('catalogueRevision')
      .executeTakeFirstOrThrow();
    const rows = products.map(
      ({ sku, barcode, name, price, taxRate, tracking, category, ...rest }, index) => ({
        id: inside.newId(),
        tenantId,
        sku,
        barcode,
        name,
        price,
        taxRate,
        tracking,
        category,
        comboItems: JSON.stringify(rest.comboItems),
        archived: flag(rest.archived ?? false),
        search: fold([name, sku, barcode, ...gtinsOf(barcode ?? '')].join(' ')),
        revision: catalogueRevision - products.length + index + 1,
      }),
    );
    await insertRows(inside, 'products', rows, {
      on: ['tenantId', 'sku'],
      update: [
        'barcode',
        'name',
        'price',
        'taxRate',
        'tracking',
        'category',
        'comboItems',
        'archived',
        'search',
        'revision',
      ],
    });
  });
}
