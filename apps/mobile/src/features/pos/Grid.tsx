import { chunks, type Product } from '@companion/core';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Empty } from '@/components/feedback/Empty';
import { Rows } from '@/components/layout/Rows';

import { Tile, TILE_HEIGHT } from './Tile';

/** The list holds places, not products, so a new search changes the tiles' words and builds nothing. */
export const GridProducts = createContext<Product[]>([]);

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 16, paddingVertical: 2 },
  row: { flexDirection: 'row', paddingVertical: 4, gap: 8 },
  gap: { flex: 1, paddingHorizontal: 13 },
});

function TileRow({ places }: { places: number[] }) {
  const products = use(GridProducts);
  return (
    <View style={styles.row}>
      {places.map((place, column) =>
        products[place] ? (
          <Tile key={column} item={products[place]} />
        ) : (
          <View key={column} style={styles.gap} />
        ),
      )}
    </View>
  );
}

/** About how many tiles fill the window, beside the cart and under the header. */
export function useGrid(): { columns: number; rows: number } {
  const { width, height } = useWindowDimensions();
  const columns = width >= 1180 ? 4 : width >= 740 ? 3 : 2;
  return {
    columns,
    rows: Math.max(3, Math.ceil((height - (width < 600 ? 285 : 155)) / (TILE_HEIGHT + 8))),
  };
}

interface Props {
  columns: number;
  rowCount: number;
  rowsInView: number;
  whenEmpty: string;
  more: () => void;
}

export function Grid({ columns, rowCount, rowsInView, whenEmpty, more }: Props) {
  return (
    <Rows
      data={chunks([...Array(rowCount * columns).keys()], columns)}
      firstCount={rowsInView}
      keyExtractor={String}
      renderItem={({ item }) => <TileRow places={item} />}
      onEndReached={more}
      onEndReachedThreshold={0.01}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
      ListEmptyComponent={<Empty icon="search-outline" message={whenEmpty} />}
    />
  );
}
