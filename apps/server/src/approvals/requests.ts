import { conflict } from '../refusal';
import { nowIso } from '../site';

import type { Actor } from '../auth/actor';
import type { Approval } from '@companion/core';

/** The columns of `approvals` that say where a request stands. */
export const OUTCOME = ['status', 'createdAt', 'decidedByName', 'decidedAt', 'comment'] as const;

type NewRequest = Pick<Approval, 'type' | 'summary'> &
  Partial<Pick<Approval, 'amount' | 'note' | 'requestedByName'>>;

/** Puts a request in the approvals list. Its own service has checked who may make it. */
export async function openRequest(
  actor: Actor,
  { type, summary, amount = null, note = '', requestedByName = actor.user.displayName }: NewRequest,
): Promise<Approval> {
  const approval: Approval = {
    id: actor.newId(),
    tenantId: actor.tenantId,
    type,
    summary,
    amount,
    note,
    requestedBy: actor.user.id,
    requestedByName,
    status: 'pending',
    createdAt: nowIso(actor),
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    comment: null,
  };
  await actor.db.insertInto('approvals').values(approval).execute();
  return approval;
}

/** Ends a request, once. Call it inside the `write` that read the request. */
export async function closeRequest(
  actor: Actor,
  request: Pick<Approval, 'id' | 'status'>,
  status: Exclude<Approval['status'], 'pending'>,
  comment?: string,
): Promise<void> {
  if (request.status !== 'pending')
    throw conflict('already_decided', `This request was already ${request.status}.`);
  const decision = {
    decidedBy: actor.user.id,
    decidedByName: actor.user.displayName,
    decidedAt: nowIso(actor),
    comment: comment || null,
  };
  await actor.db
    .updateTable('approvals')
    .set({ status, ...(status !== 'cancelled' && decision) })
    .where('id', '=', request.id)
    .execute();
}
