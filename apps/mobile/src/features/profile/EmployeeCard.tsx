import { formatDay, PROFILE_FIELDS, profileField, type Employee } from '@companion/core';

import { Card, Fact, Rule } from '@/components/layout/Card';

const CONTACTS = profileField.exclude(['name']).options;

export function EmployeeCard({ employee }: { employee: Employee }) {
  const { name, position, staffNumber, startedOn } = employee;
  return (
    <Card>
      <Fact label="Name">{name}</Fact>
      <Fact label="Position">{position}</Fact>
      <Fact label="Staff number">{staffNumber}</Fact>
      <Fact label="Started">{startedOn && formatDay(startedOn)}</Fact>
      <Rule />
      {CONTACTS.map((field) => (
        <Fact key={field} label={PROFILE_FIELDS[field].label}>
          {employee[field] ?? 'Not given'}
        </Fact>
      ))}
    </Card>
  );
}
