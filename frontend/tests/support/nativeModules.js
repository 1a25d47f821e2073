// Replaces what needs a device. Sockets and HTTP are real, on loopback.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import { dirname } from 'node:path';
import { runInThisContext } from 'node:vm';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createFakeTcpSockets } from './fakeTcpSockets';
import { createFakeZeroconf } from './fakeZeroconf';

// React records a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 15;

const emit = (name, event) => DeviceEventEmitter.emit(name, event);
NativeModules.TcpSockets = createFakeTcpSockets(Platform.OS, emit);
NativeModules.RNZeroconf = createFakeZeroconf(emit);

// The presets resolve `ws` to its browser stub, and replace `fetch` with one that needs a device.
globalThis.WebSocket = require(`${dirname(require.resolve('ws/package.json'))}/index.js`);
for (const name of ['fetch', 'AbortController'])
  Object.defineProperty(globalThis, name, { value: runInThisContext(name) });

// As in the app's bundle, Buffer is the npm package and websocket-driver runs on our shims (see metro.config.js).
jest.doMock('buffer', () => jest.requireActual('buffer/'));
jest.isolateModules(() => {
  const shims = ['crypto', 'stream', 'util'].map((name) => [name, require(`../../shims/${name}`)]);
  for (const [name, shim] of shims) jest.doMock(name, () => shim);
  const driver = require('websocket-driver');
  for (const [name] of shims) jest.dontMock(name);
  jest.doMock('websocket-driver', () => driver);
});

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///cache/capture.png'),
  releaseCapture: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-media-library/legacy', () => ({ requestPermissionsAsync: jest.fn(), saveToLibraryAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => require('./fakeKeepAwake'));
jest.mock('expo-network', () => ({
  getIpAddressAsync: jest.fn(async () => '127.0.0.1'),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => require('./fakeSecureStore'));
