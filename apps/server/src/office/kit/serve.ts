import { field, LIMITS } from '@companion/core';
import { bodyLimit } from 'hono/body-limit';

import { follow, takeNotice, visitorOf } from './cookies';
import { textOf } from './field';
import { outcome, type Attempt, type Outcome } from './form';
import { documentOf, mayOpen, navigation } from './layout';
import { baseOf, isForm, type OpenPage, type Page, type View } from './page';
import { actAs } from '../../auth/memberships';
import { once } from '../../http/idempotency';
import { conflict, forbidden, found, invalid, Refused, validated } from '../../refusal';
import { digest, type Site } from '../../site';

import type { Link, Markup } from './markup';
import type { Actor } from '../../auth/actor';
import type { Context, Hono } from 'hono';

const FORM_BYTES = 256 * 1024;

/** `nav` is set once the member is known, so that an error page keeps its menu. */
export interface OfficeEnv {
  Variables: { nav?: Markup };
}

async function readForm(c: Context, uploads = false): Promise<FormData> {
  await bodyLimit({
    maxSize: FORM_BYTES + (uploads ? LIMITS.fileBytes : 0),
    onError() {
      const advice = uploads
        ? `Go back and choose a file of at most ${LIMITS.fileBytes / 1024 / 1024} MB.`
        : 'Go back and shorten what you typed.';
      throw new Refused(413, 'too_large', advice);
    },
  })(c, async () => undefined);
  return c.req.formData().catch(() => {
    throw invalid('', 'That form could not be read. Go back and send it again.');
  });
}

async function submit(view: View | Response, typed: FormData): Promise<Outcome> {
  const forms = view instanceof Response ? [] : view.parts.filter(isForm);
  const sent = forms.find(({ name }) => name === typed.get('_form'));
  if (!sent) throw conflict('stale_form', 'Nothing was saved. This is how things stand now.');
  return sent.submit(typed);
}

/** Each showing of a form has its own key, so a double tap or a resend gets the first outcome. */
async function submitOnce(
  actor: Actor,
  { path, typed }: { path: string; typed: FormData },
  view: (actor: Actor) => Promise<View | Response>,
): Promise<Outcome> {
  const contents = [...typed].map(([name, entry]) =>
    typeof entry === 'string' ? [name, entry] : [name, entry.name, entry.size],
  );
  const key = validated(field.id, textOf(typed, '_key'));
  const request = { key, fingerprint: digest(JSON.stringify([path, contents])) };
  try {
    return outcome.parse(
      await once(actor, request, async (inside) => submit(await view(inside), typed)),
    );
  } catch (error) {
    if (!(error instanceof Refused && error.code === 'key_reused')) throw error;
    throw conflict(
      error.code,
      'This form was already saved, with other values. Check what it saved before you send it again.',
    );
  }
}

interface Handlers {
  view(): Promise<View | Response>;
  save(typed: FormData): Promise<Outcome>;
  uploads?: true;
  up?: Link;
}

async function respond(
  c: Context<OfficeEnv>,
  { view, save, uploads, up }: Handlers,
): Promise<Response> {
  let attempt: Attempt | undefined;
  if (c.req.method === 'POST') {
    const typed = await readForm(c, uploads);
    try {
      return follow(c, await save(typed));
    } catch (refusal) {
      if (!(refusal instanceof Refused)) throw refusal;
      attempt = { typed, refusal };
    }
  }
  const shown = await view();
  if (shown instanceof Response) return shown;
  const surroundings = { nav: c.get('nav'), up, notice: takeNotice(c), attempt };
  // A 401 would promise a challenge that a form does not have.
  const status = attempt?.refusal.status ?? 200;
  return c.html(documentOf(shown, surroundings), status === 401 ? 422 : status);
}

export function serveOpenPages(app: Hono<OfficeEnv>, site: Site, pages: OpenPage[]): void {
  for (const page of pages) {
    app.on(['GET', 'POST'], page.path, (c) => {
      const view = () => page.view(site, c);
      return respond(c, { view, save: async (typed) => submit(await view(), typed) });
    });
  }
}

export function servePages(app: Hono<OfficeEnv>, site: Site, pages: Page[]): void {
  for (const page of pages) {
    const entry = pages.find(({ nav, path }) => nav && page.path.startsWith(`${path}/`));
    app.on(['GET', 'POST'], `/b/:membership${page.path}`, async (c) => {
      // The member is known before the body is read, so a stranger cannot make the server buffer one.
      const params: Record<string, string> = c.req.param();
      const visitor = await visitorOf(site, c);
      const actor = await actAs(visitor, field.id.safeParse(params.membership).data ?? '');
      c.set('nav', navigation(actor, pages, entry ?? page));
      if (!mayOpen(actor, page)) throw forbidden();

      const id = params.id ? found(field.id.safeParse(params.id).data, 'record') : '';
      const base = baseOf(actor.membership.id);
      const here = base + page.path.replace(':id', id);
      const up = entry?.nav && { label: entry.nav.label, href: base + entry.path };
      const visit = { base, here, up: up?.href ?? base, id, query: c.req.query() };
      const view = (as = actor) => page.view({ ...visit, actor: as });
      const save = async (typed: FormData): Promise<Outcome> =>
        page.repeatable
          ? submit(await view(), typed)
          : submitOnce(actor, { path: here, typed }, view);
      return respond(c, { view, save, uploads: page.uploads, up });
    });
  }
}
