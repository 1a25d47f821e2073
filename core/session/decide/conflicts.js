import { isTyped } from '../state.js';

/** Pupils who see no result on the board enter it again. This long after a late one arrives, they may still be at it. */
const REENTRY_MS = 90_000;

/** A result may be typed in this long after it was scored or typed elsewhere, by a pupil who did not know. */
const RETYPING_MS = 300_000;

export const samePair = (a, b) =>
  (a.playerAId === b.playerAId && a.playerBId === b.playerBId) ||
  (a.playerAId === b.playerBId && a.playerBId === b.playerAId);

export const sameScore = (a, b) =>
  a.playerAId === b.playerAId
    ? a.scoreA === b.scoreA && a.scoreB === b.scoreB
    : a.scoreA === b.scoreB && a.scoreB === b.scoreA;

const overlap = (a, b) => a.startedAt < b.endedAt && b.startedAt < a.endedAt;

/** `receivedAt` is set on a result that waited in a queue. */
const enteredWhileOnItsWay = (late, other) =>
  late.receivedAt !== null &&
  other.endedAt >= late.startedAt &&
  (other.startedAt <= late.receivedAt || other.endedAt <= late.receivedAt + REENTRY_MS);

const typedAroundThen = (a, b) => (isTyped(a) || isTyped(b)) && Math.abs(a.endedAt - b.endedAt) < RETYPING_MS;

/** Whether these two are on court now, in another record of what may be this match: it began before this one ended. */
export const overlapsLiveMatch = (result, match) =>
  (match.deviceId !== result.deviceId || isTyped(result)) &&
  samePair(result, match) &&
  match.startedAt < result.endedAt;

/** Whether two results look like one match recorded on two tablets. An ordinary rematch does not. */
export const looksLikeSameMatch = (a, b) =>
  a.deviceId !== b.deviceId &&
  samePair(a, b) &&
  (overlap(a, b) ||
    (sameScore(a, b) && (typedAroundThen(a, b) || enteredWhileOnItsWay(a, b) || enteredWhileOnItsWay(b, a))));
