// What the teacher is told about the hub inside the tablet.
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import * as app from './support/app';
import { stopOtherTablets } from './support/otherTablets';

jest.mock('../src/services/errorReports');

const { press, expectSoon, expectText } = app;

beforeEach(app.launch);
afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

test('the board says that no port is open, then that the session is not announced', async () => {
  NativeModules.TcpSockets.refusing = true;
  NativeModules.RNZeroconf.refusing = true;
  await app.startSampleClass();
  await expectText('Not sharing: this tablet cannot accept connections');
  await expectText('Not sharing');
  expect(screen.queryByText('Sharing')).toBeNull();
  await app.pressId('session-code');
  await expectText('This tablet is not accepting connections. It keeps trying.');

  NativeModules.TcpSockets.refusing = false;
  await expectText(/^127\.0\.0\.1:\d+$/);
  await press('Done');
  await expectText('Sharing');
  await expectText('Other tablets may not find this session by themselves');
  await expectSoon(() => screen.queryAllByText(/^Not sharing/).length, 0);
});
