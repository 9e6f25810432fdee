import { gtinsOf } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { SearchInput } from '@/components/form/Input';
import { Fact, Row } from '@/components/layout/Card';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { ScanButton } from '@/components/pickers/Scanner';
import { open } from '@/navigation/open';
import { mayOpen } from '@/navigation/screens';
import { useWorkspace } from '@/providers/workspace';

import { LocationChooser, type Place } from './LocationChooser';
import { ProductStock } from './ProductStock';
import { useStockSearch, type Stocked } from './use-stock-search';

const LONGEST_SEARCH = 100;

/** A GS1 link can be longer than a search may be. */
const searchable = (code: string): string =>
  code.length > LONGEST_SEARCH ? (gtinsOf(code)[0] ?? code.slice(0, LONGEST_SEARCH)) : code;

function ProductSearch({ query, search }: { query: string; search: (text: string) => void }) {
  // Enter selects the text, so that a keyboard scanner's next code replaces it.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  return (
    <Row style={{ gap: 8 }}>
      <SearchInput
        label="Search products"
        value={query}
        onChangeText={(text) => {
          setSelection(undefined);
          search(text);
        }}
        blurOnSubmit={false}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onSubmitEditing={({ nativeEvent }) =>
          setSelection({ start: 0, end: nativeEvent.text.length })
        }
      />
      <ScanButton onScan={(code) => search(searchable(code))} />
    </Row>
  );
}

export function StockScreen() {
  const { membership } = useWorkspace();
  const { chosen, choose } = useChoice();
  const [place, setPlace] = useState<Place>();
  // The open product stays open when a new search leaves it out.
  const [opened, setOpened] = useState<Stocked>();
  const { query, search, listing, fromDevice } = useStockSearch(place?.id);

  const list = (
    <List
      title="Stock"
      aside={
        mayOpen(membership, 'warehouse') && (
          <Button
            compact
            look="outlined"
            icon="file-tray-stacked-outline"
            label="Warehouse"
            onPress={() => open('warehouse')}
          />
        )
      }
      listing={listing}
      empty={{
        icon: 'cube-outline',
        message:
          query || place
            ? `No product matches that${place ? ` at ${place.name}` : ''}.`
            : 'No products yet – add them on the website.',
      }}
      item={(product) => (
        <ItemCard
          title={product.name}
          subtitle={product.sku}
          selected={product.id === chosen}
          onPress={() => {
            setOpened(product);
            choose(product.id);
          }}
        >
          {product.stock
            ?.filter(({ locationId }) => !place || locationId === place.id)
            .map(({ locationId, locationName, onHand }) => (
              <Fact key={locationId} label={locationName}>{`${onHand} on hand`}</Fact>
            ))}
        </ItemCard>
      )}
    >
      <ProductSearch query={query} search={search} />
      <LocationChooser label="Location" none="All locations" chosen={place} choose={setPlace} />
      <Notice tone="waiting">
        {fromDevice &&
          "Offline. These come from this device's catalogue, which has no stock figures or locations."}
      </Notice>
    </List>
  );
  return (
    <ListDetail
      list={list}
      hint="Choose a product to see its stock."
      detail={(id) => (
        <ProductStock
          id={id}
          product={[...(listing.value ?? []), opened].find((product) => product?.id === id)}
        />
      )}
    />
  );
}
