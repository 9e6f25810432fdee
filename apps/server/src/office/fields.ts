import { html } from 'hono/html';

import type { Markup } from './layout';

export interface Field {
  name: string;
  label: string;
  value?: string;
  hint?: string;
  error?: string;
}

const attributes = ({ name, error }: Field): Markup =>
  html`id="${name}" name="${name}" required aria-describedby="${name}-note"
  aria-invalid="${String(error !== undefined)}"`;

const labelled = ({ name, label, hint, error }: Field, control: Markup): Markup =>
  html`<label for="${name}">${label}</label>
    ${control}
    <p id="${name}-note" class="${error ? 'error' : 'hint'}">${error ?? hint}</p>`;

export const input = (field: Field, type: string, autocomplete: string): Markup =>
  labelled(
    field,
    html`<input
      ${attributes(field)}
      type="${type}"
      autocomplete="${autocomplete}"
      value="${field.value}"
    />`,
  );

export const select = (
  field: Field,
  options: readonly { value: string; label: string }[],
): Markup =>
  labelled(
    field,
    html`<select ${attributes(field)}>
      <option value="">Choose…</option>
      ${options.map(
        ({ value, label }) =>
          html`<option value="${value}" ${value === field.value ? 'selected' : ''}>
            ${label}
          </option>`,
      )}
    </select>`,
  );
