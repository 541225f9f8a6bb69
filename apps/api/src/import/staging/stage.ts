import type { Db } from '@/db/database';
import type { ImportedVenue } from '@/services/venues/stored-venue';
import { toColumns } from '@/services/venues/venue-columns';
import { nextRevision, reserveNumbers } from '@/services/venues/write-venues';
import { encodeListings, type Listing } from '../listings';
import { discardReplaced, discardUnfinished } from './leftovers';
import { acquireImportLease, type ImportLease } from './lease';

/** Rows in one transaction: few enough that a member's write waits only milliseconds. */
export const STAGE_BATCH_SIZE = 500;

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
}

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

function goLive(lease: ImportLease, changes: number): Promise<void> {
  return lease.write(async (trx) => {
    const revision = await nextRevision(trx);
    await trx.updateTable('venueState').set({ liveImport: lease.importId }).execute();
    await trx
      .insertInto('venueImports')
      .values({ id: lease.importId, revision, changes })
      .execute();
  });
}

/** Runs an import. All that it stages goes live at once when `work` ends, or never if it throws. */
export async function stageImport(
  db: Db,
  work: (stage: Stage) => Promise<void>,
  onWait: () => void = () => undefined,
): Promise<void> {
  const lease = await acquireImportLease(db, onWait);
  try {
    await discardUnfinished(lease);
    let changes = 0;
    await work({
      reserve: (count) => lease.write((trx) => reserveNumbers(trx, count)),
      async put(versions) {
        for (let start = 0; start < versions.length; start += STAGE_BATCH_SIZE) {
          await putBatch(db, lease, versions.slice(start, start + STAGE_BATCH_SIZE));
        }
        changes += versions.length;
      },
    });
    if (changes > 0) await goLive(lease, changes);
    await discardReplaced(lease);
  } finally {
    await lease.end();
  }
}
