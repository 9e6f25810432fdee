import { lineTotal, type Refusal } from '@companion/core';
import { View } from 'react-native';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Card, Row } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';

export function CartLines({ report }: { report: (refusal?: Refusal) => void }) {
  const { selling } = useWorkspace().till;
  const lines = useTill(({ cart }) => cart.lines);
  if (lines.length === 0)
    return <Empty icon="cart-outline" message="The cart is empty – tap a product." />;
  return (
    <Card>
      {lines.map((line, index) => (
        <Row key={index} style={{ gap: 8 }}>
          <View style={{ flex: 1 }}>
            <Text size="small">{line.name}</Text>
            <Amount value={lineTotal(line)} />
          </View>
          <Button
            outlined
            icon="remove"
            label={`One fewer ${line.name}`}
            onPress={() => report(selling.adjust(index, '-1'))}
          />
          <Text size="strong">{line.qty}</Text>
          <Button
            outlined
            icon="add"
            label={`One more ${line.name}`}
            onPress={() => report(selling.adjust(index, '1'))}
          />
        </Row>
      ))}
    </Card>
  );
}
