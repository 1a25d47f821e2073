// Save format 2. Long lists are packed in columns (see ../columns.js), under their fields' names. Its stored forms are:
//   a file's content   {key, code, clock, session, lists: {name: columns}}
//   the head key       {version, stamp, session, localState, tapState, lists: {name: [columns or a page's id]}}
//   a page's key       columns
//   the taps key       {version, stamp, revision, scores, tapState}, whose `tapState` replaces the head's
import * as z from '../libraries/zod.js';
import { packColumns, packedColumns, unpackColumns } from '../columns.js';
import { parseJson } from '../json.js';
import { LIST_FIELDS, checked, count, fieldsOf, score, sessionSource } from '../session/schemas.js';
import { liveScoresOf, withLiveScores } from '../session/state.js';
import { RECORDS } from './records.js';

const SMALL_FIELDS = fieldsOf(sessionSource).filter((field) => !(field in LIST_FIELDS));

const pick = (object, fields) => Object.fromEntries(fields.map((field) => [field, object[field]]));
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

const anyObject = z.looseObject({});
const fileContent = z.looseObject({ session: anyObject, lists: z.record(z.string(), packedColumns) });
const storedHead = z.looseObject({
  session: anyObject,
  localState: anyObject,
  lists: z.record(z.string(), z.array(z.union([z.string(), packedColumns]))),
});
const storedTaps = z.object({ revision: count, scores: z.array(score), tapState: anyObject });

/** Resolves to a list's items, or to null if a page is missing or damaged. */
async function readList(pieces, readPage) {
  const items = [];
  for (const piece of pieces) {
    const columns = typeof piece === 'string' ? checked(packedColumns, parseJson(await readPage(piece))) : piece;
    if (!columns) return null;
    items.push(...unpackColumns(columns));
  }
  return items;
}

export const format2 = {
  writeFile: ({ key, code, clock, state }) => ({
    ...{ key, code, clock },
    session: pick(state, SMALL_FIELDS),
    lists: mapValues(LIST_FIELDS, (fields, name) => packColumns(state[name], fields)),
  }),

  readFile(unchecked) {
    const content = checked(fileContent, unchecked);
    if (!content) return null;
    const { key, code, clock, session, lists } = content;
    return { key, code, clock, source: { ...session, ...mapValues(lists, unpackColumns) } };
  },

  /** `packList(name, items, fields)` gives the pieces that stand for a list. */
  writeHead(role, { state, localState, tapState }, packList) {
    const ownLists = RECORDS[role].lists;
    const ownSmallFields = Object.keys(localState).filter((field) => !(field in ownLists));
    return {
      session: pick(state, SMALL_FIELDS),
      localState: pick(localState, ownSmallFields),
      tapState,
      lists: {
        ...mapValues(LIST_FIELDS, (fields, name) => packList(name, state[name], fields)),
        ...mapValues(ownLists, (fields, name) => packList(name, localState[name], fields)),
      },
    };
  },

  writeTaps: ({ state, tapState }) => ({ revision: state.revision, scores: liveScoresOf(state), tapState }),

  async readStored({ role, head: uncheckedHead, taps: uncheckedTaps, readPage }) {
    const head = checked(storedHead, uncheckedHead);
    if (!head) return null;
    const lists = {};
    for (const [name, pieces] of Object.entries(head.lists)) lists[name] = await readList(pieces, readPage);
    const source = { ...head.session, ...pick(lists, Object.keys(LIST_FIELDS)) };
    const localState = { ...head.localState, ...pick(lists, Object.keys(RECORDS[role].lists)) };
    const taps = checked(storedTaps, uncheckedTaps);
    if (!taps || taps.scores.length !== 2 * source.live?.length || !checked(RECORDS[role].tapState, taps.tapState)) {
      return { source, localState, tapState: head.tapState, tapsAreDamaged: uncheckedTaps !== null };
    }
    const tapped = { ...withLiveScores(source, taps.scores), revision: taps.revision };
    return { source: tapped, localState, tapState: taps.tapState, tapsAreDamaged: false };
  },
};
