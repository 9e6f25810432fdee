import { REQUEST_TIMEOUT_MS } from '@companion/core';

export const INTERCEPTIONS = [
  { status: 200, body: '<h1>Wi-Fi sign-in</h1>' },
  { status: 200, body: { results: [], id: 'portal' } },
  { status: 401, body: '<h1>Proxy sign-in</h1>' },
  { status: 429, body: '', retryAfter: '3' },
  { status: 413, body: '' },
  { status: 500, body: '' },
  { status: 502, body: '' },
];

/** Carries one request, and may lose, repeat, delay or intercept it and its reply. */
export function carry(world, phone, credentials, sent) {
  const { chance, timeline, server, fault } = world;
  const request = JSON.parse(JSON.stringify(sent));
  const strikes = (name) => chance.happens(phone.flakiness) && fault(name);
  const latency = () => (strikes('delay') ? chance.between(1500, 25_000) : chance.between(20, 300));

  return new Promise((resolve) => {
    if (!phone.connected) return void timeline.after(5, () => resolve('offline'));
    timeline.after(REQUEST_TIMEOUT_MS, () => resolve('timeout'));
    const answer = (reply) => timeline.after(latency(), () => resolve(reply));

    async function arrive() {
      const dieAfter = strikes('server killed') ? chance.between(0, 14) : undefined;
      const reply = await server.handle(credentials, request, dieAfter);
      world.model.heard(credentials, request, reply);
      if (!reply) answer('offline');
      else if (strikes('reply lost')) answer(chance.pick(['offline', 'timeout']));
      else answer(strikes('reply replaced') ? chance.pick(INTERCEPTIONS.slice(-2)) : reply);
    }
    if (timeline.now < phone.blockedUntil) return answer(phone.blockedBy);
    if (strikes('request lost')) return undefined;
    if (strikes('request intercepted')) return answer(chance.pick(INTERCEPTIONS));
    if (strikes('request repeated')) timeline.after(chance.between(0, 40_000), arrive);
    return timeline.after(latency(), arrive);
  });
}
