import { useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { ChooserInput, Labelled } from '@/components/form/Input';
import { ItemCard } from '@/components/layout/ItemCard';
import { CustomerPicker } from '@/components/pickers/CustomerPicker';
import { newId } from '@/services/ids';

import { useQueued } from './queue';

import type { Draft } from './draft';

type Props = Pick<UseFormReturn<Draft, unknown, Draft>, 'control' | 'setValue' | 'clearErrors'>;

export function CustomerField({ control, setValue, clearErrors }: Props) {
  const { field, fieldState } = useController({ control, name: 'customerId' });
  const { name, isNew } = useWatch({ control, name: 'customer' });
  const [picking, setPicking] = useState(false);
  // Customers added by drafts that are still queued are offered too, so that none is added twice.
  const unsent = new Map(
    useQueued()
      .filter(({ draft }) => draft.customer.isNew)
      .map(({ draft }) => [draft.customerId, draft.customer]),
  );

  function pick(id: string, customer: Draft['customer']): void {
    setValue('customer', customer, { shouldDirty: true });
    clearErrors('customer');
    field.onChange(id);
    setPicking(false);
  }
  return (
    <>
      <Labelled label="Customer" error={fieldState.error?.message}>
        <ChooserInput
          label="Customer"
          value={isNew ? 'A new customer' : name}
          placeholder="Choose or add one"
          onPress={() => setPicking(true)}
        />
      </Labelled>
      {isNew && (
        <>
          <Field
            control={control}
            name="customer.name"
            label="Customer's name"
            autoCapitalize="words"
          />
          <Field
            control={control}
            name="customer.email"
            label="Customer's email (optional)"
            inputMode="email"
          />
        </>
      )}
      {picking && (
        <CustomerPicker
          onPick={({ id, ...known }) =>
            pick(id, { name: known.name, email: known.email ?? '', isNew: false })
          }
          onClose={() => setPicking(false)}
        >
          <Button
            look="outlined"
            icon="person-add-outline"
            label="Add a new customer"
            onPress={() => pick(newId(), { name: '', email: '', isNew: true })}
          />
          {[...unsent].map(([id, customer]) => (
            <ItemCard
              key={id}
              title={customer.name}
              subtitle="Added on this device"
              onPress={() => pick(id, customer)}
            />
          ))}
        </CustomerPicker>
      )}
    </>
  );
}
