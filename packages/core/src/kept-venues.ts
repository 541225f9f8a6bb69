import type { Criteria, VenueFinder } from './criteria';
import type { LatLon } from './distance';
import { inSeason, type Seasonal } from './in-season';
import { openStateAt, openStatusAt, type OpenStatus, type WeekHours } from './hours';
import type { KindWords } from './kind-words';
import { metresTo, type Outlined } from './outline';
import { attempt, understand, type Understood } from './run-search';
import { chooseLocation, parseAmong } from './search-location';
import type { VenueQuery, VenueTraits } from './venue-filters';
import { FOUND, matchText, wordlistOf, type VenueText } from './venue-text';

/** All that is needed to search for a venue without the server. */
export interface SearchableVenue extends Outlined, Seasonal, VenueText, VenueTraits {
  id: string;
  hours: WeekHours | null;
}

/** A venue as seen from one position at one time. */
export type Sighted<Venue> = Venue & { distanceM: number; open: OpenStatus };

function millimetresTo(venue: Outlined, from: LatLon): number {
  return Math.round(metresTo(venue, from) * 1000);
}

export function sight<Venue extends Outlined & Seasonal & Pick<SearchableVenue, 'hours'>>(
  venue: Venue,
  from: LatLon,
  at: number,
): Sighted<Venue> {
  const distanceM = Math.round(millimetresTo(venue, from) / 1000);
  return { ...inSeason(venue, at), distanceM, open: openStatusAt(venue, at) };
}

/** Follows criteria as the server's index does, by looking at every venue. */
export function finderOf<Venue extends SearchableVenue>(
  venues: readonly Venue[],
): VenueFinder<Sighted<Venue>> {
  function nearest(criteria: Criteria, limit: number): Sighted<Venue>[] {
    const { from, radius, at, readings, hoursPass } = criteria;
    const matches = readings && matchText(wordlistOf(venues), readings);
    if (readings && !matches) return [];
    return venues
      .flatMap((venue, row) => {
        const flags = (matches?.[row] ?? FOUND) & criteria.needs(inSeason(venue, at));
        const mm = flags === 0 ? Infinity : millimetresTo(venue, from);
        if (mm > radius * 1000) return [];
        const passes = !hoursPass || hoursPass(openStateAt(venue, at), venue, flags);
        return passes ? { venue, id: venue.id, mm } : [];
      })
      .sort((a, b) => a.mm - b.mm || a.id.length - b.id.length || (a.id < b.id ? -1 : 1))
      .slice(0, limit)
      .map(({ venue }) => sight(venue, from, at));
  }
  return { nearest };
}

export interface KeptAnswer<Venue> {
  venues: Sighted<Venue>[];
  closeMatches: boolean;
  understood: Understood[];
  furtherOff: Sighted<Venue>[];
}

/** Answers a query as `GET /venues` does, with every match. */
export function searchKept<Venue extends SearchableVenue>(
  kept: readonly Venue[],
  query: VenueQuery,
  kindWords?: KindWords,
): KeptAnswer<Venue> {
  const finder = finderOf(kept);
  const text = parseAmong(finder, query, kindWords);
  const location = chooseLocation(finder, query, text);
  const search = understand(finder, query, { ...text, location });
  let venues: Sighted<Venue>[] = [];
  const { closeMatches, furtherOff } = attempt(finder, search, (criteria) => {
    venues = finder.nearest(criteria, Infinity);
    return venues.length > 0;
  });
  return { venues, closeMatches, understood: search.understood, furtherOff };
}
