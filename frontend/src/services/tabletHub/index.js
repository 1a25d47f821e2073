// The hub inside the teacher's native app: core's relay and routes, on a TCP port.
import { originOf } from '@scorer/core/sync/origins';
import { createRelay } from '@scorer/core/sync/relay/relay';
import { getIpAddressAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { announceHub } from '../discovery';
import { env } from '../environment';
import { keepAwake } from '../platform';
import { serveConnection } from './connection';
import { createInProcessTransport } from './inProcessTransport';
import { createListener } from './listener';

export function startTabletHub(sessionId) {
  const relay = createRelay(env);
  const wires = new Set();
  let withdraw = null;

  function onPort(port) {
    withdraw?.();
    withdraw = port && announceHub(port, sessionId);
  }
  const onConnection = (socket) => serveConnection(socket, { relay, randomBytes: env.randomBytes }, wires);
  const listener = createListener({ onConnection, onPort });
  const letSleep = keepAwake('hub');

  // iOS kills a listening socket in the background without telling the app, so it is closed first and opened anew.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background' && Platform.OS === 'ios') listener.close();
    if (state === 'active') listener.open();
  });
  listener.open();

  return {
    transport: createInProcessTransport(relay),
    /** Where guests reach this tablet. None while it is not listening, or cannot tell its own address. */
    async origins() {
      const wifi = await getIpAddressAsync().catch((error) => env.reportError(error, 'own address'));
      const address = wifi && wifi !== '0.0.0.0' ? wifi : listener.reachedAt();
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
