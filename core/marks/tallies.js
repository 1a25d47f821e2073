import { countedResults } from '../session/state.js';

/** How many lessons there are to report. A copy from an older file can be handed results of a later lesson. */
export const lessonCount = (state) =>
  countedResults(state).reduce((most, { lesson }) => Math.max(most, lesson), state.session.lesson);

/**
 * A map from each player's id to `{played, won, lost, pointsByLesson}`, where `pointsByLesson[0]` is what they gained
 * or lost in lesson 1. Unlike a player's `matchesPlayed`, `played` includes the matches in which they were challenged.
 */
export function talliesOf(state) {
  const lessons = lessonCount(state);
  const tallies = new Map(
    state.players.map(({ id }) => [id, { played: 0, won: 0, lost: 0, pointsByLesson: Array(lessons).fill(0) }]),
  );
  function add(playerId, lesson, delta, hasWon) {
    const tally = tallies.get(playerId);
    tally.played += 1;
    tally[hasWon ? 'won' : 'lost'] += 1;
    tally.pointsByLesson[lesson - 1] += delta;
  }
  for (const { playerAId, playerBId, lesson, deltaA, deltaB, scoreA, scoreB } of countedResults(state)) {
    add(playerAId, lesson, deltaA, scoreA > scoreB);
    add(playerBId, lesson, deltaB, scoreB > scoreA);
  }
  return tallies;
}
