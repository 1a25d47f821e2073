// The rule that a double tap does what one tap does. It remembers one tap for the whole app, so it holds across screens
// and dialogs. A tap is `{x, y, at, isSingleClick}`.
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_RADIUS = 32;

let last = null;

/** Whether it came soon after the last tap that counted, and at the same place. Controls that repeat count each one. */
export function isSecondHalf(tap, repeats) {
  if (!last || tap.isSingleClick || (repeats && last.repeats)) return false;
  const isSoon = tap.at - last.tap.at < DOUBLE_TAP_MS;
  return isSoon && Math.hypot(tap.x - last.tap.x, tap.y - last.tap.y) < DOUBLE_TAP_RADIUS;
}

export function rememberTap(tap, control, repeats) {
  last = { tap, control, repeats };
}

/** A control that has gone repeats no longer. Returns its tap, if that was the last one. */
export function stopRepeating(control) {
  if (last?.control !== control || !last.repeats) return null;
  last.repeats = false;
  return last.tap;
}
