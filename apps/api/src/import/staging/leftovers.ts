import type { ImportTurn } from './turn';

const BATCH_SIZE = 500;

async function repeatWhileFull(batch: () => Promise<bigint>): Promise<void> {
  while ((await batch()) >= BATCH_SIZE);
}

function deleteVersions(
  turn: ImportTurn,
  column: 'addedBy' | 'replacedBy',
  comparison: '>' | '<=',
  importId: number,
): Promise<void> {
  return repeatWhileFull(() =>
    turn.write(async (trx) => {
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
export async function discardUnfinished(turn: ImportTurn): Promise<void> {
  await deleteVersions(turn, 'addedBy', '>', turn.liveImport);
  await repeatWhileFull(() =>
    turn.write(async (trx) => {
      const batch = trx
        .selectFrom('venueVersions')
        .select(['number', 'addedBy'])
        .where('replacedBy', '>', turn.liveImport)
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
export function discardReplaced(turn: ImportTurn): Promise<void> {
  return deleteVersions(turn, 'replacedBy', '<=', turn.importId);
}
