// Keeps a SyncTransport connected. A SyncTransport has:
//   connect(path), send(frame), close()   one socket at a time; after `close` it is silent
//   onEvent(listener)                     `{type: 'open' | 'frame' | 'closed', frame}`, with frames as bytes
//   probe(callback)                       tries the hub afresh, and later calls back 'answered', 'outdated' or 'failed';
//                                         it returns a function that cancels it
//
// A dead socket often never closes, and a slow one looks just like it. So no socket is given up for silence alone,
// but only once a probe that set out later has come back and the socket has still said nothing.
import { probeUntilAnswered } from './probes.js';
import { DENIALS, FRAME, SILENCE_MS } from './wire/envelope.js';

const DIAL_PATIENCE_MS = 2000;
/** Most silences are stalls, which end by themselves. A whole class's probes would only slow the recovery. */
const STALL_PATIENCE_MS = 4000;
const FIRST_DELAY_MS = 100;
const LONGEST_DELAY_MS = 2000;
const SHORTEST_GRACE_MS = 200;
const LONGEST_GRACE_MS = 8000;
/** After this much silence TCP retries so seldom that even a socket that is alive is slower than a new one. */
const HOPELESS_MS = 30_000;

/** The one thing that a connection is waiting for, be it a time or an answer to a probe. Each replaces the last. */
function createWait({ transport, clock, onDenied }) {
  let stopWaiting = () => {};
  return {
    stopWaiting: () => stopWaiting(),
    after(ms, callback) {
      stopWaiting();
      const timer = clock.setTimeout(callback, ms);
      stopWaiting = () => clock.clearTimeout(timer);
    },
    whenHubAnswers(callback) {
      stopWaiting();
      stopWaiting = probeUntilAnswered(transport, clock, ({ tookMs, isOutdated }) => {
        callback(tookMs);
        if (isOutdated) onDenied('outdated');
      });
    },
  };
}

/**
 * `handlers` are `onFrame(frame)`, `onDown()` for the end of an open socket and `onDenied(reason)`. Two are optional:
 * `onSilence()`, for when an open socket falls silent or speaks again, and `onFailed()`, for a dial that is not working.
 */
export function keepConnected({ transport, path, handlers }, { clock, randomBytes }) {
  const { after, whenHubAnswers, stopWaiting } = createWait({ transport, clock, onDenied: handlers.onDenied });
  /** 'waiting' to dial, 'dialling', 'open' or 'stopped'. */
  let phase = 'waiting';
  let [heardAt, heardOnDate] = [0, 0];
  let isSilent = false;
  /** Sockets in a row that ended before the owner called `established`. */
  let failures = 0;

  /** The socket gets a last moment, which is longer on a slow link and after each mistake. */
  const replaceIfDead = () =>
    whenHubAnswers((tookMs) => {
      if (phase === 'open' && clock.uptime() - heardAt > HOPELESS_MS) return redial(dial);
      after(Math.min(LONGEST_GRACE_MS, (SHORTEST_GRACE_MS + tookMs / 2) * 2 ** failures), () => redial(dial));
    });

  function dial() {
    phase = 'dialling';
    after(DIAL_PATIENCE_MS, () => {
      replaceIfDead();
      handlers.onFailed?.();
    });
    transport.connect(path);
  }

  function redial(next = failures < 2 ? dial : () => whenHubAnswers(dial)) {
    if (phase === 'stopped') return;
    const wasOpen = phase === 'open';
    const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** Math.max(0, failures - 2));
    phase = 'waiting';
    failures += 1;
    transport.close();
    after((delay * randomBytes(1)[0]) / 255, next);
    if (wasOpen) handlers.onDown();
    else handlers.onFailed?.();
  }

  function watch() {
    const silentFor = clock.uptime() - heardAt;
    if (silentFor < SILENCE_MS) after(SILENCE_MS - silentFor, watch);
    else suspect(STALL_PATIENCE_MS);
  }

  function suspect(patienceMs) {
    isSilent = true;
    after(patienceMs, replaceIfDead);
    handlers.onSilence?.();
  }

  transport.onEvent(({ type, frame }) => {
    if (type === 'closed') return redial();
    const wasSilent = isSilent;
    phase = 'open';
    isSilent = false;
    heardAt = clock.uptime();
    heardOnDate = clock.now();
    if (type === 'open' || wasSilent) watch();
    if (type === 'open') return;
    if (wasSilent) handlers.onSilence?.();
    if (frame[0] !== FRAME.denied || !(frame[1] in DENIALS)) return handlers.onFrame(frame);
    // A true denial ends the socket, and a forged one is put right by the next.
    handlers.onDenied(DENIALS[frame[1]]);
    redial();
  });
  dial();

  return {
    send: (frame) => phase === 'open' && transport.send(frame),
    isHeard: () => phase === 'open' && !isSilent,
    established: () => (failures = 0),
    redial: () => redial(),
    /** The app is back in the foreground or on a network: skip the wait. */
    wake() {
      if (phase === 'waiting') dial();
      // Uptime may have stood still in a sleep, which only the date shows.
      else if (phase === 'open' && (isSilent || clock.now() - heardOnDate > SILENCE_MS)) suspect(0);
    },
    stop() {
      phase = 'stopped';
      stopWaiting();
      transport.close();
    },
  };
}
