import { createAllowance } from '../allowance.js';

const WRONG_CODES = { burst: 20, perSecond: 0.2 };
const NEW_SESSIONS = { burst: 60, perSecond: 1 };

const LOCAL = /^(127\.|10\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.|::1$|f[cd][0-9a-f]{2}:|fe80:)/i;

export const plainAddress = (address = '') => address.replace(/^::ffff:/i, '');

/** Two local addresses share the hub's own network. Through the internet, one school is one public address. */
export const sameNetwork = (a, b) => a === b || (LOCAL.test(a) && LOCAL.test(b));

/** What each address may still do. Addresses that have been quiet for long enough are forgotten. */
export function createAddressLimits(clock) {
  const ledger = (rate) => {
    const allowances = new Map();
    return {
      isSpent: (address) => allowances.get(address)?.isSpent() ?? false,
      take(address) {
        if (!allowances.has(address)) allowances.set(address, createAllowance(rate, clock));
        return allowances.get(address).take();
      },
      sweep() {
        for (const [address, allowance] of allowances) if (allowance.isFull()) allowances.delete(address);
      },
    };
  };
  return { wrongCodes: ledger(WRONG_CODES), newSessions: ledger(NEW_SESSIONS) };
}
