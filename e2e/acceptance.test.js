// The specification's acceptance checks. Check 12 needs a photo library, so it is in frontend/tests.
import { fixturePath } from '../core/tests/support/fixtures.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, press, text } = ui;
let teacher;
beforeEach(async () => (teacher = await gym.teacher()));

const rowOf = async (page, name) => (await ui.ranking(page)).find((row) => row.includes(name));

async function importTheClass() {
  await press(teacher, 'New session');
  await ui.importClass(teacher, fixturePath('rosters/24-rows-2-blank.csv'));
}

async function expectConfirmation(words) {
  await press(teacher, 'End match');
  await expectSoon(() => ui.rowsOf(teacher, 'result-sheet'), [expect.stringContaining(words)]);
  await press(teacher, 'Submit');
}

test('check 1: import', async () => {
  await expectShown(text(teacher, 'No class yet – create one'));
  await importTheClass();
  await expectSoon(() => byId(teacher, 'player-row').count(), 22);
  await expectShown(text(teacher, '2 rows skipped'));
});

test('check 2: pool limit', async () => {
  await press(teacher, 'New session');
  await ui.openTab(teacher, 'Pools');
  for (const name of 'ABCDEFG') {
    await press(teacher, 'Add pool');
    await expectShown(byId(teacher, `pool-${name}`));
  }
  expect(await ui.button(teacher, 'Add pool').isDisabled()).toBe(true);
});

test('check 3: court limit', async () => {
  await press(teacher, 'New session');
  await ui.addCourts(teacher, 14);
  expect(await ui.button(teacher, 'Add court').isDisabled()).toBe(true);
  expect(await ui.rowsOf(teacher, /^plan-court-/)).toEqual(Array.from({ length: 14 }, (_, index) => String(index + 1)));
});

test('check 4: pool filter', async () => {
  await importTheClass();
  await ui.addCourts(teacher, 1);
  await ui.startSession(teacher);
  await press(teacher, 'New match');
  await byId(teacher, 'pick-court-1').click();
  await ui.pickPlayer(teacher, 'Ada Abbott');
  await expectSoon(() => byId(teacher, 'pick-player').count(), 10);
  const offered = (await ui.rowsOf(teacher, 'pick-player')).join();
  expect(offered).toContain('Cleo Castro');
  expect(offered).not.toContain('Ben Baird');
});

test('check 5: ATP upset', async () => {
  await ui.startSampleClass(teacher);
  await ui.startMatch(teacher, 1, 'Eve', 'Ben');
  await ui.tap(teacher, 21, 10);
  await expectConfirmation('Eve Egan 21 +13 Ben Baird 10 −13');
  await expectSoon(() => rowOf(teacher, 'Eve'), '1 Eve Egan 1013 1');
  expect(await rowOf(teacher, 'Ben')).toBe('24 Ben Baird 987 1');
});

test('check 6: All-points', async () => {
  await ui.startSampleClass(teacher, { choices: ['All-points'] });
  await ui.playMatch(teacher, 1, 'Ada', 'Ben', 21, 7);
  expect(await ui.feed(teacher)).toEqual(['Ada Abbott +15 21–7 Ben Baird −15']);
});

test('check 7: Challenger cap', async () => {
  await ui.startSampleClass(teacher, { choices: ['Challenger'], fields: { 'Match cap': '3' } });
  for (const challenged of ['Ada', 'Ben', 'Cleo']) await ui.playMatch(teacher, 1, 'Finn', challenged);
  expect([await rowOf(teacher, 'Finn'), await rowOf(teacher, 'Ada')]).toEqual([
    '1 Finn Farah 1033 3 0',
    '24 Ada Abbott 985 0 3',
  ]);
  await byId(teacher, 'court-1').click();
  const finn = byId(teacher, 'pick-player').filter({ hasText: 'Finn' });
  expect([await finn.innerText(), await finn.isDisabled()]).toEqual([
    'Finn Farah\nRank 1 · 1033 points\nNo challenges left',
    true,
  ]);
  await ui.pickPlayer(teacher, 'Eve');
  await expectSoon(() => finn.isEnabled(), true);
});

test('check 8: Bonus race', async () => {
  await ui.startSampleClass(teacher, { choices: ['Bonus race'] });
  await ui.pickMatch(teacher, 1, 'Ben', 'Ada');
  await teacher.getByRole('radiogroup', { name: 'Bonus for Ben Baird' }).getByText('Offensive').click();
  await ui.field(teacher, 'Contract for Ben Baird').fill('22');
  await ui.field(teacher, 'Contract for Ada Abbott').fill('21');
  await press(teacher, 'Start match');
  await expectShown(text(teacher, 'Enter a whole number from 1 to 21'));
  await ui.field(teacher, 'Contract for Ben Baird').fill('15');
  await press(teacher, 'Start match');
  await ui.tap(teacher, 14, 21);
  await expectConfirmation('Ben Baird 14 −14 Ada Abbott 21 +14');
  await expectSoon(() => rowOf(teacher, 'Ben'), '24 Ben Baird 986 1');
});

test('check 9: live sync', async () => {
  const guest = await gym.guest(await ui.startSampleClass(teacher));
  await ui.startMatch(guest, 4, 'Ada', 'Ben');
  await ui.tap(guest, 1);
  await expectSoon(() => ui.tile(teacher, 4), 'COURT 4 Ada A. 1 Ben B. 0', 2000);
});

test('check 10: offline queue', async () => {
  const guest = await gym.guest(await ui.startSampleClass(teacher));
  await ui.startMatch(guest, 1, 'Eve', 'Ben');
  guest.wifi.cut('reset');
  await ui.tap(guest, 21, 10);
  await ui.submit(guest);
  await expectShown(text(guest, 'Offline – result queued'));
  expect([await ui.rowsOf(guest, 'result-row'), await ui.feed(teacher)]).toEqual([
    [expect.stringMatching(/queued$/)],
    [],
  ]);
  guest.wifi.restore();
  await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 21–10 Ben Baird −13']);
  await expectGone(text(guest, 'queued'));
});

test('check 11: edit recalculation', async () => {
  const guest = await gym.guest(await ui.startSampleClass(teacher));
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  await ui.playMatch(guest, 1, 'Finn', 'Ada');
  await press(teacher, 'Edit results');
  const result = (name) => byId(teacher, 'counted-result').filter({ hasText: name });
  await result('Eve').getByRole('button', { name: 'Delete' }).click();
  await press(teacher, 'Delete result');
  await expectSoon(() => ui.feed(guest), ['Finn Farah +15 3–1 Ada Abbott −15']);
  expect([await rowOf(guest, 'Ben'), await rowOf(guest, 'Eve')]).toEqual(['2 Ben Baird 1000 0', '5 Eve Egan 1000 0']);

  await result('Finn').getByRole('button', { name: 'Edit' }).click();
  await ui.field(teacher, 'Ada Abbott').fill('3');
  await press(teacher, 'Save score');
  await expectShown(text(teacher, 'A result needs a winner'));
  await ui.field(teacher, 'Ada Abbott').fill('21');
  await press(teacher, 'Save score');
  await expectSoon(() => ui.feed(guest), ['Ada Abbott +5 21–3 Finn Farah −5']);
});
