// Who may play whom. Each check returns a refusal code, or null.

/** Matches that a player may still start in this lesson (challenges, in Challenger format); null when there is no cap. */
export function matchesLeft(player, { matchCap }) {
  if (matchCap === null) return null;
  return Math.max(0, matchCap - player.capUsed);
}

/** Side A is the challenger, and a challenged player needs no challenges of their own. */
export function capRefusal(player, side, options) {
  if (matchesLeft(player, options) !== 0) return null;
  if (options.format === 'normal') return 'playerCapped';
  return side === 'A' ? 'noChallengesLeft' : null;
}

export const busyRefusal = (player) => (player.currentCourtId ? 'playerBusy' : null);

/** It keeps a player from being chosen, and never refuses a finished result. */
export const absenceRefusal = (player) => (player.isAbsent ? 'playerAbsent' : null);

export function pairRefusal(a, b) {
  if (!a || !b || a.removed || b.removed) return 'playerGone';
  if (a.id === b.id) return 'samePlayer';
  return a.poolId === b.poolId ? null : 'differentPools';
}

/** What stops one player from taking this side, whoever the opponent is and wherever they are at the moment. */
export function sideRefusal(player, side, options) {
  return !player || player.removed ? 'playerGone' : capRefusal(player, side, options);
}

/** What stops `a` from playing `b`, wherever they are at the moment. */
export const matchupRefusal = (a, b, options) =>
  pairRefusal(a, b) ?? sideRefusal(a, 'A', options) ?? sideRefusal(b, 'B', options);

export function courtRefusal(court) {
  if (!court) return 'courtGone';
  return court.occupiedByMatchId ? 'courtBusy' : null;
}

export function contractRefusal({ bonusA, bonusB, contractA, contractB }, { mode, winningScore }) {
  const choices = [bonusA, bonusB, contractA, contractB];
  if (mode !== 'bonusRace') return choices.every((choice) => choice === null) ? null : 'invalid';
  if (choices.includes(null)) return 'contractMissing';
  return Math.max(contractA, contractB) > winningScore ? 'contractTooHigh' : null;
}

export const drawRefusal = ({ scoreA, scoreB }) => (scoreA === scoreB ? 'draw' : null);
