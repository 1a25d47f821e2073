// The samples under fixtures/saves are what released versions wrote. They must open for good.
import { randomBytes } from 'node:crypto';
import { InputError } from '../inputError.js';
import { dateOf } from '../session/calendar.js';
import { activePlayers, countedResults } from '../session/state.js';
import { DamagedSaveError } from '../storage/errors.js';
import { createMemoryStorage } from '../storage/memoryStorage.js';
import { readSaveFile, writeSaveFile } from '../storage/saveFile.js';
import { createSessionStorage } from '../storage/sessionStorage.js';
import { allAgree, createClassroom } from './support/classroom.js';
import { fixtureBytes, fixtureJson } from './support/fixtures.js';
import { largeSession, savedOf } from './support/largeSession.js';
import { board, listed, play, points, results } from './support/moves.js';

const SESSION_ID = '0b0a6907-7bf4-411f-87d0-0879f1c75215';
const storageWith = (entries) => createMemoryStorage(new Map(Object.entries(entries)));
const open = (role, storage, id = SESSION_ID) => createSessionStorage(role, id, { storage, randomBytes });
const sizeOf = ({ entries }) => [...entries.values()].map((text) => Buffer.byteLength(text));
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

function expectTheSample(state) {
  expect(activePlayers(state).map(({ firstName, points }) => `${firstName} ${points}`)).toEqual([
    'Finn 1027',
    'Zoé 1023',
    'Ben 1000',
    'Ada 992',
    'Eve 973',
  ]);
  expect(state).toMatchObject({
    session: { name: 'Year 8 badminton', mode: 'bonusRace', format: 'challenger', basePoints: 20, gapFactor: 1.5 },
    pools: [{ name: 'A' }],
    plan: [{ number: 1 }, { number: 2 }, { number: 3 }],
    live: [{ scoreA: 7, scoreB: 5, bonusA: 'offensive', contractA: 15 }],
    refused: [{ reason: 'playerGone', scoreA: 21, scoreB: 19, submissionId: 'g5Wz7GhfX' }],
  });
  const lessons = [state.session, ...countedResults(state), ...state.live].map(({ lesson }) => lesson);
  expect(new Set(lessons)).toEqual(new Set([1]));
  expect(dateOf(state, state.history[0].endedAt)).toBe(1799658200042);
}

