// Who is there, what it costs to know, and the pace of broadcasts. All times are on the virtual clock.
import { addPoints } from '../../sync/tablet.js';
import { FRAME } from '../../sync/wire/envelope.js';
import { createClassroom } from '../support/classroom.js';
import { start } from '../support/moves.js';
import { addRogue } from '../support/rogue.js';

let room, teacher, guests, scorer, matchId, pass;

beforeEach(async () => {
  room = await createClassroom();
  ({ teacher, pass } = room);
  guests = [await room.addGuest(), await room.addGuest(), await room.addGuest()];
  [scorer] = guests;
  matchId = start(scorer, 'A>B');
  await pass(3000);
});
afterEach(() => expect(room.errors).toEqual([]));

async function tapFor(ms, everyMs) {
  for (let passed = 0; passed < ms; passed += everyMs) {
    addPoints(scorer.tablet, matchId, 'A', 1);
    await pass(everyMs);
  }
}

/** The kinds of the frames that go up from a device and down to it from now on. */
function watchFrames({ transport }) {
  const kinds = { up: [], down: [] };
  transport.faults.tamper = (frame, direction) => {
    kinds[direction].push(frame[0]);
    return [frame];
  };
  return kinds;
}

/** Every count of tablets online, and every guest's connection, that is shown from now on. */
function watchStanding() {
  const shown = new Set();
  const note = () =>
    [teacher.view().online.length, ...guests.map(({ view }) => view().connection)].forEach((one) => shown.add(one));
  for (const { tablet } of [teacher, ...guests]) tablet.subscribe(note);
  note();
  return shown;
}

test('an idle tablet gets a beat and sends a pulse every 2 s, and answers only its share of the beats', async () => {
  const { up, down } = watchFrames(guests[1]);
  await pass(60_000);
  expect(down).toEqual(Array(30).fill(FRAME.broadcast));
  expect(up.filter((kind) => kind === FRAME.pulse).length).toBeLessThanOrEqual(30);
  expect(up.filter((kind) => kind !== FRAME.pulse)).toHaveLength(30 / guests.length);
});

test('in a busy class the beats go with the taps, and cost no frame', async () => {
  await tapFor(2000, 400);
  const { down } = watchFrames(guests[1]);
  await tapFor(60_000, 400);
  expect(down).toEqual(Array(150).fill(FRAME.broadcast));
  expect(guests[1].state().live).toMatchObject([{ scoreA: 155 }]);
});

test.each([
  ['a fast link', {}],
  ['weak Wi-Fi', { kbit: 50, roundTripMs: 600 }],
])('on %s nobody seems to be away, however the taps fall', async (_, shape) => {
  Object.assign(room.link, shape);
  const shown = watchStanding();
  for (let gapMs = 100; gapMs < 5000; gapMs += 130) await tapFor(3 * gapMs, gapMs);
  expect(shown).toEqual(new Set([3, 'live']));
});

test('tablets whose pages are hidden, with their timers held back for a minute, stay in the class', async () => {
  for (const device of [teacher, ...guests.slice(1)]) device.shortestTimerMs = 60_000;
  const shown = watchStanding();
  await pass(120_000);
  await tapFor(120_000, 400);
  expect(shown).toEqual(new Set([3, 'live']));
});

test('a tablet that falls silent is shown as away, and as back once it is heard on the same socket', async () => {
  const away = () => [teacher.view().away, guests[1].view().away];
  const stallEnds = room.clock.uptime() + 8400;
  scorer.transport.faults.delay = () => Math.max(1, stallEnds - room.clock.uptime());
  await pass(2400);
  expect(away()).toEqual([[], []]);
  await pass(4200);
  expect(away()).toEqual([[scorer.id], [scorer.id]]);
  await pass(4000);
  expect(away()).toEqual([[], []]);
});

test('a teacher who hears nothing from the hub counts no tablet as online', async () => {
  teacher.transport.cut('silent');
  await pass(4600);
  expect(teacher.view()).toMatchObject({ connection: 'offline', online: [] });
});

describe('the pace of broadcasts', () => {
  async function broadcastsFor100Taps() {
    const { up } = watchFrames(teacher);
    await tapFor(1000, 10);
    await pass(1500);
    return up.filter((kind) => kind === FRAME.broadcast).length;
  }

  test('slows with the link, and quickens again', async () => {
    room.link.roundTripMs = 300;
    await pass(6000);
    expect(await broadcastsFor100Taps()).toBeLessThan(16);
    room.link.roundTripMs = 0;
    await pass(4000);
    expect(await broadcastsFor100Taps()).toBeGreaterThanOrEqual(100);
  });

  test('is not slowed by one slow tablet, nor by one that answers beats unasked', async () => {
    guests[2].transport.faults.delay = () => 900;
    const rogue = await addRogue(room);
    for (let round = 0; round < 6; round += 1) {
      for (let count = 0; count < 3; count += 1) rogue.send({ type: 'beat', numbers: [1] });
      expect(await broadcastsFor100Taps()).toBeGreaterThanOrEqual(100);
    }
  });
});
