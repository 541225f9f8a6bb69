import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@pet-friends/core/time';
import { createThreads } from '@/city-map/threads';
import type { Entry } from '../entry';
import type { Draft, DraftPlan } from './draft';
import type { Outcome, Step, Steps } from './draft-thread';

/** A draft that another thread makes of a PBF file, while this one works on the file's venues. */
export function startDraftApart(
  plan: DraftPlan,
  file: string,
): Draft & { entries: AsyncIterable<Entry> } {
  const thread = createThreads(join(import.meta.dirname, 'draft-thread'), {
    maxThreads: 1,
    idleTimeout: 24 * HOUR_MS,
  });

  async function run<Name extends keyof Steps>(
    name: Name,
    input?: Step['input'],
  ): Promise<Awaited<ReturnType<Steps[Name]>>> {
    const outcome: Outcome = await thread.run({ name, input });
    if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
    return outcome.value as Awaited<ReturnType<Steps[Name]>>;
  }

  async function* readEntries(): AsyncGenerator<Entry> {
    await run('start', { plan, file });
    for (let entries = await run('readOn'); entries.length > 0;) {
      const next = run('readOn');
      // It is never awaited if the import fails meanwhile.
      next.catch(() => undefined);
      yield* entries;
      entries = await next;
    }
  }

  return {
    entries: readEntries(),
    endDrawing: () => run('endDrawing'),
    finish: () => run('finish').finally(() => thread.destroy()),
    discard() {
      void thread.destroy();
      rmSync(plan.path, { force: true });
    },
  };
}
