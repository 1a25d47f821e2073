// Scenarios 26, 30, 31 and 35 of docs/sync.md: the teacher opens a file that is behind the class.
import { countedResults, playersOf } from '../../session/state.js';
import { submitMatch } from '../../sync/tablet.js';
import { allAgree, createClassroom, player, saveFileOf } from '../support/classroom.js';
import { board, decideAllListed, finish, listed, play, points, results, score, start } from '../support/moves.js';
import { addRogue, madeUpSubmission } from '../support/rogue.js';

let room, teacher, one, two, pass, file;

beforeEach(async () => {
  room = await createClassroom();
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
  file = saveFileOf(teacher);
});
afterEach(() => expect(room.errors).toEqual([]));

const PAIRS = ['E>B', 'A>F', 'C>D', 'B>C', 'F>E'];

async function playMany(count, device = teacher) {
  for (let played = 0; played < count; played += 1) {
    play(device, PAIRS[played % PAIRS.length], 1, 21, played % 20);
    await pass(20);
  }
  await pass(1000);
}

async function openOnSpare() {
  teacher.crash();
  const spare = await room.openFile(file);
  await pass(1000);
  return spare;
}

test('26: a file lacks 1,010 results; new matches count at once, and the rest in one step', async () => {
  await playMany(1010);
  const [allResults, allPoints] = [results(teacher), points(teacher)];
  Object.assign(room.link, { kbit: 100, roundTripMs: 300 });
  const spare = await openOnSpare();
  await pass(3000);
  const matchId = play(one, 'D>A', 2, 30, 28);
  await pass(3000);
  expect(results(spare)).toEqual(['D 30-28 A']);
  expect(listed(spare).length).toBeLessThan(200);

  await room.clock.until(() => allAgree(spare, [one, two]), 180_000, 1000);
  expect(decideAllListed(spare, true).status).toBe('done');
  expect([results(spare), listed(spare)]).toEqual([[...allResults, 'D 30-28 A'], []]);
  spare.tablet.act('matchDeleted', { matchId });
  expect(points(spare)).toEqual(allPoints);
  await room.clock.until(() => allAgree(spare, [one, two]), 5000);
});

test('14 guests that hold the same 600 missing results send them once, and write in step with them', async () => {
  const guests = [one, two];
  while (guests.length < 14) guests.push(await room.addGuest());
  await playMany(600);
  room.link.bytes = 0;
  for (const guest of guests) guest.bytesWritten = 0;
  const spare = await openOnSpare();
  await room.clock.until(() => allAgree(spare, guests), 10_000);
  expect(listed(spare)).toHaveLength(600);
  // One copy goes up, and one comes down to each of 14. A result is about 75 bytes on the wire.
  expect(room.link.bytes).toBeLessThan(600 * 17 * 100);
  expect(Math.max(...guests.map(({ bytesWritten }) => bytesWritten))).toBeLessThan(1_000_000);
});

test('a result that was waiting as a duplicate is not counted along with the missing ones', async () => {
  one.transport.cut('reset');
  play(one, 'E>B');
  await pass(5000);
  play(two, 'E>B');
  one.transport.restore();
  await pass(2000);
  expect(listed(await openOnSpare())).toEqual(['E 21-10 B: missingFromCopy', 'E 21-10 B: duplicate']);
});

test("30: a result that is offered in another's name is listed as the offering guest's, as it would be counted", async () => {
  const rogue = await addRogue(room);
  const { match } = madeUpSubmission('forged', {
    playerAId: 'F',
    options: { mode: 'atp', format: 'normal', winningScore: 21, basePoints: 1000, gapFactor: 100, bonusValue: 5 },
  });
  const times = { startedAt: 8e15, endedAt: 8e15, receivedAt: null };
  const claims = {
    isEdited: false,
    deviceId: 'teacher',
    challengerId: 'C',
    status: 'deleted',
    submissionId: 'forged',
    courtNumber: 1,
    reason: null,
  };
  rogue.send({ type: 'offer', results: [{ ...match, ...times, ...claims }], players: [] });
  await pass();
  expect(teacher.state().refused).toMatchObject([{ deviceId: rogue.id, challengerId: null, status: 'submitted' }]);
  expect(teacher.state().refused[0].endedAt).toBeLessThanOrEqual(teacher.tablet.now());
  expect(points(teacher)).toEqual({});
  decideAllListed(teacher, true);
  await pass();
  expect(allAgree(teacher, [one, two])).toBe(true);
});

