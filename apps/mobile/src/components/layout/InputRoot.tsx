import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours } from '@/theme';

import type { PropsWithChildren } from 'react';

/**
 * What the cart sheet's gestures and the forms' keyboard handling need above them. It also keeps
 * a phone held sideways clear of its notch and its navigation keys.
 */
export function InputRoot({ children }: PropsWithChildren) {
  const { left, right } = useSafeAreaInsets();
  const { page } = useColours();
  return (
    <GestureHandlerRootView
      style={{ flex: 1, paddingLeft: left, paddingRight: right, backgroundColor: page }}
    >
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
