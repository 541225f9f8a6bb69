import { hash, verify } from '@node-rs/argon2';
import type { NewSession, SignInFields } from '@pet-friends/contracts/auth';
import { takeTurn } from '@/db/dialect';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { createMember } from '@/services/members/create-member';
import { readOwnProfile } from '@/services/members/profiles';
import { openSession } from './sessions';

export async function signInOrRegister(
  context: Context,
  fields: SignInFields,
): Promise<NewSession> {
  const { db, now } = context;
  const known = await db
    .selectFrom('credentials')
    .select(['userId', 'passwordHash'])
    .where('email', '=', fields.email)
    .executeTakeFirst();
  if (known && !(await verify(known.passwordHash, fields.password))) {
    throw fieldError('password', 'This is not the password for this address.', 'unauthenticated');
  }
  const userId = known?.userId ?? (await register(context, fields));
  // Another request registered the address first, so the password must now match theirs.
  if (!userId) return signInOrRegister(context, fields);
  const token = await openSession(db, userId, now());
  return { token, user: await readOwnProfile(context, userId), isNew: !known };
}

async function register(
  { db, now }: Context,
  { email, password }: SignInFields,
): Promise<string | undefined> {
  const passwordHash = await hash(password);
  return db.transaction().execute(async (trx) => {
    await takeTurn(trx, `address:${email}`);
    if (
      await trx
        .selectFrom('credentials')
        .select('userId')
        .where('email', '=', email)
        .executeTakeFirst()
    ) {
      return undefined;
    }
    const userId = await createMember(trx, now());
    await trx.insertInto('credentials').values({ userId, email, passwordHash }).execute();
    return userId;
  });
}
