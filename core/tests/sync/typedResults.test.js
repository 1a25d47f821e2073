import { isTyped } from '../../session/state.js';
import { foreseeResult, restartRefusal, typedMatch } from '../../sync/tablet.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { finish, listed, play, points, results, start, typeIn } from '../support/moves.js';

let teacher, one, two, pass;
async function begin(setup) {
  const room = await createClassroom(setup);
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
}

test('a typed result needs no court and no network, and survives a restart', async () => {
  await begin({ courts: 1 });
  start(two, 'C-D');
  one.transport.cut('reset');
  expect(typeIn(one, 'E>B', 21, 15)).toMatchObject({ status: 'queued', refusal: null });
  await pass();
  one.crash();
  await one.boot();
  one.transport.restore();
  await pass(3000);
  expect([results(two), points(two)]).toEqual([['E 21-15 B'], { E: 1013, B: 987 }]);
  expect(teacher.state().history.map(isTyped)).toEqual([true]);
  expect(allAgree(teacher, [one, two])).toBe(true);
});

test('it passes the checks of any result', async () => {
  await begin({ options: { matchCap: 1 } });
  expect(typeIn(one, 'E>B', 7, 7).refusal).toBe('draw');
  expect(typeIn(one, 'E>E').refusal).toBe('invalid');
  typeIn(one, 'E>B');
  typeIn(one, 'E>A');
  await pass();
  expect([results(teacher), listed(teacher)]).toEqual([['E 21-10 B'], ['E 21-10 A: playerCapped']]);
  teacher.tablet.act('statusChanged', { status: 'paused' });
  await pass();
  expect(typeIn(one, 'C>D').refusal).toBe('paused');
});

test('one that may be a match already recorded, or still on court, is listed', async () => {
  await begin();
  play(one, 'E>B');
  start(one, 'C-D');
  await pass(60_000);
  typeIn(two, 'B>E', 10, 21);
  typeIn(one, 'C>D');
  await pass();
  expect(listed(teacher).sort()).toEqual(['B 10-21 E: duplicate', 'C 21-10 D: stillBeingPlayed']);
  typeIn(two, 'E>B', 21, 18);
  typeIn(two, 'C>A');
  await pass();
  expect(results(teacher)).toEqual(['E 21-10 B', 'E 21-18 B', 'C 21-10 A']);
});

test('points are foreseen only for a result that would count', async () => {
  await begin();
  const foresee = (scoreA) =>
    foreseeResult(one.tablet, typedMatch(one.tablet, { playerAId: 'E', playerBId: 'B', scoreA, scoreB: 10 }));
  expect(foresee(21)).toEqual({ refusal: null, isListed: false, deltaA: 13, deltaB: -13 });
  expect(foresee(10)).toEqual({ refusal: 'draw', isListed: false, deltaA: null, deltaB: null });
  start(two, 'E-B');
  await pass();
  expect(foresee(21)).toEqual({ refusal: 'stillBeingPlayed', isListed: true, deltaA: null, deltaB: null });
});

test('why a rolled-back match cannot start again follows the present state', async () => {
  await begin();
  const winner = start(two, 'C-D', 1);
  one.transport.cut('reset');
  start(one, 'E-B', 1);
  await pass();
  one.transport.restore();
  await pass(3000);
  const [{ match }] = one.view().rolledBackMatches;
  expect([restartRefusal(one.tablet, match), restartRefusal(one.tablet, match, 'court-2')]).toEqual([
    'courtBusy',
    null,
  ]);
  finish(two, winner);
  await pass();
  expect(restartRefusal(one.tablet, match)).toBeNull();
});
