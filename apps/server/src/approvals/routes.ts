import { approvalsApi } from '@companion/core';

import { decideApproval, getApproval } from './decisions';
import { countPending, listApprovals } from './lists';
import { enterPurchaseRequest, listPurchaseRequests } from './purchases';
import { route } from '../http/route';

export const approvalRoutes = [
  route(approvalsApi.list, (actor, { query }) => listApprovals(actor, query)),
  route(approvalsApi.count, (actor, { query }) => countPending(actor, query)),
  route(approvalsApi.get, (actor, { params }) => getApproval(actor, params.id)),
  route(approvalsApi.decide, (actor, { params, body }) => decideApproval(actor, params.id, body)),
  route(approvalsApi.purchaseRequests, (actor, { query }) => listPurchaseRequests(actor, query)),
  route(approvalsApi.enter, (actor, { body }) => enterPurchaseRequest(actor, body)),
];
