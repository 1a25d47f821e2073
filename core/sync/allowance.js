/** A token bucket: `burst` at once, refilled at `perSecond`. */
export function createAllowance({ burst, perSecond }, clock) {
  let tokens = burst;
  let refilledAt = clock.uptime();

  function available() {
    const now = clock.uptime();
    tokens = Math.min(burst, tokens + ((now - refilledAt) * perSecond) / 1000);
    refilledAt = now;
    return tokens;
  }

  return {
    isFull: () => available() === burst,
    isSpent: () => available() < 1,
    /** Uses one token if there is one, and says whether there was. */
    take() {
      if (available() < 1) return false;
      tokens -= 1;
      return true;
    },
  };
}
