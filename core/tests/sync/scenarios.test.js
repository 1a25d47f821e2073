// The scenarios of docs/sync.md. Players A-F start at 1000; ATP, Normal, base 10, factor 1.
import { deviceIdOf, newKey } from '../../ids.js';
import { previewResult } from '../../session/preview.js';
import { TEACHER, liveMatchOf } from '../../session/state.js';
import { FRAME, PULSE, frameOf } from '../../sync/wire/envelope.js';
import { tagOfMatch } from '../../sync/wire/messages.js';
import { createClassroom, saveFileOf } from '../support/classroom.js';
import { board, decideListed, finish, listed, play, points, results, score, start } from '../support/moves.js';
import { addRogue } from '../support/rogue.js';

const HOURS_3 = 3 * 3600_000;
let room, teacher, one, two, pass;

async function openClassroom(setup) {
  room = await createClassroom(setup);
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
}
beforeEach(() => openClassroom());

function expectAgreement(host = teacher, guests = [one, two]) {
  for (const guest of guests) {
    expect(guest.view()).toMatchObject({ connection: 'live', pending: 0 });
    expect(guest.state()).toEqual(host.state());
  }
}

afterEach(() => expect(room.errors).toEqual([]));

/** Records the encrypted messages that go up from a device. */
function recordFrames({ transport }) {
  const frames = [];
  transport.faults.tamper = (frame, way) => {
    if (way === 'up' && frame[0] === FRAME.message) frames.push(frame);
    return [frame];
  };
  return frames;
}

async function reconnect(device) {
  device.transport.restore();
  await pass(1000);
}

test.each([
  ['court 1', 'C-D', 1, 'courtBusy'],
  ['player A', 'A-D', 2, 'playerBusy'],
])(
  '1: two tablets want %s; one wins, and the other shows the reason and rolls back',
  async (_, pair, court, reason) => {
    start(one, 'A-B', 1);
    score(two, start(two, pair, court), 1, 0);
    await pass();
    expect(board(teacher)).toEqual(['court-1: A 0-0 B']);
    expect(two.view().rolledBackMatches).toMatchObject([{ reason, match: { scoreA: 1, scoreB: 0 } }]);
    expectAgreement();
  },
);

test('2: a result uses the ranks just before it, not those of its preview', async () => {
  const match = start(one, 'F-A', 1);
  score(one, match, 21, 10);
  const preview = () => previewResult(one.state(), liveMatchOf(one.state(), match));
  expect(preview()).toEqual({ deltaA: 15, deltaB: -15 });
  play(two, 'E>B', 2);
  await pass();
  expect(preview()).toEqual({ deltaA: 13, deltaB: -13 });
  finish(one, match);
  await pass();
  expect(points(teacher)).toEqual({ E: 1013, F: 1013, A: 987, B: 987 });
  expectAgreement();
});

async function lateResult() {
  one.transport.cut('reset');
  await pass(1000);
  play(one, 'D>C', 1);
  await pass(5000);
  play(two, 'E>B', 1);
  start(two, 'D-A', 1);
  await pass(5000);
  await reconnect(one);
}

test('3: a late result is placed by when it ended, though its court and a player are busy now', async () => {
  await lateResult();
  expect(points(teacher)).toEqual({ D: 1011, E: 1011, B: 989, C: 989 });
  expect(board(teacher)).toEqual(['court-1: D 0-0 A']);
  expectAgreement();
});

test.each([HOURS_3, -HOURS_3])("4: the same with that tablet's clock off by %i ms", async (skew) => {
  one.skew = skew;
  await lateResult();
  expect(points(teacher)).toEqual({ D: 1011, E: 1011, B: 989, C: 989 });
});

test('5: a result delivered three times counts once, and stays deleted', async () => {
  // It hears no verdict, so it sends the result again after each restart.
  const deafen = () => (one.transport.faults.tamper = (frame, way) => (way === 'down' ? [] : [frame]));
  deafen();
  const matchId = play(one, 'E>B');
  await pass();
  const withResultQueued = new Map(one.disk.entries);
  async function deliverAgain() {
    one.crash();
    for (const [key, text] of withResultQueued) one.disk.entries.set(key, text);
    one.transport.faults.tamper = (frame) => [frame];
    await one.boot();
    expect(one.view().queuedResults).toBe(1);
    await pass();
  }
  await deliverAgain();
  expect(results(teacher)).toEqual(['E 21-10 B']);
  teacher.tablet.act('matchDeleted', { matchId });
  await deliverAgain();
  expect([results(teacher), listed(teacher), points(teacher)]).toEqual([[], [], {}]);
  expectAgreement();
});

