import { BUSINESS_ROLES, field, formatMoment, PERMISSIONS, sentenceCase } from '@companion/core';

import {
  findInvitation,
  INVITATION_DAYS,
  invite,
  listInvitations,
  withdrawInvitation,
  type Invitee,
} from '../../auth/invitations';
import { RESET_HOURS, resetPathForMember } from '../../auth/links';
import {
  changeAccess,
  findMember,
  GRANTABLE,
  listMembers,
  NEW_RECORD,
  removeMember,
  type Access,
} from '../../business/members';
import { everyLocation } from '../../business/places';
import { roster } from '../../business/roster';
import { nowIso } from '../../site';
import { folded, orNone } from '../kit/field';
import { action, confirmed, form, type Outcome } from '../kit/form';
import { checkboxes, choice, email, named, text } from '../kit/inputs';
import { facts, heading, note, pill } from '../kit/markup';
import { listQuery, pagesFor, type Page, type Visit } from '../kit/page';
import { pagedTable, table } from '../kit/table';

import type { Actor } from '../../auth/actor';

const ROLE_HINT = [
  'Owner: everything.',
  'Manager: everything but set-up.',
  'Accountant: invoices, payments, captures, payroll.',
  'Cashier: sells and views stock.',
  'Warehouse: stock documents and captures.',
].join('\n');

const ROLES = BUSINESS_ROLES.map((value) => ({ value, label: sentenceCase(value) }));
const EXTRAS = GRANTABLE.map((value) => ({ value, label: PERMISSIONS[value].label }));

async function recordsFor(actor: Actor, userId?: string) {
  const free = (await roster(actor)).filter((it) => it.userId === null || it.userId === userId);
  return [
    { value: NEW_RECORD, label: 'Yes, with a new employee record' },
    ...free.map(({ id, name }) => ({ value: id, label: `Yes, as ${name}` })),
  ];
}

const accessFields = async (actor: Actor, userId?: string) => ({
  role: orNone(choice('Role', ROLES, ROLE_HINT, 'None')),
  employee: orNone(
    choice(
      'Employee access',
      await recordsFor(actor, userId),
      'To their own payslips, leave, documents and tasks.',
      'No',
    ),
  ),
  grants: folded(
    'Extra permissions',
    checkboxes('Beyond the role', EXTRAS, 'Any work on invoices includes viewing them.'),
  ),
  locationIds: folded(
    'Limit to locations',
    checkboxes(
      'Locations',
      named(await everyLocation(actor)),
      'With none ticked, all are allowed. An owner always has all.',
    ),
  ),
});

const describe = ({ role, employee }: Access): string =>
  sentenceCase([role, employee && 'employee'].filter(Boolean).join(' and '));

const invited = async ({ actor, base }: Visit, invitee: Invitee): Promise<Outcome> => ({
  to: `${base}/people`,
  link: await invite(actor, invitee),
  notice: `Send this link to ${invitee.displayName} alone. It works once, within ${INVITATION_DAYS} days, and is not shown again.`,
});

export const peoplePages: Page[] = pagesFor(
  ['business.setup'],
  [
    {
      path: '/people',
      nav: { section: 'Set-up', label: 'People', about: 'Invitations, roles and password resets' },
      async view({ actor, here, query }) {
        const waiting = await listInvitations(actor);
        const person = {
          Name: (it: Invitee) => it.displayName,
          Email: (it: Invitee) => it.email,
          Access: describe,
        };
        return {
          title: 'People',
          actions: [{ label: 'Invite someone', href: `${here}/invite` }],
          parts: [
            pagedTable(query, await listMembers(actor, listQuery(query)), {
              columns: person,
              open: ({ id }) => `${here}/${id}`,
              empty: 'Nobody else is here – invite someone.',
            }),
            ...(waiting.length > 0
              ? [
                  heading('Invitations'),
                  table(waiting, {
                    columns: {
                      ...person,
                      Status: (it) => pill(it.expiresAt > nowIso(actor) ? 'invited' : 'expired'),
                    },
                    open: ({ id }) => `${here}/invited/${id}`,
                    empty: '',
                  }),
                ]
              : []),
          ],
        };
      },
    },
    {
      path: '/people/invite',
      repeatable: true,
      view: async (visit) => ({
        title: 'Invite someone',
        parts: [
          form({
            about: 'You get a link to pass on. With it they set their own password.',
            fields: {
              displayName: text('Name', field.requiredText(200, 'Enter their name.')),
              email: email('Email', 'They sign in with this. No mail is sent to it.'),
              ...(await accessFields(visit.actor)),
            },
            values: { role: 'cashier' },
            button: 'Make invitation link',
            save: (invitee) => invited(visit, invitee),
          }),
        ],
      }),
    },
    {
      path: '/people/invited/:id',
      repeatable: true,
      async view(visit) {
        const { actor, up, id } = visit;
        const invitation = await findInvitation(actor, id);
        return {
          title: invitation.displayName,
          parts: [
            facts({
              Email: invitation.email,
              Access: describe(invitation),
              'Link expires': formatMoment(invitation.expiresAt, actor.membership.tenant.timeZone),
            }),
            action({
              name: 'renew',
              about: 'The earlier link stops working.',
              button: 'Make a new link',
              save: () => invited(visit, invitation),
            }),
            action({
              name: 'withdraw',
              button: 'Withdraw invitation',
              look: 'danger',
              async save() {
                await withdrawInvitation(actor, id);
                return { to: up, notice: 'The invitation was withdrawn.' };
              },
            }),
          ],
        };
      },
    },
    {
      path: '/people/:id',
      repeatable: true,
      async view({ actor, up, here, id }) {
        const member = await findMember(actor, id);
        const name = member.displayName;
        // Someone who changes their own access may no longer be let into the list.
        const after = id === actor.user.id ? '/office' : up;
        return {
          title: name,
          parts: [
            note(member.email),
            form({
              fields: await accessFields(actor, id),
              values: member,
              button: 'Save',
              async save(wanted) {
                await changeAccess(actor, id, wanted);
                return { to: after, notice: `${name}'s access was saved.` };
              },
            }),
            action({
              name: 'reset',
              title: 'Forgotten password',
              about: 'Using the link signs them out of every device.',
              button: 'Make reset link',
              save: async () => ({
                to: here,
                link: await resetPathForMember(actor, id),
                notice: `Send this link to ${name} alone. It works once, within ${RESET_HOURS} hours, and is not shown again.`,
              }),
            }),
            confirmed({
              name: 'remove',
              title: 'Remove from this business',
              about:
                'Their access ends at once, and their records stay. Have them sync and close their shift first.',
              button: 'Remove',
              async save() {
                await removeMember(actor, id);
                return { to: after, notice: `${name} was removed.` };
              },
            }),
          ],
        };
      },
    },
  ],
);
