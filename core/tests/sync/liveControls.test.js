import { playerOf, rosterEntry } from '../../session/state.js';
import { submitMatch } from '../../sync/tablet.js';
import { FRAME } from '../../sync/wire/envelope.js';
import { courtPlan, createClassroom } from '../support/classroom.js';
import { board, decideListed, finish, listed, play, points, results, score, start } from '../support/moves.js';

let teacher, one, two, pass;
beforeEach(async () => {
  const room = await createClassroom();
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
});

const act = (type, payload) => teacher.tablet.act(type, payload).refusal;
const changePlayer = (id, fields) =>
  act('rosterChanged', { players: [{ ...rosterEntry(playerOf(teacher.state(), id)), ...fields }] });

async function offline(device, meanwhile) {
  device.transport.cut('reset');
  await meanwhile();
  await pass(1000);
  device.transport.restore();
  await pass(1000);
}

test('a match handed to another tablet carries on at its last score, and the first keeps its own on show', async () => {
  const matchId = start(one, 'E-B');
  score(one, matchId, 12, 9);
  await pass();
  await offline(one, () => {
    act('matchHandedOver', { matchId, deviceId: two.id });
    score(one, matchId, 14, 9);
  });
  expect(one.view().rolledBackMatches).toMatchObject([{ reason: 'notYourMatch', match: { scoreA: 14 } }]);
  expect(board(two)).toEqual(['court-1: E 12-9 B']);
  finish(two, matchId);
  await pass();
  expect(results(one)).toEqual(['E 21-10 B']);
});

test('a result for a court that the teacher freed is listed', async () => {
  const matchId = start(one, 'E-B');
  await pass();
  await offline(one, () => [act('matchAbandoned', { matchId }), finish(one, matchId)]);
  expect([board(two), listed(teacher)]).toEqual([[], ['E 21-10 B: matchEnded']]);
  decideListed(teacher, false);
  expect([results(teacher), listed(teacher)]).toEqual([[], []]);
});

test('a rolled-back match survives a restart, and can carry on elsewhere or be handed in', async () => {
  await offline(one, () => {
    score(one, start(one, 'E-B', 1), 12, 9);
    score(one, start(one, 'F-A', 2), 3, 1);
    start(two, 'C-D', 1);
    start(teacher, 'F-A', 3);
  });
  one.crash();
  await one.boot();
  const [first, second] = one.view().rolledBackMatches;
  expect([first.reason, second.reason]).toEqual(['courtBusy', 'playerBusy']);
  expect(one.tablet.act('matchStarted', { match: { ...first.match, courtId: 'court-4' } }).status).toBe('queued');
  expect(submitMatch(one.tablet, second.match).status).toBe('queued');
  await pass();
  expect([board(two).at(-1), listed(two), one.view().rolledBackMatches]).toEqual([
    'court-4: E 12-9 B',
    ['F 3-1 A: stillBeingPlayed'],
    [],
  ]);
});

test('a rematch on another tablet is no conflict, even with the same score', async () => {
  play(one, 'E>B');
  await pass();
  play(two, 'E>B');
  await pass();
  await offline(one, () => play(one, 'E>B', 1, 21, 19));
  const rematch = start(two, 'E-B');
  await pass(240_000);
  finish(two, rematch, 21, 19);
  await pass();
  expect([results(teacher).length, listed(teacher)]).toEqual([4, []]);
});

test('the same pair on two tablets at an overlapping time is a conflict, whatever the scores', async () => {
  await offline(one, async () => {
    const matches = [start(one, 'E-B', 1), start(two, 'B-E', 2)];
    await pass(5000);
    finish(one, matches[0], 21, 3);
    finish(two, matches[1], 21, 19);
  });
  expect([results(teacher), listed(teacher)]).toEqual([['B 21-19 E'], ['E 21-3 B: duplicate']]);
});

test('a result for a player who was removed meanwhile is listed, and counts as of when it ended', async () => {
  await offline(one, async () => {
    play(one, 'E>B');
    await pass(1000);
    changePlayer('B', { removed: true });
  });
  expect(listed(teacher)).toEqual(['E 21-10 B: playerGone']);
  decideListed(teacher, true);
  expect(points(teacher)).toEqual({ E: 1013 });
});

test('a result that waited through a close is listed after the reopening', async () => {
  await offline(one, async () => {
    play(one, 'E>B');
    start(two, 'C-D', 2);
    await pass();
    act('statusChanged', { status: 'closed' });
    await pass();
    expect(() => start(two, 'F-A', 3)).toThrow('closed');
    act('statusChanged', { status: 'live' });
  });
  play(one, 'F>A');
  await pass();
  expect([board(two), results(two), listed(two)]).toEqual([[], ['F 21-10 A'], ['E 21-10 B: closed']]);
});

test('point values that the session never had are not counted', async () => {
  const options = { mode: 'atp', format: 'normal', winningScore: 21, basePoints: 1000, gapFactor: 1, bonusValue: 5 };
  await offline(one, () => {
    const matchId = start(one, 'E-B');
    score(one, matchId, 21, 0);
    submitMatch(one.tablet, { ...one.state().live[0], id: 'forged', options });
  });
  expect(listed(teacher)).toEqual(['E 21-0 B: unknownOptions']);
});

