// Where every caught error goes. It imports no other service that can fail, so that all of them can import it.
import { scrubText } from './crashScrubbing';

/** A failing disk or an absent hub fails the same way every second, and once a minute says as much. */
const REPEAT_AFTER_MS = 60_000;

const recent = new Set();
let recentSince = 0;

let setSender;
const sender = new Promise((resolve) => (setSender = resolve));

/** Sends reports to `send(error, where)` as well, or nowhere else if it is null. Earlier reports wait for this. */
export const sendReportsTo = (send) => setSender(send);

function isRepeat(line) {
  if (Math.abs(Date.now() - recentSince) > REPEAT_AFTER_MS) {
    recent.clear();
    recentSince = Date.now();
  }
  if (recent.has(line)) return true;
  recent.add(line);
  return false;
}

/** Anything can be thrown, and an object might hold a whole class list. */
function asError(thrown) {
  if (typeof thrown?.message === 'string') return thrown;
  return new Error(typeof thrown === 'string' ? thrown : 'Something other than an error was thrown');
}

/** A copy with only the name, message and stack, and without names, codes or keys. Its stack is just the frames. */
export function scrubbedError(thrown) {
  const { name = 'Error', message, stack } = asError(thrown);
  // Some engines begin the stack with the name and the message.
  const frames = String(stack ?? '').replace(`${name}: ${message}`, '');
  return Object.assign(new Error(scrubText(message)), { name: scrubText(String(name)), stack: scrubText(frames) });
}

/**
 * Writes an error to the console and sends it to Sentry, both without names, codes or keys.
 * `where` is a short fixed label such as 'autosave'. It is not scrubbed, so never build it from data.
 */
export function reportError(thrown, where) {
  const { name, message, stack } = scrubbedError(thrown);
  const line = `[${where}] ${name}: ${message}`;
  if (isRepeat(line)) return;
  console.error(`${line}\n  ${stack.trim()}`);
  const error = asError(thrown);
  sender.then((send) => send?.(error, where));
}
