import type { Db } from '@/db/database';
import { isDiskFull, requireRoom, type DataDisk } from '@/disk-space';
import type { LastImport } from '@/services/venues/read-venues';
import type { ImportedVenue } from '@/services/venues/stored-venue';
import { toColumns } from '@/services/venues/venue-columns';
import { nextRevision, reserveNumbers } from '@/services/venues/write-venues';
import { encodeListings, type Listing } from '../listings';
import { discardReplaced, discardUnfinished, shrinkDatabase } from './leftovers';
import { acquireImportLease, type ImportLease } from './lease';

/** Rows in one transaction: few enough that a member's write waits only milliseconds. */
export const STAGE_BATCH_SIZE = 500;

/** About what a venue takes in the database, with its indexes. */
const VENUE_BYTES = 300;
/** Deleting takes room too: with none left, SQLite can neither empty its log nor write again. */
const UNDOING_BYTES = 12 * 2 ** 20;

export interface Version {
  number: number;
  venue: ImportedVenue;
  listings: Listing[];
  isNew: boolean;
}

export interface Stage {
  /** Reserves numbers for new venues, and returns the first. */
  reserve(count: number): Promise<number>;
  put(versions: Version[]): Promise<void>;
  /** Records a source as imported, once the import goes live. */
  credit(source: LastImport): void;
}

/** Takes everything, and stores nothing. */
export const DRY_STAGE: Stage = {
  reserve: async () => 0,
  put: async () => undefined,
  credit: () => undefined,
};

async function putBatch(db: Db, lease: ImportLease, versions: Version[]): Promise<void> {
  const replaced = versions.filter(({ isNew }) => !isNew).map(({ number }) => number);
  const rows = versions.map(({ number, venue, listings }) => ({
    number,
    addedBy: lease.importId,
    ...toColumns(venue),
    listings: encodeListings(listings),
  }));
  const insert = db.insertInto('venueVersions').values(rows).compile();
  await lease.write(async (trx) => {
    if (replaced.length > 0) {
      await trx
        .updateTable('venueVersions')
        .set({ replacedBy: lease.importId })
        .where('number', 'in', replaced)
        .where('replacedBy', 'is', null)
        .execute();
    }
    await trx.executeQuery(insert);
  });
}

function goLive(lease: ImportLease, changes: number, sources: LastImport[]): Promise<void> {
  return lease.write(async (trx) => {
    for (const source of sources) {
      await trx
        .insertInto('venueSources')
        .values(source)
        .onConflict((conflict) => conflict.column('name').doUpdateSet(source))
        .execute();
    }
    if (changes === 0) return;
    const revision = await nextRevision(trx);
    await trx.updateTable('venueState').set({ liveImport: lease.importId }).execute();
    await trx
      .insertInto('venueImports')
      .values({ id: lease.importId, revision, changes })
      .execute();
  });
}

interface StageOptions {
  onWait?: () => void;
  /** Called once the venues are live, before another import can begin. */
  onLive?: () => void;
  disk?: DataDisk;
}

/** Runs an import. All that it stages goes live at once when `work` ends, or never if it throws. */
export async function stageImport(
  db: Db,
  work: (stage: Stage) => Promise<void>,
  { onWait = () => undefined, onLive, disk }: StageOptions = {},
): Promise<void> {
  const needRoom = (venues: number): void =>
    disk && requireRoom(disk, venues * VENUE_BYTES + UNDOING_BYTES);
  const lease = await acquireImportLease(db, onWait);
  // Tidying that fails is done by the next import.
  const ignore = (): void => undefined;
  try {
    await discardUnfinished(lease);
    needRoom(0);
    let changes = 0;
    const sources: LastImport[] = [];
    await work({
      reserve(count) {
        needRoom(count);
        return lease.write((trx) => reserveNumbers(trx, count));
      },
      async put(versions) {
        for (let start = 0; start < versions.length; start += STAGE_BATCH_SIZE) {
          needRoom(STAGE_BATCH_SIZE);
          await putBatch(db, lease, versions.slice(start, start + STAGE_BATCH_SIZE));
        }
        changes += versions.length;
      },
      credit: (source) => sources.push(source),
    });
    await goLive(lease, changes, sources);
    onLive?.();
    await discardReplaced(lease).catch(ignore);
  } catch (error) {
    await discardUnfinished(lease).catch(ignore);
    if (isDiskFull(error)) await shrinkDatabase(db, lease, disk).catch(ignore);
    throw error;
  } finally {
    await lease.end().catch(ignore);
  }
}
