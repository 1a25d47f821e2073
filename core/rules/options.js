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

/** The options that change only between lessons. */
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

const POINT_VALUES = [...FIXED_OPTIONS, 'basePoints', 'gapFactor', 'bonusValue'];

/** The options that a match takes with it when it starts: all that decide what it is worth. */
export const pointValuesOf = (options) => Object.fromEntries(POINT_VALUES.map((name) => [name, options[name]]));

/** Every option of a session, without its name or status. */
export const allOptionsOf = (session) => ({ ...pointValuesOf(session), matchCap: session.matchCap });

export const samePointValues = (a, b) => POINT_VALUES.every((name) => a[name] === b[name]);
