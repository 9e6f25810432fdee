import { approvalsApi, formatMoment, type ApprovalFilter } from '@companion/core';
import { useState, type PropsWithChildren } from 'react';

import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Segments } from '@/components/Segments';
import { Hint } from '@/components/Text';
import { useList } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';

import { ApprovalPage, TYPE_NAMES } from './ApprovalPage';
import { requestPill } from './Outcome';

const FILTERS = ['pending', 'approved', 'rejected', 'all'] as const;

interface Props extends PropsWithChildren, Pick<ApprovalFilter, 'module'> {
  title: string;
}

/** The requests that the user may decide. Its children sit under the title. */
export function ApprovalQueue({ title, module, children }: Props) {
  const { timeZone } = useWorkspace().membership.tenant;
  const { opens } = useChoice();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('pending');
  const status = filter === 'all' ? undefined : filter;
  const listing = useList(approvalsApi.list, { query: { status, module } });
  const message =
    filter === 'pending'
      ? 'Nothing is waiting for your decision.'
      : 'No requests here yet. Those that you decide are kept here.';
  return (
    <ListDetail
      hint="Choose a request to decide it."
      detail={(id) => <ApprovalPage id={id} />}
      list={
        <List
          title={title}
          listing={listing}
          empty={{ icon: 'checkmark-done-outline', message }}
          item={(request) => (
            <ItemCard
              title={TYPE_NAMES[request.type]}
              subtitle={request.summary}
              amount={request.amount}
              status={requestPill(request.status)}
              {...opens(request.id)}
            >
              <Hint>
                {request.requestedByName} · {formatMoment(request.createdAt, timeZone)}
              </Hint>
            </ItemCard>
          )}
        >
          {children}
          <Segments label="Status" options={FILTERS} chosen={filter} choose={setFilter} />
        </List>
      }
    />
  );
}

export const ApprovalsScreen = () => <ApprovalQueue title="Approvals" />;
