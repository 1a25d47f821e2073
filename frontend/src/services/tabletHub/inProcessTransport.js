/** The host's SyncTransport to a relay in the same app. Nothing is delivered during the call that sends it. */
export function createInProcessTransport(relay) {
  const later = (callback) => void Promise.resolve().then(callback);
  let listener = null;
  let current = null;

  return {
    onEvent: (callback) => (listener = callback),
    connect() {
      const emit = (event) => later(() => current === link && listener(event));
      const socket = {
        send: (frame) => emit({ type: 'frame', frame }),
        close: () => emit({ type: 'closed' }),
        backlog: () => 0,
      };
      emit({ type: 'open' });
      const link = relay.accept(socket, { role: 'host', address: '127.0.0.1' });
      current = link;
    },
    send(frame) {
      const link = current;
      later(() => link.receive(frame));
    },
    probe(callback) {
      const timer = setTimeout(() => callback('answered'));
      return () => clearTimeout(timer);
    },
    close() {
      if (current) later(current.end);
      current = null;
    },
  };
}
