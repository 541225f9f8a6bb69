import { metresBetween, RADIANS_PER_DEGREE, type LatLon } from './distance';

export type LonLat = [lon: number, lat: number];

/** The closed rings of an area's parts and holes. A point is inside if an odd number enclose it. */
export type Outline = LonLat[][];

export interface Outlined extends LatLon {
  outline?: Outline | null;
}

/** A difference of longitudes, the short way round. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function encloses(ring: LonLat[], { lat, lon }: LatLon): boolean {
  // Measured from the ring itself, for rings that cross longitude 180.
  const origin = ring[0]?.[0] ?? 0;
  const x = wrapDegrees(lon - origin);
  let isEnclosed = false;
  for (let at = 1; at < ring.length; at += 1) {
    const from = ring[at - 1] as LonLat;
    const to = ring[at] as LonLat;
    if (from[1] > lat === to[1] > lat) continue;
    const share = (lat - from[1]) / (to[1] - from[1]);
    if (x < wrapDegrees(from[0] - origin) + share * wrapDegrees(to[0] - from[0])) {
      isEnclosed = !isEnclosed;
    }
  }
  return isEnclosed;
}

export function isInside(outline: Outline, point: LatLon): boolean {
  return outline.reduce((inside, ring) => inside !== encloses(ring, point), false);
}

/** Where someone coming from a point first reaches a venue: that same point, if it is inside. */
export function nearestPointOf({ lat, lon, outline }: Outlined, from: LatLon): LatLon {
  if (!outline) return { lat, lon };
  if (isInside(outline, from)) return { lat: from.lat, lon: from.lon };
  // A flat map around `from`, in degrees of latitude.
  const squeeze = Math.cos(from.lat * RADIANS_PER_DEGREE);
  let nearest = { lat, lon };
  let least = Infinity;
  for (const ring of outline) {
    for (let at = 1; at < ring.length; at += 1) {
      const start = ring[at - 1] as LonLat;
      const end = ring[at] as LonLat;
      const x = wrapDegrees(start[0] - from.lon) * squeeze;
      const y = start[1] - from.lat;
      const eastward = wrapDegrees(end[0] - start[0]);
      const dx = eastward * squeeze;
      const dy = end[1] - start[1];
      const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (squared >= least) continue;
      least = squared;
      nearest = { lat: start[1] + share * dy, lon: wrapDegrees(start[0] + share * eastward) };
    }
  }
  return nearest;
}

/** To a venue's nearest edge if it has an outline, and 0 from inside. */
export function metresTo(venue: Outlined, from: LatLon): number {
  return metresBetween(from, venue.outline ? nearestPointOf(venue, from) : venue);
}

/** How far a venue's outline reaches from its position, in metres. */
export function extentOf(venue: Outlined): number {
  let most = 0;
  for (const ring of venue.outline ?? []) {
    for (const [lon, lat] of ring) most = Math.max(most, metresBetween(venue, { lat, lon }));
  }
  return most;
}
