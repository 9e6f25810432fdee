import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

import { createFirstOwner, hasAccounts, isSetupToken, setupDetails } from './first-owner';
import { deadLinkPage, homePage, notFoundPage, readyPage, setupPage } from './pages';

import type { Site } from '../site';

const FORM_BYTES = 16 * 1024;

/** The server-rendered pages under `/office`. They use no scripts and no cookies. */
export function officeSite(site: Site): Hono {
  const app = new Hono();
  app.use(async (c, next) => {
    c.header('Cache-Control', 'no-store');
    await next();
  });

  app.get('/', async (c) => c.html(homePage(await hasAccounts(site))));

  app.use('/setup/:token', async (c, next) =>
    (await isSetupToken(site, c.req.param('token')))
      ? next()
      : c.html(deadLinkPage(await hasAccounts(site)), 404),
  );
  app.get('/setup/:token', (c) => c.html(setupPage()));
  app.post('/setup/:token', bodyLimit({ maxSize: FORM_BYTES }), async (c) => {
    const values = Object.fromEntries(new URLSearchParams(await c.req.text()));
    const details = setupDetails.safeParse(values);
    if (!details.success)
      return c.html(setupPage(values, z.flattenError(details.error).fieldErrors), 422);
    return (await createFirstOwner(site, c.req.param('token'), details.data))
      ? c.html(readyPage(details.data), 201)
      : c.html(deadLinkPage(await hasAccounts(site)), 404);
  });

  app.all('*', (c) => c.html(notFoundPage(), 404));
  return app;
}
