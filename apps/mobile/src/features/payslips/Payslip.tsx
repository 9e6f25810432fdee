import { formatMoment, type PayLine, type PayrollQuery, type Payslip } from '@companion/core';
import { useState } from 'react';

import { Amount, AmountLine } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Pill, statusOf, type Status } from '@/components/feedback/Notice';
import { Card, Passage, Row, Rule } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { Sheet } from '@/components/layout/Sheet';
import { PdfFile, type PdfRoute } from '@/components/pdf/PdfFile';
import { Hint, Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

export const payPill = (status: Payslip['status']): Status =>
  statusOf(status, { draft: 'quiet', approved: 'action', paid: 'good' });

/** A card's lines for one payslip, or for a whole run. */
export function PayTotals({ of }: { of: Pick<Payslip, 'gross' | 'deducted' | 'net'> }) {
  return (
    <>
      <Hint>Net pay</Hint>
      <Amount size="figure" testID="net-pay" value={of.net} />
      <Rule />
      <AmountLine label="Total earnings" value={of.gross} />
      <AmountLine label="Total deductions" value={of.deducted} />
    </>
  );
}

function Lines({ title, lines }: { title: string; lines: PayLine[] }) {
  if (lines.length === 0) return null;
  return (
    <>
      <Section>{title}</Section>
      <Card>
        {lines.map(({ label, amount }, index) => (
          <AmountLine key={index} label={label} value={amount} />
        ))}
      </Card>
    </>
  );
}

export const PayslipFigures = ({ payslip }: { payslip: Payslip }) => (
  <>
    <Card raised>
      <PayTotals of={payslip} />
    </Card>
    <Lines title="Earnings" lines={payslip.earnings} />
    <Lines title="Deductions" lines={payslip.deductions} />
  </>
);

/** A PDF cannot hide its amounts, so it is not even fetched until this is pressed. */
export function PayslipPdf({ route, payslip }: { route: PdfRoute; payslip: Payslip }) {
  const [viewing, setViewing] = useState(false);
  const title = `Payslip for ${payslip.period}`;
  return (
    <>
      <Button
        grow
        look="outlined"
        icon="document-outline"
        label="View PDF"
        onPress={() => setViewing(true)}
      />
      {viewing && (
        <Sheet title={title} onClose={() => setViewing(false)}>
          <PdfFile route={route} id={payslip.id} title={title} />
        </Sheet>
      )}
    </>
  );
}

export function Questions({ queries }: { queries: PayrollQuery[] }) {
  const { timeZone } = useWorkspace().membership.tenant;
  if (queries.length === 0) return null;
  return (
    <>
      <Section>Questions to Payroll</Section>
      {queries.map(({ id, message, status, reply, createdAt }) => (
        <Card key={id}>
          <Row>
            <Hint>{formatMoment(createdAt, timeZone)}</Hint>
            <Pill {...statusOf(status, { open: 'waiting', answered: 'good' })} />
          </Row>
          <Text>{message}</Text>
          {!!reply && <Rule />}
          <Passage label="Payroll’s reply">{reply}</Passage>
        </Card>
      ))}
    </>
  );
}
