// The samples under fixtures/saves are what released versions wrote. They must open for good.
import { randomBytes } from 'node:crypto';
import { createMemoryStorage } from '../memoryStorage.js';
import { readSaveFile, writeSaveFile } from '../session/saveFile.js';
import { activePlayers } from '../session/state.js';
import { guestSlot } from '../sync/guest/record.js';
import { hostSlot } from '../sync/host/record.js';
import { fixtureBytes, fixtureJson } from './support/fixtures.js';
import { largeSession } from './support/largeSession.js';

const SESSION_ID = '0b0a6907-7bf4-411f-87d0-0879f1c75215';
const envWith = (entries) => ({ storage: createMemoryStorage(new Map(entries)), randomBytes });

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
    refused: [{ reason: 'playerGone', result: { scoreA: 21, scoreB: 19 } }],
  });
}

test('a save file of version 1 opens whole, also after an editor has added a byte order mark and indented it', () => {
  const text = fixtureBytes('saves/version-1.scorer.json').toString();
  for (const copy of [text, `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}`])
    expectTheSample(readSaveFile(copy).state);
});

test("a teacher's and a guest's storage of version 1 open whole, the queue included", async () => {
  const env = envWith(Object.entries(fixtureJson('saves/version-1.storage.json')));
  const [host, guest] = [await hostSlot(SESSION_ID, env).read(), await guestSlot(SESSION_ID, env).read()];
  expectTheSample(host.state);
  expectTheSample(guest.state);
  expect(guest.extra.queue).toMatchObject([{ type: 'matchSubmitted', payload: { match: { scoreA: 21, scoreB: 8 } } }]);
});

async function storedBytes(size) {
  const { record } = largeSession(size);
  const env = envWith([]);
  await hostSlot('id', env).write(record);
  return Buffer.byteLength(env.storage.entries.get('host/id'));
}

test("twelve classes of 500 results fit in Android's 6 MB, and the largest session in its 2 MB row", async () => {
  expect(12 * (await storedBytes({ players: 36, results: 500 }))).toBeLessThan(1_000_000);
  expect(await storedBytes({ players: 500, results: 10_000 })).toBeLessThan(1_500_000);
});

test('the largest session comes back from its file unchanged, and a file over 10 MB is refused', () => {
  const { key, record } = largeSession({ players: 500, results: 10_000 });
  const saved = { key, code: record.extra.code, state: record.state };
  expect(readSaveFile(writeSaveFile(saved))).toEqual(saved);
  expect(() => readSaveFile(' '.repeat(10_000_001))).toThrow('over 10 MB');
});
