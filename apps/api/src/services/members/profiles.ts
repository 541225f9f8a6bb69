import type { City } from '@pet-friends/contracts/cities';
import type { OwnProfile, ProfileChanges, PublicProfile } from '@pet-friends/contracts/members';
import { snapToGrid } from '@pet-friends/core/grid';
import { toIsoOrNull } from '@pet-friends/core/time';
import { isUniqueViolation } from '@/db/dialect';
import { fieldError, notFound } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import { findCity } from '@/services/cities/city-list';
import { chargeAddressCheck } from '@/services/auth/throttle';
import type { Context } from '@/services/context';
import { listDogs } from '@/services/dogs/read-dogs';
import { notBlocked } from '@/services/member-filters';
import { SUBSCRIPTION_COLUMNS, subscriptionOf } from './subscription';
import { requireUsableUsername, usernameTaken } from './usernames';

export async function readOwnProfile({ db, now }: Context, id: string): Promise<OwnProfile> {
  const row = await db
    .selectFrom('users')
    .select([
      'username',
      'city',
      'timeZone',
      'matchRadius',
      'role',
      'status',
      ...SUBSCRIPTION_COLUMNS,
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const subscription = subscriptionOf(row, now());
  return {
    id,
    username: row.username,
    city: row.city === null ? null : (JSON.parse(row.city) as City),
    timeZone: row.timeZone,
    matchRadius: row.matchRadius,
    tier: subscription.tier,
    tierExpiresAt: toIsoOrNull(subscription.expiresAt),
    tierRenews: subscription.renews,
    role: row.role,
    suspended: row.status === 'suspended',
    dogs: await listDogs(db, id, subscription.tier),
  };
}

export async function readPublicProfile(
  { db }: Context,
  viewerId: string,
  id: string,
): Promise<PublicProfile> {
  const member = await db
    .selectFrom('users')
    .select(['id', 'username', 'tier'])
    .where('id', '=', id)
    .where('status', '!=', 'deleted')
    .where(notBlocked(viewerId, 'users.id'))
    .executeTakeFirst();
  if (!member) throw notFound('member');
  return { id, username: member.username, dogs: await listDogs(db, id, member.tier) };
}

export async function updateOwnProfile(
  context: Context,
  caller: Caller,
  changes: ProfileChanges,
): Promise<OwnProfile> {
  const { cityId, lat, lon, ...plain } = changes;
  await chargeAddressCheck(context, caller.id, plain.username);
  if (plain.username !== undefined)
    await requireUsableUsername(context.db, caller.id, plain.username);
  const city = cityId === undefined ? undefined : findCity(cityId);
  if (cityId !== undefined && !city) throw fieldError('cityId', 'Choose a city from the list.');
  const position = lat !== undefined && lon !== undefined ? { lat, lon } : city;
  const columns = {
    ...plain,
    ...(city && { city: JSON.stringify(city) }),
    ...(position && snapToGrid(position)),
  };
  try {
    if (Object.keys(columns).length > 0) {
      await context.db.updateTable('users').set(columns).where('id', '=', caller.id).execute();
    }
  } catch (error) {
    throw isUniqueViolation(error) ? usernameTaken() : error;
  }
  return readOwnProfile(context, caller.id);
}
