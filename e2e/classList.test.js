import { fixturePath } from '../core/tests/support/fixtures.js';
import * as ui from './support/screens.js';
import { expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { press, text } = ui;
let page;
beforeEach(async () => {
  page = await gym.teacher();
  await press(page, 'New session');
});

const names = async () => (await ui.rowsOf(page, 'player-row')).map((row) => row.replace(/^\S+ /, ''));

test('a refused list changes nothing, until its pool column is ignored', async () => {
  await ui.upload(page, 'Import CSV', ui.textFile('%PDF-1.7', 'class.pdf'));
  await expectShown(text(page, 'This file is a PDF'));
  await ui.upload(page, 'Import CSV', fixturePath('rosters/eight-pools.csv'));
  await expectShown(text(page, 'at most 7'));
  expect([await ui.button(page, 'Import 8 players').isDisabled(), await names()]).toEqual([true, []]);
  await press(page, 'Change columns');
  await page.getByRole('radiogroup', { name: 'Pool' }).getByText('None').click();
  await press(page, 'Import 8 players');
  await expectSoon(async () => (await names()).length, 8);
});

test.each([
  ['excel-french.csv', 'Marie Lou Benoît Pool 2'],
  ['excel-unicode-text.txt', 'José García'],
  ['names-stay-text.csv', 'Amy <b>Bold</b>'],
])('%s is read in the browser', async (file, first) => {
  await ui.importClass(page, fixturePath(`rosters/${file}`));
  await expectSoon(async () => (await names())[0], first);
});

test('players are added, edited and deleted by hand', async () => {
  for (let time = 0; time < 2; time += 1) {
    await press(page, 'Add player');
    await press(page, 'Save player');
    await expectShown(text(page, 'Enter a last name'));
    await ui.field(page, 'Last name').fill(' Ito ');
    await page.keyboard.press('Enter');
    await page.keyboard.type('Iris', { delay: 20 });
    await press(page, 'Save player');
  }
  await expectSoon(names, ['Iris Ito', 'Iris (2) Ito']);
  await press(page, 'Edit Iris (2) Ito');
  await ui.field(page, 'First name').fill('Ian');
  await press(page, 'Save player');
  await press(page, 'Delete Iris Ito');
  await press(page, 'Delete player');
  await press(page, 'Delete Ian Ito');
  await press(page, 'Delete player');
  await press(page, 'Undo');
  await expectShown(text(page, 'Ian Ito is back'));
  await page.reload();
  await expectSoon(names, ['Ian Ito']);
});

async function paste(list) {
  await press(page, 'Paste a list');
  await ui.field(page, 'Names').fill(list);
  await press(page, 'Check the list');
}
const tick = (name) => page.getByRole('checkbox', { name }).click();

test('a pasted list is split and ticked, a second one brings pools, and a deleted pupil comes back', async () => {
  await paste('Class 8B\n1. Pim van Dijk\n2. Iris Ito\n3. Leo Lund');
  await ui.choose(page, 'First Last');
  await tick(/Lund/);
  await expectSoon(
    () => ui.rowsOf(page, 'preview-row'),
    ['1 Class 8B Title', '2 van Dijk Pim', '3 Ito Iris', '4 3. Leo Lund'],
  );
  await press(page, 'Import 2 players');
  await ui.addCourts(page, 1);
  await ui.startSession(page);
  await ui.playMatch(page, 1, 'Pim', 'Iris');
  await ui.pressUnderMore(page, 'Setup');
  await ui.openTab(page, 'Players');

  await paste('Ito,Iris,Pool A\nvan Dijk,Pim,a');
  await expectShown(text(page, '2 already in the class'));
  await tick(/Take the list’s pools/);
  await press(page, 'Move 2 players');
  await press(page, 'Delete Iris Ito');
  await press(page, 'Mark absent instead');
  await expectSoon(names, ['Iris Ito Pool A · Absent', 'Pim van Dijk Pool A']);

  await press(page, 'Delete Pim van Dijk');
  await expectShown(text(page, 'with their 1011 points'));
  await press(page, 'Delete player');
  await paste('van Dijk,Pim');
  await tick(/Deleted from this class/);
  await press(page, 'Import 1 player');
  await ui.openTab(page, 'Pools');
  await press(page, 'Remove Pool A');
  await press(page, 'Remove pool');
  await ui.openTab(page, 'Players');
  await press(page, 'Deleted players');
  await press(page, 'Bring back Pim van Dijk');
  await expectShown(text(page, '1011 points'));
  await expectSoon(names, ['Iris Ito Absent', 'Pim van Dijk', 'Pim (2) van Dijk']);
});
