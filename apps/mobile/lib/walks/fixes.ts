import type { Fix } from '@pet-friends/core/walk-filter';

/** How far the device reports positions: also off the screen, only on it, or not at all. */
export type FeedReach = 'background' | 'foreground' | 'none';
export type FixListener = (fixes: Fix[]) => Promise<void>;

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

/** To about 10 cm, which halves what is stored and sent. */
function rounded(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function toFixes(readings: Reading[]): Fix[] {
  return readings
    .filter(({ coords }) => (coords.accuracy ?? 0) >= 0) // iOS marks a void reading as negative.
    .map(({ coords, timestamp }) => ({
      lat: rounded(coords.latitude),
      lon: rounded(coords.longitude),
      t: Math.round(timestamp),
      accuracy: coords.accuracy === null ? undefined : Math.ceil(coords.accuracy),
    }));
}
