import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedHours } from './typed-hours';

test.each([
  ['Mo-Fr 9-5', 'Mo-Fr 09:00-17:00'],
  ['closed on Mondays', 'Mo-Su unknown; Mo off'],
  ['Mo off', 'Mo-Su unknown; Mo off'],
  ['Closed Sundays and holidays.', 'Mo-Su unknown; Su,PH off'],
  ['Monday to Friday: 9am to 5.30 p.m., closed weekends', 'Mo-Fr 09:00-17:30; Sa-Su off'],
  ['Mon, Wed 9-12, 2-6', 'Mo,We 09:00-12:00,14:00-18:00'],
  ['Mon-Fri 9-5 Sat 10-2', 'Mo-Fr 09:00-17:00; Sa 10:00-14:00'],
  ['9-5 Mon-Fri, Sat 10-2', 'Mo-Fr 09:00-17:00; Sa 10:00-14:00'],
  ['9-5 Mon, Wed, 10-2 Sat', 'Mo,We 09:00-17:00; Sa 10:00-14:00'],
  ['9-5, closed Mondays', '09:00-17:00; Mo off'],
  ['daily except Monday 10-10', 'Mo-Su 10:00-22:00; Mo off'],
  ['Sat 1-5pm', 'Sa 13:00-17:00'],
  ['Fri noon - midnight', 'Fr 12:00-24:00'],
  ['Fri 18-2', 'Fr 18:00-02:00'],
  ['Fri 6pm till late', 'Fr 18:00+'],
  ['Mon-Fri 8-6; 12-1 closed', 'Mo-Fr 08:00-18:00; 12:00-13:00 off'],
  ['24/7; We 12-13 off', '00:00-24:00; We 12:00-13:00 off'],
  ['open 24 hours', '00:00-24:00'],
])('"%s" is read as %s', (typed, written) => {
  expect(readTypedHours(typed)).toBe(written);
});

test.each([
  '24/7',
  'off',
  'Mar 15-Nov 02: 10:00-18:00; PH +1 day off',
  'Mo-Fr 09:00-05:00',
  'Mo-Sa 10:00-20:00, Su off',
  'Apr-Sep: Mo-Su sunrise-sunset; Dec 24-26 off; Sa[1] 10:00-12:00 "market"',
])('the notation "%s" is kept as it is', (written) => {
  expect(readTypedHours(written)).toBe(written);
});

test.each([
  'ask the owner',
  'Mo-Fr 9-5 in summer',
  'weekdays',
  'Mon 9',
  'not Sundays',
  'Mon-Fri 9-5, 12-1 closed',
])('"%s" is refused', (typed) => expect(readTypedHours(typed)).toBeUndefined());

test('a day of up to twelve hours, typed on a 12-hour clock, never runs past midnight', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 6, max: 12 }),
      fc.integer({ min: 1, max: 12 }),
      (from, length) => {
        const to = from + length;
        const written = [from, to].map((hour) => `${String(hour).padStart(2, '0')}:00`).join('-');
        expect(readTypedHours(`Tue ${from}-${to % 12 || 12}`)).toBe(`Tu ${written}`);
      },
    ),
  );
});
