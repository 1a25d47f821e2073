// Results are ordered and timed on the session's own timeline, which never jumps (see sync/timeline.js). Dates are
// only for people to read. The calendar links the two: it is a list of readings, `{at, date}`, of the teacher's wall
// clock, with a new one whenever that clock disagrees with the last. Any of them may be wrong.

const TOLERANCE_MS = 60_000;
const READINGS_KEPT = 200;
/** A tablet whose battery ran flat restarts in 1970 or thereabouts. */
const EARLIEST_DATE = Date.UTC(2020, 0, 1);
/** A reading that stood for this long weighs as much as any. */
const FULL_WEIGHT_MS = 3600_000;

/**
 * The readings to believe: the latest, and of the earlier ones, those that stood longest while keeping the dates in
 * order. A clock that was wrong for a minute is outweighed as soon as it is put right.
 */
function believable(calendar) {
  const readings = calendar.filter(({ date }) => date >= EARLIEST_DATE);
  const chains = [];
  for (const [index, reading] of readings.entries()) {
    const stoodFor = Math.min(FULL_WEIGHT_MS, (readings[index + 1] ?? reading).at - reading.at);
    const earlier = chains
      .filter((chain) => chain.readings.at(-1).date <= reading.date)
      .reduce((best, chain) => (chain.weight >= best.weight ? chain : best), { weight: 0, readings: [] });
    chains.push({ weight: earlier.weight + stoodFor, readings: [...earlier.readings, reading] });
  }
  return chains.at(-1)?.readings ?? [];
}

const believed = new WeakMap();

/** The date, in milliseconds since 1970, of a time on the session's timeline. */
export function dateOf({ calendar }, time) {
  if (!believed.has(calendar)) believed.set(calendar, believable(calendar));
  const readings = believed.get(calendar);
  const before = readings.findLast(({ at }) => at <= time);
  const after = readings.find(({ at }) => at > time);
  const { at, date } = before ?? after ?? { at: time, date: time };
  return Math.min(date + (time - at), after?.date ?? Infinity);
}

export const isNewReading = (state, { at, date }) =>
  date >= EARLIEST_DATE && Math.abs(dateOf(state, at) - date) > TOLERANCE_MS;

export const withReading = (calendar, reading) => [...calendar, reading].slice(-READINGS_KEPT);
