import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

import { officeSite } from '../office';
import { Refused } from '../refusal';
import { mount } from './mount';
import { describeApi } from './openapi';
import { problemResponse } from './problems';
import { ROUTES } from './routes';
import { webApp } from './web-app';

import type { Site } from '../site';

const SELF = "'self'";

const pageHeaders = secureHeaders({
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
  referrerPolicy: 'same-origin',
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // The barcode decoder is WebAssembly, and React Native for Web writes its styles inline.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    connectSrc: [SELF, 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
});

/** The API under `/api`, the website under `/office`, and the browser build if one is given. */
export function createApp(site: Site, webRoot?: string): Hono {
  const app = new Hono();
  app.onError((error) => problemResponse(site, error));

  // The route's pattern is logged, never the address: links carry secrets, and searches names.
  app.use(async (c, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(performance.now() - started);
    site.log.info(
      { method: c.req.method, route: c.req.routePath, status: c.res.status, ms },
      'request',
    );
  });

  // These two answers grow with the catalogue, and cross poor networks.
  for (const path of ['/api/catalogue', '/api/shifts']) app.use(path, compress());
  for (const route of ROUTES) mount(app, site, route);

  let description: object | undefined;
  app.get('/api/openapi.json', (c) =>
    c.json((description ??= describeApi(ROUTES.map((route) => route.endpoint)))),
  );
  app.all('/api/*', () => {
    throw new Refused(404, 'not_found', 'The API has no such route.');
  });

  app.use(pageHeaders);
  app.route('/office', officeSite(site));
  if (webRoot) app.route('/', webApp(webRoot));
  return app;
}
