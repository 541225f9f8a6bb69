import type { Bounds } from '@pet-friends/core/map-tiles';
import { boundsOfTile, cutTile, type TileAddress } from './cut-tile';
import { amenitiesIn, findAmenities, type AmenityQuery } from './find-amenities';
import { findLocations, type LocationQuery } from './find-locations';
import { overlaps } from './geometry';
import type { Extract } from './map-file';
import { openExtracts, type OpenExtract } from './open-extracts';

// The program of the threads that read the map, so that no call waits for another member's.

const JOBS = {
  tile(extracts: OpenExtract[], address: TileAddress): Uint8Array | undefined {
    // A list of vets holds their buildings, which are no map.
    const inTile = extracts.filter(
      ({ streets, bounds }) => streets && overlaps(bounds, boundsOfTile(address)),
    );
    const files = inTile.map(({ file }) => file);
    return cutTile(files, address);
  },
  locations: (extracts: OpenExtract[], query: LocationQuery) => findLocations(extracts, query),
  amenities: (extracts: OpenExtract[], query: AmenityQuery) => findAmenities(extracts, query),
  amenitiesIn: (extracts: OpenExtract[], bounds: Bounds) => amenitiesIn(extracts, bounds),
};

export type Jobs = typeof JOBS;

export interface Job<Name extends keyof Jobs = keyof Jobs> {
  name: Name;
  input: Parameters<Jobs[Name]>[1];
  live: Extract[];
  withSample: boolean;
}

export default function runJob({ name, input, live, withSample }: Job): unknown {
  const extracts = openExtracts(live).filter(({ isSample }) => withSample || !isSample);
  return JOBS[name](extracts, input as never);
}
