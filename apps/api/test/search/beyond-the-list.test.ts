import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { rankEmergencyVets } from '@pet-friends/core/emergency';
import { searchKept } from '@pet-friends/core/kept-venues';
import { reachFrom, unpackArea } from '@pet-friends/core/venue-area';
import { takeWayOut } from '@pet-friends/core/ways-out';
import { expect, test } from 'vitest';
import { importVenues, importSamples } from '../support/venues';
import { cafe, HERE, north, startSearching, vet } from './searching';

test('an emergency lists open and on-call vets, then unknown hours, then closed ones', async () => {
  const { server, member } = await startSearching();
  await importVenues(server, [
    { ...north(300), tags: vet('Day Practice', { opening_hours: 'Mo-Fr 09:00-18:00' }) },
    { ...north(500), tags: { shop: 'pet', name: 'Vet Diet Shop' } },
    { ...north(2000), tags: vet('Village Vet', { phone: '+49 555 0100' }) },
    { ...north(14_000), tags: vet('Night Clinic', { opening_hours: '24/7' }) },
    {
      ...north(19_000),
      tags: vet('On Call', { opening_hours: 'Mo-Fr 08:00-13:00', emergency: 'yes' }),
    },
    { ...north(50_100), tags: vet('Too Far', { opening_hours: '24/7' }) },
  ]);
  await importSamples(server, [
    { ...north(100), tags: vet('Invented', { opening_hours: '24/7' }) },
  ]);
  const { venues } = await member.call(venueSearchEndpoints.emergency, {
    query: { ...HERE, at: '2027-07-14T21:30:00Z' },
  });
  expect(venues).toMatchObject([
    { name: 'Night Clinic', callFirst: false },
    { name: 'On Call', callFirst: true },
    { name: 'Village Vet', phone: '+49 555 0100' },
    { name: 'Day Practice' },
  ]);

  const nextMorning = rankEmergencyVets(venues, HERE, Date.parse('2027-07-15T08:00:00Z'));
  expect(nextMorning.map(({ name }) => name)).toEqual([
    'Day Practice',
    'Night Clinic',
    'On Call',
    'Village Vet',
  ]);
});

test('a vet without a number ranks last in its group, and the emergency number comes first', async () => {
  const { member } = await startSearching([
    vet('No Number', { opening_hours: '24/7', website: 'https://vet.example/' }),
    vet('Shut', { opening_hours: '01:00-02:00', phone: '+49 555 0101' }),
    vet('Slip', { opening_hours: 'Mo 09:00-12:00; We;Fr 10:00-12:00', phone: '+49 555 0102' }),
    vet('Hotline', {
      opening_hours: '24/7',
      phone: '+49 555 0103',
      'emergency:phone': '+49 555 0112',
    }),
  ]);
  const { venues } = await member.call(venueSearchEndpoints.emergency, { query: HERE });
  expect(venues).toMatchObject([
    { name: 'Hotline', phone: '+49 555 0112', usualPhone: '+49 555 0103' },
    { name: 'No Number', phone: null, website: 'https://vet.example/' },
    { name: 'Slip', open: { state: 'unknown' } },
    { name: 'Shut' },
  ]);
});

test('each way out of an empty list has the count that taking it gives', async () => {
  const { server, member, names } = await startSearching([
    cafe('Blank'),
    cafe('Also Blank'),
    cafe('Shut', { opening_hours: '18:00-22:00' }),
    vet('Open Vet', { opening_hours: '24/7' }),
  ]);
  await importVenues(server, [{ ...north(7000), tags: cafe('Far', { opening_hours: '24/7' }) }]);
  const query = { ...HERE, radius: 1000, category: ['cafe' as const], openNow: true };
  const { waysOut, nearestCity } = await member.call(venueSearchEndpoints.waysOut, { query });
  expect(nearestCity).toBeNull();
  expect(waysOut).toEqual([
    { kind: 'wider', count: 1, radius: 10_000 },
    { kind: 'unknownHours', count: 2, radius: 1000 },
    { kind: 'anyTime', count: 3, radius: 1000 },
    { kind: 'anyCategory', count: 1, radius: 1000 },
  ]);
  for (const way of waysOut) expect(await names(takeWayOut(query, way))).toHaveLength(way.count);

  const hopeless = { ...query, minRating: 5, dogs: 'inside' as const };
  expect((await member.call(venueSearchEndpoints.waysOut, { query: hopeless })).waysOut).toEqual([
    { kind: 'noFilters', count: 4, radius: 1000 },
  ]);
});

