import { z } from 'zod';

import { requestOutcome } from './approvals';
import { endpoint } from './endpoint';
import { day, id, pageOf, pageQuery, text } from './fields';
import { LEAVE_TYPES } from '../people/leave';

const leaveType = z.enum(LEAVE_TYPES, 'Choose a type of leave.');

export const leaveBalance = z.object({
  employeeId: id,
  type: leaveType,
  /** Days not yet taken, which is what the office sets. */
  balance: z.string(),
  /** Days that pending requests hold. */
  reserved: z.string(),
  available: z.string(),
});
export type LeaveBalance = z.infer<typeof leaveBalance>;

const leaveRequest = requestOutcome.extend({
  id,
  employeeId: id,
  type: leaveType,
  start: day,
  end: day,
  days: z.string(),
  reason: z.string(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

/** `checkLeave` judges the dates. */
export const leaveDetails = z.object({
  type: leaveType,
  start: day,
  end: day,
  reason: text(500).default(''),
});
export type LeaveDetails = z.infer<typeof leaveDetails>;

export const balanceDetails = z.object({
  type: leaveType,
  balance: z.string().regex(/^\d{1,3}(\.\d{1,3})?$/, 'Enter a number of days from 0 to 999.'),
});
export type BalanceDetails = z.infer<typeof balanceDetails>;

export const leaveApi = {
  balances: endpoint({
    method: 'get',
    path: '/leave/balances',
    summary: "The employee's own leave balances",
    response: pageOf(leaveBalance),
  }),
  requests: endpoint({
    method: 'get',
    path: '/leave/requests',
    summary: "The employee's own leave requests, latest dates first",
    query: pageQuery,
    response: pageOf(leaveRequest),
  }),
  get: endpoint({
    method: 'get',
    path: '/leave/requests/{id}',
    summary: 'One of those requests',
    response: leaveRequest,
  }),
  request: endpoint({
    method: 'post',
    path: '/leave/requests',
    summary: 'Ask for leave, which reserves its working days',
    body: leaveDetails,
    response: leaveRequest,
    idempotent: true,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/leave/requests/{id}/cancel',
    summary: 'Cancel a pending leave request',
    response: leaveRequest,
    idempotent: true,
  }),
  setBalance: endpoint({
    method: 'put',
    path: '/employees/{id}/balances',
    summary: "Set one of an employee's balances",
    body: balanceDetails,
    response: pageOf(leaveBalance),
  }),
};
