import { fixtureBytes, fixtureJson } from '../core/tests/support/fixtures.js';
import { openLargeSession } from './support/saveFiles.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, press, text } = ui;
const sample = fixtureBytes('saves/version-1.scorer.json').toString();
let page;
beforeEach(async () => (page = await gym.teacher()));

const open = (content) => ui.upload(page, 'Open a save file', ui.textFile(content, 'class.scorer.json'));
const stored = () => page.evaluate(() => ({ ...localStorage }));

test('a damaged, newer or foreign file gets a clear message and changes nothing', async () => {
  await text(page, 'No class yet').waitFor();
  const before = await stored();
  for (const [content, message] of [
    [sample.slice(0, 900), 'This file is damaged'],
    [sample.replace('"version":1', '"version":3'), 'newer version of the app'],
    ['Ito,Iris', 'not a saved session'],
  ]) {
    await open(content);
    await expectShown(text(page, message));
  }
  expect(await stored()).toEqual(before);
});

test('opening a file over a newer copy undoes nothing', async () => {
  await ui.startSampleClass(page);
  await press(page, 'Save');
  const { bytes } = await ui.download(page, 'Save file');
  await ui.playMatch(page, 1, 'Eve', 'Ben');
  await press(page, 'Home');
  await open(bytes);
  await expectSoon(() => ui.feed(page), ['Eve Egan +13 3–1 Ben Baird −13']);
});

test('Home renames and deletes sessions, and a damaged save neither blocks the others nor is overwritten', async () => {
  await open(sample);
  await press(page, 'Home');
  await page.evaluate(() => localStorage.setItem('host/broken', '{"version":1,"sess'));
  await page.reload();
  await press(page, 'Rename Year 8 badminton');
  await ui.field(page, 'Name').fill('Year 9');
  await press(page, 'Rename');
  await expectSoon(
    () => ui.rowsOf(page, 'session-row'),
    [expect.stringContaining('Year 9'), expect.stringContaining('damaged')],
  );
  await press(page, 'Delete Year 9');
  await press(page, 'Delete session');
  await expectSoon(() => byId(page, 'session-row').count(), 1);
  const left = Object.entries(await stored()).filter(([key]) => /^(host|key)/.test(key));
  expect(left).toEqual([['host/broken', '{"version":1,"sess']]);
});

test("twelve classes of 500 results fit in the browser's storage", async () => {
  for (let seed = 1; seed <= 12; seed += 1) {
    await openLargeSession(page, { players: 36, results: 500, seed });
    await press(page, 'Home');
  }
  await page.reload();
  await expectSoon(() => ui.rowsOf(page, 'session-row'), Array(12).fill(expect.stringContaining('500 results')));
});

test('a guest cannot delete a session that still holds results to send', async () => {
  const guest = await gym.guest(await ui.startSampleClass(page));
  guest.wifi.cut('reset');
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  await press(guest, 'Home');
  await expectShown(text(guest, '1 result still to send'));
  expect(await ui.button(guest, 'Delete Sample class').count()).toBe(0);
  guest.wifi.restore();
  await expectSoon(() => byId(page, 'result-row').count(), 1);
  await expectShown(text(guest, '24 players · 1 result'));
});

test('a queue drains after a reload on Home, and a second tab on Home leaves a running one alone', async () => {
  const guest = await gym.guest(await ui.startSampleClass(page));
  page.wifi.cut('reset');
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  const second = await guest.context().newPage();
  await second.goto('/');
  await expectShown(text(second, '1 result still to send'));
  await ui.playMatch(guest, 1, 'Finn', 'Ada');
  await second.close();
  await guest.goto('/');
  await expectShown(text(guest, '2 results still to send'));
  page.wifi.restore();
  await expectSoon(() => byId(page, 'result-row').count(), 2);
  await expectShown(text(guest, '24 players · 2 results'));
});

test("a guest's format 1 queue is kept, and one that is damaged is not lost without a word", async () => {
  const stored = fixtureJson('saves/version-1.storage.json');
  const [head, taps] = Object.keys(stored).filter((key) => key.startsWith('guest/'));
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    [head]: stored[head],
    [taps]: stored[taps],
  });
  await page.reload();
  await expectShown(text(page, '1 result still to send'));

  const other = await gym.teacher();
  await other.evaluate((entries) => Object.assign(localStorage, entries), {
    [head]: stored[head],
    [taps]: stored[taps].slice(0, 200),
  });
  await other.goto(`/session/${head}/board`);
  await expectShown(text(other, 'Part of this tablet’s save was damaged'));
  await press(other, 'OK');
  await expectGone(text(other, 'was damaged'));
});
