import { Amount } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Card, Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

import type { Figure } from './use-figures';

/** Two to a row, unless a long amount or large text needs the whole of it. */
const HALF = { flexGrow: 1, minWidth: '45%', maxWidth: '100%', padding: 12, gap: 4 } as const;

export function FigureCard({ title, icon, value, onPress, main }: Figure & { main?: boolean }) {
  const look = { size: main ? 'figure' : 'strong', colour: value?.tone } as const;
  return (
    <Card raised={main} onPress={onPress} style={main ? { gap: 4 } : HALF}>
      <Row style={{ gap: 4 }}>
        <Text size="small" colour="secondary">
          {title}
        </Text>
        <Icon name={icon} size={main ? 22 : 16} colour="accent" />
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
