import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@pet-friends/core/distance';
import { wrapDegrees, type LonLat, type Outline } from '@pet-friends/core/outline';
import simplify from 'simplify-js';
import type { Polygons } from './entry';

const FINEST_M = 2;
/** Outlines are held by search and sent to phones, so a large one gets coarser until it fits. */
const MAX_POINTS = 200;
const MAX_RINGS = 30;

/** A closed ring, in metres from its first point. */
interface FlatRing {
  points: { x: number; y: number; at: LonLat }[];
  areaM2: number;
  isHole: boolean;
}

function flatten(ring: number[][], isHole: boolean): FlatRing {
  const [originLon = 0, originLat = 0] = ring[0] ?? [];
  const squeeze = Math.cos(originLat * RADIANS_PER_DEGREE);
  const points = ring.map(([lon = NaN, lat = NaN]) => ({
    x: wrapDegrees(lon - originLon) * squeeze * METRES_PER_DEGREE,
    y: (lat - originLat) * METRES_PER_DEGREE,
    // About ten centimetres.
    at: [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6] as LonLat,
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (first && (last?.x !== 0 || last.y !== 0)) points.push(first);
  const doubled = points.reduce((sum, { x, y }, at) => {
    const next = points[at + 1];
    return next ? sum + x * next.y - next.x * y : sum;
  }, 0);
  return { points, areaM2: Math.abs(doubled) / 2, isHole };
}

function simplified(ring: FlatRing, metres: number): LonLat[] {
  // A ring narrower than the tolerance would collapse into a line.
  for (let tolerance = metres; tolerance >= FINEST_M / 4; tolerance /= 2) {
    const kept = simplify(ring.points, tolerance) as FlatRing['points'];
    if (kept.length >= 4) return kept.map(({ at }) => at);
  }
  return [];
}

/** An area's size and simplified outline, or undefined if it encloses nothing. */
export function measurePolygons(
  polygons: Polygons,
): { outline: Outline; areaM2: number } | undefined {
  const rings = polygons
    .flatMap((polygon) => polygon.map((ring, at) => flatten(ring, at > 0)))
    .filter(({ areaM2 }) => areaM2 >= 1);
  const areaM2 = rings.reduce((sum, ring) => sum + (ring.isHole ? -1 : 1) * ring.areaM2, 0);
  if (areaM2 < 1) return undefined;
  const largest = rings.sort((a, b) => b.areaM2 - a.areaM2).slice(0, MAX_RINGS);
  for (let metres = FINEST_M; ; metres *= 2) {
    const outline = largest.map((ring) => simplified(ring, metres)).filter(({ length }) => length);
    if (outline.length === 0) return undefined;
    const fits = outline.flat().length <= MAX_POINTS || metres > METRES_PER_DEGREE;
    if (fits) return { outline, areaM2: Math.round(areaM2) };
  }
}
