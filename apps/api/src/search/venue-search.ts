import type { Logger } from 'pino';
import type { Db } from '@/db/database';

export interface VenueSearch {
  /** Takes in the venue changes committed so far. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

export async function openVenueSearch(_parts: {
  db: Db;
  log: Logger;
  now: () => number;
}): Promise<VenueSearch> {
  return { catchUp: async () => undefined, close: async () => undefined };
}
