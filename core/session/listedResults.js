// What the teacher needs in order to decide on refused results.
import { looksLikeSameMatch } from './decide/conflicts.js';
import { optionsRefusal } from './decide/liveMatches.js';
import { applyEvent } from './reducer.js';
import { countedResults, resultOf } from './state.js';

/** These say nothing against the results themselves, so that counting them all is the usual answer. */
const HARMLESS_REASONS = ['missingFromCopy', 'closed'];

/** The result as it would stand if it were counted now, with its points. */
export function asCounted(state, listed) {
  const payload = { places: [state.refused.indexOf(listed)], counted: true };
  return resultOf(applyEvent(state, { type: 'refusalsDecided', payload }), listed.id);
}

/**
 * The groups of two or more listed results that can be decided together: `{key, reason, results, mayCountAll,
 * hasUnknownOptions}`. One that looks like a result that already counts is in none, and must be looked at by itself.
 */
export function groupsOfListed(state) {
  const groups = new Map();
  for (const listed of state.refused) {
    const { reason, deviceId, options } = listed;
    const mayCountAll = HARMLESS_REASONS.includes(reason);
    if (mayCountAll && countedResults(state).some((other) => looksLikeSameMatch(listed, other))) continue;
    const hasUnknownOptions = mayCountAll && optionsRefusal(state, listed) !== null;
    const key = JSON.stringify([reason, mayCountAll ? hasUnknownOptions && options : deviceId]);
    if (!groups.has(key)) groups.set(key, { key, reason, results: [], mayCountAll, hasUnknownOptions });
    groups.get(key).results.push(listed);
  }
  return [...groups.values()].filter(({ results }) => results.length > 1);
}