test('6: a match keeps the point values that it started under', async () => {
  const match = start(one, 'E-B');
  await pass();
  teacher.tablet.act('settingsChanged', { basePoints: 20 });
  await pass();
  finish(one, match);
  await pass();
  expect(points(teacher)).toEqual({ E: 1013, B: 987 });
});

test("7: the teacher finishes a dead tablet's match; its own late result is listed", async () => {
  const matchId = start(one, 'E-B');
  score(one, matchId, 12, 9);
  await pass();
  one.transport.cut('silent');
  await pass(7000);
  expect([teacher.view().away, two.view().away]).toEqual([[one.id], [one.id]]);
  expect(board(teacher)).toEqual(['court-1: E 12-9 B']);
  teacher.tablet.act('matchHandedOver', { matchId, deviceId: TEACHER });
  finish(teacher, matchId, 21, 15);
  finish(one, matchId, 21, 9);
  one.transport.restore();
  await pass(4000);
  expect([results(teacher), listed(teacher)]).toEqual([['E 21-15 B'], ['E 21-9 B: matchEnded']]);
  expectAgreement();
  decideListed(teacher, true);
  expect(results(teacher)).toEqual(['E 21-9 B']);
});

test.each(['before', 'while', 'just after'])(
  '8: a queued result, entered again %s the queue drains, counts once',
  async (when) => {
    one.transport.cut('reset');
    play(one, 'E>B', 1);
    await pass(20_000);
    if (when === 'just after') await reconnect(one);
    const again = start(teacher, 'B-E', 2);
    if (when === 'while') await reconnect(one);
    await pass(15_000);
    finish(teacher, again, 10, 21);
    await reconnect(one);
    expect(points(teacher)).toEqual({ E: 1013, B: 987 });
    expect(listed(teacher)).toEqual([when === 'before' ? 'E 21-10 B: duplicate' : 'B 10-21 E: duplicate']);
    expectAgreement();
  },
);

test('9: a queued result over the cap is listed, and the teacher can count it', async () => {
  await openClassroom({ options: { matchCap: 1 } });
  two.transport.cut('reset');
  play(one, 'A>B', 1);
  await pass();
  play(two, 'A>C', 2);
  await reconnect(two);
  expect(listed(teacher)).toEqual(['A 21-10 C: playerCapped']);
  decideListed(teacher, true);
  await pass();
  expect([results(teacher), listed(teacher)]).toEqual([['A 21-10 B', 'A 21-10 C'], []]);
  expectAgreement();
});

test.each([
  ['before', false, []],
  ['after', true, ['E 21-10 B']],
])('10: the host dies just %s saving a result; there is exactly one', async (_, landsEarly, onDisk) => {
  const match = start(one, 'E-B');
  score(one, match, 21, 10);
  await pass();
  Object.assign(teacher, { landsEarly, writeMs: () => 50 });
  one.transport.cut('reset');
  finish(one, match);
  one.transport.restore();
  while (results(teacher).length === 0) await pass(1);
  teacher.crash();
  await pass();
  expect([results(two), one.view().queuedResults]).toEqual([[], 1]);
  await teacher.boot();
  expect(results(teacher)).toEqual(onDisk);
  teacher.crash();
  await pass(45_000);
  await teacher.boot();
  await pass(1000);
  expect([results(teacher), listed(teacher)]).toEqual([['E 21-10 B'], []]);
  expectAgreement();
});

test('11: the relay is killed at 7-5 and restarts; 10-5 everywhere, with the same code', async () => {
  const { code } = teacher.view();
  const match = start(one, 'E-B');
  score(one, match, 7, 5);
  await pass();
  room.hub.kill();
  for (const scoreA of [8, 9, 10]) score(one, match, scoreA, 5);
  await pass(3000);
  room.hub.restart();
  await pass(1000);
  expect([board(two), teacher.view().code]).toEqual([['court-1: E 10-5 B'], code]);
  expectAgreement(teacher, [one, two, await room.addGuest()]);
});

