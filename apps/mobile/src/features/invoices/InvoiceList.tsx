import { fold, invoicesApi, searchWords } from '@companion/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { SearchInput } from '@/components/form/Input';
import { List } from '@/components/layout/List';
import { useChoice } from '@/components/layout/ListDetail';
import { Segments } from '@/components/Segments';
import { useList } from '@/providers/reads';

import { InvoiceCard } from './InvoiceCard';

import type { Queued } from './queue';

const FILTERS = ['all', 'draft', 'issued', 'overdue', 'paid'] as const;

const WHEN_EMPTY = {
  all: 'No invoices yet – create a draft.',
  draft: 'No drafts – create one.',
  issued: 'Nothing awaits payment – issue a draft.',
  overdue: 'Nothing is overdue.',
  paid: 'No paid invoices yet – record a payment on an issued one.',
};

/** The filter is the address's `show`, so that Home can lead to it. */
export function InvoiceList({ queued, onNew }: { queued: Queued[]; onNew?: () => void }) {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = FILTERS.find((name) => name === show) ?? 'all';
  const [q, setQuery] = useState('');
  const { opens } = useChoice();
  const status = filter === 'all' ? undefined : filter;
  const listing = useList(invoicesApi.list, { query: { status, q } });

  const hasDrafts = filter === 'all' || filter === 'draft';
  const local = (hasDrafts ? queued : []).filter(({ invoice }) =>
    searchWords(q).every((word) => fold(invoice.customerName).includes(word)),
  );
  const replaced = new Set(local.map(({ draft }) => draft.id));
  return (
    <List
      title="Invoices"
      aside={onNew && <Button compact icon="add" label="New invoice" onPress={onNew} />}
      listing={{ ...listing, value: listing.value?.filter(({ id }) => !replaced.has(id)) }}
      item={(invoice) => <InvoiceCard invoice={invoice} {...opens(invoice.id)} />}
      local={local.map(({ invoice, status: upload }) => (
        <InvoiceCard key={invoice.id} invoice={invoice} status={upload} {...opens(invoice.id)} />
      ))}
      empty={{
        icon: 'document-text-outline',
        message: q ? 'No invoice matches that.' : WHEN_EMPTY[filter],
        action: !q && hasDrafts && !!onNew && { label: 'Create a draft', onPress: onNew },
      }}
    >
      <SearchInput label="Search invoices" value={q} onChangeText={setQuery} />
      <Segments
        label="Status"
        options={FILTERS}
        chosen={filter}
        choose={(next) => router.setParams({ show: next })}
      />
    </List>
  );
}
