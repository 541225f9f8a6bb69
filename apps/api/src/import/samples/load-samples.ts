import type { Db } from '@/db/database';
import { localeAt } from '@/services/venues/locale';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { stageImport, type Stage } from '../staging/stage';
import { generateSampleVenues } from './generate';

async function hasImports(db: Db): Promise<boolean> {
  const state = await db.selectFrom('venueState').select('liveImport').executeTakeFirstOrThrow();
  return state.liveImport > 0;
}

export async function stageSamples(
  stage: Stage,
  samples: VenueDetails[],
  now: number,
): Promise<void> {
  const firstNumber = await stage.reserve(samples.length);
  await stage.put(
    samples.map((details, index) => ({
      number: firstNumber + index,
      venue: {
        ...details,
        ...localeAt(details),
        near: null,
        source: 'sample',
        status: 'active',
        fetchedAt: now,
      },
      listings: [{ origin: 'sample', details }],
      isNew: true,
    })),
  );
}

/** Loads the samples as a database's first import, so that retired ones never come back. */
export async function loadSampleVenues(db: Db, now: number): Promise<void> {
  if (await hasImports(db)) return;
  await stageImport(db, async (stage) => {
    // Another process may have loaded them while this one waited for the lease.
    if (!(await hasImports(db))) await stageSamples(stage, generateSampleVenues(), now);
  });
}
