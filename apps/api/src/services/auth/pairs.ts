import type { Db, Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { AppError } from '@/services/app-error';
import { keyedHash } from './clients';
import { findSecrets } from './credentials';
import { hashPassword, saltOf } from './passwords';

/** What finds an account. Accounts may share an address, but never the whole pair. */
export interface Pair {
  email: string;
  passwordHash: string;
}

const SALT_BYTES = 16;

/**
 * All accounts on an address share a salt, so that one argon2 run tries them all. A free address
 * has a salt too, and always the same one, so that it is treated no differently.
 */
async function saltAt(db: Db, email: string): Promise<Buffer> {
  const derived = Buffer.from(await keyedHash(db, 'salt', email), 'base64url');
  const holder = await findSecrets(db, { email });
  return holder ? saltOf(holder.passwordHash) : derived.subarray(0, SALT_BYTES);
}

export async function hashPair(db: Db, email: string, password: string): Promise<Pair> {
  return { email, passwordHash: await hashPassword(password, await saltAt(db, email)) };
}

/** Call it before bringing an account to an address. */
export async function lockAddress(trx: Trx, { email, passwordHash }: Pair): Promise<void> {
  await lockNames(trx, `address:${email}`);
  // Accounts from before 0.3.0 have a random salt, which leaves the address with the last of them.
  if (!saltOf(passwordHash).equals(await saltAt(trx, email)))
    throw new AppError('unavailable', 'This did not go through. Try again.');
}
