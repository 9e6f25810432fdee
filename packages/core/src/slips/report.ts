import { sentenceCase } from '../text';
import { formatMoment } from '../time';
import { centred, detail, line, RULE, type Slip, type SlipRow } from './slip';

import type { ShowFigure } from './receipt';
import type { Tenant } from '../api/auth';
import type { ShiftReport } from '../api/shifts';

const section = (title: string, rows: SlipRow[]): SlipRow[] =>
  rows.length > 0 ? [RULE, line(title, undefined, true), ...rows] : [];

export function reportSlip(report: ShiftReport, tenant: Tenant, show: ShowFigure): Slip {
  const { shift, expectedCash, expectedAtClose, countedCash, variance } = report;
  const when = (instant: string): string => formatMoment(instant, tenant.timeZone);
  const ifAny = (label: string, amount: number): SlipRow[] =>
    amount === 0 ? [] : [line(label, show(amount))];
  const tally = (label: string, { count, total }: ShiftReport['refunds']): SlipRow[] =>
    count === 0 ? [] : [line(`${label} (${count})`, show(total))];
  const amended = expectedAtClose !== null && expectedAtClose !== expectedCash;

  const name = `Shift report ${shift.code}`;
  const rows = [
    ...centred(tenant.name, true),
    ...centred(`${name}\nAmounts in ${tenant.currency}`),
    RULE,
    line(`${shift.registerName}, ${shift.cashierName}`),
    line(`Prepared ${when(shift.preparedAt)}`),
    line(shift.closedAt ? `Closed ${when(shift.closedAt)}` : 'Not closed yet'),
    ...(shift.forced ? [line(`Forced closed by ${shift.forced.by}: ${shift.forced.reason}`)] : []),
    ...section('Sales', [
      line(`Accepted (${report.saleCount})`, show(report.salesTotal)),
      detail('Tax included', show(report.taxTotal)),
      ...ifAny('Discounts given', report.discountTotal),
      ...tally('Rejected', report.rejected),
      ...tally('Arrived after closing', report.lateArrivals),
      ...tally('Refunds', report.refunds),
      ...tally('Voids', report.voids),
      ...tally('Money returned', report.returns),
    ]),
    ...section('Takings by tender', [
      line('Cash', show(report.cashTotal)),
      line('Mobile money', show(report.mobileMoneyTotal)),
      ...ifAny('Mobile money paid back', report.mobileMoneyPaidBack),
      ...ifAny('On credit', report.creditTotal),
    ]),
    ...section('Drawer', [
      line('Opening float', show(shift.openingFloat)),
      line('Cash taken, less change', show(report.cashTotal)),
      ...ifAny('Cash paid back', -report.cashPaidBack),
      ...report.cashMovements.map(({ direction, reason, amount, late }) =>
        line(
          `Cash ${direction}: ${reason}${late ? ' (late)' : ''}`,
          show(direction === 'in' ? amount : -amount),
        ),
      ),
      line('Expected cash', show(expectedCash), true),
      ...(amended ? [detail('Before late records', show(expectedAtClose))] : []),
      ...(countedCash === null ? [] : [line('Counted cash', show(countedCash))]),
      ...(variance === null ? [] : [line('Variance', show(variance), true)]),
    ]),
    ...section(
      'Mobile money: recorded, not verified',
      report.references.map(({ reference, receiptNumber, amount, repeated }) =>
        line(`[ ] ${reference} ${receiptNumber}${repeated ? ' (repeated)' : ''}`, show(amount)),
      ),
    ),
    ...section(
      'Receipt numbers not used',
      report.unusedNumbers.map(({ receiptNumber, cause }) =>
        line(receiptNumber, sentenceCase(cause)),
      ),
    ),
  ];
  return { name, rows };
}
