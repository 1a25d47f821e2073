import { tagOfMatch } from '../wire/messages.js';

/** The latest unconfirmed score of each of a guest's matches. A tap carries the whole score, so it replaces the last. */
export function createTaps(saved) {
  /** By match id, `{score: {matchId, scoreA, scoreB}, number}`. The number is null until it is sent. */
  const taps = new Map(saved.map((score) => [score.matchId, { score, number: null }]));
  let lastNumber = 0;

  return {
    scores: () => [...taps.values()].map(({ score }) => score),
    count: () => taps.size,
    set: (score) => taps.set(score.matchId, { score, number: null }),
    keepOnly(isWanted) {
      for (const matchId of taps.keys()) if (!isWanted(matchId)) taps.delete(matchId);
    },
    /** A broadcast has this tap of this match. */
    confirm: (matchId, number) => taps.get(matchId)?.number === number && taps.delete(matchId),
    /**
     * The host has judged the taps up to this number. One whose match `mayYetStart` is sent again: if the verdict on a
     * refused start is lost, the host may accept that start the next time, and the match must not lose its points.
     */
    confirmUpTo(highest, mayYetStart) {
      for (const [matchId, tap] of taps) {
        if (tap.number === null || tap.number > highest) continue;
        if (mayYetStart(matchId)) tap.number = null;
        else taps.delete(matchId);
      }
    },
    forgetProgress: () => taps.forEach((tap) => (tap.number = null)),

    /** The unsent taps of matches that need not wait, as the numbers of a `taps` message. */
    takeNumbers(mustWait) {
      const numbers = [];
      for (const [matchId, tap] of taps) {
        if (tap.number !== null || mustWait(matchId)) continue;
        tap.number = lastNumber += 1;
        numbers.push(tagOfMatch(matchId), tap.score.scoreA, tap.score.scoreB, tap.number);
      }
      return numbers;
    },
  };
}
