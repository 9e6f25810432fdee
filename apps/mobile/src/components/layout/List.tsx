import { View } from 'react-native';

import { Heading, type HeadingProps } from './Page';
import { Rows } from './Rows';
import { Scroller } from './Scroller';
import { usePull } from './use-pull';
import { Empty, type EmptyProps } from '../feedback/Empty';
import { Age, Waiting } from '../feedback/Loaded';

import type { Listing } from '@/providers/reads';
import type { PropsWithChildren, ReactElement } from 'react';

interface Props<Item> extends PropsWithChildren, Partial<HeadingProps> {
  listing: Listing<Item>;
  item: (item: Item) => ReactElement;
  /** Says what to create first. */
  empty: EmptyProps;
  /** Items that exist only on this device. They come first, and show even when the server's cannot. */
  local?: ReactElement[];
  /** Its items hold fields, which are then kept above the keyboard. */
  editable?: boolean;
}

const Gap = () => <View style={{ height: 8 }} />;

/** A paged list with its loading, empty, error and offline states. Children sit under the title. */
export function List<Item extends { id: string }>(props: Props<Item>) {
  const { title, aside, listing, item, empty, local = [], children } = props;
  const pull = usePull(listing.refresh);
  return (
    <View style={{ flex: 1, width: '100%', maxWidth: 680, alignSelf: 'center' }}>
      <Rows
        firstCount={10}
        {...pull}
        data={listing.value}
        keyExtractor={({ id }) => id}
        renderItem={(shown) => item(shown.item)}
        renderScrollComponent={props.editable ? Scroller : undefined}
        onEndReached={listing.more}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 32 }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View style={{ gap: 8, paddingBottom: 8 }}>
            {!!title && <Heading title={title} aside={aside} />}
            {children}
            <Age read={listing} />
            {local}
          </View>
        }
        ListEmptyComponent={
          listing.value ? (
            local.length === 0 ? (
              <Empty {...empty} />
            ) : null
          ) : (
            <Waiting read={listing} />
          )
        }
      />
    </View>
  );
}

/** For a list that is already whole. */
export const whole = <Item,>(items: Item[], refresh = async (): Promise<unknown> => undefined) => ({
  value: items,
  refresh,
  more: () => undefined,
});
