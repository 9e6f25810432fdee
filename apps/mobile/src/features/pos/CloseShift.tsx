import { describeRefusal, shiftsApi } from '@companion/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { z } from 'zod';

import { AmountLine } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice } from '@/components/feedback/Notice';
import { amountText } from '@/components/form/amount-text';
import { Field } from '@/components/form/Field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { apiFor } from '@/providers/connection';
import { useTill, useWorkspace } from '@/providers/workspace';

function Report({ id }: { id: string }) {
  const { membership } = useWorkspace();
  const { data, error, refetch } = useQuery({
    queryKey: [membership.id, 'report', id],
    queryFn: () => apiFor(membership).call(shiftsApi.report, { params: { id } }),
  });
  if (error) return <Empty icon="cloud-offline-outline" message={error.message} retry={refetch} />;
  if (!data) return <ActivityIndicator aria-label="Loading the report" />;
  return (
    <Card>
      <Text size="strong">Shift {data.shift.code} is closed</Text>
      <AmountLine label={`Sales (${data.saleCount})`} value={data.salesTotal} />
      <AmountLine label="Mobile money, recorded, not verified" value={data.mobileMoneyTotal} />
      <AmountLine label="Expected cash" value={data.expectedCash} />
      <AmountLine label="Counted cash" value={data.countedCash ?? 0} />
      <AmountLine size="strong" label="Difference" value={data.variance ?? 0} />
    </Card>
  );
}

function BlindCount({ closed }: { closed: (id: string) => void }) {
  const { till, membership } = useWorkspace();
  const online = useTill(({ sync }) => sync.online);
  const busy = useTill(({ selling }) => selling.busy);
  const [problem, setProblem] = useState<string>();
  const { control, submit, restoreOffer } = useDraftForm(
    'close-shift',
    z.object({ counted: amountText(membership.tenant) }),
    { counted: '' },
  );

  async function close({ counted }: { counted: number }): Promise<boolean> {
    const outcome = await till.close(counted);
    if (outcome.ok) closed(outcome.value);
    else setProblem(describeRefusal(outcome.problem));
    return outcome.ok;
  }
  return (
    <Card>
      <Text size="strong">End of shift</Text>
      {restoreOffer}
      <Field
        control={control}
        name="counted"
        label={`Cash counted in the drawer (${membership.tenant.currency})`}
        inputMode="decimal"
      />
      <Notice tone={online ? 'bad' : 'waiting'}>
        {online ? problem : 'Closing a shift needs a connection.'}
      </Notice>
      <Button label="Close shift" disabled={!online} busy={busy} onPress={() => submit(close)} />
    </Card>
  );
}

/** The cashier counts the drawer before seeing the expected figure. */
export function CloseShift() {
  const live = useTill(({ ledger }) => ledger.shift?.terms?.id);
  const [closedId, setClosedId] = useState<string>();
  if (live) return <BlindCount key={live} closed={setClosedId} />;
  return closedId ? <Report id={closedId} /> : null;
}
