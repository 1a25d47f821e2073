import fc from 'fast-check';
import { distinctNames } from '../src/text/distinctNames';
import { textWidth } from '../src/text/textWidth';

/** Each entry is "First|Last". */
const classOf = (entries) =>
  entries.map((entry, index) => {
    const [firstName, lastName] = entry.split('|');
    return { id: `p${index}`, firstName, lastName, removed: false };
  });

function namesOf(players, fit) {
  const names = distinctNames(players, fit);
  return players.map(({ id }) => names.get(id));
}

test.each([
  [['Cleo|Castro', 'Yuki|𠮷田'], 12, ['Cleo C.', 'Yuki 𠮷.']],
  [['Léa|Martin', 'Léa|Moreau', 'Léa|Martins'], 12, ['Léa Martin', 'Léa Mo.', 'Léa Martins']],
  [['Léa|Martin', 'Léa|Martins'], 6, ['Léa Martin', 'L. Martins']],
  [['Sam|Lee', 'Sam (2)|Lee'], 12, ['Sam L.', 'Sam (2) L.']],
  [['Sam|Lee', 'Sam|Lee (2)'], 12, ['Sam Lee', 'Sam Lee (2)']],
  [['Léa|Roy', 'Lea|Roy'], 12, ['Léa Roy #1', 'Lea Roy #2']],
  [['|Year 8 Red Dragons A', '|Year 8 Red Dragons B'], 6, ['Year…ns A', 'Year…ns B']],
])('%j in %d ems', (entries, room, expected) => {
  expect(namesOf(classOf(entries), { room, brief: true })).toEqual(expected);
});

test('a removed namesake does not lengthen the name of a pupil who is here', () => {
  const [gone, here] = classOf(['Sam|Lee', 'Sam|Lee']);
  expect(namesOf([{ ...gone, removed: true }, here])).toEqual(['Sam Lee #1', 'Sam Lee']);
});

test('in any class and any room, every name fits and no two read alike', () => {
  const pieces = ['Léa', 'lea', 'Martin', 's', '-Delacroix', ' (2)', ' #1', 'M.', '𠮷田', 'Мария', 'محمد', 'प्रिया'];
  const word = (minLength) =>
    fc.array(fc.constantFrom(...pieces), { minLength, maxLength: 4 }).map((all) => all.join('').trim());
  const pupil = fc.record({ firstName: word(0), lastName: word(1), removed: fc.boolean() });
  const pupils = fc.array(pupil, { maxLength: 60, size: 'max' });
  const rooms = fc.constantFrom(4, 5.5, 7, 10, 20, Infinity);
  const atAGlance = (name) =>
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f.…]/g, '')
      .toLowerCase();
  fc.assert(
    fc.property(pupils, rooms, fc.boolean(), (entered, room, brief) => {
      const names = namesOf(
        entered.map((player, index) => ({ ...player, id: `p${index}` })),
        { room, brief },
      );
      expect(new Set(names.map(atAGlance)).size).toBe(entered.length);
      expect(names.filter((name) => textWidth(name) > room + 0.001)).toEqual([]);
    }),
    { seed: 12, numRuns: 150 },
  );
});

test('the work grows in step with the class, even when all are namesakes', () => {
  function foldsFor(size) {
    const players = classOf(Array(size).fill('Léa|Martin-Delacroix'));
    const normalize = jest.spyOn(String.prototype, 'normalize');
    expect(new Set(namesOf(players, { room: 6 })).size).toBe(size);
    const count = normalize.mock.calls.length;
    normalize.mockRestore();
    return count;
  }
  expect(foldsFor(500)).toBeLessThan(11 * foldsFor(50));
});
