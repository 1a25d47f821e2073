import { DEFAULT_PORT } from '@scorer/core/sync/origins';
import TcpSocket from 'react-native-tcp-socket';
import { isIpv4 } from '../discoveryRecord';
import { reportError } from '../errorReports';

const PORTS_TO_TRY = 10;
const RETRY_MS = 1000;
/** Android closes a port on another thread, so one that was closed a moment ago may still be busy. */
const CLOSING_MS = 250;

/**
 * Keeps a TCP port open for the hub. It takes the next one if its own is busy, and calls `onPort` at each change.
 * It calls `onFailed` each time that none can be had.
 */
export function createListener({ onConnection, onPort, onFailed }) {
  let preferred = DEFAULT_PORT;
  let server = null;
  let port = null;
  let reachedAt = null;
  let retry = null;
  let hasFailed = false;
  let mayBeClosing = false;

  function setPort(value) {
    if (port !== value) onPort((port = value));
  }

  function onError(error, attempt) {
    // A busy port is ordinary, until none can be had.
    if (port !== null || attempt === PORTS_TO_TRY) {
      reportError(error, 'listening');
      hasFailed = true;
      retry = setTimeout(() => listen(0), RETRY_MS);
      setPort(null);
      onFailed();
    } else if (mayBeClosing) {
      mayBeClosing = false;
      retry = setTimeout(() => listen(0), CLOSING_MS);
    } else listen(attempt + 1);
  }

  function listen(attempt) {
    const own = TcpSocket.createServer((socket) => {
      // A connection that is already gone has no address, and an IPv6 one is no use to type.
      if (isIpv4(socket.localAddress)) reachedAt = socket.localAddress;
      onConnection(socket);
    });
    server = own;
    own.on('listening', () => {
      if (server !== own) return own.close();
      preferred = own.address().port;
      hasFailed = false;
      setPort(preferred);
    });
    // The library closes a server that has failed.
    own.on('error', (error) => server === own && onError(error, attempt));
    // Port 0 is the last resort: the system picks any that is free.
    own.listen({ port: attempt < PORTS_TO_TRY ? preferred + attempt : 0, host: '0.0.0.0', reuseAddress: true });
  }

  return {
    port: () => port,
    hasFailed: () => hasFailed,
    /** This tablet's address as the last guest reached it. A tablet that is the hotspot has no other way to tell. */
    reachedAt: () => reachedAt,
    open: () => server || listen(0),
    close() {
      clearTimeout(retry);
      if (port !== null) server.close();
      server = null;
      mayBeClosing = true;
      setPort(null);
    },
  };
}
