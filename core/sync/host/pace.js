import { PULSE_MS } from '../wire/envelope.js';

/** Broadcasts are a sixth of the class's round trip apart, which nobody notices, or not spaced at all on a fast link. */
const GAP = { shareOfRoundTrip: 1 / 6, shortestMs: 10, longestMs: 1500 };
const SHORTEST_QUESTION_GAP_MS = 0.75 * PULSE_MS;
const MOST_OPEN_QUESTIONS = 8;

/** Measures the class's round trip, by asking one tablet after another to answer a beat. Times are on the timeline. */
export function createPace() {
  /** `{connection, time}` of each beat that is still to be answered. */
  let questions = [];
  let [turn, askedAt] = [0, -Infinity];
  let lastRoundTripMs = 0;
  let gapMs = 0;

  return {
    /** How long to leave between broadcasts. */
    gapMs: () => gapMs,
    /** Which of the `listeners` is to answer the beat of this `time`, or null. */
    ask(listeners, time) {
      if (listeners.length === 0 || time - askedAt < SHORTEST_QUESTION_GAP_MS) return null;
      [turn, askedAt] = [turn + 1, time];
      const connection = listeners[turn % listeners.length];
      questions = [...questions.slice(1 - MOST_OPEN_QUESTIONS), { connection, time }];
      return connection;
    },
    noteAnswer(connection, time, now) {
      const question = questions.find((open) => open.connection === connection && open.time === time);
      if (!question) return;
      questions = questions.filter((open) => open !== question);
      // The quicker of the last two counts, so that neither one stall nor one slow tablet slows the class.
      const wanted = Math.min(lastRoundTripMs, now - time) * GAP.shareOfRoundTrip;
      lastRoundTripMs = now - time;
      gapMs = wanted < GAP.shortestMs ? 0 : Math.min(GAP.longestMs, wanted);
    },
  };
}
