import { plural, warehouseApi, type Result } from '@companion/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardButton } from '@/components/DiscardButton';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/Toasts';
import { needsConnection } from '@/components/form/FormSheet';
import { Row, Rule } from '@/components/layout/Card';
import { useChoice } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { useWrite } from '@/providers/writes';
import { useOnline } from '@/stores/connection';

import { toSubmission, type Draft, type Faults } from './draft';
import { DraftForm } from './DraftForm';
import { useDraft } from './use-draft';
import { TYPES } from './words';

const firstOf = ({ fields, lineIds }: Faults): string =>
  Object.values(fields)[0] ?? `Correct the quantity on ${plural(lineIds.size, 'line')}.`;

export function DraftEditor({ stored }: { stored: Draft }) {
  const editing = useDraft(stored);
  const write = useWrite(warehouseApi.submit, `submit-${stored.id}`, true);
  const { choose } = useChoice();
  const online = useOnline();
  const toast = useToast();
  const [checked, setChecked] = useState(false);
  const [only, setOnly] = useState<Set<string>>();
  const [refusal, setRefusal] = useState<string>();
  const verdict = checked ? toSubmission(editing.draft) : undefined;
  const faults = verdict && !verdict.ok ? verdict.problem : undefined;
  // What may have reached the server cannot be edited: its id would be refused from then on.
  const frozen = write.busy || write.unsettled;

  async function conclude(outcome?: Result<unknown>): Promise<void> {
    if (!outcome?.ok) return setRefusal(outcome?.problem);
    toast('Document submitted.');
    await editing.drop();
  }
  async function submit(): Promise<void> {
    setRefusal(undefined);
    if (write.unsettled) return conclude(await write.settle());
    const body = toSubmission(editing.current());
    setChecked(!body.ok);
    setOnly(body.ok || body.problem.lineIds.size === 0 ? undefined : body.problem.lineIds);
    if (body.ok) await conclude(await write.send({ body: body.value }));
  }
  function discard(): Promise<boolean> {
    choose(undefined);
    return editing.drop();
  }

  return (
    <View style={{ flex: 1 }}>
      {frozen ? (
        <Page title={TYPES[stored.type].name}>
          <Notice tone="waiting">
            {write.busy
              ? 'Submitting…'
              : "This was sent, but the server's answer did not arrive. Checking again cannot submit it twice."}
          </Notice>
        </Page>
      ) : (
        <DraftForm
          editing={editing}
          faults={faults}
          only={only}
          showAll={() => setOnly(undefined)}
        />
      )}
      <Rule />
      <View style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16, gap: 8 }}>
        <Notice>{editing.problem ?? (faults ? firstOf(faults) : refusal)}</Notice>
        <Text size="label" colour="quiet">
          {editing.saved
            ? 'Saved on this device only.'
            : editing.problem
              ? 'Not saved.'
              : 'Saving…'}
          {!online && ` ${needsConnection('Submitting')}`}
        </Text>
        <Row style={{ gap: 8 }}>
          <DiscardButton
            title="Discard this draft?"
            action="Discard draft"
            disabled={frozen}
            discard={discard}
          />
          <Button
            grow
            label={write.unsettled ? 'Check again' : 'Submit'}
            busy={write.busy}
            disabled={!online}
            onPress={submit}
          />
        </Row>
      </View>
    </View>
  );
}
