import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the browser build. Any address without a file extension opens the app. */
export function webApp(root: string): Hono {
  const app = new Hono();
  app.get('*', async (c, next) => {
    await next();
    const fingerprinted = c.res.ok && /^\/(_expo\/static|assets)\//.test(c.req.path);
    c.header('Cache-Control', fingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.get('*', serveStatic({ root, precompressed: true }));
  app.get('/:screen{[^.]*}', serveStatic({ root, path: 'index.html' }));
  return app;
}
