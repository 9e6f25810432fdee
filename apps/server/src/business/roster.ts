import { demand, type Actor } from '../auth/actor';
import { employeesOf } from '../people/records';

/** Every employee, for a list to choose from. The staff number tells namesakes apart. */
export async function roster(
  actor: Actor,
): Promise<{ id: string; name: string; userId: string | null }[]> {
  demand(actor, 'business.setup', 'hr.manage', 'payroll.prepare');
  const rows = await employeesOf(actor)
    .select(['id', 'name', 'staffNumber', 'userId'])
    .orderBy('search')
    .execute();
  return rows.map(({ name, staffNumber, ...row }) => ({
    ...row,
    name: staffNumber ? `${name} (${staffNumber})` : name,
  }));
}
