import { plural, saleTotal } from '@companion/core';
import { Pressable, View } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useTill } from '@/providers/workspace';
import { useColours } from '@/theme';

import { Messages } from './messages';

export function CartTotal() {
  const lines = useTill(({ cart }) => cart.lines);
  const held = useTill(({ cart }) => cart.tenders.length > 0);
  const total = useMoney()(saleTotal(lines));
  const count = `Cart · ${plural(lines.length, 'line')}${held ? ' · partly paid' : ''}`;
  return (
    <View style={{ flexShrink: 1 }}>
      <Text size="label" colour="quiet">
        {lines.length > 0 || held ? count : 'The cart is empty'}
      </Text>
      <Text size={total.length > 14 ? 'strong' : 'title'} style={{ fontVariant: ['tabular-nums'] }}>
        {total}
      </Text>
    </View>
  );
}

interface Props {
  openCart: () => void;
  pay: () => void;
  /** While the cart's sheet is open and shows the messages itself. */
  quiet: boolean;
}

/** A phone's foot of the till: count, total and Pay. */
export function CartBar({ openCart, pay, quiet }: Props) {
  const empty = useTill(({ cart }) => cart.empty);
  const { card, border } = useColours();
  return (
    <View
      style={{
        gap: 8,
        paddingHorizontal: 16,
        paddingTop: 8,
        paddingBottom: 12,
        borderTopWidth: 1,
        borderColor: border,
        backgroundColor: card,
      }}
    >
      {!quiet && <Messages />}
      <Row>
        <Pressable
          role="button"
          aria-label="Open the cart"
          disabled={empty}
          onPress={() => openCart()}
          style={({ pressed }) => ({ flex: 1, minHeight: 48, opacity: pressed ? 0.6 : 1 })}
        >
          <Row style={{ flex: 1, justifyContent: 'flex-start', gap: 8 }}>
            <CartTotal />
            {!empty && <Icon name="chevron-up" colour="accent" />}
          </Row>
        </Pressable>
        <View style={{ minWidth: 112 }}>
          <Button label="Pay" disabled={empty} onPress={pay} />
        </View>
      </Row>
    </View>
  );
}
