import { useState } from 'react';

import { ListDetail, useChoice, useCreating } from '@/components/layout/ListDetail';
import { useCan } from '@/providers/workspace';

import { Editor } from './Editor';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceList } from './InvoiceList';
import { useQueued } from './queue';
import { QueuedDetail } from './QueuedDetail';

import type { Draft } from './draft';

/** The editor lives here, so that an upload which finishes beneath it does not close it. */
export function InvoicesScreen() {
  const [creating, setCreating] = useCreating();
  const [editing, setEditing] = useState<Draft>();
  const { choose } = useChoice();
  const queued = useQueued();
  const mayDraft = useCan('invoice.draft');

  function detail(id: string) {
    const unsent = queued.find(({ draft }) => draft.id === id);
    return unsent ? (
      <QueuedDetail queued={unsent} onEdit={setEditing} />
    ) : (
      <InvoiceDetail id={id} onEdit={setEditing} />
    );
  }
  return (
    <>
      <ListDetail
        hint="Choose an invoice."
        list={
          <InvoiceList queued={queued} onNew={mayDraft ? () => setCreating(true) : undefined} />
        }
        detail={detail}
      />
      {mayDraft && creating && <Editor onSaved={choose} onClose={() => setCreating(false)} />}
      {editing && <Editor draft={editing} onSaved={choose} onClose={() => setEditing(undefined)} />}
    </>
  );
}
