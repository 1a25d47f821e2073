// A missing result is one that a tablet saw on an earlier host and that the present one lacks. It is kept as a result
// with `players`, the roster entries of its two players.
import { MOST_OFFERED_AT_ONCE, checked, offeredResult } from './schemas.js';
import { countedResults, playerOf, playersOf, rosterEntry } from './state.js';

/** Those of `results` that `state` has never heard of. */
export function stillMissing(results, state) {
  if (results.length === 0) return results;
  const known = new Set();
  for (const list of [state.history, state.refused, state.decided]) {
    for (const { submissionId } of list) known.add(submissionId);
  }
  const missing = results.filter(({ submissionId }) => !known.has(submissionId));
  return missing.length === results.length ? results : missing;
}

/** Every result that `older` holds, counted or waiting for the teacher, and `newer` lacks. */
export const missingResultsOf = (older, newer) =>
  stillMissing([...countedResults(older), ...older.refused], newer).map((result) => ({
    ...checked(offeredResult, { reason: null, ...result }),
    players: playersOf(older, result, result.unknownPlayers).map(rosterEntry),
  }));

/** The command that offers the first few missing results to the host of `state`. */
export function offerOf(missingResults, state) {
  const offered = missingResults.slice(0, MOST_OFFERED_AT_ONCE);
  const results = offered.map(({ players, ...result }) => result);
  const players = offered.flatMap((result) => result.players).filter(({ id }) => !playerOf(state, id));
  return { type: 'resultsOffered', payload: { results, players } };
}
