import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import { DateField, Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { useToday } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import { CustomerField } from './CustomerField';
import { blankDraft, draftForm, type Draft } from './draft';
import { LinesField } from './LinesField';
import { useSaveDraft } from './queue';

import type { Result } from '@companion/core';

interface Props {
  /** Absent for a new invoice. */
  draft?: Draft;
  onSaved: (id: string) => void;
  onClose: () => void;
}

/** The fields at fault may be far above the button. */
function Faults({ control }: { control: Control<Draft, unknown, Draft> }) {
  const { errors } = useFormState({ control });
  return (
    <Notice>{Object.keys(errors).length > 0 && 'Correct what is marked above, then save.'}</Notice>
  );
}

export function Editor({ draft, onSaved, onClose }: Props) {
  const today = useToday();
  const [defaults] = useState(() => draft ?? blankDraft(today));
  const saveDraft = useSaveDraft();
  const online = useOnline();
  const name = `invoice-${draft?.id ?? 'new'}`;

  async function save(values: Draft): Promise<Result<unknown>> {
    const outcome = await saveDraft(values);
    if (outcome.ok) onSaved(values.id);
    return outcome;
  }
  return (
    <FormSheet
      name={name}
      title={draft ? 'Edit draft' : 'New invoice'}
      action="Save draft"
      done={online ? 'Draft saved.' : 'Draft saved on this device.'}
      schema={draftForm}
      defaults={defaults}
      save={save}
      onClose={onClose}
    >
      {({ control, setValue, clearErrors }) => (
        <>
          <CustomerField control={control} setValue={setValue} clearErrors={clearErrors} />
          <DateField control={control} name="issueDate" label="Issue date" />
          <DateField control={control} name="dueDate" label="Due date" />
          <LinesField control={control} formName={name} />
          <Field control={control} name="note" label="Note (optional)" multiline />
          <Faults control={control} />
        </>
      )}
    </FormSheet>
  );
}
