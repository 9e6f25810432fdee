import { plural, saleTotal, tendered, type Customer, type Tender } from '@companion/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Amount, AmountLine } from '@/components/Amount';
import { Button, IconButton } from '@/components/Button';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { BackContext } from '@/components/screen-context';
import { Segments } from '@/components/Segments';
import { Hint } from '@/components/Text';
import { useCan, useTill, useWorkspace } from '@/providers/workspace';

import { Cash } from './Cash';
import { Credit } from './Credit';
import { Messages, useReport } from './messages';
import { MobileMoney } from './MobileMoney';

function Held({ tenders, total }: { tenders: Tender[]; total: number }) {
  const { ringing } = useWorkspace().till;
  const report = useReport();
  return (
    <Card style={{ paddingVertical: 12, gap: 0 }}>
      <AmountLine label="Total" value={total} />
      {tenders.map((held, index) => (
        <Row key={index} style={{ gap: 0, marginRight: -12 }}>
          <View style={{ flex: 1, paddingVertical: 4 }}>
            <AmountLine label={`Mobile money ${held.reference}`} value={held.amount} />
          </View>
          <IconButton
            icon="close-circle-outline"
            label={`Remove ${held.reference}`}
            onPress={() => report(ringing.holdTenders(tenders.filter((other) => other !== held)))}
          />
        </Row>
      ))}
      <Hint>Recorded, not verified.</Hint>
    </Card>
  );
}

export function Payment({ back, openCart }: { back: () => void; openCart?: () => void }) {
  const { ringing, selling, turn } = useWorkspace().till;
  const report = useReport();
  const lines = useTill(({ cart }) => cart.lines);
  const held = useTill(({ cart }) => cart.tenders);
  // An offline sale is saved too quickly for a spinner to be worth drawing.
  const busy = useTill(({ turn, sync }) => turn.taken && sync.online);
  const credit: Tender['method'][] = useCan('pos.credit') ? ['credit'] : [];
  const [method, setMethod] = useState<Tender['method']>('cash');
  const total = saleTotal(lines);
  const due = total - tendered(held, 'mobile_money');

  async function pay(last?: Tender, customer?: Customer): Promise<void> {
    if (turn.taken) return;
    const outcome = await selling.pay(last, customer);
    if (outcome.ok) report();
    else report(outcome.problem, outcome.problem.changes);
  }
  /** Mobile money that leaves something due is held until the rest is paid. */
  function note(tender: Tender): void {
    if (tender.amount >= due) return void pay(tender);
    report(ringing.holdTenders([...held, tender]));
    setMethod('cash');
  }
  return (
    <BackContext value={back}>
      <Page
        title={held.length > 0 ? 'Still to pay' : 'Amount due'}
        aside={
          openCart && (
            <Button
              compact
              look="plain"
              icon="cart-outline"
              label={plural(lines.length, 'line')}
              onPress={openCart}
            />
          )
        }
      >
        <Amount size="figure" value={due} style={{ marginTop: -12 }} />
        {held.length > 0 && <Held tenders={held} total={total} />}
        <Messages />
        {due <= 0 ? (
          <Button label="Complete the sale" busy={busy} onPress={() => pay()} />
        ) : (
          <>
            <Segments
              label="Paid by"
              options={['cash', 'mobile_money', ...credit]}
              chosen={method}
              choose={setMethod}
            />
            {method === 'cash' && (
              <Cash due={due} busy={busy} take={(amount) => pay({ method, amount })} />
            )}
            {method === 'mobile_money' && (
              <MobileMoney key={due} due={due} busy={busy} take={note} />
            )}
            {method === 'credit' && (
              <Credit busy={busy} take={(customer) => pay({ method, amount: due }, customer)} />
            )}
          </>
        )}
      </Page>
    </BackContext>
  );
}
