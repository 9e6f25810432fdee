import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours } from '@/theme';

import { Text } from '../Text';

import type { PropsWithChildren } from 'react';

/** A scrolling column of readable width. `alone` is for a page with no header above it. */
export function Page({
  title,
  alone,
  children,
}: PropsWithChildren<{ title: string; alone?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ flex: 1, backgroundColor: useColours().page }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{
        padding: 16,
        paddingTop: alone ? insets.top + 48 : 16,
        paddingBottom: insets.bottom + 24,
        gap: 12,
        width: '100%',
        maxWidth: 560,
        alignSelf: 'center',
      }}
    >
      <Text size={alone ? 'figure' : 'title'} role="heading">
        {title}
      </Text>
      {children}
    </ScrollView>
  );
}
