import { setImmediate as promisesSettled } from 'node:timers/promises';

const START = Date.UTC(2027, 0, 11, 9);

/** A clock that moves only when told to. Timers due at the same moment fire in the order that they were set. */
export function createVirtualClock() {
  const slots = new Map();
  let elapsed = 0;

  function setTimer(callback, ms, resolvesPromise = false) {
    const timer = { callback, resolvesPromise };
    const due = elapsed + Math.max(0, Math.ceil(ms));
    (slots.get(due) ?? slots.set(due, []).get(due)).push(timer);
    return timer;
  }

  return {
    now: () => START + elapsed,
    uptime: () => elapsed,
    setTimeout: (callback, ms) => setTimer(callback, ms),
    clearTimeout: (timer) => timer && (timer.callback = null),
    /** A promise that resolves after `ms`. What awaits it runs before the next timer does. */
    wait: (ms) => new Promise((resolve) => setTimer(resolve, ms, true)),

    async advance(ms, afterEachTimer) {
      await promisesSettled();
      for (const end = elapsed + ms; ; elapsed += 1) {
        for (const timer of slots.get(elapsed) ?? []) {
          if (!timer.callback) continue;
          timer.callback();
          if (timer.resolvesPromise) await promisesSettled();
          afterEachTimer?.();
        }
        slots.delete(elapsed);
        if (elapsed >= end) return;
      }
    },
  };
}
