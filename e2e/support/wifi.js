import { once } from 'node:events';
import net from 'node:net';

/**
 * One tablet's Wi-Fi: a TCP proxy on loopback that can be cut. A 'reset' cut closes its sockets. A 'silent' one tells
 * neither end, and its sockets stay open and dead for good.
 */
export async function createWifi(targetPort) {
  const sockets = new Set();
  const dead = new WeakSet();
  let cut = null;

  function forward(from, to) {
    sockets.add(from);
    if (cut) dead.add(from);
    from.on('data', (chunk) => dead.has(from) || to.write(chunk));
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      if (!dead.has(from)) to.end();
    });
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (cut === 'reset') return client.destroy();
    const upstream = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const resetAll = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: server.address().port,
    cut(how) {
      cut = how;
      if (how === 'reset') resetAll();
      else sockets.forEach((socket) => dead.add(socket));
    },
    restore: () => (cut = null),
    close() {
      resetAll();
      server.close();
    },
  };
}
