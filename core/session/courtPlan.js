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

/** The plan with one court turned so that one of its corners stays. No other moves. Null if there is no room. */
export function withCourtTurned(id, plan) {
  const court = plan.find((other) => other.id === id);
  const rotation = 90 - court.rotation;
  const [before, after] = [footprint(court), footprint({ ...court, rotation })];
  const turned = grid(2, 2, (keepsRight, keepsBottom) => ({
    ...court,
    rotation,
    x: court.x + keepsRight * (before.width - after.width),
    y: court.y + keepsBottom * (before.height - after.height),
  })).find((candidate) => fits(candidate, plan));
  return turned ? plan.map((other) => (other === court ? turned : other)) : null;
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
