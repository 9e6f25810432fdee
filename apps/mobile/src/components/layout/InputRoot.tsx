import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { PropsWithChildren } from 'react';

/** What the cart sheet's gestures and the forms' keyboard handling need above them. */
export const InputRoot = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView style={{ flex: 1 }}>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);
