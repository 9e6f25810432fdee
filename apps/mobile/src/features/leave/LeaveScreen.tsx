import { formatDay, formatDays, leaveApi, sentenceCase, type LeaveRequest } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { LoadedPage, Waiting } from '@/components/feedback/Loaded';
import { Pill } from '@/components/feedback/Notice';
import { RequestButton } from '@/components/form/RequestButton';
import { Card, Fact, Passage, Rule } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Outcome, requestPill } from '@/features/approvals';
import { useList, useRead } from '@/providers/reads';

import { Balances } from './Balances';
import { RequestLeave } from './RequestLeave';

const titleOf = ({ type }: LeaveRequest): string => `${sentenceCase(type)} leave`;
const datesOf = ({ start, end }: LeaveRequest): string =>
  start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`;

function LeavePage({ id }: { id: string }) {
  return (
    <LoadedPage
      read={useRead(leaveApi.get, { params: { id } })}
      title="Leave request"
      titleOf={titleOf}
      aside={({ status }) => <Pill {...requestPill(status)} />}
    >
      {(request) => (
        <>
          <Card>
            <Fact label="First day">{formatDay(request.start)}</Fact>
            <Fact label="Last day">{formatDay(request.end)}</Fact>
            <Fact label="Working days">{request.days}</Fact>
            <Passage label="Reason">{request.reason}</Passage>
            <Rule />
            <Outcome request={request} />
          </Card>
          {request.status === 'pending' && (
            <RequestButton
              look="danger"
              label="Cancel request"
              name={`cancel-${id}`}
              route={leaveApi.cancel}
              input={{ params: { id } }}
              confirm={{
                title: 'Cancel this request?',
                message: 'Its days become available again.',
                cancelLabel: 'Keep it',
              }}
              done="Your request is cancelled."
            />
          )}
        </>
      )}
    </LoadedPage>
  );
}

export function LeaveScreen() {
  const { opens } = useChoice();
  const [asking, setAsking] = useState(false);
  const read = useRead(leaveApi.balances, {});
  const requests = useList(leaveApi.requests, { query: {} });
  const balances = read.value?.items;
  const refresh = () => Promise.all([read.refresh(), requests.refresh()]);
  return (
    <>
      <ListDetail
        hint="Choose a request to see its decision."
        detail={(id) => <LeavePage id={id} />}
        list={
          <List
            title="Leave"
            aside={
              !!balances?.length && (
                <Button compact icon="add" label="Request leave" onPress={() => setAsking(true)} />
              )
            }
            listing={{ ...requests, refresh }}
            empty={{ icon: 'calendar-outline', message: 'No requests yet – request some leave.' }}
            item={(request) => (
              <ItemCard
                title={titleOf(request)}
                subtitle={datesOf(request)}
                figure={formatDays(request.days)}
                status={requestPill(request.status)}
                {...opens(request.id)}
              />
            )}
          >
            {balances ? (
              <Balances balances={balances} />
            ) : (
              requests.value && <Waiting read={read} />
            )}
            {requests.value && <Section>Requests</Section>}
          </List>
        }
      />
      {asking && balances && (
        <RequestLeave
          balances={balances}
          requests={requests.value ?? []}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
