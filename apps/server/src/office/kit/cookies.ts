import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

import { outcome, type Outcome } from './form';
import { openSession, recognise, revokeSession } from '../../auth/sessions';

import type { Visitor } from '../../auth/actor';
import type { Site } from '../../site';
import type { Context } from 'hono';

const SESSION = 'office_session';
const NOTICE = 'office_notice';
const SCOPE = { path: '/office', httpOnly: true, sameSite: 'Lax' } as const;

/** Where the browser believes it is, which behind a proxy is not the address that the server sees. */
const originOf = (c: Context): string => c.req.header('Origin') ?? new URL(c.req.url).origin;

const optionsFor = (c: Context) => ({ ...SCOPE, secure: originOf(c).startsWith('https:') });

export const visitorOf = (site: Site, c: Context): Promise<Visitor> =>
  recognise(site, getCookie(c, SESSION) ?? '');

/** An ordinary session, so the app lists it and can revoke it. The cookie ends with the browser. */
export async function signIn(site: Site, c: Context, userId: string): Promise<void> {
  const device = { deviceId: site.newId(), deviceName: 'Office website' };
  setCookie(c, SESSION, await openSession(site, userId, device), optionsFor(c));
}

export async function signOut(visitor: Visitor, c: Context): Promise<void> {
  await revokeSession(visitor, visitor.session.id);
  deleteCookie(c, SESSION, SCOPE);
}

/** Redirects, so that reloading the next page sends nothing again. */
export function follow(c: Context, { to, notice, link }: Outcome): Response {
  if (notice) {
    const kept: Outcome = { to, notice, link: link && originOf(c) + link };
    setCookie(c, NOTICE, JSON.stringify(kept), { ...optionsFor(c), maxAge: 60 });
  }
  return c.redirect(to, 303);
}

export function takeNotice(c: Context): Outcome | undefined {
  if (getCookie(c, NOTICE) === undefined) return undefined;
  try {
    return outcome.parse(JSON.parse(deleteCookie(c, NOTICE, SCOPE) ?? ''));
  } catch {
    return undefined;
  }
}
