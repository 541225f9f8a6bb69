import { hash, randomInt } from 'node:crypto';
import type { Db } from '@/db/database';
import { findSecrets, updateCredentials } from './credentials';

// Crockford's alphabet has no letters that can be mistaken for digits. 20 signs are 100 bits,
// too many to guess, so a fast hash is enough.
const SIGNS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Letter case, dashes and spaces do not count, and look-alikes are read as their digit. */
export function hashRecoveryCode(code: string): string {
  const signs = code
    .toUpperCase()
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0')
    .replace(/[^0-9A-Z]/g, '');
  return hash('sha256', signs, 'base64url');
}

/** The member's earlier code stops working. */
export async function issueRecoveryCode(db: Db, userId: string): Promise<string> {
  const signs = Array.from({ length: 20 }, () => SIGNS[randomInt(SIGNS.length)]).join('');
  const code = signs.replace(/.{5}(?!$)/g, '$&-');
  await updateCredentials(db, userId, { recoveryHash: hashRecoveryCode(code) });
  return code;
}

export async function isCurrentCode(db: Db, userId: string, code: string): Promise<boolean> {
  return (await findSecrets(db, { userId }))?.recoveryHash === hashRecoveryCode(code);
}
