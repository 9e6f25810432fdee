import { describeRefusal } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice, Pill } from '@/components/feedback/Notice';
import { useChoice } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { useWorkspace } from '@/providers/workspace';

import { Document } from './Document';
import { FailedUpload } from './FailedUpload';
import { PdfButton } from './PdfButton';

import type { Draft } from './draft';
import type { Queued } from './queue';

function Discard({ draft: { id, revision } }: { draft: Draft }) {
  const { till } = useWorkspace();
  const { choose } = useChoice();
  const [state, setState] = useState<'ready' | 'asking' | 'failed'>('ready');
  const label = revision ? 'Discard my changes' : 'Discard draft';

  async function discard(): Promise<void> {
    if (!(await till.work.drop(id))) setState('failed');
    else if (!revision) choose(undefined);
  }
  return (
    <>
      <Button look="danger" label={label} onPress={() => setState('asking')} />
      <Notice>{state === 'failed' && describeRefusal({ code: 'storage' })}</Notice>
      {state === 'asking' && (
        <Dialog
          title={`${label}?`}
          message="What has not been uploaded is only on this device, and cannot be brought back."
          onCancel={() => setState('ready')}
        >
          <Button look="danger" label="Discard" onPress={discard} />
        </Dialog>
      )}
    </>
  );
}

export function QueuedDetail({ queued, onEdit }: { queued: Queued; onEdit(draft: Draft): void }) {
  const { draft, invoice, status, problem } = queued;
  return (
    <Page title="Draft invoice" aside={<Pill {...status} />}>
      {problem ? (
        <FailedUpload draft={draft} problem={problem} />
      ) : (
        <Notice tone="waiting">
          Saved on this device. It uploads by itself when connected, and can then be issued.
        </Notice>
      )}
      <Document invoice={invoice} />
      <Button
        look="outlined"
        icon="create-outline"
        label="Edit draft"
        onPress={() => onEdit(draft)}
      />
      <PdfButton invoice={invoice} />
      <Discard draft={draft} />
    </Page>
  );
}
