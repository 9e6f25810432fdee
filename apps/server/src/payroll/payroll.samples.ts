import { payrollApi, payslipsApi } from '@companion/core';

import { payFor, sample } from '../testing/staff';

export const samples = [
  sample(payslipsApi.list, 'employee'),
  sample(payslipsApi.get, 'employee', 'payslip'),
  sample(payslipsApi.pdf, 'employee', 'payslip'),
  sample(payslipsApi.ask, 'employee', 'payslip', () => ({ body: { message: 'Why?' } })),
  sample(payrollApi.runs, 'accountant'),
  sample(payrollApi.run, 'accountant', 'draftRun'),
  sample(payrollApi.addRun, 'accountant', null, (ids) => ({
    body: { period: 'April 2026', copyFrom: ids.approvedRun },
  })),
  sample(payrollApi.deleteRun, 'accountant', 'draftRun'),
  sample(payrollApi.approve, 'manager', 'draftRun'),
  sample(payrollApi.markPaid, 'manager', 'approvedRun'),
  sample(payrollApi.payslips, 'accountant', 'draftRun'),
  sample(payrollApi.setPayslips, 'accountant', 'draftRun', (ids) => ({
    body: { payslips: [payFor(ids.driver)] },
  })),
  sample(payrollApi.payslip, 'accountant', 'draftPayslip'),
  sample(payrollApi.payslipPdf, 'accountant', 'draftPayslip'),
  sample(payrollApi.removePayslip, 'accountant', 'draftPayslip'),
  sample(payrollApi.queries, 'accountant'),
  sample(payrollApi.answer, 'accountant', 'query', () => ({ body: { reply: 'Yes.' } })),
];
