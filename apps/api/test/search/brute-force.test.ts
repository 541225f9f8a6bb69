import { searchPlaces } from '@pet-friends/core/cached-places';
import { VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDice } from '@/import/samples/dice';
import { countVenues, findVenues } from '@/search/find-venues';
import { VenueIndex } from '@/search/index/venue-index';
import { toCachedPlace } from '@/services/venue-search/views';
import { BLANK_DETAILS } from '@/services/venues/stored-venue';
import { venueIdOf, type StoredVenue } from '@/services/venues/stored-venue';

const NOW = Date.parse('2027-03-27T12:00:00Z');
const WORDS =
  "Grüne Gruene Bark Barke Barkley Beckmann Bekmann Milo's K9 & さくら珈琲店 Кафе Park Petra".split(
    ' ',
  );
const TYPED = [
  ...WORDS,
  ...'b gru grune bekcmann eckmann arkley 珈琲 kafe coffee cofee dog vet zzzzz'.split(' '),
];
const HOURS = [null, '24/7', 'Mo-Fr 09:00-18:00', 'Sa 20:00-03:00; Su off', '10:00+', 'ask'];

const REGIONS = {
  'in a city': { lat: [52.4, 52.6], lon: [13.2, 13.6] },
  'at the north pole': { lat: [89.8, 90], lon: [-180, 180] },
  'at the south pole': { lat: [-90, -89.8], lon: [-180, 180] },
  'across longitude 180': { lat: [-16.9, -16.7], lon: [179.8, 180.2] },
  'where the equator meets longitude 0': { lat: [-0.1, 0.1], lon: [-0.1, 0.1] },
  'on one spot': { lat: [35, 35], lon: [135, 135] },
};

test.each(Object.entries(REGIONS))('search equals a scan of every venue %s', async (_, region) => {
  const dice = createDice(7);
  const spot = () => ({
    lat: dice.between(region.lat[0]!, region.lat[1]!),
    lon: ((dice.between(region.lon[0]!, region.lon[1]!) + 180) % 360) - 180,
  });
  const invent = (number: number): StoredVenue => {
    const category = dice.pick(VENUE_CATEGORIES);
    return {
      ...BLANK_DETAILS,
      ...spot(),
      id: venueIdOf(number),
      number,
      name: `${dice.pick(WORDS)} ${dice.pick(WORDS)}`,
      address: dice.pick(WORDS),
      category,
      kind: category === 'park' && dice.chance(0.5) ? ('dog_park' as const) : category,
      openingHours: dice.pick(HOURS),
      rating: dice.pick([null, 3, 4, 4.5]),
      facts: {
        policy: dice.pick([undefined, 'inside', 'outside', 'no']),
        fenced: dice.pick([undefined, 'yes']),
        leash: dice.pick([undefined, 'off_leash']),
      },
      timeZone: 'Europe/Berlin',
      country: 'DE',
      source: 'osm',
      status: dice.chance(0.1) ? 'closed' : 'active',
      fetchedAt: NOW,
      factOrigins: {},
      community: { facts: {}, ratingSum: 0, ratingCount: 0, photoKeys: [] },
    };
  };

  // Later rounds add, move, rate and close venues, and split tiles that are already in use.
  const index = new VenueIndex();
  const venues = new Map<number, StoredVenue>();
  for (const highest of [1200, 2500, 2500]) {
    const numbers = new Set(
      Array.from({ length: 1500 }, () => Math.ceil(dice.between(0, highest))),
    );
    const changed = [...numbers].map((number) => {
      const known = venues.get(number);
      return known && dice.chance(0.3) ? { ...known, rating: 5 } : invent(number);
    });
    for (const venue of changed) venues.set(venue.number, venue);
    await index.update(
      (async function* () {
        yield changed;
        yield changed.slice(0, 20);
      })(),
    );
  }
  const places = [...venues.values()]
    .filter(({ status }) => status === 'active')
    .map((venue) => toCachedPlace(venue, NOW));

  const filters = fc.record(
    {
      radius: fc.constantFrom(1000, 5000, 50_000),
      at: fc.integer({ min: NOW, max: NOW + 3 * 86_400_000 }),
      q: fc.array(fc.constantFrom(...TYPED), { maxLength: 2 }).map((words) => words.join(' ')),
      category: fc.subarray([...VENUE_CATEGORIES]),
      openNow: fc.boolean(),
      unknownHours: fc.boolean(),
      minRating: fc.constantFrom(0, 4),
      dogs: fc.constantFrom(undefined, undefined, 'confirmed', 'inside'),
      fenced: fc.constantFrom(false, false, true),
      offLeash: fc.constantFrom(false, false, true),
    },
    { requiredKeys: ['radius', 'at'] },
  );
  let found = 0;
  fc.assert(
    fc.property(filters, fc.integer({ min: 10, max: 200 }), (chosen, pageSize) => {
      const query = { ...spot(), ...chosen };
      const expected = searchPlaces(places, query);
      const ids = [];
      for (let page = findVenues(index, query, pageSize); page.hits.length > 0;) {
        expect(page.closeMatches).toBe(expected.closeMatches);
        ids.push(...page.hits.map(({ number }) => venueIdOf(number)));
        page = findVenues(index, query, pageSize, page.hits.at(-1));
      }
      expect(ids).toEqual(expected.venues.map(({ id }) => id));
      expect(countVenues(index, query)).toBe(ids.length);
      found += ids.length;
    }),
    { numRuns: 120 },
  );
  expect(found).toBeGreaterThan(1000);
});
