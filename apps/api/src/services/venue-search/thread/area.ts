import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { VenueArea } from '@pet-friends/contracts/venue-search';
import { venuesWhere } from '@pet-friends/core/criteria';
import type { LatLon } from '@pet-friends/core/distance';
import { AreaPacker } from '@pet-friends/core/venue-area';
import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import { takeBreaks, type Hit } from '@/search/venue-index';
import type { SearchContext } from './context';
import { kindWordsFor } from './kind-words';

/** The phone asks from the centre of a 1 km cell, and may stand in its corner. */
const AREA_RADIUS_M = DEFAULT_RADIUS_M + 720;
/** Beyond that, so that a village keeps its nearest vets and parks too. */
const LEAST_OF_A_CATEGORY = 40;
/** What a phone can store of several areas. Where there is more, the area reaches less far. */
const MOST_CHARACTERS = 560_000;

/** The distance within which nothing is missing, if this hit is the first to be left out. */
function reachBefore(hit: Hit | undefined, otherwise: number): number {
  return hit ? Math.max(0, Math.floor((hit.millimetres - 1) / 1000)) : otherwise;
}

/** The venues around a position, banned ones included, for the phone to search by itself. */
export async function readArea(
  { index }: SearchContext,
  { lat, lon, lang }: LatLon & { lang?: string },
  at: number,
): Promise<VenueArea> {
  const centre = { lat, lon };
  const breakIfDue = takeBreaks();
  const packer = new AreaPacker<KeptVenue>();
  const packed = new Set<number>();

  /** Returns the first for which there was no room. */
  async function pack(hits: Hit[]): Promise<Hit | undefined> {
    for (const hit of hits) {
      if (packer.characters > MOST_CHARACTERS) return hit;
      const venue = !packed.has(hit.number) && index.kept(hit, at);
      if (venue) packer.add(venue);
      packed.add(hit.number);
      await breakIfDue();
    }
    return undefined;
  }

  const nearestOfEach = VENUE_CATEGORIES.map((category) => {
    const around = { from: centre, radius: MAX_RADIUS_M, at };
    const criteria = venuesWhere(around, (traits) => traits.category === category);
    return { category, hits: index.nearest(criteria, LEAST_OF_A_CATEGORY + 1) };
  });
  const all = index.all(venuesWhere({ from: centre, radius: AREA_RADIUS_M, at }));
  const ownReaches: number[] = [];
  for (const { hits } of nearestOfEach) {
    const leftOut = await pack(hits.slice(0, LEAST_OF_A_CATEGORY));
    ownReaches.push(reachBefore(leftOut ?? hits[LEAST_OF_A_CATEGORY], MAX_RADIUS_M));
  }
  const leftOut = await pack(all.sort((a, b) => a.millimetres - b.millimetres));
  const reach = reachBefore(leftOut, AREA_RADIUS_M);
  const reaches = VENUE_CATEGORIES.map((one, at) => [one, Math.max(reach, ownReaches[at] ?? 0)]);
  return {
    centre,
    reachM: Object.fromEntries(reaches) as VenueArea['reachM'],
    kindWords: kindWordsFor(index.countryAround(centre, MAX_RADIUS_M), lang),
    packed: packer.finish(),
  };
}
