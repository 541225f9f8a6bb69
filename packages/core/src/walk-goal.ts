export interface DailyGoal {
  dailyMinutes: number;
  dailyKm: number;
}

export const USUAL_GOAL: DailyGoal = { dailyMinutes: 30, dailyKm: 2 };

export interface GoalProgress {
  goal: DailyGoal;
  minutes: number;
  metres: number;
  minutesLeft: number;
  metresLeft: number;
  /** Of the goal in minutes. It reaches 100 only when the goal is met, and stops there. */
  percent: number;
}

interface Walked {
  startedAt: number;
  durationSec: number;
  distanceM: number;
}

/**
 * A walk across midnight counts for the day on which it began, as in the history.
 * Without a time zone, the day is the device's.
 */
export function progressToday(
  goal: DailyGoal,
  walks: Walked[],
  now: number,
  timeZone?: string,
): GoalProgress {
  const day = new Intl.DateTimeFormat('en', { timeZone });
  const today = walks.filter(({ startedAt }) => day.format(startedAt) === day.format(now));
  const minutes = Math.floor(today.reduce((sum, walk) => sum + walk.durationSec, 0) / 60);
  const metres = today.reduce((sum, walk) => sum + walk.distanceM, 0);
  const minutesLeft = Math.max(0, goal.dailyMinutes - minutes);
  return {
    goal,
    minutes,
    metres,
    minutesLeft,
    metresLeft: Math.max(0, Math.round(goal.dailyKm * 1000) - metres),
    percent:
      minutesLeft === 0 ? 100 : Math.min(99, Math.round((100 * minutes) / goal.dailyMinutes)),
  };
}
