import { randomUUID } from 'node:crypto';

import { html } from 'hono/html';
import { z } from 'zod';

import { group, type Errors, type Fields } from './field';
import { checkbox } from './inputs';
import { invalid, Refused } from '../../refusal';

import type { Content, Markup } from './markup';

/** Where the browser goes after a save, and what it is told there. */
export const outcome = z.object({
  to: z.string(),
  notice: z.string().optional(),
  /** The path of a secret link, shown once. */
  link: z.string().optional(),
});
export type Outcome = z.infer<typeof outcome>;

export interface Attempt {
  typed: FormData;
  refusal: Refused;
}

export interface Form {
  name: string;
  draw(attempt?: Attempt): Markup;
  submit(typed: FormData): Promise<Outcome>;
}

interface FormSpec<Values> {
  /** Tells a page's forms apart. */
  name?: string;
  title?: string;
  about?: Content;
  fields: Fields<Values>;
  values?: NoInfer<Partial<Values>>;
  button: string;
  look?: 'filled' | 'outlined' | 'danger';
  save(values: NoInfer<Values>): Promise<Outcome>;
}

class Mistyped extends Refused {
  constructor(readonly errors: Errors) {
    super(422, 'invalid', 'Correct the marked fields.');
  }
}

/** A service's complaint goes beside the field that it names, if the form has that field. */
function errorsOf(refusal: Refused, names: string[]): Errors {
  if (refusal instanceof Mistyped) return refusal.errors;
  return Object.fromEntries(
    (refusal.extra.errors ?? []).flatMap(({ path, message }) => {
      const name = names.find((candidate) => candidate === path.split('.')[0]);
      return name ? [[name, message]] : [];
    }),
  );
}

export const alert = (message: string): Markup =>
  // prettier-ignore
  html`<p class="banner bad" role="alert" tabindex="-1" autofocus>${message}</p>`;

export function form<Values>(spec: FormSpec<Values>): Form {
  const { name = 'main', title, about, fields, values = {}, look = 'filled' } = spec;
  return {
    name,
    draw(attempt) {
      const typed = attempt?.typed ?? new FormData();
      if (!attempt) group<Partial<Values>>(fields).fill(typed, '', values);
      const errors = attempt ? errorsOf(attempt.refusal, Object.keys(fields)) : {};
      const marked = Object.keys(errors).length > 0;
      return html`<form class="card" method="post" enctype="multipart/form-data" novalidate>
        ${title && html`<h2>${title}</h2>`} ${about && html`<p class="note">${about}</p>`}
        ${attempt && alert(marked ? 'Nothing was saved. Correct the marked fields.' : attempt.refusal.message)}
        <input type="hidden" name="_form" value="${name}" />
        <input type="hidden" name="_key" value="${randomUUID()}" />
        ${group(fields).draw({ form: name, name: '', typed, errors })}
        <button class="button ${look}">${spec.button}</button>
      </form>`;
    },
    async submit(typed) {
      const read = group(fields).read(typed, '');
      if (!read.ok) throw new Mistyped(read.problem);
      return spec.save(read.value);
    },
  };
}

type ActionSpec = Omit<FormSpec<object>, 'fields'> & { name: string };

/** A form that is only a button. */
export const action = (spec: ActionSpec): Form => form({ look: 'outlined', ...spec, fields: {} });

/** A button for what cannot be undone, which works only with its box ticked. */
export const confirmed = (spec: ActionSpec): Form =>
  form({
    look: 'danger',
    ...spec,
    values: {},
    fields: { sure: checkbox('I am sure') },
    async save({ sure }) {
      if (!sure) throw invalid('sure', 'Tick this to go ahead.');
      return spec.save({});
    },
  });

interface Archivable {
  name: string;
  archived: boolean;
  about: string;
  to: string;
  set(archived: boolean): Promise<void>;
}

/** The two ways have different form names, so a stale page cannot undo what it meant to do. */
export const archiving = ({ name, archived, about, to, set }: Archivable): Form =>
  action({
    name: archived ? 'restore' : 'archive',
    about,
    button: archived ? 'Restore' : 'Archive',
    async save() {
      await set(!archived);
      return { to, notice: `${name} was ${archived ? 'restored' : 'archived'}.` };
    },
  });
