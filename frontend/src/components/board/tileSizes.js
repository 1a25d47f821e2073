const BORDER = 2;
const LABEL_HEIGHT = 16;
const TWO_DIGITS_EMS = 1.25;
export const NAME_GAP = 4;
export const LARGEST_FONT_SCALE = 1.1;

/** How a tile of this size sets its text. `nameRoom` is in ems. An `upright` tile has each score under its name. */
export function tileSizes(width, height, fontScale) {
  const upright = width < 125 && height > width;
  const padding = width < 150 ? 4 : 9;
  const innerWidth = width - 2 * (padding + BORDER);
  const sideHeight = (height - LABEL_HEIGHT - 4 * BORDER) / 2;
  const nameSize = Math.round(Math.min(24, Math.max(13, Math.min(width / 12, height / 6))));
  const scoreHeight = upright ? sideHeight - nameSize * 1.25 : sideHeight;
  const scoreSize = Math.floor(Math.min(scoreHeight / 1.1, width / (upright ? 2.6 : 4.6), 84));
  const nameWidth = upright ? innerWidth : innerWidth - NAME_GAP - scoreSize * TWO_DIGITS_EMS;
  const nameRoom = nameWidth / (nameSize * Math.min(fontScale, LARGEST_FONT_SCALE));
  return { upright, padding, nameSize, scoreSize, nameRoom };
}
