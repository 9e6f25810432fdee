import {
  APPROVERS,
  DECIDED_WITH,
  type Approval,
  type ApprovalDetail,
  type DecisionDetails,
} from '@companion/core';

import { closeRequest } from './requests';
import { demand, may, write, type Actor } from '../auth/actor';
import { leaveToDecide, settleLeave } from '../leave/requests';
import { changeToDecide, settleChange } from '../people/profile';
import { found, Refused } from '../refusal';

const OWN_REQUEST = 'Someone else must decide your own request.';

async function decidable(actor: Actor, id: string): Promise<Approval> {
  demand(actor, ...APPROVERS);
  const row = await actor.db
    .selectFrom('approvals')
    .selectAll()
    .where('tenantId', '=', actor.tenantId)
    .where('id', '=', id)
    .executeTakeFirst();
  const approval = found(row, 'request');
  demand(actor, DECIDED_WITH[approval.type]);
  return approval;
}

/** The user is compared, not the membership: leave is asked for in the employee workspace. */
const isBlocked = (actor: Actor, { status, requestedBy }: Approval): boolean =>
  status === 'pending' && requestedBy === actor.user.id && !may(actor, 'approve.own');

export async function getApproval(actor: Actor, id: string): Promise<ApprovalDetail> {
  const approval = await decidable(actor, id);
  return {
    ...approval,
    blocked: isBlocked(actor, approval) ? OWN_REQUEST : null,
    leave: approval.type === 'leave' ? await leaveToDecide(actor, id) : null,
    change: approval.type === 'profile_change' ? await changeToDecide(actor, id) : null,
  };
}

export function decideApproval(
  actor: Actor,
  id: string,
  { decision, comment }: DecisionDetails,
): Promise<ApprovalDetail> {
  return write(actor, async (inside) => {
    const approval = await decidable(inside, id);
    if (isBlocked(inside, approval)) throw new Refused(403, 'own_request', OWN_REQUEST);
    const status = decision === 'approve' ? 'approved' : 'rejected';
    await closeRequest(inside, approval, status, comment);
    if (approval.type === 'leave') await settleLeave(inside, id, status);
    if (approval.type === 'profile_change') await settleChange(inside, id, status);
    return getApproval(inside, id);
  });
}
