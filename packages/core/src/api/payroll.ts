import { z } from 'zod';

import { endpoint } from './endpoint';
import { amount, done, id, instant, pageOf, pageQuery, requiredText, searchQuery } from './fields';
import { LIMITS } from '../limits';
import { payRefusal } from '../people/pay';

import type { Permission } from '../permissions';

/** Any one of these shows pay runs and everyone's payslips. */
export const PAYROLL_READERS: Permission[] = ['payroll.prepare', 'approve.payroll'];

const payLine = z.object({ label: requiredText(80, 'Enter a label.'), amount });
export type PayLine = z.infer<typeof payLine>;
const payLines = z.array(payLine).max(50, 'Use at most 50 lines.');

const totals = { gross: amount, deducted: amount, net: amount };

const payRunStatus = z.enum(['draft', 'approved', 'paid']);

const payRun = z.object({
  id,
  tenantId: id,
  period: z.string(),
  status: payRunStatus,
  payslipCount: z.int(),
  ...totals,
  createdAt: instant,
  approvedAt: instant.nullable(),
  approvedByName: z.string().nullable(),
  paidAt: instant.nullable(),
});
export type PayRun = z.infer<typeof payRun>;

const payslip = z.object({
  id,
  employeeId: id,
  employeeName: z.string(),
  position: z.string(),
  staffNumber: z.string().nullable(),
  payRunId: id,
  period: z.string(),
  /** Its pay run's. */
  status: payRunStatus,
  earnings: payLines,
  deductions: payLines,
  ...totals,
});
export type Payslip = z.infer<typeof payslip>;

const queryStatus = z.enum(['open', 'answered']);

const payrollQuery = z.object({
  id,
  payslipId: id,
  employeeName: z.string(),
  period: z.string(),
  message: z.string(),
  status: queryStatus,
  reply: z.string().nullable(),
  createdAt: instant,
  answeredAt: instant.nullable(),
});
export type PayrollQuery = z.infer<typeof payrollQuery>;

const payslipDetail = payslip.extend({ queries: z.array(payrollQuery) });
export type PayslipDetail = z.infer<typeof payslipDetail>;

export const payRunDetails = z.object({
  period: requiredText(60, 'Name the period, such as March 2026.'),
  /** An earlier run whose payslips this one starts with. */
  copyFrom: id.nullish(),
});
export type PayRunDetails = z.infer<typeof payRunDetails>;

export const payslipDetails = z
  .object({
    employeeId: id,
    earnings: payLines.min(1, 'Add at least one earning.'),
    deductions: payLines,
  })
  .superRefine((figures, context) => {
    const refusal = payRefusal(figures);
    if (refusal)
      context.addIssue({ code: 'custom', path: [refusal.field], message: refusal.message });
  });
export type PayslipDetails = z.infer<typeof payslipDetails>;

export const questionDetails = z.object({ message: requiredText(2000, 'Write your question.') });
export const replyDetails = z.object({ reply: requiredText(2000, 'Write a reply.') });

/** The employee's own, from approved and paid runs only. */
export const payslipsApi = {
  list: endpoint({
    method: 'get',
    path: '/payslips',
    summary: "The employee's own payslips, newest first",
    query: pageQuery,
    response: pageOf(payslip),
  }),
  get: endpoint({
    method: 'get',
    path: '/payslips/{id}',
    summary: 'One of those payslips, with its questions and replies',
    response: payslipDetail,
  }),
  pdf: endpoint({
    method: 'get',
    path: '/payslips/{id}/pdf',
    summary: 'That payslip as a PDF',
    response: 'bytes',
  }),
  ask: endpoint({
    method: 'post',
    path: '/payslips/{id}/queries',
    summary: 'Ask Payroll about that payslip',
    body: questionDetails,
    response: payrollQuery,
    idempotent: true,
  }),
};

export const payrollApi = {
  runs: endpoint({
    method: 'get',
    path: '/pay-runs',
    summary: 'Pay runs, newest first',
    query: pageQuery.extend({ status: payRunStatus.optional() }),
    response: pageOf(payRun),
  }),
  run: endpoint({
    method: 'get',
    path: '/pay-runs/{id}',
    summary: 'A pay run and its totals',
    response: payRun,
  }),
  addRun: endpoint({
    method: 'post',
    path: '/pay-runs',
    summary: 'Start a draft pay run',
    body: payRunDetails,
    response: payRun,
    idempotent: true,
  }),
  deleteRun: endpoint({
    method: 'delete',
    path: '/pay-runs/{id}',
    summary: 'Delete a draft pay run',
    response: done,
  }),
  approve: endpoint({
    method: 'post',
    path: '/pay-runs/{id}/approve',
    summary: 'Freeze a draft and show its payslips to their employees',
    response: payRun,
    idempotent: true,
  }),
  markPaid: endpoint({
    method: 'post',
    path: '/pay-runs/{id}/paid',
    summary: 'Note that an approved run was paid. No money is moved.',
    response: payRun,
    idempotent: true,
  }),
  payslips: endpoint({
    method: 'get',
    path: '/pay-runs/{id}/payslips',
    summary: "A run's payslips, by name",
    query: searchQuery,
    response: pageOf(payslip),
  }),
  setPayslips: endpoint({
    method: 'put',
    path: '/pay-runs/{id}/payslips',
    summary: "Add or replace these employees' payslips in a draft, all or none",
    body: z.object({ payslips: z.array(payslipDetails).min(1).max(LIMITS.lines) }),
    response: payRun,
  }),
  payslip: endpoint({
    method: 'get',
    path: '/hr/payslips/{id}',
    summary: "Any employee's payslip, with its questions and replies",
    response: payslipDetail,
  }),
  payslipPdf: endpoint({
    method: 'get',
    path: '/hr/payslips/{id}/pdf',
    summary: "Any employee's payslip as a PDF",
    response: 'bytes',
  }),
  removePayslip: endpoint({
    method: 'delete',
    path: '/hr/payslips/{id}',
    summary: 'Take a payslip out of a draft',
    response: payRun,
  }),
  queries: endpoint({
    method: 'get',
    path: '/hr/payroll-queries',
    summary: "Employees' questions, newest first",
    query: pageQuery.extend({ status: queryStatus.optional() }),
    response: pageOf(payrollQuery),
  }),
  answer: endpoint({
    method: 'post',
    path: '/hr/payroll-queries/{id}/reply',
    summary: 'Answer an open question',
    body: replyDetails,
    response: payrollQuery,
    idempotent: true,
  }),
};
