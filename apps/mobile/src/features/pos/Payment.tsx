import { roundSums, saleTotal, type Refusal } from '@companion/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Amount, useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { amountText } from '@/components/form/amount-text';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { useTill, useWorkspace } from '@/providers/workspace';

import { CartLines } from './CartLines';

import type { Checkout } from '@companion/till';

interface Props {
  settled: (outcome: Checkout) => void;
  report: (refusal?: Refusal) => void;
  back: () => void;
}

export function Payment({ settled, report, back }: Props) {
  const { till, membership } = useWorkspace();
  const money = useMoney();
  const due = saleTotal(useTill(({ cart }) => cart.lines));
  const busy = useTill(({ selling }) => selling.busy);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ cash: amountText(membership.tenant) })),
    defaultValues: { cash: '' },
  });
  const pay = (amount: number): Promise<void> =>
    till.selling.pay([{ method: 'cash', amount }]).then(settled);
  return (
    <Page title="Amount due">
      <Amount size="figure" value={due} />
      <Button label="Exact" busy={busy} onPress={() => pay(due)} />
      <Row style={{ justifyContent: 'flex-start', flexWrap: 'wrap' }}>
        {roundSums(due, membership.tenant, 2).map((sum) => (
          <Button key={sum} outlined label={money(sum)} disabled={busy} onPress={() => pay(sum)} />
        ))}
      </Row>
      <Field control={control} name="cash" label="Cash tendered" inputMode="decimal" />
      <Button
        outlined
        label="Take cash"
        disabled={busy}
        onPress={handleSubmit(({ cash }) => pay(cash))}
      />
      <CartLines report={report} />
      <Button outlined label="Back to products" disabled={busy} onPress={back} />
    </Page>
  );
}
