import {
  awaitsPayment,
  invoicesApi,
  PAYMENT_METHODS,
  paymentWithin,
  plainAmount,
  type Currency,
  type Invoice,
} from '@companion/core';
import { useState } from 'react';

import { AmountLine } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { AmountField, ChoiceField, DateField, Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { amountText } from '@/components/form/typed';
import { Card } from '@/components/layout/Card';
import { useToday, useWorkspace } from '@/providers/workspace';

function paymentForm(balance: number, money: Currency) {
  const rules = paymentWithin(balance);
  return rules.extend({ amount: amountText(money).pipe(rules.shape.amount) });
}

export function RecordPayment({ invoice: { id, status, balance } }: { invoice: Invoice }) {
  const { membership, requests } = useWorkspace();
  const today = useToday();
  const [recording, setRecording] = useState(false);
  const name = `payment-${id}`;
  // A payment with no answer may have paid the invoice off, and must still be settled.
  const unanswered = !recording && !!requests.unsettled(name);
  return (
    <>
      <Notice tone="waiting">
        {unanswered && 'A payment was sent without an answer. Open Record payment to check it.'}
      </Notice>
      {(awaitsPayment(status) || unanswered) && (
        <Button icon="cash-outline" label="Record payment" onPress={() => setRecording(true)} />
      )}
      {recording && (
        <RequestSheet
          name={name}
          title="Record payment"
          action="Save payment"
          done="Payment recorded."
          route={invoicesApi.recordPayment}
          schema={paymentForm(balance, membership.tenant)}
          defaults={{ amount: '', date: today, method: 'cash', reference: '' }}
          toInput={(body) => ({ params: { id }, body })}
          onClose={() => setRecording(false)}
        >
          {({ control, setValue }) => (
            <>
              <Notice tone="action">
                This records a payment that you have already received. No money is moved.
              </Notice>
              <Card>
                <AmountLine size="strong" label="Balance" value={balance} />
                <Button
                  compact
                  look="outlined"
                  label="Use the whole balance"
                  onPress={() =>
                    setValue('amount', plainAmount(balance, membership.tenant), {
                      shouldDirty: true,
                      shouldValidate: true,
                    })
                  }
                />
              </Card>
              <AmountField control={control} name="amount" label="Amount" />
              <DateField control={control} name="date" label="Date received" />
              <ChoiceField
                control={control}
                name="method"
                label="Method"
                options={PAYMENT_METHODS}
              />
              <Field control={control} name="reference" label="Reference (optional)" />
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}
