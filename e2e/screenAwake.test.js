import * as ui from './support/screens.js';
import { expectSoon, useGym } from './support/testing.js';

const gym = useGym({ isAnimated: true });
const TOUCH = { hasTouch: true };

/** Browsers hold the screen on for a video out of sight only if it is not muted. */
const videos = (page) =>
  page
    .locator('video')
    .evaluateAll((all) => all.map((video) => !video.paused && !video.muted && video.played.length > 0));

const showAgain = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('on plain HTTP a video plays while a class is shared, and again after the page was hidden', async () => {
  const page = await gym.visitor('/', TOUCH);
  expect(await page.evaluate(() => 'wakeLock' in navigator)).toBe(false);
  await ui.startSampleClass(page);
  await expectSoon(() => videos(page), [true]);

  await page.locator('video').evaluate((video) => video.pause());
  await showAgain(page);
  await expectSoon(() => videos(page), [true]);

  await page.reload();
  await ui.byId(page, 'court-1').tap();
  await expectSoon(() => videos(page), [true]);
  await ui.button(page, 'Back to the Live Board').tap();
  await ui.button(page, 'Home').tap();
  await ui.button(page, 'Delete Sample class').tap();
  expect(await videos(page)).toEqual([true]);
  await ui.press(page, 'Delete session');
  await expectSoon(() => videos(page), [false]);
});

test('where there is a wake lock, one is held, and taken again once it is lost', async () => {
  const page = await gym.teacher(TOUCH);
  await page.evaluate(() => {
    window.locks = [];
    navigator.wakeLock.request = async () => {
      const lock = { released: false, release: async () => void (lock.released = true) };
      window.locks.push(lock);
      return lock;
    };
  });
  const held = () => page.evaluate(() => window.locks.map(({ released }) => !released));
  await ui.startSampleClass(page);
  expect(await held()).toEqual([true]);
  await page.evaluate(() => window.locks[0].release());
  await showAgain(page);
  await expectSoon(held, [false, true]);
  for (const name of ['Home', 'Delete Sample class', 'Delete session']) await ui.press(page, name);
  await expectSoon(held, [false, false]);
  expect(await videos(page)).toEqual([]);
});
