import {
  capturesApi,
  checksOf,
  describeFailure,
  fail,
  formatMoment,
  type Capture,
} from '@companion/core';

import { Loaded, LoadedPage } from '@/components/feedback/Loaded';
import { Notice, Pill, statusOf } from '@/components/feedback/Notice';
import { needsConnection } from '@/components/form/FormSheet';
import { Card, Fact } from '@/components/layout/Card';
import { Group, GroupRow } from '@/components/layout/Group';
import { ShareButton } from '@/components/ShareButton';
import { useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';
import { shareFile } from '@/services/sharing';
import { useOnline } from '@/stores/connection';

import { Picture } from './Picture';
import { useScanWatch } from './use-scan-watch';
import { describeFile, FILE_TYPES, TONES } from './words';

const OUTCOMES = { passed: 'good', failed: 'bad', not_run: 'quiet' } as const;

function progressOf({ status, scanDelayed, decisionNote }: Capture): string {
  if (scanDelayed) return 'The scan could not finish. It will be tried again.';
  if (status === 'uploaded' || status === 'scanning') return 'It is being checked before review.';
  if (status === 'in_review') return 'It is waiting for a reviewer, on the website.';
  return decisionNote ?? '';
}

const Checks = ({ capture }: { capture: Capture }) => (
  <Group title="Checks">
    {checksOf(capture).map(({ title, outcome }) => (
      <GroupRow key={title} title={title}>
        <Pill {...statusOf(outcome, OUTCOMES)} />
      </GroupRow>
    ))}
  </Group>
);

function StoredPicture({ capture: { id, type } }: { capture: Capture }) {
  const file = useRead(capturesApi.file, { params: { id } });
  return <Loaded read={file}>{(bytes) => <Picture type={type} bytes={bytes} />}</Loaded>;
}

function ShareFile({ capture: { id, type } }: { capture: Capture }) {
  const { api } = useWorkspace();
  const online = useOnline();
  async function share() {
    const file = await api.attempt(capturesApi.file, { params: { id } });
    if (!file.ok) return fail(describeFailure(file.problem));
    const name = `capture-${id.slice(-8)}.${FILE_TYPES[type].extension}`;
    return shareFile({ name, type, bytes: file.value });
  }
  return (
    <ShareButton label="Share the file" reason={!online && needsConnection('This')} share={share} />
  );
}

export function CaptureDetail({ id }: { id: string }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const read = useRead(capturesApi.get, { params: { id } });
  useScanWatch(read.value && [read.value], read.refresh);
  return (
    <LoadedPage
      title="Capture"
      read={read}
      aside={({ status }) => <Pill {...statusOf(status, TONES)} />}
    >
      {(capture) => (
        <>
          <Notice tone={TONES[capture.status]}>{progressOf(capture)}</Notice>
          {!!capture.filePath && capture.type !== 'application/pdf' && (
            <StoredPicture capture={capture} />
          )}
          <Card>
            <Fact label="Note">{capture.note}</Fact>
            <Fact label="File">{describeFile(capture.type, capture.size)}</Fact>
            <Fact label="Sent by">{capture.uploadedByName}</Fact>
            <Fact label="Sent">{formatMoment(capture.createdAt, timeZone)}</Fact>
            <Fact label="Reviewed by">{capture.decidedByName}</Fact>
          </Card>
          {!!capture.filePath && <ShareFile capture={capture} />}
          <Checks capture={capture} />
        </>
      )}
    </LoadedPage>
  );
}
