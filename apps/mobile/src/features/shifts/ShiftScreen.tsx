import { formatMoment, type Shift } from '@companion/core';
import { useState } from 'react';

import { useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { needsConnection } from '@/components/form/FormSheet';
import { Card, Fact } from '@/components/layout/Card';
import { Group, GroupRow } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { open } from '@/navigation/open';
import { useTill, useWorkspace } from '@/providers/workspace';

import { CashMovement } from './CashMovement';
import { CloseShift } from './CloseShift';

function Terms({ terms }: { terms: Shift }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const money = useMoney();
  const used = useTill(({ ledger }) => ledger.usage.offlineTotal);
  const stopped = useTill(({ ledger }) => ledger.shift?.offlineStopped);
  const { maxSaleAmount, maxOfflineTotal } = terms;
  return (
    <Card>
      <Fact label="Register">{`${terms.registerName} · shift ${terms.code}`}</Fact>
      <Fact label="Prepared">{formatMoment(terms.preparedAt, timeZone)}</Fact>
      <Fact label="Opening float">{money(terms.openingFloat)}</Fact>
      {terms.offlineAllowed && !stopped ? (
        <>
          <Fact label="Sells offline until">{formatMoment(terms.offlineExpiresAt, timeZone)}</Fact>
          <Fact label="Largest offline sale">
            {maxSaleAmount === null ? null : money(maxSaleAmount)}
          </Fact>
          <Fact label="Offline total left">
            {maxOfflineTotal === null ? null : money(Math.max(0, maxOfflineTotal - used))}
          </Fact>
          <Fact label="Offline stock">
            {terms.allocationsRequired ? 'Only what is allocated' : null}
          </Fact>
        </>
      ) : (
        <Fact label="Offline selling">Switched off</Fact>
      )}
    </Card>
  );
}

/** The live shift on this device: its terms, cash in and out, and closing. */
export function ShiftScreen() {
  const terms = useTill(({ ledger }) => ledger.usage.terms);
  const online = useTill(({ sync }) => sync.online);
  const [direction, setDirection] = useState<'in' | 'out'>();
  const [closingId, setClosingId] = useState<string>();
  return (
    <Page title="This shift">
      {terms ? (
        <>
          <Terms terms={terms} />
          <Group>
            <GroupRow icon="receipt-outline" title="Sale history" onPress={() => open('history')} />
            <GroupRow icon="enter-outline" title="Cash in" onPress={() => setDirection('in')} />
            <GroupRow icon="exit-outline" title="Cash out" onPress={() => setDirection('out')} />
          </Group>
          <Button
            label="Close shift"
            reason={!online && needsConnection('Closing a shift')}
            onPress={() => setClosingId(terms.id)}
          />
        </>
      ) : (
        <Empty
          icon="time-outline"
          message="This device has no live shift."
          action={{ label: 'Prepare one', onPress: () => open('pos') }}
        />
      )}
      {direction && <CashMovement direction={direction} onClose={() => setDirection(undefined)} />}
      {closingId && <CloseShift shiftId={closingId} onClose={() => setClosingId(undefined)} />}
    </Page>
  );
}
