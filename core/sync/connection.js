import { SILENCE_MS } from './protocol.js';

const DIAL_TIMEOUT_MS = 3000;
const FIRST_DELAY_MS = 100;
const QUICK_DELAY_MS = 250;
const QUICK_ATTEMPTS = 300; // About a minute. After that the hub is probably off, and the battery matters more.
const SLOW_DELAY_MS = 2000;
const LONGEST_PATIENCE_MS = 40_000;

/**
 * Keeps a SyncTransport connected until `stop`. A SyncTransport has `connect()`, `send(frame)`, `close()` and
 * `onEvent(listener)`, and its events are `{type: 'open' | 'frame' | 'closed', frame}`. After `close()` it is silent.
 *
 * A dead socket often never closes, so one that stays silent is replaced. A large snapshot on a slow link is silent
 * too, so until the owner calls `established()`, each such timeout doubles the wait.
 */
export function keepConnected(transport, { clock, randomBytes }, { onOpen, onFrame, onDown }) {
  let phase = 'waiting';
  let timer = null;
  let heardAt = 0;
  let attempts = 0;
  let patience = SILENCE_MS;
  let established = false;

  function after(ms, callback) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(callback, ms);
  }

  function dial() {
    phase = 'dialling';
    established = false;
    after(DIAL_TIMEOUT_MS, redial);
    transport.connect();
  }

  function redial() {
    if (phase === 'stopped') return;
    const wasOpen = phase === 'open';
    const longest =
      attempts < QUICK_ATTEMPTS ? Math.min(QUICK_DELAY_MS, FIRST_DELAY_MS * 2 ** attempts) : SLOW_DELAY_MS;
    phase = 'waiting';
    attempts += 1;
    transport.close();
    after(longest * (0.5 + randomBytes(1)[0] / 512), dial);
    if (wasOpen) onDown();
  }

  function watch() {
    const silentFor = clock.uptime() - heardAt;
    if (silentFor < patience) return after(Math.min(SILENCE_MS, patience - silentFor), watch);
    if (!established) patience = Math.min(LONGEST_PATIENCE_MS, patience * 2);
    redial();
  }

  transport.onEvent((event) => {
    if (event.type === 'closed') return redial();
    heardAt = clock.uptime();
    if (event.type === 'frame') return onFrame(event.frame);
    phase = 'open';
    watch();
    onOpen();
  });
  dial();

  return {
    send(frame) {
      if (phase === 'open') transport.send(frame);
    },
    established() {
      established = true;
      attempts = 0;
      patience = SILENCE_MS;
    },
    redial,
    /** The app is back in the foreground or on a network: skip the wait. */
    wake() {
      attempts = 0;
      if (phase === 'waiting') dial();
    },
    stop() {
      phase = 'stopped';
      clock.clearTimeout(timer);
      transport.close();
    },
  };
}
