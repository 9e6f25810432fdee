import { describeRefusal, parseAmount, roundSums } from '@companion/core';
import { use, useState } from 'react';

import { useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Input, Labelled } from '@/components/form/Input';
import { Row } from '@/components/layout/Card';
import { MaskContext } from '@/components/screen-context';
import { useWorkspace } from '@/providers/workspace';

import { Keypad } from './Keypad';
import { useScanProof } from './scanning';

interface Props {
  due: number;
  busy: boolean;
  take: (amount: number) => unknown;
}

export function Cash({ due, busy, take }: Props) {
  const { tenant } = useWorkspace().membership;
  const money = useMoney();
  const { masked } = use(MaskContext);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typed = parseAmount(text, tenant);
  const label = `Cash tendered (${tenant.currency})`;

  function change(next: string): void {
    setText(next);
    setError(undefined);
  }
  function takeTyped(): void {
    if (!typed.ok) setError(typed.problem);
    else if (typed.value < due) setError(describeRefusal({ code: 'underpaid' }));
    else take(typed.value);
  }
  const scanProof = useScanProof(text, change);
  return (
    <>
      <Row wrap>
        <Button grow label="Exact" busy={busy} onPress={() => take(due)} />
        {roundSums(due, tenant, masked ? 0 : 2).map((sum) => (
          <Button
            key={sum}
            grow
            compact
            look="outlined"
            label={money(sum).replace(/\.0+$/, '')}
            disabled={busy}
            onPress={() => take(sum)}
          />
        ))}
      </Row>
      <Labelled
        label={label}
        aside={typed.ok && typed.value > due && `Change ${money(typed.value - due)}`}
        error={error}
      >
        <Row style={{ gap: 8 }}>
          <Input
            {...scanProof}
            aria-label={label}
            value={text}
            inputMode="none"
            showSoftInputOnFocus={false}
            style={{ flex: 1 }}
          />
          <Button
            look={text ? 'filled' : 'outlined'}
            label="Take cash"
            disabled={busy}
            onPress={takeTyped}
          />
        </Row>
      </Labelled>
      <Keypad
        decimals={tenant.currencyDigits > 0}
        type={(key) => change(key === 'Delete' ? text.slice(0, -1) : text + key)}
      />
    </>
  );
}
