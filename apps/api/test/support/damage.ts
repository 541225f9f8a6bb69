import fc from 'fast-check';

export const flips = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });

export function flipped(bytes: Iterable<number>, changes: [at: number, byte: number][]) {
  const copy = [...bytes];
  for (const [at, byte] of changes) copy[at % copy.length] = byte;
  return copy;
}

/** These bytes cut short, or with a few of them changed. */
export function damaged(whole: Buffer) {
  return fc.noBias(
    fc.oneof(
      fc.nat(whole.length - 1).map((length) => whole.subarray(0, length)),
      flips.map((changes) => Buffer.from(flipped(whole, changes))),
    ),
  );
}
