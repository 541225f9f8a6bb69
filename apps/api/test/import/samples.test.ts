import { metresBetween } from '@pet-friends/core/distance';
import { HOUR_MS } from '@pet-friends/core/time';
import { VENUE_CATEGORIES, VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import { expect, test } from 'vitest';
import { generateSampleVenues } from '@/import/samples/generate';
import { loadSampleVenues } from '@/import/samples/load-samples';
import { readSchedule } from '@/search/hours/schedule';
import { openStatusOf } from '@/search/hours/venue-hours';
import { requireVenue } from '@/services/venues/read-venues';
import { TEST_NOW } from '../support/test-server';
import { csv, startImporter } from './support';

const CENTRES = {
  Berlin: { lat: 52.52, lon: 13.4 },
  "the city list's Berlin": { lat: 52.52437, lon: 13.41053 },
  London: { lat: 51.50853, lon: -0.12574 },
  'New York': { lat: 40.71427, lon: -74.00597 },
  'San Francisco': { lat: 37.77493, lon: -122.41942 },
  Tokyo: { lat: 35.6895, lon: 139.69171 },
};

async function startWithSamples() {
  const importer = await startImporter();
  await loadSampleVenues(importer.db, TEST_NOW);
  return importer;
}

test('samples are labelled, cannot be phoned, have readable hours and never vary', async () => {
  const samples = await (await startWithSamples()).venues();
  expect(samples.length).toBeGreaterThan(1000);
  expect(
    samples.filter(({ source, phone, website }) => source !== 'sample' || phone || website),
  ).toEqual([]);
  expect(samples.filter((venue) => venue.openingHours && !readSchedule(venue))).toEqual([]);
  expect(samples.map(({ name }) => name)).toEqual(generateSampleVenues().map(({ name }) => name));
});

test('at any hour, every filter finds a place within 1 km of each centre, and some café is shut', async () => {
  const samples = await (await startWithSamples()).venues();
  for (const [city, centre] of Object.entries(CENTRES)) {
    const near = samples.filter((venue) => metresBetween(centre, venue) <= 1000);
    const finest = near.filter(({ facts, rating }) => facts.policy === 'inside' && rating! >= 4.5);
    const cafes = near.filter(
      ({ category, facts }) => category === 'cafe' && facts.policy !== 'no',
    );
    for (let at = TEST_NOW; at < TEST_NOW + 7 * 24 * HOUR_MS; at += HOUR_MS / 2) {
      const best = finest.filter((venue) => openStatusOf(venue, at).state === 'open');
      expect(new Set(best.map(({ category }) => category)), city).toEqual(
        new Set(VENUE_CATEGORIES),
      );
      expect(
        best.some(({ facts }) => facts.fenced === 'yes' && facts.leash === 'off_leash'),
        city,
      ).toBe(true);
      expect(
        cafes.some((venue) => openStatusOf(venue, at).state === 'closed'),
        city,
      ).toBe(true);
    }
  }
});

test('every kind is within the default radius of each centre', () => {
  const samples = generateSampleVenues();
  for (const [city, centre] of Object.entries(CENTRES)) {
    const near = samples.filter((venue) => metresBetween(centre, venue) <= 3000);
    expect(new Set([...near.map(({ kind }) => kind), 'other']), city).toEqual(new Set(VENUE_KINDS));
  }
});

test('an import retires the samples within 50 km of its places, for good', async () => {
  const { db, importFiles, venues } = await startWithSamples();
  const before = await venues();
  // Half of Berlin is within reach of here.
  const real = { lat: 52.97, lon: 13.4 };
  const near = before.filter((venue) => metresBetween(real, venue) <= 50_000);
  expect(near.length).toBeGreaterThan(50);
  expect(near.length).toBeLessThan(250);

  const report = await importFiles({
    'a.csv': csv('name,category,lat,lon', 'Real,cafe,52.97,13.4'),
  });
  await loadSampleVenues(db, TEST_NOW);
  expect(report.samplesRetired).toBe(near.length);
  const kept = before.filter((venue) => !near.includes(venue));
  expect((await venues()).map(({ name }) => name)).toEqual([
    ...kept.map(({ name }) => name),
    'Real',
  ]);
  expect(await requireVenue(db, near[0]!.id)).toMatchObject({
    status: 'retired',
    source: 'sample',
  });
});

test("a real place never takes over a sample's id", async () => {
  const { importFiles, venues } = await startWithSamples();
  const { name, category, lat, lon } = (await venues())[0]!;
  const file = csv('name,category,lat,lon', [name, category, lat, lon].join());
  expect(await importFiles({ 'a.csv': file })).toMatchObject({ added: 1, updated: 0 });
});

test('two servers starting together load the samples once', async () => {
  const { db, venues } = await startImporter();
  await Promise.all([loadSampleVenues(db, TEST_NOW), loadSampleVenues(db, TEST_NOW)]);
  expect(await venues()).toHaveLength(generateSampleVenues().length);
});
