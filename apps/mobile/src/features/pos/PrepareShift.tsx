import { describeRefusal, shiftsApi } from '@companion/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice, Pill } from '@/components/feedback/Notice';
import { amountText } from '@/components/form/amount-text';
import { Field } from '@/components/form/Field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { apiFor } from '@/providers/connection';
import { useTill, useWorkspace } from '@/providers/workspace';

import { ForceClose } from './ForceClose';

export function PrepareShift() {
  const { membership, till } = useWorkspace();
  const { tenant } = membership;
  const interrupted = useTill(({ ledger }) => ledger.shift?.request);
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();
  const registers = useQuery({
    queryKey: [membership.id, 'registers'],
    queryFn: () => apiFor(membership).call(shiftsApi.registers, { query: { limit: 200 } }),
  });
  const { control, submit, restoreOffer } = useDraftForm(
    'prepare-shift',
    z.object({
      registerId: z.string().min(1, 'Choose a register.'),
      openingFloat: amountText(tenant),
    }),
    { registerId: '', openingFloat: '' },
  );
  const { field: chosen, fieldState } = useController({ control, name: 'registerId' });
  const inUse = registers.data?.items.find(({ id }) => id === chosen.value)?.liveShift;

  async function prepare(request: NonNullable<typeof interrupted>): Promise<boolean> {
    setProblem(undefined);
    setProgress(0);
    const refusal = await till.prepare(request, setProgress);
    setProgress(undefined);
    setProblem(refusal && describeRefusal(refusal));
    return !refusal;
  }

  if (interrupted) {
    return (
      <Page title="Preparing the shift">
        <Text colour="quiet">
          {progress === undefined
            ? 'Preparation was interrupted.'
            : `Downloading the catalogue: ${Math.round(progress * 100)}%`}
        </Text>
        <Notice>{problem}</Notice>
        <Button label="Resume" busy={progress !== undefined} onPress={() => prepare(interrupted)} />
      </Page>
    );
  }
  return (
    <Page title="Prepare a shift">
      <Text colour="quiet">Choose your register while you have a connection.</Text>
      {restoreOffer}
      {registers.isPending && <ActivityIndicator aria-label="Loading registers" />}
      {registers.error && (
        <Empty
          icon="cloud-offline-outline"
          message={registers.error.message}
          retry={registers.refetch}
        />
      )}
      {registers.data?.items.length === 0 && (
        <Empty icon="calculator-outline" message="No registers yet – ask the owner for one." />
      )}
      {registers.data?.items.map(({ id, name, locationName, offlineEnabled, liveShift }) => (
        <Card
          key={id}
          role="radio"
          aria-label={name}
          aria-checked={id === chosen.value}
          selected={id === chosen.value}
          onPress={() => chosen.onChange(id)}
        >
          <Row>
            <Text size="strong">{name}</Text>
            <Pill tone={liveShift ? 'waiting' : 'action'}>
              {liveShift
                ? 'In use'
                : offlineEnabled && tenant.offlineSellingEnabled
                  ? 'Sells offline'
                  : 'Online only'}
            </Pill>
          </Row>
          <Text size="small" colour="quiet">
            {locationName}
          </Text>
        </Card>
      ))}
      {inUse ? (
        <ForceClose key={inUse.id} shift={inUse} closed={registers.refetch} />
      ) : (
        <>
          <Field
            control={control}
            name="openingFloat"
            label={`Opening float (${tenant.currency})`}
            inputMode="decimal"
          />
          <Notice>{fieldState.error?.message ?? problem}</Notice>
          <Button
            label="Prepare shift"
            busy={progress !== undefined}
            onPress={() => submit(prepare)}
          />
        </>
      )}
    </Page>
  );
}
