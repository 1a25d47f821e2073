// Packs a list of similar objects field by field, which is far smaller than the objects and compresses well.
// Saves use it as well as the wire, so a form of column may be added but never changed. A column is one of:
//   {same: value}            every item has this value
//   {steps: [...]}           whole numbers, each as its difference from the one before; null stays null
//   {values, picks: [...]}   each item has the value at its pick
//   [...]                    the values themselves
import * as z from './libraries/zod.js';

/** Small numbers are shorter as they are. */
const STEPS_FROM = 1000;

function asSteps(values) {
  let previous = 0;
  return values.map((value) => {
    if (value === null) return null;
    const step = value - previous;
    previous = value;
    return step;
  });
}

function fromSteps(steps) {
  let previous = 0;
  return steps.map((step) => (step === null ? null : (previous += step)));
}

function packColumn(column) {
  if (column.every((value) => value === column[0])) return { same: column[0] };
  const values = [];
  const places = new Map();
  const picks = column.map((value) => {
    const key = typeof value === 'object' && value !== null ? `\0${JSON.stringify(value)}` : value;
    if (!places.has(key)) places.set(key, values.push(value) - 1);
    return places.get(key);
  });
  if (values.length === 1) return { same: values[0] };
  if (values.every((value) => value === null || Number.isSafeInteger(value))) {
    return values.some((value) => value >= STEPS_FROM) ? { steps: asSteps(column) } : column;
  }
  return values.length < column.length * 0.9 ? { values, picks } : column;
}

function unpackColumn(column, length) {
  if (Array.isArray(column)) return column;
  if (column.steps) return fromSteps(column.steps);
  if (column.picks) return column.picks.map((pick) => column.values[pick]);
  return Array(length).fill(column.same);
}

const MOST_ITEMS = 40_000;
const anyList = z.custom(Array.isArray);
const column = z.union([
  anyList,
  z.object({ steps: anyList }),
  z.object({ values: anyList, picks: anyList }),
  z.object({ same: z.unknown() }),
]);

/** What `unpackColumns` may be given. The items that it returns have still to be checked. */
export const packedColumns = z.object({
  length: z.int().check(z.gte(0), z.lte(MOST_ITEMS)),
  columns: z.record(z.string().check(z.regex(/^[a-z][A-Za-z]*$/)), column),
});

/** A field that an item lacks comes back as null. */
export function packColumns(items, fields) {
  const pack = (field) => [field, packColumn(items.map((item) => item[field] ?? null))];
  return { length: items.length, columns: items.length === 0 ? {} : Object.fromEntries(fields.map(pack)) };
}

export function unpackColumns({ length, columns }) {
  const fields = Object.keys(columns);
  const values = fields.map((field) => unpackColumn(columns[field], length));
  const blank = Object.fromEntries(fields.map((field) => [field, null]));
  return Array.from({ length }, (_, index) => {
    const item = { ...blank };
    for (let place = 0; place < fields.length; place += 1) item[fields[place]] = values[place][index];
    return item;
  });
}
