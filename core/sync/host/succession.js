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
    /** The hub has accepted this host, and has no newer copy. If it has one at all, a file was not out of date. */
    onAccepted(hasCopy) {
      const { isClaiming, origin } = authority.localState();
      if (hasCopy && isClaiming && origin?.kind === 'file') authority.forgetOrigin();
      if (!isClaiming) return;
      acceptedAt = clock.uptime();
      authority.endClaim();
    },
    onNewerCopy(copy) {
      authority.mergeWith(copy);
      redial();
    },
    onEpochAtRelay: (epoch) => meet(epoch, authority.localState().isClaiming),
    onEpochFromGuest: (epoch) =>
      meet(epoch, authority.localState().isClaiming || clock.uptime() - acceptedAt < NEWS_OF_EARLIER_EPOCHS_MS),
  };
}
