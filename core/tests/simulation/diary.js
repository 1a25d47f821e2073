// The simulation's own record of what people did, and when by the true clock. verdicts.js holds the host to it.

/**
 * submissions  `{submissionId, match, device, tablet, endedAt, wasRolledBack, isSaved, isExcused, ...}`, and
 *              once the host has judged one, `{arrivedAt, longestDelayMs, verdict}`
 * matches      every match that was begun, by id: `{pair, players, device, startedAt}`
 * deeds        what the teacher did that can get a result refused: `{kind, subject, at}`
 * touched      the ids of matches whose results the teacher corrected or decided on
 * decided      the submissions that the teacher counted or dismissed
 * lastTaps     for each match, `{device, tablet, score}` as of its last tap
 * corrections  for each match, the teacher's last correction: `{scoreA, scoreB}`, or null for a deletion
 * pupils       for each pupil, the last entry that the teacher made
 * copies       promises of the laptop's record, as it was whenever the teacher's tablet died or was replaced
 * gaps         `{device, at}` for each restart or sleep
 */
export function createDiary(clock) {
  const diary = {
    submissions: [],
    matches: new Map(),
    deeds: [],
    touched: new Set(),
    decided: new Set(),
    gaps: [],
    corrections: new Map(),
    pupils: new Map(),
    copies: [],
    lastTaps: new Map(),
  };
  return Object.assign(diary, {
    noteDeed: (kind, subject = null) => diary.deeds.push({ kind, subject, at: clock.uptime() }),
    noteGap: (device) => diary.gaps.push({ device, at: clock.uptime() }),
  });
}

export const pairOf = ({ playerAId, playerBId }) => [playerAId, playerBId].sort().join();
