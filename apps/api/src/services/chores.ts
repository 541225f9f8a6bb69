import { HOUR_MS } from '@pet-friends/core/time';
import { tidyAccounts } from './account/tidy';
import { readChoreClock } from './chore-clock';
import type { Context } from './context';
import { tidyPosts } from './feed/erasure';
import { tidyMedia } from './media/tidy';
import { reviewHiddenPosts } from './reports/hiding';
import { finaliseVerdicts } from './reports/undo';
import { lapseOldVotes } from './venues/recount-queue';

export const CHORES = {
  tidyAccounts,
  tidyMedia,
  lapseOldVotes,
  finaliseVerdicts,
  reviewHiddenPosts,
  tidyPosts,
};

/** Runs each chore once, `ranMs` after this process last did. */
export async function runChores(context: Context, ranMs: number): Promise<void> {
  const failure = (where: string) => (err: unknown) =>
    void context.log.error({ err, where }, 'A chore failed');
  const now = await readChoreClock(context, ranMs).catch(failure('readChoreClock'));
  if (now === undefined) return;
  for (const [name, chore] of Object.entries(CHORES))
    await chore({ ...context, now: () => now }).catch(failure(name));
}

/** Runs the chores now and every hour. */
export function startChores(context: Context): { first: Promise<void>; stop(): Promise<void> } {
  let running = runChores(context, 0);
  const runAgain = (): Promise<void> => runChores(context, HOUR_MS);
  const timer = setInterval(() => (running = running.then(runAgain)), HOUR_MS);
  return {
    first: running,
    stop() {
      clearInterval(timer);
      return running;
    },
  };
}
