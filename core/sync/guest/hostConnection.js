import { keepConnected } from '../connection.js';
import { createChannel } from '../wire/channel.js';
import { FRAME, PULSE_MS, frameOf, socketPath } from '../wire/envelope.js';
import { INCOMPLETE } from '../wire/fragments.js';
import { beginGuestHandshake } from '../wire/guestHandshake.js';
import { TO_GUEST } from '../wire/messages.js';
import { packMessage } from '../wire/packing.js';
import { createSignsOfLife } from './signsOfLife.js';

/** A guest looks at how it stands with the host about once a pulse. Frames that were held up arrive together. */
const SHORTEST_CHECK_GAP_MS = 0.75 * PULSE_MS;
/** How many checks may pass with no word from the host before a new handshake. It doubles each time. */
const PATIENCE = { first: 8, most: 32 };

/**
 * A guest's socket and its channel with the host. `credentials()` gives `{deviceId, admissionToken, key, code}`.
 * `handlers` are:
 *   onReset()              any channel is gone
 *   joinMessage()          gives the `join` for a new one
 *   onMessage(message), onBroadcast(fragment), onDenied(reason)
 *   onHeard()              any sign of life from the host itself
 *   needsBeat()            says whether to ask the host for one
 */
export function connectToHost({ transport, sessionId, credentials, handlers }, env) {
  const { clock } = env;
  /** Null with no socket; then `{challenge}`, with a `handshake` under way, and at last a `channel` in its place. */
  let link = null;
  const checks = { lastAt: -Infinity, unanswered: 0, patience: PATIENCE.first };
  const signsOfLife = createSignsOfLife((frame) => socket.send(frame), clock);
  const { send } = signsOfLife;

  function shakeHands(challenge) {
    handlers.onReset();
    const { deviceId, admissionToken } = credentials();
    const payload = admissionToken ? packMessage(handlers.joinMessage()) : undefined;
    const handshake = beginGuestHandshake({ sessionId, challenge, deviceId, admissionToken, payload }, env);
    link = { challenge, handshake, hasJoined: Boolean(admissionToken) };
    checks.lastAt = clock.uptime();
    checks.unanswered = 0;
    send(frameOf(FRAME.handshake, handshake.message));
  }

  function finishHandshake(reply) {
    // A reply that does not fit is a late one to an earlier handshake, or is not from the host.
    const finished = link.handshake?.finish(reply);
    if (!finished) return;
    const { challenge, hasJoined } = link;
    const write = (bytes) => send(frameOf(FRAME.message, bytes));
    link = { challenge, channel: createChannel({ ciphers: finished.ciphers, incoming: TO_GUEST, write }) };
    const { key, code } = credentials();
    if (!hasJoined) link.channel.send({ ...handlers.joinMessage(), key, code });
  }

  function heard() {
    checks.unanswered = 0;
    checks.patience = PATIENCE.first;
    socket.established();
    handlers.onHeard();
  }

  function onFragment(fragment) {
    const message = link.channel.receive(fragment);
    if (!message) return socket.redial();
    heard();
    if (message !== INCOMPLETE) handlers.onMessage(message);
  }

  function checkOnHost() {
    if (checks.unanswered >= checks.patience) {
      checks.patience = Math.min(PATIENCE.most, checks.patience * 2);
      shakeHands(link.challenge);
    } else if (link.channel && handlers.needsBeat()) link.channel.send({ type: 'beat', numbers: [] });
    checks.lastAt = clock.uptime();
    checks.unanswered += 1;
  }

  function onFrame(frame) {
    const kind = frame[0];
    const body = frame.subarray(1);
    if (!link) return kind === FRAME.challenge ? shakeHands(body) : socket.redial();
    if (kind === FRAME.broadcast) handlers.onBroadcast(body);
    else if (kind === FRAME.message && link.channel) onFragment(body);
    else if (kind === FRAME.handshake) finishHandshake(body);
    else if (kind === FRAME.hostAway) shakeHands(link.challenge);
    if (link && clock.uptime() - checks.lastAt >= SHORTEST_CHECK_GAP_MS) checkOnHost();
    signsOfLife.onFrame();
  }

  function onDown() {
    link = null;
    signsOfLife.stop();
    handlers.onReset();
  }

  const path = socketPath('guest', sessionId);
  const socket = keepConnected({ transport, path, handlers: { onFrame, onDown, onDenied: handlers.onDenied } }, env);
  return {
    heard,
    send: (message) => link?.channel?.send(message),
    redial: socket.redial,
    wake: socket.wake,
    stop() {
      signsOfLife.stop();
      socket.stop();
    },
  };
}
