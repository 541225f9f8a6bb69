import fc from 'fast-check';
import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from './distance';
import { HOUR_MS, MINUTE_MS } from './time';
import { measureWalk } from './walk-measure';
import { advanced, isOverdue, newRecording, paused, recovered, resumed } from './walk-recording';

const fixAt = (t: number) => ({ lat: t / 800 / METRES_PER_DEGREE, lon: 0, t, accuracy: 5 });

/** 12 minutes at 75 m a minute. */
function twelveMinutesIn() {
  const fixes = Array.from({ length: 73 }, (_, index) => fixAt(index * 10_000));
  return advanced(newRecording('id', [], 0), 12 * MINUTE_MS, fixes);
}

test('paused time and ground do not count', () => {
  const resting = paused(twelveMinutesIn(), 12 * MINUTE_MS, 'member');
  const back = resumed(advanced(resting, 15 * MINUTE_MS, [fixAt(15 * MINUTE_MS)]), 20 * MINUTE_MS);
  const fixes = [19, 20, 21].map((minute) => fixAt(minute * MINUTE_MS));
  expect(measureWalk(advanced(back, 21 * MINUTE_MS, fixes).stretches)).toMatchObject({
    durationSec: 13 * 60,
    distanceM: 975,
  });
});

test.each([
  { tracksInBackground: false, minutesLater: 0.1, pausedBy: 'interrupted' },
  { tracksInBackground: true, minutesLater: 0.5, pausedBy: null },
  { tracksInBackground: true, minutesLater: 30, pausedBy: 'interrupted' },
])(
  'read back $minutesLater min after a kill, background tracking $tracksInBackground: $pausedBy',
  ({ tracksInBackground, minutesLater, pausedBy }) => {
    const stored = { ...twelveMinutesIn(), tracksInBackground };
    expect(recovered(stored, (12 + minutesLater) * MINUTE_MS)).toEqual({ ...stored, pausedBy });
  },
);

test('a walk found after 4 h ends at its last point', () => {
  const standingStill = advanced(twelveMinutesIn(), 40 * MINUTE_MS);
  const found = recovered(standingStill, 9 * HOUR_MS);
  expect([isOverdue(found, 4 * HOUR_MS - 1), isOverdue(found, 4 * HOUR_MS)]).toEqual([false, true]);
  expect(measureWalk(advanced(found, 9 * HOUR_MS).stretches)).toMatchObject({
    durationSec: 12 * 60,
    distanceM: 900,
  });
});

test('whatever the member and the clock do, stretches stay in order and within 4 h', () => {
  const action = fc.constantFrom('pause', 'resume', 'fix', 'restart');
  const events = fc.array(fc.tuple(action, fc.integer({ min: -HOUR_MS, max: 2 * HOUR_MS })));
  fc.assert(
    fc.property(events, (happenings) => {
      let now = 0;
      let walk = newRecording('id', [], now);
      for (const [what, elapsed] of happenings) {
        now += elapsed;
        if (what === 'pause') walk = paused(walk, now, 'member');
        if (what === 'resume') walk = resumed(walk, now);
        if (what === 'fix') walk = advanced(walk, now, [fixAt(now)]);
        if (what === 'restart') walk = recovered(walk, now);
      }
      const times = walk.stretches.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
      expect(measureWalk(walk.stretches).endedAt).toBeLessThanOrEqual(4 * HOUR_MS);
    }),
  );
});
