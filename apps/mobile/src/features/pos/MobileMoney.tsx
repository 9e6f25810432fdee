import {
  describeRefusal,
  field,
  looksLikeMessage,
  plainAmount,
  readConfirmation,
  type Tender,
} from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { amountText } from '@/components/form/amount-text';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

interface Props {
  due: number;
  busy: boolean;
  take: (tender: Tender) => unknown;
}

export function MobileMoney({ due, busy, take }: Props) {
  const { tenant } = useWorkspace().membership;
  const { control, handleSubmit, setValue, setError, clearErrors } = useForm({
    resolver: zodResolver(
      z.object({
        reference: field.requiredText(64, describeRefusal({ code: 'reference_required' })),
        amount: amountText(tenant)
          .refine((amount) => amount > 0, 'Enter an amount above zero.')
          .refine((amount) => amount <= due, describeRefusal({ code: 'overpaid' })),
      }),
    ),
    defaultValues: { reference: '', amount: plainAmount(due, tenant) },
  });

  /** A pasted confirmation gives up its reference and amount, and is not kept. */
  function enter(text: string): void {
    clearErrors();
    if (!looksLikeMessage(text)) return setValue('reference', text);
    const read = readConfirmation(text, tenant);
    if (!read.ok) return setError('reference', { message: read.problem });
    setValue('reference', read.value.reference);
    setValue('amount', plainAmount(read.value.amount, tenant));
  }
  return (
    <>
      <Field
        control={control}
        name="reference"
        label="Reference"
        placeholder="Type it, or paste the message"
        onChangeText={enter}
      />
      <Field control={control} name="amount" label="Amount received" inputMode="decimal" />
      <Text size="small" colour="quiet">
        Recorded, not verified. The app collects no money.
      </Text>
      <Button
        label="Record mobile money"
        busy={busy}
        onPress={handleSubmit((values) => take({ method: 'mobile_money', ...values }))}
      />
    </>
  );
}
