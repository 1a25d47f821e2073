import { foldText, fullName, nameOrderKey } from '../rules/names.js';
import { sameNameKey, withoutSuffix } from './uniqueNames.js';

/** The same for "Zoé Da Silva", "DA SILVA, Zoe" and "Da-Silva Zoé". */
const looseKey = (name) =>
  foldText(name)
    .split(/[ ,-]+/)
    .sort()
    .join(' ');

/** How an entry's key and a player's are made, surest first. A list's second Léa Martin is the class's "Léa (2)". */
const COMPARISONS = [
  [sameNameKey, sameNameKey],
  [(entry) => looseKey(fullName(entry)), (player) => looseKey(withoutSuffix(fullName(player)))],
];

/** A Map from each entry that names one of `players` to that player. Nobody is matched twice. */
export function matchKnownPlayers(entries, players) {
  const matches = new Map();
  const unmatched = new Set([...players].sort((a, b) => (nameOrderKey(a) < nameOrderKey(b) ? -1 : 1)));
  for (const [entryKey, playerKey] of COMPARISONS) {
    const namesakes = new Map();
    for (const player of unmatched) {
      const key = playerKey(player);
      namesakes.set(key, [...(namesakes.get(key) ?? []), player]);
    }
    for (const entry of entries.filter((one) => !matches.has(one))) {
      const player = namesakes.get(entryKey(entry))?.shift();
      if (player) matches.set(entry, player);
      unmatched.delete(player);
    }
  }
  return matches;
}
