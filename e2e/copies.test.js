import { sessionIdOf } from '../core/ids.js';
import { fixtureBytes, fixtureJson } from '../core/tests/support/fixtures.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, press, text } = ui;
const EVE_BEATS_BEN = 'Eve Egan +13 3–1 Ben Baird −13';

const linkPath = () => gym.backend.linkPath();
const copies = (page) => ui.rowsOf(page, 'copy-row');
const expectCopies = (page, ...rows) =>
  expectSoon(
    () => copies(page),
    rows.map((row) => expect.stringContaining(row)),
  );

async function openLink() {
  await expectSoon(linkPath, expect.stringMatching(/^\/teacher#./));
  return gym.visitor(linkPath());
}

async function moveServer() {
  await gym.backend.kill();
  await gym.restartBackend({ port: 0 });
}

test('with the storage wiped and the server killed and moved, the session comes back whole through the link', async () => {
  const teacher = await gym.teacher();
  const code = await ui.startSampleClass(teacher);
  await ui.playMatch(await gym.guest(code), 1, 'Eve', 'Ben');
  await ui.playMatch(teacher, 2, 'Finn', 'Ada');
  await expectSoon(() => byId(teacher, 'result-row').count(), 2);
  const before = { ranking: await ui.ranking(teacher), feed: await ui.feed(teacher), link: linkPath() };
  await expectCopies(await openLink(), '24 players · 2 results');
  await teacher.context().close();
  await moveServer();

  const page = await openLink();
  await text(page, 'Sample class').click();
  expect(await byId(page, 'session-code').innerText()).toBe(code);
  expect({ ranking: await ui.ranking(page), feed: await ui.feed(page), link: linkPath() }).toEqual(before);
  expect(page.url()).not.toContain('#');
  await expectShown(text(page, 'Sharing'));
  expect(await text(page, 'Opened from a file').count()).toBe(0);
  await ui.playMatch(await gym.guest(code), 1, 'Cleo', 'Dev');
  await expectSoon(() => byId(page, 'result-row').count(), 3);
});

test('a session is copied from Setup on, outlives its deletion, and can be downloaded and deleted', async () => {
  const [teacher, page] = [await gym.teacher(), await openLink()];
  await expectShown(text(page, 'No copies yet'));
  await press(teacher, 'Try a sample class');
  await expectCopies(page, 'Sample class 24 players · 0 results · Copied');
  await press(teacher, 'Home');
  await press(teacher, 'Delete Sample class');
  await expectShown(text(teacher, 'Any copy on the server stays'));
  await press(teacher, 'Delete session');

  const { name, bytes } = await ui.download(page, 'Download Sample class');
  await press(page, 'Delete Sample class');
  await press(page, 'Delete copy');
  await expectShown(text(page, 'No copies yet'));
  await ui.upload(teacher, 'Open a save file', ui.textFile(bytes, name));
  await expectShown(text(teacher, '24 players'));
  await expectShown(text(teacher, 'Opened from a file saved'));
});

test('without the link nothing is listed', async () => {
  await ui.startSampleClass(await gym.teacher());
  await expectCopies(await openLink(), 'Sample class');
  for (const path of ['/teacher', `${linkPath().slice(0, -4)}`, '/teacher#0123456789abcdef0123456789abcdef']) {
    const page = await gym.visitor(path);
    await expectShown(text(page, 'This is not the whole of the teacher’s link'));
    expect(await copies(page)).toEqual([]);
  }
});

test('sessions that are not open are copied too, a format 1 save and a rename included', async () => {
  const [teacher, page] = [await gym.teacher(), await openLink()];
  const stored = Object.entries(fixtureJson('saves/version-1.storage.json')).filter(
    ([key]) => !key.startsWith('guest/'),
  );
  const { key } = JSON.parse(fixtureBytes('saves/version-1.scorer.json')).content;
  const entries = { ...Object.fromEntries(stored), [`key.${sessionIdOf(key)}`]: key };
  await teacher.evaluate((all) => Object.assign(localStorage, all), entries);
  await teacher.reload();
  await expectCopies(page, 'Year 8 badminton');
  await press(teacher, 'Rename Year 8 badminton');
  await ui.field(teacher, 'Name').fill('Year 9');
  await press(teacher, 'Rename');
  await expectCopies(page, 'Year 9');
});

test('an old file opened on another tablet undoes nothing, and the first tablet turns read-only', async () => {
  const first = await gym.teacher();
  await ui.startSampleClass(first);
  await press(first, 'Save');
  const { name, bytes } = await ui.download(first, 'Save file');
  await ui.playMatch(first, 1, 'Eve', 'Ben');
  await expectCopies(await openLink(), '1 result');

  const second = await gym.teacher();
  await ui.upload(second, 'Open a save file', ui.textFile(bytes, name));
  await expectSoon(() => ui.feed(second), [EVE_BEATS_BEN]);
  await expectGone(text(second, 'Opened from a file'));
  await expectShown(text(first, 'This session now runs on another tablet'));
});

test('a deletion on a tablet that was out of reach comes over when it returns, and only once', async () => {
  const [first, second] = [await gym.teacher(), await openLink()];
  await ui.startSampleClass(first);
  await ui.playMatch(first, 1, 'Eve', 'Ben');
  await expectCopies(second, '1 result');
  await press(first, 'Edit results');
  first.wifi.cut('reset');
  await press(first, 'Delete');
  await press(first, 'Delete result');
  await text(second, 'Sample class').click();
  await expectSoon(() => ui.feed(second), [EVE_BEATS_BEN]);

  first.wifi.restore();
  await expectShown(text(second, 'Two copies of this session were brought together'));
  expect(await ui.feed(second)).toEqual([]);
  await press(second, 'Edit results');
  await press(second, 'Restore');
  await press(second, 'Back to the Live Board');
  const visit = first.waitForEvent('websocket', (socket) => socket.url().includes('/guest/'));
  await Promise.all([first.reload(), visit.then((socket) => socket.waitForEvent('close'))]);
  expect(await ui.feed(second)).toEqual([EVE_BEATS_BEN]);
});

test('tablets left on the old address say what they hold, and send it to the new one', async () => {
  const teacher = await gym.teacher();
  const guest = await gym.guest(await ui.startSampleClass(teacher));
  await moveServer();
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  await expectShown(text(guest, '1 result to send'));
  for (const page of [guest, teacher]) {
    await press(page, 'New address');
    await ui.field(page, 'Server address').fill(`127.0.0.1:${page.wifi.port}`);
    await press(page, 'Use this server');
    await expectShown(text(page, 'No server answers at that address'));
    await ui.field(page, 'Server address').fill(`127.0.0.1:${gym.backend.port}`);
    await press(page, 'Use this server');
  }
  await expectSoon(() => ui.feed(teacher), [EVE_BEATS_BEN]);
  await gym.backend.kill();
  await expectShown(text(teacher, 'Not sharing: the server cannot be reached'));
  await ui.playMatch(guest, 1, 'Finn', 'Ada');
  await gym.restartBackend();
  await expectSoon(() => byId(teacher, 'result-row').count(), 2);
});

test('the QR link joins with the code in its fragment', async () => {
  const teacher = await gym.teacher();
  const code = await ui.startSampleClass(teacher);
  await byId(teacher, 'session-code').click();
  await expectShown(teacher.getByRole('img', { name: `/join#${code}` }));
  await expectShown(byId(await gym.visitor(`/join#${code}`), 'court-1'));
});
