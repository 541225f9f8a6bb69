import { openStatusAt, weekFrom } from '@pet-friends/core/hours';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { openStatusOf, VenueHours, weekHoursOf } from './venue-hours';

const BERLIN = { lat: 52.5, lon: 13.4, timeZone: 'Europe/Berlin', country: 'DE', region: 'DE.16' };
const MUNICH = { ...BERLIN, lat: 48.1, lon: 11.6, region: 'DE.02' };
const LONDON = { lat: 51.5, lon: -0.1, timeZone: 'Europe/London', country: 'GB', region: 'GB.ENG' };
const TOKYO = { lat: 35.7, lon: 139.7, timeZone: 'Asia/Tokyo', country: 'JP', region: null };
const TROMSO = { lat: 69.6, lon: 19, timeZone: 'Europe/Oslo', country: 'NO', region: null };

const instant = (time: string) => Date.parse(`2027-${time}Z`);

// Times are in UTC. In 2027, 4 July is a Sunday and 29 March is Easter Monday.
const CASES: [
  hours: string,
  at: string,
  state: string,
  until: string | null,
  place?: typeof BERLIN,
][] = [
  ['Su 20:00-06:00; Mo off', '07-04T22:30', 'open', '07-05T04:00'],
  ['Su 20:00-06:00; Mo off', '07-05T04:00', 'closed', '07-11T18:00'],
  ['Fr 18:00-02:00; Sa 10:00-20:00', '07-02T23:00', 'open', '07-03T00:00'],
  ['Mo-Su 18:00-02:00; Mo off', '07-05T23:00', 'closed', '07-06T16:00'],
  ['Mo 18:00-26:00', '07-05T23:00', 'open', '07-06T00:00'],
  ['24/7', '07-05T21:59:30', 'open', null],
  ['PH,Mo-Su 00:00-24:00', '07-05T22:00', 'open', null],
  ['24/7; Dec 25 off', '07-05T22:00', 'open', '12-24T23:00'],
  ['Mo-Su 09:00-18:00', '03-28T07:30', 'open', '03-28T16:00'],
  ['Mo-Su 09:00-18:00', '10-31T07:30', 'closed', '10-31T08:00'],
  ['Sa 22:00-02:30', '03-28T00:30', 'open', '03-28T01:30'],
  ['Mo-Fr 09:00-18:00; PH off', '03-29T10:00', 'closed', '03-30T07:00'],
  ['Mo-Fr 09:00-18:00; PH off', '03-30T10:00', 'open', '03-30T16:00'],
  ['Mo-Fr 09:00-18:00; Su,PH 10:00-12:00', '03-28T09:30', 'open', '03-28T11:00', LONDON],
  ['09:00-18:00; PH off', '12-25T12:00', 'closed', '12-29T09:00', LONDON],
  ['Mo-Fr 09:00-18:00; PH off', '05-27T09:00', 'closed', '05-28T07:00', MUNICH],
  ['Mo-Fr 09:00-18:00; PH off', '05-27T09:00', 'open', '05-27T16:00'],
  ['Mo-Fr 09:00-18:00; PH off', '03-08T10:00', 'closed', '03-09T08:00'],
  ['Mo-Fr 09:00-18:00; PH off', '03-08T10:00', 'open', '03-08T17:00', MUNICH],
  ['Mo 09:00-18:00; Th;Fr 10:00-12:00', '07-08T00:30', 'unknown', '07-08T22:00'],
  ['We-Su', '07-08T00:30', 'unknown', '07-11T22:00'],
  ['We-Su', '07-06T00:30', 'closed', '07-06T22:00'],
  ['Apr-Oct', '07-08T00:30', 'unknown', '10-31T23:00'],
  ['Mo off; Tu-Su unknown', '07-05T10:00', 'closed', '07-05T22:00'],
  ['Fr-Mo 24/7', '07-05T10:00', 'open', '07-05T22:00'],
  ['Mo-Fr 09:00-12:00, We 15:00-18:00', '07-07T08:00', 'open', '07-07T10:00'],
  ['Mo-Fr 09:00-12:00; We 15:00-18:00', '07-07T08:00', 'closed', '07-07T13:00'],
  ['Mo-Fr 09:00-18:00; 12:00-13:00 off', '07-07T10:30', 'closed', '07-07T11:00'],
  ['Apr-Oct: 10:00-18:00', '01-10T12:00', 'closed', '04-01T08:00'],
  ['Sa[1] 10:00-12:00', '07-04T12:00', 'closed', '08-07T08:00'],
  ['mo - fr 9-18', '07-07T08:00', 'open', '07-07T16:00'],
  ['We 10:00-12:00 "by appointment; ring"', '07-07T08:30', 'unknown', '07-07T10:00'],
  ['We 10:00-12:00 || "ring"', '07-07T08:30', 'open', '07-07T10:00'],
  ['Su off', '07-07T08:30', 'unknown', '07-10T22:00'],
  ['closed', '07-07T08:30', 'closed', null],
  ['ask at the door', '07-07T08:30', 'unknown', null],
  ['sunrise-sunset', '06-20T19:00', 'closed', '06-20T19:25', TOKYO],
  ['(sunrise+01:00)-sunset', '06-20T19:00', 'closed', '06-20T20:25', TOKYO],
  ['sunrise-sunset', '12-20T11:00', 'closed', '2028', TROMSO],
];

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in a process on %s time',
  (zone) => {
    afterEach(() => vi.unstubAllEnvs());

    test('the state and its next change are right', async () => {
      vi.stubEnv('TZ', zone);
      vi.resetModules();
      const fresh = await import('./venue-hours');
      for (const [openingHours, at, state, until, place = BERLIN] of CASES) {
        expect
          .soft(
            fresh.openStatusOf({ ...place, openingHours }, instant(at)),
            `${openingHours} at ${at}`,
          )
          .toMatchObject({
            state,
            until:
              until === '2028'
                ? expect.stringMatching(/^2028-01-1/)
                : until && new Date(instant(until)).toISOString(),
          });
      }
    });
  },
);

