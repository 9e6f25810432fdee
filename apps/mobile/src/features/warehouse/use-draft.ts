import { describeRefusal, plural } from '@companion/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from '@/providers/workspace';

import { TYPES } from './words';

import type { Draft } from './draft';
import type { Till } from '@companion/till';

export const DRAFT_WORK = 'warehouse';
const SAVE_WITHIN_MS = 500;

/** It is kept with no request, so the till never uploads it. Resolves to why it failed, if it did. */
export async function keepDraft({ work }: Till, draft: Draft): Promise<string | undefined> {
  const kept = await work.keep({
    id: draft.id,
    type: DRAFT_WORK,
    title: `${TYPES[draft.type].name}, ${plural(draft.lines.length, 'line')}`,
    screen: `/warehouse?id=${draft.id}`,
    values: draft,
  });
  return kept.ok ? undefined : describeRefusal(kept.problem);
}

export interface Editing {
  draft: Draft;
  /** The draft with every change so far, for a handler that may run twice between renders. */
  current(): Draft;
  change(next: Draft): void;
  saved: boolean;
  problem?: string;
  /** Removes it from the device, once it is submitted or thrown away. */
  drop(): Promise<boolean>;
}

/** A draft being edited. It is saved shortly after each change, and on leaving. */
export function useDraft(stored: Draft): Editing {
  const { till } = useWorkspace();
  const [draft, setDraft] = useState(stored);
  const [last, setLast] = useState<{ saved?: Draft; problem?: string }>({ saved: stored });
  const latest = useRef(stored);
  const due = useRef<ReturnType<typeof setTimeout>>(undefined);
  const dropped = useRef(false);

  async function save(): Promise<void> {
    clearTimeout(due.current);
    due.current = undefined;
    if (dropped.current) return;
    const saved = latest.current;
    const problem = await keepDraft(till, saved);
    setLast(problem ? { problem } : { saved });
  }
  const saveOnLeaving = useEffectEvent(() => {
    if (latest.current !== last.saved) void save();
  });
  useEffect(() => {
    const background = AppState.addEventListener('change', () => saveOnLeaving());
    return () => {
      background.remove();
      saveOnLeaving();
    };
  }, []);

  return {
    draft,
    current: () => latest.current,
    change(next) {
      latest.current = next;
      setDraft(next);
      if (!due.current) due.current = setTimeout(save, SAVE_WITHIN_MS);
    },
    saved: draft === last.saved,
    problem: last.problem,
    async drop() {
      dropped.current = true;
      dropped.current = await till.work.drop(stored.id);
      if (!dropped.current) setLast({ problem: describeRefusal({ code: 'storage' }) });
      return dropped.current;
    },
  };
}
