import {
  category,
  field,
  formatAmount,
  productDetails,
  tracking,
  type Product,
  type ProductDetails,
} from '@companion/core';

import {
  addProduct,
  archiveProduct,
  editProduct,
  findProduct,
  idsBySku,
  listProducts,
} from '../../catalogue/editing';
import { loadProducts } from '../../catalogue/products';
import { found, invalid, validated } from '../../refusal';
import { optional, rows } from '../kit/field';
import { archiving, form, type Form, type Outcome } from '../kit/form';
import { amount, choice, percent, quantity, text, worded } from '../kit/inputs';
import { pill } from '../kit/markup';
import { listQuery, pagesFor, type Page, type Visit } from '../kit/page';
import { pagedTable, searchBox, statusFilter } from '../kit/table';

import type { Actor } from '../../auth/actor';

const rules = productDetails.shape;

const commonFields = ({ membership }: Actor) => ({
  name: text('Name', rules.name),
  sku: text('SKU', rules.sku, 'Your own code for it. Imports match products by this.'),
  barcode: optional(text('Barcode', rules.barcode.unwrap())),
  price: amount('Price', membership.tenant, field.amount, 'The shelf price, tax included.'),
  taxRate: percent('Tax in percent'),
  category: choice(
    'Category',
    worded(category.options),
    'Restaurant and pharmacy items are not sold offline.',
  ),
});

const DEFAULTS = { taxRate: '0', category: 'general', tracking: 'none' } as const;

async function save({ actor, up }: Visit, details: ProductDetails, id?: string): Promise<Outcome> {
  const checked = validated(productDetails, details);
  await (id ? editProduct(actor, id, checked) : addProduct(actor, checked));
  return { to: up, notice: `${details.name} was saved.` };
}

const singleForm = (visit: Visit, product?: Product): Form =>
  form({
    fields: {
      ...commonFields(visit.actor),
      tracking: choice(
        'Tracking',
        worded(tracking.options),
        'Serial and batch items are not sold offline.',
      ),
    },
    values: product ?? DEFAULTS,
    button: 'Save product',
    save: (details) => save(visit, { ...details, comboItems: [] }, product?.id),
  });

async function comboForm(visit: Visit, combo?: Product): Promise<Form> {
  const { actor } = visit;
  const items = combo?.comboItems ?? [];
  const parts = await loadProducts(
    actor,
    items.map((item) => item.productId),
  );
  return form({
    fields: {
      ...commonFields(actor),
      comboItems: rows(
        'Components',
        { sku: text('SKU', rules.sku), qty: quantity('Quantity', field.positiveQuantity) },
        { hint: 'Empty a row to drop it. Save and reopen for more rows.', spare: combo ? 2 : 4 },
      ),
    },
    values: {
      ...(combo ?? DEFAULTS),
      comboItems: items.map(({ productId, qty }) => ({
        sku: found(parts.get(productId), 'product').sku,
        qty,
      })),
    },
    button: 'Save combo',
    async save({ comboItems: typed, ...details }) {
      if (typed.length === 0) throw invalid('comboItems', 'Add at least one component.');
      const idOf = await idsBySku(
        actor,
        typed.map((item) => item.sku),
        'comboItems',
      );
      const comboItems = typed.map(({ sku, qty }) => ({ productId: idOf(sku), qty }));
      return save(
        visit,
        { ...details, comboItems, tracking: combo?.tracking ?? 'none' },
        combo?.id,
      );
    },
  });
}

export const productPages: Page[] = pagesFor(
  ['catalogue.manage'],
  [
    {
      path: '/products',
      nav: { section: 'Catalogue', label: 'Products', about: 'Prices, combos and imports' },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, ['on_sale', 'archived']);
        const archived = status === 'archived';
        return {
          title: 'Products',
          actions: [
            { label: 'Add product', href: `${here}/new` },
            { label: 'Add combo', href: `${here}/new-combo` },
            { label: 'Import', href: `${here}/import` },
          ],
          parts: [
            searchBox(query, 'Name, SKU or barcode'),
            filter,
            pagedTable(query, await listProducts(actor, { ...listQuery(query), archived }), {
              columns: {
                Name: (it) => it.name,
                Kind: (it) => it.kind === 'combo' && pill('combo'),
                SKU: (it) => it.sku,
                Price: (it) => formatAmount(it.price, actor.membership.tenant),
              },
              figures: ['Price'],
              open: ({ id }) => `${here}/${id}`,
              empty: archived
                ? 'Nothing is archived.'
                : 'No products yet – import a sheet, or add one.',
            }),
          ],
        };
      },
    },
    {
      path: '/products/new',
      view: async (visit) => ({ title: 'Add a product', parts: [singleForm(visit)] }),
    },
    {
      path: '/products/new-combo',
      view: async (visit) => ({ title: 'Add a combo', parts: [await comboForm(visit)] }),
    },
    {
      path: '/products/:id',
      async view(visit) {
        const { actor, up, id } = visit;
        const product = await findProduct(actor, id);
        return {
          title: product.name,
          parts: [
            product.kind === 'combo' ? await comboForm(visit, product) : singleForm(visit, product),
            archiving({
              ...product,
              about: 'An archived product leaves the tills. Its sales and stock records stay.',
              to: up,
              set: (archived) => archiveProduct(actor, id, archived),
            }),
          ],
        };
      },
    },
  ],
);
