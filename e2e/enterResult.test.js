import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { button, byId, field, text } = ui;
const TOUCH = { hasTouch: true };

/** A pupil's pause between two taps, longer than a double tap's. */
async function touch(locator) {
  await locator.page().waitForTimeout(450);
  await locator.tap();
}
const player = (page, name) => byId(page, 'pick-player').filter({ hasText: name });
const names = async (page) => (await byId(page, 'pick-player').allInnerTexts()).map((words) => words.split(' ')[0]);

async function pickPair(page, first, second) {
  await touch(player(page, first));
  await touch(player(page, second));
}

async function enterPair(page, first, second) {
  await touch(button(page, 'Enter a result'));
  await pickPair(page, first, second);
}

async function typeDigits(page, digits) {
  for (const digit of digits) await touch(button(page, digit));
}

test('a result is typed in eight taps, offline, for a player who is on a court, and counts once', async () => {
  const teacher = await gym.teacher(TOUCH);
  const guest = await gym.guest(await ui.startSampleClass(teacher), TOUCH);
  await ui.startMatch(teacher, 1, 'Eve', 'Ada');
  await expectSoon(() => ui.tile(guest, 1), expect.stringContaining('Eve'));
  guest.wifi.cut('reset');
  await enterPair(guest, 'Eve', 'Ben');
  await typeDigits(guest, '2115');
  expect(await ui.rowsOf(guest, /^typed-score/)).toEqual(['Eve Egan 21 +13 points', 'Ben Baird 15 −13 points']);
  await guest.waitForTimeout(450);
  await button(guest, 'Submit').evaluate((submit) => [submit.click(), submit.click()]);
  await expectShown(text(guest, 'Offline – result queued'));
  guest.wifi.restore();
  await ui.press(teacher, 'Board');
  await expectSoon(() => ui.rowsOf(teacher, 'result-row'), [expect.stringContaining('Eve Egan +13 21–15 Ben Baird')]);
});

test('a typed Bonus race takes contracts, and points show only when Submit will give them', async () => {
  const teacher = await gym.teacher(TOUCH);
  const guest = await gym.guest(await ui.startSampleClass(teacher, { choices: ['Bonus race', 'Challenger'] }), TOUCH);
  await enterPair(guest, 'Eve', 'Ben');
  await touch(button(guest, 'Next'));
  await expectShown(text(guest, 'Enter a whole number from 1 to 21'));
  for (const name of ['Eve Egan', 'Ben Baird']) await field(guest, `Contract for ${name}`).fill('15');
  await touch(button(guest, 'Next'));
  await typeDigits(guest, '6060');
  await expectShown(text(guest, 'the scores must differ'));
  expect(await button(guest, 'Submit').isDisabled()).toBe(true);
  await touch(button(guest, 'Delete'));
  await expectShown(text(guest, '60 is well past the target of 21'));
  await expectShown(text(guest, /^\+\d+ points$/));

  await ui.press(teacher, 'Pause sharing');
  await expectShown(text(guest, 'Sharing is paused'));
  await expectGone(guest.getByText(/^\+\d+ points$/));
  await ui.press(teacher, 'Resume sharing');
  await expectGone(guest.getByText('Sharing is paused'));

  await ui.pickMatch(teacher, 1, 'Eve', 'Ben');
  for (const name of ['Eve Egan', 'Ben Baird']) await field(teacher, `Contract for ${name}`).fill('9');
  await ui.press(teacher, 'Start match');
  await expectShown(text(guest, 'Submit sends this result to the teacher'));
  await expectGone(guest.getByText(/^\+\d+ points$/));
});

test('New Match lists the free players first and moves nobody, and the sheet notes 60-0', async () => {
  const teacher = await gym.teacher(TOUCH);
  const guest = await gym.guest(await ui.startSampleClass(teacher), TOUCH);
  await ui.startMatch(teacher, 1, 'Ada', 'Ben');
  await expectSoon(() => ui.tile(guest, 1), expect.stringContaining('Ada'));
  await touch(byId(guest, 'court-2'));
  await expectSoon(async () => (await names(guest)).slice(-2), ['Ada', 'Ben']);
  const places = () => Promise.all(['Cleo', 'Ada'].map((name) => player(guest, name).boundingBox()));
  const before = await places();

  await ui.tap(teacher, 60);
  await touch(button(teacher, 'End match'));
  await expectShown(text(teacher, '60 is well past the target of 21'));
  await touch(button(teacher, 'Submit'));
  await expectSoon(() => player(guest, 'Ada').isEnabled(), true);
  expect(await places()).toEqual(before);
});

test('contracts outlast the loss of the court, and their error goes once they are right', async () => {
  const teacher = await gym.teacher(TOUCH);
  const guest = await gym.guest(await ui.startSampleClass(teacher, { choices: ['Bonus race'] }), TOUCH);
  await touch(byId(guest, 'court-1'));
  await pickPair(guest, 'Eve', 'Finn');
  await touch(button(guest, 'Start match'));
  await expectShown(text(guest, 'Enter a whole number'));
  await field(guest, 'Contract for Eve Egan').fill('12');
  await field(guest, 'Contract for Finn Farah').fill('17');
  await expectGone(guest.getByRole('alert'));

  await ui.pickMatch(teacher, 1, 'Ada', 'Ben');
  for (const name of ['Ada Abbott', 'Ben Baird']) await field(teacher, `Contract for ${name}`).fill('9');
  await ui.press(teacher, 'Start match');
  await expectShown(text(guest, 'Court busy'));
  await touch(byId(guest, 'pick-court-2'));
  await touch(button(guest, 'Start match'));
  await expectShown(text(guest, 'defensive contract 12'));
  await expectShown(text(guest, 'defensive contract 17'));
});
