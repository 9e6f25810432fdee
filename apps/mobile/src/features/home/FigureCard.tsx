import { Amount, useMoney } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Card, Row } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';

import type { Figure } from './use-figures';

/** A longer amount would break between its digits on half of a small phone's width. */
const FITS_HALF = 16;

export function FigureCard({ title, icon, value, onPress, main }: Figure & { main?: boolean }) {
  const look = { size: main ? 'figure' : 'strong', colour: value?.tone } as const;
  const money = useMoney();
  const wide = value && 'amount' in value && money(value.amount).length > FITS_HALF;
  const small = { flexGrow: 1, flexBasis: wide ? '100%' : '45%', padding: 12 } as const;
  return (
    <Card raised={main} onPress={onPress} style={[{ gap: 4 }, !main && small]}>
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
