import { basename } from 'node:path';
import type { Db } from '@/db/database';
import type { Source } from './entry';
import { createIntake, type Intake } from './intake';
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
  retirement: SampleRetirement;
}

/** Returns the highest of their numbers. */
async function learnKnownVenues(
  { db, retirement, progress }: Run,
  matcher: VenueMatcher,
): Promise<number> {
  let count = 0;
  let highest = 0;
  for await (const versions of readAllVersions(db)) {
    for (const version of versions) {
      const { number, venue, listings } = version;
      highest = Math.max(highest, number);
      if (venue.source !== 'sample') {
        for (const listing of listings)
          matcher.remember(listing, { number, file: EARLIER_IMPORTS });
      } else if (venue.status === 'active') retirement.watch(version);
    }
    progress('Reading the known places', (count += versions.length));
  }
  return highest;
}

async function readSources(run: Run, intake: Intake, sources: Source[]): Promise<void> {
  for (const [file, source] of sources.entries()) {
    const step = `Reading ${source.name}`;
    let count = 0;
    run.progress(step);
    await readSource(source, {
      intake,
      report: run.report,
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
  return next.venue.status === 'retired' && live.venue.status === 'active' ? 'retired' : 'updated';
}

async function stageChanges(run: Run, intake: Intake, stage: Stage): Promise<void> {
  const { db, now, report } = run;
  const { firstNewNumber } = intake;
  const firstNumber = await stage.reserve(intake.newVenueCount());
  let count = 0;
  for (const page of intake.pages(STAGE_BATCH_SIZE)) {
    const stored = await readVersions(
      db,
      [...page.keys()].filter((key) => key < firstNewNumber),
    );
    const known = new Map(stored.map((version) => [version.number, version]));
    const versions: Version[] = [];
    for (const [key, words] of page) {
      const live = known.get(key);
      const next = nextVersion(live ? key : firstNumber + key - firstNewNumber, live, words, now);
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
    const retirement = createSampleRetirement();
    const run: Run = { db, now, progress, report: emptyReport(), retirement };
    await stageImport(
      db,
      async (stage) => {
        const highest = await learnKnownVenues(run, matcher);
        const intake = createIntake(scratch, matcher, highest + 1);
        await readSources(run, intake, sources);
        await stageChanges(run, intake, stage);
      },
      () => progress('Waiting for another import to end'),
    );
    return run.report;
  } finally {
    scratch.close();
  }
}
