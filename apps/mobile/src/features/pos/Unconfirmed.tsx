import { describeRefusal, plural, type Refusal } from '@companion/core';
import { useState } from 'react';

import { useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/layout/ItemCard';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';

import { useReport } from './messages';

/** A sale that was sent and never answered. Nothing else is sold until it is finished or cancelled. */
export function Unconfirmed() {
  const { selling } = useWorkspace().till;
  const report = useReport();
  const money = useMoney();
  const record = useTill(({ ledger }) => ledger.unconfirmed);
  const busy = useTill(({ turn }) => turn.taken);
  const [refusal, setRefusal] = useState<Refusal>();

  async function settle(choice: 'finish' | 'cancel'): Promise<void> {
    const outcome = await selling.settleUnconfirmed(choice);
    const problem = outcome.ok ? undefined : outcome.problem;
    setRefusal(problem?.code === 'sale_waiting' ? { code: 'still_no_answer' } : problem);
    report(problem?.code === 'sale_waiting' ? undefined : problem, problem?.changes);
  }
  return (
    <Page title="The last sale was not confirmed">
      {record && (
        <ItemCard
          title={`Sale ${record.receiptNumber}`}
          subtitle={plural(record.sale.lines.length, 'line')}
          amount={record.sale.total}
          status={{ tone: 'waiting', label: 'No receipt yet' }}
        />
      )}
      <Text colour="secondary">
        The server did not answer, so it may or may not have the sale. Finish asks again, and cannot
        count it twice. Cancel undoes it and brings the cart back, with any mobile money still noted
        on it.
      </Text>
      <Notice>{refusal && describeRefusal(refusal, money)}</Notice>
      <Button label="Finish" busy={busy} onPress={() => settle('finish')} />
      <Button
        look="danger"
        label="Cancel the sale"
        disabled={busy}
        onPress={() => settle('cancel')}
      />
    </Page>
  );
}
