import { FlashList, type FlashListProps } from '@shopify/flash-list';

import type { ComponentType, ReactElement } from 'react';
import type { FlatListProps } from 'react-native';

export type RowsProps<Item> = Pick<
  FlatListProps<Item>,
  | 'keyExtractor'
  | 'onEndReachedThreshold'
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'refreshing'
> &
  Pick<FlashListProps<Item>, 'data' | 'renderScrollComponent'> & {
    renderItem: (shown: { item: Item }) => ReactElement;
    onEndReached: () => void;
    onRefresh?: () => void;
    ItemSeparatorComponent?: ComponentType;
    ListHeaderComponent?: ReactElement;
    ListEmptyComponent?: ReactElement | null;
    /** How many fill a screen. */
    firstCount: number;
  };

/** A long list, of which only what is near the view is drawn. */
export const Rows = <Item,>({ firstCount: _, ...props }: RowsProps<Item>) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);
