import { describeRefusal, field, refundRequest, type ShiftSummary } from '@companion/core';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField, Field } from '@/components/form/Field';
import { Hint } from '@/components/Text';

export const paidBackBy = z
  .object({
    ...refundRequest.pick({ shiftId: true, method: true }).shape,
    reference: field.text(64),
  })
  .refine(({ method, reference }) => method === 'cash' || reference, {
    path: ['reference'],
    message: describeRefusal({ code: 'reference_required' }),
  });

export const NO_DRAWER = 'Money is paid back from a live shift. Prepare one first.';

export const firstDrawer = ([shift]: ShiftSummary[]): z.input<typeof paidBackBy> => ({
  shiftId: shift?.id ?? '',
  method: 'cash',
  reference: '',
});

interface Props<Values extends z.input<typeof paidBackBy>, Output> {
  control: Control<Values, unknown, Output>;
  shifts: ShiftSummary[];
  names: Record<keyof z.input<typeof paidBackBy>, Path<Values>>;
}

export const PAID_BACK_FIELDS = {
  shiftId: 'shiftId',
  method: 'method',
  reference: 'reference',
} as const;

/** How money goes back to a customer, and from whose drawer. */
export function PaidBackBy<Values extends z.input<typeof paidBackBy>, Output>({
  control,
  shifts,
  names,
}: Props<Values, Output>) {
  const method = useWatch({ control, name: names.method });
  const shiftId = useWatch({ control, name: names.shiftId });
  const only = shifts.length === 1 ? shifts[0] : undefined;
  return (
    <>
      <ChoiceField
        control={control}
        name={names.method}
        label="Paid back by"
        options={['cash', 'mobile_money']}
      />
      {method !== 'cash' && <Field control={control} name={names.reference} label="Reference" />}
      {only?.id === shiftId ? (
        <Hint>{`It is paid from the shift on ${only?.registerName}.`}</Hint>
      ) : (
        <ChoiceField
          control={control}
          name={names.shiftId}
          label="From the shift on"
          options={shifts.map(({ id }) => id)}
          nameOf={(chosen) => shifts.find(({ id }) => id === chosen)?.registerName ?? ''}
        />
      )}
    </>
  );
}
