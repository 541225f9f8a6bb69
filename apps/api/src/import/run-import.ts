import type { Db } from '@/db/database';
import { describeFullDisk, isDiskFull, type DataDisk } from '@/disk-space';
import { venueIdOf } from '@/services/venues/stored-venue';
import { causeOf } from '@/system-error';
import { sourceNameOf, type Source } from './entry';
import { Intake } from './intake';
import { learnKnownVenues, type KnownVenues } from './known-venues';
import { beginMapImport, type MapImport } from './map/map-import';
import { nextVersion, type NearOf } from './next-version';
import { readSource } from './read-source';
import { emptyReport, noteRetired, type ImportReport } from './report';
import { openScratch } from './scratch';
import { readVersions } from './staging/live-versions';
import { DRY_STAGE, STAGE_BATCH_SIZE, stageImport, type Stage } from './staging/stage';

/** Called often, with what is being done and how much of that step is done. */
export type Progress = (step: string, done?: number | string) => void;

export interface ImportOptions {
  now: number;
  progress?: Progress;
  /** Works out the report, and changes nothing. */
  dryRun?: boolean;
  /** Where the map is kept, and the disk to stop short of filling. Without it, no map is made. */
  disk?: DataDisk;
}

interface Run {
  db: Db;
  now: number;
  progress: Progress;
  report: ImportReport;
  known: KnownVenues;
  intake: Intake;
  stage: Stage;
  map?: MapImport;
}

/** The error that an operator sees when an import has failed on one of its files. */
export function refusalOf(file: string, cause: unknown): Error {
  const fault = isDiskFull(cause) ? describeFullDisk(cause) : `${file}: ${causeOf(cause)}`;
  return new Error(`${fault}. Nothing was imported.`, { cause });
}

async function readSources(run: Run, sources: Source[]): Promise<void> {
  const { intake, report, progress } = run;
  for (const source of sources) {
    const name = sourceNameOf(source);
    const step = `Reading ${source.name}`;
    let count = 0;
    progress(step);
    await readSource(source, {
      intake,
      map: run.map?.begin(name),
      report,
      prefix: sources.length > 1 ? `${name} ` : '',
      onEntry(position) {
        if (position) run.known.samples.noticeRealVenue(position);
        progress(step, ++count);
      },
    }).catch((cause: unknown) => {
      throw refusalOf(source.name, cause);
    });
    const { venueCount, isAnotherList } = intake.endFile(name);
    run.stage.credit({ name, venueCount, importedAt: run.now });
    if (isAnotherList) report.otherLists.push(name);
  }
}

async function stageChanges(run: Run, nearOf: NearOf): Promise<void> {
  const { db, now, report, intake, stage } = run;
  const placed: number[] = [];
  for (const venue of run.known.unplaced()) if (nearOf(venue)) placed.push(venue.number);
  for (const number of placed) intake.revisit(number);

  let nextNumber = await stage.reserve(intake.newVenueCount);
  let count = 0;
  for (const page of intake.pages(STAGE_BATCH_SIZE)) {
    const knownNumbers = [...page.keys()].filter((key) => key < intake.firstNewNumber);
    const stored = await readVersions(db, knownNumbers);
    const liveVersions = new Map(stored.map((version) => [version.number, version]));
    const versions = [...page].flatMap(([key, news]) => {
      const live = liveVersions.get(key);
      const change = nextVersion(live ? key : nextNumber++, live, news, { now, nearOf });
      const isListed = news.listings.some(({ isGone }) => !isGone);
      if (isListed || change.outcome !== 'unchanged') report[change.outcome] += 1;
      if (live && (change.outcome === 'retired' || change.outcome === 'dropped')) {
        noteRetired(report, live.venue.name, venueIdOf(key));
      }
      return change.version ?? [];
    });
    await stage.put(versions);
    run.progress(stage === DRY_STAGE ? 'Comparing places' : 'Storing places', (count += page.size));
  }
  const samples = run.known.samples.versions();
  await stage.put(samples);
  report.samplesRetired = samples.length;
}

/** Imports all of the sources, or none of them. */
export async function runImport(
  db: Db,
  sources: Source[],
  { now, progress = () => undefined, dryRun, disk }: ImportOptions,
): Promise<ImportReport> {
  const scratch = openScratch();
  const report = emptyReport();
  const map = disk && beginMapImport(disk, { dryRun });

  async function work(stage: Stage): Promise<void> {
    const known = await learnKnownVenues(db, scratch, sources.map(sourceNameOf), (count) =>
      progress('Reading the known places', count),
    );
    const intake = new Intake(scratch, known);
    const run = { db, now, progress, report, known, intake, stage, map };
    await readSources(run, sources);
    await stageChanges(run, (position) => map?.nearOf(position) ?? null);
    report.maps = (await map?.finish()) ?? [];
  }

  try {
    const onWait = (): void => progress('Waiting for another import to end');
    await (dryRun ? work(DRY_STAGE) : stageImport(db, work, { onWait, onLive: map?.goLive, disk }));
    return report;
  } catch (error) {
    throw isDiskFull(error) ? refusalOf('', error) : error;
  } finally {
    scratch.close();
    map?.close();
  }
}
