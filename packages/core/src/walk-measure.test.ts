import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from './distance';
import { HOUR_MS, MINUTE_MS } from './time';
import { measureWalk } from './walk-measure';
import { advanced, newRecording, recovered } from './walk-recording';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

/** A fix every 3 s, each off by a normal error of 3 m both north and east. */
function measured(seed: number, seconds: number, placeAt: (second: number) => number[]) {
  let state = seed * 7919;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const error = () => 3 * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const points = Array.from({ length: Math.floor(seconds / 3) + 1 }, (_, index) => {
    const [lat, lon] = placeAt(index * 3).map((metres) => (metres + error()) / METRES_PER_DEGREE);
    return { lat: lat!, lon: lon!, t: index * 3000, accuracy: 10 };
  });
  return measureWalk([{ startedAt: 0, endedAt: seconds * 1000, points }]).distanceM;
}

test('1 km around a square, with 3 m of error, measures 1 km within 5%', () => {
  const along = (metres: number) => Math.min(250, Math.max(0, metres));
  const square = (second: number) =>
    [0, 250].map((start) => along(second * 1.25 - start) - along(second * 1.25 - start - 500));
  const lengths = SEEDS.map((seed) => measured(seed, 800, square));
  expect(Math.min(...lengths)).toBeGreaterThan(950);
  expect(Math.max(...lengths)).toBeLessThan(1050);
});

test('five minutes of standing still measure under 40 m', () => {
  expect(Math.max(...SEEDS.map((seed) => measured(seed, 300, () => [0, 0])))).toBeLessThan(40);
});

test('a walk that was only timed keeps its time past the 4 h', () => {
  const walk = newRecording('walk', [], 0);
  const leftOn = advanced(walk, 5 * HOUR_MS);
  expect(measureWalk(leftOn.stretches).durationSec).toBe(4 * 3600);
  const killed = recovered(advanced(walk, 20 * MINUTE_MS), 5 * HOUR_MS);
  expect(measureWalk(advanced(killed, 5 * HOUR_MS).stretches).durationSec).toBe(1200);
});
