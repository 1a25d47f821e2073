import { createAutosave } from '../../session/autosave.js';
import { carriesResult, decide } from '../../session/decide/index.js';
import { applyEvent } from '../../session/reducer.js';
import { TEACHER, seated } from '../../session/state.js';
import { steadyTime } from '../clock.js';

const USUAL_TRANSIT_MS = 1000;

/** A command says how long it waited on its tablet. It may then have waited in the socket of a sleeping host too. */
const ageOf = ({ ago, sent }, arrival) => ago + (arrival - sent > USUAL_TRANSIT_MS ? arrival - sent : 0);

/** The authority: judges commands, numbers their events and saves. It knows nothing of sockets. */
export function createLedger({ record, slot, clock, onChange }) {
  const now = steadyTime(clock, record.extra.time);
  const cursors = new Map(record.extra.cursors.map((cursor) => [cursor[0], cursor]));
  const ledger = { state: record.state, code: record.extra.code, supersededBy: record.extra.supersededBy, now };

  function write() {
    const { state, code, supersededBy } = ledger;
    return slot.write({ state, extra: { code, time: now(), supersededBy, cursors: [...cursors.values()] } });
  }
  const autosave = createAutosave({ write, onHealth: onChange, clock });

  function change(fields) {
    Object.assign(ledger, fields);
    autosave.changed();
    onChange();
  }

  function run(command, context) {
    const verdict = decide(ledger.state, command, context);
    if (verdict.event) ledger.state = applyEvent(ledger.state, verdict.event);
    return verdict;
  }

  return Object.assign(ledger, {
    autosave,
    change,
    startEpoch: (epoch) => change({ state: seated({ ...ledger.state, epoch }), supersededBy: null }),

    /** The number of a tablet's last judged command. Its first command cannot be older than this call. */
    seqOf(deviceId) {
      if (!cursors.has(deviceId)) cursors.set(deviceId, [deviceId, 0, now()]);
      return cursors.get(deviceId)[1];
    },

    /** Judges the teacher's own command. Like `fromGuest`, it leaves the caller to start the save. */
    fromTeacher: (command) => run(command, { actor: TEACHER, at: now() }),

    /** Judges a guest's command. Returns null, leaving it in the guest's queue, when it cannot be judged yet. */
    fromGuest(deviceId, command) {
      const { seq, after } = command;
      const judged = ledger.seqOf(deviceId);
      // A result is recognised by its ticket and not by its number, which a tablet with failing storage could reuse.
      if (seq <= judged && !carriesResult(command)) return {};
      if (after > judged) return null;

      const arrival = now();
      const ago = ageOf(command, arrival);
      const at = Math.max(cursors.get(deviceId)[2], arrival - ago);
      const verdict = run(command, { actor: deviceId, at, receivedAt: ago > 0 ? arrival : null });
      if (verdict.refusal === 'tooManyUndecided') return null;
      if (seq > judged) cursors.set(deviceId, [deviceId, seq, at]);
      return verdict;
    },
  });
}
