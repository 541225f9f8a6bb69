import type { City } from '@pet-friends/contracts/cities';
import type { LatLon } from '@pet-friends/core/distance';
import type { SuggestedLocation } from '@pet-friends/core/search-location';
import type { VenueChange } from '@/search/packed-venue';
import type { VenueIndex } from '@/search/venue-index';

/** What the search thread may ask of the server's. */
export interface ServerCalls {
  /** The next page of the update in progress, or nothing after its last. */
  nextChanges(): Promise<VenueChange[] | undefined>;
  suggestLocations(query: LatLon & { q: string }): Promise<SuggestedLocation[]>;
  timeZoneAt(position: LatLon): Promise<string>;
  citiesAround(centre: LatLon, metres: number): Promise<City[]>;
}

export interface SearchContext {
  index: VenueIndex;
  server: ServerCalls;
  closing: AbortSignal;
}
