import { invoicesApi } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useChoice } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { Hint } from '@/components/Text';
import { useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';

import { Document } from './Document';
import { freshIdentity, type Draft } from './draft';
import { useSaveDraft } from './queue';

/** The ways out for changes that the server would not take. None loses them without a question. */
export function FailedUpload({ draft, problem }: { draft: Draft; problem: string }) {
  const { till } = useWorkspace();
  const { choose } = useChoice();
  const saveDraft = useSaveDraft();
  const theirs = useRead(invoicesApi.get, { params: { id: draft.id } }).value;
  const [comparing, setComparing] = useState(false);
  const [unsaved, setUnsaved] = useState<string>();
  const [busy, setBusy] = useState(false);
  const changed = theirs && (theirs.revision !== draft.revision || theirs.status !== 'draft');

  async function queue(next: Draft): Promise<void> {
    setComparing(false);
    setBusy(true);
    const outcome = await saveDraft(next);
    setUnsaved(outcome.ok ? undefined : outcome.problem);
    if (outcome.ok && next.id !== draft.id) {
      choose(next.id);
      await till.work.drop(draft.id);
    }
    setBusy(false);
  }
  return (
    <>
      <Notice>{`${problem} Your version is kept on this device, and shown below.`}</Notice>
      {changed ? (
        <Button label="See the other version" onPress={() => setComparing(true)} />
      ) : (
        <Button label="Try again" disabled={busy} onPress={() => queue(draft)} />
      )}
      <Button
        look="outlined"
        label="Save mine as a new draft"
        disabled={busy}
        onPress={() => queue({ ...draft, ...freshIdentity() })}
      />
      <Notice>{unsaved}</Notice>
      {comparing && theirs && (
        <Sheet title="The other version" onClose={() => setComparing(false)}>
          <Page>
            <Hint>This is the invoice as everyone else sees it.</Hint>
            <Document invoice={theirs} />
            <Button
              look="danger"
              label="Replace it with mine"
              reason={theirs.status !== 'draft' && 'It has been issued, and can no longer change.'}
              onPress={() => queue({ ...draft, revision: theirs.revision })}
            />
          </Page>
        </Sheet>
      )}
    </>
  );
}
