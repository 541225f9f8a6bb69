import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@pet-friends/core/time';
import type { Logger } from 'pino';
import type { Db } from '@/db/database';
import { version } from '../../../../package.json';
import { overlaps, type Point } from './geometry';
import { mapFilesIn, mapFolder, readExtracts, type Extract } from './map-file';

export interface LiveMap {
  /** Changes with the extracts, and with the code that cuts their tiles. */
  version: string;
  extracts: Extract[];
}

// The build writes the sample map beside the city list.
const SAMPLE_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('#city-list')),
  'sample-map',
);
/** The samples are a database's first import, so none has a higher number. */
const LAST_SAMPLE_NUMBER = 2000;
const RECHECK_MS = SECOND_MS;
const RECHECK_PATIENCE_MS = 10;

async function activeSamples(db: Db): Promise<Point[]> {
  const samples = await db
    .selectFrom('venues')
    .select(['lon', 'lat'])
    .where('number', '<=', LAST_SAMPLE_NUMBER)
    .where('source', '=', 'sample')
    .where('status', '=', 'active')
    .execute();
  return samples.map(({ lon, lat }) => [lon, lat]);
}

/** A sample city's map stays while it has sample venues, and no real streets. */
function isShown({ bounds }: Extract, samples: Point[], imported: Extract[]): boolean {
  return (
    samples.some((point) => overlaps(bounds, [...point, ...point])) &&
    !imported.some(({ streets }) => streets && overlaps(streets, bounds))
  );
}

/** The folder's own time would miss the second of two changes within one tick of its clock. */
function stampOf(folder: string): string {
  const stats = mapFilesIn(folder).map((path) => statSync(path, { throwIfNoEntry: false }));
  return stats.map((file) => `${file?.ino} ${file?.mtimeMs}`).join();
}

/** Follows the folder and the database, which imports in other processes change. */
export async function watchLiveMap(
  db: Db,
  dataDir: string,
  log: Logger,
): Promise<() => Promise<LiveMap>> {
  const folder = mapFolder(dataDir);
  const read = (from: string): Extract[] =>
    readExtracts(from, (path) => log.error(`${path} cannot be read: delete it, and import again`));
  const sampleMap = read(SAMPLE_FOLDER);
  let imported: Extract[] = [];
  let importedStamp = '';
  let samples = await activeSamples(db);
  let samplesCheckedAt = performance.now();
  let live: LiveMap | undefined;

  /** If the database is down, the map stays as it was. */
  async function recheckSamples(): Promise<void> {
    samplesCheckedAt = performance.now();
    const found = await activeSamples(db).catch(() => samples);
    if (found.length !== samples.length) [samples, live] = [found, undefined];
  }

  return async () => {
    const stamp = stampOf(folder);
    if (stamp !== importedStamp) [importedStamp, imported, live] = [stamp, read(folder), undefined];
    if (performance.now() - samplesCheckedAt > RECHECK_MS) {
      // Searches ask the map too, and must not wait for a database that hangs.
      await Promise.race([recheckSamples(), setTimeout(RECHECK_PATIENCE_MS)]);
    }
    if (live) return live;
    const extracts = [...imported, ...sampleMap.filter((one) => isShown(one, samples, imported))];
    const hash = createHash('sha256').update([version, ...extracts.map(({ id }) => id)].join());
    return (live = { version: hash.digest('hex').slice(0, 16), extracts });
  };
}
