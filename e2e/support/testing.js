import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from '@jest/globals';
import { launchBrowser } from '../../scripts/lib/browser.js';
import { openGym } from './gym.js';

/** Gives each test of the file a fresh gym, and fails it if any page threw. Animations take time, so few tests have them. */
export function useGym({ isAnimated = false } = {}) {
  const gym = {};
  let sharedBrowser, current;
  beforeAll(async () => (sharedBrowser = await launchBrowser()));
  afterAll(() => sharedBrowser.close());
  beforeEach(async () => {
    current = await openGym({}, { sharedBrowser, reducedMotion: isAnimated ? 'no-preference' : 'reduce' });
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
