import { OUTDATED_TEXT, PING_PATH, denialOf } from '../wire/envelope.js';

/** Whoever listens hears of every failure as 'closed'. The error itself tells a page nothing more. */
const ignore = () => {};

/** A hub of an earlier version has no PING_PATH, and says so in the error envelope. */
async function outcomeOf(response) {
  if (response.ok) return 'answered';
  return (await response.text()).includes('"noRoute"') ? 'outdated' : 'failed';
}

/**
 * A SyncTransport (see ../connection.js) to the hub at `origin` (`http://host:port`).
 * `platform` has the classes and function to use: `{WebSocket, AbortController, fetch}`.
 */
export function createWebSocketTransport(origin, platform) {
  let socket = null;
  let listener = ignore;

  function onMessage({ data }) {
    if (typeof data !== 'string')
      listener({ type: 'frame', frame: ArrayBuffer.isView(data) ? data : new Uint8Array(data) });
    else listener(data === OUTDATED_TEXT ? { type: 'frame', frame: denialOf('outdated') } : { type: 'closed' });
  }

  return {
    onEvent: (callback) => (listener = callback),
    connect(path) {
      socket = new platform.WebSocket(origin.replace(/^http/, 'ws') + path);
      if (socket.binaryType !== 'nodebuffer') socket.binaryType = 'arraybuffer';
      socket.onopen = () => listener({ type: 'open' });
      socket.onmessage = onMessage;
      socket.onclose = () => listener({ type: 'closed' });
      socket.onerror = ignore;
    },
    send: (frame) => socket.send(frame),
    close() {
      if (!socket) return;
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
      socket = null;
    },
    probe(callback) {
      const controller = new platform.AbortController();
      const { signal } = controller;
      // A browser holds back a request for an address that it is already fetching, unless told not to cache it.
      platform
        .fetch(origin + PING_PATH, { signal, cache: 'no-store' })
        .then(outcomeOf)
        .catch(() => 'failed')
        .then((outcome) => signal.aborted || callback(outcome));
      return () => controller.abort();
    },
  };
}
