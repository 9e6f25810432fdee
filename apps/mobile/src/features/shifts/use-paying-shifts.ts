import { shiftsApi, type ShiftSummary } from '@companion/core';

import { useRead } from '@/providers/reads';
import { useCan, useTill } from '@/providers/workspace';

/** The live shifts whose drawers this member may pay back from: their own, or any for a manager. */
export function usePayingShifts(): ShiftSummary[] {
  const own = useTill(({ ledger }) => ledger.usage.terms);
  const enabled = useCan('pos.manage');
  const registers = useRead(shiftsApi.registers, { query: { limit: 200 } }, { enabled }).value;
  const others = (registers?.items ?? []).flatMap(({ liveShift }) =>
    liveShift && liveShift.id !== own?.id ? liveShift : [],
  );
  return own ? [own, ...others] : others;
}
