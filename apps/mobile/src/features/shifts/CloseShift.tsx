import { describeRefusal, fail, plural, type Result } from '@companion/core';
import { z } from 'zod';

import { Notice } from '@/components/feedback/Notice';
import { AmountField, ChoiceField } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { amountText } from '@/components/form/typed';
import { Text } from '@/components/Text';
import { open } from '@/navigation/open';
import { useTill, useWorkspace } from '@/providers/workspace';

/** The cashier counts the drawer before seeing the expected figure. */
export function CloseShift({ shiftId, onClose }: { shiftId: string; onClose: () => void }) {
  const { till, membership } = useWorkspace();
  const unpaid = useTill(({ cart }) => cart.parked.length + (cart.empty ? 0 : 1));
  const held = useTill(({ cart }) =>
    [cart, ...cart.parked].some(({ tenders }) => tenders.length > 0),
  );
  const schema = z.object({
    counted: amountText(membership.tenant),
    carts: z.enum(['keep', 'discard']),
  });

  async function close({ counted, carts }: z.output<typeof schema>): Promise<Result<unknown>> {
    const outcome = await till.close(counted);
    if (!outcome.ok) return fail(describeRefusal(outcome.problem));
    if (carts === 'discard') {
      for (const { id } of till.cart.parked) till.cart.discard(id);
      till.ringing.clear();
    }
    till.selling.dismissReceipt();
    open('shifts', { id: outcome.value });
    return outcome;
  }
  return (
    <FormSheet
      title="Close the shift"
      action="Close shift"
      done="The shift is closed."
      name={`close-${shiftId}`}
      schema={schema}
      defaults={{ counted: '', carts: 'keep' }}
      save={close}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text colour="secondary">
            Count all the cash in the drawer, float included. Anything unsynced uploads first, and
            the report then shows what was expected.
          </Text>
          <AmountField control={control} name="counted" label="Cash counted" />
          <Notice tone="waiting">
            {held &&
              'Mobile money is noted on an unpaid cart. Finish that sale first, or send the money back.'}
          </Notice>
          {unpaid > 0 && (
            <ChoiceField
              control={control}
              name="carts"
              label={`${plural(unpaid, 'unpaid cart')}, parked or open`}
              options={['keep', 'discard']}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