test.each([
  ['the host sleeps', () => teacher],
  ['the link drops all bytes', () => one],
])('12: %s; not reachable after 11 s and not after 9 s, and the queue drains afterwards', async (_, silenced) => {
  const match = start(one, 'E-B');
  await pass(10);
  silenced().transport.cut('silent');
  finish(one, match);
  await pass(9000);
  expect(one.view()).toMatchObject({ connection: 'offline', queuedResults: 1 });
  await pass(2000);
  expect(one.view().connection).toBe('unreachable');
  silenced().transport.restore();
  await pass(5000);
  expect(results(teacher)).toEqual(['E 21-10 B']);
  expectAgreement();
});

test('13: a result submitted during a pause changes nothing until resume, then counts once', async () => {
  const match = start(one, 'E-B');
  await pass();
  teacher.tablet.act('statusChanged', { status: 'paused' });
  const { revision } = teacher.state();
  finish(one, match);
  await pass(10_000);
  expect([teacher.state().revision, one.view().queuedResults]).toEqual([revision, 1]);
  expect(() => start(two, 'C-D', 2)).toThrow('paused');
  teacher.tablet.act('statusChanged', { status: 'live' });
  await pass(4000);
  expect(results(teacher)).toEqual(['E 21-10 B']);
  expectAgreement();
});

test('14: a guest restarts offline with two results queued and a third match at 4-2', async () => {
  one.transport.cut('reset');
  play(one, 'E>B');
  await pass(1000);
  play(one, 'F>A');
  score(one, start(one, 'C-D'), 4, 2);
  await pass();
  one.crash();
  await one.boot();
  const expected = [['E 21-10 B', 'F 21-10 A'], ['court-1: C 4-2 D']];
  expect([results(one), board(one)]).toEqual(expected);
  await reconnect(one);
  expect([results(teacher), board(teacher)]).toEqual(expected);
  expectAgreement();
});

test('15: a tap that is redelivered after its undo changes nothing', async () => {
  const frames = recordFrames(one);
  const match = start(one, 'E-B');
  for (const scoreA of [5, 6, 5]) score(one, match, scoreA, 3);
  await pass();
  one.transport.send(frames[2]);
  await pass(500);
  expect(board(teacher)).toEqual(['court-1: E 5-3 B']);
  expectAgreement();
});

test.each([
  ['the next broadcast', (match) => score(one, match, 2, 0), 100],
  ['the heartbeat', () => {}, 2100],
])('16: a guest that misses a broadcast notices by %s and catches up', async (_, then, ms) => {
  const match = start(one, 'E-B');
  await pass();
  two.transport.faults.tamper = (frame) => (frame[0] === FRAME.broadcast ? [] : [frame]);
  score(one, match, 1, 0);
  await pass();
  two.transport.faults.tamper = (frame) => [frame];
  expect(board(two)).toEqual(['court-1: E 0-0 B']);
  then(match);
  await pass(ms);
  expectAgreement();
});

test("17: a guest has none of the teacher's powers, nor another tablet's", async () => {
  const matchId = start(one, 'E-B');
  const rogue = await addRogue(room);
  await pass();
  const { revision } = teacher.state();

  const impostor = await addRogue(room, { deviceId: one.id, admissionToken: newKey(room.random.bytes) });
  rogue.command('settingsChanged', { basePoints: 99 });
  rogue.command('matchHandedOver', { matchId, deviceId: rogue.id });
  rogue.command('scoreChanged', { matchId, scoreA: 21, scoreB: 0 });
  rogue.command('matchMoved', { matchId, courtId: 'court-2' });
  rogue.command('matchAbandoned', { matchId });
  rogue.send({ type: 'taps', numbers: [tagOfMatch(matchId), 21, 0, 1] });
  rogue.send({ type: 'newerEpoch', epoch: 99, epochProof: newKey(room.random.bytes) });
  await pass();
  expect(rogue.refusals()).toEqual(['teacherOnly', 'teacherOnly', 'notYourMatch', 'notYourMatch', 'notYourMatch']);
  expect(impostor.heard).toEqual([]);
  expect(teacher.view()).toMatchObject({ connection: 'live', state: { revision } });
  expectAgreement();
});

