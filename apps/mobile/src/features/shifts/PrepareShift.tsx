import { describeRefusal, fail, ok, shiftsApi, type Register, type Result } from '@companion/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useMoney } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice, Pill, type Status } from '@/components/feedback/Notice';
import { Progress } from '@/components/feedback/Progress';
import { AmountField } from '@/components/form/Field';
import { needsConnection } from '@/components/form/FormSheet';
import { amountText } from '@/components/form/typed';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Hint, Text } from '@/components/Text';
import { useRead } from '@/providers/reads';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import { ForceClose } from './ForceClose';

interface ChoiceProps {
  register: Register;
  chosen: boolean;
  choose: () => void;
}

function RegisterChoice({ register, chosen, choose }: ChoiceProps) {
  const { offlineSellingEnabled } = useWorkspace().membership.tenant;
  const money = useMoney();
  const { name, locationName, liveShift, maxSaleAmount, maxOfflineTotal } = register;
  const offline = register.offlineEnabled && offlineSellingEnabled;
  const free: Status = offline
    ? { tone: 'good', label: 'Sells offline' }
    : { tone: 'quiet', label: 'Online only' };
  const limits = [
    maxSaleAmount !== null && `${money(maxSaleAmount)} a sale`,
    maxOfflineTotal !== null && `${money(maxOfflineTotal)} in all`,
    register.allocationsRequired && 'allocated stock only',
  ].filter(Boolean);
  return (
    <Card role="radio" aria-label={name} aria-checked={chosen} selected={chosen} onPress={choose}>
      <Row>
        <Text size="strong">{name}</Text>
        <Pill {...(liveShift ? { tone: 'waiting', label: 'In use' } : free)} />
      </Row>
      <Hint>
        {offline && limits.length > 0
          ? `${locationName}. Offline: ${limits.join(', ')}.`
          : locationName}
      </Hint>
    </Card>
  );
}

export function PrepareShift() {
  const { membership, till } = useWorkspace();
  const online = useOnline();
  const begun = useTill(({ ledger }) => ledger.shift?.request);
  const closed = useTill(({ ledger }) => ledger.closedElsewhere);
  const unpaid = useTill(({ cart }) => !cart.empty);
  const [share, setShare] = useState<number>();
  const [problem, setProblem] = useState<string>();
  const registers = useRead(shiftsApi.registers, { query: { limit: 200 } });
  const { control, submit, restoreOffer, busy } = useDraftForm({
    name: 'prepare-shift',
    schema: z.object({
      registerId: z.string().min(1, 'Choose a register.'),
      openingFloat: amountText(membership.tenant),
    }),
    defaults: { registerId: '', openingFloat: '' },
  });
  const { field: choice, fieldState } = useController({ control, name: 'registerId' });
  const inUse = registers.value?.items.find(({ id }) => id === choice.value)?.liveShift;

  async function prepare(request: NonNullable<typeof begun>): Promise<Result<unknown>> {
    setProblem(undefined);
    setShare(0);
    const refusal = await till.prepare(request, setShare);
    setShare(undefined);
    if (!refusal) return ok(request);
    setProblem(describeRefusal(refusal));
    void registers.refresh();
    return fail(describeRefusal(refusal));
  }

  if (begun) {
    return (
      <Page title="Preparing the shift">
        {share === undefined ? (
          <>
            <Text colour="secondary">
              Preparation was interrupted. It goes on from where it stopped.
            </Text>
            <Notice>{problem}</Notice>
            <Button label="Resume" onPress={() => prepare(begun)} />
          </>
        ) : (
          <Progress label="Downloading limits, allocations and the catalogue" share={share} />
        )}
      </Page>
    );
  }
  return (
    <Page title="Prepare a shift" refresh={registers.refresh}>
      <Hint>
        Preparing needs a connection. A register that sells offline can then do so for 12 hours.
      </Hint>
      <Notice>
        {closed &&
          `Shift ${closed} was closed from another device, so this one has stopped selling. Its sales still upload.`}
      </Notice>
      <Notice tone="waiting">
        {unpaid && 'An unpaid cart is kept. You will find it among the parked carts.'}
      </Notice>
      {restoreOffer}
      <Loaded read={registers}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="calculator-outline"
              message="No registers yet – the owner adds them on the website."
            />
          ) : (
            <View role="radiogroup" aria-label="Register" style={{ gap: 8 }}>
              {items.map((register) => (
                <RegisterChoice
                  key={register.id}
                  register={register}
                  chosen={register.id === choice.value}
                  choose={() => choice.onChange(register.id)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
      {inUse ? (
        <>
          <Notice tone="waiting">{`${inUse.cashierName} has a shift on ${inUse.registerName} that this device cannot sell on.`}</Notice>
          <ForceClose shift={inUse} />
        </>
      ) : (
        <>
          <AmountField control={control} name="openingFloat" label="Opening float" />
          <Notice>{fieldState.error?.message ?? problem}</Notice>
          <Button
            label="Prepare shift"
            busy={busy}
            reason={!online && needsConnection('Preparing a shift')}
            onPress={() => submit(prepare)}
          />
        </>
      )}
    </Page>
  );
}
