import { keepConnected } from './connection.js';
import { createChannel } from './wire/channel.js';
import { FRAME, frameOf, socketPath, socketsListedIn } from './wire/envelope.js';
import { INCOMPLETE } from './wire/fragments.js';
import { HUB_BEAT, HUB_PROLOGUE } from './wire/hubMessages.js';
import { readHandshake } from './wire/noise.js';

/**
 * A socket with an encrypted channel to the relay itself, as a host or a lookup has. The relay speaks first, so the
 * handshake costs no round trip. `handlers` are those of `keepConnected`, with `onFrame` for frames about guests, and
 * `onReady()`, `onMessage(message)` and `onPulse(silentSocketIds)`.
 */
export function connectToHub({ transport, role, incoming, handlers }, env) {
  let channel = null;

  function answerHandshake(message) {
    const reply = readHandshake({ prologue: HUB_PROLOGUE, message }, env).reply();
    if (!reply) return connection.redial();
    connection.send(frameOf(FRAME.hubHandshake, reply.message));
    const write = (fragment) => connection.send(frameOf(FRAME.hubMessage, fragment));
    channel = createChannel({ ciphers: reply.ciphers, incoming, write });
    handlers.onReady();
  }

  function onFrame(frame) {
    const [kind, body] = [frame[0], frame.subarray(1)];
    if (kind === FRAME.hubHandshake && !channel) return answerHandshake(body);
    if (!channel) return connection.redial();
    if (kind === FRAME.pulse) {
      channel.send(HUB_BEAT);
      return handlers.onPulse?.(socketsListedIn(frame));
    }
    if (kind !== FRAME.hubMessage) return handlers.onFrame ? handlers.onFrame(frame) : connection.redial();
    const message = channel.receive(body);
    if (!message) return connection.redial();
    if (message.type === 'beat') return;
    connection.established();
    if (message.type === 'otherTab') handlers.onDenied('otherTab');
    else if (message !== INCOMPLETE) handlers.onMessage(message);
  }

  function onDown() {
    channel = null;
    handlers.onDown();
  }

  const path = socketPath(role);
  const connection = keepConnected({ transport, path, handlers: { ...handlers, onFrame, onDown } }, env);
  return { ...connection, tell: (message) => channel?.send(message) };
}
