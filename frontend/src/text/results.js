/** Play goes on until one side is this far ahead, and one basket can pass the target by as much. */
const CLEAR_LEAD = 2;
const SHORTEST_DEUCE_ALLOWED = 10;

/** The remark on a score that is short of the target or well past it, or null. */
export function scoreRemark({ scoreA, scoreB }, winningScore) {
  const top = Math.max(scoreA, scoreB);
  if (top < winningScore) return { tone: 'info', title: `Nobody has reached ${winningScore}` };
  const isDeuce = Math.abs(scoreA - scoreB) <= CLEAR_LEAD;
  const usualExcess = isDeuce ? Math.max(winningScore, SHORTEST_DEUCE_ALLOWED) : CLEAR_LEAD;
  if (top <= winningScore + usualExcess) return null;
  return { tone: 'warning', title: `${top} is well past the target of ${winningScore}` };
}
