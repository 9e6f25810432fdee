import { FlatList } from 'react-native';

import type { RowsProps } from './Rows';

/** FlashList reuses its rows out of order, and a browser's keyboard and screen reader follow that order. */
export const Rows = <Item,>({
  firstCount,
  renderScrollComponent: _,
  ...props
}: RowsProps<Item>) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={firstCount}
    windowSize={3}
    onEndReachedThreshold={0.5}
    {...props}
  />
);
