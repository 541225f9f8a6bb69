import { venueChanges, venueForm, toVenueForm } from './venue-form';

const venue = {
  name: 'Nook',
  category: 'cafe',
  lat: 52.5,
  lon: 13.4,
  address: 'Lane 1',
  openingHours: '',
  ...{ kind: 'cafe', cuisine: '', website: '', takesEmergencies: 'no' },
  ...{ phone: '030 1; 030 2 (evenings)', emergencyPhone: '' },
  ...{ dogPolicy: 'unknown', leash: 'unknown', waterBowl: 'unknown' },
  ...{ sizeLimit: 'unknown', outdoorSeating: 'unknown', fenced: 'unknown' },
} as const;
const form = toVenueForm(venue);

test('only what was changed becomes a correction', () => {
  expect(venueChanges(venue, form)).toEqual({});
  expect(venueChanges(venue, { ...form, address: '', position: '52.5,-0.12' })).toEqual({
    address: '',
    lat: 52.5,
    lon: -0.12,
  });
});

test.each(['', '52.5', '91, 13', '52,5, 13,4', '1.2.3, 4'])('"%s" is no position', (position) => {
  expect(venueForm.safeParse({ ...form, position }).error?.issues[0]?.path).toEqual(['position']);
});

test('an imported value that could not be typed does not hold up other changes', () => {
  expect(venueForm.safeParse({ ...form, name: 'Cranny' }).success).toBe(true);
});
