import { formatDay, type Invoice, type InvoiceTotals } from '@companion/core';
import { View } from 'react-native';

import { AmountLine } from '@/components/Amount';
import { Card, Fact, Rule } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

import { Lines } from './Lines';

export const Totals = ({ subtotal, tax, total }: Omit<InvoiceTotals, 'lines'>) => (
  <>
    <AmountLine label="Subtotal" value={subtotal} />
    <AmountLine label="Tax" value={tax} />
    <AmountLine size="strong" label="Total" value={total} />
  </>
);

export function Document({ invoice }: { invoice: Invoice }) {
  const { status, customerEmail, paid, credited, note } = invoice;
  return (
    <Card>
      <View style={{ gap: 2 }}>
        <Hint>Bill to</Hint>
        <Text size="strong">{invoice.customerName}</Text>
        {!!customerEmail && <Hint>{customerEmail}</Hint>}
      </View>
      <Fact label="Issue date">{formatDay(invoice.issueDate)}</Fact>
      <Fact label="Due date">{formatDay(invoice.dueDate)}</Fact>
      <Fact label="Receipt">{invoice.receiptNumber}</Fact>
      <Rule />
      <Lines lines={invoice.lines} />
      <Rule />
      <Totals subtotal={invoice.subtotal} tax={invoice.tax} total={invoice.total} />
      {credited > 0 && <AmountLine label="Goods returned" value={credited} />}
      {paid > 0 && <AmountLine label="Paid" value={paid} />}
      {status !== 'draft' && status !== 'void' && (
        <AmountLine size="title" label="Balance" value={invoice.balance} />
      )}
      {!!note && (
        <>
          <Rule />
          <Hint>{note}</Hint>
        </>
      )}
    </Card>
  );
}
