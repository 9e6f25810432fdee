import { invoiceTotals, LIMITS, type InvoiceDraftLine } from '@companion/core';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Labelled } from '@/components/form/Input';
import { Card, Rule } from '@/components/layout/Card';

import { Totals } from './Document';
import { Lines } from './Lines';
import { LineSheet } from './LineSheet';

import type { Draft } from './draft';

interface Props {
  control: Control<Draft, unknown, Draft>;
  /** The name of the form that it is part of. */
  formName: string;
}

/** Only the line that is being edited has inputs. */
export function LinesField({ control, formName }: Props) {
  const { field, fieldState } = useController({ control, name: 'lines' });
  const [editing, setEditing] = useState<number>();
  const lines = field.value;
  const { subtotal, tax, total } = invoiceTotals(lines);

  function replace(index: number, line?: InvoiceDraftLine): void {
    field.onChange([...lines.slice(0, index), ...(line ? [line] : []), ...lines.slice(index + 1)]);
    setEditing(undefined);
  }
  return (
    <Labelled label="Lines" error={fieldState.error?.message}>
      <Card>
        {lines.length > 0 && <Lines lines={lines} onPress={setEditing} />}
        <Button
          look="outlined"
          icon="add"
          label="Add a line"
          reason={lines.length >= LIMITS.lines && `An invoice holds at most ${LIMITS.lines} lines.`}
          onPress={() => setEditing(lines.length)}
        />
        <Rule />
        <Totals subtotal={subtotal} tax={tax} total={total} />
      </Card>
      {editing !== undefined && (
        <LineSheet
          name={`${formName}-line-${editing}`}
          line={lines[editing]}
          usualRate={lines.at(-1)?.taxRate ?? '0'}
          onSave={(line) => replace(editing, line)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Labelled>
  );
}
