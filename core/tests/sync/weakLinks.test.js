// Scenarios 23 to 25 of docs/sync.md, and what else a slow shared link demands. All times are on the virtual clock.
import { countedResults, liveMatchOf } from '../../session/state.js';
import { addPoints, startMatch, submitMatch } from '../../sync/tablet.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { largeSession } from '../support/largeSession.js';
import { START } from '../support/virtualClock.js';

const WEAK = { kbit: 100, roundTripMs: 300 };
let room, teacher, guests, link, clock, pass;

/** 14 courts with a tablet each, on a link that is fast until they have all joined. */
async function openHall(results, shape, count = 14) {
  room = await createClassroom({ seed: 7, saved: largeSession({ players: 36, results, now: START }) });
  ({ teacher, link, clock, pass } = room);
  guests = [];
  while (guests.length < count) guests.push(await room.addGuest());
  await agreement(5000);
  Object.assign(link, shape);
  await pass(6000);
}
afterEach(() => expect(room.errors).toEqual([]));

const agreement = (mostMs) => clock.until(() => allAgree(teacher, guests), mostMs);

function begin(guest, court) {
  const { plan, roster } = guest.state();
  return startMatch(guest.tablet, {
    courtId: plan[court].id,
    playerAId: roster[2 * court].id,
    playerBId: roster[2 * court + 1].id,
  }).matchId;
}

function reset({ transport }) {
  transport.cut('reset');
  transport.restore();
}

/** Three taps on every court during a 6 s stall. Resolves to what it then takes for all to agree. */
async function afterStall(then) {
  const matches = guests.map(begin);
  await agreement(30_000);
  link.isStalled = true;
  for (let tap = 0; tap < 3; tap += 1) {
    guests.forEach((guest, court) => addPoints(guest.tablet, matches[court], 'A', 1));
    await pass(2000);
  }
  then();
  Object.assign(link, { isStalled: false, bytes: 0 });
  const ms = await agreement(90_000);
  expect(teacher.state().live.map(({ scoreA }) => scoreA)).toEqual(guests.map(() => 3));
  return { ms, bytes: link.bytes };
}

describe.each([600, 6000])('23: with %i results on 100 kbit/s', (results) => {
  beforeAll(() => openHall(results, WEAK));
  afterEach(() => {
    for (const { id } of teacher.state().live) teacher.tablet.act('matchAbandoned', { matchId: id });
    return pass(6000);
  });

  test.each([
    ['a stall', () => {}, 1500, 12_000],
    ['a reset of every socket', () => [teacher, ...guests].forEach(reset), 3000, 25_000],
    ['a reset of one', () => reset(guests[3]), 2500, 14_000],
    ['a restart of the relay', () => (room.hub.kill(), room.hub.restart()), 3500, 30_000],
  ])('all agree after %s, and stay so', async (_, then, mostMs, mostBytes) => {
    const { ms, bytes } = await afterStall(then);
    expect(ms).toBeLessThan(mostMs);
    expect(bytes).toBeLessThan(mostBytes);
    const states = new Set();
    for (const guest of guests) guest.tablet.subscribe(() => states.add(guest.view().connection));
    await pass(30_000);
    expect([...states]).toEqual(['live']);
  });
});

test('24: on a round trip of 4 s, a tablet joins, scores, and returns after a stall', async () => {
  await openHall(600, { kbit: 100, roundTripMs: 4000 }, 0);
  guests.push(await room.addGuest());
  await agreement(75_000);
  expect((await afterStall(() => {})).ms).toBeLessThan(12_000);
  guests[0].transport.cut('silent');
  addPoints(guests[0].tablet, teacher.state().live[0].id, 'B', 1);
  await pass(20_000);
  guests[0].transport.restore();
  await agreement(60_000);
  expect(teacher.state().live).toMatchObject([{ scoreA: 3, scoreB: 1 }]);
});

