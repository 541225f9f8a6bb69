import { venuesWhere } from '@pet-friends/core/criteria';
import { searchKept } from '@pet-friends/core/kept-venues';
import { attempt, understand } from '@pet-friends/core/run-search';
import { parseAmong } from '@pet-friends/core/search-location';
import { CATEGORY_OF_KIND, VENUE_CATEGORIES, VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDice } from '@/import/samples/dice';
import { weekHoursOf } from '@/search/hours/venue-hours';
import { joinParts } from '@/search/indexed-venue';
import { packVenue } from '@/search/packed-venue';
import { VenueIndex } from '@/search/venue-index';

const NOW = Date.parse('2027-03-27T12:00:00Z');
const WORDS =
  "Grüne Gruene Bark Barke Barkley Beckmann Bekmann Milo's K9 & さくら珈琲店 Кафе Park Petra Open Sankt".split(
    ' ',
  );
const TYPED = [
  ...WORDS,
  ...'b gru grune bekcmann eckmann arkley 珈琲 kafe coffee cofee cafr dog vet zzzzz'.split(' '),
  ...'fenced hotel saint barkpetra ley'.split(' '),
];
const HOURS = [null, '24/7', 'Mo-Fr 09:00-18:00', 'Sa 20:00-03:00; Su off', '10:00+', 'ask'];
const BAN = [{ from: '03-29', to: '09-30', policy: 'no' }];

const REGIONS = {
  'in a city': { lat: [52.4, 52.6], lon: [13.2, 13.6] },
  'at the north pole': { lat: [89.8, 90], lon: [-180, 180] },
  'at the south pole': { lat: [-90, -89.8], lon: [-180, 180] },
  'across longitude 180': { lat: [-16.9, -16.7], lon: [179.8, 180.2] },
  'where the equator meets longitude 0': { lat: [-0.1, 0.1], lon: [-0.1, 0.1] },
  'on one spot': { lat: [35, 35], lon: [135, 135] },
};

const wrap = (lon) => ((lon + 540) % 360) - 180;

function invent(dice, number, { lat, lon }) {
  const kind = dice.pick(VENUE_KINDS);
  const category = CATEGORY_OF_KIND[kind];
  const openingHours = dice.pick(HOURS);
  const dogPolicy = dice.pick(['unknown', 'inside', 'outside', 'no']);
  const size = dice.pick([0.001, 0.01, 0.05]);
  const corners = [-1, 2, 0, -1].map((east, at) => [
    wrap(lon + east * size),
    lat + (at === 2 ? size : -size),
  ]);
  const name = Array.from({ length: dice.between(1, 3) }, () => dice.pick(WORDS)).join(' ');
  return {
    number,
    label: { id: `v_${number}`, name, lat, lon, address: dice.pick(WORDS), photoRefs: [] },
    traits: {
      category,
      kind,
      rating: dice.pick([null, 3, 4, 4.5]),
      petFriendly: null,
      dogPolicy,
      dogFacts: dice.pick([{}, { fenced: 'yes' }, { leash: 'off_leash', sizeLimit: 'small' }]),
      membersSayNo: (dogPolicy === 'no' && dice.chance(0.3)) || undefined,
      dogSeasons: dice.chance(0.1) ? BAN : undefined,
      noPostedHours: (category === 'park' && !openingHours) || undefined,
      sample: false,
      callFirst: false,
    },
    extras: {
      otherNames: [],
      cuisine: null,
      phone: null,
      brand: dice.chance(0.1) ? dice.pick(WORDS) : undefined,
      outline:
        category === 'park' && Math.abs(lat) < 80 && dice.chance(0.3) ? [corners] : undefined,
    },
    ratingCount: 1,
    hours: { openingHours, timeZone: 'Europe/Berlin', country: 'DE', region: null, lat, lon },
  };
}

