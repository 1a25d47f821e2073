import { createWebSocketTransport } from '@scorer/core/sync/transports/webSocket';

/** A SyncTransport to the hub at `origin`. A browser's `fetch` must not be called as a method of anything else. */
export const transportTo = (origin) =>
  createWebSocketTransport(origin, { WebSocket, AbortController, fetch: (url, options) => fetch(url, options) });
