import type { LatLon } from './distance';
import { searchKept, type SearchableVenue, type Sighted } from './kept-venues';
import type { KindWords } from './kind-words';
import { extentOf, type Outline } from './outline';
import { PinGrid, type Cluster, type MapView } from './pin-grid';
import type { Understood } from './run-search';
import type { VenueQuery } from './venue-filters';
import type { VenueCategory } from './venue-kinds';

const MOST_OUTLINES = 60;

export interface VenueMap<Venue> {
  /** Of the matches in view. Each is in `venues` or counted by one cluster. */
  total: number;
  venues: Venue[];
  clusters: Cluster<Venue>[];
  outlines: { id: string; outline: Outline }[];
}

/** Takes a search's matches one by one, and makes the map of those in view. */
export class MapMaker<Item> {
  private readonly grid: PinGrid<Item>;
  private readonly outlined: { item: Item; extentM: number }[] = [];

  constructor(view: MapView) {
    this.grid = new PinGrid(view);
  }

  /** `extentM` is how far its outline reaches from its position. */
  add(item: Item, position: LatLon, category: VenueCategory, extentM: number): void {
    const { grid } = this;
    grid.add(item, position, category);
    // A smaller outline would be hidden by its own pin.
    const isLargeEnough = extentM > grid.cellMetres / 4;
    if (isLargeEnough && grid.shows(position, extentM)) this.outlined.push({ item, extentM });
  }

  finish<Venue>(
    toVenue: (item: Item) => Venue,
    toOutlined: (item: Item) => { id: string; outline?: Outline | null },
  ): VenueMap<Venue> {
    const outlines = this.outlined
      .sort((a, b) => b.extentM - a.extentM)
      .slice(0, MOST_OUTLINES)
      .map(({ item }) => toOutlined(item))
      .flatMap(({ id, outline }) => (outline ? { id, outline } : []));
    return { total: this.grid.total, ...this.grid.pins(toVenue), outlines };
  }
}

/** Answers as `GET /venues/map` does. */
export function mapOfKept<Venue extends SearchableVenue>(
  kept: readonly Venue[],
  query: VenueQuery,
  view: MapView,
  kindWords?: KindWords,
): VenueMap<Sighted<Venue>> & { understood: Understood[] } {
  const { venues, understood } = searchKept(kept, query, kindWords);
  const maker = new MapMaker<Sighted<Venue>>(view);
  for (const venue of venues) maker.add(venue, venue, venue.category, extentOf(venue));
  const itself = (venue: Sighted<Venue>): Sighted<Venue> => venue;
  return { ...maker.finish(itself, itself), understood };
}
