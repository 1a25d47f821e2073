import { LIMITS } from '../limits.js';

/** Equal for two players whose names differ at most in case. */
export const sameNameKey = ({ lastName, firstName }) => `${lastName}\n${firstName}`.toLowerCase();

export const withoutSuffix = (name) => name.replace(/ \(\d{1,3}\)/, '');

/** Returns a function that gives each name a " (2)", " (3)" and so on if it, ignoring case, is taken already. */
export function createNamer(existing) {
  const taken = new Set(existing.map(sameNameKey));
  const lastNumbers = new Map();
  return (player) => {
    const field = player.firstName ? 'firstName' : 'lastName';
    let unique = player;
    let number = lastNumbers.get(sameNameKey(player)) ?? 1;
    while (taken.has(sameNameKey(unique))) {
      number += 1;
      const suffix = ` (${number})`;
      unique = {
        ...player,
        [field]: withoutSuffix(player[field]).slice(0, LIMITS.nameLength - suffix.length) + suffix,
      };
    }
    lastNumbers.set(sameNameKey(player), number);
    taken.add(sameNameKey(unique));
    return unique;
  };
}
