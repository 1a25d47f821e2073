import fc from 'fast-check';
import { InputError } from '../../inputError.js';
import { applyChanges, changesSince } from '../../session/changes.js';
import { decide } from '../../session/decide/index.js';
import { applyEvent } from '../../session/reducer.js';
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { readSaveFile, writeSaveFile } from '../../storage/saveFile.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { packChanges, unpackChanges } from '../../sync/wire/messages.js';
import { packMessage, unpackMessage } from '../../sync/wire/packing.js';
import { allAgree, createClassroom, player } from '../support/classroom.js';
import { fixtureJson } from '../support/fixtures.js';
import { mangled, withOnePartChanged } from '../support/mangle.js';
import { play, score, start } from '../support/moves.js';
import { madeUpSubmission } from '../support/rogue.js';
import { expectSound } from '../support/soundness.js';

const RUNS = { seed: 20270111, numRuns: 1000 };

/** A short lesson with a result, a listed one, a live match and a late arrival. */
async function shortLesson() {
  const room = await createClassroom({ pools: [{ id: 'pool', name: 'A' }] });
  const guest = await room.addGuest();
  const before = room.teacher.state();
  play(guest, 'E>B');
  await room.pass();
  room.teacher.tablet.act('matchSubmitted', madeUpSubmission('odd', { reopenCount: 9 }));
  const matchId = start(guest, 'F-A');
  score(guest, matchId, 3, 2);
  room.teacher.tablet.act('rosterChanged', { players: [player('G', 'pool')] });
  await room.pass(2500);
  return { room, guest, before, matchId, after: room.teacher.state() };
}

test('a mangled command is unreadable, refused, or leaves a sound session that can be saved and opened', async () => {
  const { room, guest, before, after, matchId } = await shortLesson();
  const submission = { ...madeUpSubmission('new', { playerAId: 'H' }), players: [player('H')] };
  const commands = [
    { type: 'matchStarted', payload: { match: madeUpSubmission('new', { courtId: 'court-3' }).match } },
    { type: 'matchSubmitted', payload: madeUpSubmission('new') },
    { type: 'matchSubmitted', payload: submission },
    { type: 'matchMoved', payload: { matchId, courtId: 'court-2' } },
    {
      type: 'resultsOffered',
      payload: {
        results: [{ ...after.history[0], playerAId: 'H', submissionId: 'new', reason: null }],
        players: [player('H')],
      },
    },
  ];
  const saved = room.teacher.tablet.toSaved();
  const property = fc.property(
    fc.oneof(...commands.map(withOnePartChanged)),
    fc.constantFrom(before, after),
    (unchecked, state) => {
      const command = checkedMessage(COMMANDS, unchecked);
      const { event } = command
        ? decide(state, command, { actor: guest.id, at: room.clock.now(), now: room.clock.now() })
        : {};
      const listed = event ? applyEvent(state, event) : state;
      const places = listed.refused.map((_, place) => place);
      const next = applyEvent(listed, { type: 'refusalsDecided', payload: { places, counted: true } });
      for (const outcome of [listed, next]) {
        expectSound(outcome);
        expect(readSaveFile(writeSaveFile({ ...saved, state: outcome })).state).toEqual(outcome);
      }
    },
  );
  fc.assert(property, RUNS);
});

test.each(['up', 'down'])('a frame of noise going %s on a live socket changes nothing', async (way) => {
  const { room, guest, after } = await shortLesson();
  const noise = fc
    .tuple(fc.nat(15), fc.uint8Array({ maxLength: 100 }))
    .map(([kind, body]) => Uint8Array.from([kind, ...body]));
  const property = fc.asyncProperty(noise, async (bad) => {
    let sent = false;
    guest.transport.faults.tamper = (frame, at) => (at === way && !sent && (sent = true) ? [bad, frame] : [frame]);
    await room.pass(2500);
    expect([sent, room.errors]).toEqual([true, []]);
    expect(room.teacher.state()).toBe(after);
    expect(guest.state()).toEqual(after);
  });
  await fc.assert(property, { ...RUNS, numRuns: 150 });
  guest.transport.cut('reset');
  guest.transport.restore();
  await room.clock.until(() => allAgree(room.teacher, [guest]), 30_000);
});

test('mangled bytes are a message or are not, and never throw or swell', () => {
  const sound = packMessage({ type: 'commands', commands: [madeUpSubmission('one'), madeUpSubmission('two')] });
  const property = fc.property(fc.nat(sound.length - 1), fc.nat(255), fc.nat(sound.length), (place, byte, length) => {
    const message = unpackMessage(sound.map((old, index) => (index === place ? byte : old)).subarray(0, length), 2000);
    expect(JSON.stringify(message).length).toBeLessThan(6000);
  });
  fc.assert(property, RUNS);
  expect(unpackMessage(packMessage({ type: 'bomb', filler: 'x'.repeat(5_000_000) }), 64_000)).toBeNull();
});

test.each([
  ['snapshot', () => null],
  ['catch-up', (before) => before],
])('a mangled %s is rejected or sound', async (_, heldOf) => {
  const { before, after } = await shortLesson();
  const held = heldOf(before);
  const packed = packChanges(changesSince(after, held));
  expect(applyChanges(held, unpackChanges(packed))).toEqual(after);
  const property = fc.property(withOnePartChanged(packed), (changes) => {
    const state = applyChanges(held, unpackChanges(changes));
    if (state) expectSound(state);
  });
  fc.assert(property, { ...RUNS, numRuns: 3000 });
});

test('a mangled save file gives a clear error or the very same session', async () => {
  const saved = (await shortLesson()).room.teacher.tablet.toSaved();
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

const formatOne = () =>
  Object.entries(fixtureJson('saves/version-1.mid-lesson.json')).filter(([key]) => key.includes('/'));
async function formatTwo() {
  const { room, guest } = await shortLesson();
  return [...room.teacher.disk.entries, ...guest.disk.entries];
}

test.each([
  [1, formatOne],
  [2, formatTwo],
])(
  'mangled storage of format %i gives a clear error or a sound session, and is left as it was',
  async (_, entriesOf) => {
    const entries = await entriesOf();
    const damage = fc.oneof(...entries.map(([key, text]) => fc.tuple(fc.constant(key), mangled(text))));
    const property = fc.asyncProperty(damage, async ([key, text]) => {
      const [role, sessionId] = key.split('/');
      const storage = createMemoryStorage(new Map([...entries, [key, text]]));
      const opened = await createSessionStorage(role, sessionId, { storage })
        .read()
        .catch((error) => error);
      if (opened instanceof Error && !(opened instanceof InputError)) throw opened;
      if (opened.state) expectSound(opened.state);
      expect(storage.entries).toEqual(new Map([...entries, [key, text]]));
    });
    await fc.assert(property, { ...RUNS, numRuns: 3000 });
  },
);
