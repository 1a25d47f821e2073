// What the teacher needs in order to decide on refused results.
import { looksLikeSameMatch, samePair, sameScore } from './decide/conflicts.js';
import { optionsRefusal } from './decide/liveMatches.js';
import { applyEvent } from './reducer.js';
import { STARTING_POINTS } from './replay.js';
import { countedResults, liveMatchOf, playerOf } from './state.js';

/** These say nothing against the results themselves, so that counting them all is the usual answer. */
const HARMLESS_REASONS = ['missingFromCopy', 'closed', 'classLeft', 'lessonOver'];

/** A pair who find their result missing enter it again within the lesson. */
const SAME_LESSON_MS = 2 * 3_600_000;

const pairOf = ({ playerAId, playerBId }) => [playerAId, playerBId].sort().join();
const indexes = new WeakMap();

/** The counted results, `{byId, byPair}`. It is kept for each history, since a long list asks once for each entry. */
function indexOfResults(state) {
  if (indexes.has(state.history)) return indexes.get(state.history);
  const index = { byId: new Map(), byPair: new Map() };
  for (const result of countedResults(state)) {
    const pair = pairOf(result);
    if (!index.byPair.has(pair)) index.byPair.set(pair, []);
    index.byPair.get(pair).push(result);
    index.byId.set(result.id, result);
  }
  indexes.set(state.history, index);
  return index;
}

/**
 * The counted result or live match that may be the same match as a listed result, or null. It is that very match,
 * or else one of the same pair that was recorded or played at the same time, or after it.
 */
export function clashOf(state, listed) {
  const { byId, byPair } = indexOfResults(state);
  const ofPair = [...(byPair.get(pairOf(listed)) ?? []), ...state.live.filter((match) => samePair(match, listed))];
  const isSoonAfter = ({ startedAt, endedAt = Infinity }) =>
    endedAt > listed.startedAt && startedAt < listed.endedAt + SAME_LESSON_MS;
  const later = ofPair.filter(isSoonAfter);
  return (
    byId.get(listed.id) ??
    liveMatchOf(state, listed.id) ??
    ofPair.find((other) => other.status === 'submitted' && looksLikeSameMatch(listed, other)) ??
    later.find((other) => other.status === 'submitted' && sameScore(listed, other)) ??
    later[0] ??
    null
  );
}

const pointsIn = (state, playerId) => playerOf(state, playerId)?.points ?? STARTING_POINTS;

/** `{deltaA, deltaB}`: how counting it now would change its two players' points. `clash` is as in `refusalsDecided`. */
export function pointsIfCounted(state, listed, clash) {
  const payload = { places: [state.refused.indexOf(listed)], counted: true, clash };
  const after = applyEvent(state, { type: 'refusalsDecided', payload });
  const [deltaA, deltaB] = [listed.playerAId, listed.playerBId].map((id) => pointsIn(after, id) - pointsIn(state, id));
  return { deltaA, deltaB };
}

/** An older copy of the session still has on court a match that has since been finished. */
const isItsEarlierStage = (clash, listed) =>
  clash.id === listed.id &&
  clash.status === 'inProgress' &&
  clash.scoreA <= listed.scoreA &&
  clash.scoreB <= listed.scoreB;

/** A later match of the same pair that is plainly a rematch does not keep a result from being counted with the rest. */
function needsOwnLook(state, listed) {
  const clash = clashOf(state, listed);
  if (!clash || isItsEarlierStage(clash, listed)) return false;
  return clash.id === listed.id || sameScore(listed, clash) || looksLikeSameMatch(listed, clash);
}

/**
 * The groups of two or more listed results that can be decided together: `{key, reason, results, mayCountAll,
 * hasUnknownOptions}`. One that looks like a match that is already there is in none, and must be looked at by itself.
 */
export function groupsOfListed(state) {
  const groups = new Map();
  for (const listed of state.refused) {
    const { reason, deviceId, options } = listed;
    const mayCountAll = HARMLESS_REASONS.includes(reason);
    if (mayCountAll && needsOwnLook(state, listed)) continue;
    const hasUnknownOptions = mayCountAll && optionsRefusal(state, listed) !== null;
    const key = JSON.stringify([reason, mayCountAll ? hasUnknownOptions && options : deviceId]);
    if (!groups.has(key)) groups.set(key, { key, reason, results: [], mayCountAll, hasUnknownOptions });
    groups.get(key).results.push(listed);
  }
  return [...groups.values()].filter(({ results }) => results.length > 1);
}
