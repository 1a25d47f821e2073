// Names for a place with little room. The app shortens them itself, since a platform that cuts "Léa Martin" and
// "Léa Martins" to fit leaves the same text twice.
import { foldText, fullName, nameOrderKey } from '@scorer/core/rules/names';
import { cutToFit, lettersOf, lettersWithin, textWidth } from './textWidth';

/** What a reader takes in at a glance: no case, accents, spaces or marks of shortening. */
const readingOf = (text) => foldText(text).replace(/[.…\s]/g, '');

function sharedLength(letters, others = []) {
  let length = 0;
  while (length < letters.length && letters[length] === others[length]) length += 1;
  return length;
}

/**
 * The players in name order, each with the parts that the forms below are made of. `shared` counts the letters with
 * which somebody else's full name begins too. The closest such name is a neighbour once they are sorted.
 */
function partsOf(players) {
  const parts = players.map((player) => {
    const full = fullName(player);
    const letters = lettersOf(full);
    const folded = letters.map(foldText);
    return { ...player, full, letters, folded, order: `${folded.join('\0')}\0\0${nameOrderKey(player)}` };
  });
  parts.sort((a, b) => (a.order < b.order ? -1 : 1));
  return parts.map((part, index) => {
    const neighbours = [parts[index - 1], parts[index + 1]];
    const shared = Math.max(...neighbours.map((other) => sharedLength(part.folded, other?.folded)));
    return { ...part, shared, place: index + 1 };
  });
}

/** As little of the last name as tells it from those of the same first name: "A.", "Mo.", "Martins". */
function lastNameStart({ firstName, lastName, shared }) {
  const letters = lettersOf(lastName);
  const needed = Math.max(1, shared - lettersOf(firstName).length);
  const isWorthCutting = needed === 1 ? letters.length > 1 : letters.length > needed + 1;
  return isWorthCutting ? `${letters.slice(0, needed).join('')}.` : lastName;
}

/** `beginning`, cut so that `end` fits behind it. Null if that leaves too little to know it by. */
function cutBefore(beginning, end, room) {
  const cut = cutToFit(beginning, room - textWidth(end));
  return cut === beginning || lettersOf(cut).length > 3 ? cut + end : null;
}

/** "Maxim… B.". The "(2)" of a duplicate is kept. */
function firstNameAndStart(part, room) {
  if (!part.firstName) return null;
  const [, name, duplicate = ''] = part.firstName.match(/^(.*?)( \(\d+\))?$/s);
  return cutBefore(name, `${duplicate} ${lastNameStart(part)}`, room);
}

/** "L. Martins". */
const initialAndLastName = ({ firstName, lastName }, room) =>
  firstName ? cutToFit(`${lettersOf(firstName)[0]}. ${lastName}`, room) : null;

/** "Red…ns B": both ends of the name. */
function bothEnds({ letters }, room) {
  const half = (room - textWidth('…')) / 2;
  const [start, end] = [lettersWithin(letters, half), lettersWithin([...letters].reverse(), half).reverse()];
  return start.length + end.length < letters.length ? `${start.join('').trim()}…${end.join('').trim()}` : null;
}

/** "Year…Blue…": the beginning, and the place where the name parts from the one most like it. */
function whereItDiffers({ letters, shared }, room) {
  const start = lettersWithin(letters.slice(0, shared), room / 3).join('');
  const rest = letters.slice(shared).join('').trim();
  return start && rest ? `${start.trim()}…${cutToFit(rest, room - textWidth(`${start}…`))}` : null;
}

const whole = ({ full }) => full;
const beginning = ({ full }, room) => cutToFit(full, room);
const SHORT_FORMS = [firstNameAndStart, beginning, initialAndLastName, bothEnds, whereItDiffers];

/** The last resort, "Sam Lee #12", by the place in the class list. */
function numbered({ full, place }, room, classSize, taken) {
  for (let number = place; ; number += classSize) {
    const name = `${cutToFit(full, room - textWidth(` #${number}`))} #${number}`;
    if (!taken.has(readingOf(name))) return name;
  }
}

/** Each player's name in one form, unless it could be another's too, as "Léa Mart…" could be "Léa Martin". */
function clearOffers(parts, form, room) {
  const offers = parts
    .map((part) => ({ part, name: form(part, room) }))
    .filter(({ name }) => name !== null)
    .map((offer) => ({ ...offer, reading: readingOf(offer.name) }))
    .sort((a, b) => (a.reading < b.reading ? -1 : 1));
  return offers.filter(({ name, reading }, index) => {
    const [before, after] = [offers[index - 1]?.reading, offers[index + 1]?.reading];
    const beginsAnother = name.endsWith('…') && after?.startsWith(reading);
    return reading !== before && reading !== after && !beginsAnother;
  });
}

/** Adds to `names` whoever lacks one. Each gets the first form that fits, and that could be nobody else's. */
function addNames(names, players, room, forms) {
  const parts = partsOf(players);
  const taken = new Set([...names.values()].map(readingOf));
  function give({ id }, name) {
    names.set(id, name);
    taken.add(readingOf(name));
  }

  for (const form of forms) {
    if (names.size === parts.length) return;
    for (const { part, name, reading } of clearOffers(parts, form, room)) {
      if (!names.has(part.id) && !taken.has(reading) && textWidth(name) <= room) give(part, name);
    }
  }
  for (const part of parts) if (!names.has(part.id)) give(part, numbered(part, room, parts.length, taken));
}

function nameClass(players, room, brief) {
  const fitting = brief ? SHORT_FORMS : [whole, ...SHORT_FORMS];
  const forms = room === Infinity ? [whole] : fitting;
  const names = new Map();
  // A removed player is still named in old results, but never makes a present player's name longer.
  const present = players.filter(({ removed }) => !removed);
  addNames(names, present, room, forms);
  if (present.length < players.length) addNames(names, players, room, forms);
  return names;
}

const namesByClass = new WeakMap();

/**
 * A map from each player's id to a name that fits in `room` ems and reads like no other in the class. With `brief`,
 * it is "Cleo C." even where the whole name would fit.
 */
export function distinctNames(players, { room = Infinity, brief = false } = {}) {
  if (!namesByClass.has(players)) namesByClass.set(players, new Map());
  const known = namesByClass.get(players);
  const roundedRoom = Math.floor(room * 2) / 2;
  const key = `${roundedRoom} ${brief}`;
  if (!known.has(key)) known.set(key, nameClass(players, roundedRoom, brief));
  return known.get(key);
}
