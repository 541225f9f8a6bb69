import { metresBetween } from '@pet-friends/core/distance';
import { middleOf, placesWithRoom, wrapLongitude } from './geometry';

test('in a crowd, full pins keep their distance and every dot is near a pin', () => {
  const crowd = Array.from({ length: 200 }, (_, index) => ({
    lat: 48 + 0.004 * Math.sin(index ** 2),
    lon: 11 + 0.006 * Math.cos(index ** 3),
  }));
  const pins = [...placesWithRoom(crowd, 120)];
  const pinsNear = (place: (typeof crowd)[0]) =>
    pins.filter((pin) => metresBetween(place, pin) < 120).length;

  expect(pins[0]).toBe(crowd[0]);
  expect(pins.map(pinsNear)).toEqual(pins.map(() => 1));
  expect(Math.min(...crowd.map(pinsNear))).toBe(1);
});

test('a route across longitude 180 has its middle there, not on the far side of the globe', () => {
  const { lon } = middleOf([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.97 },
  ]);
  expect(lon).toBeCloseTo(-179.99, 6);
  expect(wrapLongitude(373)).toBe(13);
});
