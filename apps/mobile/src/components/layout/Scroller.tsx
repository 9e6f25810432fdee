import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { ScrollViewProps } from 'react-native';

/** Keeps the focused field, and the error beneath it, above the keyboard. */
export const Scroller = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={48} {...props} />
);
