import { payrollApi, plural } from '@companion/core';

import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { payPill } from '@/features/payslips';
import { useList } from '@/providers/reads';

import { PayRunPage } from './PayRunPage';

import type { PropsWithChildren } from 'react';

export function PayRuns({ title, children }: PropsWithChildren<{ title: string }>) {
  const { opens } = useChoice();
  const listing = useList(payrollApi.runs, { query: {} });
  return (
    <ListDetail
      hint="Choose a pay run to see its payslips."
      detail={(id) => <PayRunPage id={id} />}
      list={
        <List
          title={title}
          listing={listing}
          empty={{ icon: 'wallet-outline', message: 'No pay runs yet – draft one on the website.' }}
          item={({ id, period, payslipCount, net, status }) => (
            <ItemCard
              title={period}
              subtitle={plural(payslipCount, 'payslip')}
              amount={net}
              status={payPill(status)}
              {...opens(id)}
            />
          )}
        >
          {children}
        </List>
      }
    />
  );
}
