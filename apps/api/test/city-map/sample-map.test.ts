import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { metresBetween } from '@pet-friends/core/distance';
import { expect, test } from 'vitest';
import type { Point } from '@/city-map/geometry';
import { loadSampleVenues } from '@/import/samples/load-samples';
import { SAMPLE_CITIES } from '@/import/samples/sample-cities';
import { venueIdOf } from '@/services/venues/stored-venue';
import { csv } from '../import/support';
import { eventually } from '../operations/site';
import { startCity } from './support';
import { TOWN_CENTRE } from './towns';

const CENTRE: Point = [TOWN_CENTRE.lon, TOWN_CENTRE.lat];

async function startWithSamples() {
  const city = await startCity();
  await loadSampleVenues(city.db, 0);
  await eventually(async () => expect((await city.coverage()).extracts).not.toEqual([]));
  return city;
}

test('each sample city has streets, water, parks and amenities, all marked as samples', async () => {
  const { coverage, tile, amenities, find } = await startWithSamples();
  expect((await coverage()).extracts).toMatchObject(SAMPLE_CITIES.map(() => ({ sample: true })));
  for (const { centre, streets } of SAMPLE_CITIES) {
    const kinds = (await tile([centre.lon, centre.lat], { z: 11 })).map(({ kind }) => kind);
    expect(kinds).toEqual(expect.arrayContaining(['street', 'water', 'park']));
    expect((await amenities(centre))[0]).toMatchObject({ sample: true });
    const [name = ''] = streets.split(', ');
    expect((await find(name, centre))[0]).toMatchObject({ name, sample: true });
  }
});

test('sample venues stand on dry land, and sample parks on green with water to drink', async () => {
  const { venues, groundAt, member } = await startWithSamples();
  const central = (await venues()).filter((venue) => metresBetween(venue, TOWN_CENTRE) < 800);
  expect(central.map(({ category }) => category)).toContain('park');
  for (const { number, category, lon, lat } of central) {
    expect(await groundAt([lon, lat])).not.toContain('water');
    if (category !== 'park') continue;
    expect(await groundAt([lon, lat])).toContain('park');
    const params = { id: venueIdOf(number) };
    const { amenities } = await member.call(cityMapEndpoints.venueAmenities, { params });
    expect(amenities[0]?.kind).toBe('water');
  }
});

test('a walk can ask for the map without it', async () => {
  const { tile, amenities } = await startWithSamples();
  expect(await tile(CENTRE)).not.toEqual([]);
  expect(await tile(CENTRE, { sample: false })).toEqual([]);
  expect(await amenities({ ...TOWN_CENTRE, sample: false })).toEqual([]);
});

test("a city's sample map goes when its samples do", async () => {
  const { importFiles, coverage, tile, amenities, find } = await startWithSamples();
  expect(await tile(CENTRE)).not.toEqual([]);
  await importFiles({ 'a.csv': csv('name,category,lat,lon', 'Amber,cafe,52.52,13.4') });
  await eventually(async () => expect(await tile(CENTRE)).toEqual([]));
  expect((await coverage()).extracts).toHaveLength(SAMPLE_CITIES.length - 1);
  expect(await amenities(TOWN_CENTRE)).toEqual([]);
  expect(await find('Dackelgasse', TOWN_CENTRE)).toEqual([]);
});
