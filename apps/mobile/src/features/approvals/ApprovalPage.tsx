import {
  approvalsApi,
  decisionDetails,
  formatDays,
  PROFILE_FIELDS,
  type ApprovalDetail,
  type ApprovalType,
  type DecisionDetails,
} from '@companion/core';
import { useState } from 'react';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { LoadedPage } from '@/components/feedback/Loaded';
import { Notice, Pill } from '@/components/feedback/Notice';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Card, Fact, Passage, Row, Rule } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';
import { useRead } from '@/providers/reads';

import { Outcome, requestPill } from './Outcome';

export const TYPE_NAMES: Record<ApprovalType, string> = {
  leave: 'Leave',
  supplier_bill: 'Supplier bill',
  procurement: 'Procurement',
  profile_change: 'Profile change',
};

const WORDS = {
  approve: { action: 'Approve', done: 'Request approved.' },
  reject: { action: 'Reject', done: 'Request rejected.' },
};

function Subject({ request }: { request: ApprovalDetail }) {
  const { summary, amount, requestedByName, leave, change, note } = request;
  return (
    <>
      <Text size="strong">{summary}</Text>
      {amount !== null && <Amount size="figure" value={amount} />}
      <Fact label="Requested by">{requestedByName}</Fact>
      <Fact label="Balance now">{leave && formatDays(leave.balance)}</Fact>
      {change && (
        <>
          <Passage label="Before">{change.oldValue ?? 'Not given'}</Passage>
          <Passage label={`New ${PROFILE_FIELDS[change.field].label.toLowerCase()}`}>
            {change.newValue}
          </Passage>
        </>
      )}
      <Passage label={leave ? 'Reason' : 'Note'}>{note}</Passage>
    </>
  );
}

function Decide({ request: { id, type, summary, blocked } }: { request: ApprovalDetail }) {
  const [decision, setDecision] = useState<DecisionDetails['decision']>();
  const disabled = !!blocked;
  return (
    <>
      <Notice tone="waiting">{blocked ?? undefined}</Notice>
      <Row wrap>
        <Button
          grow
          look="danger"
          label="Reject"
          disabled={disabled}
          onPress={() => setDecision('reject')}
        />
        <Button grow label="Approve" disabled={disabled} onPress={() => setDecision('approve')} />
      </Row>
      {type === 'supplier_bill' && <Hint>Approving a bill does not post it or pay it.</Hint>}
      {decision && (
        <RequestSheet
          {...WORDS[decision]}
          title={`${WORDS[decision].action} this request`}
          name={`${decision}-${id}`}
          schema={decisionDetails.pick({ comment: true })}
          defaults={{ comment: '' }}
          route={approvalsApi.decide}
          toInput={({ comment }) => ({ params: { id }, body: { decision, comment } })}
          onClose={() => setDecision(undefined)}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">{summary}</Text>
              <Field control={control} name="comment" label="Comment (optional)" multiline />
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}

export function ApprovalPage({ id }: { id: string }) {
  return (
    <LoadedPage
      read={useRead(approvalsApi.get, { params: { id } })}
      title="Request"
      titleOf={({ type }) => TYPE_NAMES[type]}
      aside={({ status }) => <Pill {...requestPill(status)} />}
    >
      {(request) => (
        <>
          <Card>
            <Subject request={request} />
            <Rule />
            <Outcome request={request} />
          </Card>
          {request.status === 'pending' && <Decide request={request} />}
        </>
      )}
    </LoadedPage>
  );
}
