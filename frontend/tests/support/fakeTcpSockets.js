// Stands in for react-native-tcp-socket's native module, on real loopback sockets. The library's own JavaScript runs
// on top of it. Where Android and iOS differ, it follows TcpSocketModule.java and TcpSockets.m of version 6.4, with our
// patch.
import { Buffer } from 'node:buffer';
import net from 'node:net';

const READ_BYTES = 16_384;

function createRegistry(android, emit) {
  const sockets = new Map();
  return {
    sockets,
    find(id) {
      if (sockets.has(id)) return sockets.get(id);
      if (!android) emit('error', { id, error: `no client found with id ${id}` });
    },
    shut(id) {
      const entry = sockets.get(id);
      if (!entry) return;
      entry.closed = true;
      entry.stream.destroy();
      emit('close', { id, hadError: false });
      sockets.delete(id);
    },
  };
}

function adopt(stream, id, serverId, { android, emit, registry }) {
  registry.sockets.set(id, { stream, closed: false });
  // A connection that is already gone has empty addresses.
  const { localAddress = '', localPort, remoteAddress = '', remotePort, remoteFamily } = stream;
  emit('connection', {
    id: serverId,
    info: { id, connection: { localAddress, localPort, remoteAddress, remotePort, remoteFamily } },
  });
  stream.on('data', (bytes) => {
    for (let at = 0; at < bytes.length; at += READ_BYTES)
      emit('data', { id, data: bytes.toString('base64', at, at + READ_BYTES) });
  });
  stream.on('end', () => (android ? emit('end', { id }) : registry.shut(id)));
  stream.on('error', ({ message }) => {
    emit('error', { id, error: message });
    if (!android) registry.shut(id);
  });
}

export function createFakeTcpSockets(os, emitNow) {
  const android = os === 'android';
  const emit = (name, event) => setImmediate(() => emitNow(name, event));
  const registry = createRegistry(android, emit);
  let lastClientId = 5000;

  /** Android writes on a thread of its own, so closing overtakes the writes that are still queued. */
  function write(id, base64, msgId) {
    const entry = registry.find(id);
    function send() {
      if (entry.closed) return emit('error', { id, error: 'Attempted to write to closed socket' });
      entry.stream.write(Buffer.from(base64, 'base64'), (error) => {
        if (android || !error) emit('written', { id, msgId, err: error?.message });
        if (android && error) emit('error', { id, error: error.message });
      });
    }
    if (entry && android) setImmediate(send);
    else if (entry) send();
  }

  const fake = {
    /** For tests: whether the system gives out no port at all. */
    refusing: false,
    addListener() {},
    removeListeners() {},
    write,
    listen(id, { port }) {
      if (fake.refusing) return emit('error', { id, error: 'Operation not permitted' });
      const server = net.createServer({ allowHalfOpen: true }, (stream) =>
        adopt(stream, (lastClientId += 1), id, { android, emit, registry }),
      );
      server.on('error', ({ message }) => emit('error', { id, error: message }));
      server.listen(port, '127.0.0.1', () => {
        registry.sockets.set(id, { server });
        emit('listening', {
          id,
          connection: { localAddress: '0.0.0.0', localPort: server.address().port, localFamily: 'IPv4' },
        });
      });
    },
    /** Android closes on one of two threads, so a `listen` that follows can overtake it. */
    close(id) {
      const entry = registry.find(id);
      if (android && !entry) throw new Error(`The app crashed: no server socket with id ${id}`);
      if (android) setImmediate(() => entry.server.close());
      else entry?.server.close();
      registry.sockets.delete(id);
      emit('close', { id });
    },
    end: (id) =>
      android ? registry.find(id) && registry.shut(id) : registry.find(id)?.stream.end(() => registry.shut(id)),
    destroy: (id) => registry.find(id) && registry.shut(id),
    setNoDelay: (id, value) => registry.find(id)?.stream.setNoDelay(value),
    /** For tests: the system takes every listening socket away, and says so. */
    failListeners() {
      for (const [id, { server }] of registry.sockets) if (server) emit('error', { id, error: 'Socket closed' });
    },
    /** For tests: every listening socket accepts a connection that is already gone. */
    acceptDeadConnection() {
      for (const { server } of [...registry.sockets.values()])
        server?.emit('connection', new net.Socket().destroy(new Error('Connection reset')));
    },
  };
  return fake;
}
