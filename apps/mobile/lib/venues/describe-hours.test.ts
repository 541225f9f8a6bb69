import type { Span } from '@pet-friends/core/hours';
import { describeDay } from './describe-hours';

test.each<[Span[], string]>([
  [[], 'Closed'],
  [[{ from: 0, to: 1440 }], 'Open 24 hours'],
  [[{ from: 0, to: 1440, note: 'unknown' }], 'Ask first'],
  [[{ from: 540, to: 1440 }], '09:00–24:00'],
  [[{ from: 1080, to: 1560 }], '18:00–02:00'],
  [[{ from: 1080, to: 1440, note: 'late' }], '18:00 until late'],
  [
    [
      { from: 540, to: 720 },
      { from: 840, to: 1020, note: 'unknown' },
    ],
    '09:00–12:00\n14:00–17:00 (ask first)',
  ],
])('%j reads %j', (spans, text) => {
  expect(describeDay(spans)).toBe(text);
});
