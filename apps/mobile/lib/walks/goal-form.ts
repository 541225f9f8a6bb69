import { dailyGoal } from '@pet-friends/contracts/walks';
import { z } from 'zod';

/** Many keypads offer a comma as the decimal mark. */
export function typedNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function typed(rule: z.ZodType<number>): z.ZodString {
  return z.string().superRefine((text, context) => {
    const [issue] = rule.safeParse(typedNumber(text)).error?.issues ?? [];
    if (issue) context.addIssue(issue.message);
  });
}

/** The goal as text, held to the server's rules. */
export const goalForm = z.object({
  dailyMinutes: typed(dailyGoal.shape.dailyMinutes),
  dailyKm: typed(dailyGoal.shape.dailyKm),
});
