import { LIMITS } from '../../limits.js';
import { createAllowance } from '../allowance.js';
import { every } from '../clock.js';
import { FRAME, PULSE_MS, SILENCE_MS, denialOf } from '../wire/envelope.js';

const MOST_BACKLOG_BYTES = 4_000_000;
const MOST_SILENT_PULSES = 20;
const FRAME_RATES = {
  host: { burst: 20_000, perSecond: 10_000 },
  guest: { burst: 1000, perSecond: 100 },
  lookup: { burst: 100, perSecond: 10 },
};

/** Spreads the sockets' pulses evenly in time. Sent all at once, they and their answers would hold up the taps. */
const phaseOf = (number) => PULSE_MS - ((number * 1237) % PULSE_MS);

/**
 * One connected socket, with the limits that all have. `serve(peer)` gives it the behaviour of its role:
 * `{onFrame(frame), onClose(), onPulseDue(), isStranger()}`. A stranger is one that no class has accepted.
 */
export function createPeer({ socket, role, address, number, serve, onClosed }, { clock, reportError }) {
  const allowance = createAllowance(FRAME_RATES[role], clock);
  let isClosed = false;
  let silentPulses = 0;
  let heardAt = clock.uptime();
  let behaviour = null;

  function close(denial) {
    if (isClosed) return;
    isClosed = true;
    if (denial) socket.send(denialOf(denial));
    stopPulse();
    socket.close();
    onClosed();
    behaviour?.onClose();
  }

  function send(frame) {
    if (socket.backlog() > MOST_BACKLOG_BYTES) close();
    else if (!isClosed) socket.send(frame);
  }

  function receive(frame) {
    if (isClosed) return;
    if (frame.length > LIMITS.frameBytes || !allowance.take()) return close();
    silentPulses = 0;
    heardAt = clock.uptime();
    try {
      if (frame[0] !== FRAME.pulse) behaviour.onFrame(frame);
    } catch (error) {
      // A fault over one socket's frame must not take down every other class.
      reportError(error, 'relay');
      close();
    }
  }

  function pulse() {
    silentPulses += 1;
    if (silentPulses > MOST_SILENT_PULSES) close();
    else behaviour.onPulseDue();
  }

  const stopPulse = every(clock, PULSE_MS, pulse, phaseOf(number));
  const peer = {
    ...{ address, send, receive, close },
    isStranger: () => behaviour?.isStranger() ?? true,
    isSilent: () => clock.uptime() - heardAt >= SILENCE_MS,
    start() {
      behaviour = serve(peer);
      if (isClosed) behaviour.onClose();
    },
  };
  return peer;
}
