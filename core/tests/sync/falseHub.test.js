// Scenario 36 of docs/sync.md: the host drops, and another hub claims the session's id.
import { changesSince } from '../../session/changes.js';
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { NO_BYTES, bytesOfText, joinBytes } from '../../sync/wire/bytes.js';
import { createChannel } from '../../sync/wire/channel.js';
import { DENIALS, FRAME, PULSE, denialOf, frameOf } from '../../sync/wire/envelope.js';
import { readGuestHandshake } from '../../sync/wire/guestHandshake.js';
import { FROM_GUEST, packChanges } from '../../sync/wire/messages.js';
import { packMessage } from '../../sync/wire/packing.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { fixtureJson } from '../support/fixtures.js';
import { play, results } from '../support/moves.js';

const GUESSED_KEY = 'f'.repeat(32);
const CHALLENGE = new Uint8Array(8);
let room;
afterEach(() => expect(room.errors).toEqual([]));

/**
 * Connects a guest to a hub that does as `answer(handshake, hub)` says. The hub keeps the `frames` that it is sent,
 * and the `messages` that it can read.
 */
function connectToFalseHub(guest, answer, challenge = CHALLENGE) {
  let listener = null;
  let sockets = 0;
  function emit(event) {
    const socket = sockets;
    room.clock.setTimeout(() => socket === sockets && listener(event), 1);
  }
  const hub = { frames: [], messages: [], channel: null, send: (frame) => emit({ type: 'frame', frame }) };
  guest.tablet.connect({
    onEvent: (callback) => (listener = callback),
    connect() {
      emit({ type: 'open' });
      hub.send(frameOf(FRAME.challenge, challenge));
    },
    send(frame) {
      hub.frames.push(frame);
      if (frame[0] === FRAME.handshake) answer(frame.subarray(1), hub);
      if (frame[0] === FRAME.message) hub.messages.push(hub.channel?.receive(frame.subarray(1)));
    },
    close: () => (sockets += 1),
    probe(callback) {
      const timer = room.clock.setTimeout(() => callback('answered'), 1);
      return () => room.clock.clearTimeout(timer);
    },
  });
  return hub;
}

/** Admits the guest, says that its commands were counted, and gives it a snapshot from far in the future. */
function lies() {
  const real = room.teacher.state();
  const state = { ...real, epoch: 99, revision: 9999, session: { ...real.session, name: 'Forged' } };
  const now = room.clock.now();
  const snapshot = { from: null, changes: packChanges(changesSince(state, null)), epochProof: GUESSED_KEY };
  const group = { groupKey: GUESSED_KEY, groupCount: 0, away: 0, tapNumber: 9999 };
  return [
    { type: 'admission', status: 'admitted', now, resumedFrom: now, admissionToken: null },
    { type: 'verdicts', revision: 0, refusals: [null] },
    ...[1, 2, 3, 4, 5, 6].map((round) => ({ type: 'caughtUp', round, ...snapshot, ...group })),
  ];
}

/** Answers as a host answers a newcomer, which takes no secret, whichever kind of handshake the guest began. */
function posesAsHost(handshake, hub) {
  const publicKey = handshake.subarray(handshake[0] === 1 ? 13 : 1).subarray(0, 32);
  const asked = { key: GUESSED_KEY, sessionId: room.sessionId, challenge: CHALLENGE };
  const { message, ciphers } = readGuestHandshake({ ...asked, message: joinBytes([0], publicKey) }, room.env).reply();
  const write = (fragment) => hub.send(frameOf(FRAME.message, fragment));
  hub.channel = createChannel({ ciphers, incoming: FROM_GUEST, write });
  hub.send(frameOf(FRAME.handshake, message));
  lies().forEach((lie) => hub.channel.send(lie));
}

function skipsTheHandshake(_handshake, hub) {
  hub.send(frameOf(FRAME.handshake, NO_BYTES));
  for (const lie of lies()) {
    for (const kind of [FRAME.message, FRAME.broadcast, FRAME.hubMessage]) hub.send(frameOf(kind, packMessage(lie)));
    hub.send(bytesOfText(JSON.stringify(lie)));
  }
  hub.send(PULSE);
}

function reflects(handshake, hub) {
  for (const from of [0, 13]) hub.send(frameOf(FRAME.handshake, handshake.subarray(from)));
}

const TRICKS = [
  ['poses as the host', posesAsHost],
  ['skips the handshake', skipsTheHandshake],
  ["sends the guest's handshake back", reflects],
  ...DENIALS.map((reason) => [`denies it as "${reason}"`, (_handshake, hub) => hub.send(denialOf(reason))]),
];

const newClassroom = async (setup) => (room = await createClassroom({ hasRealCurve: true, ...setup }));

