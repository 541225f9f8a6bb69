import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { metresTo } from '@pet-friends/core/outline';
import { MINUTE_MS } from '@pet-friends/core/time';
import { WORST_ACCURACY_M, type Fix } from '@pet-friends/core/walk-filter';
import type { Stretch } from '@pet-friends/core/walk-measure';
import type { KnownVenue } from '@/lib/venues/known-venue';

/** Longer than a red light or a sniff. */
const SHORTEST_STOP_MS = 4 * MINUTE_MS;
/** How far the fixes of someone sitting still can stray. */
const STOP_RADIUS_M = 35;
const VENUE_REACH_M = 35;

function meanOf(fixes: Fix[]): LatLon {
  const mean = (side: keyof LatLon): number =>
    fixes.reduce((sum, fix) => sum + fix[side], 0) / fixes.length;
  return { lat: mean('lat'), lon: mean('lon') };
}

/** Where a walk stood still for a while, paused or not. */
export function stopsOf(stretches: Stretch[]): LatLon[] {
  const fixes = stretches.flatMap(({ points, endedAt }) => {
    const good = points.filter(({ accuracy = 0 }) => accuracy <= WORST_ACCURACY_M);
    // A phone that lies still may send no fixes.
    return [...good, ...good.slice(-1).map((last) => ({ ...last, t: endedAt }))];
  });
  const stays: { first: Fix; fixes: Fix[] }[] = [];
  for (const fix of fixes) {
    const stay = stays.at(-1);
    if (stay && metresBetween(stay.first, fix) <= STOP_RADIUS_M) stay.fixes.push(fix);
    else stays.push({ first: fix, fixes: [fix] });
  }
  return stays
    .filter(({ first, fixes }) => fixes.some(({ t }) => t - first.t >= SHORTEST_STOP_MS))
    .map((stay) => meanOf(stay.fixes));
}

/** The real venue that a stop was at. A café comes before the park that it stands in. */
export function venueAt(stop: LatLon, venues: KnownVenue[]): KnownVenue | undefined {
  const rank = (venue: KnownVenue): number =>
    metresTo(venue, stop) + (venue.category === 'park' ? VENUE_REACH_M : 0);
  return venues
    .filter((venue) => !venue.sample && metresTo(venue, stop) <= VENUE_REACH_M)
    .sort((a, b) => rank(a) - rank(b))[0];
}
