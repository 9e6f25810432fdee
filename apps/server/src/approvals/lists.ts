import {
  approvalType,
  APPROVERS,
  DECIDED_WITH,
  PERMISSIONS,
  type Approval,
  type ApprovalFilter,
  type ApprovalType,
  type Page,
  type PageQuery,
  type RequestStatus,
} from '@companion/core';

import { demand, may, type Actor } from '../auth/actor';
import { pageAcross } from '../db/paging-across';

function decidableTypes(actor: Actor, filter: ApprovalFilter): ApprovalType[] {
  demand(actor, ...APPROVERS);
  return approvalType.options
    .filter((type) => may(actor, DECIDED_WITH[type]))
    .filter((type) => !filter.type || type === filter.type)
    .filter((type) => !filter.module || PERMISSIONS[DECIDED_WITH[type]].module === filter.module);
}

export function pageRequests(
  { db, tenantId }: Actor,
  types: ApprovalType[],
  { status, ...query }: PageQuery & { status?: RequestStatus },
): Promise<Page<Approval>> {
  const all = db.selectFrom('approvals').selectAll();
  const parts = types.map((type) => all.where((eb) => eb.and({ tenantId, type, status })));
  return pageAcross(parts, { by: 'createdAt', descending: true }, query);
}

export const listApprovals = (
  actor: Actor,
  query: PageQuery & ApprovalFilter,
): Promise<Page<Approval>> => pageRequests(actor, decidableTypes(actor, query), query);

export async function countPending(
  actor: Actor,
  filter: Pick<ApprovalFilter, 'module'> = {},
): Promise<{ pending: number }> {
  const types = decidableTypes(actor, filter);
  if (types.length === 0) return { pending: 0 };
  return actor.db
    .selectFrom('approvals')
    .select((eb) => eb.fn.countAll<number>().as('pending'))
    .where('tenantId', '=', actor.tenantId)
    .where('type', 'in', types)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
}
