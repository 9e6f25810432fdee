import { Button } from '@/components/Button';
import { DiscardButton } from '@/components/DiscardButton';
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
  const label = revision ? 'Discard my changes' : 'Discard draft';
  function discard(): Promise<boolean> {
    if (!revision) choose(undefined);
    return till.work.drop(id);
  }
  return <DiscardButton label={label} title={`${label}?`} action="Discard" discard={discard} />;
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
