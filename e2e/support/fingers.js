// Fingers on the glass, with no waiting for a control to be ready.
import { setTimeout as sleep } from 'node:timers/promises';

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A point is `{x, y}`, with an `id` when several are down. */
export async function fingersOn(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, points) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: points, timestamp: Date.now() / 1000 });
  const down = (...points) => send('touchStart', points);
  const up = (...points) => send('touchEnd', points);
  const tap = (point) => Promise.all([down(point), up(point)]);
  const tapTwo = (first, second) => Promise.all([tap(first), sleep(120).then(() => tap(second))]);
  return { down, up, tap, tapTwo, doubleTap: (point) => tapTwo(point, point) };
}
