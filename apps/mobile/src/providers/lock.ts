import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { confirmOwner, coverPreview, whyNoLock } from '@/services/device-lock';
import { useUserPreference } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';

const AWAY_MS = 5 * 60_000;

/** Locks at launch, and after five minutes in the background. Signing in with a password unlocks. */
export function useDeviceLock(): { locked: boolean; unlock(): Promise<void> } {
  const signedIn = useSignedIn();
  const enabled = useUserPreference('deviceLockEnabled') && signedIn;
  const [locked, setLocked] = useState(enabled);
  if (locked && !enabled) setLocked(false);

  useEffect(() => {
    coverPreview(enabled).catch(() => undefined);
    if (!enabled) return undefined;
    let leftAt: number | undefined;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const away = Date.now() - leftAt;
      leftAt = undefined;
      // A clock that was set back hides how long the app was away.
      if (away >= AWAY_MS || away < 0) setLocked(true);
    });
    return () => listener.remove();
  }, [enabled]);

  return {
    locked,
    async unlock() {
      // The setting follows its user to devices that have nothing to unlock with.
      if ((await whyNoLock()) || (await confirmOwner())) setLocked(false);
    },
  };
}
