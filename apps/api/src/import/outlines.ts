import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@pet-friends/core/distance';
import { wrapDegrees, type LonLat, type Outline } from '@pet-friends/core/outline';
import simplify from 'simplify-js';
import type { Polygons } from './entry';
import { numberOf, textOf, type Tags } from './tags';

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

const ACRE_M2 = 4046.856;
const UNITS: [unit: RegExp, squareMetres: number][] = [
  [/^(m2|sq\.? ?m|qm)$/, 1],
  [/^(ha|hectares?)$/, 10_000],
  [/^(ac|acres?)$/, ACRE_M2],
  [/^(ft2|sq\.? ?ft)$/, 0.092903],
  [/^km2$/, 1e6],
];
const UNIT_OF_KEY = { area_m2: 1, area_ha: 10_000, area_acres: ACRE_M2 };
export const AREA_KEYS = Object.keys(UNIT_OF_KEY);
/** Outside these, the number is likelier in some other unit. */
const PLAUSIBLE_M2 = [20, 1e10] as const;

/** The size that a column states: a number in the column's unit, or with one of its own. */
export function statedAreaOf(tags: Tags): number | undefined {
  for (const [key, columnUnit] of Object.entries(UNIT_OF_KEY)) {
    const text = textOf(tags, key)?.normalize('NFKC').toLowerCase();
    const [, digits, name] = /^([\d., ]{0,30}\d) ?([a-z].{0,10})?$/.exec(text ?? '') ?? [];
    const unit = name ? UNITS.find(([pattern]) => pattern.test(name))?.[1] : columnUnit;
    if (!digits || !unit) continue;
    // No park measures 1.200 m², but one may measure 1.200 ha.
    const groups = unit > 1 ? / /g : /[., ](?=\d{3}(?!\d))/g;
    const isGrouped = /^\d{1,3}[., ]/.test(digits);
    const plain = isGrouped ? digits.replace(groups, '') : digits;
    const areaM2 = Math.round((numberOf({ plain }, 'plain') ?? NaN) * unit);
    if (areaM2 >= PLAUSIBLE_M2[0] && areaM2 <= PLAUSIBLE_M2[1]) return areaM2;
  }
  return undefined;
}
