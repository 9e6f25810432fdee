/** Carries a client's requests through `send`, which is `fetch` or an app's `request`. */
export function wireTo(send, credentials) {
  return async ({ method, url, body, key, download }) => {
    const { token, membershipId } = credentials();
    const bytes = ArrayBuffer.isView(body);
    const response = await send(`/api${url}`, {
      method: method.toUpperCase(),
      body: bytes || body === undefined ? body : JSON.stringify(body),
      headers: {
        'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(membershipId && { 'X-Membership-Id': membershipId }),
        ...(key && { 'Idempotency-Key': key }),
      },
    });
    return {
      status: response.status,
      retryAfter: response.headers.get('Retry-After') ?? undefined,
      body:
        download && response.ok
          ? new Uint8Array(await response.arrayBuffer())
          : await response.json(),
    };
  };
}
