// No device's font is at hand, so text is set by the average widths, in ems, of a sans-serif's kinds of letter.
import { StyleSheet } from 'react-native';

const LETTER_WIDTHS = [
  [/[ijlI.,:;'’·|! ]/, 0.26],
  [/[-frt()/]/, 0.35],
  [/[mwMW…%]/, 0.86],
  [/[A-Z]/, 0.67],
  [/\d/, 0.58],
  [/[^]/, 0.55],
];
const BOLD = 1.06;
const DEFAULT_FONT_SIZE = 14;
/** Yoga rounds a box to whole pixels of the screen after it has measured the text. */
const ROUNDING = 0.5;

function widthOf(text, { fontSize = DEFAULT_FONT_SIZE, fontWeight, letterSpacing = 0, textTransform }) {
  const letters = [...(textTransform === 'uppercase' ? text.toUpperCase() : text)];
  const ems = letters.reduce((sum, letter) => sum + LETTER_WIDTHS.find(([kind]) => kind.test(letter))[1], 0);
  return ems * fontSize * (Number(fontWeight) >= 700 ? BOLD : 1) + letters.length * letterSpacing;
}

/** The words of a rendered Text and of those nested in it, each `{width, widthWithSpace, height, endsLine}`. */
export function wordsOf(element, inherited) {
  const style = { ...inherited, ...StyleSheet.flatten(element.props.style) };
  return (element.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return wordsOf(child, style);
    return child.split(/(?<=[ \n/-])/).map((word) => ({
      width: widthOf(word.trimEnd(), style),
      widthWithSpace: widthOf(word, style),
      height: style.lineHeight ?? (style.fontSize ?? DEFAULT_FONT_SIZE) * 1.2,
      endsLine: word.endsWith('\n'),
    }));
  });
}

/** Breaks `{words, maxLines}` into lines of at most `room` pixels. Returns `{width, height, lineCount}`. */
export function setText({ words, maxLines }, room) {
  const lines = [];
  let used = Infinity;
  for (const word of words) {
    if (used === Infinity || used + word.width > room + ROUNDING) {
      lines.push({ width: 0, height: 0 });
      used = 0;
    }
    const line = lines.at(-1);
    line.width = used + word.width;
    line.height = Math.max(line.height, word.height);
    used = word.endsLine ? Infinity : used + word.widthWithSpace;
  }
  const shown = lines.slice(0, maxLines);
  const widest = Math.ceil(Math.max(0, ...shown.map(({ width }) => width)));
  const endsInEllipsis = shown.length < lines.length && room < Infinity;
  return {
    width: endsInEllipsis ? room : Math.min(room, widest),
    height: shown.reduce((sum, { height }) => sum + height, 0),
    lineCount: shown.length,
  };
}
