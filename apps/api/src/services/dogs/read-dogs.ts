import type { OwnDog, PublicDog } from '@pet-friends/contracts/dogs';
import { TIER_LIMITS, type Tier } from '@pet-friends/core/tiers';
import type { Selectable } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';

export type DogRow = Selectable<Tables['dogs']>;

export function toPublicDog(row: DogRow): PublicDog {
  const { id, name, breed, birthDate, size, energy, bio } = row;
  return {
    id,
    name,
    breed,
    birthDate,
    size,
    energy,
    bio,
    photoKeys: JSON.parse(row.photoKeys) as string[],
  };
}

export function readDogRows(db: Db, ownerId: string): Promise<DogRow[]> {
  return db
    .selectFrom('dogs')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function requireDog<Found extends { id: string }>(dogs: Found[], id: string): Found {
  const dog = dogs.find((candidate) => candidate.id === id);
  if (!dog) throw notFound('dog');
  return dog;
}

/** After a downgrade all dogs stay, but only as many as the tier allows take part in Match. */
export function dogsInMatch(oldestFirst: DogRow[], tier: Tier): DogRow[] {
  return oldestFirst.filter((dog) => dog.isMatchActive === 1).slice(0, TIER_LIMITS[tier].dogs);
}

export async function listDogs(db: Db, ownerId: string, tier: Tier): Promise<OwnDog[]> {
  const rows = await readDogRows(db, ownerId);
  const inMatch = dogsInMatch(rows, tier);
  return rows.map((row) => ({ ...toPublicDog(row), isMatchActive: inMatch.includes(row) }));
}
