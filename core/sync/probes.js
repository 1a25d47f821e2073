const QUICK_INTERVAL_MS = 250;
const QUICK_PROBES = 240; // About a minute. After that the hub is probably off, and the battery matters more.
const INTERVAL_MS = 1000;
/**
 * How many intervals each probe in turn may take. New ones find a link that has just come back, and the patient ones
 * get through a link that is merely slow. At most five are out at once, within a browser's six connections.
 */
const LIFETIMES = [8, 2, 2, 1, 4, 2, 2, 1, 24, 2, 2, 1, 4, 2, 2, 1];

/**
 * Asks whether a new connection can reach the hub, until one does or the returned function is called.
 * `onAnswer({tookMs, isOutdated})` is called once. Probes are HTTP, because browsers punish failed WebSockets with
 * ever longer delays, and let only one at a time be opening.
 */
export function probeUntilAnswered(transport, clock, onAnswer) {
  const outstanding = new Set();
  let timer = null;
  let sent = 0;

  function nextIn(ms) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(send, ms);
  }

  function end(probe) {
    outstanding.delete(probe);
    clock.clearTimeout(probe.deadline);
    probe.cancel();
  }

  function stop() {
    clock.clearTimeout(timer);
    outstanding.forEach(end);
  }

  function send() {
    const startedAt = clock.uptime();
    const probe = {
      deadline: clock.setTimeout(() => end(probe), LIFETIMES[sent % LIFETIMES.length] * INTERVAL_MS),
      cancel: transport.probe((outcome) => {
        if (outcome === 'failed') {
          end(probe);
          if (sent < QUICK_PROBES && outstanding.size === 0) nextIn(QUICK_INTERVAL_MS);
          return;
        }
        stop();
        onAnswer({ tookMs: clock.uptime() - startedAt, isOutdated: outcome === 'outdated' });
      }),
    };
    outstanding.add(probe);
    sent += 1;
    nextIn(INTERVAL_MS);
  }

  send();
  return stop;
}
