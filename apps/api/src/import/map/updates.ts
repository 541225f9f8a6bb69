import type { Bounds } from '@pet-friends/core/map-tiles';
import { extentOf, intersectionOf, overlaps, widened } from '@/city-map/geometry';
import { openMapFile, type Extract } from '@/city-map/map-file';

/** To about ten metres, so that a tap that was surveyed again is mostly still the same tap. */
function amenityKeysOf({ path }: Extract): string[] {
  const file = openMapFile(path);
  try {
    const keys = "select printf('%s %.4f %.4f', kind, lat, lon) from amenities";
    return file.prepare<[], string>(keys).pluck().all();
  } finally {
    file.close();
  }
}

function listsHalfOf(next: Extract, earlier: Extract): boolean {
  const listed = new Set(amenityKeysOf(next));
  const before = amenityKeysOf(earlier);
  return before.filter((key) => listed.has(key)).length >= before.length / 2;
}

function coversHalfOf(next: Bounds, earlier: Bounds): boolean {
  // A single straight street has no extent of its own.
  const before = widened(earlier, 1);
  const shared = intersectionOf(before, widened(next, 1));
  return shared !== undefined && extentOf(shared) >= extentOf(before) / 2;
}

/** Different downloads are often all called `map.osm`, so as with venues the name is not enough. */
export function updates(next: Extract, earlier: Extract): boolean {
  if (next.source !== earlier.source || !overlaps(next.bounds, earlier.bounds)) return false;
  if (!earlier.streets) return listsHalfOf(next, earlier);
  return next.streets !== undefined && coversHalfOf(next.streets, earlier.streets);
}
