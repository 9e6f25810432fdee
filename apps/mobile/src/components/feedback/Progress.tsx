import { View } from 'react-native';

import { useColours } from '@/theme';

import { Hint } from '../Text';

/** `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const colours = useColours();
  const percent = Math.round(share * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={{ gap: 4 }}>
      <Hint>{label}</Hint>
      <View style={{ borderRadius: 4, overflow: 'hidden', backgroundColor: colours.quietFill }}>
        <View style={{ height: 8, width: `${percent}%`, backgroundColor: colours.accent }} />
      </View>
    </View>
  );
}
