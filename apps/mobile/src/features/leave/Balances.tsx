import { formatDays, sentenceCase, type LeaveBalance } from '@companion/core';

import { Card, Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

export function Balances({ balances }: { balances: LeaveBalance[] }) {
  if (balances.length === 0) return <Hint>No leave balances yet – the office sets them.</Hint>;
  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      {balances.map(({ type, available, reserved }) => (
        <Card key={type} testID={`balance-${type}`} style={{ flexGrow: 1, flexBasis: 128, gap: 2 }}>
          <Text size="small" colour="secondary">
            {sentenceCase(type)}
          </Text>
          <Text size="title">{formatDays(available)}</Text>
          <Hint>available{Number(reserved) > 0 && `, ${reserved} pending`}</Hint>
        </Card>
      ))}
    </Row>
  );
}
