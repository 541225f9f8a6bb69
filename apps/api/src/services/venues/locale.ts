import type { LatLon } from '@pet-friends/core/distance';
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import { nearestTown } from '@/services/cities/nearest-town';
import type { Locale } from './stored-venue';

// The library would otherwise keep every piece of border that it has read.
setCache({ store: new LRUCache({ max: 2000 }) as unknown as Map<string, unknown> });

export function timeZoneAt({ lat, lon }: LatLon): string {
  return find(lat, lon)[0] ?? 'Etc/GMT';
}

/** Zones follow borders exactly, so the nearest town on the same clock is in the same country. */
export function localeAt(position: LatLon): Locale {
  const timeZone = timeZoneAt(position);
  const town = timeZone.startsWith('Etc/') ? undefined : nearestTown(position, timeZone);
  return { timeZone, country: town?.country ?? null, region: town?.regionCode ?? null };
}
