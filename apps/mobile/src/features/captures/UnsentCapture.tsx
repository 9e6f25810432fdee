import { Button } from '@/components/Button';
import { DiscardButton } from '@/components/DiscardButton';
import { Notice, Pill, uploadStatus } from '@/components/feedback/Notice';
import { needsConnection } from '@/components/form/FormSheet';
import { Card } from '@/components/layout/Card';
import { useChoice } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { Hint, Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import type { WorkRecord } from '@companion/till';

export function UnsentCapture({ unsent }: { unsent: WorkRecord }) {
  const { sync, work } = useWorkspace().till;
  const { choose } = useChoice();
  const online = useOnline();
  const sending = useTill((till) => !!till.sync.progress);

  function discard(): Promise<boolean> {
    choose(undefined);
    return work.drop(unsent.id);
  }
  return (
    <Page title="Capture" aside={<Pill {...uploadStatus(unsent)} />}>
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
      <DiscardButton
        title="Discard this capture?"
        action="Discard capture"
        disabled={sending}
        discard={discard}
      />
    </Page>
  );
}
