import { isDeepStrictEqual } from 'node:util';
import type { LatLon } from '@pet-friends/core/distance';
import { wktToGeoJSON } from 'betterknown';
import { z } from 'zod';
import type { Entry } from '../entry';
import { numberOf, textOf } from '../tags';
import { centreOf } from './centre';

const shape = z.object({ type: z.unknown().optional(), coordinates: z.unknown().optional() });
export const geometry = shape.extend({ geometries: z.array(shape).optional() });

/** A MultiPolygon's positions lie this deep, in a GeometryCollection. */
const MAX_DEPTH = 4;

/** Scripts often write coordinates as text. */
function toDegrees(value: unknown): number {
  return typeof value === 'number'
    ? value
    : (numberOf({ value: typeof value === 'string' ? value : '' }, 'value') ?? NaN);
}

function listIn(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function pointsIn(coordinates: unknown, depth = 0): LatLon[] {
  if (depth > MAX_DEPTH) return [];
  const [lon, lat] = listIn(coordinates);
  if (typeof lon === 'number' || typeof lon === 'string')
    return [{ lat: toDegrees(lat), lon: toDegrees(lon) }];
  return listIn(coordinates).flatMap((part) => pointsIn(part, depth + 1));
}

export function isOnEarth({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Converters write an area's boundary as a line that ends where it starts. */
function isRing(line: unknown): boolean {
  const points = pointsIn(line);
  return points.length > 3 && isDeepStrictEqual(points[0], points.at(-1));
}

/** Where a GeoJSON geometry is, and the areas among its parts. */
export function readGeometry(
  given: z.output<typeof geometry> | null | undefined,
): Pick<Entry, 'position' | 'outline'> {
  const parts = given?.geometries ?? (given ? [given] : []);
  const points = pointsIn(parts.map(({ coordinates }) => coordinates));
  const stray = points.find((point) => !isOnEarth(point));
  if (stray) return { position: stray };
  const outline = parts
    .flatMap(({ type, coordinates }) => {
      if (type === 'MultiPolygon') return listIn(coordinates);
      if (type === 'LineString' && isRing(coordinates)) return [[coordinates]];
      return type === 'Polygon' ? [coordinates] : [];
    })
    .map((rings) => listIn(rings).map((ring) => pointsIn(ring).map(({ lon, lat }) => [lon, lat])));
  return { position: centreOf(points), outline: outline.length > 0 ? outline : undefined };
}

function parseWkt(text: string): z.output<typeof geometry> | null {
  try {
    return wktToGeoJSON(text.trim());
  } catch {
    // The row is then reported as having no valid position.
    return null;
  }
}

/** Places an entry by its `geometry` column. Columns for `lat` and `lon` still give its pin. */
export function readWkt(entry: Entry): Entry {
  const { position, outline } = readGeometry(parseWkt(entry.tags.geometry ?? ''));
  return { ...entry, outline, position: textOf(entry.tags, 'lat', 'lon') ? undefined : position };
}
