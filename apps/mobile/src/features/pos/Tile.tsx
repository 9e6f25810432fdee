import { fromMilli, sumOf, toMilli, type Product, type Refusal } from '@companion/core';

import { useMoney } from '@/components/Amount';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useFromTill, useTill, useWorkspace } from '@/providers/workspace';
import { themedStyles } from '@/theme';

import { useReport } from './messages';

import type { Till } from '@companion/till';

/** The banner already says what stops every product. */
const TILE_NOTES: Partial<Record<Refusal['code'], string>> = {
  blocked_item: 'Needs a connection',
  allocation: 'No allocation left',
};

export const TILE_HEIGHT = 100;

const useStyles = themedStyles(({ action }) => ({
  tile: { flex: 1, minHeight: TILE_HEIGHT, padding: 12, gap: 4 },
  name: { marginBottom: 'auto' },
  badge: {
    position: 'absolute',
    top: -5,
    right: -3,
    minWidth: 24,
    paddingHorizontal: 6,
    lineHeight: 22,
    borderRadius: 11,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: action,
  },
}));

function quantityInCart({ cart }: Till, id: string): number {
  return sumOf(cart.lines, (line) => (line.productId === id ? toMilli(line.qty) : 0));
}

export function Tile({ item }: { item: Product }) {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const money = useMoney();
  const styles = useStyles();
  const milli = useTill((till) => quantityInCart(till, item.id));
  const refusal = useFromTill(
    ({ sync, ledger }) => sync.online || ledger.version,
    (till) => (till.sync.online ? undefined : till.offlineRefusalOf(item)),
  );
  const note = refusal && TILE_NOTES[refusal.code];
  const [price, qty] = [money(item.price), milli > 0 && fromMilli(milli)];
  return (
    <Card
      aria-label={[`Add ${item.name}`, price, qty && `${qty} in the cart`, note]
        .filter(Boolean)
        .join(', ')}
      selected={milli > 0}
      onPress={() => report(ringing.add(item))}
      style={styles.tile}
    >
      <Text size="small" numberOfLines={2} style={styles.name}>
        {item.name}
      </Text>
      {!!note && (
        <Text size="label" colour="waiting">
          {note}
        </Text>
      )}
      <Text size="strong">{price}</Text>
      {qty && (
        <Text size="label" colour="onAction" style={styles.badge}>
          {qty}
        </Text>
      )}
    </Card>
  );
}
