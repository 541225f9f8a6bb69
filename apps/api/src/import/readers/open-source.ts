import { open, stat } from 'node:fs/promises';
import { Columns } from '../columns';
import type { Entry, ShapeTaker, Source } from '../entry';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readJsonSequence, readJsonValues, RECORD_SEPARATOR } from './json';
import { readOsm } from './osm';
import { scanPbf } from './osm-pbf';
import { scanXml } from './osm-xml';
import { scanOverpass } from './overpass';

const HEAD_BYTES = 64 * 1024;
const JSON_SIGN = /"(elements|features)"\s*:\s*\[|"type"\s*:\s*"Feature"/;

export async function readHead(path: string): Promise<string> {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw new Error('there is no such file');
  // A file's start is read twice, which a pipe does not allow.
  if (!found.isFile()) throw new Error('it is not a plain file');
  const file = await open(path);
  const read = file.read({ buffer: Buffer.alloc(HEAD_BYTES) });
  const { buffer, bytesRead } = await read.finally(() => file.close());
  return buffer.toString('utf8', 0, bytesRead).trimStart();
}

export function isPbf(head: string): boolean {
  return head.slice(0, 20).includes('OSMHeader');
}

/** Downloads get all kinds of names, so the content decides the format. */
async function* readEntries(
  path: string,
  columns: Columns,
  map?: ShapeTaker,
): AsyncGenerator<Entry> {
  const head = await readHead(path);
  if (head === '') throw new Error('it is empty');
  if (isPbf(head)) return yield* map?.takeOverPbf?.(path) ?? readOsm(scanPbf(path), map?.addShapes);
  if (head.slice(0, 20).includes('\0')) {
    throw new Error(
      'it is neither PBF nor UTF-8 text (unpack an archive, save a spreadsheet as CSV, or try --encoding utf-16le)',
    );
  }
  if (head.startsWith('<')) return yield* readOsm(scanXml(path), map?.addShapes);
  if (head.startsWith(RECORD_SEPARATOR)) return yield* readGeoJson(readJsonSequence(path), columns);
  if (!/^(\{|\[\s*[{\]])/.test(head)) return yield* readCsv(path, columns);
  // Whichever comes first tells a collection from a sequence of features.
  const sign = head.startsWith('{') && JSON_SIGN.exec(head);
  if (!sign) throw new Error('it is neither Overpass JSON nor GeoJSON features');
  if (sign[1] === 'elements') return yield* readOsm(scanOverpass(path), map?.addShapes);
  const features = sign[1] ? readJsonValues(path, /^features\.\d+$/) : readJsonSequence(path);
  yield* readGeoJson(features, columns);
}

export function openSource(path: string, columns = new Columns()): Source {
  return {
    name: path,
    read: (map) => columns.apply(readEntries(path, columns, map)),
    advise: (field) => columns.advise(field),
    describeLeftOut: () => columns.describeLeftOut(),
  };
}
