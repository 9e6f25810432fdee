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
import { useFromTill, useTill, useWorkspace } from '@/providers/workspace';
import { themedStyles } from '@/theme';

import { CartTotal } from './CartBar';
import { Messages, useReport } from './messages';
import { ParkedButton } from './Parked';
import { CameraQuestion, useScan } from './scanning';

import type { Till } from '@companion/till';

/** The banner already says what stops every product. */
const TILE_NOTES: Partial<Record<Refusal['code'], string>> = {
  blocked_item: 'Needs a connection',
  allocation: 'No allocation left',
};

const TILE_HEIGHT = 100;

const useStyles = themedStyles(({ action }) => ({
  row: { flexDirection: 'row', paddingVertical: 4, gap: 8 },
  tile: { flex: 1, minHeight: TILE_HEIGHT, padding: 12, gap: 4 },
  gap: { flex: 1, paddingHorizontal: 13 },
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

function Tile({ item }: { item: Product }) {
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

/** Tiles are keyed by place, so a new search changes their words and builds nothing. */
function TileRow({ row, columns }: { row: Product[]; columns: number }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, place) =>
        row[place] ? (
          <Tile key={place} item={row[place]} />
        ) : (
          <View key={place} style={styles.gap} />
        ),
      )}
    </View>
  );
}

const placeOf = (_row: Product[], place: number): string => `${place}`;

/** About how many tiles fill the window, beside the cart and under the header. */
function useGrid(): { columns: number; rows: number } {
  const { width, height } = useWindowDimensions();
  const columns = width >= 1180 ? 4 : width >= 740 ? 3 : 2;
  return {
    columns,
    rows: Math.max(3, Math.ceil((height - (width < 600 ? 285 : 155)) / (TILE_HEIGHT + 8))),
  };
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
          <CameraQuestion />
        </ScanButton>
        <ParkedButton />
      </Row>
      <Rows
        data={chunks(products, columns)}
        firstCount={rows}
        keyExtractor={placeOf}
        renderItem={({ item }) => <TileRow row={item} columns={columns} />}
        onEndReached={more}
        onEndReachedThreshold={0.01}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 2 }}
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
