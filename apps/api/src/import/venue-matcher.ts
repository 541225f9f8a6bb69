import {
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@pet-friends/core/distance';
import { foldedForms } from '@pet-friends/core/fold-text';
import type Sqlite from 'better-sqlite3';
import { osmIdOf, type Listing } from './listings';

const SAME_SPOT_M = 30;
const SAME_AREA_M = 50_000;

/** Venues from before this import count as coming from this file. */
export const EARLIER_IMPORTS = -1;

export interface Match {
  number: number;
  /** The position among this import's files of the one that listed it. */
  file: number;
}

type Candidate = Match & LatLon & { likeness: string };

export interface VenueMatcher {
  remember(listing: Listing, match: Match): void;
  /** The venues that a listing may be, the likeliest first. */
  matchesOf(listing: Listing): Match[];
  /** Weaker evidence, for a listing that is none of those. */
  matchesOfRowId(listing: Listing): Match[];
  matchesOfOsmId(osmId: string): Match[];
}

function likenessOf({ details }: Listing): string {
  // A name of symbols alone folds to nothing.
  return `${foldedForms(details.name)[0] || details.name}|${details.category}`;
}

export function createVenueMatcher(scratch: Sqlite.Database): VenueMatcher {
  scratch.exec(`
    create table spots (likeness, lat, lon, number, file,
      primary key (likeness, lat, lon, number, file)) without rowid;
    create table ids (id, number, file, likeness, lat, lon,
      primary key (id, number, file)) without rowid;
  `);
  const addSpot = scratch.prepare('insert or ignore into spots values (?, ?, ?, ?, ?)');
  const addId = scratch.prepare('insert or ignore into ids values (?, ?, ?, ?, ?, ?)');
  const withId = scratch.prepare<[string], Candidate>('select * from ids where id = ?');
  // The second test on longitude is for neighbours on either side of 180°.
  const inBox = scratch.prepare<unknown[], Candidate>(`
    select * from spots where likeness = ? and lat between ? and ?
    and min(abs(lon - ?), 360 - abs(lon - ?)) <= ?
  `);

  function atSameSpot(listing: Listing): Candidate[] {
    const { lat, lon } = listing.details;
    const height = SAME_SPOT_M / METRES_PER_DEGREE;
    const width = (2 * height) / Math.cos(lat * RADIANS_PER_DEGREE);
    const metresTo = (other: LatLon): number => metresBetween(listing.details, other);
    return inBox
      .all(likenessOf(listing), lat - height, lat + height, lon, lon, width)
      .filter((other) => metresTo(other) <= SAME_SPOT_M)
      .sort((a, b) => metresTo(a) - metresTo(b));
  }

  /** Any two files may number their rows from 1, so the name or the spot has to agree too. */
  function withSameRowId(listing: Listing): Candidate[] {
    if (listing.rowId === undefined) return [];
    return withId.all(listing.rowId).filter((other) => {
      const reach = other.likeness === likenessOf(listing) ? SAME_AREA_M : SAME_SPOT_M;
      return metresBetween(listing.details, other) <= reach;
    });
  }

  return {
    remember(listing, { number, file }) {
      const { lat, lon } = listing.details;
      const likeness = likenessOf(listing);
      addSpot.run(likeness, lat, lon, number, file);
      const osmId = osmIdOf(listing);
      if (osmId) addId.run(osmId, number, file, likeness, lat, lon);
      // Row ids only follow a place from one import to the next.
      if (listing.rowId !== undefined && file === EARLIER_IMPORTS) {
        addId.run(listing.rowId, number, file, likeness, lat, lon);
      }
    },
    matchesOf(listing) {
      const osmId = osmIdOf(listing);
      return [...(osmId ? withId.all(osmId) : []), ...atSameSpot(listing)];
    },
    matchesOfRowId: withSameRowId,
    matchesOfOsmId: (osmId) => withId.all(osmId),
  };
}
