import { NO_PERMISSION } from '@companion/core';
import { router, useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Empty } from '@/components/feedback/Empty';
import { BackContext, MaskContext } from '@/components/screen-context';
import { useWorkspace } from '@/providers/workspace';
import { useUserPreference } from '@/stores/preferences';

import { Header } from './Header';
import { open } from './open';
import { isScreen, mayOpen, tabOf, type ScreenName } from './screens';

function OpenScreen({ name, children }: PropsWithChildren<{ name: ScreenName }>) {
  const { membership } = useWorkspace();
  const [revealed, setRevealed] = useState(false);
  const masked = useUserPreference('hideAmounts') && !revealed;
  const tab = tabOf(membership, name);
  const back = (): void => (router.canGoBack() ? router.back() : open(tab));
  return (
    <MaskContext value={{ masked, reveal: () => setRevealed(true) }}>
      <Header revealed={revealed} reveal={setRevealed} />
      <BackContext value={tab === name ? undefined : back}>
        <View role="main" style={{ flex: 1 }}>
          {mayOpen(membership, name) ? (
            children
          ) : (
            <Empty icon="lock-closed-outline" message={NO_PERMISSION} />
          )}
        </View>
      </BackContext>
    </MaskContext>
  );
}

/**
 * Guards a screen and gives it the header. One that is left is unmounted: its amounts are hidden
 * again, and its lists are fetched afresh on return.
 */
export function Screen({ name, children }: PropsWithChildren<{ name: string }>) {
  if (!useIsFocused()) return null;
  return isScreen(name) ? <OpenScreen name={name}>{children}</OpenScreen> : children;
}