async function admittedToday() {
  await newClassroom();
  const guest = await room.addGuest();
  await room.pass();
  guest.transport.cut('reset');
  play(guest, 'E>B');
  return { guest, expectedResults: ['E 21-10 B'] };
}

/** It has not met its host since the upgrade, and has no code. */
async function admittedUnderFormat1() {
  const { guestKey, ...entries } = fixtureJson('saves/version-1.mid-lesson.json');
  const [keyName, key] = Object.entries(entries).find(([name]) => name.startsWith('key.'));
  const storage = createMemoryStorage(new Map(Object.entries(entries)));
  await newClassroom({
    saved: { key, record: await createSessionStorage('host', keyName.slice(4), { storage }).read() },
  });
  room.hub.kill();
  const guest = await room.addGuest({ key: guestKey, code: undefined, stored: entries });
  return { guest, expectedResults: ['E 21-10 B', 'F 21-7 E'] };
}

function holdingsOf(guest) {
  const { state, confirmed, pending, queuedResults, rolledBackMatches } = guest.view();
  return { state, confirmed, pending, queuedResults, rolledBackMatches, disk: new Map(guest.disk.entries) };
}

async function expectUnmoved({ guest, expectedResults }, answer, challenge) {
  await room.pass(1000);
  const before = holdingsOf(guest);
  const connections = new Set();
  const stopWatching = guest.tablet.subscribe(() => connections.add(guest.view().connection));
  const hub = connectToFalseHub(guest, answer, challenge);
  await room.pass(12_000);
  stopWatching();

  expect(before.queuedResults).toBeGreaterThan(0);
  expect(holdingsOf(guest)).toEqual(before);
  expect(['connecting', 'offline', 'unreachable', 'outdated', 'full']).toEqual(
    expect.arrayContaining([...connections]),
  );
  // It sends handshakes and no message. Each has its public id, and the rest cannot be read without the session's key.
  const handshakes = hub.frames.filter(([kind]) => kind !== FRAME.pulse);
  expect(new Set(handshakes.map((frame) => Buffer.from(frame.subarray(0, 14)).toString('hex')))).toEqual(
    new Set([`0601${guest.id}`]),
  );
  const asked = { sessionId: room.sessionId, challenge: challenge ?? CHALLENGE, message: handshakes[0].subarray(1) };
  expect(readGuestHandshake({ ...asked, key: GUESSED_KEY }, room.env)).toBeNull();
  const names = room.teacher.state().players.map(({ lastName }) => lastName);
  const secrets = [guest.key, room.key, room.teacher.view().code, ...names];
  expect(secrets.filter((secret) => Buffer.concat(hub.frames).includes(secret))).toEqual([]);

  room.hub.restart();
  guest.tablet.connect(room.hub.transport());
  await room.pass(5000);
  expect([results(room.teacher), allAgree(room.teacher, [guest])]).toEqual([expectedResults, true]);
}

describe.each([
  ['today', admittedToday],
  ['under save format 1', admittedUnderFormat1],
])('36: a tablet admitted %s gives and believes nothing, and returns to its host, after a hub that', (_, admitted) => {
  test.each(TRICKS)('%s', async (_trick, answer) => expectUnmoved(await admitted(), answer));
});

test('36: a hub that plays back what the real host once said, challenge and all, is not believed', async () => {
  await newClassroom();
  const guest = await room.addGuest();
  const recorded = [];
  guest.transport.cut('reset');
  guest.transport.restore();
  guest.transport.faults.tamper = (frame, way) => {
    if (way === 'down') recorded.push(frame);
    return [frame];
  };
  play(guest, 'F>A');
  await room.pass(1000);
  guest.transport.cut('reset');
  play(guest, 'E>B');
  const [challenge, ...answers] = recorded;
  const playsBack = (_handshake, hub) => answers.forEach(hub.send);
  await expectUnmoved({ guest, expectedResults: ['F 21-10 A', 'E 21-10 B'] }, playsBack, challenge.subarray(1));
});

// It shares no secret with its host yet, which is why the app takes it only to the hub that its user picked.
test('a tablet that was never admitted trusts the hub that it is sent to, with the code and its own key', async () => {
  await newClassroom();
  room.hub.kill();
  const guest = await room.addGuest();
  expect(guest.tablet.knowsItsHost()).toBe(false);
  const hub = connectToFalseHub(guest, posesAsHost);
  await room.pass(100);
  expect(hub.messages[0]).toEqual({
    ...{ type: 'join', key: guest.key, code: room.teacher.view().code },
    ...{ instanceId: expect.any(String), attempt: 1, time: 0, round: 1, held: null, resume: null, taps: [] },
  });
  expect(guest.state().session.name).toBe('Forged');
});
