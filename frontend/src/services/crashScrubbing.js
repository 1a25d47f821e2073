import { foldText } from '@scorer/core/rules/names';

const HIDDEN = '[hidden]';
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const QUOTED = /"[^"]*"|'[^']*'|`[^`]*`/g;
const KEY_OR_CODE = /\b([0-9a-f]{32}|[A-Z2-9]{6})\b/g;
const CODE_IN_PATH = /(\/(?:join|sessions)\/)[^\s/?#]+/g;

const privateWords = new Set();

/** Marks every word of these players' names as one that no report may hold. */
export function hideNames(players) {
  for (const { firstName, lastName } of players) {
    for (const word of `${firstName} ${lastName}`.match(WORD) ?? []) privateWords.add(foldText(word));
  }
}

const scrubPath = (path) => path?.replace(CODE_IN_PATH, `$1${HIDDEN}`);

const scrubText = (text) =>
  scrubPath(text)
    ?.replace(QUOTED, HIDDEN)
    .replace(KEY_OR_CODE, HIDDEN)
    .replace(WORD, (word) => (privateWords.has(foldText(word)) ? HIDDEN : word));

function scrubException({ type, value, mechanism, stacktrace }) {
  const frames = stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => {
    return { filename: scrubPath(filename), function: name, lineno, colno, in_app };
  });
  const how = mechanism && { type: mechanism.type, handled: mechanism.handled };
  return { type, value: scrubText(value), mechanism: how, stacktrace: frames && { frames } };
}

/** Builds a report from a list of what is safe, so that whatever else the SDK collects stays on the tablet. */
export function scrubEvent({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  environment,
  sdk,
  exception,
  contexts,
}) {
  const values = exception?.values?.map(scrubException) ?? [];
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    exception: { values },
    contexts: { os: contexts?.os },
  };
}
