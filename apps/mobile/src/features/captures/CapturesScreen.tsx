import { capturesApi, formatMoment } from '@companion/core';

import { Button } from '@/components/Button';
import { Notice, statusOf, uploadStatus } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice, useCreating } from '@/components/layout/ListDetail';
import { useList } from '@/providers/reads';
import { useCan, useWork, useWorkspace } from '@/providers/workspace';

import { CaptureDetail } from './CaptureDetail';
import { NewCapture } from './NewCapture';
import { UnsentCapture } from './UnsentCapture';
import { useScanWatch } from './use-scan-watch';
import { CAPTURE_WORK, FILE_TYPES, TONES } from './words';

export function CapturesScreen() {
  const { timeZone } = useWorkspace().membership.tenant;
  const { opens } = useChoice();
  const [capturing, setCapturing] = useCreating();
  const mayCapture = useCan('capture.create');
  const unsent = useWork(CAPTURE_WORK);
  const listing = useList(capturesApi.list, {});
  useScanWatch(listing.value, listing.refresh);

  const list = (
    <List
      title="Captures"
      aside={
        mayCapture && <Button compact icon="add" label="New" onPress={() => setCapturing(true)} />
      }
      listing={listing}
      empty={{ icon: 'camera-outline', message: 'No captures yet – photograph a bill or receipt.' }}
      local={unsent.map((work) => (
        <ItemCard
          key={work.id}
          title={work.title}
          subtitle="On this device only"
          status={uploadStatus(work)}
          {...opens(work.id)}
        >
          <Notice>{work.lastError}</Notice>
        </ItemCard>
      ))}
      item={({ id, note, type, status, createdAt }) => (
        <ItemCard
          title={note || FILE_TYPES[type].name}
          subtitle={formatMoment(createdAt, timeZone)}
          status={statusOf(status, TONES)}
          {...opens(id)}
        />
      )}
    />
  );
  return (
    <>
      <ListDetail
        list={list}
        hint="Choose a capture."
        detail={(id) => {
          const work = unsent.find((one) => one.id === id);
          return work ? <UnsentCapture unsent={work} /> : <CaptureDetail id={id} />;
        }}
      />
      {mayCapture && capturing && <NewCapture onClose={() => setCapturing(false)} />}
    </>
  );
}
