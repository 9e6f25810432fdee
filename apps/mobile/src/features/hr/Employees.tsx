import { employeesApi } from '@companion/core';
import { useState, type PropsWithChildren } from 'react';

import { LoadedPage } from '@/components/feedback/Loaded';
import { SearchInput } from '@/components/form/Input';
import { Section } from '@/components/layout/Group';
import { ItemCard } from '@/components/layout/ItemCard';
import { List } from '@/components/layout/List';
import { ListDetail, useChoice } from '@/components/layout/ListDetail';
import { Hint } from '@/components/Text';
import { Balances } from '@/features/leave';
import { EmployeeCard } from '@/features/profile';
import { useList, useRead } from '@/providers/reads';

function EmployeePage({ id }: { id: string }) {
  return (
    <LoadedPage
      read={useRead(employeesApi.get, { params: { id } })}
      title="Employee"
      titleOf={({ name }) => name}
    >
      {(employee) => (
        <>
          <EmployeeCard employee={employee} />
          {!employee.userId && (
            <Hint>This employee has no login. The website can give them one.</Hint>
          )}
          <Section>Leave</Section>
          <Balances balances={employee.balances} />
        </>
      )}
    </LoadedPage>
  );
}

export function Employees({ title, children }: PropsWithChildren<{ title: string }>) {
  const { opens } = useChoice();
  const [q, setQ] = useState('');
  const listing = useList(employeesApi.list, { query: { q } });
  const message = q ? 'No employee matches.' : 'No employees yet – add them on the website.';
  return (
    <ListDetail
      hint="Choose an employee to see their record."
      detail={(id) => <EmployeePage id={id} />}
      list={
        <List
          title={title}
          listing={listing}
          empty={{ icon: 'people-outline', message }}
          item={({ id, name, position, staffNumber }) => (
            <ItemCard
              title={name}
              subtitle={[position, staffNumber].filter(Boolean).join(' · ')}
              {...opens(id)}
            />
          )}
        >
          {children}
          <SearchInput label="Search employees" value={q} onChangeText={setQ} />
        </List>
      }
    />
  );
}
