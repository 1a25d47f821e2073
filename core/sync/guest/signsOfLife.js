import { PULSE, PULSE_MS } from '../wire/envelope.js';

/**
 * Sees to it that the relay hears a guest every PULSE_MS, for as long as the guest hears the relay. Every frame goes
 * out through the returned `send`, so that a tablet which has just spoken sends no pulse.
 */
export function createSignsOfLife(sendOnSocket, clock) {
  let sentAt = -Infinity;
  let hasHeardSince = false;
  let timer = null;

  function send(frame) {
    [sentAt, hasHeardSince] = [clock.uptime(), false];
    clock.clearTimeout(timer);
    // Its own timer keeps a whole class from answering the same broadcast at once.
    timer = clock.setTimeout(() => hasHeardSince && send(PULSE), PULSE_MS);
    sendOnSocket(frame);
  }

  return {
    send,
    /** A browser holds back a hidden page's timers, and not its frames. */
    onFrame() {
      hasHeardSince = true;
      if (timer && clock.uptime() - sentAt >= PULSE_MS) send(PULSE);
    },
    /** Until the next `send`. */
    stop() {
      clock.clearTimeout(timer);
      timer = null;
    },
  };
}
