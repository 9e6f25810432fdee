import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice, Pill } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/Toasts';
import { needsConnection } from '@/components/form/FormSheet';
import { Card } from '@/components/layout/Card';
import { useChoice } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { Hint, Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import { unsentStatus } from './words';

import type { WorkRecord } from '@companion/till';

export function UnsentCapture({ unsent }: { unsent: WorkRecord }) {
  const { sync, work } = useWorkspace().till;
  const { choose } = useChoice();
  const online = useOnline();
  const toast = useToast();
  const sending = useTill((till) => !!till.sync.progress);
  const [discarding, setDiscarding] = useState(false);

  async function discard(): Promise<void> {
    choose(undefined);
    toast((await work.drop(unsent.id)) ? 'Capture discarded' : 'It could not be discarded');
  }
  return (
    <Page title="Capture" aside={<Pill {...unsentStatus(unsent)} />}>
      <Card>
        <Text size="strong">{unsent.title}</Text>
        <Hint>The file is kept on this device until it has been uploaded.</Hint>
      </Card>
      <Notice>{unsent.lastError}</Notice>
      <Button
        icon="refresh"
        label="Retry"
        busy={sending}
        reason={!online && `${needsConnection('Uploading')} It starts by itself once there is one.`}
        onPress={() => sync.run()}
      />
      <Button
        look="danger"
        label="Discard"
        disabled={sending}
        onPress={() => setDiscarding(true)}
      />
      {discarding && (
        <Dialog
          title="Discard this capture?"
          message="Its file is removed from this app, and cannot be brought back."
          onCancel={() => setDiscarding(false)}
        >
          <Button look="danger" label="Discard capture" disabled={sending} onPress={discard} />
        </Dialog>
      )}
    </Page>
  );
}
