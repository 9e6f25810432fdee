import { catalogueApi } from '@companion/core';

import { addCustomer, listCustomers } from './customers';
import { catalogueChanges, searchProducts } from './products';
import { route } from '../http/route';
import { productStock } from '../stock/levels';
import { listLocations } from '../stock/locations';

export const catalogueRoutes = [
  route(catalogueApi.products, (actor, { query }) => searchProducts(actor, query)),
  route(catalogueApi.stock, async (actor, { params }) => ({
    items: await productStock(actor, params.id),
    nextCursor: null,
  })),
  route(catalogueApi.changes, (actor, { query }) => catalogueChanges(actor, query.after)),
  route(catalogueApi.locations, (actor, { query }) => listLocations(actor, query)),
  route(catalogueApi.customers, (actor, { query }) => listCustomers(actor, query)),
  route(catalogueApi.addCustomer, (actor, { body }) => addCustomer(actor, body)),
];
