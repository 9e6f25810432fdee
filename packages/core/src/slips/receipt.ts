import { rateToPercent } from '../decimal';
import { addTo } from '../lists';
import { lineAmount } from '../money';
import { lineTax } from '../selling/lines';
import { sentenceCase } from '../text';
import { formatMoment } from '../time';
import { centred, detail, line, RULE, type Slip, type SlipRow } from './slip';

import type { Tenant } from '../api/auth';
import type { RungSale, SaleLine, Tender } from '../api/sales';

export interface ReceiptFacts {
  sale: RungSale;
  receiptNumber: string;
  cashierName: string;
  customerName?: string;
}

/** Writes an amount without its currency, or masks it. */
export type ShowFigure = (minor: number) => string;

function lineRows(sold: SaleLine, show: ShowFigure): SlipRow[] {
  const amount = show(lineAmount(sold.qty, sold.unitPrice));
  const rows =
    sold.qty === '1'
      ? [line(sold.name, amount)]
      : [line(sold.name), detail(`${sold.qty} × ${show(sold.unitPrice)}`, amount)];
  return sold.discount ? [...rows, detail('Discount', `-${show(sold.discount)}`)] : rows;
}

function taxRows(lines: SaleLine[], show: ShowFigure): SlipRow[] {
  const byRate = new Map<string, number>();
  for (const sold of lines) addTo(byRate, rateToPercent(sold.taxRate), lineTax(sold));
  return [...byRate]
    .filter(([, tax]) => tax !== 0)
    .map(([percent, tax]) => detail(`Includes tax at ${percent}%`, show(tax)));
}

function tenderRows({ method, amount, reference }: Tender, show: ShowFigure): SlipRow[] {
  const paid = line(method === 'credit' ? 'On credit' : sentenceCase(method), show(amount));
  return method === 'mobile_money'
    ? [paid, detail(`${reference} (recorded, not verified)`)]
    : [paid];
}

export function receiptSlip(
  { sale, receiptNumber, cashierName, customerName }: ReceiptFacts,
  tenant: Tenant,
  { copy, show }: { copy: boolean; show: ShowFigure },
): Slip {
  const name = `Receipt ${receiptNumber}`;
  const rows = [
    ...centred(tenant.name, true),
    ...centred(tenant.receiptHeader),
    ...centred(copy ? 'COPY' : '', true),
    RULE,
    line(name),
    line(formatMoment(sale.createdAt, tenant.timeZone)),
    line(`Served by ${cashierName}`),
    ...(customerName ? [line(`Customer: ${customerName}`)] : []),
    RULE,
    ...sale.lines.flatMap((sold) => lineRows(sold, show)),
    RULE,
    line(`Total ${tenant.currency}`, show(sale.total), true),
    ...taxRows(sale.lines, show),
    ...sale.payments.flatMap((tender) => tenderRows(tender, show)),
    ...(sale.change > 0 ? [line('Change', show(sale.change))] : []),
    RULE,
    ...centred(tenant.receiptFooter),
    ...centred('This is not a fiscal receipt.'),
  ];
  return { name, rows };
}
