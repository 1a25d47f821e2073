import fc from 'fast-check';

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, -1, 0.5, 1e300, '', '__proto__', 'constructor', 'teacher', 'A', [], {}),
);

const paths = (value, path = []) =>
  value && typeof value === 'object'
    ? [path, ...Object.keys(value).flatMap((key) => paths(value[key], [...path, key]))]
    : [path];

/** `value` with one part replaced or removed. */
export const withOnePartChanged = (value) =>
  fc.tuple(fc.constantFrom(...paths(value).slice(1)), fc.option(oddValue, { nil: undefined })).map(([path, part]) => {
    const copy = JSON.parse(JSON.stringify(value));
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = part;
    return copy;
  });

/** JSON text cut short, with a stretch overwritten, with one part changed, or replaced outright. */
export const mangled = (json) =>
  fc.oneof(
    fc.nat(json.length - 1).map((end) => json.slice(0, end)),
    fc
      .tuple(fc.nat(json.length - 1), fc.nat(8), fc.string())
      .map(([at, cut, put]) => json.slice(0, at) + put + json.slice(at + cut)),
    { arbitrary: withOnePartChanged(JSON.parse(json)).map((value) => JSON.stringify(value)), weight: 4 },
    fc.json(),
  );
