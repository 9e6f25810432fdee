import {
  PAYROLL_READERS,
  type EmployeeDetail,
  type EmployeeDetails,
  type EmployeeSummary,
  type Page,
  type PageQuery,
} from '@companion/core';

import { employeesOf, findEmployee, newEmployee, saveEmployee } from './records';
import { demand, write, type Actor } from '../auth/actor';
import { mapPage, matching, pageOf } from '../db/paging';
import { balancesOf } from '../leave/balances';

/** Payroll picks from this list too, so it holds no personal details. */
export async function listEmployees(
  actor: Actor,
  query: PageQuery & { q?: string },
): Promise<Page<EmployeeSummary>> {
  demand(actor, 'hr.manage', ...PAYROLL_READERS);
  const rows = employeesOf(actor)
    .select(['id', 'tenantId', 'userId', 'name', 'position', 'staffNumber', 'search'])
    .where(matching('search', query.q));
  return mapPage(await pageOf(rows, { by: 'search' }, query), ({ search: _, ...rest }) => rest);
}

export async function getEmployee(actor: Actor, id: string): Promise<EmployeeDetail> {
  demand(actor, 'hr.manage');
  return { ...(await findEmployee(actor, id)), balances: await balancesOf(actor, id) };
}

export async function addEmployee(actor: Actor, details: EmployeeDetails): Promise<EmployeeDetail> {
  demand(actor, 'hr.manage');
  const employee = newEmployee(actor, details);
  await write(actor, (inside) => saveEmployee(inside, employee));
  return { ...employee, balances: [] };
}

export function editEmployee(
  actor: Actor,
  id: string,
  details: EmployeeDetails,
): Promise<EmployeeDetail> {
  demand(actor, 'hr.manage');
  return write(actor, async (inside) => {
    await saveEmployee(inside, { ...(await findEmployee(inside, id)), ...details });
    return getEmployee(inside, id);
  });
}
