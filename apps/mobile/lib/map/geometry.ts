import { metresBetween, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { wrapDegrees } from '@pet-friends/core/outline';

/** A circle on the ground. */
export interface MapArea {
  centre: LatLon;
  radiusM: number;
}

/** A degree of longitude at this latitude, as a share of one at the equator. */
export function eastwardScale(lat: number): number {
  return Math.max(0.01, Math.cos(lat * RADIANS_PER_DEGREE));
}

/** The circle about `centre` that holds all the points, with a margin. */
export function areaAbout(centre: LatLon, points: LatLon[], leastRadiusM: number): MapArea {
  const farthest = points.reduce((most, point) => Math.max(most, metresBetween(centre, point)), 0);
  return { centre, radiusM: Math.max(leastRadiusM, farthest * 1.15) };
}

/** The middle of the box that holds the points, of which there is at least one. */
export function middleOf(points: LatLon[]): LatLon {
  const origin = points[0]?.lon ?? 0;
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: middle(points.map(({ lat }) => lat)),
    lon: wrapDegrees(origin + middle(points.map(({ lon }) => wrapDegrees(lon - origin)))),
  };
}
