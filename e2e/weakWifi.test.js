// Scenarios 23 and 24 of docs/sync.md in real browsers, on one shaped link that all of them share.
import { setTimeout as sleep } from 'node:timers/promises';
import { openAir } from './support/air.js';
import { openLargeSession } from './support/saveFiles.js';
import * as ui from './support/screens.js';
import { expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const PATIENCE_MS = 100_000;
let air, teacher, code;

beforeEach(async () => {
  air = await openAir(gym.backend.port);
  gym.connectThrough(air.port);
  teacher = await gym.teacher();
  code = await openLargeSession(teacher, { players: 36, results: 600 });
});
afterEach(() => air.close());

const startOn = (page, court) => ui.startMatch(page, court, `First${2 * court} Last`, `First${2 * court + 1} Last`);
const expectOnBoard = (page, court, scoreA) =>
  expectSoon(
    () => ui.tile(page, court),
    expect.stringMatching(new RegExp(`^(COURT |C)${court} First\\S+ L\\. ${scoreA} `)),
    PATIENCE_MS,
  );

test('scenario 23: with 600 results on 100 kbit/s, all agree after a stall and after a reset, for a few kB', async () => {
  const [watcher, ...scorers] = await Promise.all([1, 2, 3].map(() => gym.guest(code)));
  for (const [index, page] of scorers.entries()) await startOn(page, index + 1);
  await teacher.waitForLoadState('networkidle');
  air.set({ kbit: 100, roundTripMs: 300 });

  for (const [round, then] of [() => {}, air.resetAll].entries()) {
    const bytesBefore = air.bytes();
    air.stall();
    for (const page of scorers) await ui.tap(page, 3);
    await sleep(6000);
    then();
    air.resume();
    for (const page of [teacher, watcher])
      for (const court of [1, 2]) await expectOnBoard(page, court, 3 * (round + 1));
    expect(air.bytes() - bytesBefore).toBeLessThan(20_000);
  }
}, 240_000);

test('scenario 24: on a round trip of 4 s, a tablet joins, scores, and returns after a stall', async () => {
  const guest = await gym.visitor('/join');
  await guest.waitForLoadState('networkidle');
  await ui.field(guest, 'Session code').fill(code);
  air.set({ kbit: 1000, roundTripMs: 4000 });
  await ui.press(guest, 'Join');
  await expectShown(ui.byId(guest, 'court-1'), PATIENCE_MS);
  await startOn(guest, 1);
  air.stall();
  await ui.tap(guest, 2);
  await sleep(6000);
  air.resume();
  await expectOnBoard(teacher, 1, 2);
}, 240_000);
