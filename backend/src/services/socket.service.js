import { LIMITS } from '@scorer/core/limits';
import { endpointOf } from '@scorer/core/sync/wire/envelope';
import { WebSocketServer } from 'ws';
import { clientAddress } from './network.service.js';

const CLOSE_TIMEOUT_MS = 2000;

function attach(relay, webSocket, endpoint) {
  const socket = {
    send: (frame) => webSocket.send(frame),
    close: () => webSocket.close(),
    backlog: () => webSocket.bufferedAmount,
  };
  const { receive, end } = relay.accept(socket, endpoint);
  webSocket.on('message', (data, isBinary) => (isBinary ? receive(data) : end()));
  // A socket's error is the other end's doing, such as an oversized frame, and ends it like any close.
  webSocket.on('error', end);
  webSocket.on('close', end);
}

/** Hands an HTTP server's WebSockets to the relay. */
export function serveSockets(server, relay, settings) {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LIMITS.frameBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  server.on('upgrade', (request, stream, head) => {
    const endpoint = endpointOf(request.url);
    if (!endpoint) return stream.destroy();
    const address = clientAddress(request, settings);
    sockets.handleUpgrade(request, stream, head, (webSocket) => attach(relay, webSocket, { ...endpoint, address }));
  });
}
