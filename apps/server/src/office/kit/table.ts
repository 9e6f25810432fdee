import { sentenceCase, type Page } from '@companion/core';
import { html } from 'hono/html';

import { button, type Content, type Markup } from './markup';

type Query = Record<string, string>;

interface Table<Item> {
  /** The first column names the row. */
  columns: Record<string, (item: Item) => Content>;
  /** Columns of numbers, which line up at the right. */
  figures?: string[];
  open?(item: Item): string;
  empty: string;
}

function withQuery(query: Query, changes: Query): string {
  const { cursor, ...kept } = query;
  return `?${new URLSearchParams({ ...kept, ...changes })}`;
}

export function table<Item>(items: Item[], { columns, figures, open, empty }: Table<Item>): Markup {
  if (items.length === 0) return html`<p class="card empty">${empty}</p>`;
  const cells = Object.entries(columns);
  const kind = (label: string): string => (figures?.includes(label) ? 'figure' : '');
  const row = (item: Item): Markup[] =>
    cells.map(([label, cell], index) => {
      const content =
        index === 0 && open ? html`<a href="${open(item)}">${cell(item)}</a>` : cell(item);
      // prettier-ignore
      return index === 0
        ? html`<th scope="row">${content}</th>`
        : html`<td class="${kind(label)}" data-label="${label}">${content}</td>`;
    });
  return html`<div class="card table">
    <table>
      <thead>
        <tr>
          ${cells.map(([label]) => html`<th scope="col" class="${kind(label)}">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${items.map(
          (item) =>
            html`<tr>
              ${row(item)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

export function pagedTable<Item>(query: Query, page: Page<Item>, layout: Table<Item>): Markup {
  const { items, nextCursor } = page;
  const empty = query.q ? `Nothing matches “${query.q}”. Try fewer words.` : layout.empty;
  const links = [
    query.cursor && { label: 'First page', href: withQuery(query, {}) },
    nextCursor && { label: 'Next page', href: withQuery(query, { cursor: nextCursor }) },
  ].flatMap((step) => (step ? button(step, 'outlined') : []));
  return html`${table(items, { ...layout, empty })}
  ${links.length > 0 && html`<nav class="actions" aria-label="Pages">${links}</nav>`}`;
}

export const searchBox = ({ q, status }: Query, label: string): Markup =>
  html`<form class="search" role="search">
    ${status && html`<input type="hidden" name="status" value="${status}" />`}
    <input
      type="search"
      name="q"
      value="${q}"
      maxlength="100"
      aria-label="${label}"
      placeholder="${label}"
    />
    <button class="button outlined">Search</button>
  </form>`;

/** The segmented filter, with the state that the address chose; the first, unless it chose one. */
export function statusFilter<const Status extends string>(
  query: Query,
  states: readonly [Status, ...Status[]],
): { status: Status; filter: Markup } {
  const status = states.find((state) => state === query.status) ?? states[0];
  const tab = (state: Status): Markup =>
    html`<a href="${withQuery(query, { status: state })}" aria-current="${String(state === status)}"
      >${sentenceCase(state)}</a
    >`;
  return { status, filter: html`<nav class="filter" aria-label="Filter">${states.map(tab)}</nav>` };
}
