const PADDING = 8;
const NOTE_HEIGHT = 22;
const SMALLEST_NAME = 14;
/** A bold letter's width and a line's height, as parts of the font size. */
const LETTER = 0.64;
export const LINE = 1.15;

/** How many lines a name takes, and whether a word has to be broken. */
function wrapped(name, fontSize, width) {
  const perLine = Math.max(1, Math.floor(width / (fontSize * LETTER)));
  const words = name.replace(/-/g, '- ').split(' ');
  let lines = 0;
  let used = perLine;
  for (const { length } of words) {
    const fits = used + 1 + length <= perLine;
    if (!fits) lines += Math.ceil(length / perLine);
    used = fits ? used + 1 + length : length % perLine || perLine;
  }
  return { lines, breaksWord: words.some(({ length }) => length > perLine) };
}

/** The font sizes at which a tap zone shows the whole name, and the score as large as the rest allows. */
export function zoneSizes(size, name, score) {
  const [width, height] = [size.width - 2 * PADDING, size.height - 2 * PADDING];
  const hasHint = height > 220;
  const heightOf = (fontSize) => wrapped(name, fontSize, width).lines * fontSize * LINE;
  const isTooLarge = (fontSize) => heightOf(fontSize) > height * 0.28 || wrapped(name, fontSize, width).breaksWord;
  let nameSize = width > 400 ? 38 : 28;
  while (nameSize > SMALLEST_NAME && isTooLarge(nameSize)) nameSize -= 2;
  const room = height - heightOf(nameSize) - NOTE_HEIGHT * ((width < 260 ? 2 : 1) + (hasHint ? 1 : 0));
  const digits = Math.max(2, String(score).length);
  const scoreSize = Math.round(Math.max(32, Math.min((width * 1.2) / digits, room * 0.8)));
  return { nameSize, scoreSize, hasHint };
}
