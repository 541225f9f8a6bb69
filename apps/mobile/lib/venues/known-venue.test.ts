import { openStatusOfKnown, type KnownVenue } from './known-venue';

const at = (time: string) => Date.parse(`2027-01-06T${time}:00+01:00`);
const card = {
  timeZone: 'Europe/Berlin',
  open: { state: 'open', until: '2027-01-06T17:00:00.000Z' },
} as KnownVenue;
const days = Array.from({ length: 10 }, () => [{ from: 540, to: 1080 }]);
const cached: KnownVenue = {
  ...card,
  hours: { firstDate: '2027-01-05', days, holidaysMayDiffer: false },
};

test('a café that was stored while open is closed after closing time', () => {
  expect(openStatusOfKnown(cached, at('17:55')).state).toBe('open');
  expect(openStatusOfKnown(cached, at('18:05'))).toEqual({
    state: 'closed',
    until: '2027-01-07T08:00:00.000Z',
  });
});

test('a card without hours is trusted only until its next change', () => {
  expect(openStatusOfKnown(card, at('17:55')).state).toBe('open');
  expect(openStatusOfKnown(card, at('18:05')).state).toBe('unknown');
});

test('a place that has closed down is closed whatever its hours', () => {
  expect(openStatusOfKnown({ ...cached, status: 'closed' }, at('12:00')).state).toBe('closed');
});
