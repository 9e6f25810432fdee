import { formatMoment, plural, warehouseApi, type WarehouseDocSummary } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { statusOf } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Segments } from '@/components/Segments';
import { Hint } from '@/components/Text';
import { useList } from '@/providers/reads';
import { useCan, useWork, useWorkspace } from '@/providers/workspace';

import { DocumentDetail } from './DocumentDetail';
import { storedDraft, type Draft } from './draft';
import { DraftEditor } from './DraftEditor';
import { NewDraft } from './NewDraft';
import { DRAFT_WORK } from './use-draft';
import { titleOf, TONES, TYPES, whereOf } from './words';

function Documents({ drafts }: { drafts: Draft[] }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const { opens } = useChoice();
  const [filter, setFilter] = useState<'all' | WarehouseDocSummary['status']>('all');
  const [starting, setStarting] = useState(false);
  const status = filter === 'all' ? undefined : filter;
  const create = useCan('stock.draft') && { label: 'New', onPress: () => setStarting(true) };
  return (
    <>
      <List
        title="Warehouse"
        aside={create && <Button compact icon="add" {...create} />}
        listing={useList(warehouseApi.list, { query: { status } })}
        empty={{
          icon: 'file-tray-stacked-outline',
          message: status ? `Nothing is ${status}.` : 'No documents yet – start a draft.',
        }}
        local={(status ? [] : drafts).map(({ id, type, from, to, lines }) => (
          <ItemCard
            key={id}
            title={TYPES[type].name}
            subtitle={whereOf(from?.name ?? 'No location yet', to?.name)}
            status={statusOf('draft', TONES)}
            {...opens(id)}
          >
            <Hint>{plural(lines.length, 'line')} · On this device only</Hint>
          </ItemCard>
        ))}
        item={(doc) => (
          <ItemCard
            title={titleOf(doc)}
            subtitle={whereOf(doc.locationName, doc.toLocationName)}
            status={statusOf(doc.status, TONES)}
            {...opens(doc.id)}
          >
            <Hint>
              {plural(doc.lineCount, 'line')} · {formatMoment(doc.submittedAt, timeZone)}
            </Hint>
          </ItemCard>
        )}
      >
        <Segments
          label="Show"
          options={['all', 'submitted', 'posted', 'rejected']}
          chosen={filter}
          choose={setFilter}
        />
      </List>
      {starting && <NewDraft onClose={() => setStarting(false)} />}
    </>
  );
}

export function WarehouseScreen() {
  const drafts = useWork(DRAFT_WORK).flatMap(
    ({ values }) => storedDraft.safeParse(values).data ?? [],
  );
  return (
    <ListDetail
      list={<Documents drafts={drafts} />}
      hint="Choose a document."
      detail={(id) => {
        const stored = drafts.find((draft) => draft.id === id);
        return stored ? <DraftEditor stored={stored} /> : <DocumentDetail id={id} />;
      }}
    />
  );
}
