import { formatMoment, shiftsApi, type ShiftSummary } from '@companion/core';

import { Pill } from '@/components/feedback/Notice';
import { Group, GroupRow, Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { useList, useRead } from '@/providers/reads';
import { useCan, useWorkspace } from '@/providers/workspace';

import { Report, shiftStatus } from './Report';

function Registers() {
  const { timeZone } = useWorkspace().membership.tenant;
  const { choose } = useChoice();
  const registers = useRead(shiftsApi.registers, { query: { limit: 200 } }, { everyMs: 30_000 });
  const describe = ({ cashierName, lastSyncAt }: ShiftSummary): string =>
    `${cashierName} · last synced ${formatMoment(lastSyncAt, timeZone)}`;
  return (
    <>
      <Group title="Registers now">
        {registers.value?.items.map(({ id, name, liveShift: live }) => (
          <GroupRow
            key={id}
            title={name}
            subtitle={live ? describe(live) : 'No live shift'}
            onPress={live ? () => choose(live.id) : undefined}
          >
            {!!live?.unsyncedCount && (
              <Pill tone="waiting" label={`${live.unsyncedCount} unsynced`} />
            )}
          </GroupRow>
        ))}
      </Group>
      <Section>All shifts</Section>
    </>
  );
}

function ShiftList() {
  const { timeZone } = useWorkspace().membership.tenant;
  const { chosen, choose } = useChoice();
  const manages = useCan('pos.manage');
  return (
    <List
      title="Shifts"
      listing={useList(shiftsApi.list, {})}
      empty={{ icon: 'time-outline', message: 'No shifts yet – prepare one on the POS tab.' }}
      item={(shift) => (
        <ItemCard
          title={`${shift.registerName} · ${shift.code}`}
          subtitle={`${shift.cashierName} · ${formatMoment(shift.preparedAt, timeZone)}`}
          status={shiftStatus(shift)}
          selected={shift.id === chosen}
          onPress={() => choose(shift.id)}
        />
      )}
    >
      {manages && <Registers />}
    </List>
  );
}

export const ShiftsScreen = () => (
  <ListDetail
    hint="Choose a shift to see its report."
    list={<ShiftList />}
    detail={(id) => <Report id={id} />}
  />
);
