import { View } from 'react-native';

import { Amount } from '../Amount';
import { Card, Row } from './Card';
import { Pill, type Status } from '../feedback/Notice';
import { Hint, Text } from '../Text';

import type { PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  title: string;
  /** The title is a message, and is never cut short. */
  unclipped?: boolean;
  subtitle?: string;
  amount?: number | null;
  /** Stands where the amount would, for a quantity or a count. */
  figure?: string;
  status?: Status;
  selected?: boolean;
  onPress?: () => void;
}

/** A list's card: name and date at left, amount over status at right. */
export function ItemCard(props: Props) {
  const { title, unclipped, subtitle, amount, figure, status, children, ...card } = props;
  return (
    <Card {...card}>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 4 }}>
          <Text size="strong" numberOfLines={unclipped ? undefined : 2}>
            {title}
          </Text>
          {!!subtitle && <Hint>{subtitle}</Hint>}
        </View>
        <View style={{ alignItems: 'flex-end', gap: 4, maxWidth: '100%', marginLeft: 'auto' }}>
          {typeof amount === 'number' && <Amount value={amount} />}
          {!!figure && <Text size="strong">{figure}</Text>}
          {status && <Pill {...status} />}
        </View>
      </Row>
      {children}
    </Card>
  );
}
