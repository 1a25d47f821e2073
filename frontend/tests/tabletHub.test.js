import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { play, results } from '@scorer/core/tests/support/moves';
import { until } from '@scorer/core/tests/support/realTimeClass';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getIpAddressAsync } from 'expo-network';
import { NativeModules } from 'react-native';
import { startTabletHub } from '../src/services/tabletHub';
import { moveAppTo } from './support/appState';
import { listeningHub, otherGuest, otherTeacher, stopOtherTablets } from './support/otherTablets';

const announced = () => [...NativeModules.RNZeroconf.services.values()];
const portOf = (origin) => Number(origin.split(':').at(-1));
const isHealthy = async (hub) => (await fetch(`${(await hub.origins())[0]}/health`)).ok;

beforeEach(() => jest.clearAllMocks());
afterEach(stopOtherTablets);

test('it announces itself with no code or name and keeps the screen on, until it stops', async () => {
  const { hub, sessionId } = await otherTeacher();
  const record = {
    type: '_classscorer._tcp',
    name: expect.stringMatching(/^classroom-scorer-\w{6}$/),
    port: portOf(hub.origin),
  };
  expect(announced()).toEqual([{ ...record, txt: { v: '4', s: sessionId, a: '127.0.0.1' } }]);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('hub');
  await stopOtherTablets();
  expect(announced()).toEqual([]);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('hub');
});

test('when its port is busy it takes another', async () => {
  const [first, second] = [await listeningHub(), await listeningHub()];
  expect(second.origin).not.toBe(first.origin);
  expect(await isHealthy(second)).toBe(true);
});

test('it accepts nothing in the background, and its guests play on when it is back', async () => {
  const teacher = await otherTeacher();
  const guest = await otherGuest(teacher.hub.origin, teacher.code);
  moveAppTo('background');
  await new Promise(setImmediate);
  const inBackground = {
    announced: announced(),
    answer: await fetch(`${teacher.hub.origin}/health`).catch((error) => error.cause.code),
  };
  moveAppTo('active');
  expect(inBackground).toEqual({ announced: [], answer: 'ECONNREFUSED' });
  await until(() => announced().length === 1);
  play(guest, 'E>B');
  await until(() => results(teacher).length === 1);
  expect(await isHealthy(teacher.hub)).toBe(true);
});

test('a moment in the background does not change its port', async () => {
  const hub = await listeningHub();
  moveAppTo('background');
  moveAppTo('active');
  await until(async () => (await hub.origins()).length > 0);
  expect(await hub.origins()).toEqual([hub.origin]);
});

test('started in the background, it waits for the foreground', () => {
  const listen = jest.spyOn(NativeModules.TcpSockets, 'listen');
  moveAppTo('background');
  const hub = startTabletHub('session');
  const inBackground = listen.mock.calls.length;
  moveAppTo('active');
  hub.stop();
  expect([inBackground, listen.mock.calls.length]).toEqual([0, 1]);
});

test('it listens again after the system takes its socket away', async () => {
  const hub = await listeningHub();
  NativeModules.TcpSockets.failListeners();
  await until(() => announced().length === 0);
  await until(() => announced().length === 1);
  expect(await isHealthy(hub)).toBe(true);
});

test('a hotspot, which has no Wi-Fi address, gives the one at which a guest reached it', async () => {
  const hub = await listeningHub();
  getIpAddressAsync.mockResolvedValueOnce('0.0.0.0').mockResolvedValueOnce('0.0.0.0');
  expect(await hub.origins()).toEqual([]);
  await fetch(`${hub.origin}/health`);
  NativeModules.TcpSockets.acceptDeadConnection();
  await new Promise(setImmediate);
  expect(await hub.origins()).toEqual([hub.origin]);
});

test('bytes that are not HTTP, a broken handshake and a reset harm nobody', async () => {
  const hub = await listeningHub();
  const connect = () => net.connect(portOf(hub.origin), '127.0.0.1');
  const upgrade =
    'GET /socket/4/lookup HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n\r\n';
  for (const bytes of ['\x16\x03\x01 hello\r\n\r\n', upgrade]) {
    const socket = connect();
    socket.write(bytes);
    expect(await text(socket)).not.toMatch(/^HTTP\/1.1 (101|200)/);
  }
  const reset = connect();
  await once(reset, 'connect');
  reset.resetAndDestroy();
  expect(await isHealthy(hub)).toBe(true);
});
