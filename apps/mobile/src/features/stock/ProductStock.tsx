import { catalogueApi, sentenceCase, type Product } from '@companion/core';

import { AmountLine } from '@/components/Amount';
import { Loaded } from '@/components/feedback/Loaded';
import { Card, Fact } from '@/components/layout/Card';
import { Group, GroupRow, Section } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { Hint, Text } from '@/components/Text';
import { useRead } from '@/providers/reads';

export function ProductStock({ id, product }: { id: string; product?: Product }) {
  const stock = useRead(catalogueApi.stock, { params: { id } });
  return (
    <Page title={product?.name ?? 'Product'} refresh={stock.refresh}>
      {product && (
        <Card>
          <Fact label="SKU">{product.sku}</Fact>
          <Fact label="Barcode">{product.barcode}</Fact>
          <Fact label="Category">{sentenceCase(product.category)}</Fact>
          {product.tracking !== 'none' && (
            <Fact label="Tracked by">{sentenceCase(product.tracking)}</Fact>
          )}
          <AmountLine label="Shelf price" value={product.price} />
        </Card>
      )}
      <Section>On hand</Section>
      <Loaded read={stock}>
        {({ items }) => (
          <Group>
            {items.map(({ locationId, locationName, onHand }) => (
              <GroupRow key={locationId} icon="location-outline" title={locationName}>
                <Text size="strong" colour={onHand.startsWith('-') ? 'bad' : 'text'}>
                  {onHand}
                </Text>
              </GroupRow>
            ))}
          </Group>
        )}
      </Loaded>
      {product?.kind === 'combo' && (
        <Hint>This is a combo. The figures are how many whole ones its products make.</Hint>
      )}
    </Page>
  );
}
