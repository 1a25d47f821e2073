import { nextCourt, planBounds, planRefusal, snapped } from '../session/courtPlan.js';
import { courtPlan } from './support/classroom.js';

test('14 courts fill the hall in rows of four, numbered 1 to 14', () => {
  const plan = courtPlan(14);
  expect(plan.map(({ number }) => number)).toEqual(Array.from({ length: 14 }, (_, index) => index + 1));
  expect([planRefusal(plan), planBounds(plan)]).toEqual([null, { x: 0, y: 0, width: 12, height: 8 }]);
  expect(planRefusal([...plan, nextCourt('extra', plan)])).toBe('tooManyCourts');
});

test('a new court takes the lowest free number and the first free place', () => {
  const [first, second, third] = courtPlan(3);
  expect(nextCourt(second.id, [first, third])).toEqual(second);
});

test('a dropped court snaps to the nearest free cell inside the hall', () => {
  const plan = courtPlan(2);
  expect(snapped({ ...plan[1], x: 7.4, y: 3.6 }, plan)).toMatchObject({ x: 7, y: 4 });
  expect(snapped({ ...plan[1], x: 0.2, y: 0.4 }, plan)).toMatchObject({ x: 0, y: 2 });
  expect(snapped({ ...plan[1], x: 40, y: 40, rotation: 90 }, plan)).toMatchObject({ x: 13, y: 7 });
});

test.each([
  [{ number: 1 }, 'courtNumberTaken'],
  [{ x: 2 }, 'courtsOverlap'],
  [{ x: 13 }, 'courtsOverlap'],
])('a second court with %j is refused', (change, refusal) => {
  const [first, second] = courtPlan(2);
  expect(planRefusal([first, { ...second, ...change }])).toBe(refusal);
});
