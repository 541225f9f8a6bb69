import type { Db } from '@/db/database';

export interface LastImport {
  /** The source's name, which is usually a file's. */
  name: string;
  importedAt: number;
  /** How many venues it listed. */
  venueCount: number;
}

/** Undefined while no file has been imported. Samples do not count. */
export function readLastImport(db: Db): Promise<LastImport | undefined> {
  return db
    .selectFrom('venueSources')
    .selectAll()
    .orderBy('importedAt', 'desc')
    .orderBy('venueCount', 'desc')
    .limit(1)
    .executeTakeFirst();
}
