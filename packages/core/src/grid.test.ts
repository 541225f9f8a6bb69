import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from './distance';
import { snapToGrid } from './grid';

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a snapped position stays within a kilometre, at the poles and longitude 180 too', () => {
  fc.assert(
    fc.property(position, (at) => {
      expect(metresBetween(at, snapToGrid(at))).toBeLessThan(1000);
    }),
  );
});

test('snapping twice changes nothing', () => {
  fc.assert(
    fc.property(position, (at) => {
      expect(snapToGrid(snapToGrid(at))).toEqual(snapToGrid(at));
    }),
  );
});

test('neighbours share a cell', () => {
  expect(snapToGrid({ lat: 52.5201, lon: 13.405 })).toEqual(
    snapToGrid({ lat: 52.5203, lon: 13.409 }),
  );
});

test('distances are metres on a sphere of 6,371 km, also across longitude 180', () => {
  expect(metresBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: -90, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(
    Math.PI * 6_371_000,
    0,
  );
});
