import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';

import { signOut, visitorOf } from './kit/cookies';
import { documentOf } from './kit/layout';
import { button, note } from './kit/markup';
import { serveOpenPages, servePages, type OfficeEnv } from './kit/serve';
import { OPEN_PAGES, PAGES } from './pages';
import { logFault } from '../http/problems';
import { Refused } from '../refusal';

import type { Site } from '../site';

const TITLES: Record<string, string> = {
  dead_link: 'This link no longer works',
  not_found: 'Not found',
  forbidden: 'Not allowed',
  too_large: 'That is too large',
};

const FORGED = 'That form did not come from this site, so nothing was saved.';

/** The server-rendered pages under `/office`. They use no scripts. */
export function officeSite(site: Site): Hono<OfficeEnv> {
  const app = new Hono<OfficeEnv>();
  app.use(async (c, next) => {
    c.header('Cache-Control', 'no-store');
    await next();
  });
  // The scheme is not compared, because a proxy in front may be what speaks HTTPS.
  app.use(csrf({ origin: (origin, c) => origin.split('//')[1] === new URL(c.req.url).host }));

  app.post('/sign-out', async (c) => {
    await signOut(await visitorOf(site, c), c);
    return c.redirect('/office/sign-in', 303);
  });
  serveOpenPages(app, site, OPEN_PAGES);
  servePages(app, site, PAGES);
  app.all('/*', (c) => {
    if (c.req.path === '/office/') return c.redirect('/office');
    throw new Refused(404, 'not_found', 'The office has no page at this address.');
  });

  app.onError((thrown, c) => {
    const error = thrown instanceof HTTPException ? new Refused(403, 'forbidden', FORGED) : thrown;
    const refusal = error instanceof Refused ? error : undefined;
    if (refusal?.status === 401) return c.redirect('/office/sign-in', 303);
    if (!refusal) logFault(site, error);
    const view = {
      title: TITLES[refusal?.code ?? ''] ?? 'That did not work',
      parts: [
        note(refusal?.message ?? 'The server had a problem. Go back and try again.'),
        button({ label: 'Go to the office', href: '/office' }, 'outlined'),
      ],
    };
    return c.html(documentOf(view, { nav: c.get('nav') }), refusal?.status ?? 500);
  });
  return app;
}
