export const MODES = ['atp', 'allPoints', 'style', 'bonusRace'];
export const FORMATS = ['normal', 'challenger'];
export const BONUSES = ['offensive', 'defensive'];

export const DEFAULT_OPTIONS = Object.freeze({
  mode: 'atp',
  format: 'normal',
  matchCap: null,
  basePoints: 10,
  gapFactor: 1,
  bonusValue: 5,
  winningScore: 21,
});

/** The options that cannot change once the session has started. */
export const FIXED_OPTIONS = ['mode', 'format', 'winningScore'];

export const OPTION_RANGES = Object.freeze({
  matchCap: { min: 1, max: 50, decimals: 0 },
  basePoints: { min: 1, max: 1000, decimals: 0 },
  gapFactor: { min: 0, max: 100, decimals: 2 },
  bonusValue: { min: 0, max: 1000, decimals: 0 },
  winningScore: { min: 1, max: 999, decimals: 0 },
});

export const inRange = (value, { min, max, decimals }) =>
  value >= min && value <= max && Number(value.toFixed(decimals)) === value;

/** The options that a match takes with it when it starts. */
export const pointValuesOf = ({ basePoints, gapFactor, bonusValue }) => ({ basePoints, gapFactor, bonusValue });

export const samePointValues = (a, b) =>
  a.basePoints === b.basePoints && a.gapFactor === b.gapFactor && a.bonusValue === b.bonusValue;
