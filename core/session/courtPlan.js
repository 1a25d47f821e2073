// The hall is a grid of cells. A court covers 3 x 2 of them, or 2 x 3 when turned.
import { distinct } from '../distinct.js';
import { LIMITS } from '../limits.js';

export const HALL = Object.freeze({ width: 15, height: 10 });
const LONG = 3;
const SHORT = 2;
const COURTS_PER_ROW = 4;

export function footprint({ x, y, rotation }) {
  return rotation === 0 ? { x, y, width: LONG, height: SHORT } : { x, y, width: SHORT, height: LONG };
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

function fits(court, others) {
  const box = footprint(court);
  const inHall = box.x >= 0 && box.y >= 0 && box.x + box.width <= HALL.width && box.y + box.height <= HALL.height;
  return inHall && others.every((other) => other.id === court.id || !overlap(box, footprint(other)));
}

export function planRefusal(plan) {
  if (plan.length > LIMITS.courts) return 'tooManyCourts';
  if (!distinct(plan.map(({ id }) => id))) return 'invalid';
  if (!distinct(plan.map(({ number }) => number))) return 'courtNumberTaken';
  return plan.every((court) => fits(court, plan)) ? null : 'courtsOverlap';
}

const grid = (columns, rows, place) =>
  Array.from({ length: columns * rows }, (_, index) => place(index % columns, Math.floor(index / columns)));
const CELLS = grid(HALL.width, HALL.height, (x, y) => ({ x, y }));
const TIDY_SPOTS = grid(COURTS_PER_ROW, HALL.height / SHORT, (column, row) => ({ x: column * LONG, y: row * SHORT }));

/** The court on the free cell nearest to its `x` and `y`, which may lie between cells. Null if it fits nowhere. */
export function snapped(court, plan) {
  const distance = ({ x, y }) => Math.hypot(x - court.x, y - court.y);
  const free = CELLS.map((cell) => ({ ...court, ...cell })).filter((candidate) => fits(candidate, plan));
  return free.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** A court with the lowest free number, filling the hall in rows. Null if it fits nowhere. */
export function nextCourt(id, plan) {
  let number = 1;
  while (plan.some((court) => court.number === number)) number += 1;
  const court = { id, number, x: 0, y: 0, rotation: 0 };
  const tidy = TIDY_SPOTS.map((spot) => ({ ...court, ...spot })).find((candidate) => fits(candidate, plan));
  return tidy ?? snapped(court, plan) ?? snapped({ ...court, rotation: 90 }, plan);
}

/** The plan with `changed` in it. Each court in its way moves by `step`, and so does each court in theirs. */
function withRoomFor(changed, plan, step) {
  const placed = new Map([[changed.id, changed]]);
  // This loop also visits the courts that it adds.
  for (const court of placed.values()) {
    const inTheWay = plan.filter((other) => !placed.has(other.id) && overlap(footprint(court), footprint(other)));
    for (const other of inTheWay) placed.set(other.id, { ...other, x: other.x + step.x, y: other.y + step.y });
  }
  return plan.map((court) => placed.get(court.id) ?? court);
}

/** By rotation before the turn: how a court's `x` and `y` shift if one corner stays, and which way it then grows. */
const TURNS = {
  0: [
    { shift: { x: 0, y: 0 }, growth: { x: 0, y: 1 } },
    { shift: { x: 1, y: 0 }, growth: { x: 0, y: 1 } },
    { shift: { x: 0, y: -1 }, growth: { x: 0, y: -1 } },
    { shift: { x: 1, y: -1 }, growth: { x: 0, y: -1 } },
  ],
  90: [
    { shift: { x: 0, y: 0 }, growth: { x: 1, y: 0 } },
    { shift: { x: 0, y: 1 }, growth: { x: 1, y: 0 } },
    { shift: { x: -1, y: 0 }, growth: { x: -1, y: 0 } },
    { shift: { x: -1, y: 1 }, growth: { x: -1, y: 0 } },
  ],
};

/**
 * The plan with one court turned on one of its corners. If need be, as few neighbours as possible make way by one cell,
 * but none of `fixedIds`. Null if there is no room.
 */
export function withCourtTurned(id, plan, fixedIds = []) {
  const court = plan.find((other) => other.id === id);
  const plans = TURNS[court.rotation].map(({ shift, growth }) => {
    const turned = { ...court, x: court.x + shift.x, y: court.y + shift.y, rotation: 90 - court.rotation };
    return withRoomFor(turned, plan, growth);
  });
  const pushedIn = (next) => next.filter((other) => other.id !== id && !plan.includes(other));
  const isPossible = (next) => !planRefusal(next) && pushedIn(next).every((other) => !fixedIds.includes(other.id));
  return plans.filter(isPossible).sort((a, b) => pushedIn(a).length - pushedIn(b).length)[0] ?? null;
}

/** The smallest box around all the courts. */
export function planBounds(plan) {
  if (plan.length === 0) return { x: 0, y: 0, ...HALL };
  const boxes = plan.map(footprint);
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}
