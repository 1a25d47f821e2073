/** Every stated limit of the product. Past one comes a quick refusal. */
export const LIMITS = Object.freeze({
  lessons: 200,
  pools: 7,
  courts: 14,
  players: 500,
  results: 10_000,
  undecidedResultsPerTablet: 100,
  connectedTablets: 64,
  knownTablets: 1000,
  score: 999,
  nameLength: 60,
  classListBytes: 1_000_000,
  saveFileBytes: 10_000_000,
  frameBytes: 16_000,
});
