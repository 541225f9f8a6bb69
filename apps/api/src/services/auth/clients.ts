import { createHmac } from 'node:crypto';
import { DAY_MS } from '@pet-friends/core/time';
import ipaddr from 'ipaddr.js';
import type { Db, Trx } from '@/db/database';
import type { Context } from '@/services/context';

export const KNOWN_CLIENT_LIFE_MS = 90 * DAY_MS;

/** One IPv6 customer holds a whole /64, so all of it is one client. */
export function networkOf(client: string): string {
  if (!ipaddr.isValid(client)) return client;
  const address = ipaddr.process(client);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Lets a throttle recognise an address or a client without storing it. */
export async function keyedHash(db: Db, ...parts: string[]): Promise<string> {
  const key = await db
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', 'throttleKey')
    .executeTakeFirstOrThrow();
  return createHmac('sha256', key.value).update(JSON.stringify(parts)).digest('base64url');
}

export async function rememberClient(
  trx: Trx,
  userId: string,
  client: string,
  now: number,
): Promise<void> {
  const clientHash = await keyedHash(trx, userId, networkOf(client));
  await trx
    .insertInto('knownClients')
    .values({ userId, clientHash, seenAt: now })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'clientHash']).doUpdateSet({ seenAt: now }),
    )
    .execute();
}

export async function isKnownClient(
  { db, now }: Context,
  userId: string,
  client: string,
): Promise<boolean> {
  const known = await db
    .selectFrom('knownClients')
    .select('seenAt')
    .where('userId', '=', userId)
    .where('clientHash', '=', await keyedHash(db, userId, networkOf(client)))
    .executeTakeFirst();
  return known !== undefined && known.seenAt > now() - KNOWN_CLIENT_LIFE_MS;
}

export async function forgetClients(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('knownClients').where('userId', '=', userId).execute();
}
