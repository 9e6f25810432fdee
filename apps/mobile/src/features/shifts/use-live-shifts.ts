import { shiftsApi, type ShiftSummary } from '@companion/core';

import { useRead } from '@/providers/reads';
import { useCan, useTill } from '@/providers/workspace';

interface LiveShifts {
  /** Those whose drawers this member may pay back from: their own, or any for a manager. */
  paying: ShiftSummary[];
  /** False until it is known. */
  isClosed: (shiftId: string) => boolean;
}

export function useLiveShifts(): LiveShifts {
  const own = useTill(({ ledger }) => ledger.usage.terms);
  const [manages, sells] = [useCan('pos.manage'), useCan('pos.sell')];
  const enabled = manages || sells;
  const registers = useRead(shiftsApi.registers, { query: { limit: 200 } }, { enabled }).value;
  const others = (registers?.items ?? []).flatMap(({ liveShift }) =>
    liveShift && liveShift.id !== own?.id ? liveShift : [],
  );
  const live = own ? [own, ...others] : others;
  return {
    paying: live.filter((shift) => manages || shift === own),
    isClosed: (shiftId) => registers?.nextCursor === null && !live.some(({ id }) => id === shiftId),
  };
}