test('an open end lasts until midnight, and is marked as late', () => {
  for (const openingHours of ['18:00+', 'Mo-Su 11:00-22:00+']) {
    expect(openStatusOf({ ...BERLIN, openingHours }, instant('07-07T21:30'))).toEqual({
      state: 'open',
      until: '2027-07-07T22:00:00.000Z',
      late: true,
    });
  }
});

test('the week says when holidays could not be looked up', () => {
  const mayDiffer = (country: string | null) =>
    weekHoursOf(
      { ...BERLIN, region: null, country, openingHours: '09:00-18:00; PH off' },
      instant('07-07T12:00'),
    )?.holidaysMayDiffer;
  expect(['DE', 'GB', 'IN', 'KR', 'TH', null].map(mayDiffer)).toEqual([
    false,
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('comments are kept, in any language and in any quotes', () => {
  const at = instant('07-07T08:30');
  const commentsOf = (openingHours) => weekHoursOf({ ...BERLIN, openingHours }, at)?.comments;
  const openingHours = 'Mo 09:00-12:00; We 10:00-12:00 open "電話のみ; ring"; Sa off "Notdienst"';
  expect(commentsOf(openingHours)).toEqual([
    { when: 'We 10:00-12:00', text: '電話のみ; ring' },
    { when: 'Sa off', text: 'Notdienst' },
  ]);
  expect(openStatusOf({ ...BERLIN, openingHours }, at)).toMatchObject({
    state: 'open',
    comment: '電話のみ; ring',
  });
  expect(commentsOf('We 9-12 „nach Vereinbarung“')).toEqual([
    { when: 'We 09:00-12:00', text: 'nach Vereinbarung' },
  ]);
  for (const text of ['by appointment', 'sopimuksen mukaan']) {
    expect(commentsOf(text)).toEqual([{ when: '', text }]);
  }
});

test('a span is shown on the day on which it starts', () => {
  const at = instant('07-04T12:00');
  const hours = weekHoursOf({ ...BERLIN, openingHours: 'Su 20:00-06:00; Mo off' }, at)!;
  expect(weekFrom(hours, BERLIN.timeZone, at).map(({ spans }) => spans)).toEqual([
    [{ from: 20 * 60, to: 30 * 60 }],
    ...Array(6).fill([]),
  ]);
});

test("the phone's week gives the server's state for a week, and none once it has run out", () => {
  const fetchedAt = instant('03-25T12:00');
  fc.assert(
    fc.property(
      fc.constantFrom(...CASES),
      fc.nat(8 * 24 * 60),
      ([openingHours, , , , place = BERLIN], minutes) => {
        const venue = { ...place, openingHours };
        const cached = { timeZone: place.timeZone, hours: weekHoursOf(venue, fetchedAt) };
        const at = fetchedAt + minutes * 60_000;
        expect(openStatusAt(cached, at).state).toBe(openStatusOf(venue, at).state);
        expect(new VenueHours(venue).stateAt(at, venue.timeZone)).toBe(
          openStatusOf(venue, at).state,
        );
        expect(openStatusAt(cached, instant('04-10T12:00')).state).toBe('unknown');
      },
    ),
  );
});

test('no jumble of words throws, hangs or gives a change in the past', () => {
  const pieces =
    'Mo Su PH SH easter Dec 24 2027 week [1] - , ; || " + : 09:00 25:30 sunset off 24/7 ('.split(
      ' ',
    );
  const at = instant('07-07T12:00');
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces, ' ', ' '), { maxLength: 12 }), (parts) => {
      const { until } = openStatusOf({ ...BERLIN, openingHours: parts.join('') }, at);
      expect(until === null || Date.parse(until) > at).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('whatever the hours, a day has no more spans than they name times, and few days are worked out', () => {
  const hour = fc.nat(24).map((value) => `${value}`);
  const clock = fc.oneof(
    hour,
    fc.tuple(hour, fc.nat(5)).map(([one, tens]) => `${one}:${tens}0`),
  );
  const range = fc.tuple(clock, clock).map((ends) => ends.join('-'));
  const rule = fc
    .tuple(
      fc.constantFrom('', '', 'Mo-Fr', 'Su,PH', 'Dec 24', 'week 1-53/2'),
      fc.array(range, { minLength: 1, maxLength: 40, size: 'max' }),
      fc.constantFrom('', 'off', 'off', 'unknown', '"ring"'),
    )
    .map(([days, ranges, state]) => `${days} ${ranges.join()} ${state}`);
  const gaps = Array.from({ length: 28 }, (_, index) => `${index}-${index + 1}`);
  const at = instant('07-07T12:00');
  fc.assert(
    fc.property(
      fc.array(rule, { maxLength: 4 }).map((rules) => ['24/7', ...rules].join(';')),
      (openingHours) => {
        const hours = new VenueHours({ ...BERLIN, openingHours });
        const schedule = hours.schedule();
        if (!schedule) return;
        const spansOn = vi.spyOn(schedule, 'spansOn');
        hours.statusAt(at, BERLIN.timeZone);
        expect(spansOn.mock.calls.length).toBeLessThanOrEqual(2 * 367);
        const days = new Set(spansOn.mock.results.map(({ value }) => value));
        expect(days.size).toBeLessThanOrEqual(2 ** 4);
        for (const spans of days)
          expect(spans.length).toBeLessThanOrEqual(openingHours.split('-').length);
        spansOn.mockRestore();
      },
    ),
    {
      numRuns: 150,
      examples: [[`24/7;${gaps.slice(0, 24).join()},${gaps.slice(0, 4).join()} off`]],
    },
  );
});
