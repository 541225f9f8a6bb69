import { HOUR_MS } from '@pet-friends/core/time';
import { tidyAccounts } from './account/tidy';
import type { Context } from './context';
import { tidyMedia } from './media/tidy';
import { finaliseVerdicts } from './reports/undo';
import { lapseOldVotes } from './venues/recount-queue';

export const CHORES = { tidyAccounts, tidyMedia, lapseOldVotes, finaliseVerdicts };

/** Runs the chores now and every hour. The returned function stops them. */
export function startChores(context: Context): () => Promise<void> {
  async function runAll(): Promise<void> {
    for (const [where, chore] of Object.entries(CHORES)) {
      await chore(context).catch((err: unknown) =>
        context.log.error({ err, where }, 'A chore failed'),
      );
    }
  }
  let running = runAll();
  const timer = setInterval(() => (running = running.then(runAll)), HOUR_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
