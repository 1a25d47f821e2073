import { setImmediate as promisesSettled } from 'node:timers/promises';

export const START = Date.UTC(2027, 0, 11, 9);

/** A clock that moves only when told to. Timers due at the same moment fire in the order that they were set. */
export function createVirtualClock() {
  const timersByDue = new Map();
  /** The keys of `timersByDue`, latest first. */
  const dues = [];
  let elapsed = 0;

  function setTimer(callback, ms, resolvesPromise = false) {
    const timer = { callback, resolvesPromise };
    const due = elapsed + Math.max(0, Math.ceil(ms));
    if (!timersByDue.has(due)) {
      timersByDue.set(due, []);
      dues.splice(dues.findLastIndex((other) => other > due) + 1, 0, due);
    }
    timersByDue.get(due).push(timer);
    return timer;
  }

  async function advance(ms) {
    await promisesSettled();
    const end = elapsed + ms;
    while (dues.length > 0 && dues.at(-1) <= end) {
      elapsed = dues.at(-1);
      for (const timer of timersByDue.get(elapsed)) {
        timer.callback?.();
        if (timer.resolvesPromise) await promisesSettled();
      }
      timersByDue.delete(dues.pop());
    }
    elapsed = end;
  }

  return {
    now: () => START + elapsed,
    uptime: () => elapsed,
    setTimeout: (callback, ms) => setTimer(callback, ms),
    clearTimeout: (timer) => timer && (timer.callback = null),
    /** A promise that resolves after `ms`. What awaits it runs before the next timer does. */
    wait: (ms) => new Promise((resolve) => setTimer(resolve, ms, true)),
    advance,
    /** Advances until `isDone()`, and returns how long that took. Throws after `mostMs`. */
    async until(isDone, mostMs, stepMs = 50) {
      const from = elapsed;
      while (!isDone()) {
        if (elapsed - from >= mostMs) throw new Error(`Not within ${mostMs} ms: ${isDone}`);
        await advance(stepMs);
      }
      return elapsed - from;
    },
  };
}
