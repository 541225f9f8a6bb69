import {
  asOneLine,
  boundsOf,
  encloses,
  extentOf,
  firstOf,
  isInRing,
  isRing,
  lastOf,
  type Line,
  type Point,
  type Polygon,
} from '@/city-map/geometry';
import { joinLines } from '@/city-map/join-lines';
import type { Shape } from './osm-shapes';

export const gapBetween = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Closes what the extract's edge has cut open, each loose end going to the nearest other one. */
function closeGaps(pieces: Line[]): Line[] {
  const unused = new Set(pieces);
  const rings: Line[] = [];
  for (const first of unused) {
    unused.delete(first);
    let ring = first;
    for (;;) {
      const end = lastOf(ring);
      let shortest = ring.length > 2 ? gapBetween(end, firstOf(ring)) : Infinity;
      let next: Line | undefined;
      for (const piece of unused) {
        const gap = Math.min(gapBetween(end, firstOf(piece)), gapBetween(end, lastOf(piece)));
        if (gap < shortest) [shortest, next] = [gap, piece];
      }
      if (!next) break;
      unused.delete(next);
      ring = ring.concat(gapBetween(end, firstOf(next)) === shortest ? next : next.toReversed());
    }
    rings.push([...ring, firstOf(ring)]);
  }
  return rings.filter(isRing);
}

function ringsOf(lines: Line[]): Line[] {
  const chains = joinLines(lines);
  return [...chains.filter(isRing), ...closeGaps(chains.filter((chain) => !isRing(chain)))];
}

/** Gives each hole to the smallest ring around it. One that is in none is dropped. */
export function nestRings(outers: Line[], holes: Line[]): Polygon[] {
  const polygons = outers.map((outer) => [outer]);
  if (holes.length === 0) return polygons;
  const candidates = polygons
    .map((polygon) => ({ polygon, outer: polygon[0] as Line, bounds: boundsOf(polygon) }))
    .sort((a, b) => extentOf(a.bounds) - extentOf(b.bounds));
  for (const hole of holes) {
    const inner = boundsOf([hole]);
    // A hole may touch its ring, so a second point gets a say.
    const probes = [firstOf(hole), hole[hole.length >> 1] as Point];
    candidates
      .find(
        ({ outer, bounds }) =>
          encloses(bounds, inner) && probes.some((probe) => isInRing(probe, outer)),
      )
      ?.polygon.push(hole);
  }
  return polygons;
}

/** The shape as an area, with its holes. */
export function polygonsOf({ type, lines, holes }: Shape): Polygon[] {
  if (type !== 'way') return nestRings(ringsOf(lines), ringsOf(holes));
  const line = asOneLine(lines);
  if (isRing(line)) return [[line]];
  return line.length > 2 ? [[[...line, firstOf(line)]]] : [];
}