test('18: a tablet that rejoins ten times is one tablet; its older tab says so and stops writing', async () => {
  for (let time = 0; time < 10; time += 1) {
    one.transport.cut('reset');
    await reconnect(one);
  }
  const newerTab = await room.addGuest({ key: one.key });
  expect(teacher.state().devices.map(({ id }) => id)).toEqual([deviceIdOf(one.key), two.id]);
  expect(teacher.view().online).toHaveLength(2);
  expect(one.view().connection).toBe('otherTab');
  const onDisk = new Map(one.disk.entries);
  expect(() => start(one, 'C-D')).toThrow('superseded');
  play(newerTab, 'E>B');
  await pass(10_000);
  expect(one.disk.entries).toEqual(onDisk);
  expectAgreement(teacher, [newerTab, two]);
});

test.each([
  ['the move', 1, 5, ['court-5: A 0-0 B']],
  ['the start', 5, 1, ['court-2: A 0-0 B', 'court-5: C 0-0 D']],
])('19: a move and a start race for one court, and %s wins', async (_, moverMs, starterMs, expected) => {
  const matchId = start(one, 'A-B', 2);
  await pass();
  one.transport.faults.delay = () => moverMs;
  two.transport.faults.delay = () => starterMs;
  one.tablet.act('matchMoved', { matchId, courtId: 'court-5' });
  start(two, 'C-D', 5);
  await pass();
  expect(board(teacher)).toEqual(expected);
  expect(one.view().refusedMove?.reason ?? two.view().rolledBackMatches[0].reason).toBe('courtBusy');
  expectAgreement();
});

test.each([
  ['a malformed frame', (rogue) => rogue.transport.send(frameOf(FRAME.message, [1, 2, 3]))],
  ['a malformed message', (rogue) => rogue.command('scoreChanged', null)],
  ['an oversized frame', (rogue) => rogue.transport.send(new Uint8Array(16_001))],
  ['an oversized message', (rogue) => rogue.send({ type: 'wantsTurn', padding: 'x'.repeat(70_000) })],
  ['a flood', (rogue) => Array.from({ length: 1500 }, () => rogue.transport.send(PULSE))],
  ['a guest that never reads', (rogue) => (rogue.transport.faults.backlog = 5_000_000)],
])('20: %s closes that socket, and the class notices nothing', async (_, misbehave) => {
  const rogue = await addRogue(room);
  expect(teacher.view().online).toHaveLength(3);
  const [statuses, { resets }] = [new Set(), rogue];
  one.tablet.subscribe(() => statuses.add(one.view().connection));
  rogue.transport.faults.rejecting = true;
  misbehave(rogue);
  play(one, 'E>B');
  await pass();
  expect(rogue.resets).toBe(resets + 1);
  expect([results(teacher), [...statuses], teacher.view().online.length]).toEqual([['E 21-10 B'], ['live'], 2]);
  expectAgreement();
});

test("21: the host's storage is full; the teacher is told, and the guest's result stays queued", async () => {
  const match = start(one, 'E-B');
  await pass();
  teacher.full = true;
  finish(one, match);
  await pass(15_000);
  expect(teacher.view().saveFailure).toBe('storage');
  expect([one.view().queuedResults, results(two)]).toEqual([1, []]);
  teacher.full = false;
  await pass(8000);
  expect([teacher.view().saveFailure, results(teacher)]).toEqual([null, ['E 21-10 B']]);
  expectAgreement();
});

test.each([
  ['the relay', () => {}],
  ['a guest', (spare) => (spare.crash(), room.hub.kill(), room.hub.restart())],
])('22: an older save file is opened on a spare tablet; the first learns of it from %s', async (_, beforeWaking) => {
  play(one, 'E>B');
  await pass();
  const file = saveFileOf(teacher);
  const latecomer = await room.addGuest();
  const newcomer = { id: 'G', lastName: 'Gson', firstName: 'Sam', poolId: null, removed: false };
  teacher.tablet.act('rosterChanged', { players: [newcomer] });
  await pass();
  play(latecomer, 'G>A');
  await pass();
  teacher.transport.cut('reset');

  const spare = await room.openFile(file);
  await pass(1000);
  expect([results(spare), listed(spare)]).toEqual([['E 21-10 B'], ['G 21-10 A: missingFromCopy']]);
  decideListed(spare, true);
  await pass();
  expect(results(spare)).toEqual(['E 21-10 B', 'G 21-10 A']);
  expectAgreement(spare, [one, two, latecomer]);

  beforeWaking(spare);
  await reconnect(teacher);
  expect(teacher.view().connection).toBe('superseded');
  expect(() => start(teacher, 'C-D')).toThrow('superseded');
  expect(results(one)).toEqual(['E 21-10 B', 'G 21-10 A']);
});
