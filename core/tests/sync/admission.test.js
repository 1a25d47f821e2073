import { newKey } from '../../ids.js';
import { deviceOf } from '../../session/state.js';
import { createLookup } from '../../sync/lookup.js';
import { FRAME } from '../../sync/wire/envelope.js';
import { createClassroom } from '../support/classroom.js';
import { decideListed, finish, listed, play, results, start } from '../support/moves.js';
import { addRogue } from '../support/rogue.js';

let room, teacher, pass;
beforeEach(async () => {
  room = await createClassroom();
  ({ teacher, pass } = room);
});

const remove = ({ id }, removed = true) =>
  teacher.tablet.act('deviceChanged', { device: { ...deviceOf(teacher.state(), id), removed } });
const directory = () => room.hub.relay().directory;

function overhear(device) {
  const frames = [];
  device.transport.faults.tamper = (frame, way) => (way === 'down' && frames.push(frame), [frame]);
  return frames;
}

async function lookUp(code) {
  const lookup = createLookup(room.hub.transport(), room.env);
  lookup.find(code);
  await pass();
  return () => lookup.getView().search;
}

test('the code finds the session and admits a tablet at once and for good, and an unknown one is not found', async () => {
  expect((await lookUp(teacher.view().code))()).toMatchObject({ sessionId: room.sessionId, refusal: null });
  expect((await lookUp('AAAAAA'))()).toMatchObject({ sessionId: null, refusal: 'notFound' });
  const guest = await room.addGuest();
  expect(guest.view().connection).toBe('live');
  room.hub.kill();
  room.hub.restart();
  await pass(1000);
  expect(guest.view().connection).toBe('live');
});

test("the right code is found while the teacher's tablet is away, and the newcomer gets in when it is back", async () => {
  teacher.transport.cut('reset');
  await pass(600_000);
  expect((await lookUp(teacher.view().code))().sessionId).toBe(room.sessionId);
  const guest = await room.addGuest();
  await pass(11_000);
  expect(guest.view().connection).toBe('unreachable');
  teacher.transport.restore();
  await pass(3000);
  expect(guest.view().connection).toBe('live');
});

test('a code that a restarted hub has not heard of yet is found as soon as its host is back', async () => {
  teacher.transport.cut('reset');
  room.hub.kill();
  room.hub.restart();
  const search = await lookUp(teacher.view().code);
  teacher.transport.restore();
  await pass(3000);
  expect(search().sessionId).toBe(room.sessionId);
});

test.each([undefined, 'AAAAAA'])(
  'with the code %s a tablet sees nothing until the teacher lets it in',
  async (code) => {
    const guest = await room.addGuest({ code });
    const frames = overhear(guest);
    play(teacher, 'E>B');
    await pass(15_000);
    expect(guest.view()).toMatchObject({ connection: 'waiting', state: null });
    expect(frames.map(([kind]) => kind)).not.toContain(FRAME.broadcast);
    expect(teacher.view().waiting).toEqual([guest.id]);

    teacher.tablet.answerRequest(guest.id, true);
    await pass();
    guest.crash();
    await guest.boot();
    await pass();
    expect([guest.view().connection, results(guest), teacher.view().waiting]).toEqual(['live', ['E 21-10 B'], []]);
  },
);

test('a tablet that was turned away does not ask again', async () => {
  const guest = await room.addGuest({ code: undefined });
  teacher.tablet.answerRequest(guest.id, false);
  await pass(15_000);
  expect([guest.view().connection, teacher.view().waiting]).toEqual(['declined', []]);
});

test('a removed tablet hears no more, its result is listed, and newcomers need approval', async () => {
  const guest = await room.addGuest();
  const match = start(guest, 'E-B');
  await pass();
  remove(guest);
  await pass();
  const frames = overhear(guest);
  finish(guest, match);
  await pass();
  play(teacher, 'C>D', 2);
  await pass(10_000);
  expect(guest.view()).toMatchObject({ connection: 'removed', pending: 0 });
  expect(frames.map(([kind]) => kind)).not.toContain(FRAME.broadcast);
  expect(listed(teacher)).toEqual(['E 21-10 B: tabletRemoved']);
  expect((await room.addGuest()).view().connection).toBe('waiting');

  decideListed(teacher, true);
  remove(guest, false);
  await pass();
  expect([guest.view().connection, results(guest)]).toEqual(['live', ['E 21-10 B', 'C 21-10 D']]);
  expect(guest.view().rolledBackMatches).toEqual([]);
});

