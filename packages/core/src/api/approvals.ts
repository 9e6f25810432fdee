import { z } from 'zod';

import { endpoint } from './endpoint';
import {
  amount,
  day,
  id,
  instant,
  pageOf,
  pageQuery,
  positiveAmount,
  requiredText,
  text,
} from './fields';
import { LEAVE_TYPES } from '../people/leave';
import { profileField } from '../people/profile';

import type { Permission } from '../permissions';

export const approvalType = z.enum(['leave', 'supplier_bill', 'procurement', 'profile_change']);
export type ApprovalType = z.infer<typeof approvalType>;

export const DECIDED_WITH: Record<ApprovalType, Permission> = {
  leave: 'approve.leave',
  supplier_bill: 'approve.supplier_bill',
  procurement: 'approve.procurement',
  profile_change: 'approve.profile',
};

/** Any one of these opens the approvals list. */
export const APPROVERS: Permission[] = Object.values(DECIDED_WITH);

const requestStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type RequestStatus = z.infer<typeof requestStatus>;

/** Where a request stands, as its maker and its decider both see it. */
export const requestOutcome = z.object({
  status: requestStatus,
  createdAt: instant,
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  comment: z.string().nullable(),
});

const approval = requestOutcome.extend({
  id,
  tenantId: id,
  type: approvalType,
  summary: z.string(),
  amount: amount.nullable(),
  /** The reason for leave, or the note on a bill or procurement request. */
  note: z.string(),
  requestedBy: id,
  requestedByName: z.string(),
  decidedBy: id.nullable(),
});
export type Approval = z.infer<typeof approval>;

const approvalDetail = approval.extend({
  /** Why the caller cannot decide this pending request, if they cannot. */
  blocked: z.string().nullable(),
  leave: z
    .object({
      type: z.enum(LEAVE_TYPES),
      start: day,
      end: day,
      days: z.string(),
      /** The employee's balance now, before any pending request is taken from it. */
      balance: z.string(),
    })
    .nullable(),
  change: z
    .object({ field: profileField, oldValue: z.string().nullable(), newValue: z.string() })
    .nullable(),
});
export type ApprovalDetail = z.infer<typeof approvalDetail>;

const approvalFilter = z.object({
  status: requestStatus.optional(),
  type: approvalType.optional(),
  /** `hr` is leave and profile changes; `purchasing` is bills and procurement. */
  module: z.enum(['hr', 'purchasing']).optional(),
});
export type ApprovalFilter = z.infer<typeof approvalFilter>;

export const decisionDetails = z.object({
  decision: z.enum(['approve', 'reject']),
  comment: text(500).optional(),
});
export type DecisionDetails = z.infer<typeof decisionDetails>;

export const purchaseRequestDetails = z
  .object({
    type: approvalType.extract(['supplier_bill', 'procurement']),
    summary: requiredText(200, 'Say what this is for.'),
    amount: positiveAmount.nullish(),
    note: text(1000).optional(),
  })
  .refine((request) => request.type !== 'supplier_bill' || request.amount, {
    path: ['amount'],
    message: "Enter the bill's amount.",
  });
export type PurchaseRequestDetails = z.infer<typeof purchaseRequestDetails>;

export const approvalsApi = {
  list: endpoint({
    method: 'get',
    path: '/approvals',
    summary: 'Requests of the types that the caller may decide, newest first',
    query: pageQuery.extend(approvalFilter.shape),
    response: pageOf(approval),
  }),
  count: endpoint({
    method: 'get',
    path: '/approval-count',
    summary: 'How many of those requests are pending',
    query: approvalFilter.pick({ module: true }),
    response: z.object({ pending: z.int() }),
    cacheable: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/approvals/{id}',
    summary: 'A request, with what deciding it needs',
    response: approvalDetail,
  }),
  decide: endpoint({
    method: 'post',
    path: '/approvals/{id}/decision',
    summary: 'Approve or reject a pending request',
    body: decisionDetails,
    response: approvalDetail,
    idempotent: true,
  }),
  purchaseRequests: endpoint({
    method: 'get',
    path: '/purchase-requests',
    summary: 'Supplier bills and procurement requests, for those who enter them',
    query: pageQuery.extend({ status: requestStatus.optional() }),
    response: pageOf(approval),
  }),
  enter: endpoint({
    method: 'post',
    path: '/purchase-requests',
    summary: 'Enter a supplier bill or a procurement request for approval',
    body: purchaseRequestDetails,
    response: approval,
    idempotent: true,
  }),
};
