import { INCOMPLETE, createFragmentReader, sealInFragments } from './fragments.js';
import { checkedAgainst, packMessage, unpackMessage } from './packing.js';

/**
 * An encrypted conversation of messages, which arrive whole, once and in order, or not at all. So nothing is ever
 * sent twice on one channel: if a frame is missed, the channel breaks, and a new one picks up from what each end holds.
 * `incoming` is `{schemas, mostBytes}`, and `write` sends one sealed fragment.
 */
export function createChannel({ ciphers, incoming: { schemas, mostBytes }, write }) {
  const open = ciphers.receiving && createFragmentReader(ciphers.receiving, mostBytes);
  return {
    send(message, sharedText) {
      for (const fragment of sealInFragments(ciphers.sending, packMessage(message, sharedText))) write(fragment);
    },
    /** Returns a checked message, INCOMPLETE, or null if the channel is broken. */
    receive(fragment, sharedText) {
      const bytes = open(fragment);
      if (!bytes || bytes === INCOMPLETE) return bytes;
      return checkedAgainst(schemas, unpackMessage(bytes, mostBytes, sharedText));
    },
  };
}
