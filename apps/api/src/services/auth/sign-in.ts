import type { NewSession, SignInFields } from '@pet-friends/contracts/auth';
import type { Trx } from '@/db/database';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { createMember } from '@/services/members/write-members';
import { readOwnProfile } from '@/services/members/profiles';
import { isKnownClient, rememberClient } from './clients';
import { addCredentials, findSecrets } from './credentials';
import { deviceOf } from './devices';
import { hashPair, lockAddress, type Pair } from './pairs';
import { issueRecoveryCode } from './recovery-codes';
import { openSession, sessionIdOf } from './sessions';
import { chargeNewPair, throttledSignIn } from './throttle';

/** Where a call comes from. */
export interface Origin {
  client: string;
  userAgent: string | undefined;
}

/** Until the whole pair matches, each step is the same for a registered and an unknown address. */
export function signInOrJoin(
  context: Context,
  { email, password, create }: SignInFields,
  origin: Origin,
): Promise<NewSession> {
  const { client } = origin;
  return throttledSignIn(context, { client, email }, async (refusalForStrangers) => {
    const pair = await hashPair(context.db, email, password);
    const userId = (await findSecrets(context.db, pair))?.userId;
    if (refusalForStrangers && !(await isKnownClient(context, userId ?? '', client)))
      throw refusalForStrangers;
    if (userId) return enter(context, userId, pair, origin);
    if (create) return join(context, pair, origin);
    throw noSuchPair();
  });
}

function noSuchPair(): AppError {
  return new AppError('unauthenticated', 'No account has this address and this password.');
}

export async function startSession(
  context: Context,
  trx: Trx,
  userId: string,
  { client, userAgent }: Origin,
): Promise<Pick<NewSession, 'token' | 'user'>> {
  await rememberClient(trx, userId, client, context.now());
  const token = await openSession(trx, { userId, ...deviceOf(userAgent) }, context.now());
  context.knownSessions.remember(sessionIdOf(token), userId);
  return {
    token,
    user: await readOwnProfile({ ...context, db: trx }, userId),
  };
}

function enter(context: Context, userId: string, pair: Pair, origin: Origin): Promise<NewSession> {
  return withMembersLocked(context.db, [userId], async (trx) => {
    if ((await findSecrets(trx, pair))?.userId !== userId) throw noSuchPair();
    const session = await startSession(context, trx, userId, origin);
    return { ...session, isNew: false, recoveryCode: null };
  });
}

async function join(context: Context, pair: Pair, origin: Origin): Promise<NewSession> {
  await chargeNewPair(context, 'address', { client: origin.client, address: pair.email });
  const outcome = await context.db.transaction().execute(async (trx) => {
    await lockAddress(trx, pair);
    const madeMeanwhile = await findSecrets(trx, pair);
    if (madeMeanwhile) return madeMeanwhile;
    const userId = await createMember(trx, context.now());
    await addCredentials(trx, { userId, ...pair });
    const session = await startSession(context, trx, userId, origin);
    return { ...session, isNew: true, recoveryCode: await issueRecoveryCode(trx, userId) };
  });
  return 'token' in outcome ? outcome : enter(context, outcome.userId, pair, origin);
}
