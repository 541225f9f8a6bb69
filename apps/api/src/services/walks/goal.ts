import { DAY_MS } from '@pet-friends/core/time';
import {
  progressToday,
  USUAL_GOAL,
  type DailyGoal,
  type GoalProgress,
} from '@pet-friends/core/walk-goal';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';

export async function readGoal({ db }: Context, memberId: string): Promise<DailyGoal> {
  const goal = await db
    .selectFrom('walkGoals')
    .select(['dailyMinutes', 'dailyKm'])
    .where('userId', '=', memberId)
    .executeTakeFirst();
  return goal ?? USUAL_GOAL;
}

export async function setGoal(
  { db }: Context,
  caller: Caller,
  goal: DailyGoal,
): Promise<DailyGoal> {
  await db
    .insertInto('walkGoals')
    .values({ ...goal, userId: caller.id })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(goal))
    .execute();
  return goal;
}

/** What the member has walked today, in their time zone, and what is left of their goal. */
export async function readTodaysProgress(context: Context, caller: Caller): Promise<GoalProgress> {
  const now = context.now();
  const [goal, recent] = await Promise.all([
    readGoal(context, caller.id),
    context.db
      .selectFrom('walks')
      .select(['startedAt', 'durationSec', 'distanceM'])
      .where('userId', '=', caller.id)
      .where('startedAt', '>', now - 2 * DAY_MS)
      .execute(),
  ]);
  return progressToday(goal, recent, now, caller.timeZone);
}
