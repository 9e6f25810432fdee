import { pageRequests } from './lists';
import { openRequest } from './requests';
import { demand, write, type Actor } from '../auth/actor';

import type {
  Approval,
  Page,
  PageQuery,
  PurchaseRequestDetails,
  RequestStatus,
} from '@companion/core';

export function enterPurchaseRequest(
  actor: Actor,
  details: PurchaseRequestDetails,
): Promise<Approval> {
  demand(actor, 'capture.review');
  return write(actor, (inside) => openRequest(inside, details));
}

export function listPurchaseRequests(
  actor: Actor,
  query: PageQuery & { status?: RequestStatus },
): Promise<Page<Approval>> {
  demand(actor, 'capture.review');
  return pageRequests(actor, ['supplier_bill', 'procurement'], query);
}
