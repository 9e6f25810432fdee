import { salesApi } from '@companion/core';
import { useState, type PropsWithChildren } from 'react';

import { SearchInput } from '@/components/form/Input';
import { List } from '@/components/layout/List';
import { ListDetail } from '@/components/layout/ListDetail';
import { Segments } from '@/components/Segments';
import { useList, usePages } from '@/providers/reads';
import { useTill, useWorkspace } from '@/providers/workspace';

import { SaleCard } from './SaleCard';
import { SaleDetail } from './SaleDetail';
import { recordStatus, saleStatus } from './status';

type Props = PropsWithChildren<{ q: string }>;

const emptyFor = (q: string, none: string) =>
  ({ icon: 'receipt-outline', message: q ? 'No sale matches that.' : none }) as const;

function DeviceSales({ q, children }: Props) {
  const { till } = useWorkspace();
  return (
    <List
      title="Sale history"
      listing={usePages(['history', q], (cursor) => till.history(q, cursor))}
      empty={emptyFor(q, 'No sales on this device in the last 30 days – make one on the POS tab.')}
      item={(record) => (
        <SaleCard
          sale={record.sale}
          receiptNumber={record.receiptNumber}
          status={recordStatus(record)}
        />
      )}
    >
      {children}
    </List>
  );
}

function ServerSales({ q, children }: Props) {
  return (
    <List
      title="Sale history"
      listing={useList(salesApi.list, { query: { q } })}
      empty={emptyFor(q, 'No sales yet – make one on the POS tab.')}
      item={(sale) => (
        <SaleCard sale={sale} receiptNumber={sale.receiptNumber} status={saleStatus(sale)} />
      )}
    >
      {children}
    </List>
  );
}

function SaleList() {
  const atTill = useTill(({ ledger, sync }) => !!ledger.shift || !sync.online);
  const [picked, setSource] = useState<'this_device' | 'all_devices'>();
  const source = picked ?? (atTill ? 'this_device' : 'all_devices');
  const [q, setQuery] = useState('');
  const Sales = source === 'this_device' ? DeviceSales : ServerSales;
  return (
    <Sales q={q}>
      <SearchInput label="Receipt, product or reference" value={q} onChangeText={setQuery} />
      <Segments
        label="Sold on"
        options={['this_device', 'all_devices']}
        chosen={source}
        choose={setSource}
      />
    </Sales>
  );
}

export const HistoryScreen = () => (
  <ListDetail
    hint="Choose a sale to reprint, share or refund it."
    list={<SaleList />}
    detail={(id) => <SaleDetail id={id} />}
  />
);