const filters = fc.record(
  {
    radius: fc.constantFrom(1000, 5000, 50_000),
    at: fc.integer({ min: NOW, max: NOW + 3 * 86_400_000 }),
    q: fc.array(fc.constantFrom(...TYPED), { maxLength: 2 }).map((words) => words.join(' ')),
    category: fc.subarray([...VENUE_CATEGORIES]),
    kind: fc.subarray(VENUE_KINDS, { maxLength: 2 }),
    openNow: fc.boolean(),
    unknownHours: fc.boolean(),
    minRating: fc.constantFrom(0, 4),
    dogs: fc.constantFrom(undefined, undefined, 'confirmed', 'inside'),
    dogSize: fc.constantFrom(undefined, 'large'),
    fenced: fc.constantFrom(false, false, true),
    offLeash: fc.constantFrom(false, false, true),
  },
  { requiredKeys: ['radius', 'at'] },
);

test.each(Object.entries(REGIONS))('search equals a scan of every venue %s', async (_, region) => {
  const dice = createDice(7);
  const spot = () => ({
    lat: dice.between(region.lat[0], region.lat[1]),
    lon: wrap(dice.between(region.lon[0], region.lon[1])),
  });

  // Later rounds add, move, rate and close venues, and split tiles that are already in use.
  const index = new VenueIndex();
  const venues = new Map();
  for (const highest of [1200, 2500, 2500]) {
    const numbers = new Set(
      Array.from({ length: 1500 }, () => Math.ceil(dice.between(0, highest))),
    );
    const changed = [...numbers].map((number) => {
      const known = venues.get(number);
      if (known?.label && dice.chance(0.3)) {
        return { ...known, traits: { ...known.traits, rating: 5, dogPolicy: 'inside' } };
      }
      return dice.chance(0.1) ? { number } : invent(dice, number, spot());
    });
    for (const venue of changed) venues.set(venue.number, venue);
    const page = changed.map((venue) => (venue.label ? packVenue(venue) : [venue.number]));
    await index.update(
      (async function* () {
        yield page;
        yield page.slice(0, 20);
      })(),
    );
  }
  const kept = [...venues.values()]
    .filter(({ label }) => label)
    .map((venue) =>
      joinParts(venue, { timeZone: 'Europe/Berlin', hours: weekHoursOf(venue.hours, NOW) }),
    );
  expect(index.census()).toEqual({
    venues: kept.length,
    confirmed: kept.filter(({ dogPolicy }) => dogPolicy !== 'unknown').length,
  });

  const sightings = (list) => list.map((one) => [one.id, one.distanceM, one.dogPolicy].join());
  let found = 0;
  fc.assert(
    fc.property(filters, fc.integer({ min: 30, max: 200 }), (chosen, pageSize) => {
      const query = { ...spot(), ...chosen };
      const expected = searchKept(kept, query);
      const search = understand(index, query, parseAmong(index, query));
      const { criteria, closeMatches, furtherOff } = attempt(index, search);
      const hits = [];
      for (let isMore = criteria; isMore;) {
        const page = index.page(criteria, pageSize, hits.at(-1)).hits;
        hits.push(...page);
        isMore = page.length > 0;
      }
      expect(sightings(index.listed(hits, query.at))).toEqual(sightings(expected.venues));
      expect(sightings(index.listed(furtherOff, query.at))).toEqual(sightings(expected.furtherOff));
      expect([closeMatches, search.understood]).toEqual([
        expected.closeMatches,
        expected.understood,
      ]);
      expect(criteria ? index.count(criteria) : 0).toBe(hits.length);
      found += hits.length;
    }),
    { numRuns: 120 },
  );
  expect(found).toBeGreaterThan(1000);
});

test('a list gives back each label as it came, in any script and with or without a photo', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a{"\\\x7f\0ß珈🐕\u{10ffff}', '\ud83d') });
  const texts = fc.record({ name: text, address: text, photoRefs: fc.subarray(['m_1.jpg']) });
  const [dice, from] = [createDice(7), { lat: 52.5, lon: 13.4 }];
  const venues = fc.sample(texts, 2000).map((own, at) => {
    const venue = invent(dice, 1 + 111 * at, from);
    return { ...venue, label: { ...venue.label, ...own } };
  });
  const index = new VenueIndex();
  await index.update([venues.map(packVenue)]);

  const hits = index.nearest(venuesWhere({ from, radius: 1000, at: NOW }), venues.length);
  const labels = venues.map(({ label }) => label);
  expect(index.listed(hits, NOW)).toMatchObject(labels);
  expect(hits.map((hit) => index.kept(hit, NOW))).toMatchObject(labels);
});
