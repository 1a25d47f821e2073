/**
 * Holds back all that guests are to hear until the changes before it are saved, and keeps its order. On a slow link
 * it also leaves `gapMs()` between broadcasts, so that what happens meanwhile shares one.
 * `broadcast({before, after, events})` is given the states on either side of the events.
 */
export function createOutbox({ state, whenSaved, gapMs, broadcast }, { clock }) {
  let published = state;
  /** Saved and not yet sent. */
  let ready = { events: [], state, callbacks: [] };
  let timer = null;
  let lastBroadcastAt = -Infinity;

  function flush() {
    const { events, state: after, callbacks } = ready;
    const before = published;
    [timer, published, ready] = [null, after, { events: [], state: after, callbacks: [] }];
    if (events.length > 0) {
      lastBroadcastAt = clock.uptime();
      broadcast({ before, after, events });
    }
    for (const callback of callbacks) callback();
  }

  function flushWhenDue() {
    if (timer) return;
    const wait = ready.events.length > 0 ? lastBroadcastAt + gapMs() - clock.uptime() : 0;
    if (wait > 0) timer = clock.setTimeout(flush, wait);
    else flush();
  }

  return {
    /** The session as guests know it: saved, and broadcast up to here. */
    published: () => published,
    addEvents(events, after) {
      whenSaved(() => {
        ready = { ...ready, events: ready.events.concat(events), state: after };
        flushWhenDue();
      });
    },
    /** Calls back once every event so far has been broadcast. */
    afterBroadcast(callback) {
      whenSaved(() => {
        ready.callbacks.push(callback);
        flushWhenDue();
      });
    },
    stop: () => clock.clearTimeout(timer),
  };
}
