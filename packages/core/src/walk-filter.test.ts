import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, METRES_PER_DEGREE } from './distance';
import { lineLength, steadyFixes, walkedLines, type Fix } from './walk-filter';

interface Step {
  seconds: number;
  metresPerSecond: number;
  heading: number;
}

const steps = (slowest: number, fastest: number, turn = Math.PI) =>
  fc.array(
    fc.record({
      seconds: fc.integer({ min: 1, max: 30 }),
      metresPerSecond: fc.double({ min: slowest, max: fastest, noNaN: true }),
      heading: fc.double({ min: -turn, max: turn, noNaN: true }),
    }),
    { minLength: 6, maxLength: 40 },
  );
const walking = steps(0, 4);
const riding = steps(8, 35, 0.5);

/** A track on the equator, where a degree is as long in every direction. */
function trackOf(moves: Step[]) {
  const track: Fix[] = [{ lat: 0, lon: 0, t: 0, accuracy: 10 }];
  for (const { seconds, metresPerSecond, heading } of moves) {
    const { lat, lon, t } = track.at(-1)!;
    const degrees = (seconds * metresPerSecond) / METRES_PER_DEGREE;
    track.push({
      lat: lat + degrees * Math.cos(heading),
      lon: lon + degrees * Math.sin(heading),
      t: t + seconds * 1000,
      accuracy: 10,
    });
  }
  return track;
}

const walked = (track: Fix[]) =>
  walkedLines(track).reduce((sum, line) => sum + lineLength(line), 0);
const astray = (fix: Fix, metres: number) => ({
  ...fix,
  lat: fix.lat + metres / METRES_PER_DEGREE,
});
const farOff = fc.integer({ min: 1000, max: 50_000 });

test('clean walking is kept whole, in whatever order its fixes arrive', () => {
  fc.assert(
    fc.property(walking, (moves) => {
      const track = trackOf(moves);
      expect(walkedLines(track)).toEqual([track]);
      expect(steadyFixes(track.toReversed())).toEqual(steadyFixes(track));
    }),
  );
});

test('a bad first fix costs none of the walking after it', () => {
  fc.assert(
    fc.property(walking, farOff, (moves, metres) => {
      const [first, ...rest] = trackOf(moves);
      expect(walkedLines([astray(first!, metres), ...rest])).toEqual([rest]);
    }),
  );
});

test('a spike of up to three fixes is skipped, and the walking across it counts', () => {
  const length = fc.integer({ min: 1, max: 3 });
  fc.assert(
    fc.property(walking, farOff, length, fc.nat(), (moves, metres, count, where) => {
      const track = trackOf(moves);
      const from = 1 + (where % (track.length - count - 1));
      const spike = track.slice(from, from + count).map((fix) => astray(fix, metres));
      expect(walkedLines(track.toSpliced(from, count, ...spike))).toEqual([
        track.toSpliced(from, count),
      ]);
    }),
  );
});

test('a ride adds nothing, and the walking before and after it counts in full', () => {
  fc.assert(
    fc.property(walking, riding, walking, (before, ride, after) => {
      const onFoot = lineLength(trackOf(before)) + lineLength(trackOf(after));
      expect(walked(trackOf([...before, ...ride, ...after]))).toBeCloseTo(onFoot, 1);
    }),
  );
});

test('inaccurate fixes change nothing', () => {
  fc.assert(
    fc.property(walking, fc.double({ min: 50.001, max: 5000, noNaN: true }), (moves, accuracy) => {
      const track = trackOf(moves);
      const vague = track.map((fix) => ({ ...astray(fix, 1), t: fix.t + 500, accuracy }));
      expect(steadyFixes([...track, ...vague])).toEqual(steadyFixes(track));
    }),
  );
});

test('whatever the track, no step that counts is faster than 15 km/h or counted twice', () => {
  fc.assert(
    fc.property(steps(0, 12), (moves) => {
      const lines = walkedLines(trackOf(moves));
      for (const line of lines) {
        line.slice(1).forEach((fix, index) => {
          const kmh = (3600 * metresBetween(line[index]!, fix)) / (fix.t - line[index]!.t);
          expect(kmh).toBeLessThanOrEqual(15.0001);
        });
      }
      const times = lines.flat().map(({ t }) => t);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }),
  );
});

test.each([
  { accuracy: 50, kmh: 14.9, counts: true },
  { accuracy: undefined, kmh: 5, counts: true },
  { accuracy: 50.1, kmh: 5, counts: false },
  { accuracy: 5, kmh: 15.1, counts: false },
])('a step at $kmh km/h with accuracy $accuracy counts: $counts', ({ accuracy, kmh, counts }) => {
  const track = trackOf([{ seconds: 20, metresPerSecond: kmh / 3.6, heading: 0 }]);
  expect(walked(steadyFixes(track.map((fix) => ({ ...fix, accuracy })))) > 0).toBe(counts);
});

test('a long wait at a stop does not make the ride after it look walked', () => {
  const wait = Array<Step>(20).fill({ seconds: 30, metresPerSecond: 0, heading: 0 });
  const ride = Array<Step>(5).fill({ seconds: 30, metresPerSecond: 10, heading: 0 });
  expect(walked(steadyFixes(trackOf([...wait, ...ride])))).toBe(0);
});
