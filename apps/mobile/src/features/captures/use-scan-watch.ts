import { useEffect } from 'react';

import { useOnline } from '@/stores/connection';

import type { Capture } from '@companion/core';

const SCANNING_MS = 2000;
const DELAYED_MS = 15_000;

/** Calls `refresh` again and again, for as long as any of the captures awaits its scan. */
export function useScanWatch(captures: Capture[] = [], refresh: () => Promise<unknown>): void {
  const waiting = captures.filter(({ status }) => status === 'uploaded' || status === 'scanning');
  const pause = waiting.every(({ scanDelayed }) => scanDelayed) ? DELAYED_MS : SCANNING_MS;
  const watching = useOnline() && waiting.length > 0;
  useEffect(() => {
    if (!watching) return undefined;
    let asking = false;
    const timer = setInterval(() => {
      // A refresh cancels the one before it, so on a slow network none would finish.
      if (asking) return;
      asking = true;
      void refresh().finally(() => (asking = false));
    }, pause);
    return () => clearInterval(timer);
  }, [watching, pause, refresh]);
}