test('no guest is ever sent the code or a key, and one that waits is sent nothing of the session', async () => {
  const other = await room.addGuest();
  const [admitted, waiting] = [await addRogue(room), await addRogue(room, { code: undefined })];
  play(other, 'E>B');
  await pass(5000);
  expect(JSON.stringify(admitted.heard)).toContain('Eson');
  for (const secret of [teacher.view().code, room.key, other.key])
    expect(JSON.stringify(admitted.heard)).not.toContain(secret);
  waiting.send({ type: 'catchUp', round: 2, held: null, resume: null });
  await pass();
  expect(waiting.heard.filter(({ type }) => type !== 'beat')).toMatchObject([
    { status: 'waiting', admissionToken: null },
  ]);
});

test('removing a tablet changes the key of the broadcasts, and the others do not notice', async () => {
  const [guest, witness, removed] = [await room.addGuest(), await addRogue(room), await addRogue(room)];
  remove(removed);
  play(teacher, 'E>B');
  await pass();
  const keysOf = (rogue) => new Set(rogue.heardOf('caughtUp').map(({ groupKey }) => groupKey));
  expect([keysOf(witness).size, keysOf(removed).size]).toEqual([2, 1]);
  expect([guest.view().connection, results(guest)]).toEqual(['live', ['E 21-10 B']]);
});

test('the 65th tablet is told that the session is full, and gets in when one leaves', async () => {
  const guests = [];
  for (let count = 0; count < 65; count += 1) guests.push(await room.addGuest());
  expect(guests.slice(-2).map((guest) => guest.view().connection)).toEqual(['live', 'full']);
  guests[0].tablet.stop();
  await pass(9000);
  expect(guests[64].view().connection).toBe('live');
});

test('guessing codes is limited, without locking out a class that shares the address', async () => {
  const { code } = teacher.view();
  const guess = (address) => Array.from({ length: 25 }, () => directory().findByCode('AAAAAA', address).refusal);
  expect(guess('127.0.0.1').slice(19, 21)).toEqual(['notFound', 'tooManyTries']);
  expect((await room.addGuest()).view().connection).toBe('live');

  guess('198.51.100.7');
  expect(directory().findByCode(code, '198.51.100.7')).toEqual({ refusal: 'tooManyTries' });
  await pass(6000);
  expect(directory().findByCode(code, '198.51.100.7').room.id).toBe(room.sessionId);
});

test('guessing codes on the host itself is limited too', async () => {
  const address = '198.51.100.7';
  for (let count = 0; count < 21; count += 1) (await addRogue(room, { address, code: 'AAAAAA' })).stop();
  expect((await room.addGuest({ address })).view().connection).toBe('waiting');
  expect((await room.addGuest()).view().connection).toBe('live');
});

test('only callers on the same network are shown a session, by name', () => {
  expect(directory().nearby('192.168.1.20')).toEqual([{ id: room.sessionId, name: 'Year 8' }]);
  expect(directory().nearby('198.51.100.7')).toEqual([]);
});

test('a host whose code was taken draws another, and its tablets stay', async () => {
  const guest = await room.addGuest();
  const { code } = teacher.view();
  room.hub.kill();
  room.hub.restart();
  directory().claimCode(directory().open('other'), code, '::1');
  await pass(1000);
  expect(teacher.view()).toMatchObject({ connection: 'live', code: expect.not.stringMatching(code) });
  expect(guest.view().connection).toBe('live');
});

test('claiming codes as a host is no way to guess them', () => {
  const { code } = teacher.view();
  const claim = (guess) => directory().claimCode(directory().open('other'), guess, '198.51.100.7');
  const answers = Array.from({ length: 1000 }, (_, count) => claim(`GUESS${count}`));
  expect([answers.lastIndexOf('held'), claim(code)]).toEqual([299, 'later']);
});

test('the relay forgets a session two hours after its host has gone, and a closed one at once', async () => {
  const guest = await room.addGuest({ key: newKey(room.random.bytes) });
  const { code } = teacher.view();
  teacher.tablet.act('statusChanged', { status: 'closed' });
  await pass();
  expect(directory().roomWithCode(code)).toBeUndefined();
  teacher.tablet.act('statusChanged', { status: 'live' });
  await pass();
  teacher.tablet.stop();
  guest.crash();
  await pass(45_000);
  expect([directory().count(), room.hub.relay().socketCount()]).toEqual([1, 0]);
  await pass(2 * 3600_000);
  expect(directory().count()).toBe(0);
});

test('sockets that one address hoards make way for each other, and for nobody else', async () => {
  const guest = await room.addGuest({ address: '10.0.0.9' });
  const closed = [];
  for (let count = 0; count < 2000; count += 1) {
    const socket = { send() {}, close: () => closed.push(count), backlog: () => 0 };
    room.hub.relay().accept(socket, { role: 'guest', sessionId: `room-${count}`, address: '10.0.0.9' });
  }
  expect([closed.length, closed[0]]).toEqual([2000 - 256, 0]);
  const neighbour = await room.addGuest({ address: '10.0.0.9' });
  expect([guest, neighbour].map(({ view }) => view().connection)).toEqual(['live', 'live']);
});
