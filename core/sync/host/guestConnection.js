import { createChannel } from '../wire/channel.js';
import { FRAME, SILENCE_MS } from '../wire/envelope.js';

/**
 * The host's end of its channel with one guest. `toRelay(kind, bytes)` sends a frame about that guest's socket.
 * Its `status` is 'new' until it has been answered, then one of ADMISSION_STATUSES, and at last 'closed'.
 */
export function createGuestConnection({ ciphers, incoming, address, toRelay }, { clock }) {
  const channel = createChannel({ ciphers, incoming, write: (bytes) => toRelay(FRAME.message, bytes) });
  let status = 'new';
  /** `{deviceId, instanceId, hasToken, hasCode}`, once it has sent `join`. */
  let identity = null;
  let isSubscribed = false;
  /** Null while the relay hears the guest. */
  let silentSince = null;

  return {
    /** The relay's tag for the guest's address. */
    address,
    status: () => status,
    identity: () => identity,
    deviceId: () => identity?.deviceId,
    isSubscribed: () => isSubscribed,
    silentForMs: () => (silentSince === null ? 0 : clock.uptime() - silentSince),
    isOnline: () => status === 'admitted' && silentSince === null,

    identify: (who) => (identity = who),
    /** A silence is noticed once it has lasted SILENCE_MS. */
    noteSilence: (isSilent) => (silentSince = isSilent ? (silentSince ?? clock.uptime() - SILENCE_MS) : null),
    send: (message) => status === 'closed' || channel.send(message),
    receive(fragment) {
      silentSince = null;
      return channel.receive(fragment);
    },
    setStatus(next) {
      if (status === 'admitted' && next !== 'admitted') toRelay(FRAME.expel);
      isSubscribed &&= next === 'admitted';
      status = next;
    },
    /** Shields it from being crowded out at the relay while it downloads. */
    protect: () => isSubscribed || toRelay(FRAME.admit),
    subscribe() {
      isSubscribed = true;
      toRelay(FRAME.subscribe);
    },
    /** Ends the channel. The socket stays, as when the guest has gone or has opened a new channel on it. */
    forget: () => ([status, isSubscribed] = ['closed', false]),
  };
}
