import { cashMovement, describeRefusal, fail } from '@companion/core';

import { AmountField, Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { amountText } from '@/components/form/typed';
import { Hint } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

export function CashMovement({ direction, onClose }: { direction: 'in' | 'out'; onClose(): void }) {
  const { till, membership } = useWorkspace();
  const amount = amountText(membership.tenant).pipe(cashMovement.shape.amount);
  return (
    <FormSheet
      title={`Cash ${direction}`}
      action={`Record cash ${direction}`}
      done={`Cash ${direction} is recorded.`}
      name={`cash-${direction}`}
      schema={cashMovement.pick({ reason: true }).extend({ amount })}
      defaults={{ amount: '', reason: '' }}
      save={async (values) => {
        const outcome = await till.moveCash({ direction, ...values });
        return outcome.ok ? outcome : fail(describeRefusal(outcome.problem));
      }}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <AmountField control={control} name="amount" label="Amount" />
          <Field control={control} name="reason" label="Reason" autoCapitalize="sentences" />
          <Hint>It changes the cash expected at closing, and cannot be edited afterwards.</Hint>
        </>
      )}
    </FormSheet>
  );
}
