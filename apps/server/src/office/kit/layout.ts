import { sentenceCase } from '@companion/core';
import { html, raw } from 'hono/html';

import { alert, type Attempt, type Outcome } from './form';
import { button, type Link, type Markup } from './markup';
import { baseOf, isForm, SECTIONS, type Page, type Part, type View } from './page';
import { STYLES } from './styles';
import { may, type Actor } from '../../auth/actor';

export const mayOpen = (actor: Actor, { needs }: Pick<Page, 'needs'>): boolean =>
  needs.length === 0 || may(actor, ...needs);

/** One section of the menu, as this member sees it. */
export const entriesOf = (actor: Actor, pages: Page[], section: string) =>
  pages.flatMap(({ nav, path, needs }) =>
    nav?.section === section && mayOpen(actor, { needs })
      ? { path, label: nav.label, detail: nav.about, href: baseOf(actor.membership.id) + path }
      : [],
  );

/** The business's name and the pages that this member may open: a sidebar, or on a phone a menu. */
export function navigation(actor: Actor, pages: Page[], current?: Page): Markup {
  const { id, tenant, role } = actor.membership;
  const item = ({ label, href }: Link, isCurrent = false): Markup =>
    html`<a href="${href}" aria-current="${isCurrent ? 'page' : 'false'}">${label}</a>`;
  const section = (name: string): Markup | false => {
    const items = entriesOf(actor, pages, name).map((it) => item(it, it.path === current?.path));
    return (
      items.length > 0 &&
      html`<p>${name}</p>
        ${items}`
    );
  };
  const links = html`${item({ label: 'Home', href: baseOf(id) }, current?.path === '')}
    ${SECTIONS.map(section)}
    <p>${actor.user.displayName}</p>
    ${item({ label: 'Open the app', href: '/' })}
    ${item({ label: 'Switch business', href: '/office/businesses' })}
    <form method="post" action="/office/sign-out"><button>Sign out</button></form>`;
  const name = html`<span
    ><strong>${tenant.name}</strong><small>${sentenceCase(role)}</small></span
  >`;
  return html`<header class="shell">
    <details>
      <summary>${name}<span class="button outlined">Menu</span></summary>
      <nav aria-label="Office">${links}</nav>
    </details>
    <div class="sidebar">
      ${name}
      <nav aria-label="Office">${links}</nav>
    </div>
  </header>`;
}

const banner = ({ notice, link }: Outcome): Markup =>
  // prettier-ignore
  html`<p class="banner good" role="status">${notice}${link && html`<code>${link}</code>`}</p>`;

interface Surroundings {
  nav?: Markup;
  up?: Link;
  notice?: Outcome;
  attempt?: Attempt;
}

export function documentOf(view: View, { nav, up, notice, attempt }: Surroundings = {}): Markup {
  const { title, back = up, actions = [], parts } = view;
  const sent = parts.filter(isForm).find(({ name }) => name === attempt?.typed.get('_form'));
  const draw = (part: Part) =>
    isForm(part) ? part.draw(part === sent ? attempt : undefined) : part;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Business Companion</title>
        <link rel="icon" href="data:," />
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body class="${nav ? 'inside' : 'outside'}">
        ${nav ?? html`<header class="brand">Business Companion</header>`}
        <main>
          ${back && html`<a class="back" href="${back.href}">${back.label}</a>`}
          <div class="title">
            <h1>${title}</h1>
            <div class="actions">
              ${actions.map((link, index) => button(link, index === 0 ? 'filled' : 'outlined'))}
            </div>
          </div>
          ${notice && banner(notice)} ${attempt && !sent && alert(attempt.refusal.message)}
          ${parts.map(draw)}
        </main>
      </body>
    </html>`;
}
