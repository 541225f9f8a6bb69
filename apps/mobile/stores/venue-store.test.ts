import { rankEmergencyVets } from '@pet-friends/core/emergency';
import { inSeason } from '@pet-friends/core/in-season';
import { DAY_MS } from '@pet-friends/core/time';
import { forgetMember } from '@/lib/storage/forget-member';
import { withNews } from '@/lib/venues/device-venues';
import { sampleArea } from '@/test/venue-area';
import { sampleVenue } from '@/test/venue-page';
import { keepArea, keepVenues, useVenueStore } from './venue-store';

const area = sampleArea([sampleVenue()]);
const cells = () => Object.keys(useVenueStore.getState().areas).sort();

function keepNextDay(cell: string, ownCell: string) {
  jest.advanceTimersByTime(DAY_MS);
  keepArea(cell, area, ownCell);
}

beforeEach(() => jest.useFakeTimers());
afterEach(forgetMember);

test('looking at other cities never pushes out where the member is', () => {
  for (const cell of ['home', 'a', 'b', 'c', 'd']) keepNextDay(cell, 'home');
  expect(cells()).toEqual(['c', 'd', 'home']);
});

test('nor does a journey push out home', () => {
  for (const cell of ['home', 'a', 'b', 'c', 'd']) keepNextDay(cell, cell);
  expect(cells()).toEqual(['c', 'd', 'home']);
});

test('opened venues give way to newer ones, and saved ones never', () => {
  keepVenues([sampleVenue({ id: 'saved' })], { saved: ['saved'] });
  for (let index = 0; index < 200; index += 1) {
    jest.advanceTimersByTime(1);
    keepVenues([sampleVenue({ id: `v_${index}` })]);
  }
  const ids = Object.keys(useVenueStore.getState().venues);
  expect(ids).toEqual(expect.arrayContaining(['saved', 'v_199']));
  expect(ids).not.toContain('v_0');
});

test.each(['2027-07-10', '2027-10-10'])('a page read for %s serves every season', (date) => {
  const dogSeasons = [{ from: '05-01', to: '09-30', policy: 'no' as const }];
  const beach = sampleVenue({ dogPolicy: 'welcome', dogSeasons });
  keepVenues([inSeason(beach, Date.parse(date))]);
  const policyOn = (day: string) =>
    withNews([beach], 0, useVenueStore.getState().venues, [], Date.parse(day))[0]?.dogPolicy;
  expect(['2027-07-11', '2027-10-11'].map(policyOn)).toEqual(['no', 'welcome']);
});

test('a vet from the emergency list keeps both of its numbers', () => {
  const phones = { phone: '555 0100', emergencyPhone: '555 0112' };
  const vet = sampleVenue({ category: 'vet', kind: 'vet', ...phones });
  keepVenues(rankEmergencyVets([vet], vet, Date.now()));
  expect(useVenueStore.getState().venues[vet.id]?.venue).toMatchObject(phones);
});
