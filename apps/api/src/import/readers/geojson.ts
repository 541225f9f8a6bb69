import type { LatLon } from '@pet-friends/core/distance';
import { z } from 'zod';
import type { Entry } from '../entry';
import { isOsmId } from '../listings';
import { keyOfHeading, numberOf, type Tags } from '../tags';
import { centreOf } from './centre';
import { readJsonValues, textValuesOf } from './json';

const properties = z.record(z.string(), z.unknown());
const shape = z.object({ coordinates: z.unknown().optional() });
const feature = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: properties.nullish(),
  geometry: shape.extend({ geometries: z.array(shape).optional() }).nullish(),
});
type Feature = z.output<typeof feature>;

/** A MultiPolygon's positions lie this deep, in a GeometryCollection. */
const MAX_DEPTH = 4;

/** Scripts often write coordinates as text. */
function toDegrees(value: unknown): number {
  return typeof value === 'number'
    ? value
    : (numberOf({ value: typeof value === 'string' ? value : '' }, 'value') ?? NaN);
}

function pointsIn(coordinates: unknown, depth = 0): LatLon[] {
  if (!Array.isArray(coordinates) || depth > MAX_DEPTH) return [];
  const [lon, lat] = coordinates as unknown[];
  if (typeof lon === 'number' || typeof lon === 'string')
    return [{ lat: toDegrees(lat), lon: toDegrees(lon) }];
  return coordinates.flatMap((part) => pointsIn(part, depth + 1));
}

function tagsOf({ id, properties: given }: Feature): Tags {
  // Older converters nest the tags.
  const nested = properties.safeParse(given?.tags).data;
  const values = textValuesOf({ ...given, ...nested });
  const tags: Tags = Object.fromEntries(
    values.map(([key, text]) => [key.includes(':') ? key : keyOfHeading(key), text]),
  );
  const ids = [tags.id, id?.toString(), tags['@id']];
  const typed = [`${tags['@type']}/${tags['@id']}`, `${tags.osm_type}/${tags.osm_id}`];
  const osmId = [...ids, ...typed].find((text) => text && isOsmId(text));
  return { ...tags, id: osmId ?? ids.find(Boolean) };
}

export async function* readGeoJson(path: string): AsyncGenerator<Entry> {
  let count = 0;
  for await (const value of readJsonValues(path, /^features\.\d+$/)) {
    const where = `feature ${++count}`;
    const { data } = feature.safeParse(value);
    if (!data) throw new Error(`${where} is not a GeoJSON feature`);
    const shapes = data.geometry?.geometries ?? [data.geometry];
    const position = centreOf(pointsIn(shapes.map((part) => part?.coordinates)));
    yield { where, tags: tagsOf(data), position };
  }
}
