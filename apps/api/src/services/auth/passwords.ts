import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they spell an accented letter, hence the normal form.

/** Accounts are looked up by their hash, so a change here would hide every one of them. */
const ARGON2ID_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string, salt?: Buffer): Promise<string> {
  return hash(password.normalize('NFKC'), { ...ARGON2ID_COST, salt });
}

export function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

/** A hash reads `$argon2id$version$cost$salt$digest`. */
export function saltOf(passwordHash: string): Buffer {
  return Buffer.from(passwordHash.split('$')[4] ?? '', 'base64');
}
