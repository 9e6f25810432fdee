import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, useColours, type Colours } from '@/theme';

export interface Props extends TextProps {
  size?: keyof typeof TYPE;
  colour?: keyof Colours;
}

export function Text({ size = 'body', colour = 'text', style, ...rest }: Props) {
  const colours = useColours();
  return (
    <NativeText style={[TYPE[size], { color: colours[colour], flexShrink: 1 }, style]} {...rest} />
  );
}

/** Small, quiet text: a date, a hint or a note. */
export const Hint = (props: Props) => <Text size="small" colour="quiet" {...props} />;
