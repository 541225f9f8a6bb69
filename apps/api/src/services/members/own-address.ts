import { ADDRESS_IN_DOG_TEXT, type DogFields } from '@pet-friends/contracts/dogs';
import { containsEmailAddress, maskEmailAddresses } from '@pet-friends/core/email-address';
import { addressFinder, addressInUsername } from '@pet-friends/core/own-address';
import type { Db } from '@/db/database';
import { fieldError } from '@/services/app-error';
import { ownAddressFinder } from '@/services/auth/credentials';
import { readDogRows } from '@/services/dogs/read-dogs';

const DOG_TEXTS = ['name', 'breed', 'bio'] as const;

export async function refuseAddressInDog(
  db: Db,
  ownerId: string,
  dog: Partial<DogFields>,
): Promise<void> {
  const spellsOwn = await ownAddressFinder(db, ownerId);
  const field = DOG_TEXTS.find((name) => spellsOwn(dog[name] ?? ''));
  if (field) throw fieldError(field, ADDRESS_IN_DOG_TEXT);
}

/** For a change of address: the profile was checked against the old one only. */
export async function refuseAddressOnProfile(db: Db, userId: string, email: string): Promise<void> {
  const { username } = await db
    .selectFrom('users')
    .select('username')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (username !== null && addressInUsername(username, email) === 'whole')
    throw fieldError('email', 'Your username spells out this address. Change the username first.');
  const dogs = await readDogRows(db, userId);
  if (dogs.flatMap((dog) => DOG_TEXTS.map((name) => dog[name])).some(addressFinder(email)))
    throw fieldError('email', 'Your dog’s profile spells out this address. Take it out first.');
}

/** For what a member writes to moderators: hides any address, and their own in any spelling. */
export async function addressMaskFor(db: Db, writerId: string): Promise<(text: string) => string> {
  const spellsOwn = await ownAddressFinder(db, writerId);
  return (text) =>
    maskEmailAddresses(text, (part) => containsEmailAddress(part) || spellsOwn(part));
}
