import { View } from 'react-native';

import { useColours, type Tone } from '@/theme';

import { Text } from '../Text';

export function Notice({ tone = 'bad', children }: { tone?: Tone; children?: string }) {
  const colours = useColours();
  if (!children) return null;
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={{
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: 12,
        backgroundColor: colours[`${tone}Fill`],
      }}
    >
      <Text size="small" colour={tone}>
        {children}
      </Text>
    </View>
  );
}

export function Pill({ tone, children }: { tone: Tone; children: string }) {
  const colours = useColours();
  return (
    <View
      style={{
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: 999,
        backgroundColor: colours[`${tone}Fill`],
      }}
    >
      <Text size="label" colour={tone}>
        {children}
      </Text>
    </View>
  );
}
