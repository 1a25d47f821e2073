import { foldText } from '@scorer/core/rules/names';

const HIDDEN = '[hidden]';
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// From the first double quote to the last, because an error may quote JSON, which has quotes of its own.
const QUOTED = /"[\s\S]*"|'[^']*'|`[^`]*`/g;
const KEY_OR_CODE = /\b([0-9a-f]{32,}|[A-Z2-9]{6})\b/g;
const CODE_IN_PATH = /(\/(?:join|sessions)\/)[^\s/?#]+/g;

const privateWords = new Set();
const listsSeen = new WeakSet();

/** Marks every word of these players' names as one that no report may hold. */
export function hideNames(players) {
  if (listsSeen.has(players)) return;
  listsSeen.add(players);
  for (const { firstName, lastName } of players) {
    for (const word of `${firstName} ${lastName}`.match(WORD) ?? []) privateWords.add(foldText(word));
  }
}

const scrubPath = (path) => path?.replace(CODE_IN_PATH, `$1${HIDDEN}`);

/** Text without codes, keys, anything in quotes, or any name given to `hideNames`. */
export const scrubText = (text) =>
  scrubPath(text)
    ?.replace(QUOTED, HIDDEN)
    .replace(KEY_OR_CODE, HIDDEN)
    .replace(WORD, (word) => (privateWords.has(foldText(word)) ? HIDDEN : word));

const pick = (object, names) => Object.fromEntries(names.split(' ').map((name) => [name, object[name]]));

const scrubFrame = (frame) => ({ ...pick(frame, 'function lineno colno in_app'), filename: scrubPath(frame.filename) });

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type,
  value: scrubText(value),
  mechanism: mechanism && pick(mechanism, 'type handled'),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.map(scrubFrame) },
});

/** Builds a report from a list of what is safe, so that whatever else the SDK collects stays on the tablet. */
export const scrubEvent = (event) => ({
  ...pick(event, 'event_id timestamp platform level release dist environment sdk'),
  exception: { values: event.exception?.values?.map(scrubException) ?? [] },
  tags: { where: event.tags?.where },
  contexts: { os: event.contexts?.os },
});
