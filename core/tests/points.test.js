import fc from 'fast-check';
import { MODES } from '../rules/options.js';
import { pointsChange } from '../rules/points.js';

const NO_BONUSES = { bonusA: null, bonusB: null, contractA: null, contractB: null };

test('who is player 1 makes no difference, and a change is always a whole number and never -0', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const facts = fc.record({
    mode: fc.constantFrom(...MODES),
    scores: fc.uniqueArray(whole(0, 999), { minLength: 2, maxLength: 2 }),
    ranks: fc.tuple(whole(1, 500), whole(1, 500)),
    options: fc.record({
      basePoints: whole(1, 5),
      gapFactor: whole(0, 300).map((n) => n / 100),
      bonusValue: whole(0, 2),
    }),
    winningScore: whole(1, 999),
  });
  const property = fc.property(facts, ({ scores, ranks, options, ...session }) => {
    const change = (a, b) =>
      pointsChange(
        { ...NO_BONUSES, options: { ...options, ...session }, scoreA: scores[a], scoreB: scores[b] },
        ranks[a],
        ranks[b],
      );
    const { deltaA, deltaB } = change(0, 1);
    expect(change(1, 0)).toEqual({ deltaA: deltaB, deltaB: deltaA });
    for (const delta of [deltaA, deltaB]) expect(Number.isInteger(delta) && !Object.is(delta, -0)).toBe(true);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
