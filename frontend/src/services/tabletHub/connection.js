import { LIMITS } from '@scorer/core/limits';
import { REQUEST_BODY_BYTES, failure } from '@scorer/core/sync/relay/api';
import { endpointOf } from '@scorer/core/sync/wire/envelope';
import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import websocket from 'websocket-driver';
import { answerRequest, responseBytes } from './httpAnswer';
import { createWire } from './wire';

const REQUEST_TIMEOUT_MS = 5000;

function requestOf({ method, url, headers: list, upgrade }) {
  const pairs = list.flatMap((name, index) => (index % 2 === 0 ? [[name.toLowerCase(), list[index + 1]]] : []));
  return { method: HTTPParser.methods[method], url, headers: Object.fromEntries(pairs), upgrade };
}

/** Turns the connection into a WebSocket of the relay. Returns `{feed(bytes), end()}`, or null if it cannot be one. */
function upgrade(relay, wire, request, address) {
  const endpoint = endpointOf(request.url);
  if (!endpoint || request.headers['sec-websocket-version'] !== '13' || !websocket.isWebSocket(request)) return null;
  const driver = websocket.http(request, { maxLength: LIMITS.frameBytes });
  driver.io.on('data', wire.write);
  driver.on('error', wire.finish);
  driver.on('close', wire.finish);
  driver.start();
  if (!wire.isOpen()) return null;

  function close() {
    driver.close();
    wire.finish();
  }
  const send = (frame) => (typeof frame === 'string' ? driver.text(frame) : driver.binary(Buffer.from(frame)));
  const socket = { send, close, backlog: wire.backlog };
  const { receive, end } = relay.accept(socket, { ...endpoint, address });
  driver.on('message', ({ data }) => (typeof data === 'string' ? end() : receive(new Uint8Array(data))));
  wire.dropAfter(null);
  return { feed: (bytes) => driver.parse(bytes), end };
}

/** Serves one TCP connection: one HTTP request, or a WebSocket. Its wire is in `wires` for as long as it lasts. */
export function serveConnection(socket, hub, wires) {
  const address = socket.remoteAddress;
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let body = Buffer.alloc(0);
  let request = null;
  let webSocket = null;
  const wire = createWire(socket, () => {
    wires.delete(wire);
    webSocket?.end();
  });
  wires.add(wire);

  function respond(answer) {
    wire.write(responseBytes(answer));
    wire.finish();
  }

  parser[HTTPParser.kOnHeadersComplete] = (head) => void (request = requestOf(head));
  parser[HTTPParser.kOnBody] = (chunk, start, length) => {
    body = Buffer.concat([body, chunk.slice(start, start + length)]);
    if (body.length > REQUEST_BODY_BYTES) respond(failure('tooLarge'));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    if (!request.upgrade && wire.isOpen()) respond(answerRequest(hub, { ...request, text: body.toString(), address }));
  };

  socket.setNoDelay(true);
  wire.dropAfter(REQUEST_TIMEOUT_MS);
  socket.on('data', (bytes) => {
    if (!wire.isOpen()) return;
    if (webSocket) return webSocket.feed(bytes);
    const used = parser.execute(bytes);
    if (typeof used !== 'number') return respond(failure('badRequest'));
    if (!request?.upgrade) return;
    webSocket = upgrade(hub.relay, wire, request, address);
    if (!webSocket) respond(failure('badRequest'));
    else if (used < bytes.length) webSocket.feed(bytes.slice(used));
  });
}
