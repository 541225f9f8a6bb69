import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { expect, test } from 'vitest';
import { TOWN } from '../support/friends';
import { startModeration } from '../support/reports';
import { startTestServer } from '../support/test-server';
import { importVenues } from '../support/venues';

test('hours with 28 closed ranges are judged, whether imported or suggested', async () => {
  const { server, ben, decide } = await startModeration();
  const ranges = Array.from({ length: 28 }, (_, at) => `${at % 24}-${(at % 24) + 1}`);
  const openingHours = `24/7;${ranges.join()} off`;
  const tags = { amenity: 'cafe', name: 'Imported', opening_hours: openingHours };
  await importVenues(server, [{ ...TOWN, tags }]);
  const body = { ...TOWN, name: 'Suggested', category: 'cafe', openingHours } as const;
  await decide(await ben.call(reportEndpoints.suggestVenue, { body }), { action: 'add_venue' });

  const { venues } = await ben.call(venueSearchEndpoints.search, { query: TOWN });
  expect(venues.map(({ open }) => open.state)).toEqual(['closed', 'closed']);
});

test("an imported venue keeps its own region's holidays and its own country's clock", async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  for (const [name, lat, lon, at, state] of [
    ['London on Christmas Day', 51.51, -0.13, '2027-12-25T12:00:00Z', 'closed'],
    ['Munich on Corpus Christi', 48.14, 11.57, '2027-05-27T12:00:00Z', 'closed'],
    ['Berlin on 8 March', 52.52, 13.4, '2027-03-08T12:00:00Z', 'closed'],
    ['Potsdam on 8 March', 52.4, 13.06, '2027-03-08T12:00:00Z', 'open'],
    ['Valença at 08:30', 42.028, -8.643, '2027-02-03T08:30:00Z', 'closed'],
    ['Tornio at 09:30', 65.848, 24.146, '2027-02-03T07:30:00Z', 'open'],
  ] as const) {
    const tags = { amenity: 'cafe', name, opening_hours: '09:00-18:00; PH off' };
    await importVenues(server, [{ lat, lon, tags }]);
    const { venues } = await ada.call(venueSearchEndpoints.search, { query: { lat, lon, at } });
    expect(venues).toMatchObject([{ name, open: { state } }]);
  }
});
