// What pupils do, in the words of the scenarios: `play(tablet, 'E>B')` is E beating B.
import { activePlayers, countedResults, liveMatchOf } from '../../session/state.js';
import { startMatch, submitMatch, typedMatch } from '../../sync/tablet.js';

const stateOf = ({ tablet }) => tablet.getView().state;

const tryToStart = ({ tablet }, [playerAId, , playerBId], court = 1) =>
  startMatch(tablet, { courtId: `court-${court}`, playerAId, playerBId });

export function start(device, pair, court) {
  const { matchId, refusal } = tryToStart(device, pair, court);
  if (refusal) throw new Error(`${pair} did not start: ${refusal}`);
  return matchId;
}

export const score = ({ tablet }, matchId, scoreA, scoreB) => tablet.act('scoreChanged', { matchId, scoreA, scoreB });

export function finish(device, matchId, scoreA = 21, scoreB = 10) {
  score(device, matchId, scoreA, scoreB);
  return submitMatch(device.tablet, liveMatchOf(stateOf(device), matchId));
}

export function play(device, pair, court, ...scores) {
  const matchId = start(device, pair, court);
  finish(device, matchId, ...scores);
  return matchId;
}

export const typeIn = ({ tablet }, [playerAId, , playerBId], scoreA = 21, scoreB = 10) =>
  submitMatch(tablet, typedMatch(tablet, { playerAId, playerBId, scoreA, scoreB }));

const line = (match) => `${match.playerAId} ${match.scoreA}-${match.scoreB} ${match.playerBId}`;

/** The points of everybody who is no longer on 1000. */
export const points = (device) =>
  Object.fromEntries(activePlayers(stateOf(device)).flatMap((p) => (p.points === 1000 ? [] : [[p.id, p.points]])));
export const results = (device) => countedResults(stateOf(device)).map(line);
export const listed = (device) => stateOf(device).refused.map((result) => `${line(result)}: ${result.reason}`);
export const board = (device) => stateOf(device).live.map((match) => `${match.courtId}: ${line(match)}`);

/** Counts or dismisses the first refused result that awaits the teacher. */
export const decideListed = (teacher, counted) =>
  teacher.tablet.act('refusalsDecided', { submissionIds: [stateOf(teacher).refused[0].submissionId], counted });

export function decideAllListed(teacher, counted) {
  const submissionIds = stateOf(teacher).refused.map(({ submissionId }) => submissionId);
  return teacher.tablet.act('refusalsDecided', { submissionIds, counted });
}
