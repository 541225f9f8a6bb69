import { metresBetween, type LatLon } from './distance';
import { openStatusAt, type OpenStatus, type WeekHours } from './hours';
import { readingsOf } from './search-words';
import { hoursPass, traitsPass, type VenueQuery, type VenueTraits } from './venue-filters';
import { VENUE_CATEGORIES, type VenueCategory } from './venue-kinds';
import { kindOf, matchText, wordsOfVenue, type VenueText, type VenueWords } from './venue-text';

/** All that is needed to search for a place without the server. */
export interface SearchablePlace extends LatLon, VenueText, VenueTraits {
  id: string;
  isDogPark: boolean;
  timeZone: string;
  hours: WeekHours | null;
}

/** A place as seen from one position at one time. */
export type Sighted<Place> = Place & { distanceM: number; open: OpenStatus };

export function sight<Place extends LatLon & Pick<SearchablePlace, 'hours' | 'timeZone'>>(
  place: Place,
  from: LatLon,
  at: number,
): Sighted<Place> {
  const distanceM = Math.round(metresBetween(from, place));
  return { ...place, distanceM, open: openStatusAt(place, at) };
}

/** Lists go by whole millimetres, and then by id. */
export function nearestFirst<Place extends LatLon & { id: string }>(
  places: readonly Place[],
  from: LatLon,
  radius: number,
): Place[] {
  return places
    .map((place) => ({ place, id: place.id, mm: Math.round(metresBetween(from, place) * 1000) }))
    .filter(({ mm }) => mm <= radius * 1000)
    .sort((a, b) => a.mm - b.mm || a.id.length - b.id.length || (a.id < b.id ? -1 : 1))
    .map(({ place }) => place);
}

const knownWords = new WeakMap<VenueText, VenueWords>();

function wordsOf(place: VenueText): VenueWords {
  const words = knownWords.get(place) ?? wordsOfVenue(place);
  knownWords.set(place, words);
  return words;
}

/** Answers a query as the server does, by looking at every place. */
export function searchPlaces<Place extends SearchablePlace>(
  places: readonly Place[],
  query: VenueQuery,
): { venues: Sighted<Place>[]; closeMatches: boolean } {
  const readings = readingsOf(query.q ?? '');
  const passing = places.filter((place) => traitsPass(query, place));
  const nearby = nearestFirst(passing, query, query.radius);
  const list = (isForgiving: boolean): Sighted<Place>[] =>
    nearby
      .filter((place) => {
        const match =
          readings.length > 0
            ? matchText(readings, wordsOf(place), kindOf(place), isForgiving)
            : 'other';
        return match === 'name' || (match === 'other' && place.dogPolicy !== 'no');
      })
      .map((place) => sight(place, query, query.at))
      .filter(({ open }) => hoursPass(query, open.state));

  const asTyped = list(false);
  const close = asTyped.length === 0 ? list(true) : [];
  return { venues: close.length > 0 ? close : asTyped, closeMatches: close.length > 0 };
}

export interface AreaReach {
  centre: LatLon;
  /** For each category, the distance from the centre within which no place is missing. */
  reachM: Record<VenueCategory, number>;
}

/** How far from a position a fetched area knows every place of these categories (none: all). */
export function reachFrom(
  { centre, reachM }: AreaReach,
  position: LatLon,
  categories: readonly VenueCategory[] = [],
): number {
  const reaches = (categories.length > 0 ? categories : VENUE_CATEGORIES).map((one) => reachM[one]);
  return Math.max(0, Math.floor(Math.min(...reaches) - metresBetween(centre, position)));
}
