import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { useState } from 'react';
import { useVenueFilters } from '@/hooks/venues/use-venue-filters';
import { areaAbout, type MapArea } from '@/lib/map/geometry';
import { useMapVenues, type MapVenues } from './use-map-venues';

const LEAST_RADIUS_M = 300;

interface Wandering {
  /** The distance filter at the time. Choosing another brings the map home. */
  radius: number;
  inView: MapArea;
  searched: MapArea | undefined;
}

export interface MapSearch extends MapVenues {
  /** Centred on home, and just wide enough for the places found there. */
  homeArea: MapArea;
  steering: { hasMoved: boolean; onMove: (inView: MapArea | null) => void };
  /** Set while the map shows an area that has not been searched. */
  searchHere: (() => void) | undefined;
}

/** Searches around home with Discover's filters, and then wherever the member asks. */
export function useMapSearch(home: LatLon): MapSearch {
  const { radius } = useVenueFilters();
  const [latest, setLatest] = useState<Wandering>();
  if (latest && latest.radius !== radius) setLatest(undefined);
  const { inView, searched } = latest ?? {};

  const found = useMapVenues(
    searched?.centre ?? home,
    searched ? Math.min(MAX_RADIUS_M, Math.ceil(searched.radiusM)) : radius,
  );
  // A card's distance is from the member, not from the middle of the map.
  const venues = found.venues.map((venue): ListedVenue => ({
    ...venue,
    distanceM: Math.round(metresBetween(home, venue)),
  }));
  const nearby = venues.filter(({ distanceM }) => distanceM <= radius);

  return {
    ...found,
    venues,
    homeArea: areaAbout(home, nearby, nearby.length > 0 ? LEAST_RADIUS_M : radius),
    steering: {
      hasMoved: inView !== undefined,
      onMove: (area) => setLatest(area ? { radius, inView: area, searched } : undefined),
    },
    searchHere:
      inView && inView !== searched
        ? () => setLatest({ radius, inView, searched: inView })
        : undefined,
  };
}
