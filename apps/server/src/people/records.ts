import { fold, type Employee, type EmployeeDetails } from '@companion/core';

import { demand, type Actor } from '../auth/actor';
import { conflict, found, invalid } from '../refusal';

import type { Row } from '../db/tables';

export const employeesOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('employees').where('tenantId', '=', tenantId);

// Routes send what services return, so the search column is dropped here.
const toEmployee = ({ search: _, ...employee }: Row<'employees'>): Employee => employee;

export async function findEmployee(actor: Actor, id: string): Promise<Employee> {
  const row = await employeesOf(actor).selectAll().where('id', '=', id).executeTakeFirst();
  return toEmployee(found(row, 'employee'));
}

export async function employeeOfUser(actor: Actor, userId: string): Promise<Employee | undefined> {
  const row = await employeesOf(actor).selectAll().where('userId', '=', userId).executeTakeFirst();
  return row && toEmployee(row);
}

/** The caller's own record. Every self-service query is scoped to it, never to an id that was sent. */
export async function ownRecord(actor: Actor): Promise<Employee> {
  demand(actor, 'self.service');
  const employee = await employeeOfUser(actor, actor.user.id);
  if (employee) return employee;
  throw conflict(
    'no_employee_record',
    'Your login is not linked to an employee record yet. Ask the office to link it.',
  );
}

export const newEmployee = (actor: Actor, details: EmployeeDetails): Employee => ({
  id: actor.newId(),
  tenantId: actor.tenantId,
  userId: null,
  staffNumber: null,
  startedOn: null,
  phone: null,
  email: null,
  address: null,
  emergencyContact: null,
  payAccount: null,
  ...details,
});

/** Adds or replaces a whole record. Call it inside `write`. */
export async function saveEmployee(actor: Actor, employee: Employee): Promise<void> {
  const { id, name, position, staffNumber } = employee;
  const holder =
    staffNumber &&
    (await employeesOf(actor)
      .select('id')
      .where('staffNumber', '=', staffNumber)
      .executeTakeFirst());
  if (holder && holder.id !== id)
    throw invalid('staffNumber', 'Another employee has this staff number.');
  const row = { ...employee, search: fold(`${name} ${position} ${staffNumber ?? ''}`) };
  await actor.db
    .insertInto('employees')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}
