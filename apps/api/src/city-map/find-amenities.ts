import type { Amenity, AmenityKind } from '@pet-friends/contracts/city-map';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { boundsAround } from './geometry';
import { REACHES_INTO } from './map-file';
import type { OpenExtract } from './open-extracts';

/** A place in the order, which the key settles among equally distant ones. */
type Rank = [millimetres: number, key: string];

export interface RankedAmenity {
  amenity: Amenity;
  rank: Rank;
}

export interface AmenityQuery extends LatLon {
  radius: number;
  kind?: AmenityKind[];
  limit: number;
  after?: Rank;
}

export type MappedAmenity = Omit<Amenity, 'distanceM'>;

const FIRST_REACH_M = 400;

/** One that several files list is given once. */
export function amenitiesIn(extracts: OpenExtract[], bounds: Bounds): MappedAmenity[] {
  const found = new Map<string, MappedAmenity>();
  for (const { file, isSample } of extracts) {
    const select = file.prepare<Bounds, Omit<MappedAmenity, 'sample'>>(
      `select kind, lat, lon from amenities where ${REACHES_INTO}`,
    );
    for (const { kind, lat, lon } of select.all(...bounds)) {
      found.set(`${kind} ${lat.toFixed(6)} ${lon.toFixed(6)}`, {
        kind,
        lat,
        lon,
        sample: isSample,
      });
    }
  }
  return [...found.values()];
}

function ranked(amenity: MappedAmenity, from: LatLon): RankedAmenity {
  const metres = metresBetween(from, amenity);
  return {
    amenity: { ...amenity, distanceM: Math.round(metres) },
    rank: [Math.ceil(metres * 1000), `${amenity.kind}:${amenity.lat}:${amenity.lon}`],
  };
}

function compareRanks(a: Rank, b: Rank): number {
  return a[0] - b[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);
}

/** Looks ever further, so that a wide radius in a city reads no more than a narrow one. */
export function findAmenities(extracts: OpenExtract[], query: AmenityQuery): RankedAmenity[] {
  const { radius, kind: kinds = [], limit, after } = query;
  for (let reach = FIRST_REACH_M; ; reach *= 2) {
    const within = Math.min(reach, radius);
    const found = amenitiesIn(extracts, boundsAround(query, within))
      .filter(({ kind }) => kinds.length === 0 || kinds.includes(kind))
      .map((amenity) => ranked(amenity, query))
      .filter(({ rank }) => rank[0] <= within * 1000 && (!after || compareRanks(rank, after) > 0));
    if (found.length < limit && within < radius) continue;
    return found.sort((a, b) => compareRanks(a.rank, b.rank)).slice(0, limit);
  }
}