test('only free courts and players who are off court can be changed while live', async () => {
  start(one, 'E-B', 6);
  await pass();
  expect([act('courtsChanged', { courts: courtPlan(5) }), changePlayer('E', { lastName: 'X' })]).toEqual([
    'courtBusy',
    'playerBusy',
  ]);
  expect([act('courtsChanged', { courts: courtPlan(8).slice(1) }), changePlayer('A', { lastName: 'X' })]).toEqual([
    null,
    null,
  ]);
  await pass();
  expect(two.state().courts.map(({ number }) => number)).toEqual([2, 3, 4, 5, 6, 7, 8]);
  expect(playerOf(two.state(), 'A')).toMatchObject({ lastName: 'X', rank: 6 });
});

test("results keep their order when the teacher's clock is set back", async () => {
  play(one, 'E>B');
  await pass(1000);
  teacher.skew = -3600_000;
  teacher.crash();
  await teacher.boot();
  await pass(1000);
  play(teacher, 'F>A');
  expect(results(teacher)).toEqual(['E 21-10 B', 'F 21-10 A']);
});

test('what is saved does not grow with taps, and a tap rewrites only the live scores', async () => {
  const match = start(one, 'E-B');
  async function tap(times) {
    for (let count = 0; count < times; count += 1) await pass(30).then(() => score(one, match, count % 2, 0));
    await pass();
    return [teacher, one].map(({ disk }) => [...disk.entries].sort().map(([, text]) => text));
  }
  const before = await tap(2);
  const after = await tap(500);
  for (const [index, [whole, taps]] of after.entries()) {
    expect(whole).toBe(before[index][0]);
    expect(taps.length).toBeLessThan(before[index][1].length + 10);
  }
});

test('a long offline queue drains in order, and the tablet stays live meanwhile', async () => {
  await offline(one, () => Array.from({ length: 450 }, (_, count) => play(one, 'E>B', 1, 500, count)));
  const statuses = new Set();
  one.tablet.subscribe(() => statuses.add(one.view().connection));
  one.tablet.act('matchAbandoned', { matchId: 'none' });
  await pass(10_000);
  expect(results(teacher)).toEqual(Array.from({ length: 450 }, (_, count) => `E 500-${count} B`));
  expect([...statuses]).toEqual(['live']);
});

test('a result that was held up on its way to the host is late too, so entering it again is a conflict', async () => {
  const match = start(one, 'E-B');
  await pass(60_000);
  const endedAt = teacher.tablet.now();
  teacher.transport.faults.delay = () => 2400;
  finish(one, match);
  await pass(10);
  teacher.transport.faults.delay = () => 1;
  await pass(5000);
  expect(Math.abs(teacher.state().history[0].endedAt - endedAt)).toBeLessThan(10);
  play(teacher, 'E>B');
  expect([results(teacher), listed(teacher)]).toEqual([['E 21-10 B'], ['E 21-10 B: duplicate']]);
});

test("a guest that missed the news of the host's restart still gets back in", async () => {
  one.transport.faults.tamper = (frame) => (frame[0] === FRAME.hostAway ? [] : [frame]);
  teacher.crash();
  await teacher.boot();
  await pass();
  play(one, 'E>B');
  await pass(20_000);
  expect([one.view().connection, results(teacher)]).toEqual(['live', ['E 21-10 B']]);
});

test('a match that is abandoned during a pause does not come back, even if its start had not arrived', async () => {
  one.transport.cut('reset');
  const matchId = start(one, 'E-B', 1);
  start(two, 'C-D', 1);
  await pass();
  act('statusChanged', { status: 'paused' });
  one.transport.restore();
  await pass(1000);
  expect(one.view().rolledBackMatches).toMatchObject([{ reason: 'courtBusy' }]);
  one.tablet.act('matchAbandoned', { matchId });
  act('matchAbandoned', { matchId: teacher.state().live[0].id });
  act('statusChanged', { status: 'live' });
  await pass(1000);
  expect([board(teacher), board(one), one.view().rolledBackMatches, one.view().pending]).toEqual([[], [], [], 0]);
});

test('an outcome tells done, queued, listed and refused apart', async () => {
  expect(finish(teacher, start(teacher, 'E-B'))).toMatchObject({ status: 'done', refusal: null });
  expect(finish(teacher, start(teacher, 'C-D'), 5, 5)).toMatchObject({ status: 'refused', refusal: 'draw' });
  await pass();
  const matchId = start(one, 'F-A', 2);
  const match = one.state().live.at(-1);
  expect(finish(one, matchId)).toMatchObject({ status: 'queued', refusal: null });
  await pass();
  expect(submitMatch(teacher.tablet, { ...match, scoreA: 1 })).toMatchObject({
    status: 'listed',
    refusal: 'matchEnded',
  });
});
