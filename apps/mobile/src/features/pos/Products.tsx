import { View } from 'react-native';

import { SearchInput } from '@/components/form/Input';
import { Row } from '@/components/layout/Card';
import { ScanButton } from '@/components/pickers/Scanner';
import { useCatalogueSearch } from '@/components/pickers/use-catalogue';
import { useWorkspace } from '@/providers/workspace';

import { CartTotal } from './CartBar';
import { Grid, GridProducts, useGrid } from './Grid';
import { Messages } from './messages';
import { ParkedButton } from './Parked';
import { CameraQuestion, useScan } from './scanning';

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
      <GridProducts value={products}>
        <Grid
          columns={columns}
          rowCount={Math.ceil(products.length / columns)}
          rowsInView={rows}
          whenEmpty={
            query ? 'No product matches that.' : 'No products yet – add them on the website.'
          }
          more={more}
        />
      </GridProducts>
    </View>
  );
}
