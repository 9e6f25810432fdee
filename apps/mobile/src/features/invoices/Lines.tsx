import { lineAmount, rateToPercent, type InvoiceDraftLine } from '@companion/core';
import { Pressable, View } from 'react-native';

import { Amount, useMoney } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { Paged } from '@/components/layout/Paged';
import { Hint, Text } from '@/components/Text';

interface LineProps {
  line: InvoiceDraftLine;
  /** A credit sale's lines keep their receipt's amounts. */
  net?: number;
  onPress?: () => void;
}

function Line({ line: { description, qty, unitPrice, taxRate }, net, onPress }: LineProps) {
  const money = useMoney();
  const contents = (
    <View style={{ flex: 1, gap: 2 }}>
      <Text size="small" style={{ fontWeight: '600' }}>
        {description}
      </Text>
      <Row wrap style={{ rowGap: 2 }}>
        <Hint>{`${qty} × ${money(unitPrice)} · ${rateToPercent(taxRate)}% tax`}</Hint>
        <View style={{ marginLeft: 'auto' }}>
          <Amount size="small" value={net ?? lineAmount(qty, unitPrice)} />
        </View>
      </Row>
    </View>
  );
  if (!onPress) return <Row style={{ paddingVertical: 2 }}>{contents}</Row>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => pressed && { opacity: 0.6 }}
    >
      <Row style={{ minHeight: 48, gap: 8 }}>
        {contents}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Pressable>
  );
}

interface Props {
  lines: (InvoiceDraftLine & { net?: number })[];
  onPress?: (index: number) => void;
}

export const Lines = ({ lines, onPress }: Props) => (
  <Paged noun="line" items={lines} textOf={(line) => line.description}>
    {(line, index) => (
      <Line line={line} net={line.net} onPress={onPress && (() => onPress(index))} />
    )}
  </Paged>
);
