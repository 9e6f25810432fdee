import {
  balanceDetails,
  employeeDetails,
  LEAVE_TYPES,
  PROFILE_FIELDS,
  sentenceCase,
} from '@companion/core';

import { setBalance } from '../../leave/balances';
import { addEmployee, editEmployee, getEmployee, listEmployees } from '../../people/employees';
import { optional } from '../kit/field';
import { form } from '../kit/form';
import { choice, day, email, quantity, text, worded } from '../kit/inputs';
import { heading, note } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, searchBox, table } from '../kit/table';

const rules = employeeDetails.shape;

const personal = (name: keyof typeof PROFILE_FIELDS) =>
  optional(text(PROFILE_FIELDS[name].label, PROFILE_FIELDS[name].rule));

const fields = {
  name: text('Name', rules.name),
  position: text('Position', rules.position),
  staffNumber: optional(
    text(
      'Staff number',
      rules.staffNumber.unwrap().unwrap(),
      'Pay sheets can match people by this.',
    ),
  ),
  startedOn: optional(day('Start date')),
  phone: personal('phone'),
  email: optional(email(PROFILE_FIELDS.email.label)),
  address: personal('address'),
  emergencyContact: personal('emergencyContact'),
  payAccount: personal('payAccount'),
};

export const employeePages: Page[] = pagesFor(
  ['hr.manage'],
  [
    {
      path: '/employees',
      nav: { section: 'Staff', label: 'Employees', about: 'Records and leave balances' },
      view: async ({ actor, here, query }) => ({
        title: 'Employees',
        actions: [{ label: 'Add employee', href: `${here}/new` }],
        parts: [
          searchBox(query, 'Name, position or number'),
          pagedTable(query, await listEmployees(actor, listQuery(query)), {
            columns: {
              Name: (it) => it.name,
              Position: (it) => it.position,
              Number: (it) => it.staffNumber,
              Login: (it) => (it.userId ? 'Yes' : 'No'),
            },
            open: ({ id }) => `${here}/${id}`,
            empty: 'No employees yet – add one.',
          }),
        ],
      }),
    },
    {
      path: '/employees/new',
      view: async ({ actor, up }) => ({
        title: 'Add an employee',
        parts: [
          form({
            fields,
            button: 'Save employee',
            save: async (details) => ({
              to: `${up}/${(await addEmployee(actor, details)).id}`,
              notice: `${details.name} was added.`,
            }),
          }),
        ],
      }),
    },
    {
      path: '/employees/:id',
      async view({ actor, here, id }) {
        const employee = await getEmployee(actor, id);
        return {
          title: employee.name,
          parts: [
            !employee.userId &&
              note('No login sees this record yet. An owner gives employee access under People.'),
            heading('Leave'),
            table(employee.balances, {
              columns: {
                Type: (it) => sentenceCase(it.type),
                Balance: (it) => it.balance,
                Requested: (it) => it.reserved,
                Available: (it) => it.available,
              },
              figures: ['Balance', 'Requested', 'Available'],
              empty: 'No leave yet – set a balance.',
            }),
            form({
              name: 'balance',
              title: 'Set a leave balance',
              fields: {
                type: choice('Type of leave', worded(LEAVE_TYPES)),
                balance: quantity('Days not yet taken', balanceDetails.shape.balance),
              },
              values: { type: 'annual' },
              button: 'Set balance',
              async save(balance) {
                await setBalance(actor, id, balance);
                return { to: here, notice: 'The balance was set.' };
              },
            }),
            form({
              title: 'Details',
              fields,
              values: employee,
              button: 'Save employee',
              async save(details) {
                await editEmployee(actor, id, details);
                return { to: here, notice: `${details.name} was saved.` };
              },
            }),
          ],
        };
      },
    },
  ],
);
