import { PROFILE_FIELDS, profileApi, type ProfileChange } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Waiting } from '@/components/feedback/Loaded';
import { RequestButton } from '@/components/form/RequestButton';
import { Rule } from '@/components/layout/Card';
import { Group, GroupRow, Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { useChoice } from '@/components/layout/ListDetail';
import { Outcome, requestPill } from '@/features/approvals';
import { open } from '@/navigation/open';
import { useList, useRead } from '@/providers/reads';

import { EmployeeCard } from './EmployeeCard';
import { RequestChange } from './RequestChange';

function ChangeCard({ change }: { change: ProfileChange }) {
  const { id, field, newValue, status } = change;
  return (
    <ItemCard
      title={PROFILE_FIELDS[field].label}
      subtitle={newValue}
      status={requestPill(status)}
      selected={id === useChoice().chosen}
    >
      <Rule />
      <Outcome request={change} />
      {status === 'pending' && (
        <RequestButton
          key={id}
          compact
          look="danger"
          label="Cancel request"
          name={`cancel-${id}`}
          route={profileApi.cancelChange}
          input={{ params: { id } }}
          done="Your request is cancelled."
        />
      )}
    </ItemCard>
  );
}

export function ProfileScreen() {
  const [asking, setAsking] = useState(false);
  const read = useRead(profileApi.get, {});
  const changes = useList(profileApi.changes, { query: {} });
  const employee = read.value;
  const refresh = () => Promise.all([read.refresh(), changes.refresh()]);
  return (
    <>
      <List
        title="Profile"
        aside={
          employee && <Button compact label="Request change" onPress={() => setAsking(true)} />
        }
        listing={{ ...changes, refresh }}
        empty={{
          icon: 'create-outline',
          message: 'No requests yet – request a change if something is out of date.',
        }}
        item={(change) => <ChangeCard change={change} />}
      >
        {employee ? <EmployeeCard employee={employee} /> : changes.value && <Waiting read={read} />}
        <Group>
          <GroupRow icon="settings-outline" title="Settings" onPress={() => open('settings')} />
        </Group>
        {changes.value && <Section>Change requests</Section>}
      </List>
      {asking && employee && <RequestChange employee={employee} onClose={() => setAsking(false)} />}
    </>
  );
}
