// Scenarios of docs/sync.md in real browsers, with real cut sockets and a real kill -9.
import WebSocket from 'ws';
import { connectToHub } from '../core/sync/hubConnection.js';
import { createWebSocketTransport } from '../core/sync/transports/webSocket.js';
import { TO_HOST } from '../core/sync/wire/hubMessages.js';
import { realEnv } from '../core/tests/support/realTimeClass.js';
import { temporaryFolder } from './support/backend.js';
import * as ui from './support/screens.js';
import { fillStorage, freeStorage } from './support/storage.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, press, text, tile } = ui;
let teacher, one, code;

beforeEach(async () => {
  teacher = await gym.teacher();
  code = await ui.startSampleClass(teacher);
  one = await gym.guest(code);
});

test('scenario 1: two tablets start on court 1; the loser shows the reason, keeps its score and moves', async () => {
  const two = await gym.guest(code);
  two.wifi.cut('reset');
  await ui.startMatch(two, 1, 'Cleo', 'Dev');
  await ui.tap(two, 4, 2);
  await ui.startMatch(one, 1, 'Ada', 'Ben');
  two.wifi.restore();
  await expectShown(text(two, 'Court busy'));
  expect([await ui.zones(two), await tile(teacher, 1)]).toEqual([[4, 2], 'COURT 1 Ada A. 0 Ben B. 0']);
  await press(two, 'Move court');
  await byId(two, 'pick-court-5').click();
  await ui.tap(two, 1);
  await expectSoon(() => tile(teacher, 5), 'COURT 5 Cleo C. 5 Dev D. 2');
});

test("scenario 7: the teacher finishes a dead tablet's match, and its late result is listed", async () => {
  await ui.startMatch(one, 1, 'Eve', 'Ben');
  await ui.tap(one, 12, 9);
  await expectSoon(() => tile(teacher, 1), 'COURT 1 Eve E. 12 Ben B. 9');
  one.wifi.cut('silent');
  await expectSoon(() => tile(teacher, 1), 'COURT 1 · OFFLINE Eve E. 12 Ben B. 9');
  await byId(teacher, 'court-1').click();
  await press(teacher, 'Take over');
  await ui.tap(teacher, 9, 6);
  await ui.submit(teacher);
  await ui.tap(one, 9);
  await ui.submit(one);
  one.wifi.restore();
  await press(teacher, 'Review');
  await expectSoon(
    () => ui.rowsOf(teacher, 'refused-result'),
    [expect.stringMatching(/^Eve Egan 21–9 Ben Baird This match had already been ended.*Tablet 1/)],
  );
  await expectSoon(() => ui.feed(one), ['Eve Egan +13 21–15 Ben Baird −13']);
  await expectShown(text(one, '1 result for the teacher to check'));
  await press(teacher, 'Dismiss');
  await press(teacher, 'Dismiss result');
  await expectGone(text(one, 'for the teacher to check'));
});

test('scenario 11: the relay is killed at 7-5 and restarts; 10-5 everywhere, with the same code', async () => {
  const two = await gym.guest(code);
  await ui.startMatch(one, 1, 'Eve', 'Ben');
  await ui.tap(one, 7, 5);
  await expectSoon(() => tile(two, 1), 'COURT 1 Eve E. 7 Ben B. 5');
  await gym.backend.kill('SIGKILL');
  await ui.tap(one, 3);
  for (const page of [teacher, two]) await expectSoon(() => tile(page, 1), 'COURT 1 · LAST SEEN Eve E. 7 Ben B. 5');
  await gym.restartBackend();
  for (const page of [teacher, two, await gym.guest(code)])
    await expectSoon(() => tile(page, 1), 'COURT 1 Eve E. 10 Ben B. 5');
});

async function sleepingHost() {
  const debugging = await teacher.context().newCDPSession(teacher);
  await debugging.send('Debugger.enable');
  return { fall: () => debugging.send('Debugger.pause'), rise: () => debugging.send('Debugger.resume') };
}
const silentLink = () => ({ fall: () => one.wifi.cut('silent'), rise: () => one.wifi.restore() });

test.each([
  ['the host sleeps', sleepingHost],
  ['the link drops all bytes', silentLink],
])('scenario 12: %s; not reachable after 10 s, and the queue drains afterwards', async (_, prepare) => {
  const { fall, rise } = await prepare();
  await ui.startMatch(one, 1, 'Eve', 'Ben');
  const zoneBefore = await byId(one, 'score-a').boundingBox();
  const lastWordAfter = performance.now();
  await ui.tap(one, 1);
  await expectSoon(() => tile(teacher, 1), 'COURT 1 Eve E. 1 Ben B. 0');
  await fall();
  await ui.tap(one, 2);
  await expectShown(text(one, 'Teacher tablet not reachable'));
  expect(performance.now() - lastWordAfter).toBeGreaterThan(9000);
  expect(await byId(one, 'score-a').boundingBox()).toEqual(zoneBefore);
  await ui.submit(one);
  await rise();
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–0 Ben Baird −13']);
  await expectGone(text(one, /not reachable|queued/));
});

