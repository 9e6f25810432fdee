import { useState } from 'react';

import { ChooserInput, Input, Labelled } from '@/components/form/Input';
import { LocationChooser } from '@/features/stock';

import { whereOf } from './words';

import type { Faults } from './draft';
import type { Editing } from './use-draft';

/** Once there are lines, complete fields fold into one row, which leaves a small phone room to work. */
export function DraftFields({ editing, faults }: { editing: Editing; faults?: Faults }) {
  const { draft, change } = editing;
  const transfer = draft.type === 'transfer_request';
  const source = transfer ? 'From' : 'Location';
  const [unfolded, setUnfolded] = useState(false);
  const sound = !Object.keys(faults?.fields ?? {}).length && (!transfer || draft.to);
  if (draft.from && sound && draft.lines.length > 0 && !unfolded) {
    return (
      <ChooserInput
        label="Details"
        placeholder=""
        icon="create-outline"
        value={[whereOf(draft.from.name, draft.to?.name), draft.note].filter(Boolean).join(' · ')}
        onPress={() => setUnfolded(true)}
      />
    );
  }
  return (
    <>
      <Labelled label={source} error={faults?.fields.locationId}>
        <LocationChooser
          label={source}
          chosen={draft.from}
          choose={(from) => change({ ...draft, from })}
        />
      </Labelled>
      {transfer && (
        <Labelled label="To" error={faults?.fields.toLocationId}>
          <LocationChooser label="To" chosen={draft.to} choose={(to) => change({ ...draft, to })} />
        </Labelled>
      )}
      <Labelled label="Note (optional)" error={faults?.fields.note}>
        <Input
          aria-label="Note (optional)"
          autoCapitalize="sentences"
          value={draft.note}
          onFocus={() => setUnfolded(true)}
          onChangeText={(note) => change({ ...draft, note })}
        />
      </Labelled>
    </>
  );
}
