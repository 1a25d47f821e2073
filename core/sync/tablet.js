// A tablet is a host or a guest. Both offer:
//   getView(), subscribe(listener)   what to show: `{role, deviceId, state, connection, away, storageFailing, ...}`
//   act(type, payload)               tries a command; returns a refusal code, or null once it is on show
//   saved()                          resolves to whether everything so far is in storage
//   connect(transport), wake(), stop(), yieldToTwin(), now(), randomBytes(length)
// The functions here build the commands of a match, for either.
import { newId, newTicket } from '../ids.js';
import { LIMITS } from '../limits.js';
import { pointValuesOf } from '../rules/options.js';
import { liveMatchOf, playersOf, rosterEntry } from '../session/state.js';

const NO_BONUSES = { bonusA: null, bonusB: null, contractA: null, contractB: null };

/** `choices` are the court, the players and any bonuses. Returns `{matchId, refusal}`. */
export function startMatch(tablet, choices) {
  const options = pointValuesOf(tablet.getView().state.session);
  const match = { id: newId(tablet.randomBytes), scoreA: 0, scoreB: 0, options, ...NO_BONUSES, ...choices };
  return { matchId: match.id, refusal: tablet.act('matchStarted', { match }) };
}

/** Adds `step` points to side 'A' or 'B' of the score on show. */
export function addPoints(tablet, matchId, side, step) {
  const match = liveMatchOf(tablet.getView().state, matchId);
  if (!match) return 'matchEnded';
  const score = Math.min(LIMITS.score, Math.max(0, match[`score${side}`] + step));
  return tablet.act('scoreChanged', { matchId, scoreA: match.scoreA, scoreB: match.scoreB, [`score${side}`]: score });
}

/** Hands in a whole match, live or stranded. */
export function submitMatch(tablet, match) {
  const { state } = tablet.getView();
  return tablet.act('matchSubmitted', {
    match,
    ticket: newTicket(tablet.randomBytes),
    duration: Math.max(0, tablet.now() - match.startedAt),
    term: state.session.term,
    players: playersOf(state, match).filter(Boolean).map(rosterEntry),
  });
}
