import { Text as NativeText, type TextProps } from 'react-native';

import { themedStyles, TYPE, type Colours } from '@/theme';

export interface Props extends TextProps {
  size?: keyof typeof TYPE;
  colour?: keyof Colours;
}

const useInks = themedStyles((colours) =>
  Object.fromEntries(
    Object.entries(colours).map(([role, color]) => [role, { color, flexShrink: 1, minWidth: 0 }]),
  ),
);

export function Text({ size = 'body', colour = 'text', style, ...rest }: Props) {
  return <NativeText style={[TYPE[size], useInks()[colour], style]} {...rest} />;
}

/** Small, quiet text: a date, a hint or a note. */
export const Hint = (props: Props) => <Text size="small" colour="quiet" {...props} />;
