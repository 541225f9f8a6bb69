import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { venuesWhere, type Criteria, type VenueFinder } from '@pet-friends/core/criteria';
import type { LatLon } from '@pet-friends/core/distance';
import type { MapView } from '@pet-friends/core/pin-grid';
import { MapMaker, type VenueMap } from '@pet-friends/core/venue-map';
import { Counter, Everything, Nearest, type Hit, type Position } from './index/collectors';
import { Holdings } from './index/holdings';
import { listJson } from './index/list-json';
import { CHAIN, EXTENT, HOURS, RATING_COUNT, TRAITS, type RowRef, type Rows } from './index/rows';
import { scan } from './index/scan';
import { positionOf } from './index/sphere';
import { joinParts, type Traits } from './indexed-venue';
import type { VenueChange } from './packed-venue';

export { takeBreaks } from './index/breaks';
export { chainOf } from './index/census';
export type { Hit };

export interface Branch extends Pick<Traits, 'dogPolicy'> {
  chain: number;
}

/** Every active venue, in memory. It knows nothing of the database, so no answer waits for that. */
export class VenueIndex implements VenueFinder<Hit> {
  private readonly holdings = new Holdings();

  /** Takes in new, changed and closed venues. Searches go on meanwhile; other updates must wait. */
  update(pages: AsyncIterable<VenueChange[]>): Promise<void> {
    return this.holdings.update(pages);
  }

  /** Does in the background what the first search of a text or of open venues would have to. */
  prepare(signal: AbortSignal): Promise<void> {
    return this.holdings.prepare(signal);
  }

  nearest(criteria: Criteria, limit: number): Hit[] {
    return this.page(criteria, limit).hits;
  }

  /** `hasSeenAny` tells whether anything matches, on earlier pages too. */
  page(criteria: Criteria, limit: number, after?: Position): { hits: Hit[]; hasSeenAny: boolean } {
    return scan(this.holdings, criteria, new Nearest(limit, after));
  }

  /** In no order. */
  all(criteria: Criteria): Hit[] {
    return scan(this.holdings, criteria, new Everything()).hits;
  }

  count(criteria: Criteria): number {
    return scan(this.holdings, criteria, new Counter()).count;
  }

  map(criteria: Criteria, view: MapView): VenueMap<ListedVenue> {
    const maker = new MapMaker<Omit<Hit, 'number'>>(view);
    const take = (rows: Rows, row: number, millimetres: number): void => {
      const { category } = this.holdings.traits.get(rows.get(row, TRAITS));
      const position = positionOf(rows.pointAt(row));
      maker.add({ rows, row, millimetres }, position, category, rows.get(row, EXTENT));
    };
    scan(this.holdings, criteria, { farthest: Infinity, take });
    return maker.finish(
      (hit) => this.listed([hit], criteria.at)[0] as ListedVenue,
      ({ rows, row }) => ({ id: rows.labelAt(row).id, outline: rows.extrasAt(row).outline }),
    );
  }

  /**
   * The hits as a JSON list of `listedVenue`, between two texts. The result has a character for each
   * byte of UTF-8, which is the cheapest way to hand bytes to another thread.
   */
  listJson(before: string, hits: Hit[], after: string, at: number): string {
    return listJson(before, hits, after, this.holdings, at).toString('latin1');
  }

  listed(hits: Omit<Hit, 'number'>[], at: number): ListedVenue[] {
    return JSON.parse(listJson('', hits, '', this.holdings, at).toString()) as ListedVenue[];
  }

  /** With its hours for the week that starts at `at`. Undefined if it has left since it was hit. */
  kept({ rows, row }: RowRef, at: number): KeptVenue | undefined {
    if (rows.isGone(row)) return undefined;
    const traits = this.holdings.traits.get(rows.get(row, TRAITS));
    const hours = this.holdings.hours.hoursOf(rows.get(row, HOURS));
    const { timeZone } = this.holdings.hours.zoneOf(rows.get(row, HOURS));
    const [label, extras] = [rows.labelAt(row), rows.extrasAt(row)];
    return joinParts(
      { label, traits, extras, ratingCount: rows.get(row, RATING_COUNT) },
      {
        timeZone,
        hours: hours.weekAround(at, timeZone),
        welcomingBranches: this.holdings.census.hintFor(rows.get(row, CHAIN), traits),
      },
    );
  }

  /** The hint for a venue whose own policy is unknown. */
  welcomingBranches(branch: Branch): number | undefined {
    return this.holdings.census.hintFor(branch.chain, branch);
  }

  /** That of the nearest venue within a radius. */
  countryAround(from: LatLon, radius: number): string | null {
    const [hit] = this.nearest(venuesWhere({ from, radius, at: 0 }), 1);
    return hit ? this.holdings.hours.zoneOf(hit.rows.get(hit.row, HOURS)).country : null;
  }

  /** How many venues there are, and of how many the dog policy is known. */
  census(): { venues: number; confirmed: number } {
    const { venues, known } = this.holdings.census;
    return { venues, confirmed: known };
  }
}
