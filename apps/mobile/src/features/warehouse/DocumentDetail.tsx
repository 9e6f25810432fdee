import {
  formatMoment,
  plural,
  sentenceCase,
  warehouseApi,
  warehouseRejection,
  type WarehouseDoc,
} from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Pill, statusOf } from '@/components/feedback/Notice';
import { Field } from '@/components/form/Field';
import { needsConnection, RequestSheet } from '@/components/form/FormSheet';
import { RequestButton } from '@/components/form/RequestButton';
import { Card, Fact } from '@/components/layout/Card';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { Hint } from '@/components/Text';
import { useRead } from '@/providers/reads';
import { useCan, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import { titleOf, TONES } from './words';

function Decision({ doc: { id, status } }: { doc: WarehouseDoc }) {
  const [rejecting, setRejecting] = useState(false);
  const online = useOnline();
  const mayPost = useCan('stock.post');
  if (status !== 'submitted') return null;
  if (!mayPost) return <Hint>Stock changes once someone who may post has posted this.</Hint>;
  return (
    <>
      <RequestButton
        name={`post-${id}`}
        label="Post"
        route={warehouseApi.post}
        input={{ params: { id }, body: {} }}
        confirm={{
          title: 'Post this document?',
          message: 'Stock changes, and it cannot be undone.',
        }}
        done="Document posted."
      />
      <Button
        look="danger"
        label="Reject"
        reason={!online && needsConnection('This')}
        onPress={() => setRejecting(true)}
      />
      {rejecting && (
        <RequestSheet
          name={`reject-${id}`}
          title="Reject this document"
          action="Reject"
          done="Document rejected."
          schema={warehouseRejection}
          defaults={{ comment: '' }}
          route={warehouseApi.reject}
          toInput={(body) => ({ params: { id }, body })}
          onClose={() => setRejecting(false)}
        >
          {({ control }) => <Field control={control} name="comment" label="Reason" multiline />}
        </RequestSheet>
      )}
    </>
  );
}

export function DocumentDetail({ id }: { id: string }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const read = useRead(warehouseApi.get, { params: { id } });
  const doc = read.value;
  const lines = doc?.lines.map((line) => ({ ...line, id: line.productId }));
  const signed = (name: string | null, at: string | null): string | null =>
    at && `${name}\n${formatMoment(at, timeZone)}`;
  return (
    <List
      title={doc ? titleOf(doc) : 'Document'}
      aside={doc && <Pill {...statusOf(doc.status, TONES)} />}
      listing={{ ...read, value: lines, more: () => undefined }}
      empty={{ icon: 'cube-outline', message: 'This document has no lines.' }}
      item={({ name, sku, qty, onHand, countedAt }) => (
        <ItemCard
          title={name}
          subtitle={onHand ? `${sku} · ${onHand} on hand now` : sku}
          figure={qty}
        >
          {!!countedAt && <Hint>Counted {formatMoment(countedAt, timeZone)}</Hint>}
        </ItemCard>
      )}
    >
      {doc && (
        <>
          <Card>
            <Fact label={doc.toLocationName ? 'From' : 'Location'}>{doc.locationName}</Fact>
            <Fact label="To">{doc.toLocationName}</Fact>
            <Fact label="Note">{doc.note}</Fact>
            <Fact label="Submitted by">{signed(doc.submittedByName, doc.submittedAt)}</Fact>
            <Fact label={`${sentenceCase(doc.status)} by`}>
              {signed(doc.decidedByName, doc.decidedAt)}
            </Fact>
            <Fact label="Comment">{doc.comment}</Fact>
          </Card>
          <Decision doc={doc} />
          <Section>{plural(doc.lineCount, 'line')}</Section>
        </>
      )}
    </List>
  );
}
