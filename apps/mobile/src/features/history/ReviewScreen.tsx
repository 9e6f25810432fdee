import { FLAG_MESSAGES, salesApi } from '@companion/core';
import { useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { List } from '@/components/layout/List';
import { ListDetail } from '@/components/layout/ListDetail';
import { Segments } from '@/components/Segments';
import { Hint } from '@/components/Text';
import { useList } from '@/providers/reads';

import { SaleCard } from './SaleCard';
import { SaleDetail } from './SaleDetail';
import { saleStatus } from './status';
import { Stray } from './Stray';

function ReviewList() {
  const [review, setReview] = useState<'waiting' | 'done'>('waiting');
  const strays = useList(salesApi.strays, { query: { review } });
  const sales = useList(salesApi.list, { query: { review } });
  function more(): void {
    strays.more();
    sales.more();
  }
  return (
    <List
      title="Sales to review"
      listing={{ ...sales, more }}
      local={strays.value?.map((record) => (
        <Stray key={record.id} record={record} />
      ))}
      empty={{
        icon: 'flag-outline',
        message:
          review === 'waiting'
            ? 'Nothing to review. Rejected and flagged sales appear here.'
            : 'Nothing has been reviewed yet.',
      }}
      item={(sale) => (
        <SaleCard sale={sale} receiptNumber={sale.receiptNumber} status={saleStatus(sale)}>
          <Hint>
            {sale.reason?.message ?? sale.flags.map((flag) => FLAG_MESSAGES[flag]).join(' ')}
          </Hint>
        </SaleCard>
      )}
    >
      <Segments label="Show" options={['waiting', 'done']} chosen={review} choose={setReview} />
      <Notice>{!sales.problem && strays.problem}</Notice>
    </List>
  );
}

export const ReviewScreen = () => (
  <ListDetail
    hint="Choose a sale to see why it needs a look."
    list={<ReviewList />}
    detail={(id) => <SaleDetail id={id} />}
  />
);
