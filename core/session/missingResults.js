import { countedResults, playersOf, rosterEntry, undecidedResults } from './state.js';

/** `resultOffered` commands for every result that `older` holds, counted or awaiting the teacher, and `newer` lacks. */
export function offersOfMissingResults(older, newer) {
  const known = new Set([...newer.history, ...newer.refused.map(({ result }) => result)].map(({ ticket }) => ticket));
  return [...countedResults(older).map((result) => ({ result })), ...undecidedResults(older)]
    .filter(({ result }) => !known.has(result.ticket))
    .map(({ result, strangers }) => ({
      type: 'resultOffered',
      payload: { result, players: playersOf(older, result, strangers).map(rosterEntry) },
    }));
}
