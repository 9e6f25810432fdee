import { offlineBlock, type Product, type Refusal } from '@companion/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useMoney } from '@/components/Amount';
import { Empty } from '@/components/feedback/Empty';
import { Pill } from '@/components/feedback/Notice';
import { Input } from '@/components/form/Field';
import { Card, Row } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useSizeClass } from '@/theme';

import type { Till } from '@companion/till';

const STEP = 24;

/** The revision is an argument so that a catalogue update runs the search again. */
const search = (till: Till, query: string, limit: number, _revision: number): Product[] =>
  till.catalogue.search(query, limit);

function Tile({ item, add }: { item: Product; add: (item: Product) => void }) {
  const money = useMoney();
  const qty = useTill(({ cart }) => cart.lines.find((line) => line.productId === item.id)?.qty);
  const blocked = useTill(
    ({ sync }) => !sync.online && !!offlineBlock({ ...item, comboItems: [] }),
  );
  return (
    <Card
      aria-label={`Add ${item.name}`}
      selected={!!qty}
      onPress={() => add(item)}
      style={{ margin: 4, padding: 12, minHeight: 104, flex: 1, justifyContent: 'space-between' }}
    >
      <Text size="small" numberOfLines={2}>
        {item.name}
      </Text>
      {blocked && (
        <Text size="label" colour="waiting">
          Needs a connection
        </Text>
      )}
      <Row style={{ gap: 4, flexWrap: 'wrap' }}>
        <Text size="strong">{money(item.price)}</Text>
        {qty && <Pill tone="action">{`× ${qty}`}</Pill>}
      </Row>
    </Card>
  );
}

export function ProductGrid({ report }: { report: (refusal?: Refusal) => void }) {
  const { till } = useWorkspace();
  const revision = useTill(({ catalogue }) => catalogue.revision);
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(STEP);
  const columns = useSizeClass() === 'wide' ? 3 : 2;
  const products = search(till, query, limit, revision);
  const add = (item: Product): void => report(till.selling.add(item));

  function type(text: string): void {
    setQuery(text);
    setLimit(STEP);
  }
  /** A keyboard-style scanner types the code, then Enter. */
  function scan(code: string): void {
    const [only, other] = till.catalogue.byCode(code);
    if (!only || other) return;
    add(only);
    type('');
  }
  return (
    <View style={{ flex: 1 }}>
      <View style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
        <Input
          aria-label="Search products"
          placeholder="Search by name or barcode"
          value={query}
          onChangeText={type}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => scan(nativeEvent.text)}
        />
      </View>
      <FlashList
        data={products}
        numColumns={columns}
        drawDistance={60}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Tile item={item} add={add} />}
        onEndReached={() => products.length === limit && setLimit(limit + STEP)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 8 }}
        ListEmptyComponent={
          <Empty
            icon="search-outline"
            message={query ? 'No product matches that.' : 'No products yet – import them first.'}
          />
        }
      />
    </View>
  );
}
