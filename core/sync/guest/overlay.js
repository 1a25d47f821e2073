// What a guest shows: the confirmed state with its own queue laid on top. Rolling back is leaving a command out.
import { decide } from '../../session/decide/index.js';
import { applyEvent } from '../../session/reducer.js';
import { liveMatchOf, playersOf, resultOf, rosterEntry, wasAbandoned } from '../../session/state.js';
import { sameOr } from '../observable.js';
import { endsMatch, matchIdOf } from './queue.js';

export const judgeLocally = (state, command, deviceId) =>
  decide(state, command, { actor: deviceId, at: command.at, now: command.at });

export const isScoredBy = (state, matchId, deviceId) => liveMatchOf(state, matchId)?.deviceId === deviceId;

/** Returns `{shown, refusals}`, the second being why a queued command could not be shown, by its match's id. */
export function layOver({ confirmed, commands, scores, deviceId }) {
  const refusals = new Map();
  let shown = confirmed;
  for (const command of commands) {
    const { event, refusal } = judgeLocally(shown, command, deviceId);
    if (event) shown = applyEvent(shown, event);
    if (refusal) refusals.set(matchIdOf(command), refusal);
  }
  for (const payload of scores) {
    if (isScoredBy(shown, payload.matchId, deviceId)) shown = applyEvent(shown, { type: 'scoreChanged', payload });
  }
  return { shown, refusals };
}

/** An unfinished match that vanishes from under its players is kept, with its score, its players and the reason. */
export function rolledBackAfter({ kept, before, shown, commands, refusals, deviceId }) {
  const isOwnResult = (id) => (result) => result.id === id && result.deviceId === deviceId;
  const wasEndedHere = (id) =>
    commands.some((command) => endsMatch(command) && matchIdOf(command) === id) ||
    shown.history.some(isOwnResult(id)) ||
    shown.refused.some(isOwnResult(id));
  const lost = before.live
    .filter(({ id, deviceId: scorer }) => scorer === deviceId && !isScoredBy(shown, id, deviceId) && !wasEndedHere(id))
    .map(({ revision, ...match }) => ({
      match,
      players: playersOf(before, match).map(rosterEntry),
      reason: refusals.get(match.id) ?? (liveMatchOf(shown, match.id) ? 'notYourMatch' : 'matchEnded'),
    }));
  return sameOr(kept, [...kept.filter(({ match }) => !isScoredBy(shown, match.id, deviceId)), ...lost]);
}

/**
 * The commands that tell a host with an older copy what has become of this tablet's matches: those that it never saw
 * start, those that have moved or scored since, and those that are over. Their results are offered apart.
 */
export function commandsToResume({ before, confirmed, deviceId }) {
  const isOwn = (match) => match.deviceId === deviceId;
  const isOver = ({ id }) =>
    wasAbandoned(before, id) || resultOf(before, id) || before.refused.some((one) => one.id === id);
  const ended = confirmed.live
    .filter((match) => isOwn(match) && !liveMatchOf(before, match.id) && isOver(match))
    .map(({ id }) => ({ type: 'matchAbandoned', payload: { matchId: id } }));
  const resumed = before.live.filter(isOwn).flatMap((match) => {
    const { id: matchId, courtId, scoreA, scoreB } = match;
    return [
      liveMatchOf(confirmed, matchId)
        ? { type: 'matchMoved', payload: { matchId, courtId } }
        : { type: 'matchStarted', payload: { match }, at: match.startedAt },
      { type: 'scoreChanged', payload: { matchId, scoreA, scoreB } },
    ];
  });
  return [...ended, ...resumed];
}
