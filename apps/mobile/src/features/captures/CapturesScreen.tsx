import { capturesApi, formatMoment } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice, statusOf } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { useList } from '@/providers/reads';
import { useCan, useWork, useWorkspace } from '@/providers/workspace';

import { CaptureDetail } from './CaptureDetail';
import { NewCapture } from './NewCapture';
import { UnsentCapture } from './UnsentCapture';
import { useScanWatch } from './use-scan-watch';
import { CAPTURE_WORK, FILE_TYPES, TONES, unsentStatus } from './words';

export function CapturesScreen() {
  const { timeZone } = useWorkspace().membership.tenant;
  const { chosen, choose } = useChoice();
  const [capturing, setCapturing] = useState(false);
  const unsent = useWork(CAPTURE_WORK);
  const listing = useList(capturesApi.list, {});
  useScanWatch(listing.value, listing.refresh);
  const opens = (id: string) => ({ selected: id === chosen, onPress: () => choose(id) });

  const list = (
    <List
      title="Captures"
      aside={
        useCan('capture.create') && (
          <Button compact icon="add" label="New" onPress={() => setCapturing(true)} />
        )
      }
      listing={listing}
      empty={{ icon: 'camera-outline', message: 'No captures yet – photograph a bill or receipt.' }}
      local={unsent.map((work) => (
        <ItemCard
          key={work.id}
          title={work.title}
          subtitle="On this device only"
          status={unsentStatus(work)}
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
      {capturing && <NewCapture onClose={() => setCapturing(false)} />}
    </>
  );
}
