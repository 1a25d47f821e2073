import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from '@jest/globals';
import { launchBrowser } from '../../scripts/lib/browser.js';
import { openGym } from './gym.js';

/** Runs in the page, and spares one on plain HTTP the video that keeps its screen on. */
function lendWakeLock() {
  navigator.wakeLock ??= { request: async () => ({ released: false, release: async () => {} }) };
}

/**
 * Gives each test of the file a fresh gym, and fails it if any page threw. Animations and the video that keeps a screen
 * on take processor time, so only a gym that `isAnimated` has them.
 */
export function useGym({ isAnimated = false } = {}) {
  const motion = isAnimated ? {} : { reducedMotion: 'reduce', firstScript: lendWakeLock };
  const gym = {};
  let sharedBrowser, current;
  beforeAll(async () => (sharedBrowser = await launchBrowser()));
  afterAll(() => sharedBrowser.close());
  beforeEach(async () => {
    current = await openGym({}, { sharedBrowser, ...motion });
    Object.setPrototypeOf(gym, current);
  });
  afterEach(async () => {
    await current.close();
    expect(current.pageErrors).toEqual([]);
  });
  return gym;
}

/** Waits until `read()` equals `expected`, which may hold asymmetric matchers. */
export async function expectSoon(read, expected, timeoutMs = 15_000) {
  const startedAt = Date.now();
  // Each look costs the page some work, so a long wait looks less often.
  for (; ; await sleep(Math.min(300, 40 + (Date.now() - startedAt) / 8))) {
    try {
      return expect(await read()).toEqual(expected);
    } catch (error) {
      if (Date.now() - startedAt > timeoutMs) throw error;
    }
  }
}

export const expectShown = (locator, timeoutMs) => expectSoon(() => locator.isVisible(), true, timeoutMs);
export const expectGone = (locator) => expectSoon(() => locator.count(), 0);
