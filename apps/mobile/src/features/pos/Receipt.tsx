import { formatMoment, lineTax, lineTotal, sentenceCase, sumOf } from '@companion/core';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

import type { SaleRecord } from '@companion/till';

function Line({
  label,
  value,
  size = 'small',
}: {
  label: string;
  value: number;
  size?: 'small' | 'strong';
}) {
  return (
    <Row>
      <Text size={size}>{label}</Text>
      <Amount size={size} value={value} />
    </Row>
  );
}

export function Receipt({ record, next }: { record: SaleRecord; next: () => void }) {
  const { tenant } = useWorkspace().membership;
  const { sale } = record;
  return (
    <Page title="Change due">
      <Amount size="figure" value={sale.change} />
      <Button label="New sale" onPress={next} />
      <Card>
        <Text size="strong">{tenant.name}</Text>
        <Text
          size="small"
          colour="quiet"
        >{`Receipt ${record.receiptNumber} · ${formatMoment(sale.createdAt, tenant.timeZone)}\n${record.registerName} · ${record.cashierName}`}</Text>
        {sale.lines.map((line, index) => (
          <Line key={index} label={`${line.qty} × ${line.name}`} value={lineTotal(line)} />
        ))}
        <Line size="strong" label="Total" value={sale.total} />
        <Line label="Tax included" value={sumOf(sale.lines, lineTax)} />
        {sale.payments.map(({ method, amount }, index) => (
          <Line key={index} label={sentenceCase(method)} value={amount} />
        ))}
        <Text size="label" colour="quiet">
          This is not a fiscal receipt.
        </Text>
      </Card>
    </Page>
  );
}
