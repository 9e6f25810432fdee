import { formatMoment, lineTax, lineTotal, sentenceCase, sumOf } from '@companion/core';

import { AmountLine } from '@/components/Amount';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

import type { SaleRecord } from '@companion/till';

export function Receipt({ record }: { record: SaleRecord }) {
  const { tenant } = useWorkspace().membership;
  const { sale } = record;
  return (
    <Card>
      <Text size="strong">{tenant.name}</Text>
      <Text
        size="small"
        colour="quiet"
      >{`Receipt ${record.receiptNumber} · ${formatMoment(sale.createdAt, tenant.timeZone)}\n${record.registerName} · ${record.cashierName}`}</Text>
      {sale.lines.map((line, index) => (
        <AmountLine key={index} label={`${line.qty} × ${line.name}`} value={lineTotal(line)} />
      ))}
      <AmountLine size="strong" label="Total" value={sale.total} />
      <AmountLine label="Tax included" value={sumOf(sale.lines, lineTax)} />
      {sale.payments.map(({ method, amount, reference }, index) => (
        <AmountLine
          key={index}
          label={
            reference
              ? `${sentenceCase(method)} ${reference} (recorded, not verified)`
              : sentenceCase(method)
          }
          value={amount}
        />
      ))}
      <Text size="label" colour="quiet">
        This is not a fiscal receipt.
      </Text>
    </Card>
  );
}
