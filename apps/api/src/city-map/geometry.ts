import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';

export type Point = [lon: number, lat: number];
export type Line = Point[];
/** An outer ring, then its holes. */
export type Polygon = Line[];

/** OpenStreetMap keeps positions as whole multiples of about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;
const MAX_MERCATOR_LATITUDE = 85.0511;

export const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
export const firstOf = (line: Line): Point => line[0] as Point;
export const lastOf = (line: Line): Point => line[line.length - 1] as Point;
export const isSamePoint = (a: Point, b: Point): boolean => a[0] === b[0] && a[1] === b[1];
export const isRing = (line: Line): boolean =>
  line.length > 3 && isSamePoint(firstOf(line), lastOf(line));
export const toLatLon = ([lon, lat]: Point): LatLon => ({ lat, lon });

/** Most ways are in one piece, which needs no copy. */
export function asOneLine(pieces: Line[]): Line {
  return pieces.length === 1 ? (pieces[0] as Line) : pieces.flat();
}

export function boundsOf(lines: Line[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const point of line) {
      west = Math.min(west, point[0]);
      east = Math.max(east, point[0]);
      south = Math.min(south, point[1]);
      north = Math.max(north, point[1]);
    }
  }
  return [west, south, east, north];
}

export function unionOf(a: Bounds | undefined, b: Bounds): Bounds {
  if (!a) return b;
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function intersectionOf(a: Bounds, b: Bounds): Bounds | undefined {
  if (!overlaps(a, b)) return undefined;
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

export function encloses(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export const extentOf = (box: Bounds): number => (box[2] - box[0]) * (box[3] - box[1]);
export const middleOf = (box: Bounds): Point => [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];

/** The bounds with this much room on every side. */
export function widened([west, south, east, north]: Bounds, metres: number): Bounds {
  const up = metres / METRES_PER_DEGREE;
  const poleward = Math.min(89, Math.max(-south, north) + up);
  const across = up / Math.cos(poleward * RADIANS_PER_DEGREE);
  return [west - across, south - up, east + across, north + up];
}

export function boundsAround({ lat, lon }: LatLon, metres: number): Bounds {
  return widened([lon, lat, lon, lat], metres);
}

/** Twice the ring's area: positive if it runs anticlockwise, with y pointing up. */
export function signedAreaOf(ring: Line): number {
  let sum = 0;
  let from = lastOf(ring);
  for (const to of ring) {
    sum += (from[0] - to[0]) * (from[1] + to[1]);
    from = to;
  }
  return sum;
}

export function isInRing([x, y]: Point, ring: Line): boolean {
  let isInside = false;
  let from = lastOf(ring);
  for (const to of ring) {
    const crosses = from[1] > y !== to[1] > y;
    if (crosses && x < from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1])) {
      isInside = !isInside;
    }
    from = to;
  }
  return isInside;
}

// Web Mercator, in which the world runs from 0 to 1 eastward and southward.

export const worldX = (lon: number): number => lon / 360 + 0.5;

export function worldY(lat: number): number {
  const shown = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return 0.5 - Math.atanh(Math.sin(shown * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function fromWorld(x: number, y: number): Point {
  return [(x - 0.5) * 360, Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE];
}
