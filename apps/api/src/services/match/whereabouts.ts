import type { LatLon } from '@pet-friends/core/distance';
import type { Db } from '@/db/database';

export function positionOf(row: { lat: number | null; lon: number | null }): LatLon | undefined {
  return row.lat === null || row.lon === null ? undefined : { lat: row.lat, lon: row.lon };
}

export async function readMatchArea(
  db: Db,
  memberId: string,
): Promise<{ centre: LatLon | undefined; radiusM: number }> {
  const row = await db
    .selectFrom('users')
    .select(['lat', 'lon', 'matchRadius'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { centre: positionOf(row), radiusM: row.matchRadius };
}
