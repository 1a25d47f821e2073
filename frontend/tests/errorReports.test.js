import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { DeviceEventEmitter } from 'react-native';
import { useLoaded } from '../src/hooks/useLoaded';
import { hideNames } from '../src/services/crashScrubbing';
import { watchHubs } from '../src/services/discovery';
import { env } from '../src/services/environment';
import { sendReportsTo } from '../src/services/errorReports';
import { hubConfig } from '../src/services/hubApi';
import { keepAwake } from '../src/services/platform';
import { setTrail } from '../src/stores/trails.store';

const KEY = '0123456789abcdef'.repeat(2);
let logged;
const log = () => logged.mock.calls.flat().join('\n');
const expectLogged = (text) => waitFor(() => expect(log()).toContain(text));

beforeEach(() => (logged = jest.spyOn(console, 'error').mockImplementation(() => {})));
afterEach(() => logged.mockRestore());

test('no name, code or key reaches the console', () => {
  hideNames([{ firstName: 'Léa', lastName: 'Moreau' }]);
  env.reportError(new RangeError(`Lost LEA Moreau\nat K7MP4X and /join/k7mp4x with ${KEY}`), 'error');
  env.reportError('Léa is missing', 'text');
  env.reportError({ players: ['Somebody Else'] }, 'object');
  env.reportError(new SyntaxError('"{"lastName":"Stranger",}" is not valid JSON'), 'JSON');
  expect(logged.mock.calls).toEqual([
    [expect.stringMatching(/^\[error\] RangeError: Lost \[hidden\] \[hidden\][^]*errorReports\.test\.js/)],
    [expect.stringContaining('[text] Error: [hidden] is missing')],
    [expect.stringContaining('[object] Error')],
    [expect.stringContaining('[JSON] SyntaxError: [hidden] is not valid JSON')],
  ]);
  expect(log()).not.toMatch(new RegExp(`\\bL[eé]a\\b|Moreau|Somebody|Stranger|K7MP4X|${KEY}`, 'i'));
});

test('an error that keeps happening is reported once a minute', () => {
  const now = jest.spyOn(Date, 'now');
  for (const seconds of [1000, 1001, 1059, 1061]) {
    now.mockReturnValue(seconds * 1000);
    env.reportError(new Error('The disk is full'), 'autosave');
  }
  now.mockRestore();
  expect(logged).toHaveBeenCalledTimes(2);
});

test('an error from before Sentry has started is sent once it has', async () => {
  const [early, send] = [new Error('Early'), jest.fn()];
  env.reportError(early, 'start');
  sendReportsTo(send);
  await waitFor(() => expect(send).toHaveBeenCalledWith(early, 'start'));
});

test('a failure of discovery is reported', async () => {
  const stop = watchHubs(() => {});
  DeviceEventEmitter.emit('RNZeroconfError', 'No multicast');
  stop();
  await expectLogged('[discovery] Error: No multicast');
});

test('a failure to keep the screen awake is reported', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
  keepAwake('test');
  await expectLogged('[keep awake] Error: No activity');
});

test('a failure to save what the app remembers is reported', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space'));
  setTrail('match', { scoreA: 1, scoreB: 0, steps: ['A'] });
  await expectLogged('[save memory] Error: No space');
});

test('a failure to load is reported, and loads as null', async () => {
  const load = () => Promise.reject(new Error('No CanvasKit'));
  const { result } = renderHook(() => useLoaded(load, 'hall drawing'));
  await waitFor(() => expect(result.current).toBeNull());
  await expectLogged('[hall drawing] Error: No CanvasKit');
});

test('a failed request to a hub is reported', async () => {
  expect(await hubConfig('no address')).toEqual({});
  await expectLogged('[hub request]');
});
