import type { LatLon } from '@pet-friends/core/distance';
import { wrapDegrees } from '@pet-friends/core/outline';

/** The middle of the points' bounding box, which is also what Overpass gives as `center`. */
export function centreOf(points: LatLon[]): LatLon | undefined {
  const [first] = points;
  if (!first || points.length === 1) return first;
  // Longitudes are measured from the first point, for outlines that cross 180°.
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lon } of points) {
    if (!(Math.abs(lon) <= 180)) return { lat, lon };
    const eastward = wrapDegrees(lon - first.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, eastward);
    east = Math.max(east, eastward);
  }
  return { lat: (south + north) / 2, lon: wrapDegrees(first.lon + (west + east) / 2) };
}
