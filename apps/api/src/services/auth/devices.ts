import type { Device } from '@pet-friends/contracts/auth';
import { toIso } from '@pet-friends/core/time';
import Bowser from 'bowser';
import type { Context } from '@/services/context';
import type { Caller } from './access';
import { endSessions, SESSION_LIFE_MS } from './sessions';

const BROWSERS = new Set(Object.values(Bowser.BROWSER_MAP));
const LONGEST_USER_AGENT = 400;

/** Only names from fixed lists are kept, never the header's own text. */
export function deviceOf(userAgent: string | undefined): Pick<Device, 'browser' | 'system'> {
  const header = userAgent?.slice(0, LONGEST_USER_AGENT) || 'none';
  // The phone app calls through its system's own HTTP library.
  if (header.startsWith('okhttp/')) return { browser: null, system: 'Android' };
  if (header.includes(' CFNetwork/')) return { browser: null, system: 'iOS' };
  const { browser, os } = Bowser.parse(header);
  const name = browser.name ?? '';
  return { browser: BROWSERS.has(name) ? name : null, system: os.name ?? null };
}

/** This device first, then the most lately used. */
export async function listDevices({ db, now }: Context, caller: Caller): Promise<Device[]> {
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', caller.id)
    .where('lastUsedAt', '>', now() - SESSION_LIFE_MS)
    .orderBy((by) => by('tokenHash', '=', caller.sessionId), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows.map(({ tokenHash, browser, system, createdAt, lastUsedAt }) => ({
    id: tokenHash,
    browser,
    system,
    signedInAt: toIso(createdAt),
    lastUsedAt: toIso(Math.min(lastUsedAt, now())),
    isThisOne: tokenHash === caller.sessionId,
  }));
}

/** A device that is signed out already, or is not the caller's, is left as it is. */
export async function signOutDevice(
  { db, live }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  live.dropSessions(await endSessions(db, caller.id, { only: id }));
}

export async function signOutOtherDevices({ db, live }: Context, caller: Caller): Promise<void> {
  live.dropSessions(await endSessions(db, caller.id, { except: caller.sessionId }));
}
