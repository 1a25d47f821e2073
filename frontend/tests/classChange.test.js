import { invitationOf, isLeft } from '@scorer/core/session/breaks';
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import * as app from './support/app';
import { otherGuest, otherTeacher, stopOtherTablets } from './support/otherTablets';

const { press, expectSoon, expectText } = app;
const announced = () => [...NativeModules.RNZeroconf.services.values()];

beforeEach(app.launch);
afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

test('with no server, tablets are invited before the hub stops, and sharing resumes on Home after a restart', async () => {
  const code = await app.startSampleClass();
  await press('Home');
  await app.quit();
  await app.launch();
  await expectSoon(() => announced().length, 1);
  const guest = await otherGuest(`http://127.0.0.1:${announced()[0].port}`, code);
  await press('Try a sample class');
  await press('Bring the tablets along');
  await press('Start session');
  const nextCode = (await screen.findByTestId('session-code')).props.children;
  expect([isLeft(guest.state()), invitationOf(guest.state()).code]).toEqual([true, nextCode]);
  await expectSoon(() => announced().map(({ txt }) => txt.s), [invitationOf(guest.state()).sessionId]);
});

test('a court tablet hides a class that the teacher has left', async () => {
  const teacher = await otherTeacher();
  await press('Join session');
  await app.type('Session code', teacher.code);
  await app.type('Teacher’s address', teacher.hub.origin);
  await press('Join');
  await expectText('Sam Ason');
  teacher.tablet.act('classLeft', { invitation: null });
  await expectText('The teacher has left this class');
  expect(screen.queryByText('Sam Ason')).toBeNull();
  teacher.tablet.act('classResumed', {});
  await expectText('Sam Ason');
});
