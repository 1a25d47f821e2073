// Walks through every screen of the native app. `stop(name)` is called at each.
import { readFileSync } from 'node:fs';
import { startMatch, submitMatch, typedMatch } from '@scorer/core/sync/tablet';
import { courtPlan } from '@scorer/core/tests/support/classroom';
import { play, score, start } from '@scorer/core/tests/support/moves';
import { realGuest } from '@scorer/core/tests/support/realTimeClass';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { transportTo } from '../../src/services/transports';
import { addCourt } from '../../src/stores/court.actions';
import { startLesson } from '../../src/stores/lesson.actions';
import { currentState, currentTablet } from '../../src/stores/session.store';
import { sharedOrigins } from '../../src/stores/teacher.actions';
import * as app from '../support/app';
import { otherGuest, otherTeacher } from '../support/otherTablets';

const { expectText, pressId, type } = app;

/** Presses whatever has this label or this text: a button, a tab or a choice. */
async function press(name) {
  const find = () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
  fireEvent.press(await waitFor(find));
}

/** Presses `way`, stops there, and leaves by `wayBack`. */
async function visit(stop, way, wayBack = 'Cancel') {
  await press(way);
  await screen.findAllByLabelText(wayBack);
  await stop(way);
  await press(wayBack);
}

async function throughTutorial(stop) {
  await expectText(/No class yet/);
  await stop('empty Home');
  // Its pages are all laid out at once.
  await visit(stop, 'Tutorial', 'Back');
}

async function throughSetup(stop) {
  await press('New session');
  await press('Start session');
  await expectText('Not ready to start');
  await stop('empty Setup');
  await press('Paste a list');
  await stop('Paste a list');
  const classList = readFileSync(require.resolve('../../../core/tests/fixtures/rosters/24-rows-2-blank.csv'), 'utf8');
  await type('Names', classList);
  await press('Check the list');
  await expectText('Check the class list');
  await stop('import preview');
  await press('Import 22 players');
  await screen.findByLabelText('Edit Eve Egan');
  await stop('Players');
  await visit(stop, 'Edit Eve Egan');
  await press('Pools');
  await press('Add pool');
  await stop('Pools');
  await press('Courts');
  act(() => Array.from({ length: 14 }).forEach(addCourt));
  await stop('Courts');
  await press('Options');
  await press('Bonus race');
  await press('Challenger');
  await stop('Options');
  await press('Start session');
  await screen.findByTestId('session-code');
}

async function typeContracts() {
  for (const field of await screen.findAllByLabelText(/^Contract for/)) fireEvent.changeText(field, '15');
}

/** A phone keeps some of Scoring's commands under More. */
async function pressExtra(name) {
  if (screen.queryByLabelText('More')) await press('More');
  await press(name);
}

async function chooseEveAndCleo(stop, screenName) {
  await stop(`${screenName}, first player`);
  await press(/Eve Egan/);
  await stop(`${screenName}, opponent`);
  await press(/Cleo Castro/);
  await typeContracts();
  await stop(`${screenName}, contracts`);
}

async function throughScoring(stop) {
  await press('New match');
  await stop('New Match, court');
  await pressId('pick-court-1');
  await chooseEveAndCleo(stop, 'New Match');
  await press('Start match');
  await pressId('score-b');
  await stop('Scoring');
  await visit(stop, 'Move court');
  await visit(stop, 'Abandon', 'Keep playing');
  await pressExtra('Set the score');
  for (const digit of '21') await press(digit);
  await stop('Set the score');
  await press('Set the score');
  await visit(stop, 'End match', 'Keep playing');
}

async function throughTwoCourts(stop) {
  await pressExtra('Two courts');
  await stop('second court');
  await pressId('pick-court-2');
  for (const name of [/Ada Abbott/, /Gia Grant/]) await press(name);
  await typeContracts();
  await stop('second pair');
  await press('Start match');
  await app.expectSoon(() => screen.getAllByTestId('score-a').length, 2);
  await stop('two courts');
  await visit(stop, 'More');
  fireEvent.press(screen.getAllByLabelText('End match')[0]);
  await expectText('Submit');
  await stop('confirmation on two courts');
  await press('Submit');
  await press('Board');
}

