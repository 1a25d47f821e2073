import { SOCKET_PATHS } from '../protocol.js';

const ignore = () => {};

/** A SyncTransport to the hub at `origin` (`http://host:port`), on the platform's WebSocket class. */
export function createWebSocketTransport({ WebSocket, origin, role }) {
  let socket = null;
  let listener = ignore;

  return {
    onEvent: (callback) => (listener = callback),
    connect() {
      socket = new WebSocket(origin.replace(/^http/, 'ws') + SOCKET_PATHS[role]);
      socket.onopen = () => listener({ type: 'open' });
      socket.onmessage = ({ data }) => listener({ type: 'frame', frame: typeof data === 'string' ? data : '' });
      socket.onclose = () => listener({ type: 'closed' });
      socket.onerror = ignore;
    },
    send: (frame) => socket.send(frame),
    close() {
      if (!socket) return;
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
      socket = null;
    },
  };
}
