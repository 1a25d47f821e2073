// Scenarios 27, 28 and 34 of docs/sync.md, and other ways in which a clock can mislead.
import { dateOf } from '../../session/calendar.js';
import { countedResults } from '../../session/state.js';
import { allAgree, createClassroom, saveFileOf } from '../support/classroom.js';
import { finish, listed, play, points, results, start } from '../support/moves.js';
import { START } from '../support/virtualClock.js';

const [MINUTE, HOUR, DAY] = [60_000, 3600_000, 86_400_000];
let room, teacher, one, two, pass;

beforeEach(async () => {
  room = await createClassroom();
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
});
afterEach(() => expect(room.errors).toEqual([]));

/** Whole minutes from the start of the first lesson to the date shown for each result. */
const minutes = (host = teacher) =>
  countedResults(host.state()).map(({ endedAt }) => Math.round((dateOf(host.state(), endedAt) - START) / MINUTE));

async function restart(device, ms = 0) {
  device.crash();
  await pass(ms);
  await device.boot();
}

const WRONG_CLOCKS = [
  ['right', 0],
  ['a year ahead', 365 * DAY],
  ['in 1970', -START],
  ['three days behind', -3 * DAY],
];

describe.each(WRONG_CLOCKS)("27: the host's date is %s for a minute", (_, skew) => {
  test.each([
    ['while it runs', () => {}],
    ['when it starts', () => restart(teacher)],
  ])('%s; a guest returns a week later with the last result', async (_when, meanwhile) => {
    await pass(10 * MINUTE);
    play(two, 'E>B');
    await pass(10 * MINUTE);
    teacher.skew = skew;
    await meanwhile();
    await pass(MINUTE / 2);
    play(two, 'C>A');
    await pass(MINUTE / 2);
    teacher.skew = 0;
    await pass(9 * MINUTE);
    one.transport.cut('reset');
    play(one, 'D>E');
    await pass(MINUTE);
    for (const device of [teacher, one, two]) device.crash();
    room.hub.kill();

    await pass(7 * DAY);
    room.hub.restart();
    for (const device of [teacher, two]) await device.boot();
    await pass(MINUTE);
    play(two, 'F>D');
    await pass(MINUTE);
    one.transport.restore();
    await one.boot();
    await pass(1000);
    expect(results(teacher)).toEqual(['E 21-10 B', 'C 21-10 A', 'D 21-10 E', 'F 21-10 D']);
    expect(points(teacher)).toEqual({ A: 989, B: 987, C: 1011, D: 999, E: 1001, F: 1013 });
    expect(minutes()).toEqual([10, expect.closeTo(20.5, -0.1), 30, 7 * 24 * 60 + 32]);
    expect(allAgree(teacher, [one, two])).toBe(true);
  });
});

test.each(WRONG_CLOCKS)(
  'a file that was opened while the date was %s does not outrank a later opening',
  async (_, skew) => {
    const file = saveFileOf(teacher);
    const [first, second] = [room.newTeacherTablet(), room.newTeacherTablet()];
    first.skew = skew;
    for (const spare of [first, second]) {
      await room.openFile(file, spare);
      await pass(2 * MINUTE);
    }
    expect([teacher, first, second].map(({ view }) => view().connection)).toEqual(['superseded', 'superseded', 'live']);
    expect(allAgree(second, [one, two])).toBe(true);
  },
);

test.each([
  [HOUR, () => {}],
  [-HOUR, () => {}],
  [HOUR, () => restart(one)],
])("28: a guest's clock jumps by %i ms during an offline rematch (%#); it counts", async (jump, meanwhile) => {
  const first = start(two, 'E-B');
  await pass(2 * MINUTE);
  finish(two, first);
  await pass(10_000);
  one.transport.cut('reset');
  const rematch = start(one, 'E-B');
  await pass(MINUTE);
  one.skew = jump;
  await meanwhile();
  await pass(MINUTE);
  finish(one, rematch);
  await pass(MINUTE);
  one.transport.restore();
  await pass(3000);
  const { startedAt, endedAt } = teacher.state().history.at(-1);
  expect([results(teacher).length, listed(teacher), Math.round((endedAt - startedAt) / 1000)]).toEqual([2, [], 120]);
});

const spareWith = (skew) => async () => {
  const [file, spare] = [saveFileOf(teacher), room.newTeacherTablet()];
  teacher.crash();
  spare.skew = skew;
  teacher = await room.openFile(file, spare);
};

test.each([
  ['a current file is opened on a spare', spareWith(0)],
  ['one is opened on a spare whose clock is slow', spareWith(-10 * MINUTE)],
  ['one is opened on a spare whose clock is fast', spareWith(10 * MINUTE)],
  ["the host's clock is put forward", () => (teacher.skew = 10 * MINUTE)],
  ["the host's clock is put back", () => (teacher.skew = -10 * MINUTE)],
  ["the guest's clock is put forward", () => (one.skew = 10 * MINUTE)],
  ["the guest's clock is put back", () => (one.skew = -10 * MINUTE)],
  ['the guest restarts with its clock put back', () => ((one.skew = -10 * MINUTE), restart(one))],
])('34: a queued result is entered again, then %s; it counts once', async (_, change) => {
  await pass(20 * MINUTE);
  one.transport.cut('reset');
  play(one, 'E>B', 1);
  await pass(20_000);
  play(teacher, 'E>B', 2);
  await pass(MINUTE);
  await change();
  await pass(5000);
  one.transport.restore();
  await pass(3000);
  expect([points(teacher), listed(teacher)]).toEqual([{ E: 1013, B: 987 }, ['E 21-10 B: duplicate']]);
});

test.each([
  ['sleeps', () => teacher.sleep()],
  ['is off, and comes back in 1970', () => (teacher.crash(), (teacher.skew = -START), teacher.boot)],
  ['is off, and comes back a year ahead', () => (teacher.crash(), (teacher.skew = 365 * DAY), teacher.boot)],
])("results keep their order while the teacher's tablet %s", async (_, goAway) => {
  await pass(MINUTE);
  const comeBack = goAway();
  for (const [device, pair] of [
    [two, 'E>B'],
    [one, 'D>C'],
    [two, 'F>A'],
    [one, 'A>B'],
  ]) {
    await pass(2 * MINUTE);
    play(device, pair);
  }
  await pass(MINUTE);
  await comeBack();
  await pass(5000);
  play(teacher, 'C>E');
  expect(results(teacher)).toEqual(['E 21-10 B', 'D 21-10 C', 'F 21-10 A', 'A 21-10 B', 'C 21-10 E']);
});

test('a guest that slept is placed by when it played, both before the sleep and after', async () => {
  one.transport.cut('reset');
  await pass(MINUTE);
  play(one, 'E>B');
  const wake = one.sleep();
  await pass(10 * MINUTE);
  play(two, 'D>C');
  await pass(10 * MINUTE);
  wake();
  one.transport.cut('reset');
  await pass(MINUTE);
  play(one, 'F>A');
  await pass(MINUTE);
  play(two, 'A>B');
  await pass(MINUTE);
  one.transport.restore();
  await pass(3000);
  expect([results(teacher), minutes()]).toEqual([
    ['E 21-10 B', 'D 21-10 C', 'F 21-10 A', 'A 21-10 B'],
    [1, 11, 22, 23],
  ]);
});
