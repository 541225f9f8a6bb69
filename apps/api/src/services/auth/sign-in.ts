import type { NewSession, SignInFields } from '@pet-friends/contracts/auth';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { createMember } from '@/services/members/create-member';
import { readOwnProfile } from '@/services/members/profiles';
import { isKnownClient, networkOf, rememberClient } from './clients';
import { addCredentials, findSecrets, type Secrets } from './credentials';
import { hashPassword, passwordMatches } from './passwords';
import { issueRecoveryCode } from './recovery-codes';
import { openSession } from './sessions';
import { chargeNewAddress, throttled } from './throttle';

export async function signInOrRegister(
  context: Context,
  fields: SignInFields,
  client: string,
): Promise<NewSession> {
  const known = await findSecrets(context.db, { email: fields.email });
  // A client that has signed in before has a delay of its own, which strangers cannot run up.
  const isKnown = known && (await isKnownClient(context, known.userId, client));
  const target = ['sign-in', fields.email, isKnown ? networkOf(client) : 'any client'];
  const session = await throttled(context, { client, target }, () =>
    known ? signIn(context, known, fields, client) : register(context, fields, client),
  );
  // The account came, went or changed while the password was being hashed.
  return session ?? signInOrRegister(context, fields, client);
}

export async function startSession(
  context: Context,
  trx: Trx,
  userId: string,
  client: string,
): Promise<Pick<NewSession, 'token' | 'user'>> {
  await rememberClient(trx, userId, client, context.now());
  return {
    token: await openSession(trx, userId, context.now()),
    user: await readOwnProfile({ ...context, db: trx }, userId),
  };
}

async function signIn(
  context: Context,
  { userId, passwordHash }: Secrets,
  { email, password }: SignInFields,
  client: string,
): Promise<NewSession | undefined> {
  if (!(await passwordMatches(passwordHash, password))) {
    throw fieldError('password', 'This is not the password for this address.', 'unauthenticated');
  }
  return withMembersLocked(context.db, [userId], async (trx) => {
    if ((await findSecrets(trx, { email }))?.passwordHash !== passwordHash) return undefined;
    const session = await startSession(context, trx, userId, client);
    return { ...session, isNew: false, recoveryCode: null };
  });
}

async function register(
  context: Context,
  { email, password }: SignInFields,
  client: string,
): Promise<NewSession | undefined> {
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (trx) => {
    await lockNames(trx, `address:${email}`);
    if (await findSecrets(trx, { email })) return undefined;
    await chargeNewAddress(context, trx, client);
    const userId = await createMember(trx, context.now());
    await addCredentials(trx, { userId, email, passwordHash });
    const session = await startSession(context, trx, userId, client);
    return { ...session, isNew: true, recoveryCode: await issueRecoveryCode(trx, userId) };
  });
}
