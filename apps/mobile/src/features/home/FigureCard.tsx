import { Amount } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Card, Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

import type { Figure } from './use-figures';

const HALF = { flexGrow: 1, flexBasis: '45%', padding: 12, gap: 4 } as const;

export function FigureCard({ title, icon, value, onPress, main }: Figure & { main?: boolean }) {
  const look = { size: main ? 'figure' : 'strong', colour: value?.tone } as const;
  return (
    <Card raised={main} onPress={onPress} style={main ? { gap: 4 } : HALF}>
      <Row style={{ gap: 4 }}>
        <Text size="small" colour="secondary">
          {title}
        </Text>
        {main && <Icon name={icon} size={22} colour="accent" />}
      </Row>
      {value && 'amount' in value ? (
        <Amount {...look} value={value.amount} />
      ) : (
        <Text {...look}>{value?.count ?? '–'}</Text>
      )}
      <Hint size={main ? 'small' : 'label'}>{value?.note ?? ' '}</Hint>
    </Card>
  );
}
