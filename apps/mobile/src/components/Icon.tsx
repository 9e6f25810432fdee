import Ionicons from '@expo/vector-icons/Ionicons';

import { useColours, type Colours } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: keyof Colours;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, colour = 'quiet' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[colour]} />;
}
