import {
  venueSearchEndpoints as endpoints,
  type ListedVenue,
} from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { searchKept } from '@pet-friends/core/kept-venues';
import type { MapView } from '@pet-friends/core/pin-grid';
import { mapOfKept, type VenueMap } from '@pet-friends/core/venue-map';
import type { AskedSearch } from '@/hooks/venues/use-search-query';
import { useVenueSearch, type VenueSearch } from '@/hooks/venues/use-venue-search';
import { callApi } from '@/lib/api/call-api';
import { boxInView, type Viewport } from '@/lib/map/camera';
import { MARGIN, PIN_GAP } from '@/lib/map/crowding';
import { areaAbout, type MapArea } from '@/lib/map/geometry';

/** The map opens on so many of the nearest matches: a few streets in town, all of them elsewhere. */
const FIRST_IN_VIEW = 24;
const LEAST_RADIUS_M = 220;
const MOST_COLUMNS = 24;

export interface MapSearch extends Pick<VenueMap<ListedVenue>, 'venues' | 'clusters' | 'outlines'> {
  /** What to show first. */
  area: MapArea;
  /** The location that the search text names. */
  namedLocation: (LatLon & { name: string }) | undefined;
  /** The search matches nothing, in view or out of it. */
  isEmpty: boolean;
  found: VenueSearch;
}

function toMapView(view: Viewport): MapView {
  const width = view.width + 2 * MARGIN;
  const box = boxInView({ ...view, width, height: view.height + 2 * MARGIN });
  return { ...box, columns: Math.min(MOST_COLUMNS, Math.round(width / PIN_GAP)) };
}

/** The search that Discover shows, for what a map has in view. */
export function useMapSearch(asked: AskedSearch, view: Viewport | undefined): MapSearch {
  const nearest = useVenueSearch({
    name: 'map-nearest',
    asked: { ...asked, limit: FIRST_IN_VIEW },
    ask: (query, signal) => callApi(endpoints.search, { query, signal }),
    askKept: ({ venues, kindWords }, query) => ({
      ...searchKept(venues, query, kindWords),
      nextCursor: null,
    }),
  });
  const found = useVenueSearch({
    name: 'map',
    asked: view ? { ...asked, ...toMapView(view) } : null,
    ask: (query, signal) => callApi(endpoints.map, { query, signal }),
    askKept: ({ venues, kindWords }, query) => mapOfKept(venues, query, query, kindWords),
  });

  const { understood = [], furtherOff = [] } = nearest.answer ?? {};
  const namedLocation = understood.find(({ location }) => location)?.location;
  const { lat, lon } = namedLocation ?? asked;
  const first = [...nearest.venues.slice(0, FIRST_IN_VIEW), ...furtherOff];
  return {
    venues: [...found.venues, ...furtherOff],
    clusters: found.answer?.clusters ?? [],
    outlines: found.answer?.outlines ?? [],
    area: areaAbout(
      { lat, lon },
      first,
      first.length > 0 || nearest.isAwaited ? LEAST_RADIUS_M : asked.radius,
    ),
    namedLocation,
    isEmpty: nearest.answer !== undefined && !nearest.isAwaited && first.length === 0,
    found,
  };
}
