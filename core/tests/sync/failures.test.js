// A fault of ours is reported, and is never passed off as bad Wi-Fi or a full disk.
import { createAutosave } from '../../storage/autosave.js';
import { FRAME } from '../../sync/wire/envelope.js';
import { createClassroom } from '../support/classroom.js';
import { play, results, score, start } from '../support/moves.js';

let room;
beforeEach(async () => (room = await createClassroom()));

test('a bug while saving is reported once, and is not called full storage', async () => {
  const write = () => Promise.reject(new TypeError('x is undefined'));
  const autosave = createAutosave({ write, onHealth() {} }, room.env);
  autosave.changed();
  await room.pass(5000);
  expect([autosave.failure(), room.errors]).toEqual([
    'bug',
    [expect.stringContaining('saving: TypeError: x is undefined')],
  ]);
});

test('full storage is shown, and is no fault to report', async () => {
  room.teacher.full = true;
  play(room.teacher, 'E>B');
  await room.pass(5000);
  expect([room.teacher.view().saveFailure, room.errors]).toEqual(['storage', []]);
});

test('a snapshot that cannot be read is fetched once, reported, and shown for what it is', async () => {
  room.teacher.state().plan[0].number = 99;
  const guest = await room.addGuest();
  let bytes = 0;
  guest.transport.faults.tamper = (frame, way) => (
    (bytes += way === 'down' && frame[0] === FRAME.message ? frame.length : 0),
    [frame]
  );
  await room.pass(120_000);
  expect([guest.view().connection, room.errors]).toEqual([
    'unreadable',
    [expect.stringContaining('A snapshot could not be read')],
  ]);
  expect(bytes).toBeLessThan(60 * 20);
});

test("an event that breaks a guest's reducer is reported, and the guest then catches up", async () => {
  const guest = await room.addGuest();
  Object.defineProperty(guest.view().confirmed.history, 'slice', { value: () => undefined.slice() });
  play(room.teacher, 'E>B');
  await room.pass();
  expect([results(guest), room.errors]).toEqual([
    ['E 21-10 B'],
    ['following the host', 'catching up'].map((where) => expect.stringContaining(`${where}: TypeError`)),
  ]);
});

test('a host whose greeting to the relay is lost does not wait for ever', async () => {
  const { teacher } = room;
  let lost = 0;
  teacher.transport.cut('reset');
  teacher.transport.faults.tamper = (frame, way) => {
    const isLost = lost === 0 && way === 'up' && frame[0] === FRAME.hubMessage;
    if (isLost) lost += 1;
    return isLost ? [] : [frame];
  };
  teacher.transport.restore();
  await room.pass(20_000);
  expect([lost, teacher.view().connection]).toEqual([1, 'live']);
});

test('a guest that the host answers, but that gets no broadcasts, notices and catches up', async () => {
  const { faults } = room.teacher.transport;
  const { tamper } = faults;
  faults.tamper = (frame) => (frame[0] === FRAME.subscribe ? [] : [frame]);
  const guest = await room.addGuest();
  faults.tamper = tamper;
  score(guest, start(guest, 'C-D', 2), 1, 0);
  play(room.teacher, 'E>B');
  await room.pass(3000);
  expect(results(guest)).toEqual([]);
  await room.pass(7000);
  expect([results(guest), guest.view().pending]).toEqual([['E 21-10 B'], 0]);
});

test('a tap that is published together with the catching up of its tablet does not stay pending', async () => {
  const { teacher, pass } = room;
  const guest = await room.addGuest();
  const matchId = start(guest, 'C-D');
  Object.assign(room.link, { roundTripMs: 600 });
  await pass(20_000);
  const setRemoved = (removed) =>
    teacher.tablet.act('deviceChanged', { device: { ...teacher.state().devices[0], removed } });
  setRemoved(true);
  await room.clock.until(() => guest.view().connection === 'removed', 10_000);
  score(guest, matchId, 1, 0);
  setRemoved(false);
  // The teacher's own taps keep the broadcasts spaced, so that the request and the tap fall into one.
  const ownMatchId = start(teacher, 'A-B', 2);
  for (let points = 1; points <= 100; points += 1) {
    score(teacher, ownMatchId, points, 0);
    await pass(100);
  }
  await pass(10_000);
  expect([teacher.state().live[0].scoreA, guest.view().pending]).toEqual([1, 0]);
});
