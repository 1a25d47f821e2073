import { createChannel } from '../wire/channel.js';
import { FRAME, frameOf } from '../wire/envelope.js';
import { INCOMPLETE } from '../wire/fragments.js';
import { HUB_BEAT, HUB_PROLOGUE } from '../wire/hubMessages.js';
import { beginHandshake } from '../wire/noise.js';

/** The relay's end of its encrypted channel with one peer. Any frame that does not fit closes the socket. */
export function openHubChannel({ peer, incoming, onMessage }, env) {
  const handshake = beginHandshake({ prologue: HUB_PROLOGUE }, env);
  let channel = null;
  peer.send(frameOf(FRAME.hubHandshake, handshake.message));

  function finishHandshake(reply) {
    const finished = handshake.finish(reply);
    if (!finished) return peer.close();
    const write = (fragment) => peer.send(frameOf(FRAME.hubMessage, fragment));
    channel = createChannel({ ciphers: finished.ciphers, incoming, write });
  }

  return {
    tell: (message) => channel.send(message),
    receive(frame) {
      const [kind, body] = [frame[0], frame.subarray(1)];
      if (kind === FRAME.hubHandshake && !channel) return finishHandshake(body);
      const message = kind === FRAME.hubMessage && channel?.receive(body);
      if (!message) peer.close();
      else if (message.type === 'beat') channel.send(HUB_BEAT);
      else if (message !== INCOMPLETE) onMessage(message);
    },
  };
}
