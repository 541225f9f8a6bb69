import { dailyGoal } from '@pet-friends/contracts/walks';
import { METRES_IN } from '@pet-friends/core/distance-text';
import type { DailyGoal } from '@pet-friends/core/walk-goal';
import { z } from 'zod';
import { distanceUnit } from '@/lib/format';

/** The goal as text. Despite the server's name for it, the distance is in the member's unit. */
type TypedGoal = Record<keyof DailyGoal, string>;

const kmInUnit = (): number => METRES_IN[distanceUnit()] / METRES_IN.km;

export function goalAsTyped({ dailyMinutes, dailyKm }: DailyGoal): TypedGoal {
  const distance = Number((dailyKm / kmInUnit()).toFixed(2));
  return { dailyMinutes: String(dailyMinutes), dailyKm: String(distance) };
}

export function goalFromTyped({ dailyMinutes, dailyKm }: TypedGoal): DailyGoal {
  // Many keypads offer a comma as the decimal mark.
  const read = (text: string): number => Number(text.replace(',', '.'));
  return { dailyMinutes: read(dailyMinutes), dailyKm: read(dailyKm) * kmInUnit() };
}

/** Held to the server's rules. */
export const goalForm = z
  .object({ dailyMinutes: z.string(), dailyKm: z.string() })
  .superRefine((typed, context) => {
    for (const { path, message } of dailyGoal.safeParse(goalFromTyped(typed)).error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
  });
