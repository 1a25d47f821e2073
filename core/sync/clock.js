// Core is handed a clock: `{now, uptime, setTimeout, clearTimeout}`. `now` is the wall clock, which may be wrong and
// may jump. `uptime` only measures intervals. It never jumps, though it may stand still while the device sleeps.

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
