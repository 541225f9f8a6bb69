import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from './distance';
import { isInside, metresTo, nearestPointOf, wrapDegrees, type LonLat } from './outline';

function square(west: number, south: number, size: number): LonLat[] {
  const corners = [0, 1, 1, 0, 0].map((east, at) => [east, [0, 0, 1, 1, 0][at]!] as const);
  return corners.map(([x, y]) => [wrapDegrees(west + x * size), south + y * size]);
}

test('a hole is outside, and the far side of the earth is too', () => {
  const outline = [square(179.9, 10, 0.2), square(179.99, 10.05, 0.02)];
  expect(isInside(outline, { lat: 10.15, lon: -179.95 })).toBe(true);
  expect(isInside(outline, { lat: 10.06, lon: 180 })).toBe(false);
  expect(isInside(outline, { lat: 10.15, lon: 0 })).toBe(false);
});

test('the nearest point is where one stands, or no further than any point of the edge', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(70), degrees(180), degrees(0.05), degrees(0.05), (lat, lon, up, east) => {
      const ring = square(lon, lat, 0.02);
      const venue = { lat, lon, outline: [ring] };
      const from = { lat: lat + up, lon: wrapDegrees(lon + east) };
      const clamp = (offset: number) => Math.min(0.02, Math.max(0, offset));
      const expected = { lat: lat + clamp(up), lon: lon + clamp(east) };
      expect(metresBetween(nearestPointOf(venue, from), expected)).toBeLessThan(1);
      expect(metresTo(venue, from)).toBeCloseTo(metresBetween(from, expected), 0);
    }),
    { seed: 12 },
  );
});
