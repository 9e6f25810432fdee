import { data as currencies } from 'currency-codes';
import { html } from 'hono/html';

import { input, select, type Field } from './fields';
import { SETUP_HOURS, TIME_ZONES, type SetupDetails } from './first-owner';
import { page, type Markup } from './layout';

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${code} – ${currency}`,
}));
const ZONE_OPTIONS = TIME_ZONES.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

const OPEN_APP = html`<a class="button" href="/">Open the app</a>`;

export const homePage = (isSetUp: boolean): Markup =>
  page(
    'Office',
    html`<p>This site does one thing: it sets up a new server's first owner and business.</p>
      ${
        isSetUp
          ? html`<p>
                That is done. Daily work happens in the app, and products are loaded on the server
                with
                <code>companion import products</code>.
              </p>
              ${OPEN_APP}`
          : html`<p>To begin, open the set-up link that the server printed when it started.</p>`
      }`,
  );

export function setupPage(
  values: Partial<Record<string, string>> = {},
  errors: Partial<Record<string, string[]>> = {},
): Markup {
  const field = (name: keyof SetupDetails, label: string, hint?: string): Field => ({
    name,
    label,
    hint,
    value: name === 'password' ? '' : values[name],
    error: errors[name]?.[0],
  });
  return page(
    'Set up your business',
    html`<p>This creates your account and your business, with one store and one till.</p>
      ${Object.keys(errors).length > 0 ? html`<p class="error" role="alert">Nothing was saved. Correct the marked fields, and enter the password again.</p>` : ''}
      <form method="post">
        <fieldset>
          <legend>Owner</legend>
          ${input(field('displayName', 'Your name'), 'text', 'name')}
          ${input(field('email', 'Email', 'You sign in with this.'), 'email', 'username')}
          ${input(field('password', 'Password', 'At least 10 characters.'), 'password', 'new-password')}
        </fieldset>
        <fieldset>
          <legend>Business</legend>
          ${input(field('businessName', 'Business name'), 'text', 'organization')}
          ${select(field('currency', 'Currency', 'This cannot be changed later.'), CURRENCY_OPTIONS)}
          ${select(field('timeZone', 'Time zone'), ZONE_OPTIONS)}
        </fieldset>
        <button class="button">Create business</button>
      </form>`,
  );
}

export const readyPage = ({ businessName, email }: SetupDetails): Markup =>
  page(
    `${businessName} is ready`,
    html`<p>Sign in to the app as <strong>${email}</strong>.</p>
      <p>To load your products, run <code>companion import products</code> on the server.</p>
      ${OPEN_APP}`,
  );

export const deadLinkPage = (isSetUp: boolean): Markup =>
  page(
    'This link no longer works',
    isSetUp
      ? html`<p>This server is already set up. Sign in to the app.</p>
          ${OPEN_APP}`
      : html`<p>
          A set-up link lasts ${SETUP_HOURS} hours, and only the newest works. Restart the server to
          print a new one.
        </p>`,
  );

export const notFoundPage = (): Markup =>
  page(
    'Page not found',
    html`<p>The office has no page at this address.</p>
      ${OPEN_APP}`,
  );
