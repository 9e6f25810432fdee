import {
  invoiceDraftLine,
  invoiceLineFor,
  ok,
  plainAmount,
  rateToPercent,
  type Currency,
  type InvoiceDraftLine,
} from '@companion/core';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { AmountField, Field } from '@/components/form/Field';
import { amountText, percentText, quantityText } from '@/components/form/typed';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { ProductPicker } from '@/components/pickers/ProductPicker';
import { Hint } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

const lineForm = (money: Currency) =>
  z.object({
    productId: z.string().nullable(),
    description: invoiceDraftLine.shape.description,
    qty: quantityText.pipe(invoiceDraftLine.shape.qty),
    unitPrice: amountText(money),
    taxRate: percentText,
  });

const typedLine = (line: InvoiceDraftLine, money: Currency) => ({
  productId: line.productId ?? null,
  description: line.description,
  qty: line.qty,
  unitPrice: plainAmount(line.unitPrice, money),
  taxRate: rateToPercent(line.taxRate),
});

interface Props {
  name: string;
  /** Absent for a new line. */
  line?: InvoiceDraftLine;
  /** What a new line starts with. */
  usualRate: string;
  /** Without a line, it is removed. */
  onSave: (line?: InvoiceDraftLine) => void;
  onClose: () => void;
}

export function LineSheet({ name, line, usualRate, onSave, onClose }: Props) {
  const { tenant } = useWorkspace().membership;
  const [picking, setPicking] = useState(false);
  const blank = { productId: null, description: '', qty: '1', unitPrice: '' };
  const form = useDraftForm({
    name,
    schema: lineForm(tenant),
    defaults: line ? typedLine(line, tenant) : { ...blank, taxRate: rateToPercent(usualRate) },
  });
  const { control } = form;

  function fill(picked: InvoiceDraftLine): void {
    const values = { ...typedLine(picked, tenant), qty: form.getValues('qty') };
    form.reset(values, { keepDefaultValues: true });
  }
  function remove(): void {
    form.discardDraft();
    onSave();
  }
  return (
    <Sheet title={line ? 'Edit line' : 'New line'} onClose={onClose}>
      <Page>
        {form.restoreOffer}
        <Button
          look="outlined"
          icon="cube-outline"
          label="Choose a product"
          onPress={() => setPicking(true)}
        />
        <Field
          control={control}
          name="description"
          label="Description"
          autoCapitalize="sentences"
        />
        <Field control={control} name="qty" label="Quantity" inputMode="decimal" />
        <AmountField control={control} name="unitPrice" label="Unit price" />
        <Field control={control} name="taxRate" label="Tax rate (%)" inputMode="decimal" />
        <Hint>Enter the price before tax. The invoice adds the tax.</Hint>
        <Button label="Save line" onPress={() => form.submit(async (saved) => ok(onSave(saved)))} />
        {line && <Button look="danger" label="Remove line" onPress={remove} />}
      </Page>
      {picking && (
        <ProductPicker
          onPick={(product) => fill(invoiceLineFor(product))}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
