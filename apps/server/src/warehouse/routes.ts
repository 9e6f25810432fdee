import { warehouseApi } from '@companion/core';

import { decideDoc } from './decide';
import { getDoc, listDocs } from './documents';
import { submitDoc } from './submit';
import { route } from '../http/route';

export const warehouseRoutes = [
  route(warehouseApi.list, (actor, { query }) => listDocs(actor, query)),
  route(warehouseApi.get, (actor, { params }) => getDoc(actor, params.id)),
  route(warehouseApi.submit, (actor, { body }) => submitDoc(actor, body)),
  route(warehouseApi.post, (actor, { params, body }) =>
    decideDoc(actor, params.id, { ...body, status: 'posted' }),
  ),
  route(warehouseApi.reject, (actor, { params, body }) =>
    decideDoc(actor, params.id, { ...body, status: 'rejected' }),
  ),
];
