import { createClient, REQUEST_TIMEOUT_MS, type Client, type Failure } from '@companion/core';
import { create, isCancel, type AxiosAdapter } from 'axios';

export interface ApiOptions {
  server: string;
  token?: string;
  membershipId?: string;
  /** Hears how each call went. */
  heard?: (failure?: Failure) => void;
  /** Tests mount the real server here, in memory. */
  adapter?: AxiosAdapter;
}

export function createApi({ server, token, membershipId, heard, adapter }: ApiOptions): Client {
  const http = create({ validateStatus: null, adapter });
  return createClient(async ({ method, url, body, key, download }) => {
    const deadline = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function wait(): void {
      clearTimeout(timer);
      timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    }
    wait();
    // A file may take longer than the deadline on a poor network, as long as it keeps moving.
    const moving = download || body instanceof Uint8Array ? wait : undefined;
    try {
      const { status, data, headers } = await http.request({
        method,
        url,
        baseURL: `${server}/api`,
        // Axios sends a view's whole buffer, so the bytes are copied into one of their own size.
        data: body instanceof Uint8Array ? body.slice().buffer : body,
        responseType: download ? 'arraybuffer' : undefined,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'X-Membership-Id': membershipId,
          'Idempotency-Key': key,
          ...(body instanceof Uint8Array && { 'Content-Type': 'application/octet-stream' }),
        },
        signal: deadline.signal,
        onUploadProgress: moving,
        onDownloadProgress: moving,
      });
      const answer = download ? downloaded(data, String(headers['content-type'])) : data;
      return { status, body: answer, retryAfter: headers['retry-after'] };
    } catch (error) {
      return isCancel(error) ? 'timeout' : 'offline';
    } finally {
      clearTimeout(timer);
    }
  }, heard);
}

/** A refusal comes as JSON, and a captive portal's page is no file. */
function downloaded(data: ArrayBuffer, type: string): unknown {
  if (type.includes('json')) return JSON.parse(new TextDecoder().decode(data));
  return type.startsWith('text/') ? '' : new Uint8Array(data);
}