test('scenario 13: a pause holds a result until resume; a close names what is unfinished', async () => {
  await ui.startMatch(one, 1, 'Eve', 'Ben');
  await expectSoon(() => tile(teacher, 1), 'COURT 1 Eve E. 0 Ben B. 0');
  await press(teacher, 'Pause sharing');
  await expectShown(text(one, 'Sharing paused'));
  await expectSoon(() => tile(teacher, 1), 'COURT 1 · LAST SEEN Eve E. 0 Ben B. 0');
  await ui.tap(one, 3);
  await ui.submit(one);
  await expectShown(text(one, 'Result queued – not confirmed yet'));
  expect([await ui.button(one, 'New match').isDisabled(), await ui.feed(teacher)]).toEqual([true, []]);
  await press(teacher, 'Resume sharing');
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–0 Ben Baird −13']);

  await ui.startMatch(one, 2, 'Cleo', 'Dev');
  await ui.pressUnderMore(teacher, 'Close the session');
  await expectShown(text(teacher, 'Court 2: Cleo Castro 0–0 Dev Dunn'));
  await press(teacher, 'Close session');
  await expectShown(text(one, 'Session closed'));
  await press(one, 'Board');
  await expectSoon(async () => (await (await fetch(`${gym.backend.origin}/sessions`)).json()).sessions, []);
  await press(teacher, 'Reopen');
  await expectSoon(() => ui.button(one, 'New match').isEnabled(), true);
});

test('scenario 14: a guest reloads with no host, holding two results and a match at 4-2', async () => {
  teacher.wifi.cut('reset');
  await ui.playMatch(one, 1, 'Eve', 'Ben');
  await ui.playMatch(one, 1, 'Finn', 'Ada');
  await ui.startMatch(one, 1, 'Cleo', 'Dev');
  await ui.tap(one, 4, 2);
  await one.reload();
  await expectSoon(() => ui.zones(one), [4, 2]);
  teacher.wifi.restore();
  await expectSoon(() => ui.feed(teacher), ['Finn Farah +13 3–1 Ada Abbott −13', 'Eve Egan +13 3–1 Ben Baird −13']);
  await expectSoon(() => tile(teacher, 1), 'COURT 1 Cleo C. 4 Dev D. 2');
});

test('scenario 18: ten rejoins are one tablet, and an older tab says so and stops', async () => {
  for (let time = 0; time < 10; time += 1) {
    await one.goto(`/join/${code}`);
    await text(one, /^Live$/).waitFor();
  }
  for (const older of [one, teacher]) {
    const newer = await older.context().newPage();
    await newer.goto(older.url());
    await expectShown(text(older, 'This session is open in another tab'));
    await press(older, 'Use it here');
    await expectShown(text(newer, 'This session is open in another tab'));
  }
  await ui.playMatch(one, 1, 'Eve', 'Ben');
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–1 Ben Baird −13']);
  await expectShown(text(teacher, '1 of 1'));
});

test("scenario 21: the teacher's storage is full; they are told, and the result stays queued", async () => {
  await fillStorage(teacher);
  await ui.playMatch(one, 1, 'Eve', 'Ben');
  await expectShown(text(teacher, 'This tablet cannot save'));
  await expectShown(text(one, 'Offline – result queued'));
  await freeStorage(teacher);
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–1 Ben Baird −13']);
  await expectGone(text(teacher, 'This tablet cannot save'));
});

test('scenario 22: an older save file is opened on a spare tablet', async () => {
  await ui.playMatch(one, 1, 'Eve', 'Ben');
  await expectSoon(() => byId(teacher, 'result-row').count(), 1);
  await press(teacher, 'Save');
  const { name, bytes } = await ui.download(teacher, 'Save file');
  expect(name).toBe('Sample-class.scorer.json');
  await ui.playMatch(one, 1, 'Finn', 'Ada');
  await expectSoon(() => byId(teacher, 'result-row').count(), 2);
  teacher.wifi.cut('silent');
  // A laptop's copy would bring the second result by itself.
  await gym.backend.kill();
  await gym.restartBackend({ dataDir: temporaryFolder() });

  const spare = await gym.teacher();
  await ui.upload(spare, 'Open a save file', ui.textFile(bytes, name));
  await press(spare, 'Review');
  await expectShown(text(spare, 'Missing from the save file'));
  await press(spare, 'Count it');
  await expectSoon(() => ui.feed(one), ['Finn Farah +13 3–1 Ada Abbott −13', 'Eve Egan +13 3–1 Ben Baird −13']);
  teacher.wifi.restore();
  await expectShown(text(teacher, 'This session now runs on another tablet'));
  expect(await ui.button(teacher, 'New match').isDisabled()).toBe(true);
});

