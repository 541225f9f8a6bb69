import type { OutputOf } from '@pet-friends/contracts/declare';
import type { memberEndpoints } from '@pet-friends/contracts/members';
import type { Db } from '@/db/database';
import { AppError, fieldError } from '@/services/app-error';
import { compareWithAddress } from '@/services/auth/credentials';
import { chargeAddressCheck } from '@/services/auth/throttle';
import type { Context } from '@/services/context';

const STAFF_WORDS =
  /^(admin(istrator)?|mod(erator)?s?|support|staff|official|system|root|help(desk)?|team|deleted(user)?|petfriends(map)?)$/;
const STAFF_AT_AN_END =
  /^(admin|moderator|official|support|staff)[._]|[._](admin|moderator|official|support|staff)$|^pet[._]?friends/;

export function usernameTaken(): AppError {
  return fieldError('username', 'This username is taken.', 'username_taken');
}

export async function requireUsableUsername(
  db: Db,
  userId: string,
  username: string,
): Promise<void> {
  const member = await db
    .selectFrom('users')
    .select(['username', 'status'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (member.username === username) return;
  if (member.status === 'suspended')
    throw new AppError('suspended', 'Your account is suspended, so you cannot change your name.');
  if (STAFF_WORDS.test(username.replace(/[._\d]/g, '')) || STAFF_AT_AN_END.test(username))
    throw fieldError('username', 'This name is reserved, as it could pass for our staff.');
  if ((await compareWithAddress(db, userId, username)) === 'whole') {
    throw fieldError(
      'username',
      'This spells out your e-mail address, and every member would see it. Choose another name.',
    );
  }
}

export async function checkUsername(
  context: Context,
  userId: string,
  username: string,
): Promise<OutputOf<typeof memberEndpoints.checkUsername>> {
  await chargeAddressCheck(context, userId, username);
  return { reveals: await compareWithAddress(context.db, userId, username) };
}

/** For the operator's commands. */
export async function memberIdByUsername(db: Db, username: string): Promise<string> {
  const member = await db
    .selectFrom('users')
    .select('id')
    .where('username', '=', username.trim().toLowerCase())
    .executeTakeFirst();
  if (!member) throw new Error(`no member has the username ${JSON.stringify(username)}`);
  return member.id;
}
