import { expect, test } from 'vitest';
import { progressToday, USUAL_GOAL } from './walk-goal';

const NOON = Date.parse('2027-03-10T12:00:00Z');
const walk = (startedAt: string, minutes: number) => ({
  startedAt: Date.parse(startedAt),
  durationSec: minutes * 60,
  distanceM: minutes * 75,
});

test('20 of 30 minutes are 67%', () => {
  expect(progressToday(USUAL_GOAL, [walk('2027-03-10T09:00Z', 20)], NOON, 'UTC')).toEqual({
    goal: USUAL_GOAL,
    minutes: 20,
    metres: 1500,
    minutesLeft: 10,
    metresLeft: 500,
    percent: 67,
  });
});

test("the day is the member's own", () => {
  const walks = [walk('2027-03-09T23:30Z', 10), walk('2027-03-10T09:00Z', 5)];
  expect(progressToday(USUAL_GOAL, walks, NOON, 'Europe/Berlin').minutes).toBe(15);
  expect(progressToday(USUAL_GOAL, walks, NOON, 'Europe/London').minutes).toBe(5);
});

test.each([
  [299, 99],
  [300, 100],
  [900, 100],
])('%i of 300 minutes show as %i%%', (minutes, percent) => {
  const goal = { dailyMinutes: 300, dailyKm: 1 };
  expect(progressToday(goal, [walk('2027-03-10T11:00Z', minutes)], NOON, 'UTC')).toMatchObject({
    percent,
    metresLeft: 0,
  });
});

test('a walk across midnight counts for the day that its history row shows', () => {
  const late = [walk('2027-03-09T23:50Z', 30)];
  expect(progressToday(USUAL_GOAL, late, NOON, 'UTC').minutes).toBe(0);
  expect(progressToday(USUAL_GOAL, late, Date.parse('2027-03-09T23:59Z'), 'UTC').minutes).toBe(30);
});
