import { TIER_LIMITS } from '@pet-friends/core/tiers';
import type { Db } from '@/db/database';
import { AppError } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import { dogsInMatch, readDogRows, requireDog } from '@/services/dogs/read-dogs';

export async function requireOwnDogInMatch(db: Db, caller: Caller, dogId: string): Promise<void> {
  const dogs = await readDogRows(db, caller.id);
  const dog = requireDog(dogs, dogId);
  const inMatch = dogsInMatch(dogs, caller.tier);
  if (inMatch.includes(dog)) return;
  throw inMatch.length < TIER_LIMITS[caller.tier].dogs
    ? new AppError('forbidden', 'This dog is not taking part in Match.')
    : new AppError('dog_limit', 'Your plan has no room for this dog in Match. Pick it first.');
}
