import { z } from 'zod';

import { endpoint } from './endpoint';
import {
  amount,
  email,
  id,
  pageOf,
  pageQuery,
  positiveQuantity,
  requiredText,
  searchQuery,
  taxRate,
} from './fields';

export const category = z.enum(['general', 'restaurant', 'pharmacy']);
export const tracking = z.enum(['none', 'serial', 'batch']);

export const comboItem = z.object({ productId: id, qty: positiveQuantity });

export const product = z.object({
  id,
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  /** The shelf price, tax included. */
  price: amount,
  taxRate,
  kind: z.enum(['single', 'combo']),
  comboItems: z.array(comboItem),
  tracking,
  category,
  archived: z.boolean(),
});
export type Product = z.infer<typeof product>;

/** What a person types or imports to make a product. */
export const productDetails = z.object({
  sku: requiredText(64, 'Enter a SKU.'),
  barcode: requiredText(64).nullable(),
  name: requiredText(300, 'Enter a name.'),
  price: amount,
  taxRate,
  comboItems: z.array(comboItem).max(50, 'A combo holds at most 50 products.'),
  tracking,
  category,
});
export type ProductDetails = z.infer<typeof productDetails>;

const location = z.object({
  id,
  tenantId: id,
  name: z.string(),
  type: z.enum(['store', 'warehouse']),
});
export type Location = z.infer<typeof location>;

const stockLevel = z.object({
  productId: id,
  locationId: id,
  locationName: z.string(),
  onHand: z.string(),
});
export type StockLevel = z.infer<typeof stockLevel>;

const customer = z.object({ id, tenantId: id, name: z.string(), email: z.string().nullable() });
export type Customer = z.infer<typeof customer>;

export const customerDetails = z.object({
  name: requiredText(200, "Enter the customer's name."),
  email: email.nullish(),
});

export const catalogueApi = {
  products: endpoint({
    method: 'get',
    path: '/products',
    summary: 'Products whose name, SKU or barcode matches, optionally those held at a location',
    query: searchQuery.extend({ locationId: id.optional() }),
    response: pageOf(product.extend({ tenantId: id, stock: z.array(stockLevel) })),
    cacheable: true,
  }),
  stock: endpoint({
    method: 'get',
    path: '/products/{id}/stock',
    summary: 'Stock on hand at each permitted location',
    response: pageOf(stockLevel),
    cacheable: true,
  }),
  changes: endpoint({
    method: 'get',
    path: '/catalogue',
    summary: 'Products changed since a revision, archived ones included',
    query: z.object({ after: z.coerce.number().int().min(0).default(0) }),
    response: z.object({
      items: z.array(product),
      revision: z.int(),
      remaining: z.int(),
      epoch: z.string(),
    }),
  }),
  locations: endpoint({
    method: 'get',
    path: '/locations',
    summary: 'Permitted locations',
    query: pageQuery,
    response: pageOf(location),
    cacheable: true,
  }),
  customers: endpoint({
    method: 'get',
    path: '/customers',
    summary: 'Customers',
    query: searchQuery,
    response: pageOf(customer),
    cacheable: true,
  }),
  addCustomer: endpoint({
    method: 'post',
    path: '/customers',
    summary: 'Add a customer',
    body: customerDetails,
    response: customer,
    idempotent: true,
  }),
};
