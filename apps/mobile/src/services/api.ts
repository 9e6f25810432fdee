import { createClient, REQUEST_TIMEOUT_MS, type Client, type Failure } from '@companion/core';
import { create, isCancel, type AxiosAdapter } from 'axios';

export interface ApiOptions {
  server: string;
  token?: string;
  membershipId?: string;
  onFailure?: (failure: Failure) => void;
  /** Tests mount the real server here, in memory. */
  adapter?: AxiosAdapter;
}

export function createApi({ server, token, membershipId, onFailure, adapter }: ApiOptions): Client {
  const http = create({
    baseURL: `${server}/api`,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Membership-Id': membershipId },
    validateStatus: null,
    adapter,
  });
  return createClient(async ({ method, url, body, key }) => {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    try {
      const { status, data, headers } = await http.request({
        method,
        url,
        data: body,
        headers: { 'Idempotency-Key': key },
        signal: deadline.signal,
      });
      return { status, body: data, retryAfter: headers['retry-after'] };
    } catch (error) {
      return isCancel(error) ? 'timeout' : 'offline';
    } finally {
      clearTimeout(timer);
    }
  }, onFailure);
}
