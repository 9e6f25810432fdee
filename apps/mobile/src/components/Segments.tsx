import { Pressable, View } from 'react-native';

import { useColours } from '@/theme';

import { Text } from './Text';

interface Props<Option> {
  options: readonly Option[];
  chosen: Option;
  choose: (option: Option) => void;
}

export function Segments<Option extends string>({ options, chosen, choose }: Props<Option>) {
  const colours = useColours();
  return (
    <View
      role="radiogroup"
      style={{
        flexDirection: 'row',
        padding: 4,
        borderRadius: 16,
        backgroundColor: colours.sunken,
      }}
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => choose(option)}
          style={{
            flex: 1,
            minHeight: 44,
            borderRadius: 12,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: option === chosen ? colours.card : undefined,
          }}
        >
          <Text size="strong" colour={option === chosen ? 'action' : 'quiet'}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
