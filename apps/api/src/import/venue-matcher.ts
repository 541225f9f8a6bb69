import {
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@pet-friends/core/distance';
import { foldedForms } from '@pet-friends/core/fold-text';
import { isInside, type Outline } from '@pet-friends/core/outline';
import type Sqlite from 'better-sqlite3';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { osmIdOf, type Listing } from './listings';

const SAME_SPOT_M = 30;
/** A row with its old id and name has surely moved this far, and perhaps as far as the second. */
const SHORT_MOVE_M = 2000;
const LONG_MOVE_M = 50_000;
/** No outline reaches further than this from its venue's position. */
const LARGEST_REACH_DEGREES = 0.5;

/** Venues from before this import count as coming from this file. */
export const EARLIER_IMPORTS = -1;

export interface Match {
  number: number;
  /** The position among this import's files of the one that listed it. */
  file: number;
}

/** What tells venues apart. Here a building has an outline too. */
export interface Mark extends LatLon {
  likeness: string;
  outline: Outline | null;
  osmId?: string;
}

export interface RowMatch {
  number: number;
  list: string;
  /** Whether it shows that the file is an update of that list. */
  isSure: boolean;
}

type Spot = Match & LatLon;
type Area = Spot & { outline: string };

export interface VenueMatcher {
  remember(mark: Mark, match: Match): void;
  rememberRow(mark: Mark, number: number, list: string, rowId: string): void;
  /** The venues that something may be, the likeliest first. */
  matchesOf(mark: Mark): Match[];
  matchesOfOsmId(osmId: string): Match[];
  /** Weaker evidence, which holds only within a list. */
  matchesOfRow(mark: Mark, rowId: string): RowMatch[];
}

export function markOf(details: VenueDetails, osmId?: string, outline = details.outline): Mark {
  // A name of symbols alone folds to nothing.
  const likeness = `${foldedForms(details.name)[0] || details.name}|${details.category}`;
  return { likeness, lat: details.lat, lon: details.lon, outline, osmId };
}

/** The runs for small and for large dogs lie side by side, and often share a name or have none. */
export function areSeparateRuns(one: Listing, other: Listing): boolean {
  const [a, b] = [one.details, other.details];
  const [id, otherId] = [one, other].map((listing) => osmIdOf(listing) ?? listing.rowId);
  if (a.kind !== 'dog_park' || b.kind !== 'dog_park' || (id && id === otherId)) return false;
  const differInSize = a.facts.sizeLimit !== b.facts.sizeLimit;
  if (differInSize && a.facts.sizeLimit && b.facts.sizeLimit) return true;
  if (a.outline && b.outline) {
    return metresBetween(a, b) > 0 && !isInside(a.outline, b) && !isInside(b.outline, a);
  }
  // A run for all sizes seldom says so.
  return differInSize && Boolean(id && otherId) && !a.outline && !b.outline;
}

export function createVenueMatcher(scratch: Sqlite.Database): VenueMatcher {
  scratch.exec(`
    create table spots (likeness, lat, lon, number, file, is_area,
      primary key (likeness, lat, lon, number, file)) without rowid;
    create table areas (likeness, lat, lon, number, file, outline);
    create index areas_by_likeness on areas (likeness, lat, lon);
    create table osm_ids (id, number, file, primary key (id, number, file)) without rowid;
    create table row_ids (id, number, list, likeness, lat, lon,
      primary key (id, number, list)) without rowid;
  `);
  const addSpot = scratch.prepare('insert or ignore into spots values (?, ?, ?, ?, ?, ?)');
  const addArea = scratch.prepare('insert into areas values (?, ?, ?, ?, ?, ?)');
  const addOsmId = scratch.prepare('insert or ignore into osm_ids values (?, ?, ?)');
  const addRowId = scratch.prepare('insert or ignore into row_ids values (?, ?, ?, ?, ?, ?)');
  const withOsmId = scratch.prepare<[string], Match>('select * from osm_ids where id = ?');
  const withRowId = scratch.prepare<[string], Omit<RowMatch, 'isSure'> & Omit<Mark, 'outline'>>(
    'select * from row_ids where id = ?',
  );
  // The second test on longitude is for neighbours on either side of 180°.
  const inBox = `likeness = ? and lat between ? and ? and min(abs(lon - ?), 360 - abs(lon - ?)) <= ?`;
  const spots = scratch.prepare<unknown[], Spot>(`select * from spots where ${inBox}`);
  const points = scratch.prepare<unknown[], Spot>(
    `select * from spots where ${inBox} and not is_area`,
  );
  const areas = scratch.prepare<unknown[], Area>(`select * from areas where ${inBox}`);
  /** By likeness, how far its largest area reaches. Most have none, and need no search. */
  const reaches = new Map<string, number>();

  function around<Row>(rows: Sqlite.Statement<unknown[], Row>, mark: Mark, degrees: number): Row[] {
    const { likeness, lat, lon } = mark;
    const width = (2 * degrees) / Math.cos(lat * RADIANS_PER_DEGREE);
    return rows.all(likeness, lat - degrees, lat + degrees, lon, lon, width);
  }

  function reachOf(mark: Mark, outline: Outline): number {
    const metres = outline.flat().map(([lon, lat]) => metresBetween(mark, { lat, lon }));
    return Math.min(Math.max(...metres) / METRES_PER_DEGREE, LARGEST_REACH_DEGREES);
  }

  function atSameSpot(mark: Mark): Match[] {
    return around(spots, mark, SAME_SPOT_M / METRES_PER_DEGREE)
      .filter((other) => metresBetween(mark, other) <= SAME_SPOT_M)
      .sort((a, b) => metresBetween(mark, a) - metresBetween(mark, b));
  }

  /** A point inside an area, or two areas that each hold the other's middle. */
  function overlapping(mark: Mark): Match[] {
    const { outline } = mark;
    const reach = reaches.get(mark.likeness);
    const holders = (reach === undefined ? [] : around(areas, mark, reach)).filter((area) =>
      isInside(JSON.parse(area.outline) as Outline, mark),
    );
    if (!outline) return holders;
    const others = [...holders, ...around(points, mark, reachOf(mark, outline))];
    return others.filter((other) => isInside(outline, other));
  }

  return {
    remember(mark, { number, file }) {
      const { likeness, lat, lon, outline, osmId } = mark;
      addSpot.run(likeness, lat, lon, number, file, outline ? 1 : 0);
      if (osmId) addOsmId.run(osmId, number, file);
      if (!outline) return;
      addArea.run(likeness, lat, lon, number, file, JSON.stringify(outline));
      reaches.set(likeness, Math.max(reaches.get(likeness) ?? 0, reachOf(mark, outline)));
    },
    rememberRow({ likeness, lat, lon }, number, list, rowId) {
      addRowId.run(rowId, number, list, likeness, lat, lon);
    },
    matchesOf(mark) {
      const sameElement = mark.osmId ? withOsmId.all(mark.osmId) : [];
      return [...sameElement, ...atSameSpot(mark), ...overlapping(mark)];
    },
    matchesOfOsmId: (osmId) => withOsmId.all(osmId),
    matchesOfRow(mark, rowId) {
      // Exports number their rows afresh, so the name or the spot has to agree too.
      return withRowId.all(rowId).flatMap(({ number, list, ...other }) => {
        const metres = metresBetween(mark, other);
        const reach = other.likeness === mark.likeness ? LONG_MOVE_M : SAME_SPOT_M;
        return metres <= reach ? { number, list, isSure: metres <= SHORT_MOVE_M } : [];
      });
    },
  };
}
