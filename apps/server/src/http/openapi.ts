import { field, type Endpoint } from '@companion/core';
import { OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

const content = (schema: z.ZodType | 'bytes') =>
  schema === 'bytes'
    ? { 'application/octet-stream': { schema: z.string().meta({ format: 'binary' }) } }
    : { 'application/json': { schema } };

export function describeApi(endpoints: Endpoint[]): object {
  const document = new OpenAPIHono();
  const registry = document.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });

  for (const { method, path, summary, access, query, body, response, idempotent } of endpoints) {
    const ids = [...path.matchAll(/\{(\w+)\}/g)].map((match) => [match[1], field.id]);
    registry.registerPath({
      method,
      path,
      summary,
      security: access === 'public' ? [] : [{ token: [] }],
      request: {
        params: z.object(Object.fromEntries(ids)),
        query: query instanceof z.ZodObject ? query : undefined,
        headers: z.object({
          ...(access ? {} : { 'X-Membership-Id': field.id }),
          ...(idempotent ? { 'Idempotency-Key': z.string().max(200).optional() } : {}),
        }),
        body: body && { required: true, content: content(body) },
      },
      responses: {
        200: { description: 'Success', content: content(response) },
        default: {
          description: 'A problem',
          content: { 'application/problem+json': { schema: field.problem } },
        },
      },
    });
  }
  return document.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Business Companion API', version: '1' },
    servers: [{ url: '/api' }],
  });
}
