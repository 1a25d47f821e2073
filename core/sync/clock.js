// Core is handed a clock: `{now, uptime, setTimeout, clearTimeout}`. `now` is the wall clock, which may be wrong and
// may jump. `uptime` only measures intervals, and never jumps.

/** The clock of the platform whose global object is given. */
export const clockOf = (platform) => ({
  now: () => Date.now(),
  uptime: () => platform.performance.now(),
  setTimeout: (callback, ms) => platform.setTimeout(callback, ms),
  clearTimeout: (timer) => platform.clearTimeout(timer),
});

/** Calls back after `firstMs`, then every `ms`, until the returned function is called. */
export function every(clock, ms, callback, firstMs = ms) {
  let timer;
  function tick() {
    timer = clock.setTimeout(tick, ms);
    callback();
  }
  timer = clock.setTimeout(tick, firstMs);
  return () => clock.clearTimeout(timer);
}

/** Wall time that carries on from `floor` and never runs backwards: a clock that is set back keeps its pace. */
export function steadyTime(clock, floor) {
  let latest = floor;
  let correction = 0;
  return () => {
    correction = Math.max(correction, latest - clock.now());
    latest = clock.now() + correction;
    return latest;
  };
}
