import { randomUUID } from 'node:crypto';
import type { DogChanges, DogFields, OwnDog } from '@pet-friends/contracts/dogs';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { inBatches } from '@/db/batches';
import type { Trx } from '@/db/database';
import { toFlag } from '@/db/dialect';
import { AppError, fieldError } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import { chargeAddressCheck } from '@/services/auth/throttle';
import type { Context } from '@/services/context';
import { purgeDeletedMedia } from '@/services/media/purge';
import { holderOf, holdMedia, releaseMedia } from '@/services/media/uses';
import { withMembersLocked } from '@/services/member-lock';
import { refuseAddressInDog } from '@/services/members/own-address';
import { LIKE_BATCHES } from './erasure';
import { dogsInMatch, listDogs, readDogRows, requireDog, type DogRow } from './read-dogs';

/** Runs a change to a member's dogs under a lock, so that the dog limit is exact. */
async function changeDogs<Result>(
  context: Context,
  caller: Caller,
  change: (trx: Trx, dogs: DogRow[]) => Promise<Result>,
): Promise<Result> {
  const result = await withMembersLocked(context.db, [caller.id], async (trx) =>
    change(trx, await readDogRows(trx, caller.id)),
  );
  await purgeDeletedMedia(context, caller.id);
  return result;
}

function holdPhotos(trx: Trx, caller: Caller, dogId: string, keys: string[]): Promise<void> {
  return holdMedia(trx, {
    holderId: holderOf('dog', dogId),
    ownerId: caller.id,
    keys,
    type: 'photo',
    field: 'photoKeys',
  });
}

async function readOwnDog(trx: Trx, caller: Caller, id: string): Promise<OwnDog> {
  return requireDog(await listDogs(trx, caller.id, caller.tier), id);
}

export async function addDog(
  context: Context,
  caller: Caller,
  { id = randomUUID(), ...fields }: DogFields & { id?: string },
): Promise<OwnDog> {
  await chargeAddressCheck(context, caller.id, fields.name);
  return changeDogs(context, caller, async (trx, dogs) => {
    if (dogs.some((dog) => dog.id === id)) return readOwnDog(trx, caller, id);
    await refuseAddressInDog(trx, caller.id, fields);
    const limit = TIER_LIMITS[caller.tier].dogs;
    if (dogs.length >= limit) {
      throw new AppError('dog_limit', `Your plan allows ${limit} ${limit === 1 ? 'dog' : 'dogs'}.`);
    }
    await trx
      .insertInto('dogs')
      .values({
        ...fields,
        id,
        ownerId: caller.id,
        photoKeys: JSON.stringify(fields.photoKeys),
        isMatchActive: 1,
        createdAt: context.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => fieldError('id', 'This id is taken.', 'conflict'));
    await holdPhotos(trx, caller, id, fields.photoKeys);
    return { ...fields, id, isMatchActive: true };
  });
}

export async function updateDog(
  context: Context,
  caller: Caller,
  id: string,
  changes: DogChanges,
): Promise<OwnDog> {
  await chargeAddressCheck(context, caller.id, changes.name, changes.breed, changes.bio);
  return changeDogs(context, caller, async (trx, dogs) => {
    const dog = requireDog(dogs, id);
    const { photoKeys, isMatchActive, ...plain } = changes;
    await refuseAddressInDog(trx, caller.id, plain);
    if (photoKeys) await holdPhotos(trx, caller, id, photoKeys);
    if (isMatchActive) await makeRoomInMatch(trx, caller, dogs, dog);
    await trx
      .updateTable('dogs')
      .set({
        ...plain,
        photoKeys: photoKeys ? JSON.stringify(photoKeys) : dog.photoKeys,
        isMatchActive: isMatchActive === undefined ? dog.isMatchActive : toFlag(isMatchActive),
      })
      .where('id', '=', id)
      .execute();
    return readOwnDog(trx, caller, id);
  });
}

/** Picking a dog for Match takes out the others that the tier has no room for. */
async function makeRoomInMatch(
  trx: Trx,
  caller: Caller,
  dogs: DogRow[],
  picked: DogRow,
): Promise<void> {
  const others = dogs.filter((dog) => dog !== picked);
  const staying = dogsInMatch([{ ...picked, isMatchActive: 1 }, ...others], caller.tier);
  await trx
    .updateTable('dogs')
    .set({ isMatchActive: 0 })
    .where('ownerId', '=', caller.id)
    .where(
      'id',
      'not in',
      staying.map((dog) => dog.id),
    )
    .execute();
}

export async function removeDog(context: Context, caller: Caller, id: string): Promise<OwnDog> {
  for (const batch of LIKE_BATCHES) await inBatches(() => batch(context.db, caller.id, id));
  return changeDogs(context, caller, async (trx) => {
    const dog = await readOwnDog(trx, caller, id);
    await eraseDog(trx, id);
    return dog;
  });
}

/** Other tables say by their foreign keys what becomes of their rows. */
export async function eraseDog(trx: Trx, id: string): Promise<void> {
  await releaseMedia(trx, holderOf('dog', id));
  await trx.deleteFrom('dogs').where('id', '=', id).execute();
}