test('31: a pupil who was added after the file is at 15-9; their tablet shows the match, and can hand it in', async () => {
  teacher.tablet.act('rosterChanged', { players: [player('G')] });
  await pass();
  score(one, start(one, 'G-A'), 15, 9);
  await pass();
  const spare = await openOnSpare();
  one.crash();
  await one.boot();
  const [{ match, players, reason }] = one.view().rolledBackMatches;
  expect([playersOf(one.state(), match, players).map(({ lastName }) => lastName), match.scoreA, reason]).toEqual([
    ['Gson', 'Ason'],
    15,
    'playerGone',
  ]);
  expect(submitMatch(one.tablet, match).status).toBe('queued');
  await pass();
  expect(listed(spare)).toEqual(['G 15-9 A: playerGone']);
  decideAllListed(spare, true);
  expect(points(spare)).toEqual({ G: 1016, A: 984 });
});

test('matches carry on as their tablets have them: begun, moved, scored or abandoned since the file', async () => {
  const [moved, abandoned] = [start(one, 'E-B', 1), start(two, 'C-D', 2)];
  await pass();
  file = saveFileOf(teacher);
  one.tablet.act('matchMoved', { matchId: moved, courtId: 'court-4' });
  score(one, moved, 8, 3);
  two.tablet.act('matchAbandoned', { matchId: abandoned });
  const begun = start(two, 'F-A', 3);
  score(two, begun, 5, 1);
  await pass();
  const spare = await openOnSpare();
  expect(board(spare)).toEqual(['court-4: E 8-3 B', 'court-3: F 5-1 A']);
  expect([one, two].flatMap(({ view }) => view().rolledBackMatches)).toEqual([]);
  finish(two, begun);
  await pass();
  expect(results(spare)).toEqual(['F 21-10 A']);
});

test('35: a file from before Start is opened on the same tablet; all 20 results are still there', async () => {
  room = await createClassroom({ starts: false });
  ({ teacher, pass } = room);
  file = saveFileOf(teacher);
  teacher.tablet.act('statusChanged', { status: 'live' });
  await playMany(20);
  const before = results(teacher);
  await room.openFile(file, teacher);
  expect([before.length, results(teacher)]).toEqual([20, before]);
});

test('a file that went another way is opened over 1,010 results; every one of them is listed', async () => {
  teacher.transport.cut('reset');
  const spare = await room.openFile(file);
  play(spare, 'D>A', 2, 30, 28);
  await playMany(1010);
  await room.openFile(saveFileOf(spare), teacher);
  expect([results(teacher), listed(teacher).length]).toEqual([['D 30-28 A'], 1010]);
  decideAllListed(teacher, true);
  expect(countedResults(teacher.state())).toHaveLength(1011);
});

test('a host that is restored from a backup, and has played on, is noticed and offered what it lacks', async () => {
  const backup = new Map(teacher.disk.entries);
  await playMany(2, one);
  for (const device of [one, two]) device.transport.cut('reset');
  teacher.crash();
  teacher.disk.entries.clear();
  for (const [key, text] of backup) teacher.disk.entries.set(key, text);
  await teacher.boot();
  for (const scoreB of [1, 2, 3, 4]) play(teacher, 'D>A', 2, 30, scoreB);
  one.transport.restore();
  await pass(2000);
  expect(listed(teacher)).toEqual(['E 21-0 B: missingFromCopy', 'A 21-1 F: missingFromCopy']);
  expect(allAgree(teacher, [one])).toBe(true);
});
