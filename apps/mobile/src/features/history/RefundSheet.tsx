import {
  fromMilli,
  ok,
  parseQuantity,
  priceRefund,
  refundedMilli,
  refundRequest,
  salesApi,
  splitCreditRefund,
  sumOf,
  toMilli,
  type RefundRequest,
  type Sale,
  type ShiftSummary,
} from '@companion/core';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { AmountLine } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Field, SwitchField } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { typedAs } from '@/components/form/typed';
import { Card } from '@/components/layout/Card';

import { firstDrawer, PAID_BACK_FIELDS, PaidBackBy, paidBackBy } from './PaidBackBy';

const quantities = z
  .array(typedAs((text) => (text.trim() ? parseQuantity(text) : ok('0'))))
  .transform((typed): RefundRequest['lines'] =>
    typed.flatMap((qty, index) => (toMilli(qty) > 0 ? { index, qty } : [])),
  );

const schema = paidBackBy
  .safeExtend({ lines: quantities, reason: refundRequest.shape.reason, restock: z.boolean() })
  .refine(({ lines }) => lines.length > 0, {
    path: ['lines', 0],
    message: 'Enter a quantity for at least one line.',
  });

/** What is left to refund of each line. */
export function refundable(sale: Sale): string[] {
  const refunded = refundedMilli(sale);
  return sale.lines.map(({ qty }, index) => fromMilli(toMilli(qty) - (refunded.get(index) ?? 0)));
}

type Form = Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;

function Total({ control, sale }: { control: Form; sale: Sale }) {
  const wanted = quantities.safeParse(useWatch({ control, name: 'lines' })).data ?? [];
  const priced = priceRefund(sale, wanted);
  if (!priced.ok) return <Notice>{priced.problem}</Notice>;
  const amount = sumOf(priced.value.lines, (line) => line.amount);
  const { credited, paidBack } = splitCreditRefund(amount, sale.invoice?.balance ?? 0);
  return (
    <Card>
      {credited > 0 && <AmountLine label="Taken off the invoice" value={credited} />}
      <AmountLine size="strong" label="To pay back" value={paidBack} />
    </Card>
  );
}

interface Props {
  sale: Sale;
  shifts: ShiftSummary[];
  onClose: () => void;
}

export function RefundSheet({ sale, shifts, onClose }: Props) {
  const left = refundable(sale);
  return (
    <RequestSheet
      title={`Refund ${sale.receiptNumber}`}
      action="Record the refund"
      done="The refund is recorded."
      name={`refund-${sale.id}`}
      schema={schema}
      defaults={{ ...firstDrawer(shifts), lines: left.map(() => ''), reason: '', restock: true }}
      route={salesApi.refund}
      toInput={(body) => ({ params: { id: sale.id }, body })}
      onClose={onClose}
    >
      {({ control, setValue }) => (
        <>
          {sale.lines.map(({ name }, index) => (
            <Field
              key={index}
              control={control}
              name={`lines.${index}`}
              label={`${name} (${left[index]} left to refund)`}
              inputMode="decimal"
              placeholder="0"
              readOnly={left[index] === '0'}
            />
          ))}
          <Button
            compact
            look="plain"
            label="Refund everything"
            onPress={() => setValue('lines', left, { shouldDirty: true })}
          />
          <Total control={control} sale={sale} />
          <Field control={control} name="reason" label="Reason" autoCapitalize="sentences" />
          <SwitchField control={control} name="restock" label="Put the goods back in stock" />
          <PaidBackBy control={control} shifts={shifts} names={PAID_BACK_FIELDS} />
        </>
      )}
    </RequestSheet>
  );
}
