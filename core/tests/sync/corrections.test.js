import { invitationOf } from '../../session/breaks.js';
import { clashOf, groupsOfListed, pointsIfCounted } from '../../session/listedResults.js';
import { resultOf } from '../../session/state.js';
import { allAgree, createClassroom, player } from '../support/classroom.js';
import { board, finish, listed, play, points, results, score, start, typeIn } from '../support/moves.js';
import { expectSound } from '../support/soundness.js';

let teacher, one, two, pass;
async function begin(setup) {
  const room = await createClassroom(setup);
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
}
const act = (type, payload) => teacher.tablet.act(type, payload).refusal;

afterEach(async () => {
  await pass(3000);
  expectSound(teacher.state());
  if (!allAgree(teacher, [one, two])) throw new Error('The tablets disagree');
});

describe('an edit', () => {
  test('may name other players, who take over the sides, and the result says that it was edited', async () => {
    await begin({ options: { format: 'challenger', matchCap: 3 } });
    const matchId = play(teacher, 'E>B');
    expect(act('matchEdited', { matchId, scoreA: 21, scoreB: 10 })).toBeNull();
    expect(resultOf(teacher.state(), matchId).isEdited).toBe(false);
    act('matchEdited', { matchId, scoreA: 21, scoreB: 10, playerAId: 'F' });
    await pass();
    expect(points(one)).toEqual({ F: 1014, B: 986 });
    expect(resultOf(one.state(), matchId)).toMatchObject({ isEdited: true, challengerId: 'F' });
  });

  test('needs a winner, and players who shared a pool at the time', async () => {
    const players = [player('A', 'red'), player('B', 'red'), player('C'), player('D', 'red')];
    await begin({ pools: [{ id: 'red', name: 'Red' }], players });
    const matchId = play(teacher, 'A>B');
    await pass();
    act('rosterChanged', { players: [player('C', 'red'), player('D'), player('N', 'red')] });
    const edit = (fields) => act('matchEdited', { matchId, scoreA: 21, scoreB: 10, ...fields });
    const tries = [{ scoreB: 21 }, ...[...'ACND'].map((playerBId) => ({ playerBId }))];
    expect(tries.map(edit)).toEqual(['editedDraw', 'samePlayer', 'differentPools', 'notInClassThen', null]);
  });

  test('reaches the tablets after Close', async () => {
    await begin();
    const matchId = play(teacher, 'E>B');
    act('statusChanged', { status: 'closed' });
    await pass(60_000);
    act('matchEdited', { matchId, scoreA: 9, scoreB: 21 });
    await pass();
    expect(results(one)).toEqual(['E 9-21 B']);
  });
});

test('a deleted result can be restored, in its place', async () => {
  await begin();
  const matchId = play(teacher, 'E>B');
  play(teacher, 'F>A');
  const before = points(teacher);
  act('matchDeleted', { matchId });
  act('matchRestored', { matchId });
  await pass();
  expect([results(one), points(one)]).toEqual([['E 21-10 B', 'F 21-10 A'], before]);
});

describe('a listed result that clashes', () => {
  /** Tablet one goes offline in a match, and finishes it at that score. */
  async function finishOffline(scores, meanwhile) {
    await begin();
    const matchId = start(one, 'E-B');
    await pass();
    one.transport.cut('reset');
    finish(one, matchId, ...scores);
    await pass(600_000);
    await meanwhile(matchId);
    one.transport.restore();
    await pass(5000);
  }

  function count(isReplaced) {
    const [result] = teacher.state().refused;
    const clash = { matchId: clashOf(teacher.state(), result).id, isReplaced };
    const foreseen = pointsIfCounted(teacher.state(), result, clash);
    expect(act('refusalsDecided', { submissionIds: [result.submissionId], counted: true, clash })).toBeNull();
    return foreseen;
  }

  test.each([
    [true, ['E 21-10 B'], { deltaA: 0, deltaB: 0 }, { E: 1013, B: 987 }],
    [false, ['E 21-10 B', 'E 21-10 B'], { deltaA: 5, deltaB: -5 }, { E: 1018, B: 982 }],
  ])('with the same match entered again: replaced is %s', async (isReplaced, lines, foreseen, standings) => {
    await finishOffline([21, 10], (matchId) => [act('matchAbandoned', { matchId }), typeIn(teacher, 'E>B')]);
    expect([count(isReplaced), results(teacher), points(teacher)]).toEqual([foreseen, lines, standings]);
  });

  test.each([
    [true, []],
    [false, ['court-1: E 9-17 B']],
  ])('with its own match, taken over and still on court: replaced is %s', async (isReplaced, courts) => {
    await finishOffline([4, 2], (matchId) => [
      act('matchHandedOver', { matchId, deviceId: 'teacher' }),
      score(teacher, matchId, 9, 17),
    ]);
    count(isReplaced);
    expect([results(teacher), board(teacher), listed(teacher)]).toEqual([['E 4-2 B'], courts, []]);
  });

  test('with a new match of the pair, which replacing ends', async () => {
    await finishOffline([21, 10], (matchId) => [act('matchAbandoned', { matchId }), start(teacher, 'B-E')]);
    count(true);
    expect([results(teacher), board(teacher)]).toEqual([['E 21-10 B'], []]);
  });

  test('is not counted along with the rest', async () => {
    await begin();
    one.transport.cut('reset');
    for (const pair of ['E>B', 'F>A', 'C>D']) play(one, pair);
    await pass(600_000);
    for (const status of ['closed', 'live']) act('statusChanged', { status });
    typeIn(teacher, 'E>B');
    one.transport.restore();
    await pass(5000);
    expect(groupsOfListed(teacher.state()).map((group) => group.results.map((result) => result.playerAId))).toEqual([
      ['F', 'C'],
    ]);
  });
});

test('a class that the teacher has left starts no match, and lists what is played meanwhile', async () => {
  await begin();
  const waiting = start(one, 'C-D', 2);
  await pass();
  two.transport.cut('reset');
  play(two, 'F>A');
  await pass(1000);
  act('classLeft', { invitation: { sessionId: 'next', code: 'ABCDEF' } });
  await pass(1000);
  expect(invitationOf(one.state())).toEqual({ sessionId: 'next', code: 'ABCDEF' });
  expect(() => start(one, 'E-B')).toThrow('classLeft');
  play(two, 'E>B');
  await pass(5000);
  act('classResumed', {});
  two.transport.restore();
  await pass(5000);
  finish(one, waiting);
  await pass();
  expect([results(teacher), listed(teacher)]).toEqual([['F 21-10 A', 'C 21-10 D'], ['E 21-10 B: classLeft']]);
  expect(invitationOf(one.state())).toBeNull();
});
