import type { MediaType } from '@pet-friends/contracts/media';
import type { Trx } from '@/db/database';
import { fieldError } from '@/services/app-error';

/** Phones choose the ids of posts and dogs, which must not be able to pass for another holder's. */
export function holderOf(kind: 'post' | 'dog', id: string): string {
  return `${kind}:${id}`;
}

interface Holding {
  holderId: string;
  ownerId: string;
  keys: string[];
  type: MediaType;
  /** The input field that a refusal names. */
  field: string;
}

/** Makes `keys` the files that a holder shows. Call `purgeDeletedMedia` after the commit. */
export async function holdMedia(
  trx: Trx,
  { holderId, ownerId, keys, type, field }: Holding,
): Promise<void> {
  if (new Set(keys).size < keys.length) throw fieldError(field, 'Attach each file only once.');
  if (keys.length > 0) {
    const files = await trx
      .updateTable('media')
      .set({ state: 'used' })
      .where('key', 'in', keys)
      .where('ownerId', '=', ownerId)
      .where('state', '!=', 'deleted')
      .returning('type')
      .execute();
    if (files.length < keys.length) {
      throw fieldError(field, 'A file is not among your uploads. Upload it again.', 'media_gone');
    }
    if (files.some((file) => file.type !== type))
      throw fieldError(field, `Attach only ${type}s here.`);
    await trx
      .insertInto('mediaUses')
      .values(keys.map((key) => ({ holderId, key })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await releaseMedia(trx, holderId, keys);
}

/** A file that nothing shows any more stops being served. Call `purgeDeletedMedia` after the commit. */
export async function releaseMedia(
  trx: Trx,
  holderId: string,
  except: string[] = [],
): Promise<void> {
  const released = await trx
    .deleteFrom('mediaUses')
    .where('holderId', '=', holderId)
    .$if(except.length > 0, (query) => query.where('key', 'not in', except))
    .returning('key')
    .execute();
  if (released.length === 0) return;
  await trx
    .updateTable('media')
    .set({ state: 'deleted' })
    .where(
      'key',
      'in',
      released.map(({ key }) => key),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('mediaUses').select('key').whereRef('mediaUses.key', '=', 'media.key')),
      ),
    )
    .execute();
}
