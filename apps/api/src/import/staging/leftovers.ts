import type { ImportLease } from './lease';

const BATCH_SIZE = 500;

async function repeatWhileFull(batch: () => Promise<bigint>): Promise<void> {
  while ((await batch()) >= BATCH_SIZE);
}

function deleteVersions(
  lease: ImportLease,
  column: 'addedBy' | 'replacedBy',
  comparison: '>' | '<=',
  importId: number,
): Promise<void> {
  return repeatWhileFull(() =>
    lease.write(async (trx) => {
      const batch = trx
        .selectFrom('venueVersions')
        .select(['number', 'addedBy'])
        .where(column, comparison, importId)
        .limit(BATCH_SIZE)
        .$asTuple('number', 'addedBy');
      const result = await trx
        .deleteFrom('venueVersions')
        .where((eb) => eb(eb.refTuple('number', 'addedBy'), 'in', batch))
        .executeTakeFirstOrThrow();
      return result.numDeletedRows;
    }),
  );
}

/** Undoes what failed or killed imports staged, which would otherwise go live with this one. */
export async function discardUnfinished(lease: ImportLease): Promise<void> {
  await deleteVersions(lease, 'addedBy', '>', lease.liveImport);
  await repeatWhileFull(() =>
    lease.write(async (trx) => {
      const batch = trx
        .selectFrom('venueVersions')
        .select(['number', 'addedBy'])
        .where('replacedBy', '>', lease.liveImport)
        .limit(BATCH_SIZE)
        .$asTuple('number', 'addedBy');
      const result = await trx
        .updateTable('venueVersions')
        .set({ replacedBy: null })
        .where((eb) => eb(eb.refTuple('number', 'addedBy'), 'in', batch))
        .executeTakeFirstOrThrow();
      return result.numUpdatedRows;
    }),
  );
}

/** Frees the versions that live imports have replaced. */
export function discardReplaced(lease: ImportLease): Promise<void> {
  return deleteVersions(lease, 'replacedBy', '<=', lease.importId);
}
