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
    /** Uses that many tokens if there are, and says whether there were. */
    take(wanted = 1) {
      if (available() < wanted) return false;
      tokens -= wanted;
      return true;
    },
  };
}

/** An allowance for each address or tablet. `sweep` forgets those that have been quiet for long enough. */
export function createAllowances(rate, clock) {
  const allowances = new Map();
  return {
    isSpent: (name) => allowances.get(name)?.isSpent() ?? false,
    take(name, wanted) {
      if (!allowances.has(name)) allowances.set(name, createAllowance(rate, clock));
      return allowances.get(name).take(wanted);
    },
    sweep() {
      for (const [name, allowance] of allowances) if (allowance.isFull()) allowances.delete(name);
    },
  };
}

/** Wrong codes, whether tried on the hub or on a host. */
export const WRONG_CODES = Object.freeze({ burst: 20, perSecond: 0.2 });
