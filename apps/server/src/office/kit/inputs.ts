import {
  fail,
  field,
  ok,
  parseAmount,
  parsePercent,
  parseQuantity,
  plainAmount,
  rateToPercent,
  sentenceCase,
  type Currency,
  type Result,
} from '@companion/core';
import { html } from 'hono/html';

import { attributesOf, idOf, labelled, line, remark, textOf, type Field, type Line } from './field';

import type { z } from 'zod';

type TextRule = z.ZodType<string, string>;

function by<Value>(rule: z.ZodType<Value>): (input: unknown) => Result<Value> {
  return (input) => {
    const parsed = rule.safeParse(input);
    return parsed.success ? ok(parsed.data) : fail(parsed.error.issues[0]?.message ?? '');
  };
}

const input =
  (type: string, { autocomplete = 'off', keypad = '' } = {}): Line<unknown>['control'] =>
  (attributes, text) =>
    html`<input
      ${attributes}
      type="${type}"
      autocomplete="${autocomplete}"
      ${keypad && html`inputmode="${keypad}"`}
      value="${text}"
    />`;

const DECIMAL = input('text', { keypad: 'decimal' });

const textual = (label: string, rule: TextRule, control: Line<string>['control'], hint?: string) =>
  line<string>({ label, hint, parse: by(rule), show: String, control });

export const text = (label: string, rule: TextRule, hint?: string) =>
  textual(label, rule, input('text'), hint);

export const paragraph = (label: string, rule: TextRule, hint?: string) =>
  // prettier-ignore
  textual(label, rule, (attributes, typed) => html`<textarea ${attributes} rows="3">${typed}</textarea>`, hint);

export const email = (label: string, hint?: string, autocomplete?: string) =>
  textual(label, field.email, input('email', { autocomplete }), hint);

/** Never sent back to the browser. */
export const password = (label: string, rule: TextRule, age: 'new' | 'current', hint?: string) =>
  textual(
    label,
    rule,
    (attributes) => input('password', { autocomplete: `${age}-password` })(attributes, ''),
    hint,
  );

export const day = (label: string, hint?: string) => textual(label, field.day, input('date'), hint);

export const amount = (label: string, money: Currency, rule = field.amount, hint?: string) =>
  line<number>({
    label: `${label} in ${money.currency}`,
    hint,
    parse(typed) {
      const minor = parseAmount(typed, money);
      return minor.ok ? by(rule)(minor.value) : minor;
    },
    show: (minor) => plainAmount(minor, money),
    control: DECIMAL,
  });

export const quantity = (label: string, rule: TextRule = field.quantity, hint?: string) =>
  line<string>({
    label,
    hint,
    parse(typed) {
      const qty = parseQuantity(typed);
      return qty.ok ? by(rule)(qty.value) : qty;
    },
    show: String,
    control: DECIMAL,
  });

export const percent = (label: string, hint?: string) =>
  line({ label, hint, parse: parsePercent, show: rateToPercent, control: DECIMAL });

export interface Option<Value> {
  value: Value;
  label: string;
}

export const worded = <const Code extends string>(codes: readonly Code[]): Option<Code>[] =>
  codes.map((value) => ({ value, label: sentenceCase(value) }));

export const named = (records: { id: string; name: string }[]): Option<string>[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export const choice = <Value extends string>(
  label: string,
  options: readonly Option<Value>[],
  hint?: string,
  blank = 'Choose…',
) =>
  line<Value>({
    label,
    hint,
    parse(typed) {
      const chosen = options.find((option) => option.value === typed);
      return chosen ? ok(chosen.value) : fail('Choose one from the list.');
    },
    show: String,
    control: (attributes, typed) =>
      html`<select ${attributes}>
        <option value="">${blank}</option>
        ${options.map(
          // prettier-ignore
          (option) => html`<option value="${option.value}"${option.value === typed && html` selected`}>${option.label}</option>`,
        )}
      </select>`,
  });

export const checkbox = (label: string, hint?: string): Field<boolean> => ({
  read: (typed, name) => ok(textOf(typed, name) === 'on'),
  fill: (typed, name, on) => typed.set(name, on ? 'on' : ''),
  draw: (state) =>
    html`<div class="field">
      <label class="check">
        <input
          type="checkbox"
          ${attributesOf(state)}
          ${textOf(state.typed, state.name) && 'checked'}
        />
        ${label}
      </label>
      ${remark(state, hint)}
    </div>`,
});

export const checkboxes = <Value extends string | number>(
  label: string,
  options: readonly Option<Value>[],
  hint?: string,
): Field<Value[]> => ({
  read(typed, name) {
    const ticked = new Set(typed.getAll(name));
    const chosen = options.map(({ value }) => value).filter((value) => ticked.has(String(value)));
    return chosen.length === ticked.size ? ok(chosen) : fail({ [name]: 'Choose from the list.' });
  },
  fill: (typed, name, values) => values.forEach((value) => typed.append(name, String(value))),
  draw: (state) =>
    html`<fieldset aria-describedby="${idOf(state)}-note">
      <legend>${label}</legend>
      ${remark(state, hint)}
      <div class="checks">
        ${options.map(
          (option) =>
            html`<label class="check">
              <input
                type="checkbox"
                name="${state.name}"
                value="${option.value}"
                ${state.typed.getAll(state.name).includes(String(option.value)) && 'checked'}
              />
              ${option.label}
            </label>`,
        )}
      </div>
    </fieldset>`,
});

/** Its page must declare `uploads`. A browser cannot be given a file back, so it is chosen again. */
export const file = (label: string, accept: string, hint?: string): Field<File> => ({
  read(typed, name) {
    const entry = typed.get(name);
    return entry instanceof File && entry.name ? ok(entry) : fail({ [name]: 'Choose a file.' });
  },
  fill: () => undefined,
  draw: (state) =>
    labelled(
      state,
      label,
      html`<input type="file" accept="${accept}" ${attributesOf(state)} />`,
      hint,
    ),
});

export const bytesOf = async (upload: File): Promise<Uint8Array> =>
  new Uint8Array(await upload.arrayBuffer());
