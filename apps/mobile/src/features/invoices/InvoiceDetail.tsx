import { invoicesApi, NO_PERMISSION, voidObstacle, type Invoice } from '@companion/core';

import { Button } from '@/components/Button';
import { LoadedPage } from '@/components/feedback/Loaded';
import { Pill } from '@/components/feedback/Notice';
import { RequestButton } from '@/components/form/RequestButton';
import { useChoice } from '@/components/layout/ListDetail';
import { useRead } from '@/providers/reads';
import { useCan, useToday } from '@/providers/workspace';

import { Document } from './Document';
import { draftFrom, type Draft } from './draft';
import { invoiceStatus } from './InvoiceCard';
import { Payments, Undone } from './Payments';
import { PdfButton } from './PdfButton';
import { ReasonButton } from './ReasonButton';
import { RecordPayment } from './RecordPayment';

interface Editing {
  onEdit: (draft: Draft) => void;
}

/** Issuing and deleting name the revision on screen, so neither acts on changes that nobody saw. */
function DraftActions({ invoice, onEdit }: Editing & { invoice: Invoice }) {
  const { id, revision } = invoice;
  const input = { params: { id }, query: { revision } };
  const { choose } = useChoice();
  const mayDraft = useCan('invoice.draft');
  const mayIssue = useCan('invoice.issue');
  return (
    <>
      <RequestButton
        key={`issue-${revision}`}
        name={`issue-${id}-${revision}`}
        label="Issue invoice"
        reason={!mayIssue && `${NO_PERMISSION} to issue invoices.`}
        confirm={{
          title: 'Issue this invoice?',
          message: 'It takes the next number, and can no longer be edited.',
        }}
        done="Invoice issued."
        route={invoicesApi.issue}
        input={input}
      />
      {mayDraft && (
        <Button
          look="outlined"
          icon="create-outline"
          label="Edit draft"
          onPress={() => onEdit(draftFrom(invoice))}
        />
      )}
      <PdfButton invoice={invoice} />
      {mayDraft && (
        <RequestButton
          key={`delete-${revision}`}
          name={`delete-${id}-${revision}`}
          look="danger"
          label="Delete draft"
          confirm={{ title: 'Delete this draft?', message: 'It is deleted for everyone.' }}
          done="Draft deleted."
          route={invoicesApi.remove}
          input={input}
          onDone={() => choose(undefined)}
        />
      )}
    </>
  );
}

function IssuedActions({ invoice }: { invoice: Invoice }) {
  const { id, status, payments } = invoice;
  const mayVoid = useCan('invoice.issue');
  return (
    <>
      <PdfButton invoice={invoice} />
      {mayVoid && status !== 'void' && (
        <ReasonButton
          name={`void-${id}`}
          label="Void invoice"
          reason={voidObstacle(invoice)}
          warning="A void invoice keeps its number, and nothing is owed on it. This cannot be undone."
          done="Invoice voided."
          route={invoicesApi.void}
          schema={invoicesApi.void.body}
          toInput={(body) => ({ params: { id }, body })}
        />
      )}
      <Payments payments={payments} />
    </>
  );
}

export function InvoiceDetail({ id, onEdit }: Editing & { id: string }) {
  const read = useRead(invoicesApi.get, { params: { id } });
  const today = useToday();
  const mayRecord = useCan('payment.record');
  return (
    <LoadedPage
      read={read}
      title="Invoice"
      titleOf={({ number }) => number ?? 'Draft invoice'}
      aside={(invoice) => <Pill {...invoiceStatus(invoice, today)} />}
    >
      {(invoice) => (
        <>
          {invoice.voided && <Undone verb="Voided" undoing={invoice.voided} />}
          {mayRecord && <RecordPayment invoice={invoice} />}
          <Document invoice={invoice} />
          {invoice.status === 'draft' ? (
            <DraftActions invoice={invoice} onEdit={onEdit} />
          ) : (
            <IssuedActions invoice={invoice} />
          )}
        </>
      )}
    </LoadedPage>
  );
}
