import { employeeOfUser, findEmployee, newEmployee, saveEmployee } from './records';
import { demand, write, type Actor } from '../auth/actor';
import { createMembership } from '../business/accounts';
import { conflict, found } from '../refusal';

import type { Employee } from '@companion/core';

async function firstRecord(actor: Actor, userId: string): Promise<Employee> {
  const user = await actor.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirst();
  return newEmployee(actor, { name: found(user, 'user').displayName, position: 'Employee' });
}

/**
 * Gives a login the employee workspace, and a record to show in it: the one named, the one that
 * it has already, or a new one. Repeating it changes nothing.
 */
export function giveEmployeeAccess(
  actor: Actor,
  { userId, employeeId }: { userId: string; employeeId?: string },
): Promise<{ employeeId: string; membershipId: string }> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    const { tenantId } = inside;
    const linked = await employeeOfUser(inside, userId);
    const employee = employeeId
      ? await findEmployee(inside, employeeId)
      : (linked ?? (await firstRecord(inside, userId)));
    if (linked && linked.id !== employee.id)
      throw conflict('already_linked', `That login already belongs to ${linked.name}.`);
    if (employee.userId && employee.userId !== userId)
      throw conflict('already_linked', `${employee.name} already has another login.`);
    await saveEmployee(inside, { ...employee, userId });

    const membership = await inside.db
      .selectFrom('memberships')
      .select('id')
      .where((eb) => eb.and({ tenantId, userId, kind: 'employee' }))
      .executeTakeFirst();
    const membershipId =
      membership?.id ?? (await createMembership(inside, { userId, tenantId, role: 'employee' }));
    return { employeeId: employee.id, membershipId };
  });
}

/** Ends a login's employee workspace. The record and its payslips stay, linked to nobody. */
export function removeEmployeeAccess(actor: Actor, userId: string): Promise<void> {
  demand(actor, 'business.setup');
  return write(actor, async ({ db, tenantId }) => {
    await db
      .deleteFrom('memberships')
      .where((eb) => eb.and({ tenantId, userId, kind: 'employee' }))
      .execute();
    await db
      .updateTable('employees')
      .set({ userId: null })
      .where((eb) => eb.and({ tenantId, userId }))
      .execute();
  });
}
