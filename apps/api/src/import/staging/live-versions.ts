import { setImmediate } from 'node:timers/promises';
import type { Db } from '@/db/database';
import { decodePlace } from '@/services/venues/place-format';
import { numberRanges } from '@/services/venues/read-venues';
import { decodeListings } from '../listings';
import type { Version } from './stage';

// Venues as the imports left them, without members' or moderators' edits.

const COLUMNS = ['number', 'place', 'listings'] as const;

function toVersion(row: { number: number; place: string; listings: string }): Version {
  const place = decodePlace(row.number, row.place);
  return { number: row.number, place, listings: decodeListings(row.listings, place), isNew: false };
}

export async function* readAllVersions(db: Db): AsyncGenerator<Version[]> {
  for await (const [first, last] of numberRanges(db)) {
    const rows = await db
      .selectFrom('venues')
      .select(COLUMNS)
      .where((eb) => eb.between('number', first, last))
      .execute();
    yield rows.map(toVersion);
    // SQLite answers at once, and the lease's heartbeat needs the event loop.
    await setImmediate();
  }
}

export async function readVersions(db: Db, numbers: number[]): Promise<Map<number, Version>> {
  if (numbers.length === 0) return new Map();
  const rows = await db
    .selectFrom('venues')
    .select(COLUMNS)
    .where('number', 'in', numbers)
    .execute();
  await setImmediate();
  return new Map(rows.map((row) => [row.number, toVersion(row)]));
}
