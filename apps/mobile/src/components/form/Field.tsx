import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useWorkspace } from '@/providers/workspace';

import { DateInput } from './DateInput';
import { Input, Labelled, type InputProps } from './Input';
import { Group, SwitchRow } from '../layout/Group';
import { Segments } from '../Segments';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

export function Field<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...input
}: Bound<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} error={error?.message}>
      <Input ref={ref} aria-label={label} value={value} onChangeText={onChange} {...input} />
    </Labelled>
  );
}

/** Its schema is `amountText`. The label gains the currency. */
export function AmountField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & InputProps,
) {
  const { currency } = useWorkspace().membership.tenant;
  return <Field inputMode="decimal" {...props} label={`${props.label} (${currency})`} />;
}

export function DateField<Values extends FieldValues, Output>(props: Bound<Values, Output>) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={props.label} error={fieldState.error?.message}>
      <DateInput label={props.label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function ChoiceField<Values extends FieldValues, Output, Option extends string>(
  props: Bound<Values, Output> & {
    options: readonly Option[];
    nameOf?: (option: Option) => string;
  },
) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={props.label} error={fieldState.error?.message}>
      <Segments<Option> {...props} chosen={field.value} choose={field.onChange} />
    </Labelled>
  );
}

export function SwitchField<Values extends FieldValues, Output>(props: Bound<Values, Output>) {
  const { field } = useController(props);
  return (
    <Group>
      <SwitchRow title={props.label} value={field.value} onChange={field.onChange} />
    </Group>
  );
}
