// Scenarios 29, 32 and 33 of docs/sync.md: one tablet's trouble is not another's.
import { deviceOf } from '../../session/state.js';
import { submitMatch } from '../../sync/tablet.js';
import { allAgree, createClassroom, saveFileOf } from '../support/classroom.js';
import { board, decideAllListed, finish, listed, play, results, score, start } from '../support/moves.js';
import { addRogue, madeUpSubmission } from '../support/rogue.js';

let room, teacher, one, two, pass;

async function openClassroom(setup) {
  room = await createClassroom(setup);
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
}
beforeEach(() => openClassroom());
afterEach(() => expect(room.errors).toEqual([]));

const setStatus = (status) => teacher.tablet.act('statusChanged', { status });
const ODD_OPTIONS = {
  options: { mode: 'atp', format: 'normal', winningScore: 21, basePoints: 999, gapFactor: 1, bonusValue: 5 },
};

test.each([false, true])(
  '29: a tablet (removed: %s) submits 1,000 bad results; others play as before',
  async (removed) => {
    const rogue = await addRogue(room);
    teacher.tablet.act('deviceChanged', { device: { ...deviceOf(teacher.state(), rogue.id), removed } });
    const sizeBefore = saveFileOf(teacher).length;
    for (let count = 0; count < 1000; count += 1) {
      rogue.command('matchSubmitted', madeUpSubmission(`bad-${count}`, ODD_OPTIONS));
      await pass(10);
    }
    expect(listed(teacher)).toHaveLength(100);

    one.transport.cut('reset');
    play(one, 'D>C', 1);
    await pass(1000);
    play(two, 'D>C', 2);
    play(one, 'F>A', 1);
    one.transport.restore();
    await pass(2000);
    expect([results(teacher), listed(teacher).at(-1)]).toEqual([['D 21-10 C', 'F 21-10 A'], 'D 21-10 C: duplicate']);
    expect(allAgree(teacher, [one, two])).toBe(true);
    decideAllListed(teacher, false);
    expect(saveFileOf(teacher).length).toBeLessThan(sizeBefore + 12_000);
  },
);

test("a tablet's own full list blocks none of its later results, and the rest follow as room is made", async () => {
  one.transport.cut('reset');
  for (let count = 0; count < 130; count += 1) play(one, 'E>B', 1, 500, count);
  for (const status of ['closed', 'live']) setStatus(status);
  one.transport.restore();
  await pass(2000);
  play(one, 'F>A');
  await pass(1000);
  expect([results(teacher), listed(teacher).length, one.view().queuedResults]).toEqual([['F 21-10 A'], 100, 30]);
  decideAllListed(teacher, true);
  await pass(20_000);
  decideAllListed(teacher, true);
  await pass(1000);
  expect([results(teacher).length, allAgree(teacher, [one, two])]).toEqual([131, true]);
});

test.each(['10.0.0.66', '127.0.0.1'])(
  '29: a tablet at %s joins under 1,000 keys; others join as before',
  async (address) => {
    const sizeBefore = saveFileOf(teacher).length;
    for (let count = 0; count < 1000; count += 1) (await addRogue(room, { address })).stop();
    const newcomer = await room.addGuest();
    await room.clock.until(() => newcomer.view().connection === 'live', address === '127.0.0.1' ? 5000 : 0);
    play(newcomer, 'E>B');
    await pass();
    expect([results(teacher), teacher.state().devices.length]).toEqual([['E 21-10 B'], 64]);
    expect(saveFileOf(teacher).length).toBeLessThan(sizeBefore + 6000);
    expect(allAgree(teacher, [one, two, newcomer])).toBe(true);
  },
);

test('29: a tablet that holds 200 sockets open locks nobody out', async () => {
  play(one, 'E>B');
  await pass();
  one.transport.cut('reset');
  for (let count = 0; count < 200; count += 1) await addRogue(room, { address: '10.0.0.66' });
  one.transport.restore();
  const newcomer = await room.addGuest({ address: '10.0.0.7' });
  await pass(3000);
  expect([one, two, newcomer].map(({ view }) => view().connection)).toEqual(['live', 'live', 'live']);
});

test('32: a result that overlaps the same pair live elsewhere is listed, and the live one counts', async () => {
  one.transport.cut('reset');
  const [offline, live] = [start(one, 'A-B', 1), start(two, 'A-B', 2)];
  await pass(60_000);
  finish(one, offline, 1, 0);
  one.transport.restore();
  await pass(60_000);
  finish(two, live);
  await pass();
  expect([results(teacher), listed(teacher)]).toEqual([['A 21-10 B'], ['A 1-0 B: stillBeingPlayed']]);
});

test.each([
  [null, ['A 21-5 B', 'A 21-10 B'], []],
  [1, ['A 21-10 B'], ['A 21-5 B: playerCapped']],
])(
  '32: one that ended before the live one began counts too, unless the cap (%s) is in the way',
  async (matchCap, counted, refused) => {
    await openClassroom({ options: { matchCap } });
    one.transport.cut('reset');
    play(one, 'A>B', 1, 21, 5);
    await pass(60_000);
    const live = start(two, 'A-B', 2);
    await pass(1000);
    one.transport.restore();
    await pass(60_000);
    finish(two, live);
    await pass();
    expect([results(teacher), listed(teacher)]).toEqual([counted, refused]);
  },
);

test('33: a match begun offline before Close is not live after Reopen, and if finished is listed', async () => {
  one.transport.cut('reset');
  score(one, start(one, 'E-B'), 5, 3);
  for (const status of ['closed', 'live']) setStatus(status);
  one.transport.restore();
  await pass(2000);
  const [{ match, reason }] = one.view().rolledBackMatches;
  expect([board(teacher), reason]).toEqual([[], 'closed']);
  submitMatch(one.tablet, match);
  await pass();
  expect([results(teacher), listed(teacher)]).toEqual([[], ['E 5-3 B: closed']]);
});
