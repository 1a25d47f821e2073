import { DEFAULT_PORT } from '@scorer/core/sync/origins';
import TcpSocket from 'react-native-tcp-socket';
import { reportError } from '../errorReports';

const PORTS_TO_TRY = 10;
const RETRY_MS = 1000;

/** Keeps a TCP port open for the hub. It takes the next one if its own is busy, and calls `onPort` at each change. */
export function createListener({ onConnection, onPort }) {
  let preferred = DEFAULT_PORT;
  let server = null;
  let port = null;
  let reachedAt = null;
  let retry = null;

  function setPort(value) {
    if (port !== value) onPort((port = value));
  }

  function listen(attempt) {
    const own = TcpSocket.createServer((socket) => {
      reachedAt = socket.localAddress;
      onConnection(socket);
    });
    server = own;
    own.on('listening', () => {
      if (server !== own) return own.close();
      preferred = own.address().port;
      setPort(preferred);
    });
    // The library closes a server that has failed.
    own.on('error', (error) => {
      if (server !== own) return;
      const wasListening = port !== null;
      // A busy port is ordinary, until none can be had.
      if (wasListening || attempt === PORTS_TO_TRY) reportError(error, 'listening');
      setPort(null);
      if (!wasListening && attempt < PORTS_TO_TRY) listen(attempt + 1);
      else retry = setTimeout(() => listen(0), RETRY_MS);
    });
    // Port 0 is the last resort: the system picks any that is free.
    own.listen({ port: attempt < PORTS_TO_TRY ? preferred + attempt : 0, host: '0.0.0.0', reuseAddress: true });
  }

  return {
    port: () => port,
    /** This tablet's address as the last guest reached it. A tablet that is the hotspot has no other way to tell. */
    reachedAt: () => reachedAt,
    open: () => server || listen(0),
    close() {
      clearTimeout(retry);
      if (port !== null) server.close();
      server = null;
      setPort(null);
    },
  };
}