test('25: on 50 kbit/s, every result of a quarter of an hour arrives within seconds', async () => {
  await openHall(0, { kbit: 50, roundTripMs: 300 });
  const matches = guests.map(begin);
  let [submitted, wasLate] = [0, false];
  for (let second = 0; second < 900; second += 1) {
    guests.forEach((guest, court) => {
      wasLate ||= guest.view().resultIsLate;
      if ((second + court) % 3 !== 0) return;
      const match = liveMatchOf(guest.state(), matches[court]);
      if (match.scoreA < 15 + court) return addPoints(guest.tablet, match.id, 'A', 1);
      submitMatch(guest.tablet, match);
      submitted += 1;
      matches[court] = begin(guest, court);
    });
    await pass(1000);
  }
  await agreement(5000);
  expect([countedResults(teacher.state()).length, wasLate]).toEqual([submitted, false]);
  expect(submitted).toBeGreaterThan(180);
});

test('25: a tablet whose result is waiting says so, although it still hears the host', async () => {
  await openHall(0, WEAK, 1);
  const [guest] = guests;
  const matchId = begin(guest, 0);
  addPoints(guest.tablet, matchId, 'A', 1);
  await agreement(5000);
  teacher.tablet.act('statusChanged', { status: 'paused' });
  submitMatch(guest.tablet, liveMatchOf(guest.state(), matchId));
  await pass(2000);
  expect(guest.view().resultIsLate).toBe(false);
  await pass(2000);
  expect(guest.view()).toMatchObject({ connection: 'live', resultIsLate: true });
  teacher.tablet.act('statusChanged', { status: 'live' });
  await agreement(5000);
  expect(guest.view().resultIsLate).toBe(false);
});

test('a rejoin costs what was missed, after a restart of the guest and of the host too', async () => {
  await openHall(6000, WEAK, 2);
  const [guest, other] = guests;
  guest.crash();
  for (let count = 0; count < 5; count += 1) {
    const matchId = begin(other, count);
    addPoints(other.tablet, matchId, 'A', 1);
    submitMatch(other.tablet, liveMatchOf(other.state(), matchId));
  }
  await pass(5000);
  teacher.tablet.act('matchDeleted', { matchId: teacher.state().history[10].id });
  await pass(1000);
  teacher.crash();
  await teacher.boot();
  await pass(5000);
  link.bytes = 0;
  await guest.boot();
  await agreement(4000);
  expect(link.bytes).toBeLessThan(4000);
});

test("a newcomer's snapshot holds up nobody's taps", async () => {
  await openHall(6000, WEAK);
  const matchId = begin(guests[0], 0);
  await agreement(5000);
  const newcomer = await room.addGuest();
  const delays = [];
  for (let points = 1; newcomer.view().connection !== 'live'; points += 1) {
    addPoints(guests[0].tablet, matchId, 'A', 1);
    delays.push(await clock.until(() => guests.every(({ state }) => state().live[0].scoreA === points), 2000));
  }
  expect(delays.length).toBeGreaterThan(20);
  expect(Math.max(...delays)).toBeLessThan(1500);
});

test('a download that is cut short carries on where it stopped, and a result goes up meanwhile', async () => {
  await openHall(0, {}, 1);
  const [guest] = guests;
  guest.transport.cut('reset');
  const matchId = begin(guest, 0);
  addPoints(guest.tablet, matchId, 'A', 1);
  const { submissionId } = submitMatch(guest.tablet, liveMatchOf(guest.state(), matchId));
  for (let count = 0; count < 2000; count += 1) {
    const other = begin(teacher, 1 + (count % 13));
    addPoints(teacher.tablet, other, 'A', 1);
    submitMatch(teacher.tablet, liveMatchOf(teacher.state(), other));
  }
  await pass(1000);
  Object.assign(link, WEAK, { bytes: 0 });
  guest.transport.restore();
  await clock.until(() => teacher.state().history.some((result) => result.submissionId === submissionId), 4000);
  expect(guest.view().connection).toBe('catchingUp');
  for (let cuts = 0; cuts < 3; cuts += 1) await pass(4000).then(() => reset(guest));
  await agreement(20_000);
  // 2,000 results are about 75 kB, which cross the link twice. Starting again at each cut would add half as much.
  expect(link.bytes).toBeLessThan(200_000);
});

test('a tablet is back within 3 s of the end of a 75 s cut, whether or not its socket was closed', async () => {
  await openHall(600, WEAK, 2);
  guests[0].transport.cut('reset');
  guests[1].transport.cut('silent');
  await pass(75_000);
  link.roundTripMs = 20;
  guests.forEach(({ transport }) => transport.restore());
  expect(await agreement(3000)).toBeLessThan(3000);
});
