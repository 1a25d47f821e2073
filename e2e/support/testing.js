import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect } from '@jest/globals';
import { openGym } from './gym.js';

/** Gives each test of the file a fresh gym, and fails it if any page threw. Animations take time, so few tests have them. */
export function useGym({ isAnimated = false } = {}) {
  const gym = {};
  let current;
  beforeEach(async () => {
    current = await openGym({}, { reducedMotion: isAnimated ? 'no-preference' : 'reduce' });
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
  for (const deadline = Date.now() + timeoutMs; ; await sleep(40)) {
    try {
      return expect(await read()).toEqual(expected);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

export const expectShown = (locator, timeoutMs) => expectSoon(() => locator.isVisible(), true, timeoutMs);
export const expectGone = (locator) => expectSoon(() => locator.count(), 0);
