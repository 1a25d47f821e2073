// Messages of any size over a cipher. A long one goes as several frames, each of which is a sign of life on a slow
// link. A full-sized fragment means that more follows.
import { joinBytes } from './bytes.js';

const FRAGMENT_BYTES = 1024;

export function sealInFragments(cipher, bytes) {
  const fragments = [];
  for (let from = 0; from <= bytes.length; from += FRAGMENT_BYTES) {
    fragments.push(cipher.seal(bytes.subarray(from, from + FRAGMENT_BYTES)));
  }
  return fragments;
}

/** More of this message is to come. */
export const INCOMPLETE = Symbol('incomplete');

/** Returns `open(fragment)`: a whole message, INCOMPLETE, or null if the conversation is broken and must end. */
export function createFragmentReader(cipher, mostBytes) {
  let earlier = [];
  return function open(fragment) {
    const plain = cipher.open(fragment);
    if (!plain || plain.length > FRAGMENT_BYTES || earlier.length * FRAGMENT_BYTES > mostBytes) return null;
    if (plain.length < FRAGMENT_BYTES && earlier.length === 0) return plain;
    earlier.push(plain);
    if (plain.length === FRAGMENT_BYTES) return INCOMPLETE;
    const whole = joinBytes(...earlier);
    earlier = [];
    return whole;
  };
}