describe('format 1', () => {
  const stored = fixtureJson('saves/version-1.storage.json');
  const guestTaps = `guest/${SESSION_ID}/taps`;

  test('a save file opens whole, also after an editor has added a byte order mark and indented it', () => {
    const text = fixtureBytes('saves/version-1.scorer.json').toString();
    for (const copy of [text, `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}`])
      expectTheSample(readSaveFile(copy).state);
  });

  test.each(['host', 'guest'])(
    "a %s's storage opens whole, and is the same once written in today's format",
    async (role) => {
      const storage = storageWith(stored);
      const record = await open(role, storage).read();
      expectTheSample(record.state);
      expect(Object.fromEntries(storage.entries)).toEqual(stored);
      await open(role, storage).write(record);
      expect(storage.entries.get(`${role}/${SESSION_ID}`)).toMatch(/^{"version":2,/);
      expect(await open(role, storage).read()).toEqual(record);
    },
  );

  test('the old copy, with its queue, stands if the new one cannot be written', async () => {
    const storage = { ...storageWith(stored), set: () => Promise.reject(new Error('full')) };
    const writer = open('guest', storage);
    await expect(writer.write(await writer.read())).rejects.toThrow('The storage failed');
    const { queue } = (await open('guest', storage).read()).localState;
    expect(queue).toMatchObject([{ type: 'matchSubmitted', payload: { match: { scoreA: 21, scoreB: 8 } } }]);
  });

  test('a queue is kept when only the scores beside it are damaged', async () => {
    const storage = storageWith({ ...stored, [guestTaps]: stored[guestTaps].replace('[7,5]', '[7]') });
    expect((await open('guest', storage).read()).localState).toMatchObject({ queue: [{}], lostRecentChanges: true });
  });

  test('a queue that cannot be read is set aside, and the tablet says so until that has been seen', async () => {
    const damaged = stored[guestTaps].slice(0, 300);
    const storage = storageWith({ ...stored, [guestTaps]: damaged });
    const writer = open('guest', storage);
    await writer.write(await writer.read());
    expect(storage.entries.get(`guest/${SESSION_ID}/damaged`)).toBe(damaged);
    expect((await open('guest', storage).read()).localState.lostRecentChanges).toBe(true);
  });

  test('a class that is upgraded in mid-lesson carries on: the guest is still admitted, and all that it held arrives', async () => {
    const { guestKey, ...entries } = fixtureJson('saves/version-1.mid-lesson.json');
    const [keyName, key] = Object.entries(entries).find(([name]) => name.startsWith('key.'));
    const record = await open('host', storageWith(entries), keyName.slice(4)).read();
    const room = await createClassroom({ saved: { key, record } });
    const guest = await room.addGuest({ key: guestKey, code: undefined, stored: entries });
    await room.pass(2000);
    expect([results(room.teacher), listed(room.teacher), board(room.teacher)]).toEqual([
      ['E 21-10 B', 'F 21-7 E'],
      ['D 21-5 C: missingFromCopy'],
      ['court-5: C 4-2 D'],
    ]);
    expect(guest.view().rolledBackMatches).toMatchObject([
      { match: { scoreA: 15, scoreB: 9 }, players: [{ lastName: 'Unknown player' }, { lastName: 'Ason' }] },
    ]);
    expect([allAgree(room.teacher, [guest]), room.errors]).toEqual([true, []]);
  });
});

describe('format 2', () => {
  test('a save file opens whole', () => {
    const { state } = readSaveFile(fixtureBytes('saves/version-2.scorer.json').toString());
    expect(activePlayers(state).map(({ id, points }) => `${id} ${points}`)).toEqual([
      'E 1013',
      'F 1013',
      'C 1000',
      'D 1000',
      'A 987',
      'B 987',
    ]);
    expect(state).toMatchObject({
      history: [{ isEdited: false }, { courtId: null, isEdited: true, scoreB: 18 }, { status: 'deleted' }],
      live: [{ scoreA: 4, scoreB: 2 }],
      breaks: [{ to: expect.any(Number) }],
    });
  });

  test('a class carries on from its storage in mid-lesson, with the guest’s queue', async () => {
    const { guestKey, ...entries } = fixtureJson('saves/version-2.mid-lesson.json');
    const [keyName, key] = Object.entries(entries).find(([name]) => name.startsWith('key.'));
    const record = await open('host', storageWith(entries), keyName.slice(4)).read();
    const room = await createClassroom({ saved: { key, record } });
    const guest = await room.addGuest({ key: guestKey, code: undefined, stored: entries });
    await room.pass(2000);
    expect([results(guest), board(guest)]).toEqual([['E 21-10 B', 'F 21-18 A', 'D 21-5 C'], ['court-2: A 4-2 B']]);
    expect([points(guest).D, allAgree(room.teacher, [guest]), room.errors]).toEqual([1011, true, []]);
  });
});

test('storage of a newer format is refused by name, and is not taken for damaged', async () => {
  const error = await open('host', storageWith({ [`host/${SESSION_ID}`]: '{"version":3}' }))
    .read()
    .catch((thrown) => thrown);
  expect([error instanceof InputError, error instanceof DamagedSaveError, error.message]).toEqual([
    true,
    false,
    expect.stringContaining('newer version'),
  ]);
});

test("a guest's results never depend on the key that taps rewrite", async () => {
  const room = await createClassroom();
  const guest = await room.addGuest();
  guest.transport.cut('reset');
  for (const pair of ['E>B', 'F>A']) await room.pass().then(() => play(guest, pair));
  await room.pass();
  guest.crash();
  guest.disk.entries.set(`guest/${room.sessionId}/taps`, '{"version":2,"sta');
  await guest.boot();
  expect(guest.view()).toMatchObject({ queuedResults: 2, lostRecentChanges: true });
});

test('a save that is cut off at any write leaves the session as it was before or after', async () => {
  const [before, after] = [250, 460].map((count) => largeSession({ players: 36, results: count, seed: count }).record);
  const outcomes = new Set();
  for (let allowed = 0; allowed < 9; allowed += 1) {
    const storage = createMemoryStorage();
    await open('host', storage).write(before);
    let left = allowed;
    const limited =
      (write) =>
      (...parts) =>
        (left -= 1) < 0 ? Promise.reject(new Error('off')) : write(...parts);
    const failing = { ...storage, set: limited(storage.set), remove: limited(storage.remove) };
    const hasFailed = await open('host', failing)
      .write(after)
      .then(
        () => false,
        () => true,
      );
    const found = await open('host', storage).read();
    expect(hasFailed ? [before, after] : [after]).toContainEqual(found);
    outcomes.add(found.state.history.length);
  }
  expect([...outcomes]).toEqual([250, 460]);
});

test('a result costs as much to save in a long session as in a short one, and old pages do not pile up', async () => {
  const bytesFor = async (count) => {
    const { teacher, pass } = await createClassroom({ saved: largeSession({ players: 36, results: count }) });
    const { history } = teacher.state();
    for (const scoreB of [1, 2, 3]) {
      teacher.bytesWritten = 0;
      teacher.tablet.act('matchEdited', { matchId: history.at(-120).id, scoreA: 21, scoreB });
      await pass();
    }
    expect(teacher.disk.entries.size).toBeLessThanOrEqual(count / 100 + 2);
    return teacher.bytesWritten;
  };
  expect(await bytesFor(5050)).toBeLessThan(1.2 * (await bytesFor(250)));
});

test("twelve classes of 500 results, or the largest session, fit in a browser's 5 MB, in rows that Android can read", async () => {
  const [usual, largest] = [createMemoryStorage(), createMemoryStorage()];
  await open('host', usual).write(largeSession({ players: 36, results: 500 }).record);
  await open('host', largest).write(largeSession({ players: 500, results: 10_000 }).record);
  expect(12 * sum(sizeOf(usual))).toBeLessThan(1_000_000);
  expect(sum(sizeOf(largest))).toBeLessThan(2_000_000);
  expect(Math.max(...sizeOf(largest))).toBeLessThan(100_000);
});

test('the largest session comes back from its file unchanged, and a file over 10 MB is refused', () => {
  const saved = savedOf(largeSession({ players: 500, results: 10_000 }));
  expect(readSaveFile(writeSaveFile(saved))).toEqual(saved);
  expect(() => readSaveFile(' '.repeat(10_000_001))).toThrow('over 10 MB');
});
