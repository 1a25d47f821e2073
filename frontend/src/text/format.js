export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const signed = (change) => (change < 0 ? `−${-change}` : `+${change}`);

export const scoreLine = ({ scoreA, scoreB }) => `${scoreA}–${scoreB}`;

export function duration(ms) {
  const seconds = Math.max(0, Math.round(ms / 1000));
  if (seconds < 60) return `${seconds} s`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min`;
  return seconds < 86_400 ? `${Math.floor(seconds / 3600)} h` : plural(Math.floor(seconds / 86_400), 'day');
}

export const age = (ms) => (ms < 60_000 ? 'now' : duration(ms));

// Building a formatter is slow, and a result list formats thousands of times.
const formatter = (options) => {
  let format = null;
  return (time) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(time);
};
export const day = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const moment = formatter({ day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' });

/** Where the comma marks decimals, Excel splits a CSV file at semicolons only. */
export const listSeparator = () => ((0.5).toLocaleString().includes(',') ? ';' : ',');

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

const hyphenated = (text) => text.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '');

/** A name that every file system accepts, whatever the session is called. A long `title` is cut, and `part` never. */
export function fileName(title, extension, part = '') {
  const start = [...hyphenated(title)].slice(0, 50).join('') || 'session';
  return `${hyphenated(`${start} ${part}`)}.${extension}`;
}
