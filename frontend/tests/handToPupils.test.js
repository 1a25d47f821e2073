import AsyncStorage from '@react-native-async-storage/async-storage';
import { activePlayers } from '@scorer/core/session/state';
import { startMatch } from '@scorer/core/sync/tablet';
import { act, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { navigationRef } from '../src/navigation/moves';
import { savePdf } from '../src/stores/export.actions';
import { prepareToJoin } from '../src/stores/join.actions';
import { handToPupils, unlock, unlockWithoutPin } from '../src/stores/lock.actions';
import { changeLock, isLocked, loadLock } from '../src/stores/lock.store';
import { abandonMatch, moveMatch } from '../src/stores/match.actions';
import { chooseMode } from '../src/stores/options.store';
import { currentState } from '../src/stores/session.store';
import { addPool } from '../src/stores/roster.actions';
import * as teacher from '../src/stores/teacher.actions';
import * as app from './support/app';
import { otherGuest, stopOtherTablets } from './support/otherTablets';

const { press, expectSoon, expectText } = app;
const PIN = '2580';
let code;

async function enter(digits) {
  for (const digit of digits) await press(digit);
}

async function expectLockedBoard() {
  await expectText('Live Board · Handed to pupils');
  expect(screen.queryAllByRole('button', { name: /^(Home|Save|More|Join|Edit results)$/ })).toEqual([]);
}

/** Starts the app again, with nothing of the lock left in memory. */
async function restart() {
  await app.quit();
  const saved = await AsyncStorage.getItem('lock');
  await AsyncStorage.removeItem('lock');
  await loadLock();
  await AsyncStorage.setItem('lock', saved);
  await app.launch();
}

beforeEach(async () => {
  await app.launch();
  code = await app.startSampleClass();
  await press('Hand to pupils');
  await enter(PIN + PIN);
  await expectLockedBoard();
});
afterEach(async () => {
  await app.uninstall();
  await changeLock(() => null);
  await stopOtherTablets();
});

test('the lock outlasts a restart by a link, pupils score, and the PIN lifts it', async () => {
  Linking.getInitialURL.mockResolvedValue('classroomscorer://join/AAAAAA');
  await restart();
  Linking.getInitialURL.mockResolvedValue(null);
  await expectLockedBoard();

  const sessionId = currentState().session.id;
  const [, openLink] = Linking.addEventListener.mock.calls.at(-1);
  act(() => openLink({ url: 'classroomscorer://session/host/another/results' }));
  await expectSoon(() => navigationRef.getRootState().routes.at(-1).params.sessionId, sessionId);
  await app.playMatch('Eve Egan', 'Ben Baird');
  await expectText('1013');
  await expectLockedBoard();
  await press('Unlock');
  await enter(PIN);
  expect(await screen.findByTestId('session-code')).toHaveTextContent(code);
});

test('the stores refuse what is the teacher’s', async () => {
  await expectSoon(() => NativeModules.RNZeroconf.services.size, 1);
  const [{ port }] = NativeModules.RNZeroconf.services.values();
  const { tablet, state } = await otherGuest(`http://127.0.0.1:${port}`, code);
  const [a, b] = activePlayers(state());
  const { matchId } = startMatch(tablet, { courtId: state().courts[0].id, playerAId: a.id, playerBId: b.id });
  await expectSoon(() => currentState().live.length, 1);

  const outcomes = await Promise.all([
    teacher.setStatus('closed'),
    teacher.saveToFile(),
    teacher.reclaimSession(),
    teacher.answerJoinRequest('any', true),
    teacher.handOverMatch(matchId, 'any'),
    teacher.deleteResult(matchId),
    abandonMatch(matchId),
    moveMatch(matchId, state().courts[1].id),
    addPool(),
    chooseMode('any'),
    savePdf({}),
    prepareToJoin({}, code),
    handToPupils('0000', '0000'),
  ]);
  expect(outcomes.map(({ refusal }) => refusal)).toEqual(outcomes.map(() => 'locked'));

  const tries = await Promise.all([unlockWithoutPin(), ...['1111', '2222', '3333', PIN].map(unlock)]);
  expect(tries.map(({ refusal }) => refusal)).toEqual(['tooSoon', 'wrongPin', 'wrongPin', 'wrongPin', 'tooSoon']);
  expect(isLocked()).toBe(true);
});
