// Stands in for react-native-zeroconf's native module, under the library's own JavaScript. It follows
// NsdServiceImpl.java and RNZeroconf.m of version 0.14: a service is first found by name alone and resolved afterwards,
// one scan runs at a time, and nothing that fails is tried again.
import { Platform } from 'react-native';

export function createFakeZeroconf(emitNow) {
  const android = Platform.OS === 'android';
  const services = new Map();
  const confirmed = new Set();
  let scanning = null;
  const emit = (name, event) => setImmediate(() => scanning && emitNow(name, event));
  const fail = (message) => setImmediate(() => emitNow('RNZeroconfError', message));

  function report({ type, name, port, txt }) {
    if (type !== scanning) return;
    const answer = android
      ? { host: '127.0.0.1', addresses: ['127.0.0.1'] }
      : { host: `${name}.local.`, addresses: ['fe80::1', '127.0.0.1'] };
    emit('RNZeroconfFound', { name });
    emit('RNZeroconfResolved', { name, port, txt, ...answer });
  }

  const fake = {
    /** For tests: what is announced on the network, and whether the network passes it on. */
    services,
    blocked: false,
    /** For tests: whether the system turns down scans and announcements. */
    refusing: false,
    /** For tests: on Android, only a scan takes the lock. */
    holdsMulticastLock: false,
    scan(type, protocol) {
      fake.holdsMulticastLock = true;
      scanning = fake.refusing ? null : `_${type}._${protocol}`;
      if (fake.refusing) fail('The scan did not start');
      else if (!fake.blocked) services.forEach(report);
    },
    stop() {
      fake.holdsMulticastLock = false;
      scanning = null;
    },
    /** Android says nothing of an announcement that fails. */
    registerService(type, protocol, _domain, name, port, txt) {
      if (fake.refusing) return android || fail('The service was not published');
      services.set(name, { type: `_${type}._${protocol}`, name, port, txt });
      setImmediate(() => {
        if (!services.has(name)) return;
        confirmed.add(name);
        emitNow('RNZeroconfServiceRegistered', { name });
      });
      if (!fake.blocked) report(services.get(name));
    },
    /** Android cannot withdraw an announcement that it has yet to confirm. */
    unregisterService(name) {
      if (android && !confirmed.has(name)) return;
      if (services.delete(name)) emit('RNZeroconfRemove', { name });
    },
  };
  return fake;
}
