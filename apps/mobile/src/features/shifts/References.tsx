import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { Group } from '@/components/layout/Group';
import { Hint, Text } from '@/components/Text';

import type { ShiftReport } from '@companion/core';

/** The shift's mobile money, to tick off against the provider's statement. Ticks last while it is open. */
export function References({ references }: Pick<ShiftReport, 'references'>) {
  const money = useMoney();
  const [ticked, setTicked] = useState<number[]>([]);
  const toggle = (index: number): void =>
    setTicked(
      ticked.includes(index) ? ticked.filter((other) => other !== index) : [...ticked, index],
    );
  return (
    <Group
      title={`Mobile money, recorded, not verified: ${ticked.length} of ${references.length} ticked`}
    >
      {references.map(({ reference, receiptNumber, amount, repeated }, index) => (
        <Pressable
          key={index}
          role="checkbox"
          aria-checked={ticked.includes(index)}
          onPress={() => toggle(index)}
          style={({ pressed }) => ({
            paddingHorizontal: 16,
            paddingVertical: 8,
            opacity: pressed ? 0.6 : 1,
          })}
        >
          <Row>
            <Icon
              name={ticked.includes(index) ? 'checkbox' : 'square-outline'}
              size={24}
              colour="action"
            />
            <View style={{ flex: 1 }}>
              <Text>{reference}</Text>
              <Hint colour={repeated ? 'bad' : 'quiet'}>
                {repeated ? `${receiptNumber} · repeated reference` : receiptNumber}
              </Hint>
            </View>
            <Text size="strong">{money(amount)}</Text>
          </Row>
        </Pressable>
      ))}
    </Group>
  );
}
