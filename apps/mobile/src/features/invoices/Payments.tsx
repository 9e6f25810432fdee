import {
  formatDay,
  formatMoment,
  invoicesApi,
  sentenceCase,
  type InvoicePayment,
  type Undoing,
} from '@companion/core';

import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { Hint } from '@/components/Text';
import { useCan, useWorkspace } from '@/providers/workspace';

import { ReasonButton } from './ReasonButton';

export function Undone({ verb, undoing: { by, at, reason } }: { verb: string; undoing: Undoing }) {
  const when = formatMoment(at, useWorkspace().membership.tenant.timeZone);
  return (
    <Notice tone="quiet">{`${verb} by ${by} on ${when}${reason ? `: ${reason}` : '.'}`}</Notice>
  );
}

function Payment({ payment }: { payment: InvoicePayment }) {
  const { id, invoiceId, method, date, reference, amount, createdByName, reversal } = payment;
  const mayReverse = useCan('payment.record');
  return (
    <ItemCard
      title={sentenceCase(method)}
      subtitle={[formatDay(date), reference].filter(Boolean).join('\n')}
      amount={amount}
      status={reversal ? { tone: 'quiet', label: 'Reversed' } : undefined}
    >
      <Row wrap>
        <Hint>{`Recorded by ${createdByName}`}</Hint>
        {mayReverse && !reversal && (
          <ReasonButton
            compact
            name={`reverse-${id}`}
            label="Reverse payment"
            warning="Reverse a payment that was recorded by mistake. It stays listed, and its amount is owed again. No money is moved."
            done="Payment reversed."
            route={invoicesApi.reversePayment}
            schema={invoicesApi.reversePayment.body}
            toInput={(body) => ({ params: { id: invoiceId, paymentId: id }, body })}
          />
        )}
      </Row>
      {reversal && <Undone verb="Reversed" undoing={reversal} />}
    </ItemCard>
  );
}

export const Payments = ({ payments }: { payments: InvoicePayment[] }) => (
  <>
    {payments.length > 0 && <Section>Payments</Section>}
    {payments.map((payment) => (
      <Payment key={payment.id} payment={payment} />
    ))}
  </>
);
