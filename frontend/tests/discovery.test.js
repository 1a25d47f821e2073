// Nothing here opens a connection: the addresses are only read.
import { getIpAddressAsync } from 'expo-network';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { watchHubs } from '../src/services/discovery';
import { reportError } from '../src/services/errorReports';
import { announceHub } from '../src/services/tabletHub/announcement';
import { moveAppTo } from './support/appState';

jest.mock('../src/services/errorReports');

const network = NativeModules.RNZeroconf;
const running = [];
const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const announced = () => [...network.services.values()];
const addHub = () =>
  network.services.set('gym', { type: '_classscorer._tcp', name: 'gym', port: 3000, txt: { s: 'year8' } });
const GYM = ['http://127.0.0.1:3000'];

/** Returns the origins of every report so far. */
function watch() {
  const reports = [];
  running.push(watchHubs((hubs) => reports.push(hubs.map(({ origin }) => origin))));
  return reports;
}

function announce() {
  const announcement = announceHub(3000, 'year8', () => {});
  running.push(announcement.stop);
  return announcement;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  running.splice(0).forEach((stop) => stop());
  Object.assign(network, { blocked: false, refusing: false }).services.clear();
  jest.useRealTimers();
});

describe('searching', () => {
  test.each([
    ['by itself', () => pass(3000)],
    ['as soon as the system’s prompt closes', () => moveAppTo('active')],
  ])('a scan that failed is tried again %s', async (_when, happen) => {
    addHub();
    network.refusing = true;
    const reports = watch();
    await pass();
    network.refusing = false;
    await happen();
    await pass();
    expect(reports.at(-1)).toEqual(GYM);
  });

  test.each([
    ['by a new search, although another is under way', watch],
    ['in the end', () => pass(16_000)],
  ])('a missed announcement is found %s', async (_when, happen) => {
    const reports = watch();
    network.blocked = true;
    addHub();
    network.blocked = false;
    await happen();
    await pass();
    expect(reports.at(-1)).toEqual(GYM);
  });

  test('a hub stays through a repeated "found" and later scans, until it falls silent', async () => {
    addHub();
    const reports = watch();
    await pass();
    reports.splice(0, reports.length - 1);
    DeviceEventEmitter.emit('RNZeroconfFound', { name: 'gym' });
    await pass(60_000);
    expect(reports).not.toContainEqual([]);
    network.services.clear();
    await pass(31_000);
    expect(reports.at(-1)).toEqual([]);
  });

  test.each([
    [{ addresses: ['fe80::1', '192.0.2.1'], txt: { a: '192.0.2.9' } }, ['http://192.0.2.1:3000']],
    [{ addresses: ['fe80::1%wlan0'], host: 'fe80::1%wlan0', txt: { a: '192.0.2.9' } }, ['http://192.0.2.9:3000']],
    [{ addresses: ['fe80::1'], host: 'iPad-7.local.' }, ['http://iPad-7.local:3000']],
    [{ addresses: ['2001:db8::7'], host: '2001:db8::7' }, ['http://[2001:db8::7]:3000']],
    [{ addresses: ['fe80::1%wlan0'], txt: { a: 'not/an/address' } }, []],
    [{}, []],
  ])('the answer %j gives %j', (answer, origins) => {
    const reports = watch();
    DeviceEventEmitter.emit('RNZeroconfResolved', { name: 'gym', port: 3000, ...answer });
    expect(reports.at(-1)).toEqual(origins);
  });
});

describe('announcing', () => {
  test('it holds the multicast lock for as long as it lasts', async () => {
    const { stop } = announce();
    watchHubs(() => {})();
    await pass();
    expect(network.holdsMulticastLock).toBe(true);
    stop();
    expect(network.holdsMulticastLock).toBe(false);
  });

  test('a failure is known and reported, and it is tried again', async () => {
    network.refusing = true;
    const { hasFailed } = announce();
    await pass(6000);
    expect(hasFailed()).toBe(true);
    expect(reportError).toHaveBeenCalledWith(expect.any(Error), 'announcing');
    network.refusing = false;
    await pass(60_000);
    expect([hasFailed(), announced().length]).toEqual([false, 1]);
  });

  test('one that is stopped before the system confirms it does not stay on the network', async () => {
    const { stop } = announce();
    while (announced().length === 0) await Promise.resolve();
    stop();
    await pass();
    expect(announced()).toEqual([]);
  });

  test('its record follows the tablet to a new address', async () => {
    announce();
    await pass();
    getIpAddressAsync.mockResolvedValueOnce('192.0.2.9');
    moveAppTo('active');
    await pass();
    expect(announced().map(({ txt }) => txt.a)).toEqual(['192.0.2.9']);
  });
});
