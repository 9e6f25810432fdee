import {
  formatAmount,
  groupedAmount,
  type PayLine,
  type Payslip,
  type Tenant,
} from '@companion/core';

import { openSheet } from '../pdf/sheet';

export function drawPayslip(payslip: Payslip, tenant: Tenant): Promise<Uint8Array> {
  const { period, position, staffNumber } = payslip;
  const heading = `${payslip.status === 'draft' ? 'Draft payslip' : 'Payslip'} for ${period}`;
  const sheet = openSheet(heading);

  function section(name: string, lines: PayLine[], total: number): void {
    sheet.gap(18);
    sheet.row(name, tenant.currency, { bold: true, quiet: true });
    sheet.rule();
    for (const { label, amount } of lines) sheet.row(label, groupedAmount(amount, tenant));
    sheet.row(`Total ${name.toLowerCase()}`, groupedAmount(total, tenant), { bold: true });
  }

  sheet.text(tenant.name, { size: 18, bold: true });
  sheet.text(heading, { size: 12, quiet: true });
  sheet.gap(18);
  sheet.text(payslip.employeeName, { size: 12, bold: true });
  sheet.text(position, { quiet: true });
  if (staffNumber) sheet.text(`Staff number ${staffNumber}`, { quiet: true });
  section('Earnings', payslip.earnings, payslip.gross);
  section('Deductions', payslip.deductions, payslip.deducted);
  sheet.gap(14);
  sheet.rule();
  sheet.row('Net pay', formatAmount(payslip.net, tenant), { size: 14, bold: true });
  return sheet.finish();
}
