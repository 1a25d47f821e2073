// A record is all that one tablet keeps of one session: `{state, localState, tapState}`. `state` is the session as the
// host confirmed it. The other two are this tablet's own, and `tapState` is the small part that a tap may change.
import * as z from '../libraries/zod.js';
import * as shapes from '../session/schemas.js';

const { code, count, secret, time } = shapes;

/** The session's timeline and the wall clock, read at one moment. */
export const clockReading = z.object({ time, date: z.int() });

/** Set when the latest taps could not be read back, until somebody has seen the notice. */
const lostRecentChanges = z.boolean();

const queuedCommand = z
  .object({ type: z.string(), payload: z.unknown(), at: time })
  .check(z.refine((entry) => shapes.checkedMessage(shapes.COMMANDS, entry) !== null));

const missingResult = z.extend(shapes.offeredResult, { players: shapes.playerPair });

/** For each role: the shapes of its own state, and the fields of those lists in `localState` that can grow long. */
export const RECORDS = {
  host: {
    localState: z.object({
      code,
      // The epoch of a newer host, once one is known.
      supersededBy: z.nullable(count),
      // Whether that host has taken what was done only here. It is missing until this tablet first steps down.
      hasHandedIn: z.optional(z.boolean()),
      // Set from the opening of a file until a hub has accepted this copy, which meanwhile outranks any other.
      isClaiming: z.boolean(),
      // What the teacher is to be told of where this copy came from: a 'file' of that date, than which nothing newer has
      // been found, or two copies that had parted and were 'merged'.
      origin: z.nullable(z.object({ kind: z.enum(['file', 'merged']), date: z.int() })),
      lostRecentChanges,
    }),
    tapState: z.object({ clock: clockReading }),
    lists: {},
  },
  guest: {
    localState: z.object({
      // Commands that the host has not confirmed, oldest first. Taps are apart.
      queue: z.array(queuedCommand),
      // Unfinished matches that the host does not have, with their scores.
      rolledBackMatches: z.array(
        z.object({ match: shapes.liveMatch, players: shapes.playerPair, reason: shapes.refusal }),
      ),
      // See session/missingResults.js.
      missingResults: z.array(missingResult),
      admissionToken: secret,
      epochProof: secret,
      lostRecentChanges,
    }),
    tapState: z.object({
      // The latest unconfirmed score of each match.
      taps: z.array(shapes.matchScore),
      clock: clockReading,
      // The host's time when it was last heard.
      heardAt: time,
    }),
    lists: { queue: shapes.fieldsOf(queuedCommand), missingResults: shapes.fieldsOf(missingResult) },
  },
};
