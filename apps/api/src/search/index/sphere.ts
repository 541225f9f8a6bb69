import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';

/**
 * A position on the unit sphere. The straight line between two points orders them as the distance
 * over the ground does, takes no trigonometry, and knows no poles and no longitude 180.
 */
export type Point = [x: number, y: number, z: number];

const EARTH_DIAMETER_MM = 2000 * EARTH_RADIUS_M;

export function pointOf({ lat, lon }: LatLon): Point {
  const fromAxis = Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

export function positionOf([x, y, z]: Point): LatLon {
  const lat = Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE;
  return { lat, lon: Math.atan2(y, x) / RADIANS_PER_DEGREE };
}

export function millimetresOf(squaredChord: number): number {
  return Math.round(EARTH_DIAMETER_MM * Math.asin(Math.min(1, Math.sqrt(squaredChord) / 2)));
}

/** A squared chord that covers this distance. It is a little too long, as an arc outruns its chord. */
export function reachOf(millimetres: number): number {
  return ((2 * (millimetres + 1)) / EARTH_DIAMETER_MM) ** 2;
}

/** A chord that surely covers so many metres. */
export function chordOf(metres: number): number {
  return (1.01 * metres) / EARTH_RADIUS_M;
}

/** A reach made longer by some metres, for venues that lie nearer than their points. */
export function widened(reach: number, metres: number): number {
  return metres === 0 ? reach : (Math.sqrt(reach) + chordOf(metres)) ** 2;
}
