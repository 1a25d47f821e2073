import { LIMITS } from '../limits.js';

/** Why a row is left out unless the teacher ticks it. One that `isExpected` does not count as skipped. */
export const DOUBTS = Object.freeze({
  header: { text: 'Header', isExpected: true },
  title: { text: 'Title', isExpected: true },
  divider: { text: 'Dividing line', isExpected: true },
  poolHeading: { text: 'The pool of the names below', isExpected: true },
  inClass: { text: 'Already in the class', isExpected: true },
  deleted: { text: 'Deleted from this class earlier' },
  aboveHeader: { text: 'Above the header' },
  remark: { text: 'Does not look like a name' },
  noName: { text: 'No name' },
  noLastName: { text: 'No last name' },
  noFirstName: { text: 'No first name' },
  tooLong: { text: `A name is over ${LIMITS.nameLength} characters` },
  shifted: { text: 'More columns than the header' },
});
