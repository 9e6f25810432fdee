import { chunks, fromMilli, sumOf, toMilli, type Product, type Refusal } from '@companion/core';
import { useWindowDimensions, View } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Empty } from '@/components/feedback/Empty';
import { SearchInput } from '@/components/form/Input';
import { Card, Row } from '@/components/layout/Card';
import { Rows } from '@/components/layout/Rows';
import { ScanButton } from '@/components/pickers/Scanner';
import { useCatalogueSearch } from '@/components/pickers/use-catalogue';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useColours } from '@/theme';

import { CartTotal } from './CartBar';
import { Messages, useReport } from './messages';
import { ParkedButton } from './Parked';
import { useScan } from './scanning';

import type { Till } from '@companion/till';

/** The banner already says what stops every product. */
const TILE_NOTES: Partial<Record<Refusal['code'], string>> = {
  blocked_item: 'Needs a connection',
  allocation: 'No allocation left',
};

const BADGE = {
  minWidth: 20,
  paddingHorizontal: 6,
  lineHeight: 18,
  borderRadius: 9,
  overflow: 'hidden',
  textAlign: 'center',
} as const;

function quantityInCart({ cart }: Till, id: string): number {
  return sumOf(cart.lines, (line) => (line.productId === id ? toMilli(line.qty) : 0));
}

function Tile({ item }: { item: Product }) {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const money = useMoney();
  const { action } = useColours();
  const milli = useTill((till) => quantityInCart(till, item.id));
  const note = useTill((till) => {
    const refusal = till.sync.online ? undefined : till.offlineRefusalOf(item);
    return refusal && TILE_NOTES[refusal.code];
  });
  const [price, qty] = [money(item.price), milli > 0 && fromMilli(milli)];
  return (
    <Card
      aria-label={[`Add ${item.name}`, price, qty && `${qty} in the cart`, note]
        .filter(Boolean)
        .join(', ')}
      selected={milli > 0}
      onPress={() => report(ringing.add(item))}
      style={{ margin: 4, padding: 12, minHeight: 100, flex: 1, gap: 4 }}
    >
      <Text size="small" numberOfLines={2} style={{ flexGrow: 1 }}>
        {item.name}
      </Text>
      {!!note && (
        <Text size="label" colour="waiting">
          {note}
        </Text>
      )}
      <Row style={{ gap: 4, flexWrap: 'wrap' }}>
        <Text size="strong">{price}</Text>
        {qty && (
          <Text size="label" colour="onAction" style={[BADGE, { backgroundColor: action }]}>
            {qty}
          </Text>
        )}
      </Row>
    </Card>
  );
}

/** Tiles are keyed by place, so a new search changes their words and builds nothing. */
function TileRow({ row, columns }: { row: Product[]; columns: number }) {
  return (
    <View style={{ flexDirection: 'row' }}>
      {row.map((item, place) => (
        <View key={place} style={{ width: `${100 / columns}%` }}>
          <Tile item={item} />
        </View>
      ))}
    </View>
  );
}

const placeOf = (_row: Product[], place: number): string => `${place}`;

/** About how many tiles fill the window, beside the cart and under the header. */
function useGrid(): { columns: number; rows: number } {
  const { width, height } = useWindowDimensions();
  const columns = width >= 1180 ? 4 : width >= 740 ? 3 : 2;
  return { columns, rows: Math.max(3, Math.ceil((height - 150) / 108)) };
}

export function Products() {
  const { catalogue } = useWorkspace().till;
  const scan = useScan();
  const { columns, rows } = useGrid();
  const { query, products, search, more } = useCatalogueSearch(columns * rows);

  /** A scanner types its code here too. Enter after a name leaves the results to be tapped. */
  function submit(text: string): void {
    const isCode = /^\d+$/.test(text) || catalogue.byCode(text).length > 0;
    if (!text || (!isCode && catalogue.search(text, 1).length > 0)) return;
    scan(text);
    search('');
  }
  return (
    <View style={{ flex: 1 }}>
      <Row style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4, gap: 8 }}>
        <SearchInput
          label="Search products"
          value={query}
          onChangeText={search}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        />
        <ScanButton onScan={scan}>
          <Messages />
          <CartTotal />
        </ScanButton>
        <ParkedButton />
      </Row>
      <Rows
        data={chunks(products, columns)}
        firstCount={rows}
        keyExtractor={placeOf}
        renderItem={({ item }) => <TileRow row={item} columns={columns} />}
        onEndReached={more}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 8 }}
        ListEmptyComponent={
          <Empty
            icon="search-outline"
            message={
              query ? 'No product matches that.' : 'No products yet – add them on the website.'
            }
          />
        }
      />
    </View>
  );
}
