import { sentenceCase } from '@companion/core';
import { View } from 'react-native';

import { useColours, type Tone } from '@/theme';

import { Text } from '../Text';

import type { WorkRecord } from '@companion/till';

/** Draws nothing without a message. */
export function Notice({ tone = 'bad', children }: { tone?: Tone; children?: string | false }) {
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

export interface Status {
  tone: Tone;
  label: string;
}

/** Names a state in its own words: `in_review` becomes "In review". */
export const statusOf = <State extends string>(
  state: State,
  tones: Record<State, Tone>,
): Status => ({ tone: tones[state], label: sentenceCase(state) });

/** For a draft or file that uploads by itself. */
export const uploadStatus = ({ upload }: WorkRecord): Status =>
  upload === 'failed'
    ? { tone: 'bad', label: 'Upload failed' }
    : { tone: 'waiting', label: 'Unsynced' };

export function Pill({ tone, label }: Status) {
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
        {label}
      </Text>
    </View>
  );
}
