import { z } from 'zod';
import { plainForm, type Columns } from '../columns';
import type { Entry } from '../entry';
import { isVenue } from '../kinds';
import { isOsmId } from '../listings';
import { keyOfHeading, type Tags } from '../tags';
import { geometry, readGeometry } from './geometry';
import { textValuesOf } from './json';

const properties = z.record(z.string(), z.unknown());
const feature = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: properties.nullish(),
  geometry: geometry.nullish(),
});
type Feature = z.output<typeof feature>;

/** GDAL and PostGIS write the tags that have no column as `"dog"=>"yes","phone"=>"…"`. */
const HSTORE_PAIR = /"([^"\\]{1,255})"=>"((?:[^"\\]|\\.){0,2000})"/g;

/** Converters nest the tags, as an object or as text. */
function nestedTags(given: Feature['properties']): object | undefined {
  const nested = given?.tags ?? given?.other_tags;
  if (typeof nested !== 'string') return properties.safeParse(nested).data;
  const pairs = [...nested.matchAll(HSTORE_PAIR)];
  return Object.fromEntries(pairs.map(([, key, text]) => [key, text?.replace(/\\(.)/g, '$1')]));
}

/** osmium writes `n7`, `w7` or `r7`. An area has twice its way's id, or one more for a relation. */
function osmIdOfShortForm(id: string | undefined): string | undefined {
  const [, letter, digits] = /^([nwra])(\d{1,15})$/.exec(id ?? '') ?? [];
  if (!letter) return undefined;
  const number = Number(digits);
  if (letter === 'a') return `${number % 2 ? 'relation' : 'way'}/${Math.floor(number / 2)}`;
  return `${['node', 'way', 'relation'].find((type) => type.startsWith(letter))}/${number}`;
}

function tagsOf(id: Feature['id'], values: [string, string][]): Tags {
  const tags: Tags = Object.fromEntries(
    values.map(([key, text]) => [key.includes(':') ? key : keyOfHeading(key), text]),
  );
  const ids = [tags.id, id?.toString(), tags['@id']];
  const typed = [`${tags['@type']}/${tags['@id']}`, `${tags.osm_type}/${tags.osm_id}`];
  // A city's own list may have a row "a1" too.
  const spelledOut = isVenue(tags) ? ids.map(osmIdOfShortForm) : [];
  const osmId = [...ids, ...typed, ...spelledOut].find((text) => text && isOsmId(text));
  return { ...tags, id: osmId ?? ids.find(Boolean) };
}

export async function* readGeoJson(
  features: AsyncIterable<unknown>,
  columns: Columns,
): AsyncGenerator<Entry> {
  const needsCells = columns.named.length > 0;
  let count = 0;
  for await (const value of features) {
    const where = `feature ${++count}`;
    const { data } = feature.safeParse(value);
    if (!data) throw new Error(`${where} is not a GeoJSON feature`);
    const given = { ...data.properties, ...nestedTags(data.properties) };
    columns.notice(Object.keys(given));
    const values = textValuesOf(given);
    const entry: Entry = { where, tags: tagsOf(data.id, values), ...readGeometry(data.geometry) };
    if (needsCells) {
      const cells = [...Object.keys(given).map((key) => [key, '']), ...values];
      entry.cells = Object.fromEntries(cells.map(([key, text]) => [plainForm(key), text]));
    }
    yield entry;
  }
}
