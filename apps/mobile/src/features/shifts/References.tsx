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
      <Section>{`Mobile money: ${ticked.length} of ${references.length} ticked`}</Section>
      <Card>
        <Hint>Recorded, not verified. Tick each against your statement.</Hint>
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
                  <Row wrap style={{ rowGap: 0 }}>
                    <Text>{reference}</Text>
                    <Text size="strong">{money(amount)}</Text>
                  </Row>
                  <Hint colour={repeated ? 'bad' : 'quiet'}>
                    {repeated ? `${receiptNumber} · repeated reference` : receiptNumber}
                  </Hint>
                </View>
              </Row>
            </Pressable>
          )}
        </Paged>
      </Card>
    </>
  );
}
