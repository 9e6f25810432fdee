import { osName } from 'expo-device';

export const DEVICE_NAME = osName ? `Browser on ${osName}` : 'Browser';

export const DEFAULT_SERVER: string = location.origin;

// The worker keeps the app's files, so that the page reloads offline.
if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');

/** A page may call only the server that served it, so another address is opened instead. */
export function reachServer(server: string): boolean {
  if (server !== location.origin) location.assign(server);
  return server === location.origin;
}

export function watchNetwork(changed: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    addEventListener(event, () => changed(navigator.onLine), watching);
  if (!navigator.onLine) changed(false);
  return () => watching.abort();
}
