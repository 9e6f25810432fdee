import {
  can,
  describeRefusal,
  formatTime,
  NO_PERMISSION,
  plural,
  saleTotal,
  type Refusal,
} from '@companion/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Amount, useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useColours, useSizeClass } from '@/theme';

import { CartLines } from './CartLines';
import { Payment } from './Payment';
import { PrepareShift } from './PrepareShift';
import { ProductGrid } from './ProductGrid';
import { Receipt } from './Receipt';

import type { Checkout, SaleRecord } from '@companion/till';

function CartBar({ pay }: { pay: () => void }) {
  const lines = useTill(({ cart }) => cart.lines);
  return (
    <Row style={{ paddingHorizontal: 16, paddingVertical: 8, backgroundColor: useColours().card }}>
      <View>
        <Text size="label" colour="quiet">
          {plural(lines.length, 'line')}
        </Text>
        <Amount size="title" value={saleTotal(lines)} />
      </View>
      <Button label="Pay" disabled={lines.length === 0} onPress={pay} />
    </Row>
  );
}

export function PosScreen() {
  const { membership, till } = useWorkspace();
  const money = useMoney();
  const wide = useSizeClass() !== 'phone';
  const terms = useTill(({ ledger }) => ledger.shift?.terms);
  const online = useTill(({ sync }) => sync.online);
  const unconfirmed = useTill(({ ledger, selling }) => !!ledger.unconfirmed && !selling.busy);
  const [step, setStep] = useState<'products' | 'pay' | SaleRecord>('products');
  const [refusal, report] = useState<Refusal>();

  function go(next: typeof step): void {
    report(undefined);
    setStep(next);
  }
  const settled = (outcome: Checkout): void =>
    outcome.ok ? go(outcome.value) : report(outcome.problem);

  if (!can(membership, 'pos.sell'))
    return <Empty icon="lock-closed-outline" message={NO_PERMISSION} />;
  if (typeof step === 'object') {
    return (
      <Page title="Change due">
        <Amount size="figure" value={step.sale.change} />
        <Button label="New sale" onPress={() => go('products')} />
        <Receipt record={step} />
      </Page>
    );
  }
  if (unconfirmed) {
    return (
      <Page title="The last sale was not confirmed">
        <Notice>{describeRefusal(refusal ?? { code: 'sale_waiting' }, money)}</Notice>
        <Button
          label="Finish"
          onPress={() => till.selling.settleUnconfirmed('finish').then(settled)}
        />
        <Button
          outlined
          label="Cancel the sale"
          onPress={() => till.selling.settleUnconfirmed('cancel').then(settled)}
        />
      </Page>
    );
  }
  if (!terms) return <PrepareShift />;

  const until = formatTime(terms.offlineExpiresAt, membership.tenant.timeZone);
  return (
    <View style={{ flex: 1 }}>
      <View style={{ paddingHorizontal: 16, paddingVertical: 8, gap: 8 }}>
        <Notice
          tone={online ? 'good' : 'waiting'}
        >{`${online ? 'Online' : 'Offline'} · ${terms.registerName} · ${terms.offlineAllowed ? `offline window ends ${until}` : 'sells online only'}`}</Notice>
        <Notice>{refusal && describeRefusal(refusal, money)}</Notice>
      </View>
      {step === 'pay' ? (
        <Payment settled={settled} report={report} back={() => go('products')} />
      ) : (
        <View style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
          <ProductGrid report={report} />
          <View style={wide && { width: 320 }}>
            {wide && (
              <ScrollView contentContainerStyle={{ paddingRight: 16 }}>
                <CartLines report={report} />
              </ScrollView>
            )}
            <CartBar pay={() => go('pay')} />
          </View>
        </View>
      )}
    </View>
  );
}
