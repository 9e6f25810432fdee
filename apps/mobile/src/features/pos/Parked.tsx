import { formatTime, plural, saleTotal } from '@companion/core';
import { useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Input, Labelled } from '@/components/form/Input';
import { Row } from '@/components/layout/Card';
import { ItemCard } from '@/components/layout/ItemCard';
import { List, whole } from '@/components/layout/List';
import { Sheet } from '@/components/layout/Sheet';
import { useTill, useWorkspace } from '@/providers/workspace';

import { useReport } from './messages';

import type { ParkedCart } from '@companion/till';

export const MONEY_NOTED =
  'Mobile money is noted for it. Send that back to the customer: no record of it is kept.';

const NAME = 'Name or note (optional)';

export function ParkButton({ disabled }: { disabled: boolean }) {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const [label, setLabel] = useState<string>();
  function park(): void {
    report(ringing.park(label?.trim()));
    setLabel(undefined);
  }
  return (
    <>
      <Button look="outlined" label="Park" disabled={disabled} onPress={() => setLabel('')} />
      {label !== undefined && (
        <Dialog title="Park this cart" onCancel={() => setLabel(undefined)}>
          <Labelled label={NAME}>
            <Input
              aria-label={NAME}
              autoCapitalize="sentences"
              maxLength={60}
              value={label}
              onChangeText={setLabel}
              onSubmitEditing={park}
            />
          </Labelled>
          <Button label="Park" onPress={park} />
        </Dialog>
      )}
    </>
  );
}

function ParkedItem({ cart, resume }: { cart: ParkedCart; resume: () => void }) {
  const { till, membership } = useWorkspace();
  const [asking, setAsking] = useState(false);
  const { id, label, lines, tenders, parkedAt } = cart;
  const parked = `${plural(lines.length, 'line')} · parked at ${formatTime(parkedAt, membership.tenant.timeZone)}`;
  return (
    <ItemCard
      title={label || lines.map(({ name }) => name).join(', ')}
      subtitle={parked}
      amount={saleTotal(lines)}
      status={tenders.length > 0 ? { tone: 'waiting', label: 'Partly paid' } : undefined}
    >
      <Row>
        <Button compact look="danger" label="Discard" onPress={() => setAsking(true)} />
        <Button compact grow label="Resume" onPress={resume} />
      </Row>
      {asking && (
        <Dialog
          title="Discard this cart?"
          message={tenders.length > 0 ? MONEY_NOTED : undefined}
          onCancel={() => setAsking(false)}
        >
          <Button look="danger" label="Discard" onPress={() => till.cart.discard(id)} />
        </Dialog>
      )}
    </ItemCard>
  );
}

export function ParkedButton() {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  const parked = useTill(({ cart }) => cart.parked);
  const [open, setOpen] = useState(false);
  function resume(id: string): void {
    const { refusal, changes } = ringing.resume(id);
    report(refusal, changes);
    setOpen(false);
  }
  return (
    <>
      <IconButton
        outlined
        icon="pause-outline"
        label={`Parked carts, ${parked.length}`}
        badge={parked.length}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Parked carts" onClose={() => setOpen(false)}>
          <List
            listing={whole(parked)}
            item={(cart) => <ParkedItem key={cart.id} cart={cart} resume={() => resume(cart.id)} />}
            empty={{
              icon: 'pause-circle-outline',
              message: 'No parked carts – open the cart and tap Park to serve someone else.',
            }}
          />
        </Sheet>
      )}
    </>
  );
}
