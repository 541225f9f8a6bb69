import { middleOf } from './geometry';

test('a route across longitude 180 has its middle there, not on the far side of the globe', () => {
  const { lon } = middleOf([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.97 },
  ]);
  expect(lon).toBeCloseTo(-179.99, 6);
});
