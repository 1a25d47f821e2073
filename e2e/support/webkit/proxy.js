import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { WATCHER_SCRIPT } from './watcher.js';

const HOST = 'gym.test';
const WATCHER_PATH = '/watcher.js';

/** An insecure origin, like a gym's `http://192.168.x.x`. */
export const ORIGIN = `http://${HOST}`;

/**
 * A browser's HTTP proxy, which knows no host but ORIGIN's. It takes pages from `pagePort` and adds the watcher to them,
 * and leads WebSockets to `socketPort`. Returns the listening server.
 */
export async function startProxy({ pagePort, socketPort }) {
  function serve(request, response) {
    const { origin, pathname, search } = new URL(request.url, ORIGIN);
    if (origin !== ORIGIN) return response.writeHead(502).end();
    if (pathname === WATCHER_PATH)
      return response.writeHead(200, { 'content-type': 'text/javascript' }).end(WATCHER_SCRIPT);
    const upstream = http.request(`http://127.0.0.1:${pagePort}${pathname}${search}`, {
      agent: false,
      method: request.method,
      headers: { ...request.headers, 'accept-encoding': 'identity' },
    });
    upstream.on('response', (answer) => passOn(answer, response));
    upstream.on('error', (error) => response.destroy(error));
    request.pipe(upstream);
  }

  async function passOn(answer, response) {
    const { statusCode, headers } = answer;
    if (!headers['content-type']?.startsWith('text/html')) return answer.pipe(response.writeHead(statusCode, headers));
    const page = (await text(answer)).replace('<head>', `<head><script src="${WATCHER_PATH}"></script>`);
    response.writeHead(statusCode, { ...headers, 'content-length': Buffer.byteLength(page) }).end(page);
  }

  function connect(client) {
    const upstream = net.connect({ host: '127.0.0.1', port: socketPort, noDelay: true });
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    return upstream;
  }

  // A browser either asks for a tunnel, or sends a WebSocket's first request to the proxy itself.
  const server = http.createServer(serve);
  server.on('connect', (request, client) => {
    if (request.url !== `${HOST}:80`) return client.destroy();
    client.write('HTTP/1.1 200 OK\r\n\r\n');
    connect(client);
  });
  server.on('upgrade', (request, client) => {
    const { host, pathname, search } = new URL(request.url, ORIGIN);
    if (host !== HOST) return client.destroy();
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    connect(client).write(`GET ${pathname}${search} HTTP/1.1\r\n${headers.join('')}\r\n`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
