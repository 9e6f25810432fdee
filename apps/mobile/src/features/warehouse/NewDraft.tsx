import { catalogueApi, WAREHOUSE_DOC_TYPES, type WarehouseDocType } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { useChoice } from '@/components/layout/ListDetail';
import { useList } from '@/providers/reads';
import { LOCATIONS_PAGE } from '@/providers/upkeep';
import { useWorkspace } from '@/providers/workspace';
import { newId } from '@/services/ids';

import { keepDraft } from './use-draft';
import { TYPES } from './words';

/** Whoever has only one location is not asked for it. */
export function NewDraft({ onClose }: { onClose: () => void }) {
  const { till } = useWorkspace();
  const { choose } = useChoice();
  const [id] = useState(newId);
  const [problem, setProblem] = useState<string>();
  const [first, second] = useList(catalogueApi.locations, LOCATIONS_PAGE).value ?? [];
  const from = first && !second ? { id: first.id, name: first.name } : undefined;
  async function start(type: WarehouseDocType): Promise<void> {
    const failure = await keepDraft(till, { id, type, from, note: '', lines: [] });
    if (failure) return setProblem(failure);
    onClose();
    return choose(id);
  }
  return (
    <Dialog title="New document" onCancel={onClose}>
      {WAREHOUSE_DOC_TYPES.map((type) => (
        <Button key={type} look="outlined" label={TYPES[type].name} onPress={() => start(type)} />
      ))}
      <Notice>{problem}</Notice>
    </Dialog>
  );
}
