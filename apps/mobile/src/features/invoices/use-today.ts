import { businessDay } from '@companion/core';

import { useTill, useWorkspace } from '@/providers/workspace';

/** The business's day, by trusted time. */
export function useToday(): string {
  const { timeZone } = useWorkspace().membership.tenant;
  return useTill((till) => businessDay(till.now(), timeZone));
}
