import { sentenceCase } from '@companion/core';
import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;
/** Text is escaped wherever it is placed. */
export type Content = Markup | string | false | null | undefined;

export interface Link {
  label: string;
  href: string;
}

export const button = ({ label, href }: Link, look: 'filled' | 'outlined' = 'filled'): Markup =>
  html`<a class="button ${look}" href="${href}">${label}</a>`;

export const note = (text: Content): Markup => html`<p class="note">${text}</p>`;

export const heading = (text: string): Markup => html`<h2>${text}</h2>`;

const TONES = {
  good: ['accepted', 'answered', 'approved', 'done', 'paid', 'passed', 'shared'],
  waiting: ['in_review', 'invited', 'open', 'partially_paid', 'pending', 'scanning', 'uploaded'],
  bad: ['expired', 'failed', 'overdue', 'rejected'],
};

export function pill(status: string): Markup {
  const tone = Object.entries(TONES).find(([, states]) => states.includes(status))?.[0];
  return html`<span class="pill ${tone}">${sentenceCase(status)}</span>`;
}

/** Labelled values on a card. Those with nothing to say are left out. */
export const facts = (entries: Record<string, Content> | [string, Content][]): Markup =>
  html`<dl class="card facts">
    ${(Array.isArray(entries) ? entries : Object.entries(entries)).map(
      ([label, value]) =>
        value &&
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

/** Rows that each lead somewhere, like the app's More tab. */
export const menu = (rows: (Link & { detail: string; status?: string })[]): Markup =>
  html`<ul class="card menu">
    ${rows.map(
      ({ label, href, detail, status }) =>
        html`<li>
          <a href="${href}">
            <span><strong>${label}</strong><small>${detail}</small></span>
            ${status && pill(status)}
          </a>
        </li>`,
    )}
  </ul>`;
