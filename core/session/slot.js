// Where one tablet keeps one session. Storage is atomic for one key only, and a tap must cost the same in a session
// of any size, so a save is exactly one write to one of two keys:
//   <name>       the whole session, after any change other than a tap
//   <name>/taps  the live scores since then, valid only while its stamp is that of the whole session
// Both also hold `extra`: what only this tablet needs, such as its queue.
import * as z from 'zod/mini';
import { newTicket } from '../ids.js';
import { InputError } from '../inputError.js';
import { parseJson } from '../json.js';
import { packSession, unpackSession } from './packing.js';
import { differsOnlyInScores } from './reducer.js';
import { SAVE_VERSION } from './saveFile.js';
import { checked, count, score } from './schemas.js';

const tapsSchema = z.object({ stamp: z.string(), revision: count, scores: z.array(score), extra: z.unknown() });

const tapsKey = (name) => `${name}/taps`;

function withTaps(state, { revision, scores }) {
  const live = state.live.map((match, i) => ({ ...match, scoreA: scores[2 * i], scoreB: scores[2 * i + 1] }));
  return { ...state, revision, live };
}

export function createSlot(name, extraSchema, { storage, randomBytes }) {
  let whole = null;

  return {
    /** Returns `{state, extra}`, or null if nothing is saved. Throws an InputError if it cannot be opened. */
    async read() {
      const text = await storage.get(name);
      if (text === null) return null;
      const saved = parseJson(text);
      if (typeof saved?.version === 'number' && saved.version > SAVE_VERSION) {
        throw new InputError('This session was saved by a newer version of the app. Update the app to open it.');
      }
      const state = saved?.version === SAVE_VERSION ? unpackSession(saved.session) : null;
      const taps = checked(tapsSchema, parseJson(await storage.get(tapsKey(name))));
      const tapped = state && taps && taps.stamp === saved.stamp && taps.scores.length === 2 * state.live.length;
      const extra = state && checked(extraSchema, tapped ? taps.extra : saved.extra);
      if (!extra) throw new InputError('This saved session is damaged and cannot be opened.');
      whole = { state, stamp: saved.stamp };
      return { state: tapped ? withTaps(state, taps) : state, extra };
    },

    async write({ state, extra }) {
      if (whole && differsOnlyInScores(whole.state, state)) {
        const scores = [];
        for (const match of state.live) scores.push(match.scoreA, match.scoreB);
        const taps = { stamp: whole.stamp, revision: state.revision, scores, extra };
        return storage.set(tapsKey(name), JSON.stringify(taps));
      }
      const stamp = newTicket(randomBytes);
      whole = null;
      await storage.set(name, JSON.stringify({ version: SAVE_VERSION, stamp, session: packSession(state), extra }));
      whole = { state, stamp };
    },

    async erase() {
      await storage.remove(name);
      await storage.remove(tapsKey(name));
    },
  };
}
