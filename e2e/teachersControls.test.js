import { centreOf, fingersOn } from './support/fingers.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, text } = ui;
const TOUCH = { hasTouch: true };
const touch = (page, name) => ui.button(page, name).tap();
let teacher, guest;

beforeEach(async () => {
  teacher = await gym.teacher(TOUCH);
  guest = await gym.guest(await ui.startSampleClass(teacher), TOUCH);
});

async function finishOfflineOnCourtOne(...score) {
  await ui.startMatch(guest, 1, 'Eve', 'Ben');
  await expectSoon(() => ui.tile(teacher, 1), expect.stringContaining('Eve'));
  guest.wifi.cut('reset');
  await ui.tap(guest, ...score);
  await ui.submit(guest);
  await byId(teacher, 'court-1').tap();
}

test('a result that was entered again shows its twin, and replacing counts the match once', async () => {
  await finishOfflineOnCourtOne(3, 1);
  await touch(teacher, 'Free the court');
  await touch(teacher, 'Free the court');
  await ui.playMatch(teacher, 2, 'Eve', 'Ben');
  guest.wifi.restore();
  await touch(teacher, 'Review');
  const [card] = await ui.rowsOf(teacher, 'refused-result');
  expect(card).toContain('It may be the same match as Eve Egan 3–1 Ben Baird, counted');
  expect(card).toContain('Replacing counts this one only: no change in points.');
  expect(card).toContain('Counting both makes two matches: Eve Egan +1, Ben Baird −1.');
  expect(await ui.button(teacher, 'Count it').count()).toBe(0);
  await touch(teacher, 'Replace it');
  await expectGone(byId(teacher, 'refused-result'));
  await expectSoon(() => ui.feed(guest), ['Eve Egan +13 3–1 Ben Baird −13']);
});

test('a dead tablet’s score need not end the match that was taken over', async () => {
  await finishOfflineOnCourtOne(4, 2);
  await touch(teacher, 'Take over');
  await ui.tap(teacher, 9, 17);
  await touch(teacher, 'Board');
  guest.wifi.restore();
  await touch(teacher, 'Review');
  await expectShown(text(teacher, /Eve Egan \d+–\d+ Ben Baird, now on court 1/));
  await touch(teacher, 'Count both');
  await expectSoon(() => ui.feed(guest), ['Eve Egan +13 4–2 Ben Baird −13']);
  expect(await ui.tile(guest, 1)).toContain('Eve');
});

test('after Close, an edit of who played, a delete and its undoing all reach the tablets', async () => {
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  await ui.pressUnderMore(teacher, 'Close the session');
  await touch(teacher, 'Close session');
  await expectShown(text(guest, 'These are the final standings'));
  await touch(teacher, 'Edit results');
  await touch(teacher, 'Edit');
  await ui.field(teacher, 'Ben Baird').fill('3');
  await expectShown(text(teacher, 'A result needs a winner, so the scores must differ'));
  await ui.field(teacher, 'Ben Baird').fill('2');
  await touch(teacher, 'Change Eve Egan');
  await ui.pickPlayer(teacher, 'Finn');
  await touch(teacher, 'Save score');
  await expectShown(text(teacher, 'Edited'));
  await expectSoon(() => ui.feed(guest), ['Finn Farah +14 3–2 Ben Baird −14']);

  await touch(teacher, 'Delete');
  await touch(teacher, 'Delete result');
  await expectSoon(() => ui.feed(guest), []);
  await touch(teacher, 'Restore');
  await expectSoon(() => ui.feed(guest), ['Finn Farah +14 3–2 Ben Baird −14']);
});

test('a declined tablet can still be let in', async () => {
  const other = await gym.visitor('/join', TOUCH);
  await byId(other, 'nearby-session').getByRole('button').first().tap();
  await touch(teacher, 'Decline');
  await expectShown(text(other, 'The teacher can still let it in'));
  await teacher.getByRole('button', { name: /^Tablets/ }).tap();
  await expectShown(text(teacher, /Tablet \w{4} was declined/));
  await touch(teacher, 'Let in');
  await expectShown(byId(other, 'court-1'));
});

test('a double tap lets in one tablet, opens a court without taking it over, and counts one result', async () => {
  const fingers = await fingersOn(teacher);
  async function doubleTap(control) {
    await teacher.waitForTimeout(500);
    await fingers.doubleTap(await centreOf(control));
    await teacher.waitForTimeout(500);
  }
  for (const other of [await gym.visitor('/join'), await gym.visitor('/join')]) {
    await byId(other, 'nearby-session').getByRole('button').first().click();
  }
  await expectShown(text(teacher, '1 more waiting'));
  await doubleTap(ui.button(teacher, 'Let in'));
  await expectShown(text(teacher, '2 of 2'));
  await touch(teacher, 'Decline');

  await ui.startMatch(guest, 5, 'Eve', 'Ben');
  await expectSoon(() => ui.tile(teacher, 5), expect.stringContaining('Eve'));
  await doubleTap(byId(teacher, 'court-5'));
  await doubleTap(ui.button(teacher, 'Take over'));
  expect(await ui.zones(teacher)).toEqual([0, 0]);
  await touch(teacher, 'Board');

  await ui.press(guest, 'Board');
  guest.wifi.cut('reset');
  await ui.playMatch(guest, 1, 'Finn', 'Ada');
  await ui.playMatch(guest, 1, 'Gia', 'Dev');
  await ui.pressUnderMore(teacher, 'Close the session');
  await touch(teacher, 'Close session');
  guest.wifi.restore();
  await expectShown(text(teacher, '2 results to check'));
  await touch(teacher, 'Review');
  await doubleTap(byId(teacher, 'refused-result').first().getByRole('button', { name: 'Count it' }));
  expect([await byId(teacher, 'refused-result').count(), await byId(teacher, 'counted-result').count()]).toEqual([
    1, 1,
  ]);
});
