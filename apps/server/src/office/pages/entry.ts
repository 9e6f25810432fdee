import { credentials, field, newPassword, sentenceCase } from '@companion/core';
import { html } from 'hono/html';

import { basicsFields } from './business';
import { acceptInvitation, liveInvitation } from '../../auth/invitations';
import { liveReset, resetPassword } from '../../auth/links';
import { accountOf } from '../../auth/memberships';
import { checkPassword } from '../../auth/passwords';
import { addressOf } from '../../http/address';
import { Refused } from '../../refusal';
import { createFirstOwner, hasAccounts, isSetupToken, SETUP_HOURS } from '../first-owner';
import { signIn, visitorOf } from '../kit/cookies';
import { form, type Outcome } from '../kit/form';
import { email, password, text } from '../kit/inputs';
import { button, menu, note } from '../kit/markup';
import { baseOf, type OpenPage } from '../kit/page';

import type { Site } from '../../site';
import type { Membership } from '@companion/core';
import type { Context } from 'hono';

const NEW_PASSWORD = password('New password', newPassword, 'new', 'At least 10 characters.');
const OWN_PASSWORD = password('Password', credentials.shape.password, 'current');

const tokenOf = (c: Context): string => c.req.param('token') ?? '';

async function enter(site: Site, c: Context, userId: string): Promise<Outcome> {
  await signIn(site, c, userId);
  return { to: '/office' };
}

/** Staff often open their link on a shared phone, so a link leaves nobody signed in. */
const READY: Outcome = { to: '/office/ready' };

async function businessesOf(site: Site, c: Context): Promise<Membership[]> {
  const { memberships } = await accountOf(site, (await visitorOf(site, c)).user);
  return memberships.filter(({ kind }) => kind === 'business');
}

export const entryPages: OpenPage[] = [
  {
    path: '/',
    async view(site, c) {
      const [only, other] = await businessesOf(site, c);
      return c.redirect(only && !other ? baseOf(only.id) : '/office/businesses');
    },
  },
  {
    path: '/businesses',
    async view(site, c) {
      const rows = (await businessesOf(site, c)).map(({ id, tenant, role }) => ({
        label: tenant.name,
        detail: sentenceCase(role),
        href: baseOf(id),
      }));
      return {
        title: 'Your businesses',
        parts: [
          rows.length > 0
            ? menu(rows)
            : note(
                'You have no role in a business yet. An owner can invite you. Payslips, leave and documents are in the app.',
              ),
          button({ label: 'Open the app', href: '/' }, 'outlined'),
          html`<form method="post" action="/office/sign-out">
            <button class="button">Sign out</button>
          </form>`,
        ],
      };
    },
  },
  {
    path: '/sign-in',
    async view(site, c) {
      if (!(await hasAccounts(site))) {
        const advice = 'To begin, open the set-up link that the server printed when it started.';
        return { title: 'No business yet', parts: [note(advice)] };
      }
      const signingIn = form({
        fields: { email: email('Email', undefined, 'username'), password: OWN_PASSWORD },
        button: 'Sign in',
        save: async (given) =>
          enter(site, c, (await checkPassword(site, { ...given, address: addressOf(c) })).id),
      });
      return {
        title: 'Sign in to the office',
        parts: [
          signingIn,
          note("Forgotten your password? Ask the business's owner for a reset link."),
        ],
      };
    },
  },
  {
    path: '/setup/:token',
    async view(site, c) {
      if (!(await isSetupToken(site, tokenOf(c)))) {
        const advice = (await hasAccounts(site))
          ? 'This server is already set up. Sign in to continue.'
          : `A set-up link lasts ${SETUP_HOURS} hours, and only the newest works. Restart the server to print a new one.`;
        throw new Refused(404, 'dead_link', advice);
      }
      const setUp = form({
        about: 'This creates your login and your business, with one store and one till.',
        fields: {
          displayName: text('Your name', field.requiredText(200, 'Enter your name.')),
          email: email('Email', 'You sign in with this.', 'username'),
          password: NEW_PASSWORD,
          ...basicsFields,
        },
        button: 'Create business',
        save: async (details) => enter(site, c, await createFirstOwner(site, tokenOf(c), details)),
      });
      return { title: 'Set up your business', parts: [setUp] };
    },
  },
  {
    path: '/join/:token',
    async view(site, c) {
      const { inviter, email: login, hasLogin } = await liveInvitation(site, tokenOf(c));
      const businessName = inviter.membership.tenant.name;
      const joining = form({
        about: hasLogin
          ? `${login} already has a login here. Enter its password to add this business to it.`
          : `You will sign in as ${login}. Choose a password that only you know.`,
        fields: { password: hasLogin ? OWN_PASSWORD : NEW_PASSWORD },
        button: 'Join',
        async save(given) {
          await acceptInvitation(site, tokenOf(c), { ...given, address: addressOf(c) });
          return { ...READY, notice: `You have joined ${businessName}. Sign in as ${login}.` };
        },
      });
      return { title: `Join ${businessName}`, parts: [joining] };
    },
  },
  {
    path: '/reset/:token',
    async view(site, c) {
      const { email: login } = await liveReset(site, tokenOf(c));
      const resetting = form({
        about: `This signs ${login} out of every device. Unsynced sales stay on their device, and upload after the next sign-in.`,
        fields: { password: NEW_PASSWORD },
        button: 'Set password',
        async save(given) {
          await resetPassword(site, tokenOf(c), given.password);
          return { ...READY, notice: `Your password is set. Sign in as ${login}.` };
        },
      });
      return { title: 'Set a new password', parts: [resetting] };
    },
  },
  {
    path: '/ready',
    view: async () => ({
      title: 'You are ready',
      parts: [
        menu([
          {
            label: 'Open the app',
            detail: 'Selling, stock, invoices, payslips and leave',
            href: '/',
          },
          {
            label: 'Sign in to the office',
            detail: 'Set-up and office work',
            href: '/office/sign-in',
          },
        ]),
      ],
    }),
  },
];
