import { LIMITS } from '../limits.js';

const keyOf = ({ lastName, firstName }) => `${lastName}\n${firstName}`.toLowerCase();

/** Returns a function that gives each name a " (2)", " (3)" and so on if it, ignoring case, is taken already. */
export function createNamer(existing) {
  const taken = new Set(existing.map(keyOf));
  return (player) => {
    const field = player.firstName ? 'firstName' : 'lastName';
    let unique = player;
    for (let number = 2; taken.has(keyOf(unique)); number += 1) {
      const suffix = ` (${number})`;
      unique = { ...player, [field]: player[field].slice(0, LIMITS.nameLength - suffix.length) + suffix };
    }
    taken.add(keyOf(unique));
    return unique;
  };
}
