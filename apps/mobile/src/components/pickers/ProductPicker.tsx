import { useTill, useWorkspace } from '@/providers/workspace';

import { ScanButton } from './Scanner';
import { useCatalogueSearch } from './use-catalogue';
import { SearchInput } from '../form/Input';
import { Row } from '../layout/Card';
import { ItemCard } from '../layout/ItemCard';
import { List, whole } from '../layout/List';
import { Sheet } from '../layout/Sheet';

import type { Product } from '@companion/core';

interface Props {
  onPick: (product: Product) => void;
  onClose: () => void;
}

/** Picks from the device's own catalogue, by search or scan, so it works offline. */
export function ProductPicker({ onPick, onClose }: Props) {
  const { catalogue } = useWorkspace().till;
  const fetched = useTill((till) => till.catalogue.revision > 0);
  const { query, products, search, more } = useCatalogueSearch(30);

  function pick(product: Product): void {
    onPick(product);
    onClose();
  }
  function scan(code: string, type?: string): void {
    const [only, other] = catalogue.byCode(code, type);
    if (only && !other) pick(only);
    else search(code);
  }
  return (
    <Sheet title="Choose a product" onClose={onClose}>
      <List
        listing={{ ...whole(products), more }}
        empty={{
          icon: 'cube-outline',
          message: fetched
            ? 'No product matches that.'
            : 'No products on this device yet. They arrive once it is connected.',
        }}
        item={(product) => (
          <ItemCard
            title={product.name}
            subtitle={product.sku}
            amount={product.price}
            onPress={() => pick(product)}
          />
        )}
      >
        <Row style={{ gap: 8 }}>
          <SearchInput
            label="Search products"
            value={query}
            onChangeText={search}
            onSubmitEditing={({ nativeEvent }) => scan(nativeEvent.text)}
          />
          <ScanButton onScan={scan} />
        </Row>
      </List>
    </Sheet>
  );
}
