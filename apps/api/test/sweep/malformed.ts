import fc from 'fast-check';

const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', "%_'\\", 'constructor', '🐕'.repeat(40), 'x'.repeat(5000)],
  ...['00000000-0000-4000-8000-000000000000', '0000-00-00', '9999-12-31T23:59:59Z'],
];

export const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...ODD_VALUES), weight: 5 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

export type Path = string[];

/** The way to every part of a value. Of a list, the first item stands for all. */
export function pathsIn(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [];
  return Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(([key, part]) => [
    [key],
    ...pathsIn(part).map((path) => [key, ...path]),
  ]);
}

export function withPart(value: unknown, [key, ...rest]: Path, part: unknown): unknown {
  if (key === undefined) return part;
  const copy = Object.assign(Array.isArray(value) ? [] : {}, value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: withPart(copy[key], rest, part) });
}
