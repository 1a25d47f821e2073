import { setTimeout as sleep } from 'node:timers/promises';
import { centreOf, fingersOn } from './support/fingers.js';
import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const { button, byId, press } = ui;
const gym = useGym({ isAnimated: true });
const TOUCH = { hasTouch: true };

test('only the second half of a double tap is dropped, and every finger counts', async () => {
  const page = await gym.teacher(TOUCH);
  const fingers = await fingersOn(page);
  const expectScore = (...score) => expectSoon(() => ui.zones(page), score);
  await ui.startSampleClass(page);
  await ui.pickMatch(page, 1, 'Eve', 'Ben');
  await button(page, 'Start match').dblclick({ delay: 40 });
  await sleep(500);
  await expectScore(0, 0);
  const a = { ...(await centreOf(byId(page, 'score-a'))), id: 1 };
  const b = { ...(await centreOf(byId(page, 'score-b'))), id: 2 };
  await fingers.doubleTap(a);
  await expectScore(2, 0);

  // A quick tap elsewhere, a script's tap at the same place and a key all count.
  await button(page, 'Abandon').tap();
  await fingers.tapTwo(await centreOf(button(page, 'Keep playing')), { x: 950, y: 300 });
  await expectScore(2, 1);
  await button(page, 'Abandon').tap();
  const keepPlaying = await centreOf(button(page, 'Keep playing'));
  await button(page, 'Keep playing').tap();
  const zone = await byId(page, 'score-a').boundingBox();
  await byId(page, 'score-a').tap({ position: { x: keepPlaying.x - zone.x, y: keepPlaying.y - zone.y } });
  await expectScore(3, 1);
  await byId(page, 'score-b').press('Enter');
  await byId(page, 'score-b').press('Enter');
  await expectScore(3, 3);

  for (const [resting, expected] of [
    [{ x: 2, y: 400, id: 3 }, [5, 3]],
    [b, [7, 3]],
  ]) {
    await sleep(450);
    await fingers.down(resting);
    for (let taps = 0; taps < 2; taps += 1) {
      await fingers.down(resting, a);
      await fingers.up(a);
    }
    await sleep(700);
    await fingers.up(resting);
    await expectScore(...expected);
  }
  await Promise.all([fingers.down(a, b), fingers.up(a, b)]);
  await expectScore(8, 4);

  await button(page, 'End match').dblclick({ delay: 80 });
  await sleep(800);
  await expectShown(button(page, 'Submit'));
});

test('Back closes a dialog, goes back a screen, and leaves only from Home', async () => {
  const page = await gym.teacher(TOUCH);
  const path = () => new URL(page.url()).pathname;
  async function backTo(expected) {
    await page.evaluate(() => history.back());
    await sleep(300);
    await expectSoon(path, expected);
  }
  await ui.startSampleClass(page);
  await press(page, 'Home');
  await ui.startSampleClass(page);
  await expectSoon(path, expect.stringMatching(/\/board$/));
  const board = path();

  await button(page, 'Save').tap();
  await expectShown(page.getByRole('dialog'));
  await backTo(board);
  await expectGone(page.getByRole('dialog'));
  await button(page, 'Export').tap();
  await expectSoon(path, board.replace(/board$/, 'export'));
  await page.reload();
  await expectShown(button(page, 'Back to the Live Board'));
  await backTo(board);

  await page.goto(board.replace(/board$/, 'results'));
  await expectShown(button(page, 'Back to the Live Board'));
  await backTo(board);
  await backTo('/');
  await expectShown(button(page, 'New session'));
  // Behind the typed address lies the first visit, which was on the board.
  await backTo('/');
  await expectShown(button(page, 'New session'));
  await backTo('blank');
});
