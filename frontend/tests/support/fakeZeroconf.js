// Stands in for react-native-zeroconf's native module, under the library's own JavaScript. As in its source, a
// service is first found by name alone and resolved afterwards, and one scan runs at a time.
export function createFakeZeroconf(emitNow) {
  const services = new Map();
  let scanning = null;
  const emit = (name, event) => setImmediate(() => scanning && emitNow(name, event));

  function report({ type, name, port, txt }) {
    if (type !== scanning) return;
    emit('RNZeroconfFound', { name });
    emit('RNZeroconfResolved', { name, port, txt, host: `${name}.local.`, addresses: ['fe80::1', '127.0.0.1'] });
  }

  const fake = {
    /** For tests: what is announced on the network, and whether the network passes it on. */
    services,
    blocked: false,
    scan(type, protocol) {
      scanning = `_${type}._${protocol}`;
      if (!fake.blocked) services.forEach(report);
    },
    stop: () => (scanning = null),
    registerService(type, protocol, _domain, name, port, txt) {
      services.set(name, { type: `_${type}._${protocol}`, name, port, txt });
      if (!fake.blocked) report(services.get(name));
    },
    unregisterService(name) {
      services.delete(name);
      emit('RNZeroconfRemove', { name });
    },
  };
  return fake;
}
