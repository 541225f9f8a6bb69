import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIso } from './time';
import { dateOfDay, dayOfDate, instantAt, localTimeAt } from './zoned-time';

test.each([
  ['Asia/Kathmandu', '2027-01-09', 600, '2027-01-09T04:15'],
  ['America/Los_Angeles', '2027-07-03', 25 * 60, '2027-07-04T08:00'],
  ['Europe/Berlin', '2027-03-28', 150, '2027-03-28T01:30'],
  ['Europe/Berlin', '2027-10-31', 150, '2027-10-31T00:30'],
  ['Europe/Berlin', '2027-10-31', 180, '2027-10-31T02:00'],
])('in %s on %s, minute %i is %s UTC', (zone, date, minute, utc) => {
  expect(toIso(instantAt({ day: dayOfDate(date), minute }, zone))).toBe(`${utc}:00.000Z`);
});

test('noon on any day, in any zone, reads back as noon on that day', () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
    'America/Santiago',
  );
  fc.assert(
    fc.property(zones, fc.integer({ min: 20_800, max: 21_200 }), (zone, day) => {
      expect(localTimeAt(instantAt({ day, minute: 720 }, zone), zone)).toEqual({
        day,
        minute: 720,
      });
    }),
    { numRuns: 1000 },
  );
});

test('days are dates', () => {
  expect(dateOfDay(dayOfDate('2027-07-05') + 27)).toBe('2027-08-01');
});
