import type { Access } from '@pet-friends/contracts/declare';
import type { Tier } from '@pet-friends/core/tiers';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { SUBSCRIPTION_COLUMNS, subscriptionOf } from '@/services/members/subscription';
import { noteUse, SESSION_LIFE_MS, sessionIdOf } from './sessions';

/** The signed-in member behind a request or an event. */
export interface Caller {
  id: string;
  sessionId: string;
  /** The tier in force now, with expiry and renewal applied. */
  tier: Tier;
  timeZone: string;
}

function signInRequired(): AppError {
  return new AppError('unauthenticated', 'Sign in to continue.');
}

export function sessionFromToken(token: unknown): string {
  if (typeof token !== 'string' || token === '') throw signInRequired();
  return sessionIdOf(token);
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
}

/** Reads the member afresh, so that a suspension holds from the next call on, on sockets too. */
export async function admit(
  context: Context,
  sessionId: string,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const { db, now } = context;
  const member = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'role', 'status', 'timeZone', 'lastUsedAt', ...SUBSCRIPTION_COLUMNS])
    .where('tokenHash', '=', sessionId)
    .where('lastUsedAt', '>', now() - SESSION_LIFE_MS)
    .executeTakeFirst();
  if (!member || member.status === 'deleted') throw signInRequired();
  noteUse(context, sessionId, member.lastUsedAt);
  if (access === 'moderator' && member.role !== 'moderator') {
    throw new AppError('forbidden', 'Only moderators can do this.');
  }
  if ((access === 'active' || access === 'moderator') && member.status === 'suspended') {
    throw new AppError('suspended', 'Your account is suspended, so you cannot do this.');
  }
  return {
    id: member.id,
    sessionId,
    tier: subscriptionOf(member, now()).tier,
    timeZone: member.timeZone,
  };
}