async function throughEnterResult(stop) {
  await press('Enter a result');
  await chooseEveAndCleo(stop, 'Enter a result');
  for (const name of ['Next', ...'2512']) await press(name);
  await expectText(/well past the target/);
  await stop('Enter a result, score');
  await press('Submit');
}

/** Another tablet sends a result too late for its lesson, which the teacher must check, and then plays on court 3. */
async function bringGuest(origin) {
  const { tablet, state } = await otherGuest(origin, currentTablet().getView().code);
  const { playerAId, playerBId, bonusA, bonusB, contractA, contractB } = state().history[0];
  const pair = { playerAId: playerBId, playerBId: playerAId, bonusA, bonusB, contractA, contractB };
  submitMatch(tablet, typedMatch(tablet, { ...pair, scoreA: 21, scoreB: 19 }));
  startLesson({ lesson: 2, settings: {} });
  await app.expectSoon(() => state().refused.length, 1);
  startMatch(tablet, { ...pair, courtId: state().courts[2].id, scoreA: 18, scoreB: 16 });
  await expectText('18');
}

async function throughTeachersScreens(stop) {
  const back = 'Back to the Live Board';
  const [origin] = await sharedOrigins();
  await bringGuest(origin);
  const stranger = realGuest({ sessionId: currentState().session.id }, transportTo(origin));
  try {
    await expectText(/asks to join/);
    await stop('Live Board with banners');
    await visit(stop, 'Tablets', back);
  } finally {
    stranger.tablet.stop();
  }
  await visit(stop, /^Code · /, 'Done');
  await pressId('court-3');
  await expectText('Take over');
  await stop('court control');
  await press('Cancel');
  await press('Edit results');
  await stop('Result Editor');
  await visit(stop, 'Edit');
  await press(back);
  await visit(stop, 'Export', back);
  for (const dialog of ['Save', 'Next lesson']) await visit(stop, dialog);
  await press('More');
  await visit(stop, 'Register', back);
  await press('More');
  await visit(stop, 'Close the session');
}

async function throughLock(stop) {
  await press('Hand to pupils');
  await stop('Hand to pupils');
  for (const digit of '25802580') await press(digit);
  await press('Unlock');
  await stop('Unlock');
  for (const digit of '2580') await press(digit);
}

export async function takeTeachersTour(stop) {
  await app.launch();
  await throughTutorial(stop);
  await throughSetup(stop);
  await stop('Live Board');
  await throughScoring(stop);
  await throughTwoCourts(stop);
  await throughEnterResult(stop);
  await throughTeachersScreens(stop);
  await throughLock(stop);
  await press('Home');
  await screen.findByTestId('session-row');
  await stop('Home');
}

async function startOnCourt1() {
  await pressId('court-1');
  for (const name of [/Eson/, /Bson/, 'Start match']) await press(name);
  await pressId('score-a');
}

export async function takeGuestsTour(stop) {
  const teacher = await otherTeacher();
  teacher.tablet.act('courtsChanged', { courts: courtPlan(14) });
  play(teacher, 'A>B');
  score(teacher, start(teacher, 'C>D', 14), 18, 16);
  await app.launch();
  await press('Join session');
  await expectText('Year 8');
  await stop('Join');
  await type('Session code', teacher.code);
  await press('Join');
  await expectText('Live');
  await stop('Live Board');

  await startOnCourt1();
  await app.expectSoon(() => teacher.state().live.at(1)?.scoreA, 1);
  teacher.tablet.act('matchAbandoned', { matchId: teacher.state().live[1].id });
  await expectText('Match stopped');
  await stop('stopped match');
  await press('Board');

  teacher.tablet.disconnect();
  await startOnCourt1();
  await expectText(/Offline/);
  await stop('Scoring offline');
  for (const name of ['End match', 'Submit']) await press(name);
  await screen.findByTestId('hall');
  await stop('Live Board offline');
}
