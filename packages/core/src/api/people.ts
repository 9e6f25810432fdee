import { z } from 'zod';

import { requestOutcome } from './approvals';
import { endpoint } from './endpoint';
import { day, id, pageOf, pageQuery, requiredText, searchQuery } from './fields';
import { leaveBalance } from './leave';
import { PROFILE_FIELDS, profileChangeDetails, profileField } from '../people/profile';

const optional = z.string().nullable();

const employeeSummary = z.object({
  id,
  tenantId: id,
  /** The login that sees this employee's records. Null when nobody does. */
  userId: id.nullable(),
  name: z.string(),
  position: z.string(),
  staffNumber: optional,
});
export type EmployeeSummary = z.infer<typeof employeeSummary>;

const employee = employeeSummary.extend({
  startedOn: day.nullable(),
  phone: optional,
  email: optional,
  address: optional,
  emergencyContact: optional,
  payAccount: optional,
});
export type Employee = z.infer<typeof employee>;

const employeeDetail = employee.extend({ balances: z.array(leaveBalance) });
export type EmployeeDetail = z.infer<typeof employeeDetail>;

/** In an edit, a field that is left out keeps its value and a null clears it. */
export const employeeDetails = z.object({
  name: PROFILE_FIELDS.name.rule,
  position: requiredText(100, 'Enter a position.'),
  staffNumber: requiredText(30).nullish(),
  startedOn: day.nullish(),
  phone: PROFILE_FIELDS.phone.rule.nullish(),
  email: PROFILE_FIELDS.email.rule.nullish(),
  address: PROFILE_FIELDS.address.rule.nullish(),
  emergencyContact: PROFILE_FIELDS.emergencyContact.rule.nullish(),
  payAccount: PROFILE_FIELDS.payAccount.rule.nullish(),
});
export type EmployeeDetails = z.infer<typeof employeeDetails>;

const profileChange = requestOutcome.extend({
  id,
  employeeId: id,
  field: profileField,
  oldValue: optional,
  newValue: z.string(),
});
export type ProfileChange = z.infer<typeof profileChange>;

export const profileApi = {
  get: endpoint({
    method: 'get',
    path: '/profile',
    summary: "The employee's own record",
    response: employee,
  }),
  changes: endpoint({
    method: 'get',
    path: '/profile/changes',
    summary: "The employee's own change requests, newest first",
    query: pageQuery,
    response: pageOf(profileChange),
  }),
  requestChange: endpoint({
    method: 'post',
    path: '/profile/changes',
    summary: 'Ask for a profile field to be changed',
    body: profileChangeDetails,
    response: profileChange,
    idempotent: true,
  }),
  cancelChange: endpoint({
    method: 'post',
    path: '/profile/changes/{id}/cancel',
    summary: 'Cancel a pending change request',
    response: profileChange,
    idempotent: true,
  }),
};

export const employeesApi = {
  list: endpoint({
    method: 'get',
    path: '/employees',
    summary: 'Employees whose name, position or staff number matches',
    query: searchQuery,
    response: pageOf(employeeSummary),
  }),
  get: endpoint({
    method: 'get',
    path: '/employees/{id}',
    summary: 'An employee, with their leave balances',
    response: employeeDetail,
  }),
  add: endpoint({
    method: 'post',
    path: '/employees',
    summary: 'Add an employee, who has no login yet',
    body: employeeDetails,
    response: employeeDetail,
    idempotent: true,
  }),
  edit: endpoint({
    method: 'put',
    path: '/employees/{id}',
    summary: 'Edit an employee',
    body: employeeDetails,
    response: employeeDetail,
  }),
};
