import { catalogueApi } from '@companion/core';

export const samples = [
  [
    catalogueApi.products,
    async (_, shop) => ({ as: shop.cashier, query: { locationId: shop.storeId } }),
  ],
  [
    catalogueApi.stock,
    async (_, shop) => ({ as: shop.cashier, params: { id: shop.productId('MILK') } }),
  ],
  [catalogueApi.changes, async (_, shop) => ({ as: shop.cashier })],
  [catalogueApi.locations, async (_, shop) => ({ as: shop.warehouse })],
  [catalogueApi.customers, async (_, shop) => ({ as: shop.accountant })],
  [catalogueApi.addCustomer, async (_, shop) => ({ as: shop.accountant, body: { name: 'Kiosk' } })],
];
