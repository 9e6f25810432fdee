import {
  describeRefusal,
  field,
  looksLikeMessage,
  plainAmount,
  readConfirmation,
  type Tender,
} from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { use, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { AmountField, Field } from '@/components/form/Field';
import { amountText } from '@/components/form/typed';
import { MaskContext } from '@/components/screen-context';
import { Hint } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

import { useScanProof } from './scanning';

interface Props {
  due: number;
  busy: boolean;
  take: (tender: Tender) => unknown;
}

export function MobileMoney({ due, busy, take }: Props) {
  const { till, membership } = useWorkspace();
  const { tenant } = membership;
  const { masked } = use(MaskContext);
  const [repeat, setRepeat] = useState<{ tender: Tender; where: string }>();
  const { control, handleSubmit, setValue, setError, clearErrors } = useForm({
    resolver: zodResolver(
      z.object({
        reference: field.requiredText(64, describeRefusal({ code: 'reference_required' })),
        amount: amountText(tenant)
          .refine((amount) => amount > 0, 'Enter an amount above zero.')
          .refine((amount) => amount <= due, describeRefusal({ code: 'overpaid' })),
      }),
    ),
    defaultValues: { reference: '', amount: masked ? '' : plainAmount(due, tenant) },
  });
  const typed = useWatch({ control });

  /** A pasted confirmation gives up its reference and amount, and is not kept. */
  function enter(text: string): void {
    clearErrors();
    if (!looksLikeMessage(text)) return setValue('reference', text);
    const read = readConfirmation(text, tenant);
    if (!read.ok) return setError('reference', { message: read.problem });
    setValue('reference', read.value.reference);
    setValue('amount', plainAmount(read.value.amount, tenant));
  }
  const record = handleSubmit(async (values) => {
    const tender: Tender = { method: 'mobile_money', ...values };
    const where = await till.selling.earlierUseOf(values.reference);
    if (where) setRepeat({ tender, where });
    else take(tender);
  });
  const referenceProps = useScanProof(typed.reference ?? '', enter);
  const amountProps = useScanProof(typed.amount ?? '', (text) => setValue('amount', text));
  return (
    <>
      <Field
        {...referenceProps}
        control={control}
        name="reference"
        label="Reference"
        placeholder="Type it, or paste the whole message"
        autoCapitalize="characters"
      />
      <AmountField {...amountProps} control={control} name="amount" label="Amount received" />
      <Hint>
        Recorded, not verified: the app collects no money. To split the payment, enter less than is
        due.
      </Hint>
      <Button label="Record mobile money" busy={busy} onPress={record} />
      {repeat && (
        <Dialog
          title="This reference was used before"
          message={`${repeat.tender.reference} is already on ${repeat.where}. Check that the message is a new one. A manager will see the repeat.`}
          onCancel={() => setRepeat(undefined)}
        >
          <Button
            look="outlined"
            label="Record it again"
            onPress={() => {
              setRepeat(undefined);
              take(repeat.tender);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
