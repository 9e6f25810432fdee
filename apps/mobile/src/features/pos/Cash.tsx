import { describeRefusal, parseAmount, roundSums } from '@companion/core';
import { use, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AmountLine, useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Input, Labelled } from '@/components/form/Input';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { MaskContext } from '@/components/screen-context';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';
import { useColours } from '@/theme';

import { useScanProof } from './scanning';

function Keypad({ decimals, type }: { decimals: boolean; type: (key: string) => void }) {
  const { quietFill } = useColours();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 6 }}>
      {[...'123456789', decimals ? '.' : '000', '0', 'Delete'].map((key) => (
        <Pressable
          key={key}
          role="button"
          aria-label={key}
          tabIndex={-1}
          onPress={() => type(key)}
          style={({ pressed }) => ({
            flexGrow: 1,
            flexBasis: '30%',
            minHeight: 46,
            borderRadius: 12,
            alignItems: 'center',
            justifyContent: 'center',
            opacity: pressed ? 0.5 : 1,
            backgroundColor: quietFill,
          })}
        >
          {key === 'Delete' ? (
            <Icon name="backspace-outline" size={24} colour="text" />
          ) : (
            <Text size="title">{key}</Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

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
      <Labelled label={label} error={error}>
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
      {typed.ok && typed.value > due && (
        <AmountLine size="strong" label="Change" value={typed.value - due} />
      )}
    </>
  );
}
