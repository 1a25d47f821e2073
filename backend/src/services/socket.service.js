import { socketEndpoint } from '@scorer/core/sync/relay/relay';
import { WebSocketServer } from 'ws';
import { clientAddress } from './network.service.js';

const CLOSE_TIMEOUT_MS = 2000;

function attach(relay, webSocket, origin) {
  const socket = {
    send: (frame) => webSocket.send(frame),
    close: () => webSocket.close(),
    backlog: () => webSocket.bufferedAmount,
  };
  const { receive, end } = relay.accept(socket, origin);
  webSocket.on('message', (data, isBinary) => (isBinary ? end() : receive(data.toString())));
  webSocket.on('error', end);
  webSocket.on('close', end);
}

/** Hands an HTTP server's WebSockets to the relay. Each role has a server of its own, for its own size limit. */
export function serveSockets(server, relay, settings) {
  const servers = new Map();
  server.on('upgrade', (request, stream, head) => {
    const endpoint = socketEndpoint(request.url);
    if (!endpoint) return stream.destroy();
    const { role, frameBytes } = endpoint;
    const options = { noServer: true, clientTracking: false, maxPayload: frameBytes, closeTimeout: CLOSE_TIMEOUT_MS };
    if (!servers.has(role)) servers.set(role, new WebSocketServer(options));
    const address = clientAddress(request, settings);
    servers.get(role).handleUpgrade(request, stream, head, (webSocket) => attach(relay, webSocket, { role, address }));
  });
}
