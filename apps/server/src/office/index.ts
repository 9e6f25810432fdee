import { Hono } from 'hono';

import type { Site } from '../site';

export function officeSite(_site: Site): Hono {
  return new Hono();
}
