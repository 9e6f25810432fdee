import {
  describeRefusal,
  field,
  ok,
  parseAmount,
  plainAmount,
  type SaleLine,
} from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { use } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AmountLine, useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { AmountField, Field } from '@/components/form/Field';
import { quantityText, typedAs } from '@/components/form/typed';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { MaskContext } from '@/components/screen-context';
import { Hint } from '@/components/Text';
import { useCan, useWorkspace } from '@/providers/workspace';

interface Props {
  index: number;
  line: SaleLine;
  onClose: () => void;
}

/** A typed or fractional quantity, and a discount with its reason. */
export function LineEditor({ index, line, onClose }: Props) {
  const { till, membership } = useWorkspace();
  const { tenant } = membership;
  const money = useMoney();
  const { masked } = use(MaskContext);
  const mayDiscount = useCan('pos.discount');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({
        qty: quantityText,
        discount: typedAs((text) => (text.trim() ? parseAmount(text, tenant) : ok(0))),
        discountReason: field.text(200),
      }),
    ),
    defaultValues: {
      qty: line.qty,
      discount: line.discount && mayDiscount ? plainAmount(line.discount, tenant) : '',
      discountReason: line.discountReason ?? '',
    },
  });

  function apply(edit: Parameters<typeof till.ringing.edit>[1]): void {
    const refusal = till.ringing.edit(index, edit);
    if (!refusal) return onClose();
    const at = refusal.code === 'discount_reason' ? 'discountReason' : 'root';
    setError(at, { message: describeRefusal(refusal, money) });
  }
  const save = handleSubmit(apply);
  return (
    <Sheet title={line.name} onClose={onClose}>
      <Page>
        <AmountLine label="Price, tax included" value={line.unitPrice} />
        <Field
          control={control}
          name="qty"
          label="Quantity"
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
        />
        {mayDiscount ? (
          <>
            <AmountField
              control={control}
              name="discount"
              label="Discount off the line"
              secureTextEntry={masked && !!line.discount}
            />
            <Field
              control={control}
              name="discountReason"
              label="Reason for the discount"
              autoCapitalize="sentences"
            />
          </>
        ) : (
          <Hint>Discounts need a permission that you don&apos;t have.</Hint>
        )}
        <Notice>{formState.errors.root?.message}</Notice>
        <Button label="Save" onPress={save} />
        <Button look="danger" label="Remove from the cart" onPress={() => apply({ qty: '0' })} />
      </Page>
    </Sheet>
  );
}
