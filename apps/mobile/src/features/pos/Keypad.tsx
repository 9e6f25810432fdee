import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColours } from '@/theme';

const TALL = [...'123456789.0', 'Delete'];
/** Three rows of four, so that zero is in sight on a small phone. */
const SHORT = [...'123', 'Delete', ...'456.7890'];

export function Keypad({ decimals, type }: { decimals: boolean; type: (key: string) => void }) {
  const { quietFill } = useColours();
  const keys = useWindowDimensions().height < 720 ? SHORT : TALL;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 6 }}>
      {keys
        .map((key) => (key === '.' && !decimals ? '000' : key))
        .map((key) => (
          <Pressable
            key={key}
            role="button"
            aria-label={key}
            tabIndex={-1}
            onPress={() => type(key)}
            style={({ pressed }) => ({
              flexGrow: 1,
              flexBasis: keys === SHORT ? '22%' : '30%',
              minHeight: 46,
              borderRadius: 12,
              alignItems: 'center',
              justifyContent: 'center',
              opacity: pressed ? 0.5 : 1,
              backgroundColor: quietFill,
            })}
          >
            {key === 'Delete' ? (
              <Icon name="backspace-outline" size={24} colour="text" />
            ) : (
              <Text size="title">{key}</Text>
            )}
          </Pressable>
        ))}
    </View>
  );
}
