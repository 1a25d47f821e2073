import { newKey } from '../../ids.js';
import { deviceOf } from '../../session/state.js';
import { newHostRecord } from '../../sync/host/record.js';
import { createClassroom } from '../support/classroom.js';
import { decideListed, finish, listed, play, results, start } from '../support/moves.js';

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

test('the code alone admits a tablet at once and for good, and an unknown one is not found', async () => {
  const guest = await room.addGuest({ sessionId: undefined });
  expect(guest.view().connection).toBe('live');
  room.hub.kill();
  room.hub.restart();
  await pass(1000);
  expect(guest.view().connection).toBe('live');
  expect((await room.addGuest({ sessionId: undefined, code: 'AAAAAA' })).view().connection).toBe('notFound');
});

test.each([undefined, 'AAAAAA'])(
  'with the code %s a tablet sees nothing until the teacher lets it in',
  async (code) => {
    const guest = await room.addGuest({ code });
    const frames = overhear(guest);
    play(teacher, 'E>B');
    await pass(15_000);
    expect(guest.view()).toMatchObject({ connection: 'waiting', state: null });
    expect(new Set(frames)).toEqual(new Set(['.', '{"type":"awaitingApproval"}']));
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
  expect(frames.join()).not.toMatch(/snapshot|matchS|beat/);
  expect(listed(teacher)).toEqual(['E 21-10 B: tabletRemoved']);
  expect((await room.addGuest()).view().connection).toBe('waiting');

  decideListed(teacher, true);
  remove(guest, false);
  await pass();
  expect([guest.view().connection, results(guest)]).toEqual(['live', ['E 21-10 B', 'C 21-10 D']]);
  expect(guest.view().stranded).toEqual([]);
});

test('no guest is ever sent the code or a key', async () => {
  const [guest, other] = [await room.addGuest(), await room.addGuest()];
  const frames = overhear(guest);
  guest.transport.cut('reset');
  guest.transport.restore();
  play(other, 'E>B');
  await pass(5000);
  expect(frames.join()).toContain('snapshot');
  for (const secret of [teacher.view().code, room.key, other.key, guest.key])
    expect(frames.join()).not.toContain(secret);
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
  expect((await room.addGuest({ address: '198.51.100.7' })).view().connection).toBe('waiting');
  await pass(6000);
  expect(directory().findByCode(code, '198.51.100.7').room.id).toBe(room.sessionId);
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
  directory().claimCode(
    directory().reserve(newHostRecord('Other', room.env).record.state.session.id, '::1').room,
    code,
  );
  await pass(1000);
  expect(teacher.view()).toMatchObject({ connection: 'live', code: expect.not.stringMatching(code) });
  expect(guest.view().connection).toBe('live');
});

test('the relay forgets a session that nobody is connected to', async () => {
  const guest = await room.addGuest({ key: newKey(room.random.bytes) });
  teacher.tablet.stop();
  await pass();
  expect(directory().count()).toBe(1);
  guest.crash();
  await pass(45_000);
  expect([directory().count(), room.hub.relay().socketCount()]).toEqual([0, 0]);
});
