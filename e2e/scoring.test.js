// The Scoring screen by touch: two courts, Set the score, Undo, hand-overs and stopped matches.
import { redrawnDuring } from './support/redraws.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym({ isAnimated: true });
const { button, byId, text, zones } = ui;
const TOUCH = { hasTouch: true };
/** Longer than a double tap, whose second half would be dropped. */
const PAUSE_MS = 450;
let teacher, one, code;

async function touch(...targets) {
  for (const target of targets) {
    await target.page().waitForTimeout(PAUSE_MS);
    await target.tap();
  }
}
const player = (place, name) => byId(place, 'pick-player').filter({ hasText: name });
const start = (page, court, first, second) =>
  touch(byId(page, `court-${court}`), player(page, first), player(page, second), button(page, 'Start match'));
async function score(place, sides) {
  await byId(place, 'score-a').page().waitForTimeout(PAUSE_MS);
  for (const side of sides) await byId(place, `score-${side}`).tap();
}

beforeEach(async () => {
  teacher = await gym.teacher(TOUCH);
  code = await ui.startSampleClass(teacher);
  one = await gym.guest(code, TOUCH);
});

test('two courts: each scores on while the other is set, confirmed or given its next pair', async () => {
  const [left, right] = [byId(one, 'first-pane'), byId(one, 'second-pane')];
  await start(one, 1, 'Ada', 'Ben');
  await touch(button(one, 'Two courts'), byId(right, 'pick-court-2'), player(right, 'Cleo'));
  await score(left, 'aab');
  await touch(player(right, 'Dev'), button(right, 'Start match'));
  await score(right, 'b');

  await touch(button(right, 'More'), button(right, 'Set the score'), button(right, '1'), button(right, '4'));
  await score(left, 'a');
  await touch(byId(right, 'set-score-b'), button(right, '9'), button(right, 'Set the score'));
  await expectSoon(() => zones(one), [3, 1, 14, 9]);
  await touch(button(right, 'Undo'));
  await expectSoon(() => zones(one), [3, 1, 0, 1]);

  await touch(button(left, 'End match'));
  await score(right, 'a');
  await touch(button(left, 'Submit'));
  await expectSoon(() => ui.feed(teacher), [expect.stringMatching(/^Ada Abbott .* 3–1 Ben Baird/)]);
  await one.reload();
  await touch(player(left, 'Eve'), player(left, 'Finn'), button(left, 'Start match'));
  await expectShown(text(left, 'Court 1'));
  expect(await zones(one)).toEqual([0, 0, 1, 1]);

  await touch(button(one, 'Board'));
  const redrawn = await redrawnDuring(one, async () => {
    await touch(button(one, 'Score both'));
    // The first point also enables Undo.
    await score(left, 'a');
    await one.waitForTimeout(1000);
    await one.evaluate(() => window.redrawn.clear());
    await score(left, 'a');
    await expectSoon(() => zones(one), [2, 0, 1, 1]);
  });
  expect(redrawn).toContain('points-a');
  expect(redrawn.filter((id) => /pane|-b$/.test(id))).toEqual([]);
});

test('Undo asks about an inherited point, and a tablet that is handed its match back is told', async () => {
  await start(one, 1, 'Ada', 'Ben');
  await score(one, 'aab');
  await expectSoon(() => ui.tile(teacher, 1), expect.stringMatching(/2 .* 1$/));
  await touch(byId(teacher, 'court-1'), button(teacher, 'Take over'), button(teacher, 'Undo'));
  await touch(byId(teacher, 'take-back-b'), button(teacher, 'Undo'));
  await expectSoon(() => zones(teacher), [1, 0]);
  await score(teacher, 'bb');

  await expectShown(text(one, 'Another tablet is scoring this match'));
  await touch(button(one, 'Board'), button(one, 'New match'));
  await touch(button(teacher, 'Hand over'), button(teacher, 'Hand back to Tablet 1'));
  await expectShown(text(one, 'Court 1 is now scored on this tablet'));
  await touch(button(one, 'Score it'), button(one, 'Undo'), byId(one, 'take-back-a'));
  await expectSoon(() => zones(one), [0, 2]);
  await expectGone(text(one, 'is now scored on this tablet'));
});

test('a stopped match follows the present state, and never offers to count a stray score', async () => {
  const nextStep = () => byId(one, 'next-step').innerText();
  const abandon = () => touch(button(teacher, 'Abandon'), button(teacher, 'Abandon match'));
  one.wifi.cut('reset');
  await start(one, 1, 'Eve', 'Finn');
  await score(one, 'a');
  await start(teacher, 1, 'Eve', 'Finn');
  one.wifi.restore();
  await expectShown(text(one, 'Another tablet is scoring Eve Egan and Finn Farah on court 1.'));
  expect([await nextStep(), await button(one, 'End match').count()]).toEqual(['Discard', 0]);
  await touch(byId(one, 'next-step'), button(one, 'Keep it'));

  await abandon();
  await start(teacher, 2, 'Ada', 'Finn');
  await expectShown(text(one, 'Finn Farah is playing on court 2.'));
  expect(await byId(one, 'next-step').isDisabled()).toBe(true);

  await touch(button(one, 'Board'));
  await abandon();
  await expectShown(text(one, 'This match can carry on'));
  await touch(button(one, 'Resume'));
  await score(one, 'b');
  await expectSoon(() => ui.tile(teacher, 1), expect.stringMatching(/Eve.* 1 Finn.* 1$/));

  await touch(byId(teacher, 'court-1'), button(teacher, 'Free the court'));
  await score(one, 'a');
  await touch(button(teacher, 'Free the court'));
  await expectSoon(nextStep, 'Send to the teacher');
  expect(await button(one, 'Move court').count()).toBe(0);
  await touch(byId(one, 'next-step'), button(one, 'Send the score'));
  await expectShown(text(one, '1 result for the teacher to check'));
});
