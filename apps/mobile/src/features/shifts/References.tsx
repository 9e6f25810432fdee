import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Card, Row } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { Paged } from '@/components/layout/Paged';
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
  if (references.length === 0) return null;
  return (
    <>
      <Section>{`Mobile money, recorded, not verified: ${ticked.length} of ${references.length} ticked`}</Section>
      <Card>
        <Paged
          noun="reference"
          items={references}
          textOf={({ reference, receiptNumber }) => `${reference} ${receiptNumber}`}
        >
          {({ reference, receiptNumber, amount, repeated }, index) => (
            <Pressable
              role="checkbox"
              aria-checked={ticked.includes(index)}
              onPress={() => toggle(index)}
              style={({ pressed }) => pressed && { opacity: 0.6 }}
            >
              <Row style={{ minHeight: 48 }}>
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
          )}
        </Paged>
      </Card>
    </>
  );
}
