import { initialsOf } from '../src/text/initials';

test.each([
  ['Émile (2) Zola', 'ÉZ'],
  ['Cher (12)', 'C'],
  ['e\u0301mile zola', 'ÉZ'],
  ['"Bo" (Robert) Lund', 'BR'],
  ['Jan ’t Hart', 'JT'],
  ['ʻIolani Kealoha', 'IK'],
  ['ßara ßmith', 'SS'],
  ['8A – badminton', '8B'],
  ['Tablet 3', 'T3'],
  ['🏸 Ада  Юдина', 'АЮ'],
  ['𠮷田 花子', '𠮷花'],
  ['🇫🇷 ---', '?'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
