import { metresBetween, METRES_PER_DEGREE } from '@pet-friends/core/distance';
import { sampleVenue } from '@/test/venue-page';
import { stopsOf, venueAt } from './stops';

const north = (metres: number) => ({ lat: 52 + metres / METRES_PER_DEGREE, lon: 13 });

/** A fix every 3 s, with a few metres of error, from one distance north to another. */
function stretch(fromS: number, toS: number, fromM: number, toM: number) {
  const count = (toS - fromS) / 3;
  const points = Array.from({ length: count }, (_, i) => ({
    ...north(fromM + ((toM - fromM) * i) / count + 4 * Math.sin(i * i)),
    t: (fromS + 3 * i) * 1000,
  }));
  return { startedAt: fromS * 1000, endedAt: toS * 1000, points };
}

test.each([
  [
    'a coffee',
    [stretch(0, 300, 0, 400), stretch(300, 900, 400, 400), stretch(900, 1200, 400, 800)],
  ],
  ['a pause', [stretch(0, 300, 0, 400), stretch(1500, 1800, 400, 800)]],
  ['a still phone', [{ ...stretch(0, 300, 0, 400), endedAt: 900_000 }]],
])('%s is one stop, where it was', (_, stretches) => {
  const stops = stopsOf(stretches);
  expect(stops).toHaveLength(1);
  expect(metresBetween(stops[0]!, north(400))).toBeLessThan(25);
});

test('a red light and a slow stroll are no stops', () => {
  const walk = [stretch(0, 300, 0, 400), stretch(300, 390, 400, 400), stretch(390, 1590, 400, 900)];
  expect(stopsOf(walk)).toEqual([]);
});

test('a stop is at the nearest real venue, and at a café before its park', () => {
  const park = sampleVenue({ id: 'park', category: 'park', ...north(0) });
  const cafe = sampleVenue({ id: 'cafe', ...north(20) });
  const invented = sampleVenue({ id: 'sample', sample: true, ...north(0) });
  const further = sampleVenue({ id: 'further', ...north(30) });
  expect(venueAt(north(0), [park, invented, further, cafe])?.id).toBe('cafe');
  expect(venueAt(north(-20), [park, cafe])?.id).toBe('park');
  expect(venueAt(north(200), [park, cafe])).toBeUndefined();
});
