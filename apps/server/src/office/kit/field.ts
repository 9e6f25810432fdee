import { fail, ok, type Result } from '@companion/core';
import { html } from 'hono/html';

import type { Markup } from './markup';

/** Messages by the name of the control at fault. */
export type Errors = Record<string, string>;

/** What one field shows: `typed` holds the whole form, as it was sent or first filled. */
export interface FieldState {
  form: string;
  name: string;
  typed: FormData;
  errors: Errors;
}

export interface Field<Value> {
  read(typed: FormData, name: string): Result<Value, Errors>;
  fill(typed: FormData, name: string, value: Value): void;
  draw(state: FieldState): Markup;
}

export type Fields<Values> = { [Name in keyof Values]: Field<Values[Name]> };

export const idOf = ({ form, name }: FieldState): string => `${form}-${name}`;

export function textOf(typed: FormData, name: string): string {
  const entry = typed.get(name);
  // Browsers send a text area's line ends as CRLF.
  return typeof entry === 'string' ? entry.replaceAll('\r\n', '\n') : '';
}

/** The error if there is one, and otherwise the hint. */
export function remark(state: FieldState, hint?: string): Markup {
  const error = state.errors[state.name];
  // prettier-ignore
  return html`<p id="${idOf(state)}-note" class="${error ? 'error' : 'hint'}">${error ?? hint}</p>`;
}

export const attributesOf = (state: FieldState): Markup =>
  html`id="${idOf(state)}" name="${state.name}" aria-describedby="${idOf(state)}-note"
  aria-invalid="${String(state.name in state.errors)}"`;

export const labelled = (
  state: FieldState,
  label: string,
  control: Markup,
  hint?: string,
): Markup =>
  html`<div class="field">
    <label for="${idOf(state)}">${label}</label>
    ${control} ${remark(state, hint)}
  </div>`;

/** A field that is one piece of text. */
export interface Line<Value> {
  label: string;
  hint?: string;
  parse(text: string): Result<Value>;
  show(value: Value): string;
  control(attributes: Markup, text: string): Markup;
}

export const line = <Value>(spec: Line<Value>): Field<Value> & { spec: Line<Value> } => ({
  spec,
  read(typed, name) {
    const value = spec.parse(textOf(typed, name));
    return value.ok ? value : fail({ [name]: value.problem });
  },
  fill: (typed, name, value) => typed.set(name, spec.show(value)),
  draw(state) {
    const control = spec.control(attributesOf(state), textOf(state.typed, state.name));
    return labelled(state, spec.label, control, spec.hint);
  },
});

/** Reads an empty field as null. */
export const orNone = <Value>({ spec }: { spec: Line<Value> }): Field<Value | null> =>
  line<Value | null>({
    ...spec,
    parse: (text) => (text.trim() ? spec.parse(text) : ok(null)),
    show: (value) => (value === null ? '' : spec.show(value)),
  });

export const optional = <Value>({ spec }: { spec: Line<Value> }): Field<Value | null> =>
  orNone({ spec: { ...spec, label: `${spec.label} (optional)` } });

/** Keeps a seldom-used field closed until it holds something. */
export const folded = <Value>(summary: string, field: Field<Value>): Field<Value> => ({
  ...field,
  draw: (state) =>
    html`<details class="folded" ${state.typed.has(state.name) && 'open'}>
      <summary>${summary}</summary>
      ${field.draw(state)}
    </details>`,
});

const within = (name: string, key: string | number): string => (name ? `${name}.${key}` : `${key}`);

/** Several fields as one, whose value is an object. */
export function group<Values>(fields: Fields<Values>): Field<Values>;
export function group(fields: Record<string, Field<unknown>>): Field<Record<string, unknown>> {
  const entries = Object.entries(fields);
  return {
    read(typed, name) {
      const values: Record<string, unknown> = {};
      const errors: Errors = {};
      for (const [key, field] of entries) {
        const result = field.read(typed, within(name, key));
        if (result.ok) values[key] = result.value;
        else Object.assign(errors, result.problem);
      }
      return Object.keys(errors).length > 0 ? fail(errors) : ok(values);
    },
    fill(typed, name, values) {
      for (const [key, field] of entries)
        if (values[key] !== undefined) field.fill(typed, within(name, key), values[key]);
    },
    draw: (state) =>
      html`${entries.map(([key, field]) => field.draw({ ...state, name: within(state.name, key) }))}`,
  };
}

const MOST_ROWS = 100;

/** A list of rows. With no script to add one, each showing has some spare; empty rows are ignored. */
export function rows<Values>(
  label: string,
  fields: Fields<Values>,
  { hint, spare = 2 }: { hint?: string; spare?: number } = {},
): Field<Values[]> {
  const row = group(fields);
  const filled = (typed: FormData, name: string): number[] =>
    [...Array(MOST_ROWS).keys()].filter((index) =>
      Object.keys(fields).some((key) => textOf(typed, `${name}.${index}.${key}`).trim()),
    );
  return {
    read(typed, name) {
      const results = filled(typed, name).map((index) => row.read(typed, within(name, index)));
      const problems = results.flatMap((result) =>
        result.ok ? [] : Object.entries(result.problem),
      );
      if (problems.length > 0) return fail(Object.fromEntries(problems));
      return ok(results.flatMap((result) => (result.ok ? [result.value] : [])));
    },
    fill: (typed, name, values) =>
      values.forEach((value, index) => row.fill(typed, within(name, index), value)),
    draw(state) {
      const used = (filled(state.typed, state.name).at(-1) ?? -1) + 1;
      const drawn = Array.from(
        { length: Math.min(used + spare, MOST_ROWS) },
        (_, index) =>
          html`<div class="row" role="group" aria-label="${label} ${index + 1}">
            ${row.draw({ ...state, name: within(state.name, index) })}
          </div>`,
      );
      return html`<fieldset aria-describedby="${idOf(state)}-note">
        <legend>${label}</legend>
        ${remark(state, hint)} ${drawn}
      </fieldset>`;
    },
  };
}
