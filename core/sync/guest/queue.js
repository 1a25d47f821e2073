import { carriesResult } from '../../session/decide/index.js';
import { createAllowance } from '../allowance.js';
import { GUEST_FRAME_RATE, encode } from '../protocol.js';

const RESEND_MS = 3000;
const PACE = { burst: GUEST_FRAME_RATE.burst / 2, perSecond: GUEST_FRAME_RATE.perSecond / 2 };

export const matchIdOf = ({ payload }) => payload.matchId ?? payload.match?.id;
export const endsMatch = ({ type }) => type === 'matchSubmitted' || type === 'matchAbandoned';

/** A tap carries the whole score and a submission the whole match, so each makes earlier commands needless. */
function outdates(command, earlier) {
  if (carriesResult(earlier) || matchIdOf(earlier) !== matchIdOf(command)) return false;
  return endsMatch(command) || (command.type === 'scoreChanged' && earlier.type === 'scoreChanged');
}

/**
 * A guest's commands that await a verdict. A command gets its number when first sent, and names the one before it
 * in `after`, so that the host judges them in order even when a frame is lost.
 */
export function createQueue(saved, clock) {
  const pace = createAllowance(PACE, clock);
  const sentAt = new WeakMap();
  let entries = saved.queue;
  let seq = saved.seq;

  const resendAll = () => entries.forEach((entry) => sentAt.delete(entry));

  return {
    entries: () => entries,
    seq: () => seq,

    add(command, at) {
      const kept = command.type === 'resultOffered' ? entries : entries.filter((entry) => !outdates(command, entry));
      entries = [...kept, { ...command, at, seq: null }];
    },

    /** Drops the command that the host has judged, and returns it. */
    settle(judgedSeq) {
      const entry = entries.find((candidate) => candidate.seq === judgedSeq);
      if (entry) entries = entries.filter((other) => other !== entry);
      return entry;
    },

    /** The host is listening afresh, and has judged up to `judgedSeq`. */
    restart(judgedSeq) {
      seq = Math.max(seq, judgedSeq);
      resendAll();
    },

    resendIfOverdue() {
      if (entries.some((entry) => clock.uptime() - sentAt.get(entry) > RESEND_MS)) resendAll();
    },

    /** Sends the wanted commands that are not on their way, as far as the pace allows. */
    flush(send, { now, offset }, wanted) {
      let after = 0;
      for (const entry of entries) {
        if (!wanted(entry)) continue;
        if (!sentAt.has(entry)) {
          if (!pace.take()) return;
          entry.seq ??= seq += 1;
          sentAt.set(entry, clock.uptime());
          const times = { ago: Math.max(0, now - entry.at), sent: Math.max(0, now + offset) };
          send(encode(entry.type, { seq: entry.seq, after, ...times, payload: entry.payload }));
        }
        after = entry.seq;
      }
    },
  };
}
