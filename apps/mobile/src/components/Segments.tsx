import { sentenceCase } from '@companion/core';
import { Pressable, View } from 'react-native';

import { useColours } from '@/theme';

import { Text } from './Text';

export interface SegmentsProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  choose: (option: Option) => void;
  /** By default `mobile_money` is shown as "Mobile money". */
  nameOf?: (option: Option) => string;
}

/** Options that do not fit on one line wrap onto the next. */
export function Segments<Option extends string>(props: SegmentsProps<Option>) {
  const { label, options, chosen, choose, nameOf = sentenceCase } = props;
  const colours = useColours();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 2,
        borderRadius: 14,
        backgroundColor: colours.sunken,
      }}
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => choose(option)}
          style={({ pressed }) => ({
            flexGrow: 1,
            minHeight: 44,
            minWidth: 44,
            paddingHorizontal: 6,
            borderRadius: 12,
            alignItems: 'center',
            justifyContent: 'center',
            opacity: pressed ? 0.7 : 1,
            backgroundColor: option === chosen ? colours.lifted : undefined,
          })}
        >
          <Text
            size="small"
            colour={option === chosen ? 'action' : 'secondary'}
            style={{ fontWeight: '600' }}
          >
            {nameOf(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
