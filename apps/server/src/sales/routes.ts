import { salesApi } from '@companion/core';

import { getSale, listSales } from './history';
import { syncSale, syncSales } from './intake';
import { refundSale, voidSale } from './paybacks';
import { reviewSale } from './review';
import { listStrays, reviewStray } from './strays';
import { takingsToday } from './takings';
import { route } from '../http/route';

export const salesRoutes = [
  route(salesApi.sync, (actor, { body }) => syncSale(actor, body)),
  route(salesApi.syncBatch, async (actor, { body }) => ({
    results: await syncSales(actor, body.sales),
  })),
  route(salesApi.list, (actor, { query }) => listSales(actor, query)),
  route(salesApi.get, (actor, { params }) => getSale(actor, params.id)),
  route(salesApi.refund, (actor, { params, body }) => refundSale(actor, params.id, body)),
  route(salesApi.void, (actor, { params, body }) => voidSale(actor, params.id, body.reason)),
  route(salesApi.review, (actor, { params, body }) => reviewSale(actor, params.id, body)),
  route(salesApi.takings, (actor) => takingsToday(actor)),
  route(salesApi.strays, (actor, { query }) => listStrays(actor, query)),
  route(salesApi.reviewStray, (actor, { params, body }) =>
    reviewStray(actor, params.id, body.note),
  ),
];
