import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, Modal, Platform, View } from 'react-native';

import { useUserPreference } from '@/stores/preferences';

/** Lets an overlay tell the one beneath it to hide from screen readers, which the browser build does not do. */
const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

/** Under device lock, iOS blurs the app's first view in the switcher, but not a modal above it. */
function useVeiled(): boolean {
  const guarded = useUserPreference('deviceLockEnabled') && Platform.OS === 'ios';
  const [away, setAway] = useState(false);
  useEffect(() => {
    if (!guarded) return undefined;
    const listener = AppState.addEventListener('change', (state) => setAway(state !== 'active'));
    return () => listener.remove();
  }, [guarded]);
  return guarded && away;
}

interface Props extends PropsWithChildren {
  label: string;
  /** Called for Escape, and for Android's back key. */
  onClose: () => void;
}

/** Lies over the whole screen while it is mounted. */
export function Overlay({ label, onClose, children }: Props) {
  const [covered, setCovered] = useState(false);
  const veiled = useVeiled();
  const cover = use(CoverContext);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View collapsable={false} style={{ flex: 1, opacity: veiled ? 0 : 1 }}>
        <CoverContext value={setCovered}>{children}</CoverContext>
      </View>
    </Modal>
  );
}
