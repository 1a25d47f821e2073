// What the teacher does about results afterwards.
import { drawRefusal, pairRefusal } from '../../rules/eligibility.js';
import { liveMatchOf, resultOf, rosterAt } from '../state.js';
import { fullRefusal } from './liveMatches.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

const goneRefusal = (state, id) => (resultOf(state, id)?.status === 'submitted' ? null : 'resultGone');

/** Other players must have been in the class, and in one pool, when the result was played. */
export function editedPlayersRefusal(state, result, { playerAId, playerBId }) {
  if (playerAId === result.playerAId && playerBId === result.playerBId) return null;
  const roster = rosterAt(state, result);
  const [a, b] = [playerAId, playerBId].map((id) => roster.find((player) => player.id === id));
  return a && b ? pairRefusal(a, b) : 'notInClassThen';
}

export function matchEdited(state, { matchId, scoreA, scoreB, ...named }) {
  const result = resultOf(state, matchId);
  if (goneRefusal(state, matchId)) return { refusal: 'resultGone' };
  const { playerAId = result.playerAId, playerBId = result.playerBId } = named;
  const fields = { scoreA, scoreB, playerAId, playerBId };
  if (Object.keys(fields).every((field) => fields[field] === result[field])) return ALREADY_DONE;
  const refusal = (drawRefusal(fields) && 'editedDraw') ?? editedPlayersRefusal(state, result, fields);
  return unlessRefused(refusal, 'matchEdited', { matchId, ...fields });
}

export const matchDeleted = (state, payload) =>
  unlessRefused(goneRefusal(state, payload.matchId), 'matchDeleted', payload);

export function matchRestored(state, payload) {
  const status = resultOf(state, payload.matchId)?.status;
  if (status === 'submitted') return ALREADY_DONE;
  return unlessRefused(status ? fullRefusal(state) : 'resultGone', 'matchRestored', payload);
}

export function refusalsDecided(state, { submissionIds, counted, clash }) {
  const wanted = new Set(submissionIds);
  const places = state.refused.flatMap(({ submissionId }, place) => (wanted.has(submissionId) ? [place] : []));
  if (places.length === 0) return { refusal: 'resultGone' };
  if (clash && (!counted || places.length > 1)) return { refusal: 'invalid' };
  if (clash && goneRefusal(state, clash.matchId) && !liveMatchOf(state, clash.matchId))
    return { refusal: 'resultGone' };
  const refusal = counted ? fullRefusal(state, places.length) : null;
  return unlessRefused(refusal, 'refusalsDecided', { places, counted, ...(clash && { clash }) });
}
