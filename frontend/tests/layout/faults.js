// What can be wrong with a tree of boxes. Each check returns its complaint, or null.
import { setText } from './text';

const SMALLEST_TARGET = 48;
/** Either edge of a box can be rounded by half a pixel. */
const ROUNDING = 1;

function overflow(box, parent) {
  const isDecoration = box.style.position === 'absolute' && !box.name;
  if (!parent || box.isWindow || isDecoration) return null;
  // A grid reaches out by its cells' padding.
  const allowed = ROUNDING - Math.min(0, box.style.margin ?? 0);
  const across = parent.scrolls === 'across' ? 0 : Math.max(-box.x, box.x + box.width - parent.width);
  const down = parent.scrolls === 'down' ? 0 : Math.max(-box.y, box.y + box.height - parent.height);
  if (across > allowed) return `overflows by ${Math.round(across)} across`;
  return down > allowed ? `overflows by ${Math.round(down)} down` : null;
}

function squeezedText({ text, width, height }) {
  if (!text) return null;
  const widestWord = Math.max(0, ...text.words.map((word) => word.width));
  if (widestWord > 0 && width <= ROUNDING) return 'has no width';
  if (text.maxLines > 1 && widestWord > width + ROUNDING) return 'breaks inside a word';
  return setText(text, width).height > height + ROUNDING ? 'is cut off below' : null;
}

/** What scrolls can hide any amount, but is of no use if it cannot show one target. */
function squeezedScroller({ scrolls, height, children: [content] }) {
  const isSqueezed = scrolls && height + ROUNDING < Math.min(SMALLEST_TARGET, content.height);
  return isSqueezed ? `scrolls in a height of ${Math.round(height)}` : null;
}

function smallTarget({ isTarget, width, height }) {
  return isTarget && Math.min(width, height) < SMALLEST_TARGET ? `is a target of ${width} x ${height}` : null;
}

function lineCount({ text, style, width, children }) {
  if (text) return setText(text, width).lineCount;
  if (style.flexWrap !== 'wrap') return 1;
  const startsLine = (child, before) => !before || child.x + ROUNDING < before.x + before.width;
  const inFlow = children.filter((child) => child.style.position !== 'absolute');
  return inFlow.filter((child, index) => startsLine(child, inFlow[index - 1])).length;
}

function unexpectedWrap(box, standard) {
  const [lines, expected] = [lineCount(box), lineCount(standard)];
  return lines > expected ? `takes ${lines} lines for ${expected}` : null;
}

function unexpectedSize(box, standard) {
  const differs = (side) => Math.abs(box[side] - standard[side]) > ROUNDING;
  if (!differs('width') && !differs('height')) return null;
  return `is ${box.width} x ${box.height} for ${standard.width} x ${standard.height}`;
}

function ownFaults(box, standard, parent) {
  const complaints = [
    overflow(box, parent),
    squeezedText(box),
    squeezedScroller(box),
    smallTarget(box),
    unexpectedWrap(box, standard),
  ];
  return [
    ...complaints.filter(Boolean).map((complaint) => `“${box.name}” ${complaint}`),
    ...box.children.flatMap((child, index) => ownFaults(child, standard.children[index], box)),
  ];
}

/** Only the outermost, since whatever is in a box of the wrong size follows it. */
function sizeFaults(box, standard) {
  const complaint = unexpectedSize(box, standard);
  if (complaint) return [`“${box.name}” ${complaint}`];
  return box.children.flatMap((child, index) => sizeFaults(child, standard.children[index]));
}

/** The faults in a box, as sentences. `standard` is the same views laid out without errata, as a browser would. */
export const faultsOf = (box, standard) => [...ownFaults(box, standard, null), ...sizeFaults(box, standard)];
