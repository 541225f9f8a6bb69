import { basename } from 'node:path';
import type { Db } from '@/db/database';
import type { Source } from './entry';
import { createIntake, FIRST_NEW_NUMBER, type Intake } from './intake';
import { nextVersion } from './next-version';
import { readSource } from './read-source';
import { emptyReport, type ImportReport } from './report';
import { createSampleRetirement, type SampleRetirement } from './samples/retirement';
import { openScratch } from './scratch';
import { readAllVersions, readVersions } from './staging/live-versions';
import { STAGE_BATCH_SIZE, stageImport, type Stage, type Version } from './staging/stage';
import { createVenueMatcher, EARLIER_IMPORTS, type VenueMatcher } from './venue-matcher';

/** Called often, with what is being done and how many things of that step are done. */
export type Progress = (step: string, count?: number) => void;

interface Run {
  db: Db;
  now: number;
  progress: Progress;
  report: ImportReport;
  matcher: VenueMatcher;
  intake: Intake;
  retirement: SampleRetirement;
}

async function learnKnownVenues({ db, matcher, retirement, progress }: Run): Promise<void> {
  let count = 0;
  for await (const versions of readAllVersions(db)) {
    for (const version of versions) {
      const { number, place, listings } = version;
      if (place.source !== 'sample') {
        for (const listing of listings)
          matcher.remember(listing, { number, file: EARLIER_IMPORTS });
      } else if (place.status === 'active') retirement.watch(version);
    }
    progress('Reading the known places', (count += versions.length));
  }
}

async function readSources(run: Run, sources: Source[]): Promise<void> {
  for (const [file, source] of sources.entries()) {
    const step = `Reading ${source.name}`;
    let count = 0;
    run.progress(step);
    await readSource(source, {
      ...run,
      file,
      prefix: sources.length > 1 ? `${basename(source.name)} ` : '',
      onEntry(place) {
        if (place) run.retirement.noticeRealPlace(place);
        run.progress(step, ++count);
      },
    }).catch((error: unknown) => {
      const fault = error instanceof Error ? error.message : String(error);
      throw new Error(`${source.name}: ${fault}. Nothing was imported.`, { cause: error });
    });
  }
}

function outcomeOf(live: Version | undefined, next: Version): 'added' | 'updated' | 'retired' {
  if (!live) return 'added';
  return next.place.status === 'retired' && live.place.status === 'active' ? 'retired' : 'updated';
}

async function stageChanges(run: Run, stage: Stage): Promise<void> {
  const { db, now, intake, report } = run;
  const firstNumber = await stage.reserve(intake.newVenueCount());
  let count = 0;
  for (const page of intake.pages(STAGE_BATCH_SIZE)) {
    const known = await readVersions(
      db,
      [...page.keys()].filter((key) => key < FIRST_NEW_NUMBER),
    );
    const versions: Version[] = [];
    for (const [key, words] of page) {
      const live = known.get(key);
      const next = nextVersion(live ? key : firstNumber + key - FIRST_NEW_NUMBER, live, words, now);
      if (next) {
        versions.push(next);
        report[outcomeOf(live, next)] += 1;
      } else if (words.some(({ isGone }) => !isGone)) report.unchanged += 1;
    }
    await stage.put(versions);
    run.progress('Storing places', (count += page.size));
  }
  await stage.put(run.retirement.versions());
  report.samplesRetired = run.retirement.versions().length;
}

/** Imports all of the sources, or none of them. */
export async function runImport(
  db: Db,
  sources: Source[],
  { now, progress = () => undefined }: { now: number; progress?: Progress },
): Promise<ImportReport> {
  const scratch = openScratch();
  try {
    const matcher = createVenueMatcher(scratch);
    const intake = createIntake(scratch, matcher);
    const retirement = createSampleRetirement();
    const run: Run = { db, now, progress, report: emptyReport(), matcher, intake, retirement };
    await stageImport(
      db,
      async (stage) => {
        await learnKnownVenues(run);
        await readSources(run, sources);
        await stageChanges(run, stage);
      },
      () => progress('Waiting for another import to end'),
    );
    return run.report;
  } finally {
    scratch.close();
  }
}