test('an open New Match follows other courts, and the teacher hands a match over and frees a court', async () => {
  const two = await gym.guest(code);
  await ui.pickMatch(two, 2, 'Ada', 'Cleo');
  await ui.startMatch(one, 1, 'Ada', 'Ben');
  await expectShown(text(two, 'Player already on a court'));
  expect(await byId(two, 'pick-player').filter({ hasText: 'On court 1' }).count()).toBe(2);
  await press(two, 'Back to the Live Board');
  await ui.tap(one, 5);
  await press(one, 'Move court');
  await byId(one, 'pick-court-3').click();
  await expectSoon(async () => (await ui.ranking(two))[0], '1 Ada Abbott C3 1000 0');

  await byId(teacher, 'court-3').click();
  await press(teacher, 'Hand to another tablet');
  await press(teacher, 'Tablet 2');
  await expectShown(text(one, 'Another tablet is scoring this match'));
  await expectSoon(() => tile(two, 3), 'COURT 3 · YOURS Ada A. 5 Ben B. 0');
  await byId(teacher, 'court-3').click();
  await press(teacher, 'Free the court');
  await press(teacher, 'Free the court');
  await expectSoon(() => tile(two, 3), 'COURT 3 Free · play here');
});

test('a tablet from the list needs approval, and a removed one loses the board', async () => {
  const two = await gym.visitor('/join');
  await byId(two, 'nearby-session').getByRole('button').click();
  await expectShown(text(two, 'Waiting for the teacher'));
  await press(teacher, 'Let in');
  await expectShown(byId(two, 'court-1'));
  await teacher.getByRole('button', { name: /^Tablets/ }).click();
  await press(teacher, 'Remove');
  await press(teacher, 'Remove tablet');
  await expectShown(text(two, 'The teacher removed this tablet'));
  await expectShown(text(await gym.visitor(`/join/${code}`), 'Waiting for the teacher'));
  expect(await ui.rowsOf(teacher, 'tablet-row')).toEqual(['Tablet 1 Connected Remove', 'Tablet 2 Removed Let back in']);
});

test('changes in Setup while live reach the guests', async () => {
  await ui.pressUnderMore(teacher, 'Setup');
  await press(teacher, 'Add player');
  await ui.field(teacher, 'Last name').fill('Aardvarks');
  await press(teacher, 'Save player');
  await press(teacher, 'Delete Zed Young');
  await press(teacher, 'Delete player');
  await ui.addCourts(teacher, 1);
  await ui.openTab(teacher, 'Options');
  expect(await teacher.getByRole('radio', { name: 'Style' }).isDisabled()).toBe(true);
  await ui.field(teacher, 'Base points').fill('20');
  await press(teacher, 'Apply changes');
  await ui.playMatch(one, 7, 'Ada', 'Aardvarks');
  expect([await ui.feed(one), (await ui.ranking(one)).length]).toEqual([['Ada Abbott +21 3–1 Aardvarks −21'], 24]);
});

test("the newest tab carries on when an older tab's greeting reaches the relay late", async () => {
  const [key, { epoch }] = await teacher.evaluate(() => {
    const saved = (prefix) =>
      Object.entries(localStorage).find(([name]) => name.startsWith(prefix) && !name.endsWith('/taps'))[1];
    return [saved('key.'), JSON.parse(saved('host/')).session];
  });
  const greeting = { type: 'host', instanceId: 'older-tab', key, code, name: 'Sample class', epoch, sharing: 'open' };
  const denial = await new Promise((onDenied) => {
    const handlers = { onReady: () => late.tell(greeting), onDenied: (reason) => onDenied(late.stop() ?? reason) };
    const quiet = { onMessage() {}, onFrame() {}, onDown() {} };
    const transport = createWebSocketTransport(gym.backend.origin, { WebSocket, AbortController, fetch });
    const late = connectToHub(
      { transport, role: 'host', incoming: TO_HOST, handlers: { ...quiet, ...handlers } },
      realEnv(),
    );
  });
  expect(denial).toBe('otherTab');
  await ui.playMatch(one, 1, 'Eve', 'Ben');
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–1 Ben Baird −13']);
});
