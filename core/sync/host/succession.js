/** For this long after a hub has accepted a newly opened copy, guests may still bring news of epochs before it. */
const NEWS_OF_EARLIER_EPOCHS_MS = 60_000;

/**
 * Settles which of two hosts runs the session, with no clock to say which came later. A copy that has just been opened
 * is what the teacher wants, so it rises above any epoch that it hears of. Any other gives way to a higher one.
 */
export function createSuccession({ authority, redial, disconnect }, { clock }) {
  let acceptedAt = -Infinity;

  function meet(epoch, isStillNew) {
    if (isStillNew) {
      authority.startEpochAbove(epoch, { isClaiming: authority.localState().isClaiming });
      return redial();
    }
    authority.stepDown(epoch);
    disconnect();
  }

  return {
    onHosting() {
      if (authority.localState().isClaiming) acceptedAt = clock.uptime();
      authority.endClaim();
    },
    onEpochAtRelay: (epoch) => meet(epoch, authority.localState().isClaiming),
    onEpochFromGuest: (epoch) =>
      meet(epoch, authority.localState().isClaiming || clock.uptime() - acceptedAt < NEWS_OF_EARLIER_EPOCHS_MS),
  };
}
