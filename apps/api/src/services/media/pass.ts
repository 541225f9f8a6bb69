import { createHmac } from 'node:crypto';
import { HOUR_MS } from '@pet-friends/core/time';
import type { Caller } from '@/services/auth/access';
import { sessionIdOf } from '@/services/auth/sessions';
import type { Context } from '@/services/context';

// An image or video element sends no bearer header, so a file's address can carry a pass instead.
// It is signed with its session's hash, so it ends with the session, and opens nothing but files.

function passFor(memberId: string, sessionId: string, at: number): string {
  const hour = String(Math.floor(at / HOUR_MS));
  return `${memberId}.${createHmac('sha256', sessionId).update(hour).digest('base64url')}`;
}

export function issuePass({ now }: Context, { id, sessionId }: Caller): { pass: string } {
  return { pass: passFor(id, sessionId, now()) };
}

/** The session that a pass of this hour or the last was issued to. */
export async function sessionOfPass(
  { db, now }: Context,
  pass: string,
): Promise<string | undefined> {
  const [memberId = ''] = /^[\w-]*/.exec(pass) ?? [];
  const sessions = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', memberId)
    .execute();
  // Hashes are compared, so that the time that this takes says nothing of the right pass.
  const given = sessionIdOf(pass);
  return sessions.find(({ tokenHash }) =>
    [now(), now() - HOUR_MS].some((at) => sessionIdOf(passFor(memberId, tokenHash, at)) === given),
  )?.tokenHash;
}
