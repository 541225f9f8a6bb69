import { placeChanges, placeForm, toPlaceForm } from './place-form';

const place = {
  name: 'Nook',
  category: 'cafe',
  lat: 52.5,
  lon: 13.4,
  address: 'Lane 1',
  openingHours: '',
  dogPolicy: 'unknown',
} as const;
const form = toPlaceForm(place);

test('only what was changed becomes a correction', () => {
  expect(placeChanges(place, form)).toEqual({});
  expect(placeChanges(place, { ...form, address: '', position: '52.5,-0.12' })).toEqual({
    address: '',
    lat: 52.5,
    lon: -0.12,
  });
});

test.each(['', '52.5', '91, 13', '52,5, 13,4', '1.2.3, 4'])('"%s" is no position', (position) => {
  expect(placeForm.safeParse({ ...form, position }).error?.issues[0]?.path).toEqual(['position']);
});
