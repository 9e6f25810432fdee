import { Input, Labelled } from '@/components/form/Input';
import { LocationChooser } from '@/features/stock';

import type { Faults } from './draft';
import type { Editing } from './use-draft';

export function DraftFields({ editing, faults }: { editing: Editing; faults?: Faults }) {
  const { draft, change } = editing;
  const transfer = draft.type === 'transfer_request';
  const source = transfer ? 'From' : 'Location';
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
          onChangeText={(note) => change({ ...draft, note })}
        />
      </Labelled>
    </>
  );
}
