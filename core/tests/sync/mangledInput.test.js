import fc from 'fast-check';
import { InputError } from '../../inputError.js';
import { createMemoryStorage } from '../../memoryStorage.js';
import { decide } from '../../session/decide/index.js';
import { holdsTogether, packSession, unpackSession } from '../../session/packing.js';
import { applyEvent } from '../../session/reducer.js';
import { readSaveFile, writeSaveFile } from '../../session/saveFile.js';
import { hostSlot } from '../../sync/host/record.js';
import { decodeForGuest, decodeFromGuest, decodeGreeting } from '../../sync/protocol.js';
import { createClassroom, player } from '../support/classroom.js';
import { mangled, withOnePartChanged } from '../support/mangle.js';
import { play, score, start } from '../support/moves.js';

const RUNS = { seed: 20270111, numRuns: 1000 };

/** A short lesson, with every frame that one guest sent and was sent. */
async function recordedLesson() {
  const room = await createClassroom();
  const guest = await room.addGuest();
  const frames = { up: [], down: [] };
  guest.transport.faults.tamper = (frame, way) => (frame !== '.' && frames[way].push(frame), [frame]);
  guest.transport.cut('reset');
  guest.transport.restore();
  await room.pass(1000);
  const before = room.teacher.state();
  play(guest, 'E>B');
  const matchId = start(guest, 'F-A');
  score(guest, matchId, 3, 2);
  guest.tablet.act('matchMoved', { matchId, courtId: 'court-2' });
  room.teacher.tablet.act('rosterChanged', { players: [player('G')] });
  await room.pass(2500);
  guest.transport.faults.tamper = (frame) => [frame];
  return { room, guest, frames, before };
}

const anyMangled = (frames) => fc.oneof(...frames.map(mangled));

test('a mangled command is unreadable, refused, or leaves a session that can be saved and opened', async () => {
  const { room, guest, frames, before } = await recordedLesson();
  const property = fc.property(anyMangled(frames.up), fc.constantFrom(before, room.teacher.state()), (frame, state) => {
    const command = decodeFromGuest(frame);
    const { event } = command?.payload ? decide(state, command, { actor: guest.id, at: room.clock.now() }) : {};
    const next = event ? applyEvent(state, event) : state;
    expect(unpackSession(JSON.parse(JSON.stringify(packSession(next))))).toEqual(next);
  });
  fc.assert(property, RUNS);
});

test('unreadable frames, either way and on a live socket, change nothing', async () => {
  const { room, guest, frames } = await recordedLesson();
  const state = room.teacher.state();
  const unreadable = {
    up: anyMangled(frames.up).filter((frame) => !decodeFromGuest(frame) && !decodeGreeting(frame)),
    down: anyMangled(frames.down).filter((frame) => !decodeForGuest(frame)),
  };
  for (const [way, arbitrary] of Object.entries(unreadable)) {
    const property = fc.asyncProperty(arbitrary, async (bad) => {
      let sent = false;
      guest.transport.faults.tamper = (frame, at) => (at === way && !sent && (sent = true) ? [bad, frame] : [frame]);
      await room.pass(2500);
      expect(sent).toBe(true);
      expect(room.teacher.state()).toBe(state);
      expect(guest.state()).toEqual(state);
    });
    await fc.assert(property, { ...RUNS, numRuns: 150 });
  }
});

test("a mangled event with the next revision never breaks a guest's copy", async () => {
  const { room, guest, frames } = await recordedLesson();
  const events = frames.down.map((frame) => JSON.parse(frame)).filter(({ payload }) => payload);
  const property = fc.asyncProperty(fc.oneof(...events.map(withOnePartChanged)), async (event) => {
    const frame = JSON.stringify({ ...event, revision: guest.view().confirmed.revision + 1 });
    guest.transport.faults.tamper = (real, way) => (way === 'down' && real === '.' ? [frame, real] : [real]);
    await room.pass(2000);
    expect(holdsTogether(guest.state())).toBe(true);
  });
  await fc.assert(property, { ...RUNS, numRuns: 200 });
});

test('a mangled snapshot is rejected or whole', async () => {
  const { room } = await recordedLesson();
  const property = fc.property(withOnePartChanged(packSession(room.teacher.state())), (packed) => {
    const state = unpackSession(packed);
    expect(state === null || holdsTogether(state)).toBe(true);
  });
  fc.assert(property, RUNS);
});

test('a mangled save file gives a clear error or the very same session', async () => {
  const { room } = await recordedLesson();
  const saved = { key: room.key, code: room.teacher.view().code, state: room.teacher.state() };
  const property = fc.property(mangled(writeSaveFile(saved)), (text) => {
    let opened = saved;
    try {
      opened = readSaveFile(text);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
    expect(opened).toEqual(saved);
  });
  fc.assert(property, RUNS);
});

test('mangled storage gives a clear error or a whole session, and is left as it was', async () => {
  const { room } = await recordedLesson();
  const name = `host/${room.sessionId}`;
  const property = fc.asyncProperty(mangled(room.teacher.disk.entries.get(name)), async (text) => {
    const storage = createMemoryStorage(new Map([[name, text]]));
    const opened = await hostSlot(room.sessionId, { ...room.env, storage })
      .read()
      .catch((error) => error);
    expect(opened instanceof InputError || holdsTogether(opened.state)).toBe(true);
    expect([...storage.entries.values()]).toEqual([text]);
  });
  await fc.assert(property, RUNS);
});