test('someone far from any place is offered the nearest covered city, not a stray or samples', async () => {
  const berlin = { lat: 52.52, lon: 13.4 };
  const { server, member } = await startSearching(
    ['A', 'B', 'C', 'D', 'E'].map((name) => cafe(name)),
    berlin,
  );
  await importVenues(server, [{ lat: 50.11, lon: 8.68, tags: cafe('Stray') }]);
  const london = { lat: 51.51, lon: -0.13 };
  await importSamples(
    server,
    [...'ABCDE'].map((name) => ({ ...london, tags: cafe(name) })),
  );
  const { nearestCity } = await member.call(venueSearchEndpoints.waysOut, {
    query: { lat: 48.85, lon: 2.35 },
  });
  expect(nearestCity).toMatchObject({ name: 'Berlin', country: 'DE' });
  expect(Math.round(nearestCity!.distanceM / 10_000)).toBe(88);
});

test('within its reach, a fetched area answers as the server does, later on too', async () => {
  const { server, member, search } = await startSearching();
  await importVenues(server, [
    ...Array.from({ length: 300 }, (_, index) => ({
      ...north(5 + index * 5),
      tags: cafe(`Cup ${index}`, {
        opening_hours: `09:00-${17 + (index % 3)}:00`,
        dog: index % 7 ? 'yes' : 'no',
      }),
    })),
    { ...north(9000), tags: vet('Distant Vet') },
  ]);
  server.clock.now = Date.parse('2027-01-06T16:55:00Z');
  const area = await member.call(venueSearchEndpoints.area, { query: HERE });
  expect(unpackArea(area)).toHaveLength(301);
  expect(reachFrom(area, HERE, ['vet'])).toBe(50_000);

  const position = north(400);
  expect(reachFrom(area, position)).toBeGreaterThan(3000);
  const radius = 450;
  server.clock.now = Date.parse('2027-01-06T17:05:00Z');
  for (const filters of [
    { openNow: true },
    { q: 'cup 7' },
    { q: 'cofee 1' },
    { q: 'open Teestube' },
  ]) {
    const query = { ...position, radius, ...filters };
    const { venues, closeMatches, understood } = await search({ ...query, limit: 200 });
    const offline = searchKept(
      unpackArea(area),
      { ...query, at: server.clock.now },
      area.kindWords,
    );
    expect(venues.length).toBeGreaterThan(0);
    expect(offline).toMatchObject({ closeMatches, understood });
    expect(offline.venues.map(({ id, open }) => [id, open]).sort()).toEqual(
      venues.map(({ id, open }) => [id, open]).sort(),
    );
  }
});

test('an area too full for a phone reaches less far, and misses nothing within that', async () => {
  const { server, member } = await startSearching();
  const longName = (index) => `${index} ${'Cup '.repeat(45)}`;
  await importVenues(
    server,
    Array.from({ length: 3000 }, (_, index) => ({ ...north(index), tags: cafe(longName(index)) })),
  );
  const area = await member.call(venueSearchEndpoints.area, { query: HERE });
  expect(JSON.stringify(area).length).toBeLessThan(600_000);
  expect(area.reachM.cafe).toBeGreaterThan(1500);
  expect(area.reachM.cafe).toBeLessThan(2999);
  expect(unpackArea(area).length).toBeGreaterThanOrEqual(area.reachM.cafe);
});
