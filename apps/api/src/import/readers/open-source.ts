import { open, stat } from 'node:fs/promises';
import type { Entry, Source } from '../entry';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readOsm } from './osm';
import { scanPbf } from './osm-pbf';
import { scanXml } from './osm-xml';
import { scanOverpass } from './overpass';

const HEAD_BYTES = 64 * 1024;

async function readHead(path: string): Promise<string> {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw new Error('there is no such file');
  // OpenStreetMap files are read more than once, which a pipe does not allow.
  if (!found.isFile()) throw new Error('it is not a plain file');
  const file = await open(path);
  const read = file.read({ buffer: Buffer.alloc(HEAD_BYTES) });
  const { buffer, bytesRead } = await read.finally(() => file.close());
  return buffer.toString('utf8', 0, bytesRead).trimStart();
}

/** Downloads get all kinds of names, so the content decides the format. */
async function* readEntries(path: string): AsyncGenerator<Entry> {
  const head = await readHead(path);
  if (head === '') throw new Error('it is empty');
  if (head.slice(0, 20).includes('OSMHeader')) return yield* readOsm(() => scanPbf(path));
  if (head.slice(0, 20).includes('\0')) {
    throw new Error(
      'it is neither PBF nor UTF-8 text (unpack an archive; save a spreadsheet as "CSV UTF-8")',
    );
  }
  if (head.startsWith('<')) return yield* readOsm(() => scanXml(path));
  if (!/^(\{|\[\s*[{\]])/.test(head)) return yield* readCsv(path);
  const list = head.startsWith('{') && /"(elements|features)"\s*:\s*\[/.exec(head)?.[1];
  if (!list) throw new Error('it is neither Overpass JSON nor a GeoJSON FeatureCollection');
  yield* list === 'features' ? readGeoJson(path) : readOsm(() => scanOverpass(path));
}

export function openSource(path: string): Source {
  return { name: path, entries: readEntries(path) };
}
