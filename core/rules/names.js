// Letters whose stroke or ligature is no combining mark, so that normalising leaves them as they are.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', þ: 'th' };

/** Text without case or accents. It uses no locale, so every device gets the same answer. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/[ßæœøłđðħıþ]/g, (letter) => PLAIN_LETTERS[letter]);

/** A string that orders players by last name, then first name, when compared with `<`. */
export const nameOrderKey = ({ lastName, firstName, id }) => `${foldText(lastName)}\0${foldText(firstName)}\0${id}`;

/** Sorts a session's players, who carry that string as `nameKey`. */
export const byName = (a, b) => (a.nameKey < b.nameKey ? -1 : 1);

/** One line of text, with single spaces and no control or invisible characters. */
export const tidyText = (text) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const fullName = ({ firstName, lastName }) => (firstName ? `${firstName} ${lastName}` : lastName);
