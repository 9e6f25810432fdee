import { describeRefusal, type Customer, type Refusal } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChooserInput, Labelled } from '@/components/form/Input';
import { CustomerPicker } from '@/components/pickers/CustomerPicker';
import { Hint } from '@/components/Text';
import { useTill } from '@/providers/workspace';

export function Credit({ busy, take }: { busy: boolean; take: (customer: Customer) => unknown }) {
  const online = useTill(({ sync }) => sync.online);
  const split = useTill(({ cart }) => cart.tenders.length > 0);
  const [customer, setCustomer] = useState<Customer>();
  const [picking, setPicking] = useState(false);
  const obstacles: [boolean, Refusal][] = [
    [!online, { code: 'credit_offline' }],
    [split, { code: 'credit_split' }],
    [!customer, { code: 'customer_required' }],
  ];
  const obstacle = obstacles.find(([holds]) => holds)?.[1];
  return (
    <>
      <Labelled label="Customer">
        <ChooserInput
          label="Customer"
          value={customer?.name}
          placeholder="Choose a customer"
          onPress={() => setPicking(true)}
        />
      </Labelled>
      <Hint>The customer is issued an invoice for the total.</Hint>
      <Button
        label="Sell on credit"
        busy={busy}
        reason={obstacle && describeRefusal(obstacle)}
        onPress={() => customer && take(customer)}
      />
      {picking && <CustomerPicker onPick={setCustomer} onClose={() => setPicking(false)} />}
    </>
  );
}
