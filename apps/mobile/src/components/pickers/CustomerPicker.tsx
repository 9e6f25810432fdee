import { catalogueApi, fold, type Customer } from '@companion/core';
import { useState, type PropsWithChildren } from 'react';

import { useList } from '@/providers/reads';
import { useOnline } from '@/stores/connection';

import { SearchInput } from '../form/Input';
import { ItemCard } from '../layout/ItemCard';
import { List } from '../layout/List';
import { Sheet } from '../layout/Sheet';

interface Props extends PropsWithChildren {
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

/** Offline it searches the customers last fetched. Children sit under the search field. */
export function CustomerPicker({ onPick, onClose, children }: Props) {
  const [q, setQuery] = useState('');
  const online = useOnline();
  const listing = useList(catalogueApi.customers, { query: { q: online ? q : '', limit: 200 } });
  const value = online
    ? listing.value
    : listing.value?.filter(({ name }) => fold(name).includes(fold(q)));
  return (
    <Sheet title="Choose a customer" onClose={onClose}>
      <List
        listing={{ ...listing, value }}
        empty={{
          icon: 'people-outline',
          message: q ? 'No customer matches that.' : 'No customers yet – add one.',
        }}
        item={(customer) => (
          <ItemCard
            title={customer.name}
            subtitle={customer.email ?? undefined}
            onPress={() => {
              onPick(customer);
              onClose();
            }}
          />
        )}
      >
        <SearchInput label="Search customers" value={q} onChangeText={setQuery} />
        {children}
      </List>
    </Sheet>
  );
}
