import { activePlayers } from '@scorer/core/session/state';
import { startMatch, submitMatch } from '@scorer/core/sync/tablet';
import { results } from '@scorer/core/tests/support/moves';
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { transportTo } from '../src/services/transports';
import * as app from './support/app';
import { listeningHub, otherGuest, stopOtherTablets } from './support/otherTablets';

const { press, expectSoon, expectText } = app;
const announced = () => [...NativeModules.RNZeroconf.services.values()];

async function ownOrigin(others = 0) {
  await expectSoon(() => announced().length, others + 1);
  return `http://127.0.0.1:${announced().at(-1).port}`;
}

function guestStarts({ tablet, state }) {
  const [a, b] = activePlayers(state()).slice(-2);
  startMatch(tablet, { courtId: state().courts[1].id, playerAId: a.id, playerBId: b.id, scoreA: 12, scoreB: 9 });
  return () => submitMatch(tablet, state().live[0]);
}

beforeEach(app.launch);
afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

test('create, start, be joined, score and submit, with no server', async () => {
  const code = await app.startSampleClass();
  const origin = await ownOrigin();
  await app.pressId('session-code');
  await expectText(origin.replace('http://', ''));
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    `classroomscorer://join/${code}?hub=${encodeURIComponent(origin)}`,
  );
  await press('Done');

  const guest = await otherGuest(origin, code);
  const submit = guestStarts(guest);
  await app.layOutHall();
  await expectText('12');
  expect(screen.getByTestId('court-2')).toHaveTextContent(/Yara W\.12Zed Y\.9/);
  submit();
  await app.playMatch('Eve Egan', 'Ben Baird');
  await expectText('1013');
  await expectSoon(() => results(guest).map((line) => line.split(' ')[1]), ['12-9', '3-1']);
});

test('the hub runs through a pause and a close, and is back after a restart of the app', async () => {
  const code = await app.startSampleClass();
  await press('Pause sharing');
  expect((await otherGuest(await ownOrigin(), code)).state().session.status).toBe('paused');
  await app.quit();
  await app.launch();
  await ownOrigin();
  await app.pressUnderMore('Close the session');
  await press('Close session');
  await expectSoon(() => screen.queryAllByTestId('session-code').length, 0);
  await press('Reopen');
  await expectText('Sharing');
  await app.quit();
  await expectSoon(announced, []);
});

test('a session moves to a server and back, with a queued result kept', async () => {
  const server = await listeningHub();
  const code = await app.startSampleClass();
  const guest = await otherGuest(await ownOrigin(1), code);
  const submit = guestStarts(guest);
  await press(/Tablets/);
  await press('Use a server');
  await app.type('Server address', server.origin.replace('http://', ''));
  await press('Use this server');
  await expectSoon(() => guest.view().connection, 'offline');
  submit();
  guest.tablet.connect(transportTo(server.origin));
  await expectSoon(() => guest.view().pending, 0);

  await press('Share from this tablet');
  await press('Share from here');
  const latecomer = await otherGuest(await ownOrigin(1), code);
  expect(results(latecomer)).toHaveLength(1);
});
