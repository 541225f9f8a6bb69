import type { Amenity, AmenityKind } from '@pet-friends/contracts/city-map';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { boundsAround } from './geometry';
import { REACHES_INTO } from './map-file';
import type { OpenExtract } from './open-extracts';

export interface AmenityQuery extends LatLon {
  radius: number;
  kind?: AmenityKind[];
  limit: number;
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

/** Looks ever further, so that a wide radius in a city reads no more than a narrow one. */
export function findAmenities(extracts: OpenExtract[], query: AmenityQuery): Amenity[] {
  const { radius, kind: kinds = [], limit } = query;
  for (let reach = FIRST_REACH_M; ; reach *= 2) {
    const within = Math.min(reach, radius);
    const found = amenitiesIn(extracts, boundsAround(query, within))
      .filter(({ kind }) => kinds.length === 0 || kinds.includes(kind))
      .map((amenity) => ({ ...amenity, distanceM: metresBetween(query, amenity) }))
      .filter(({ distanceM }) => distanceM <= within);
    if (found.length < limit && within < radius) continue;
    return found
      .sort((a, b) => a.distanceM - b.distanceM)
      .slice(0, limit)
      .map((amenity) => ({ ...amenity, distanceM: Math.round(amenity.distanceM) }));
  }
}
