// A tablet is a host or a guest. It is handed an `env`:
//   clock                      see clock.js
//   randomBytes(length)        cryptographically random
//   storage                    `{get, set, remove, keys}`, all async, of texts by key
//   reportError(error, where)  for a fault of ours. Core's own messages hold no name, code or key.
//   curve                      optional; see wire/noise.js
//
// Both offer:
//   getView(), subscribe(listener)
//   act(type, payload)   tries a command (see session/schemas.js), and returns an outcome
//   ownRefusal(type, payload)   why the tablet itself would refuse it, before the session's rules are asked, or null
//   saved()              resolves to whether everything so far is in storage
//   now()                the time on the session's timeline
//   connect(transport), wake(), stop(), yieldToOtherTab(), forgetLostChanges(), randomBytes(length)
//
// An outcome is `{status, refusal}`, where the refusal is a code or null, and the status is:
//   'done'      it is in effect                      'queued'    a guest shows it, and the host has yet to confirm it
//   'refused'   nothing has changed                  'listed'    a result is kept for the teacher, and not counted
//
// A view is immutable, and has:
//   role, deviceId       'host' or 'guest', and this tablet's id in the session
//   state                what to show; for a guest, null until it has first caught up
//   connection           see connectionStates.js
//   away                 the tablets that should be scoring a match and are not there
//   saveFailure          see storage/autosave.js
//   lostRecentChanges    whether the latest taps could not be read back from storage
// A host's adds:
//   code, origin         see storage/records.js
//   online, waiting      the tablets that are there, and those that ask to be let in
//   declined             those that the teacher turned away, and that are still there
//   copyStatus           of the hub's copy; see host/copier.js
// A guest's adds:
//   confirmed            the state without this tablet's queue
//   pending              how many commands, taps and missing results the host has yet to confirm
//   queuedResults        how many of those are results
//   resultIsLate         whether one of them has waited for more than a moment
//   rolledBackMatches    see storage/records.js
//   refusedMove          `{reason}` for the latest court move that the host refused, or null
import { newId, newShortId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { pointValuesOf } from '../rules/options.js';
import { decide } from '../session/decide/index.js';
import { previewResult } from '../session/preview.js';
import { liveMatchOf, playersOf, rosterEntry } from '../session/state.js';

const NO_BONUSES = { bonusA: null, bonusB: null, contractA: null, contractB: null };

export const refused = (refusal) => ({ status: 'refused', refusal });

/** A match that begins now. `choices` are the court, the players and any bonuses or scores. */
function newMatch(tablet, choices) {
  const { session } = tablet.getView().state;
  const { lesson, reopenCount } = session;
  const begun = { scoreA: 0, scoreB: 0, options: pointValuesOf(session), lesson, reopenCount };
  return { id: newId(tablet.randomBytes), ...begun, ...NO_BONUSES, ...choices };
}

/** Returns the outcome, with `matchId`. */
export function startMatch(tablet, choices) {
  const match = newMatch(tablet, choices);
  return { ...tablet.act('matchStarted', { match }), matchId: match.id };
}

/** A match that was played with no tablet, ready for `submitMatch`. `choices` are the players, scores and bonuses. */
export const typedMatch = (tablet, choices) => newMatch(tablet, { ...choices, courtId: null });

/** Adds `step` points to side 'A' or 'B' of the score on show. */
export function addPoints(tablet, matchId, side, step) {
  const match = liveMatchOf(tablet.getView().state, matchId);
  if (!match) return refused('matchEnded');
  const score = Math.min(LIMITS.score, Math.max(0, match[`score${side}`] + step));
  return tablet.act('scoreChanged', { matchId, scoreA: match.scoreA, scoreB: match.scoreB, [`score${side}`]: score });
}

function submissionOf(tablet, match) {
  const { state, rolledBackMatches = [] } = tablet.getView();
  const keptPlayers = rolledBackMatches.find((kept) => kept.match.id === match.id)?.players;
  const duration = match.courtId === null ? 0 : Math.max(0, tablet.now() - match.startedAt);
  const players = playersOf(state, match, keptPlayers).filter(Boolean).map(rosterEntry);
  return { match, submissionId: newShortId(tablet.randomBytes), duration, players };
}

/**
 * Hands in a whole match: live, rolled back or typed. Returns the outcome, with `submissionId`. A host may say that it
 * ended earlier than now.
 */
export function submitMatch(tablet, match, endedAt) {
  const payload = submissionOf(tablet, match);
  return { ...tablet.act('matchSubmitted', payload, endedAt), submissionId: payload.submissionId };
}

function verdictOn(tablet, type, payload) {
  const { state, deviceId } = tablet.getView();
  const [now, refusal] = [tablet.now(), tablet.ownRefusal(type, payload)];
  return refusal ? { refusal } : decide(state, { type, payload }, { actor: deviceId, at: now, now });
}

/**
 * What `submitMatch` would do now, as far as this tablet knows: `{refusal, isListed, deltaA, deltaB}`. Only a result
 * that would count has points.
 */
export function foreseeResult(tablet, match) {
  const { event, refusal = null } = verdictOn(tablet, 'matchSubmitted', submissionOf(tablet, match));
  const points = event?.type === 'matchSubmitted' && previewResult(tablet.getView().state, event.payload.result);
  return { refusal, isListed: event?.type === 'resultsRefused', deltaA: null, deltaB: null, ...points };
}

/** Why a rolled-back match could not start again now on that court, as far as this tablet knows, or null. */
export const restartRefusal = (tablet, match, courtId = match.courtId) =>
  verdictOn(tablet, 'matchStarted', { match: { ...match, courtId } }).refusal ?? null;
