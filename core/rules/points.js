/** `numerator / denominator`, both whole, rounded with halves away from zero. Floats would misplace some halves. */
function roundRatio(numerator, denominator) {
  const size = Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator));
  return numerator < 0 ? 0 - size : size;
}

function atpChange({ basePoints, gapFactor, winnerRank, loserRank }) {
  const gapHundredths = Math.round(gapFactor * 100) * (winnerRank - loserRank);
  return Math.max(1, roundRatio(basePoints * 100 + gapHundredths, 100));
}

const transfer = (change) => [change, -change];

function allPointsChanges(facts) {
  const { lead, winningScore } = facts;
  return transfer(roundRatio(atpChange(facts) * (winningScore + lead), winningScore));
}

function styleChanges({ basePoints, lead, winningScore }) {
  const quarters = (count) => roundRatio(basePoints * count, 4);
  if (lead * 2 >= winningScore) return [quarters(6), quarters(-4)];
  return [quarters(4), quarters(lead * 5 < winningScore ? -1 : -3)];
}

const atpChanges = (facts) => transfer(atpChange(facts));

/** For each mode, `[winner's change, loser's change]` before any bonus. */
const CHANGES = { atp: atpChanges, allPoints: allPointsChanges, style: styleChanges, bonusRace: atpChanges };

export function contractBonus(bonus, contract, score, bonusValue) {
  if (bonus === 'offensive') return score >= contract ? 2 * bonusValue : -bonusValue;
  return bonus === 'defensive' && score >= contract ? bonusValue : 0;
}

/** What a match with a winner is worth to each player, given their ranks just before it. */
export function pointsChange(match, rankA, rankB) {
  const { scoreA, scoreB, options } = match;
  const { mode, winningScore } = options;
  const wonByA = scoreA > scoreB;
  const [won, lost] = CHANGES[mode]({
    basePoints: options.basePoints,
    gapFactor: options.gapFactor,
    winningScore,
    lead: Math.abs(scoreA - scoreB),
    winnerRank: wonByA ? rankA : rankB,
    loserRank: wonByA ? rankB : rankA,
  });
  return {
    deltaA: (wonByA ? won : lost) + contractBonus(match.bonusA, match.contractA, scoreA, options.bonusValue),
    deltaB: (wonByA ? lost : won) + contractBonus(match.bonusB, match.contractB, scoreB, options.bonusValue),
  };
}
