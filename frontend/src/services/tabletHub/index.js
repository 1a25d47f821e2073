// The hub inside the teacher's native app: core's relay and routes, on a TCP port.
import { originOf } from '@scorer/core/sync/origins';
import { createRelay } from '@scorer/core/sync/relay/relay';
import { AppState } from 'react-native';
import { env } from '../environment';
import { keepAwake } from '../platform';
import { announceHub } from './announcement';
import { serveConnection } from './connection';
import { createInProcessTransport } from './inProcessTransport';
import { createListener } from './listener';
import { wifiAddress } from './wifiAddress';

/**
 * `onChange` is called whenever the hub's `status()` may have changed. That is one of:
 *   'opening'      it has no port for the moment, as at the start and in the background
 *   'noPort'       the system gives it no port, and it keeps trying
 *   'unannounced'  it listens, but is found only by its address, and it keeps trying
 *   'open'
 */
export function startTabletHub(sessionId, onChange = () => {}) {
  const relay = createRelay(env);
  const wires = new Set();
  let announcement = null;

  function onPort(port) {
    announcement?.stop();
    announcement = port === null ? null : announceHub(port, sessionId, onChange);
    onChange();
  }
  const onConnection = (socket) => serveConnection(socket, { relay, randomBytes: env.randomBytes }, wires);
  const listener = createListener({ onConnection, onPort, onFailed: onChange });
  const letSleep = keepAwake('hub');

  // In the background iOS kills a listening socket without telling the app. Android keeps it but stops the timers, so
  // guests would hear no pulse from a hub that still answers, and would reconnect without end.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener.close();
    if (state === 'active') listener.open();
  });
  if (AppState.currentState !== 'background') listener.open();

  return {
    transport: createInProcessTransport(relay),
    status() {
      if (announcement) return announcement.hasFailed() ? 'unannounced' : 'open';
      return listener.hasFailed() ? 'noPort' : 'opening';
    },
    announcedName: () => announcement?.name(),
    /** Where guests reach this tablet. None while it is not listening, or cannot tell its own address. */
    async origins() {
      const address = (await wifiAddress()) ?? listener.reachedAt();
      return address && listener.port() ? [originOf(address, listener.port())] : [];
    },
    stop() {
      appState.remove();
      letSleep();
      relay.stop();
      for (const wire of wires) wire.finish();
      listener.close();
    },
  };
}
