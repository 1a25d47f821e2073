import { nextCourt, planBounds, planRefusal, snapped, withCourtTurned } from '../session/courtPlan.js';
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

describe('turning a court', () => {
  const planOf = (...places) =>
    places.map(([x, y, rotation], index) => ({ id: `court-${index + 1}`, number: index + 1, x, y, rotation }));

  /** `{number: [x, y, rotation]}` for each court that changes. */
  function changes(number, plan) {
    const changed = withCourtTurned(`court-${number}`, plan).filter((court) => !plan.includes(court));
    return Object.fromEntries(changed.map((court) => [court.number, [court.x, court.y, court.rotation]]));
  }

  test('keeps its corner, and a second turn brings it back', () => {
    const plan = courtPlan(3);
    expect(changes(2, plan)).toEqual({ 2: [3, 0, 90] });
    expect(withCourtTurned('court-2', withCourtTurned('court-2', plan))).toEqual(plan);
  });

  test('grows away from a wall or a neighbour', () => {
    expect(changes(1, planOf([12, 8, 0]))).toEqual({ 1: [12, 7, 90] });
    expect(changes(1, planOf([13, 0, 90]))).toEqual({ 1: [12, 0, 0] });
    expect(changes(1, planOf([3, 3, 0], [3, 5, 0]))).toEqual({ 1: [3, 2, 90] });
  });

  test('in the default plan, the last row turns and a court that is hemmed in finds no room', () => {
    expect(changes(14, courtPlan(14))).toEqual({ 14: [3, 6, 90] });
    for (const id of ['court-1', 'court-6']) expect(withCourtTurned(id, courtPlan(14))).toBeNull();
  });
});

test.each([
  [{ number: 1 }, 'courtNumberTaken'],
  [{ x: 2 }, 'courtsOverlap'],
  [{ x: 13 }, 'courtsOverlap'],
])('a second court with %j is refused', (change, refusal) => {
  const [first, second] = courtPlan(2);
  expect(planRefusal([first, { ...second, ...change }])).toBe(refusal);
});
