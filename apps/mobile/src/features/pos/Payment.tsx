import { roundSums, saleTotal, tendered, type Refusal, type Tender } from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Amount, AmountLine, useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { amountText } from '@/components/form/amount-text';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Segments } from '@/components/Segments';
import { useTill, useWorkspace } from '@/providers/workspace';

import { CartLines } from './CartLines';
import { MobileMoney } from './MobileMoney';

import type { Checkout } from '@companion/till';

const METHODS = ['Cash', 'Mobile money'] as const;

interface Props {
  settled: (outcome: Checkout) => void;
  report: (refusal?: Refusal) => void;
  back: () => void;
}

export function Payment({ settled, report, back }: Props) {
  const { till, membership } = useWorkspace();
  const money = useMoney();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('Cash');
  const [recorded, setRecorded] = useState<Tender[]>([]);
  const due = saleTotal(useTill(({ cart }) => cart.lines)) - tendered(recorded, 'mobile_money');
  const busy = useTill(({ selling }) => selling.busy);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ cash: amountText(membership.tenant) })),
    defaultValues: { cash: '' },
  });
  /** Mobile money that leaves something due is held until the rest is paid. */
  function take(tender: Tender): void {
    if (tender.method === 'mobile_money' && tender.amount < due) {
      setRecorded([...recorded, tender]);
      setMethod('Cash');
    } else void till.selling.pay([...recorded, tender]).then(settled);
  }
  const pay = (amount: number): void => take({ method: 'cash', amount });
  return (
    <Page title="Amount due">
      <Amount size="figure" value={due} />
      {recorded.map(({ reference, amount }, index) => (
        <AmountLine key={index} label={`Mobile money ${reference}`} value={amount} />
      ))}
      <Segments options={METHODS} chosen={method} choose={setMethod} />
      {method === 'Mobile money' ? (
        <MobileMoney key={due} due={due} busy={busy} take={take} />
      ) : (
        <>
          <Button label="Exact" busy={busy} onPress={() => pay(due)} />
          <Row style={{ justifyContent: 'flex-start', flexWrap: 'wrap' }}>
            {roundSums(due, membership.tenant, 2).map((sum) => (
              <Button
                key={sum}
                outlined
                label={money(sum)}
                disabled={busy}
                onPress={() => pay(sum)}
              />
            ))}
          </Row>
          <Field control={control} name="cash" label="Cash tendered" inputMode="decimal" />
          <Button
            outlined
            label="Take cash"
            disabled={busy}
            onPress={handleSubmit(({ cash }) => pay(cash))}
          />
        </>
      )}
      {recorded.length === 0 && <CartLines report={report} />}
      <Button
        outlined
        label={recorded.length > 0 ? 'Clear payments and go back' : 'Back to products'}
        disabled={busy}
        onPress={back}
      />
    </Page>
  );
}
